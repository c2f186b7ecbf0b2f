import type { Storage } from '@photo-cleaner/core/ports';
import { readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { explained } from '../library/diskErrors';
import { ifPresent } from './ifPresent';
import { writeWhole } from './writeWhole';

const FILE_NAME = /^([a-z0-9][a-z0-9.-]{0,200})\.json$/;

const failing =
  (what: string) =>
  (error: unknown): never => {
    throw new Error(explained(what, error));
  };

/** One file for each key. */
export function fileStorage(folder: string): Storage {
  const cannotRead = failing(`Couldn't read your saved choices in ${folder}`);
  const cannotSave = failing(`Couldn't save your choices in ${folder}`);

  function pathOf(key: string): string {
    if (!FILE_NAME.test(`${key}.json`)) throw new Error('That is not a name that data is stored under.');
    return join(folder, `${key}.json`);
  }

  return {
    async keys() {
      const names = await ifPresent(readdir(folder)).catch(cannotRead);
      return (names ?? []).flatMap((name) => FILE_NAME.exec(name)?.[1] ?? []);
    },
    read: async (key) => ifPresent(readFile(pathOf(key), 'utf8')).catch(cannotRead),
    write: async (key, text) => writeWhole(pathOf(key), text, { flush: true }).catch(cannotSave),
    remove: async (key) => rm(pathOf(key), { force: true }).catch(cannotSave),
  };
}
