import type { Listing } from '@photo-cleaner/core/ports';
import { inSlices, type Work } from '@photo-cleaner/core/work/slices';
import { useMemo, useState } from 'react';
import { useLoad, type Load } from '../ui/useLoad';
import { useAppDispatch, useAppSelector } from './hooks';
import { refreshLibrary, selectLibrary, selectListing } from './library';

/** Works something out from the listing without holding the screen. The last result stays until the next is done. */
export function useListingWork<Value extends object>(work: (listing: Listing) => Work<Value>): Load<Value> {
  const dispatch = useAppDispatch();
  const listing = useAppSelector(selectListing);
  const failure = useAppSelector((state) => selectLibrary(state).failure);
  const load = useLoad(
    useMemo(() => listing && ((signal: AbortSignal) => inSlices(work(listing), signal)), [listing, work]),
  );
  const [last, setLast] = useState<Value>();
  if (load.status === 'done' && load.value !== last) setLast(load.value);

  const retry = (): void => dispatch(refreshLibrary());
  if (failure !== null) return { status: 'failed', message: failure, retry };
  return load.status === 'loading' && last ? { status: 'done', value: last, retry } : load;
}
