import type { Choice, Selection } from '@photo-cleaner/core/model/selection';
import { editSelection, type Edit, type Edited } from '@photo-cleaner/core/selection/edits';
import type { Picker } from '@photo-cleaner/core/selection/picker';
import { extended, NO_TRAIL, retraced, type Direction, type Trail } from '@photo-cleaner/core/work/trail';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { selectLimits } from '../../state/entitlementSlice';
import type { AppThunk, RootState } from '../../state/store';
import { putSelection, selectSelection } from './selectionsSlice';

interface EditTrail extends Trail<Choice> {
  lastEdit?: { kind: Edit['kind']; at: number };
}

/** Steps of the dial or the slider this close together are one move, and are undone as one. */
const ONE_MOVE_MS = 700;

export const undoSlice = createSlice({
  name: 'selectionUndo',
  initialState: {} as Record<string, EditTrail | undefined>,
  reducers: {
    trailChanged(state, { payload }: PayloadAction<{ id: string; trail: EditTrail }>) {
      state[payload.id] = payload.trail;
    },
  },
});

const { trailChanged } = undoSlice.actions;

export const selectTrail = (state: RootState, id: string): EditTrail => state.selectionUndo[id] ?? NO_TRAIL;

function choiceOf({ size, mix, diversity, pinnedIn, pinnedOut }: Selection): Choice {
  return { size, mix, diversity, pinnedIn, pinnedOut };
}

export function applyEdit(id: string, edit: Edit, picker: Picker): AppThunk<Edited> {
  return (dispatch, getState) => {
    const before = selectSelection(getState(), id)!;
    const edited = editSelection(before, edit, picker, selectLimits(getState()));
    if (JSON.stringify(choiceOf(edited.selection)) === JSON.stringify(choiceOf(before))) return edited;

    const { lastEdit, ...trail } = selectTrail(getState(), id);
    const at = Date.now();
    const isSameMove = !('assetId' in edit) && edit.kind !== 'mix' && lastEdit?.kind === edit.kind;
    const steps = isSameMove && at - lastEdit.at < ONE_MOVE_MS ? trail : extended(trail, choiceOf(before));
    dispatch(trailChanged({ id, trail: { ...steps, lastEdit: { kind: edit.kind, at } } }));
    dispatch(putSelection(edited.selection));
    return edited;
  };
}

export function retrace(id: string, direction: Direction, picker: Picker): AppThunk {
  return (dispatch, getState) => {
    const before = selectSelection(getState(), id)!;
    const trail = selectTrail(getState(), id);
    const choice = trail[direction].at(-1);
    if (!choice) return;

    dispatch(trailChanged({ id, trail: retraced(trail, direction, choiceOf(before)) }));
    const resize = { kind: 'size', size: choice.size } as const;
    const { selection } = editSelection({ ...before, ...choice }, resize, picker, selectLimits(getState()));
    dispatch(putSelection(selection));
  };
}
