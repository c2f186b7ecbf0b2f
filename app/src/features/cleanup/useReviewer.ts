import type { AssetId, PhotoRef } from '@photo-cleaner/core/model/photo';
import type { ReviewSet } from '@photo-cleaner/core/model/review';
import type { Listing } from '@photo-cleaner/core/ports';
import { each, type Work } from '@photo-cleaner/core/work/slices';
import { useCallback, useMemo } from 'react';
import { usePlatform } from '../../platform/PlatformContext';
import { useAppDispatch } from '../../state/hooks';
import type { AppDispatch } from '../../state/store';
import { useListingWork } from '../../state/useListingWork';
import type { Marks } from './state/marks';

export interface Reviewer extends Marks {
  dispatch: AppDispatch;
  /** For a name or a date. A review also shows while the library has not been listed. */
  photoOf: (id: AssetId) => PhotoRef | undefined;
  hasPicture: (set: ReviewSet) => boolean;
}

function* photosAt(places: Marks['places'], { photos, videos }: Listing): Work<Map<AssetId, PhotoRef>> {
  const found = new Map<AssetId, PhotoRef>();
  yield* each(photos.concat(videos), (photo) => places.has(photo.assetId) && found.set(photo.assetId, photo));
  return found;
}

export function useReviewer(marks: Marks): Reviewer {
  const dispatch = useAppDispatch();
  const { kind } = usePlatform();
  const { places } = marks;
  const listed = useListingWork(useCallback((listing: Listing) => photosAt(places, listing), [places]));
  const photos = listed.status === 'done' ? listed.value : undefined;
  const hasPicture = useCallback(({ section }: ReviewSet) => section !== 'videos' || kind === 'phone', [kind]);
  const photoOf = useCallback((id: AssetId) => photos?.get(id), [photos]);
  return useMemo(() => ({ ...marks, dispatch, hasPicture, photoOf }), [marks, dispatch, hasPicture, photoOf]);
}
