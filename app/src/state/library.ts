import type { Listing, Progress } from '@photo-cleaner/core/ports';
import { messageOf } from '@photo-cleaner/core/work/errors';
import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { perStore } from './perStore';
import type { AppThunk, RootState } from './store';

export interface LibraryState {
  /** The last one that was read. It stays while the next is on its way, or has failed. */
  listing: Listing | null;
  /** Of the first listing. */
  progress: Progress | null;
  failure: string | null;
}

const libraryUpdated = createAction<Partial<LibraryState>>('library/updated');

/** Not a slice, because Immer would walk and freeze up to 100,000 photos. */
export function libraryReducer(
  state: LibraryState = { listing: null, progress: null, failure: null },
  action: UnknownAction,
): LibraryState {
  return libraryUpdated.match(action) ? { ...state, ...action.payload } : state;
}

export const selectLibrary = (state: RootState): LibraryState => state.library;
export const selectListing = (state: RootState): Listing | null => state.library.listing;

const readerOf = perStore(() => ({ latest: null as Promise<Listing> | null, hasStarted: false }));

/** One listing runs at a time. However many changes arrive during it, they cost one more. */
function listAgain(): AppThunk<Promise<Listing>> {
  return (dispatch, getState, { library }) => {
    const reader = readerOf(getState);
    if (reader.latest && !reader.hasStarted) return reader.latest;

    async function list(): Promise<Listing> {
      reader.hasStarted = true;
      dispatch(libraryUpdated({ failure: null }));
      const onProgress = (progress: Progress): void => void dispatch(libraryUpdated({ progress }));
      try {
        const listing = await library.list(selectListing(getState()) ? undefined : onProgress);
        dispatch(libraryUpdated({ listing, progress: null }));
        return listing;
      } catch (error) {
        dispatch(libraryUpdated({ failure: messageOf(error), progress: null }));
        throw error;
      }
    }

    reader.hasStarted = false;
    reader.latest = Promise.allSettled([reader.latest]).then(list);
    return reader.latest;
  };
}

/** The library as it is now: the listing at hand, or the one on its way. Rejects when it is out of reach. */
export function currentListing(): AppThunk<Promise<Listing>> {
  return (dispatch, getState) => {
    const { latest } = readerOf(getState);
    return latest && selectLibrary(getState()).failure === null ? latest : dispatch(listAgain());
  };
}

/** A failure is kept in the state, for the screens to show. */
export function refreshLibrary(): AppThunk {
  return (dispatch) => void dispatch(listAgain()).catch(() => {});
}
