import { stat } from 'node:fs';
import { realpath } from 'node:fs/promises';
import { promisify } from 'node:util';
import type { FileKind } from './fileNames';

export interface NamedFile {
  /** Relative to the library's root, with `/`. */
  path: string;
  name: string;
  kind: FileKind;
  isSymlink: boolean;
}

export interface FileState {
  size: number;
  modifiedAt: number;
  /** Also moves when a tool rewrites a rating and puts the file's date back. */
  changedAt: number;
  /** Equal for all links to one file. */
  identity: string;
  hasHardLinks: boolean;
}

// Takes a third of the time of the one in `node:fs/promises`.
const statQuickly = promisify(stat);

export async function stateOf(path: string): Promise<FileState> {
  const { size, mtimeMs, ctimeMs, dev, ino, nlink } = await statQuickly(path);
  // Windows's numbers lose digits in a double, and a copy would then pass for a link to its neighbor.
  const number = Number.isSafeInteger(ino) ? ino : (await statQuickly(path, { bigint: true })).ino;
  return {
    size,
    modifiedAt: Math.round(mtimeMs),
    changedAt: ctimeMs,
    // Some network drives number no files.
    identity: ino === 0 ? await realpath(path) : `${dev}:${number}:${size}:${Math.round(mtimeMs)}`,
    hasHardLinks: nlink > 1,
  };
}
