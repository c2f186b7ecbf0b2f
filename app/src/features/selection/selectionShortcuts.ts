import { MIXES } from '@photo-cleaner/core/model/options';
import type { Shortcut } from '../../ui/keyboard/useShortcuts';
import { MIX_OPTIONS } from '../../ui/options';
import { strings as common } from '../../ui/strings';
import { shortcutsOf } from '../../ui/tools';
import { undoAndRedo } from '../../ui/workspace/history';
import { moveShortcuts } from '../../ui/workspace/moves';
import { strings as viewerStrings } from '../viewer/strings';
import { pinActions } from './actions';
import type { GridControl } from './grid/useGrid';
import type { Outputs } from './output/useOutputs';
import type { Overlay } from './Overlays';
import { standingOf } from './standing';
import { strings } from './strings';
import type { Editor } from './useEditor';

export function selectionShortcuts(
  editor: Editor,
  grid: GridControl,
  outputs: Outputs,
  open: (overlay: Overlay) => void,
): Shortcut[] {
  const { size, edit, history } = editor;
  const { assetId } = grid.cursor;
  const onPhoto: Shortcut[] =
    assetId === undefined
      ? []
      : [
          { keys: ['Space', 'Enter'], label: strings.view, run: () => open({ kind: 'viewer', assetId }) },
          ...shortcutsOf(pinActions(assetId, standingOf(assetId, editor), edit)),
          { keys: ['m'], label: viewerStrings.makeKeeper, run: () => edit({ kind: 'makeKeeper', assetId }) },
        ];
  const onPicks: Shortcut[] = [
    { keys: ['s'], label: strings.album.action, run: outputs.saveAlbum },
    { keys: ['Shift+f'], label: strings.favorites.action, run: outputs.favorites.run },
    { keys: ['Shift+s'], label: strings.share.action, run: outputs.share.run },
  ];
  return [
    ...moveShortcuts(grid.move),
    ...onPhoto,
    ...shortcutsOf(undoAndRedo(history)),
    { keys: ['='], label: strings.size.more, run: () => edit({ kind: 'size', size: size + 1 }) },
    { keys: ['-'], label: strings.size.fewer, run: () => edit({ kind: 'size', size: size - 1 }) },
    { keys: ['t'], label: strings.size.type, run: () => open({ kind: 'size', digits: '' }) },
    ...MIXES.map((mix, index) => ({
      keys: [String(index + 1)],
      label: strings.mixShortcut(MIX_OPTIONS[mix].label),
      run: () => edit({ kind: 'mix', mix }),
    })),
    { keys: ['n'], label: strings.views.others, run: () => grid.view.toggle('others') },
    { keys: ['g'], label: strings.views.groups, run: () => grid.view.toggle('groups') },
    { keys: ['d'], label: strings.views.sections, run: () => grid.view.toggle('sections') },
    ...(outputs.isEmpty ? [] : onPicks),
    { keys: ['Shift+?'], label: common.shortcuts, run: () => open({ kind: 'shortcuts' }) },
  ];
}
