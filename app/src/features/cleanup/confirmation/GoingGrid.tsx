import { losesEveryPhoto } from '@photo-cleaner/core/cleanup/reviewSummary';
import type { AssetId } from '@photo-cleaner/core/model/photo';
import { groupBy, inBatches } from '@photo-cleaner/core/work/collections';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../ui/Badge';
import { LongList } from '../../../ui/LongList';
import { PhotoTile } from '../../../ui/PhotoTile';
import { centredColumn, sizes, space } from '../../../ui/theme';
import { useHasLargeText, useIsWide } from '../../../ui/useLayout';
import { ReviewViewer } from '../ReviewViewer';
import { captionOf } from '../standing';
import type { Marks, Place } from '../state/marks';
import { strings } from '../strings';
import { useReviewer } from '../useReviewer';
import { VideoFrame } from '../VideoFrame';

const TILE_SIDE = 128;

/** Sets that would lose every photo come first, since they most need a last look. */
function placesGoing({ sets, places, marked }: Marks): Place[] {
  const byLoss = groupBy(sets, (set) => losesEveryPhoto(set, marked));
  return [true, false]
    .flatMap((isWhole) => byLoss.get(isWhole) ?? [])
    .flatMap(({ items }) => items.flatMap(({ assetId }) => (marked.has(assetId) ? places.get(assetId)! : [])));
}

interface GoingGridProps {
  marks: Marks;
  header: ReactElement;
  isDeleting: boolean;
}

/** All that will go. A photo opens in the viewer, where it can still be kept. */
export function GoingGrid({ marks, header, isDeleting }: GoingGridProps): ReactNode {
  const reviewer = useReviewer(marks);
  const isWide = useIsWide();
  const columns = (isWide ? 5 : 4) - (useHasLargeText() ? 2 : 0);
  const going = useMemo(() => placesGoing(marks), [marks]);
  const rows = useMemo(() => inBatches(going, columns), [going, columns]);
  const [viewedId, setViewedId] = useState<AssetId | null>(null);

  function renderTile(place: Place): ReactNode {
    const { set, item } = place;
    const name = reviewer.photoOf(item.assetId)?.fileName;
    const caption = captionOf(place, marks);
    if (!reviewer.hasPicture(set)) return <VideoFrame name={name} detail={caption} />;
    const warning = losesEveryPhoto(set, marks.marked) && strings.confirmation.wholeSet;
    return (
      <PhotoTile
        photo={item}
        size={TILE_SIDE}
        label={[warning, strings.view, name, caption].filter(Boolean).join(', ')}
        tabIndex={place === going[0] ? 0 : -1}
        disabled={isDeleting}
        onPress={() => setViewedId(item.assetId)}
      >
        {warning && <Badge icon={TriangleAlert} label={warning} tone="danger" style={styles.warning} />}
      </PhotoTile>
    );
  }

  return (
    <>
      <LongList
        tabIndex={0}
        data={rows}
        keyExtractor={(row) => row[0]!.item.assetId}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: row }) => (
          <View style={[styles.row, isWide && centredColumn]}>
            {Array.from({ length: columns }, (_, column) => (
              <View key={column} style={styles.cell}>
                {row[column] && renderTile(row[column])}
              </View>
            ))}
          </View>
        )}
      />
      {viewedId !== null && (
        <ReviewViewer firstId={viewedId} places={going} reviewer={reviewer} onClose={() => setViewedId(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: sizes.gridGap, paddingBottom: sizes.gridGap },
  cell: { flex: 1 },
  warning: { margin: space.xs },
});
