import type { Storage } from '@photo-cleaner/core/ports';
import { documents, type Documents } from '@photo-cleaner/core/storage/documents';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import * as z from 'zod';
import { libraryPathOf } from '../library/folders';
import type { Relative } from '../library/marks';
import { fileStorage } from './fileStorage';
import { ifPresent } from './ifPresent';

const folderIn = (storage: Storage): Documents<string> => documents(storage, 'folder', z.string());

/** Notes whose choices these are before it stores the first, so that `relativesOf` finds them. */
export function libraryStorage(dataFolder: string, root: string): Storage {
  const storage = fileStorage(dataFolder);
  let isNoted = false;
  return {
    ...storage,
    async write(key, text) {
      if (!isNoted) await folderIn(storage).put('path', root);
      isNoted = true;
      await storage.write(key, text);
    },
  };
}

/** Of the libraries that have data in `allData`, those around `root` or inside it. */
export async function relativesOf(root: string, allData: string): Promise<Relative[]> {
  const relatives: Relative[] = [];
  for (const name of (await ifPresent(readdir(allData))) ?? []) {
    const storage = fileStorage(join(allData, name));
    const other = await folderIn(storage).get('path');
    if (other && (libraryPathOf(root, other) || libraryPathOf(other, root))) relatives.push({ root: other, storage });
  }
  return relatives;
}
