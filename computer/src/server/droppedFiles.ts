import type { AssetId, PhotoRef } from '@photo-cleaner/core/model/photo';
import { groupBy } from '@photo-cleaner/core/work/collections';
import { constants, createWriteStream, existsSync } from 'node:fs';
import { copyFile, mkdir, mkdtemp, readdir, rm, stat, utimes } from 'node:fs/promises';
import { basename, dirname, join, parse } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { contentHash } from '../library/contentHash';
import type { FolderLibrary } from '../library/folderLibrary';
import { ifPresent } from '../storage/ifPresent';

/** No path within a library starts with a slash. */
const PREFIX = '/dropped/';
const UNUSED_KEPT_FOR_MS = 24 * 3_600_000;

interface Rooted {
  library: FolderLibrary;
  root: string;
}

export interface DroppedFile {
  name: string;
  modifiedAt: number;
  content: AsyncIterable<Uint8Array>;
}

/** A library that also answers for files dropped on the window. It never lists or deletes those. */
export interface LibraryWithDrops extends FolderLibrary {
  receive(file: DroppedFile): Promise<AssetId>;
  /** The photos that were dropped. One that the library has already is given as the library's own. */
  adopt(ids: readonly AssetId[]): Promise<PhotoRef[]>;
  /** Discards our copies of files dropped before today, but for these. */
  discardDropsExcept(ids: ReadonlySet<AssetId>): Promise<void>;
}

async function copyInto(folder: string, file: string): Promise<void> {
  const { name, ext } = parse(file);
  let copy = join(folder, name + ext);
  for (let count = 2; existsSync(copy); count++) copy = join(folder, `${name} ${count}${ext}`);
  await copyFile(file, copy, constants.COPYFILE_EXCL);
}

export function withDroppedFiles(own: Rooted, drops: Rooted): LibraryWithDrops {
  const isDropped = (id: AssetId): boolean => id.startsWith(PREFIX) && existsSync(drops.root);
  const ownOf = (ids: readonly AssetId[]): AssetId[] => ids.filter((id) => !isDropped(id));
  const droppedOf = (ids: readonly AssetId[]): AssetId[] => ids.filter(isDropped).map((id) => id.slice(PREFIX.length));
  const discard = (id: AssetId): Promise<void> => rm(join(drops.root, dirname(id)), { recursive: true, force: true });

  async function readDropped(ids: readonly AssetId[]): Promise<PhotoRef[]> {
    const dropped = droppedOf(ids);
    return dropped.length > 0 ? drops.library.read(dropped) : [];
  }

  const asDropped = (photo: PhotoRef): PhotoRef => ({
    ...photo,
    assetId: PREFIX + photo.assetId,
    albumIds: [],
    canDelete: false,
  });

  async function twinOf(dropped: PhotoRef, namesakes: readonly PhotoRef[]): Promise<PhotoRef | undefined> {
    const hash = namesakes.length > 0 && (await contentHash([join(drops.root, dropped.assetId)]));
    for (const photo of hash ? namesakes : [])
      if ((await contentHash([join(own.root, photo.assetId)])) === hash) return photo;
    return undefined;
  }

  return {
    ...own.library,
    imageFile: (id) => (isDropped(id) ? drops.library.imageFile(id.slice(PREFIX.length)) : own.library.imageFile(id)),
    filesOf: (id) => (isDropped(id) ? drops.library.filesOf(id.slice(PREFIX.length)) : own.library.filesOf(id)),
    read: async (ids) => [...(await own.library.read(ownOf(ids))), ...(await readDropped(ids)).map(asDropped)],

    async hash(ids) {
      const ownHashes = await own.library.hash(ownOf(ids));
      const droppedHashes = ids.some(isDropped) ? await drops.library.hash(droppedOf(ids)) : [];
      return ids.map((id) => (isDropped(id) ? droppedHashes : ownHashes).shift() ?? null);
    },

    async markFavorites(ids) {
      await own.library.markFavorites(ownOf(ids));
      if (ids.some(isDropped)) await drops.library.markFavorites(droppedOf(ids));
    },

    async createAlbum(name, ids) {
      const album = await own.library.createAlbum(name, ownOf(ids));
      for (const { assetId } of await readDropped(ids))
        await copyInto(join(own.root, album.id), join(drops.root, assetId));
      return album;
    },

    async receive({ name, modifiedAt, content }) {
      await mkdir(drops.root, { recursive: true, mode: 0o700 });
      const fileName =
        name
          .replace(/[\p{Cc}/\\:*?"<>|]/gu, '_')
          .slice(-60)
          .replace(/^\.*/, '') || 'photo';
      const id = `${basename(await mkdtemp(join(drops.root, 'file-')))}/${fileName}`;
      try {
        await pipeline(content, createWriteStream(join(drops.root, id)));
        await utimes(join(drops.root, id), new Date(), new Date(modifiedAt));
      } catch (error) {
        await discard(id);
        throw error;
      }
      return PREFIX + id;
    },

    async adopt(ids) {
      const byName = groupBy((await own.library.list()).photos, (photo) => photo.fileName);
      const photos = new Set<PhotoRef>();
      for (const dropped of await readDropped(ids)) {
        if (dropped.mediaSubtype.includes('video')) continue;
        const twin = await twinOf(dropped, byName.get(dropped.fileName) ?? []);
        if (twin) await discard(dropped.assetId);
        photos.add(twin ?? asDropped(dropped));
      }
      return [...photos];
    },

    async discardDropsExcept(ids) {
      const used = new Set(droppedOf([...ids]).map((id) => dirname(id)));
      for (const name of (await ifPresent(readdir(drops.root))) ?? []) {
        if (!name.startsWith('file-') || used.has(name)) continue;
        const folder = join(drops.root, name);
        if (Date.now() - (await stat(folder)).mtimeMs > UNUSED_KEPT_FOR_MS) await rm(folder, { recursive: true });
      }
    },
  };
}
