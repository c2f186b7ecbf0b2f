import type { AssetId, PhotoRef } from '@photo-cleaner/core/model/photo';
import { useEffect, useState } from 'react';
import { usePlatform } from '../platform/PlatformContext';
import { useAppSelector } from './hooks';
import { selectListing } from './library';

/** A few photos to decorate with, without waiting for the whole library. Those that cannot be read are left out. */
export function usePhotos(ids: readonly AssetId[]): readonly PhotoRef[] {
  const { library } = usePlatform();
  const listing = useAppSelector(selectListing);
  const [photos, setPhotos] = useState<readonly PhotoRef[]>([]);
  const wanted = JSON.stringify(ids);

  // A new listing means that one of them may have been edited or deleted.
  useEffect(() => {
    let isWanted = true;
    void library
      .read(JSON.parse(wanted) as AssetId[])
      .catch(() => [])
      .then((read) => isWanted && setPhotos(read));
    return () => {
      isWanted = false;
    };
  }, [library, wanted, listing]);

  return photos;
}
