import type { AssetId } from '@photo-cleaner/core/model/photo';
import { dayText, localDay } from '@photo-cleaner/core/model/time';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Keyboard from 'lucide-react-native/icons/keyboard';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../../platform/PlatformContext';
import { usePhotos } from '../../state/usePhotos';
import { useAnnouncement } from '../../ui/announce';
import { IconButton } from '../../ui/Button';
import { ShortcutsSheet } from '../../ui/keyboard/ShortcutsSheet';
import { useShortcuts, type Shortcut } from '../../ui/keyboard/useShortcuts';
import { strings as common } from '../../ui/strings';
import { space } from '../../ui/theme';
import { shortcutsOf } from '../../ui/tools';
import { useIsWide } from '../../ui/useLayout';
import { undoAndRedo, type History } from '../../ui/workspace/history';
import { Darkroom, DarkroomBar } from './Darkroom';
import { Stage } from './Stage';
import { stageShortcuts } from './stageShortcuts';
import { strings } from './strings';
import { Tools } from './Tools';
import type { Shown } from './types';
import { useStage } from './useStage';
import { RENDERINGS } from './ZoomablePhoto';

interface ViewerProps {
  /** What Next and Previous walk through. One photo of each set is enough. */
  ids: readonly AssetId[];
  shown: Shown;
  onShow: (id: AssetId) => void;
  onClose: () => void;
  history: History;
}

function positionIn(ids: readonly AssetId[], { assetId, frames }: Shown): number {
  if (ids.includes(assetId)) return ids.indexOf(assetId);
  const set = new Set(frames.map((frame) => frame.assetId));
  return Math.max(
    0,
    ids.findIndex((id) => set.has(id)),
  );
}

/** Loads photos unseen, so that a step to one shows it at once. */
function Upcoming({ ids }: { ids: readonly AssetId[] }): ReactNode {
  const { PhotoImage } = usePlatform();
  return usePhotos(ids).map(({ assetId, modifiedAt }) => (
    <PhotoImage
      key={assetId}
      assetId={assetId}
      version={modifiedAt}
      pixels={RENDERINGS.quick}
      fit="contain"
      style={styles.unseen}
    />
  ));
}

function Walk({ ids, shown, history, onShow, onClose }: ViewerProps): ReactNode {
  const isWide = useIsWide();
  const [undo, redo] = undoAndRedo(history);
  const stage = useStage({ ...shown, actions: [...shown.actions, undo] }, onShow);
  const [isListingKeys, setIsListingKeys] = useState(false);

  const index = positionIn(ids, shown);
  const position = strings.position(index, ids.length);
  const step = (by: number): void => onShow(ids[index + by] ?? shown.assetId);
  useAnnouncement(position);

  const shortcuts: Shortcut[] = [
    { keys: ['ArrowLeft'], label: strings.previous, run: () => step(-1) },
    { keys: ['ArrowRight'], label: strings.next, run: () => step(1) },
    ...stageShortcuts(stage),
    ...shortcutsOf([redo]),
    { keys: ['Shift+?'], label: common.shortcuts, run: () => setIsListingKeys(true) },
  ];
  useShortcuts(shortcuts);

  const details = stage.staged.find((frame) => frame.assetId === shown.assetId)?.details;
  const photo = details?.status === 'done' ? details.value.photo : null;
  return (
    <>
      <Upcoming ids={ids.slice(index + 1, index + 3)} />
      <DarkroomBar
        title={position}
        detail={photo ? `${dayText(localDay(photo))} · ${photo.fileName}` : '\u00A0'}
        onClose={onClose}
      >
        <IconButton icon={ZoomOut} label={strings.zoomOut} onPress={stage.zoom.zoomOut} />
        <IconButton icon={ZoomIn} label={strings.zoomIn} onPress={stage.zoom.zoomIn} />
        {isWide && <IconButton icon={Keyboard} label={common.shortcuts} onPress={() => setIsListingKeys(true)} />}
      </DarkroomBar>
      <Stage stage={stage} onSwipe={(swipe) => (swipe === 'down' ? onClose() : step(swipe === 'next' ? 1 : -1))} />
      <View style={styles.bar}>
        <IconButton icon={ChevronLeft} label={strings.previous} isDisabled={index === 0} onPress={() => step(-1)} />
        <Tools actions={stage.actions} />
        <IconButton
          icon={ChevronRight}
          label={strings.next}
          isDisabled={index >= ids.length - 1}
          onPress={() => step(1)}
        />
      </View>
      <ShortcutsSheet
        shortcuts={[...shortcuts, { keys: ['Escape'], label: common.close }]}
        isOpen={isListingKeys}
        onClose={() => setIsListingKeys(false)}
      />
    </>
  );
}

export function Viewer(props: ViewerProps): ReactNode {
  return (
    <Darkroom title={strings.viewer} onClose={props.onClose}>
      <Walk {...props} />
    </Darkroom>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.xs,
  },
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
