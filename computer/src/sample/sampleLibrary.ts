import type { OnProgress } from '@photo-cleaner/core/ports';
import { messageOf } from '@photo-cleaner/core/work/errors';
import { mkdirSync, utimesSync, writeFileSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rename, rm, rmdir } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { basename, dirname, join } from 'node:path';
import { pMapIterable } from 'p-map';
import { everyday } from './albums/everyday';
import { KYOTO } from './albums/kyoto';
import { LISBON } from './albums/lisbon';
import { developed, screenshot } from './develop';
import { framesOf } from './frames';
import { boardingPass, chat } from './scenes/screens';

const FIRST_NUMBER = 2041;

async function drawInto(folder: string, onProgress?: OnProgress): Promise<void> {
  const pictures = [
    ...framesOf([LISBON, KYOTO, everyday(Date.now())]).map((frame, i) => () => developed(frame, FIRST_NUMBER + i)),
    () => screenshot(boardingPass, '2024-05-02T18:12:40'),
    () => screenshot(chat, '2024-08-23T12:47:05'),
  ];
  let done = 0;
  for await (const files of pMapIterable(pictures, (draw) => draw(), { concurrency: availableParallelism() * 2 })) {
    for (const file of files) {
      // Waiting for a thread that is free of drawing would take far longer than these calls do.
      const path = join(folder, file.path);
      mkdirSync(dirname(path), { recursive: true });
      writeFileSync(path, file.bytes);
      utimesSync(path, new Date(file.savedAt), new Date(file.savedAt));
    }
    onProgress?.({ done: ++done, total: pictures.length });
  }
}

const namesIn = (folder: string): Promise<string[]> => readdir(folder).catch(() => []);

/** The folder appears whole or not at all. Once there it is left alone, so what the user deleted stays deleted. */
export async function ensureSampleLibrary(folder: string, onProgress?: OnProgress): Promise<void> {
  const isThere = async (): Promise<boolean> => (await namesIn(folder)).length > 0;
  if (await isThere()) return;
  const parent = dirname(folder);
  const draftPrefix = `.${basename(folder)}-draft-`;
  try {
    await mkdir(folder, { recursive: true });
    const draft = await mkdtemp(join(parent, draftPrefix));
    await drawInto(draft, onProgress);
    await rmdir(folder);
    await rename(draft, folder);
  } catch (error) {
    // Another start may have finished first.
    if (!(await isThere())) throw new Error(`The sample photos could not be made (${messageOf(error)}).`);
  } finally {
    const drafts = (await namesIn(parent)).filter((name) => name.startsWith(draftPrefix));
    await Promise.allSettled(drafts.map((name) => rm(join(parent, name), { recursive: true })));
  }
}
