import { photosIn } from '@photo-cleaner/core/model/lookAlikes';
import type { AssetId } from '@photo-cleaner/core/model/photo';
import Redo2 from 'lucide-react-native/icons/redo-2';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { Frame, Shown, ViewerAction } from '../viewer/types';
import { BADGES, reasonFor, standingOf, type Standing } from './standing';
import { strings } from './strings';
import type { Direction } from './undoSlice';
import type { Editor, History } from './useEditor';

const PINS = [
  { kind: 'keep', icon: BADGES.kept.icon, keys: ['k'], leadsTo: ['kept'] },
  { kind: 'cut', icon: BADGES.cut.icon, keys: ['x'], leadsTo: ['cut'] },
  { kind: 'reset', icon: RotateCcw, keys: ['r'], leadsTo: ['chosen', 'leftOut'] },
] as const;

const RETRACES = { undo: { icon: Undo2, keys: ['$mod+z'] }, redo: { icon: Redo2, keys: ['$mod+Shift+z'] } };

export type PinAction = ViewerAction & { kind: (typeof PINS)[number]['kind'] };

/** Keep, Cut and Reset. The one that would change nothing is disabled. */
export function pinActions(assetId: AssetId, standing: Standing, edit: Editor['edit']): PinAction[] {
  return PINS.map(({ kind, icon, keys, leadsTo }) => ({
    kind,
    icon,
    keys,
    label: strings.pins[kind],
    isDisabled: leadsTo.some((outcome) => outcome === standing),
    onPress: () => edit({ kind, assetId }),
  }));
}

export function retraceAction(direction: Direction, history: History): ViewerAction {
  return {
    ...RETRACES[direction],
    label: strings[direction],
    isDisabled: !history.can[direction],
    onPress: () => history.retrace(direction),
  };
}

/** A burst can hold thousands, so a frame's words are worked out only when it is on screen. */
function frameOf(assetId: AssetId, editor: Editor): Frame {
  return {
    assetId,
    get badge() {
      return BADGES[standingOf(assetId, editor)];
    },
    get caption() {
      return reasonFor(assetId, editor);
    },
  };
}

/** A photo of the source, in the terms of the viewer and the preview. */
export function shownOf(assetId: AssetId, editor: Editor): Shown {
  const ids = photosIn(editor.picker.find(assetId)!.set).map(({ photo }) => photo.assetId);
  return {
    assetId,
    frames: ids.map((id) => frameOf(id, editor)),
    keeperId: ids.find((id) => editor.selection.pinnedIn.includes(id)) ?? ids.find((id) => editor.chosen.has(id)),
    onMakeKeeper: (id) => editor.edit({ kind: 'makeKeeper', assetId: id }),
    actions: pinActions(assetId, standingOf(assetId, editor), editor.edit).filter(({ isDisabled }) => !isDisabled),
  };
}
