import { photosIn } from '@photo-cleaner/core/model/lookAlikes';
import type { AssetId } from '@photo-cleaner/core/model/photo';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { Tool } from '../../ui/tools';
import type { Frame, Shown } from '../viewer/types';
import { BADGES, reasonFor, standingOf, type Standing } from './standing';
import { strings } from './strings';
import type { Editor } from './useEditor';

const PINS = [
  { kind: 'keep', icon: BADGES.kept.icon, keys: ['k'], leadsTo: ['kept'] },
  { kind: 'cut', icon: BADGES.cut.icon, keys: ['x'], leadsTo: ['cut'] },
  { kind: 'reset', icon: RotateCcw, keys: ['r'], leadsTo: ['chosen', 'leftOut'] },
] as const;

export type PinAction = Tool & { kind: (typeof PINS)[number]['kind'] };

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
