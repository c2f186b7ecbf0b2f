import type { FlashListRef } from '@shopify/flash-list';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Crown from 'lucide-react-native/icons/crown';
import Square from 'lucide-react-native/icons/square';
import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { usePhotos } from '../../state/usePhotos';
import { Icon } from '../../ui/Icon';
import { List } from '../../ui/List';
import { radius, space, themedStyles } from '../../ui/theme';
import { Thumbnail } from '../../ui/Thumbnail';
import { ToolButton } from '../../ui/ToolButton';
import { Touchable } from '../../ui/Touchable';
import { strings } from './strings';
import type { Frame } from './types';
import type { StageControl } from './useStage';

const SIDE = 56;

function FrameButton({ frame, index, stage }: { frame: Frame; index: number; stage: StageControl }): ReactNode {
  const styles = useStyles();
  const { assetId, badge, caption } = frame;
  const photo = usePhotos([assetId]).find((read) => read.assetId === assetId);
  const isKeeper = assetId === stage.shown.keeperId;
  const isCurrent = assetId === stage.shown.assetId;
  const mark = isKeeper ? Crown : badge?.icon;
  return (
    <Touchable
      label={[strings.frame(index), isKeeper && strings.keeper, badge?.label, caption].filter(Boolean).join(', ')}
      role="radio"
      aria-checked={isCurrent}
      onPress={() => stage.show(assetId)}
      style={[styles.frame, isCurrent && styles.current]}
    >
      <Thumbnail photo={photo} size={SIDE} style={styles.thumbnail} />
      {mark && (
        <View style={[styles.mark, isKeeper && styles.keeperMark]}>
          <Icon icon={mark} size={12} color={isKeeper ? 'onAccent' : 'onScrim'} />
        </View>
      )}
    </Touchable>
  );
}

/** Every frame of the set, and the switch between comparing two and showing one. */
export function Filmstrip({ stage }: { stage: StageControl }): ReactNode {
  const styles = useStyles();
  const list = useRef<FlashListRef<Frame>>(null);
  const { frames, assetId } = stage.shown;
  const current = frames.findIndex((frame) => frame.assetId === assetId);
  useEffect(() => void list.current?.scrollToIndex({ index: current, viewPosition: 0.5 }), [current]);

  const mode =
    stage.staged.length > 1 ? { label: strings.single, icon: Square } : { label: strings.compare, icon: Columns2 };
  return (
    <View style={styles.strip}>
      <View role="radiogroup" aria-label={strings.frames} style={[styles.frames, { width: frames.length * SIDE }]}>
        <List
          ref={list}
          horizontal
          data={frames}
          keyExtractor={(frame) => frame.assetId}
          renderItem={({ item, index }) => <FrameButton frame={item} index={index} stage={stage} />}
          maintainVisibleContentPosition={{ disabled: true }}
          showsHorizontalScrollIndicator={false}
        />
      </View>
      <View style={styles.mode}>
        <ToolButton {...mode} onPress={stage.toggleComparing} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xs, padding: space.xs },
  frames: { height: SIDE, flexShrink: 1 },
  frame: {
    width: SIDE,
    height: SIDE,
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.small,
  },
  current: { borderColor: colors.accent },
  thumbnail: { flex: 1, borderRadius: radius.small / 2 },
  mark: {
    position: 'absolute',
    left: 4,
    bottom: 4,
    padding: 3,
    borderRadius: radius.capsule,
    backgroundColor: colors.scrim,
  },
  keeperMark: { backgroundColor: colors.accent },
  mode: { minWidth: 72 },
}));
