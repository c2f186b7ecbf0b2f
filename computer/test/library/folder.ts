import type { AssetId } from '@photo-cleaner/core/model/photo';
import { readdir } from 'node:fs/promises';
import { join, relative, sep } from 'node:path';
import { memoryCache, memoryStorage } from '../../../test/fakes/memory';
import { openFolderLibrary } from '../../src/library/folderLibrary';
import { photoBytes, type PhotoOptions, temporaryFolder, writeAnyFile } from '../support/photoFiles';

export const TAKEN = '2024-05-01T10:00:00';
export const LIVE_ID = '602FEBB7-0000-4000-8000-000000000001';

export const smallPhoto = (options: PhotoOptions = {}) => photoBytes({ width: 64, height: 48, ...options });

/** An empty folder, opened as a library. */
export async function newFolder() {
  const root = join(await temporaryFolder(), 'Photos');
  await writeAnyFile(join(root, '.keep'), '');
  const options = { root, cache: memoryCache(), storage: memoryStorage() };
  const library = openFolderLibrary(options);
  const at = (path: string) => join(root, path);
  const file = (path: string, content: string | Uint8Array, savedAt?: Date) => writeAnyFile(at(path), content, savedAt);
  return {
    ...options,
    library,
    at,
    file,
    reopen: () => openFolderLibrary(options),
    photo: async (path: string, photo: PhotoOptions = {}) => file(path, await smallPhoto(photo), photo.savedAt),
    ids: async () => (await library.list()).photos.map(({ assetId }) => assetId),
    listed: async (id: AssetId) => (await library.list()).photos.find(({ assetId }) => assetId === id)!,
    causes: async () =>
      Object.fromEntries((await library.list()).skipped.map(({ assetId, cause }) => [assetId, cause])),
    partsOf: async (id: AssetId) =>
      (await library.filesOf(id)).map((path) => relative(root, path).replaceAll(sep, '/')),
    namesIn: async (folder = '') => (await readdir(at(folder))).filter((name) => name !== '.keep').sort(),
  };
}
