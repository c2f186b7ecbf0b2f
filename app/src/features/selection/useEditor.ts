import type { AssetId } from '@photo-cleaner/core/model/photo';
import type { Selection } from '@photo-cleaner/core/model/selection';
import type { Edit } from '@photo-cleaner/core/selection/edits';
import type { Picker } from '@photo-cleaner/core/selection/picker';
import { useMemo, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { applyEdit, retrace, selectTrail, type Direction } from './undoSlice';

/** A selection as it stands, with what it picks from. */
export interface Picks {
  selection: Selection;
  picker: Picker;
  /** In capture order, without the photos that are out of reach. */
  chosen: ReadonlySet<AssetId>;
}

export interface Editor extends Picks {
  /** The selection's size, or all of a source that has since shrunk below it. */
  size: number;
  total: number;
  /** False where the free limit stopped the edit. */
  edit: (edit: Edit) => boolean;
  canRetrace: (direction: Direction) => boolean;
  retrace: (direction: Direction) => void;
  wasSizeRaised: boolean;
}

export function useEditor(selection: Selection, picker: Picker, onNeedsPro: () => void): Editor {
  const dispatch = useAppDispatch();
  const { id, resultIds } = selection;
  const trail = useAppSelector((state) => selectTrail(state, id));
  const [wasSizeRaised, setWasSizeRaised] = useState(false);
  const chosen = useMemo(() => new Set(resultIds.filter((assetId) => picker.find(assetId))), [picker, resultIds]);

  return {
    selection,
    picker,
    chosen,
    size: Math.min(selection.size, picker.photos.length),
    total: picker.photos.length,
    wasSizeRaised,
    edit(edit) {
      const edited = dispatch(applyEdit(id, edit, picker));
      setWasSizeRaised(edited.wasSizeRaised);
      if (edited.needsPro) onNeedsPro();
      return !edited.needsPro;
    },
    canRetrace: (direction) => trail[direction].length > 0,
    retrace(direction) {
      setWasSizeRaised(false);
      dispatch(retrace(id, direction, picker));
    },
  };
}
