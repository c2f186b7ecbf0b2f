import type { DeleteAnswer, OnProgress } from '@photo-cleaner/core/ports';
import { inBatches } from '@photo-cleaner/core/work/collections';
import { lstatSync } from 'node:fs';
import { access, constants } from 'node:fs/promises';
import { join } from 'node:path';
import { explained } from './diskErrors';
import { folderOf } from './fileNames';
import { type Item, sidecarsOnlyOf, withLinks } from './items';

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

async function whyReadOnly(root: string, items: readonly Item[]): Promise<string | undefined> {
  for (const folder of new Set(items.flatMap(withLinks).map(({ main }) => join(root, folderOf(main.path))))) {
    try {
      await access(folder, constants.W_OK);
    } catch (error) {
      return explained(`The folder ${folder} can't be changed`, error);
    }
  }
  return undefined;
}

export async function moveToTrash(
  root: string,
  items: readonly Item[],
  onProgress?: OnProgress,
): Promise<DeleteAnswer> {
  const absolute = ({ path }: { path: string }): string => join(root, path);
  const obstacle = await whyReadOnly(root, items);
  if (obstacle) return { kind: 'failed', cause: obstacle };
  const going = new Set<string>();
  let done = 0;
  for (const batch of inBatches(items, PHOTOS_AT_ONCE)) {
    // The file that names a photo goes first, so that a photo that is still listed never lacks a part.
    const mainFailure = await trashFiles(batch.map(({ main }) => absolute(main)));
    const gone = batch.filter(({ main }) => !isStillThere(absolute(main)));
    const places = gone.flatMap(withLinks);
    for (const { media } of places) for (const { path } of media) going.add(path);
    const parts = places.flatMap((item) => [...item.media, ...sidecarsOnlyOf(item, (path) => going.has(path))]);
    const partFailure = await trashFiles([...new Set(parts.map(absolute))].filter(isStillThere));
    done += gone.length;
    onProgress?.({ done, total: items.length });
    const cause = mainFailure ?? partFailure;
    if (cause) return { kind: 'failed', cause };
  }
  return { kind: 'done' };
}
