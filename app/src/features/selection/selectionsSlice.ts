import { newId } from '@photo-cleaner/core/model/ids';
import { selectionSchema, type Selection, type Source } from '@photo-cleaner/core/model/selection';
import type { Storage } from '@photo-cleaner/core/ports';
import { documents, type Documents } from '@photo-cleaner/core/storage/documents';
import { storedSelections } from '@photo-cleaner/core/storage/userData';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { save } from '../../state/saving';
import type { AppThunk, RootState } from '../../state/store';

/** A selection whose source is still to be analysed. It is stored, so that a reload carries on with it. */
type Draft = Pick<Selection, 'id' | 'source'>;

interface SelectionsState {
  saved: Selection[];
  draft: Draft | null;
}

const LATEST = 'latest';
const initialState: SelectionsState = { saved: [], draft: null };

function storedDrafts(storage: Storage): Documents<Draft> {
  return documents(storage, 'selection-draft', selectionSchema.pick({ id: true, source: true }));
}

export const selectionsSlice = createSlice({
  name: 'selections',
  initialState,
  reducers: {
    loaded: (_, { payload }: PayloadAction<SelectionsState>) => payload,
    drafted(state, { payload }: PayloadAction<Draft>) {
      state.draft = payload;
    },
    changed(state, { payload }: PayloadAction<Selection>) {
      state.saved = [payload, ...state.saved.filter(({ id }) => id !== payload.id)];
    },
    deleted(state, { payload }: PayloadAction<string>) {
      state.saved = state.saved.filter(({ id }) => id !== payload);
    },
    draftEnded(state) {
      state.draft = null;
    },
  },
});

const { loaded, drafted, changed, deleted, draftEnded } = selectionsSlice.actions;

/** The last changed comes first. */
export const selectSavedSelections: (state: RootState) => Selection[] = createSelector(
  (state: RootState) => state.selections.saved,
  (saved) => saved.slice().sort((a, b) => b.updatedAt - a.updatedAt),
);

export function selectSelection(state: RootState, id: string): Selection | undefined {
  return state.selections.saved.find((selection) => selection.id === id);
}

export function selectSource(state: RootState, id: string): Source | undefined {
  const { draft } = state.selections;
  return (draft?.id === id ? draft : selectSelection(state, id))?.source;
}

export function loadSelections(): AppThunk<Promise<void>> {
  return async (dispatch, _, { storage }) => {
    const [saved, draft] = await Promise.all([storedSelections(storage).all(), storedDrafts(storage).get(LATEST)]);
    dispatch(loaded({ saved, draft }));
  };
}

/** Gives the id for the Selection screen, which analyses the source and then saves the selection. */
export function startSelection(source: Source): AppThunk<string> {
  return (dispatch) => {
    const draft = { id: newId(Date.now()), source };
    dispatch(drafted(draft));
    dispatch(save('selection-draft', (storage) => storedDrafts(storage).put(LATEST, draft)));
    return draft.id;
  };
}

export function putSelection(selection: Selection): AppThunk {
  return (dispatch, getState) => {
    const { id } = selection;
    dispatch(changed(selection));
    dispatch(save(`selection.${id}`, (storage) => storedSelections(storage).put(id, selection)));
    if (getState().selections.draft?.id !== id) return;
    dispatch(draftEnded());
    dispatch(save('selection-draft', (storage) => storedDrafts(storage).remove(LATEST)));
  };
}

export function amendSelection(id: string, fields: Partial<Pick<Selection, 'name' | 'savedAlbumId'>>): AppThunk {
  return (dispatch, getState) => {
    const selection = selectSelection(getState(), id);
    if (selection) dispatch(putSelection({ ...selection, ...fields }));
  };
}

export function deleteSelection(id: string): AppThunk {
  return (dispatch) => {
    dispatch(deleted(id));
    dispatch(save(`selection.${id}`, (storage) => storedSelections(storage).remove(id)));
  };
}
