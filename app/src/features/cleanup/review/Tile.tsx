import type { AssetId } from '@photo-cleaner/core/model/photo';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { memo, startTransition, useEffect, useOptimistic, useRef, type ComponentRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAppDispatch } from '../../../state/hooks';
import { Badge } from '../../../ui/Badge';
import { Icon } from '../../../ui/Icon';
import { PhotoTile } from '../../../ui/PhotoTile';
import { radius, sizes, themedStyles } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { CursorRing, TileCaption } from '../../../ui/workspace/tileParts';
import { BADGES, isLocked, type Standing } from '../standing';
import { mark } from '../state/choices';
import type { Place } from '../state/marks';
import { strings } from '../strings';
import { VideoFrame } from '../VideoFrame';
import type { Cursor, ListControl } from './useList';

interface TileProps extends Pick<ListControl, 'point' | 'claimFocus'> {
  place: Place;
  standing: Standing;
  caption: string | null;
  name: string | undefined;
  hasPicture: boolean;
  side: number;
  /** Only the cursor's tile is a tab stop: the arrow keys reach the others. */
  cursor: Cursor | null;
  hasRing: boolean;
  onView: (id: AssetId) => void;
}

interface CornerProps extends Pick<TileProps, 'onView'> {
  label: string;
  assetId: AssetId;
}

const Corner = memo(function Corner({ label, assetId, onView }: CornerProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={() => onView(assetId)} aria-hidden tabIndex={-1} style={styles.corner}>
      <View style={styles.disc}>
        <Icon icon={Maximize2} size={12} color="onScrim" />
      </View>
    </Touchable>
  );
});

/** Its props are plain values, so that a tap redraws only the tiles that it changes. */
export const Tile = memo(function Tile(props: TileProps): ReactNode {
  const { place, caption, name, hasPicture, side, cursor, hasRing, point, claimFocus, onView } = props;
  const { item, set } = place;
  const [standing, showStanding] = useOptimistic(props.standing);
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const view = useRef<ComponentRef<typeof View>>(null);
  // The list reuses this view for another photo, which Space must not then mark unseen.
  useEffect(() => view.current?.blur(), [item]);
  useEffect(() => {
    if (cursor && claimFocus()) view.current?.focus();
  }, [cursor, claimFocus]);

  function flip(): void {
    point(item.assetId);
    if (isLocked(standing)) return;
    const isMarked = standing === 'marked';
    showStanding(isMarked ? 'kept' : 'marked');
    dispatch(mark([item], isMarked ? 'keep' : 'delete', item.assetId));
  }

  const badge = <Badge {...BADGES[standing]} style={styles.badge} />;
  const look = { label: set.isAlone ? strings.view : strings.compare, onPress: () => onView(item.assetId) };
  const toggle = {
    label: [BADGES[standing].label, ...(hasPicture ? [caption, name] : [name, caption])].filter(Boolean).join(', '),
    accessibilityHint: isLocked(standing) ? undefined : strings.toggleHints[standing],
    tabIndex: cursor ? 0 : -1,
    onPress: () => startTransition(flip),
  } as const;

  return (
    <View style={{ width: side }}>
      {hasPicture ? (
        <>
          <PhotoTile {...toggle} ref={view} photo={item} size={side} onLongPress={look.onPress} actions={[look]}>
            {badge}
            {caption !== null && <TileCaption>{caption}</TileCaption>}
          </PhotoTile>
          <Corner label={look.label} assetId={item.assetId} onView={onView} />
        </>
      ) : (
        <Touchable {...toggle} ref={view}>
          {badge}
          <VideoFrame name={name} detail={caption} />
        </Touchable>
      )}
      {hasRing && <CursorRing />}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  badge: { position: 'absolute', top: 6, left: 6, zIndex: 1 },
  corner: { position: 'absolute', top: 0, right: 0, width: sizes.touch, height: sizes.touch, alignItems: 'flex-end' },
  disc: { margin: 6, padding: 6, borderRadius: radius.capsule, backgroundColor: colors.veil },
}));
