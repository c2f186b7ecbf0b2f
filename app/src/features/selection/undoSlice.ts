import type { Choice, Selection } from '@photo-cleaner/core/model/selection';
import { editSelection, type Edit, type Edited } from '@photo-cleaner/core/selection/edits';
import type { Picker } from '@photo-cleaner/core/selection/picker';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { selectLimits } from '../../state/entitlementSlice';
import type { AppThunk, RootState } from '../../state/store';
import { putSelection, selectSelection } from './selectionsSlice';

export type Direction = 'undo' | 'redo';

/** The choices that each direction leads to, the nearest last. */
interface Trail extends Record<Direction, Choice[]> {
  lastEdit: { kind: Edit['kind']; at: number } | null;
}

const NO_TRAIL: Trail = { undo: [], redo: [], lastEdit: null };
/** Steps of the dial or the slider this close together are one move, and are undone as one. */
const ONE_MOVE_MS = 700;

export const undoSlice = createSlice({
  name: 'selectionUndo',
  initialState: {} as Record<string, Trail | undefined>,
  reducers: {
    trailChanged(state, { payload }: PayloadAction<{ id: string; trail: Trail }>) {
      state[payload.id] = payload.trail;
    },
  },
});

const { trailChanged } = undoSlice.actions;

export const selectTrail = (state: RootState, id: string): Trail => state.selectionUndo[id] ?? NO_TRAIL;

function choiceOf({ size, mix, diversity, pinnedIn, pinnedOut }: Selection): Choice {
  return { size, mix, diversity, pinnedIn, pinnedOut };
}

export function applyEdit(id: string, edit: Edit, picker: Picker): AppThunk<Edited> {
  return (dispatch, getState) => {
    const before = selectSelection(getState(), id)!;
    const edited = editSelection(before, edit, picker, selectLimits(getState()));
    if (JSON.stringify(choiceOf(edited.selection)) === JSON.stringify(choiceOf(before))) return edited;

    const { undo, lastEdit } = selectTrail(getState(), id);
    const at = Date.now();
    const isSameMove = !('assetId' in edit) && edit.kind !== 'mix' && lastEdit?.kind === edit.kind;
    const steps = isSameMove && at - lastEdit.at < ONE_MOVE_MS ? undo : [...undo, choiceOf(before)];
    dispatch(trailChanged({ id, trail: { undo: steps, redo: [], lastEdit: { kind: edit.kind, at } } }));
    dispatch(putSelection(edited.selection));
    return edited;
  };
}

export function retrace(id: string, direction: Direction, picker: Picker): AppThunk {
  return (dispatch, getState) => {
    const before = selectSelection(getState(), id)!;
    const trail = { ...selectTrail(getState(), id), lastEdit: null };
    const choice = trail[direction].at(-1);
    if (!choice) return;

    const wayBack = direction === 'undo' ? 'redo' : 'undo';
    trail[direction] = trail[direction].slice(0, -1);
    trail[wayBack] = [...trail[wayBack], choiceOf(before)];
    dispatch(trailChanged({ id, trail }));
    const resize = { kind: 'size', size: choice.size } as const;
    const { selection } = editSelection({ ...before, ...choice }, resize, picker, selectLimits(getState()));
    dispatch(putSelection(selection));
  };
}
