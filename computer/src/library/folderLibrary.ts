import type { AssetId } from '@photo-cleaner/core/model/photo';
import type { ByteCache, PhotoLibrary, Storage } from '@photo-cleaner/core/ports';
import { basename, join, resolve } from 'node:path';
import pMap from 'p-map';
import type { ImageFile } from '../images/imageFile';
import { folderNameFor } from './albumNames';
import { albumAt, type Catalog, find, findAll, type Found, listingOf, photoRefsOf } from './catalog';
import { contentHash } from './contentHash';
import { libraryPathOf } from './folders';
import { canDelete, type Item, ownFiles, whySkipped } from './items';
import { marksIn } from './marks';
import { moveToTrash } from './moveToTrash';
import { addSavedAlbum } from './overview';
import { presenceOf } from './presence';
import { writeRatingSidecar } from './ratingSidecar';
import { saveAlbum } from './saveAlbum';

export interface FolderLibrary extends PhotoLibrary {
  /** The file that shows this photo. Null for any id that is not a photo of the library. */
  imageFile(id: AssetId): Promise<ImageFile | null>;
  /** Copies photos into a new or empty folder anywhere, or else beside it under a numbered name. Returns where. */
  saveAlbumAt(folder: string, ids: readonly AssetId[]): Promise<string>;
  /** The absolute paths of a photo's own files, the one that names it first. */
  filesOf(id: AssetId): Promise<string[]>;
}

export interface FolderLibraryOptions {
  root: string;
  /** Both are private to this folder. */
  cache: ByteCache;
  storage: Storage;
}

export function openFolderLibrary({ root: givenRoot, cache, storage }: FolderLibraryOptions): FolderLibrary {
  const root = resolve(givenRoot);
  const catalog: Catalog = { root, cache, marks: marksIn(storage), presence: presenceOf(root, storage) };
  /** Answers the calls that come once for each photo, which would otherwise each list a folder. */
  const lastSeen = new Map<AssetId, { shown: ImageFile | null; paths: string[] }>();

  function remember(items: readonly Item[]): void {
    for (const item of items) {
      const { path, facts } = item.shown;
      const shown = facts.format ? { path, format: facts.format } : null;
      lastSeen.set(item.main.path, { shown, paths: ownFiles(item).map((file) => file.path) });
    }
  }

  async function lookUp(ids: readonly AssetId[]): Promise<Found> {
    const found = await find(catalog, ids);
    for (const id of ids) lastSeen.delete(id);
    remember(found.items);
    return found;
  }

  async function save(wanted: string, ids: readonly AssetId[], mayFillEmpty: boolean): Promise<string> {
    const folder = await saveAlbum(root, (await lookUp(ids)).items, wanted, { mayFillEmpty });
    const albumId = libraryPathOf(root, folder);
    if (albumId) await addSavedAlbum(cache, albumId);
    return folder;
  }

  return {
    async list(onProgress) {
      const walk = await findAll(catalog, onProgress);
      lastSeen.clear();
      remember(walk.items);
      return listingOf(catalog, walk);
    },

    read: async (ids) => photoRefsOf(catalog, await lookUp(ids)),

    async hash(ids) {
      const byId = new Map((await lookUp(ids)).items.map((item) => [item.main.path, ownFiles(item)]));
      const hashOf = (id: AssetId): Promise<string | null> | null => {
        const files = byId.get(id);
        return files ? contentHash(files.map(({ path }) => join(root, path))) : null;
      };
      return pMap(ids, hashOf, { concurrency: 4 });
    },

    createAlbum: async (name, ids) => albumAt(basename(await save(join(root, folderNameFor(name)), ids, false))),

    saveAlbumAt: (folder, ids) => save(resolve(folder), ids, true),

    addToAlbum: (albumId, ids) => catalog.marks.addToAlbum(albumId, ids),

    async markFavorites(ids) {
      const { items } = await lookUp(ids);
      await catalog.marks.addFavorites(items.flatMap(({ media }) => media.map(({ path }) => path)));
      for (const item of items) await writeRatingSidecar(root, item);
    },

    async delete(ids, onProgress) {
      const { items } = await lookUp(ids);
      const kept = items.find((item) => !canDelete(item));
      if (kept)
        return {
          kind: 'failed',
          cause: whySkipped(kept) ?? `${kept.main.path} is a link to a file outside the folder.`,
        };
      await catalog.presence.noteDeleting();
      try {
        return await moveToTrash(root, items, onProgress);
      } finally {
        for (const id of ids) lastSeen.delete(id);
      }
    },

    async imageFile(id) {
      if (!lastSeen.has(id)) await lookUp([id]);
      const shown = lastSeen.get(id)?.shown;
      return shown ? { ...shown, path: join(root, shown.path) } : null;
    },

    async filesOf(id) {
      if (!lastSeen.has(id)) await lookUp([id]);
      return lastSeen.get(id)?.paths.map((path) => join(root, path)) ?? [];
    },
  };
}
