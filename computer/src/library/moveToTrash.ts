import type { DeleteAnswer, OnProgress } from '@photo-cleaner/core/ports';
import { inBatches } from '@photo-cleaner/core/work/collections';
import { accessSync, constants, existsSync, lstatSync, realpathSync } from 'node:fs';
import { join, parse } from 'node:path';
import { explained } from './diskErrors';
import { folderOf } from './fileNames';
import { type Item, sidecarsOnlyOf, whyUndeletable, withLinks } from './items';

/** `trash` compares each path of a call with every other. */
const PHOTOS_AT_ONCE = 50;

function isStillThere(path: string): boolean {
  return lstatSync(path, { throwIfNoEntry: false }) !== undefined;
}

/** Returns why, where a file stayed. */
async function trashFiles(paths: readonly string[]): Promise<string | undefined> {
  const { default: trash } = await import('trash');
  let failure: unknown = 'the system left it in place';
  const attempt = (some: readonly string[]): Promise<unknown> =>
    trash(some, { glob: false }).catch((error: unknown) => (failure = error));
  await attempt(paths);
  // One file that can't go ends a call, and must not hold back the others.
  for (const path of paths) if (isStillThere(path)) await attempt([path]);
  const left = paths.find(isStillThere);
  return left && explained(`The trash is missing or would not take ${left}`, failure);
}

/** On a drive without a Recycle Bin, such as a card or a share, Windows may delete for good. */
function lacksRecycleBin(folder: string): boolean {
  const wslDrive = process.env.WSL_DISTRO_NAME && /^\/mnt\/[a-z](?=\/|$)/.exec(folder)?.[0];
  const drive = process.platform === 'win32' ? parse(folder).root : wslDrive;
  return drive ? drive.startsWith('\\\\') || !existsSync(join(drive, '$Recycle.Bin')) : false;
}

function whyFolderKeepsItsFiles(folder: string): string | undefined {
  try {
    accessSync(folder, constants.W_OK);
    return lacksRecycleBin(realpathSync.native(folder)) ? `The drive of ${folder} has no Recycle Bin.` : undefined;
  } catch (error) {
    return explained(`The folder ${folder} can't be changed`, error);
  }
}

/** Finds beforehand what can't go, so that no photo goes in part. */
function refusalsOf(root: string, items: readonly Item[]): (string | undefined)[] {
  const foldersOf = (item: Item): string[] => withLinks(item).map(({ main }) => folderOf(main.path));
  const folders = [...new Set(items.flatMap(foldersOf))];
  const byFolder = new Map(folders.map((folder) => [folder, whyFolderKeepsItsFiles(join(root, folder))]));
  return items.map(
    (item) =>
      whyUndeletable(item) ??
      foldersOf(item)
        .map((folder) => byFolder.get(folder))
        .find(Boolean),
  );
}

export async function moveToTrash(
  root: string,
  items: readonly Item[],
  onProgress?: OnProgress,
): Promise<DeleteAnswer> {
  const absolute = ({ path }: { path: string }): string => join(root, path);
  const refusals = refusalsOf(root, items);
  const mediaGone = new Set<string>();
  let cause = refusals.find(Boolean);
  let done = 0;
  for (const batch of inBatches(
    items.filter((_, i) => !refusals[i]),
    PHOTOS_AT_ONCE,
  )) {
    // The file that names a photo goes first, so that a photo that is still listed never lacks a part.
    const mainFailure = await trashFiles(batch.map(({ main }) => absolute(main)));
    const gone = batch.filter(({ main }) => !isStillThere(absolute(main)));
    const places = gone.flatMap(withLinks);
    for (const { path } of places.flatMap(({ media }) => media)) mediaGone.add(path);
    const parts = places.flatMap((item) => [...item.media, ...sidecarsOnlyOf(item, (path) => mediaGone.has(path))]);
    const partFailure = await trashFiles([...new Set(parts.map(absolute))].filter(isStillThere));
    cause ??= mainFailure ?? partFailure;
    if (gone.length === 0) break;
    done += gone.length;
    onProgress?.({ done, total: items.length });
  }
  return cause ? { kind: 'failed', cause } : { kind: 'done' };
}
