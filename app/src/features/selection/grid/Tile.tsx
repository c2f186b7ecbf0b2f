import type { AssetId, PhotoRef } from '@photo-cleaner/core/model/photo';
import { dayText, localDay } from '@photo-cleaner/core/model/time';
import Layers2 from 'lucide-react-native/icons/layers-2';
import { memo, useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '../../../ui/Badge';
import { PhotoTile } from '../../../ui/PhotoTile';
import { sizes, space, themedStyles } from '../../../ui/theme';
import { CursorRing, TileCaption } from '../../../ui/workspace/tileParts';
import { pinActions } from '../actions';
import { Arrival } from '../Arrival';
import { BADGES, type Standing } from '../standing';
import { strings } from '../strings';
import type { Editor } from '../useEditor';
import type { PhotoItem } from './gridItems';
import type { Target } from './useCursor';

const LOOK_ALIKE = { icon: Layers2, label: strings.lookAlike };

interface TileProps {
  photo: PhotoRef;
  kind: PhotoItem['kind'];
  standing: Standing;
  reason: string;
  side: number;
  /** Only the cursor's tile is a tab stop: the arrow keys reach the others. */
  cursor: 'elsewhere' | 'unmarked' | 'marked' | 'focused';
  isChange: (assetId: AssetId, standing: Standing) => boolean;
  edit: Editor['edit'];
  onPress: (tile: Target) => void;
  onLongPress: (assetId: AssetId) => void;
}

export const Tile = memo(function Tile(props: TileProps): ReactNode {
  const { photo, kind, standing, reason, side, cursor, isChange, edit, onPress, onLongPress } = props;
  const styles = useStyles();
  const view = useRef<ComponentRef<typeof View>>(null);
  const { assetId } = photo;
  useEffect(() => {
    if (cursor === 'focused') view.current?.focus();
  }, [assetId, cursor]);

  const isPinned = standing === 'kept' || standing === 'cut';
  const badge = isPinned ? BADGES[standing] : kind === 'lookAlike' ? LOOK_ALIKE : null;
  return (
    <Arrival
      subject={`${assetId} ${standing}`}
      isNew={() => isChange(assetId, standing)}
      style={[styles.cell, kind === 'lookAlike' && styles.setBack]}
    >
      <PhotoTile
        ref={view}
        photo={photo}
        size={side}
        label={[(badge ?? BADGES[standing]).label, reason, photo.fileName, dayText(localDay(photo))].join(', ')}
        tabIndex={cursor === 'elsewhere' ? -1 : 0}
        onPress={() => onPress({ assetId, kind })}
        onLongPress={() => onLongPress(assetId)}
        actions={pinActions(assetId, standing, edit).filter(({ isDisabled }) => !isDisabled)}
        style={kind === 'lookAlike' && styles.inset}
      >
        {standing === 'cut' && <View style={styles.faded} />}
        {badge && <Badge {...badge} style={styles.badge} />}
        <TileCaption>{reason}</TileCaption>
        {(cursor === 'marked' || cursor === 'focused') && <CursorRing />}
      </PhotoTile>
    </Arrival>
  );
});

const useStyles = themedStyles((colors) => ({
  cell: { aspectRatio: 1, marginRight: sizes.gridGap, marginBottom: sizes.gridGap },
  setBack: { padding: space.sm, backgroundColor: colors.fill },
  inset: { borderRadius: space.xs },
  faded: { position: 'absolute', inset: 0, backgroundColor: colors.photoGround, opacity: 0.55 },
  badge: { position: 'absolute', top: space.xs, left: space.xs },
}));
