import { photosIn } from '../model/lookAlikes';
import type { Mix } from '../model/options';
import type { AssetId } from '../model/photo';
import type { Choice, Selection } from '../model/selection';
import type { Limits } from '../tier/limits';
import type { Picker } from './picker';

export type Edit =
  | { kind: 'size'; size: number }
  | { kind: 'mix'; mix: Mix }
  | { kind: 'diversity'; diversity: number }
  /** `makeKeeper` is Keep that also unpins the photo's look-alikes. */
  | { kind: 'keep' | 'cut' | 'reset' | 'makeKeeper'; assetId: AssetId };

export interface Edited {
  selection: Selection;
  /** The edit met the free limit, and went only as far as that allows. */
  needsPro: boolean;
  /** The pinned-in photos outnumbered the size, which was raised to hold them. */
  wasSizeRaised: boolean;
}

function repinned(
  choice: Choice,
  { kind, assetId }: Extract<Edit, { assetId: AssetId }>,
  picker: Picker,
): Partial<Choice> {
  const set = kind === 'makeKeeper' ? picker.find(assetId)?.set : undefined;
  const unpinned = new Set(set ? photosIn(set).map(({ photo }) => photo.assetId) : [assetId]);
  const pinnedIn = choice.pinnedIn.filter((id) => !unpinned.has(id));
  const pinnedOut = choice.pinnedOut.filter((id) => id !== assetId);
  if (kind !== 'reset') (kind === 'cut' ? pinnedOut : pinnedIn).push(assetId);
  return { pinnedIn, pinnedOut };
}

function changesOf(choice: Choice, edit: Edit, picker: Picker): Partial<Choice> {
  switch (edit.kind) {
    case 'size':
      return { size: Math.max(1, Math.min(Math.round(edit.size), picker.photos.length)) };
    case 'mix':
      return { mix: edit.mix, diversity: null };
    case 'diversity':
      return { diversity: Math.max(0, Math.min(Math.round(edit.diversity), 100)) };
    default:
      return repinned(choice, edit, picker);
  }
}

export function editSelection(before: Selection, edit: Edit, picker: Picker, limits: Limits): Edited {
  const wanted = { ...before, ...changesOf(before, edit, picker) };
  const pinCount = wanted.pinnedIn.filter((id) => picker.find(id)).length;
  // A selection saved under Pro stays whole.
  const largest = Math.max(limits.selectionSize, before.size);
  if (pinCount > largest || (edit.kind === 'diversity' && !limits.hasDiversitySlider)) {
    return { selection: before, needsPro: true, wasSizeRaised: false };
  }
  const choice = { ...wanted, size: Math.max(pinCount, Math.min(wanted.size, largest)) };
  return {
    selection: { ...choice, resultIds: [...picker.pick(choice), ...outOfReach(before, picker)], updatedAt: Date.now() },
    needsPro: wanted.size > largest,
    wasSizeRaised: pinCount > wanted.size,
  };
}

/** The photos of a selection that the picker's source lacks. They stay in `resultIds`, after the others. */
export function outOfReach({ resultIds }: Selection, picker: Picker): AssetId[] {
  return resultIds.filter((id) => !picker.find(id));
}
