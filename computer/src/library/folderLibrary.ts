import type { AssetId } from '@photo-cleaner/core/model/photo';
import type { ByteCache, PhotoLibrary, Storage } from '@photo-cleaner/core/ports';
import { messageOf } from '@photo-cleaner/core/work/errors';
import { basename, join, resolve } from 'node:path';
import pMap from 'p-map';
import type { ImageFile } from '../images/imageFile';
import { folderNameFor } from './albumNames';
import { albumAt, type Catalog, find, findAll, type Found, listingOf, photoRefsOf } from './catalog';
import { contentHash } from './contentHash';
import { explained, isDiskError } from './diskErrors';
import { libraryPathOf } from './folders';
import { type Item, ownFiles } from './items';
import { marksIn, type Relative } from './marks';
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
  relatives?: () => Promise<Relative[]>;
}

interface SeenFiles {
  paths: string[];
  shownPath: string;
  format: ImageFile['format'] | undefined;
  pixels: number | undefined;
}

const HASHED_AT_ONCE = 4;

export function openFolderLibrary({
  root: givenRoot,
  cache,
  storage,
  relatives = async () => [],
}: FolderLibraryOptions): FolderLibrary {
  const root = resolve(givenRoot);
  const catalog: Catalog = {
    root,
    cache,
    marks: marksIn(root, storage, relatives),
    presence: presenceOf(root, storage),
  };
  /** Answers the calls that come once for each photo, which would otherwise each list a folder. */
  const lastSeen = new Map<AssetId, SeenFiles>();
  const absolute = (path: string): string => join(root, path);

  function remember(items: readonly Item[]): void {
    for (const item of items) {
      const paths = ownFiles(item).map(({ path }) => path);
      const { format, width, height } = item.shown.facts;
      lastSeen.set(item.main.path, {
        paths,
        shownPath: item.shown.path,
        format,
        pixels: width && height && width * height,
      });
    }
  }

  async function lookUp(ids: readonly AssetId[]): Promise<Found> {
    const found = await find(catalog, ids);
    for (const id of ids) lastSeen.delete(id);
    remember(found.items);
    return found;
  }

  async function recall(ids: readonly AssetId[]): Promise<(SeenFiles | undefined)[]> {
    const unseen = ids.filter((id) => !lastSeen.has(id));
    if (unseen.length > 0) await lookUp(unseen);
    return ids.map((id) => lastSeen.get(id));
  }

  async function save(wanted: string, ids: readonly AssetId[], mayFillEmpty: boolean): Promise<string> {
    const { items } = await lookUp(ids);
    if (items.length < new Set(ids).size)
      throw new Error("Couldn't save the album: some of its photos are no longer in the folder.");
    const folder = await saveAlbum(root, items, wanted, { mayFillEmpty });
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
      const photos = await recall(ids);
      return pMap(photos, (seen) => (seen ? contentHash(seen.paths.map(absolute)) : null), {
        concurrency: HASHED_AT_ONCE,
      });
    },

    createAlbum: async (name, ids) => albumAt(basename(await save(absolute(folderNameFor(name)), ids, false))),

    saveAlbumAt: (folder, ids) => save(resolve(folder), ids, true),

    addToAlbum: (albumId, ids) => catalog.marks.addToAlbum(albumId, ids),

    async markFavorites(ids) {
      const { items } = await lookUp(ids);
      await catalog.marks.addFavorites(items.flatMap(({ media }) => media.map(({ path }) => path)));
      for (const item of items) await writeRatingSidecar(root, item);
    },

    async delete(ids, onProgress) {
      try {
        const { items } = await lookUp(ids);
        await catalog.presence.noteDeleting();
        return await moveToTrash(root, items, onProgress);
      } catch (error) {
        return { kind: 'failed', cause: isDiskError(error) ? explained('The drive failed', error) : messageOf(error) };
      } finally {
        for (const id of ids) lastSeen.delete(id);
      }
    },

    async imageFile(id) {
      const [seen] = await recall([id]);
      return seen?.format ? { path: absolute(seen.shownPath), format: seen.format, pixels: seen.pixels } : null;
    },

    async filesOf(id) {
      const [seen] = await recall([id]);
      return seen?.paths.map(absolute) ?? [];
    },
  };
}
