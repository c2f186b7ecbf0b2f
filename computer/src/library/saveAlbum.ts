import { constants } from 'node:fs';
import { copyFile, mkdir, readdir, rename, rm, stat, utimes } from 'node:fs/promises';
import { randomUUID } from 'node:crypto';
import { dirname, join } from 'node:path';
import { ALBUM_MARKER, writeAlbumMarker } from './albumMarker';
import { copyNamesOf } from './albumNames';
import { codeOf, explained } from './diskErrors';
import type { Item } from './items';

/** Hidden, so that no listing sees what a crash left behind. */
const DRAFT_PREFIX = '.photo-cleaner-saving-';
const ABANDONED_AFTER_MS = 3_600_000;

interface Destination {
  folder: string;
  exists: boolean;
}

async function freeDestination(wanted: string, mayFillEmpty: boolean): Promise<Destination> {
  for (let count = 1; ; count++) {
    const folder = count === 1 ? wanted : `${wanted} ${count}`;
    try {
      const names = await readdir(folder);
      const isEmpty = names.every((name) => name === '.DS_Store' || name.startsWith(DRAFT_PREFIX));
      if (mayFillEmpty && isEmpty) return { folder, exists: true };
    } catch (error) {
      if (codeOf(error) === 'ENOENT') return { folder, exists: false };
      if (codeOf(error) !== 'ENOTDIR') throw error;
    }
  }
}

async function removeAbandonedDrafts(place: string): Promise<void> {
  for (const name of await readdir(place)) {
    if (!name.startsWith(DRAFT_PREFIX)) continue;
    const draft = await stat(join(place, name)).catch(() => null);
    if (draft && Date.now() - draft.mtimeMs > ABANDONED_AFTER_MS)
      await rm(join(place, name), { recursive: true, force: true });
  }
}

async function save(root: string, items: readonly Item[], { folder, exists }: Destination): Promise<void> {
  // A folder that exists may be a drive's root, so it is filled and not replaced.
  const place = exists ? folder : dirname(folder);
  await removeAbandonedDrafts(place);
  const draft = join(place, DRAFT_PREFIX + randomUUID());
  await mkdir(draft);
  try {
    const copies = copyNamesOf(items);
    await writeAlbumMarker(
      draft,
      folder,
      Array.from(copies, ([name, { path }]) => [name, join(root, path)]),
    );
    for (const [name, { path, state }] of copies) {
      await copyFile(join(root, path), join(draft, name), constants.COPYFILE_EXCL | constants.COPYFILE_FICLONE);
      await utimes(join(draft, name), new Date(), new Date(state.modifiedAt));
    }
    if (!exists) await rename(draft, folder);
    else for (const name of [ALBUM_MARKER, ...copies.keys()]) await rename(join(draft, name), join(folder, name));
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
}

/** Copies whole photos into `wanted`, or beside it under a numbered name where that is taken. Returns the folder. */
export async function saveAlbum(
  root: string,
  items: readonly Item[],
  wanted: string,
  { mayFillEmpty }: { mayFillEmpty: boolean },
): Promise<string> {
  try {
    await mkdir(dirname(wanted), { recursive: true });
    const destination = await freeDestination(wanted, mayFillEmpty);
    await save(root, items, destination);
    return destination.folder;
  } catch (error) {
    const wasNameTakenMeanwhile =
      codeOf(error) === 'ENOTEMPTY' && (error as NodeJS.ErrnoException).syscall === 'rename';
    if (wasNameTakenMeanwhile) return saveAlbum(root, items, wanted, { mayFillEmpty });
    throw new Error(explained(`Couldn't save the album to ${wanted}`, error));
  }
}
