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

const readerOf = perStore(() => ({ isStale: true, reading: null as Promise<Listing> | null }));

/** The library as it is now: the listing at hand, or the one on its way. Rejects when it is out of reach. */
export function currentListing(): AppThunk<Promise<Listing>> {
  return async (dispatch, getState, { library }) => {
    const reader = readerOf(getState);
    const known = selectListing(getState());
    const onProgress = known ? undefined : (progress: Progress) => dispatch(libraryUpdated({ progress }));

    async function read(): Promise<Listing> {
      dispatch(libraryUpdated({ failure: null }));
      try {
        // However many changes arrive during one listing, they cost one more.
        for (;;) {
          reader.isStale = false;
          const listing = await library.list(onProgress);
          dispatch(libraryUpdated({ listing, progress: null }));
          if (!reader.isStale) return listing;
        }
      } catch (error) {
        reader.isStale = true;
        dispatch(libraryUpdated({ failure: messageOf(error), progress: null }));
        throw error;
      } finally {
        reader.reading = null;
      }
    }

    if (known && !reader.isStale && !reader.reading) return known;
    return (reader.reading ??= read());
  };
}

/** Lists the library again. A failure is kept in the state, for the screens to show. */
export function refreshLibrary(): AppThunk {
  return (dispatch, getState) => {
    readerOf(getState).isStale = true;
    dispatch(currentListing()).catch(() => {});
  };
}
