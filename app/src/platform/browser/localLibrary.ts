import type { PhotoRef } from '@photo-cleaner/core/model/photo';
import type { PhotoLibrary } from '@photo-cleaner/core/ports';
import { callLocal, localCall } from './callLocal';

/** `onChanged` hears of the app's own changes, as it would from a phone's library. */
export function localLibrary(onChanged: () => void): PhotoLibrary {
  return {
    async list(onProgress) {
      const photos: PhotoRef[] = [];
      const rest = await callLocal('list', [], (update) =>
        'photosJson' in update ? photos.push(...JSON.parse(update.photosJson)) : onProgress?.(update.progress),
      );
      return { ...rest, photos };
    },
    read: localCall('read'),
    hash: localCall('hash'),
    createAlbum: (name, ids) => callLocal('createAlbum', [name, ids]).finally(onChanged),
    addToAlbum: (albumId, ids) => callLocal('addToAlbum', [albumId, ids]).finally(onChanged),
    markFavorites: (ids) => callLocal('markFavorites', [ids]).finally(onChanged),
    delete: (ids, onProgress) =>
      callLocal('delete', [ids], (update) => 'progress' in update && onProgress?.(update.progress)).finally(onChanged),
  };
}
