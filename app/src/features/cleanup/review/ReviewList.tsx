import type { AssetId } from '@photo-cleaner/core/model/photo';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LongList } from '../../../ui/LongList';
import { sizes, space } from '../../../ui/theme';
import { useWorkspaceLayout } from '../../../ui/workspace/useWorkspaceLayout';
import { DiscardButton } from '../DiscardButton';
import { captionOf, standingOf } from '../standing';
import type { Place } from '../state/marks';
import type { Reviewer } from '../useReviewer';
import { SectionHeading, SetHeading } from './Headings';
import type { ListRow } from './rows';
import { SureLine } from './SureLine';
import { Tile } from './Tile';
import type { ListControl } from './useList';

interface ReviewListProps {
  list: ListControl;
  reviewer: Reviewer;
  header: ReactElement;
  onView: (id: AssetId) => void;
}

const UNANCHORED = { disabled: true };
/** In points. FlashList doubles it in a browser, where every mounted tile makes a tap slower to show. */
const DRAWN_AHEAD = 250;
const keyOf = (row: ListRow): string => row.key;
const kindOf = (row: ListRow): string => row.kind;

export function ReviewList({ list, reviewer, header, onView }: ReviewListProps): ReactNode {
  const { isSplit, gridWidth, columns } = useWorkspaceLayout();
  const { view, rows, cursor, current } = list;

  function renderTile(place: Place, column: number): ReactElement {
    return (
      <Tile
        key={column}
        place={place}
        standing={standingOf(place.item, reviewer)}
        caption={captionOf(place, reviewer)}
        name={reviewer.photoOf(place.item.assetId)?.fileName}
        hasPicture={reviewer.hasPicture(place.set)}
        side={(gridWidth + sizes.gridGap) / columns - sizes.gridGap}
        cursor={place === current ? cursor : null}
        hasRing={place === current && (isSplit || cursor.isKeyed)}
        point={list.point}
        claimFocus={list.claimFocus}
        onView={onView}
      />
    );
  }

  function renderRow({ item: row }: { item: ListRow }): ReactElement {
    switch (row.kind) {
      case 'section':
        return <SectionHeading row={row} reviewer={reviewer} />;
      case 'sure':
        return (
          <SureLine
            sets={row.sets}
            copies={row.copies}
            marks={reviewer}
            isUnfolded={list.isUnfolded}
            onPress={list.toggleFold}
          />
        );
      case 'set':
        return <SetHeading set={row.set} reviewer={reviewer} hasCursor={row.set === current.set} />;
      case 'photos':
        return <View style={styles.photos}>{row.places.map(renderTile)}</View>;
    }
  }

  return (
    <LongList
      ref={view}
      data={rows}
      renderItem={renderRow}
      keyExtractor={keyOf}
      getItemType={kindOf}
      drawDistance={DRAWN_AHEAD}
      maintainVisibleContentPosition={UNANCHORED}
      ListHeaderComponent={header}
      ListFooterComponent={DiscardButton}
      ListFooterComponentStyle={styles.end}
    />
  );
}

const styles = StyleSheet.create({
  end: { alignItems: 'center', padding: space.lg },
  photos: { flexDirection: 'row', gap: sizes.gridGap, paddingBottom: sizes.gridGap },
});
