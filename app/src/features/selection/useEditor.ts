import type { AssetId } from '@photo-cleaner/core/model/photo';
import type { Selection } from '@photo-cleaner/core/model/selection';
import type { Edit } from '@photo-cleaner/core/selection/edits';
import type { Picker } from '@photo-cleaner/core/selection/picker';
import { useCallback, useMemo, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import type { History } from '../../ui/workspace/history';
import { applyEdit, retrace, selectTrail } from './undoSlice';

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
  history: History;
  wasSizeRaised: boolean;
}

/** `edit` and `history` keep their identity as the dial turns, so that only what has changed is drawn again. */
export function useEditor(selection: Selection, picker: Picker, onNeedsPro: () => void): Editor {
  const dispatch = useAppDispatch();
  const { id, resultIds } = selection;
  const canUndo = useAppSelector((state) => selectTrail(state, id).undo.length > 0);
  const canRedo = useAppSelector((state) => selectTrail(state, id).redo.length > 0);
  const [wasSizeRaised, setWasSizeRaised] = useState(false);
  const chosen = useMemo(() => new Set(resultIds.filter((assetId) => picker.find(assetId))), [picker, resultIds]);

  const edit = useCallback(
    (wanted: Edit) => {
      const edited = dispatch(applyEdit(id, wanted, picker));
      setWasSizeRaised(edited.wasSizeRaised);
      if (edited.needsPro) onNeedsPro();
      return !edited.needsPro;
    },
    [dispatch, id, onNeedsPro, picker],
  );

  const history = useMemo<History>(
    () => ({
      can: { undo: canUndo, redo: canRedo },
      retrace(direction) {
        setWasSizeRaised(false);
        dispatch(retrace(id, direction, picker));
      },
    }),
    [canRedo, canUndo, dispatch, id, picker],
  );

  const total = picker.photos.length;
  return { selection, picker, chosen, size: Math.min(selection.size, total), total, wasSizeRaised, edit, history };
}
