import { compareText } from '@photo-cleaner/core/model/photo';
import { type Dirent, existsSync, statSync } from 'node:fs';
import { readdir, realpath, stat } from 'node:fs/promises';
import { isAbsolute, join, relative, sep } from 'node:path';
import pMap from 'p-map';
import { ALBUM_MARKER, copiesIn, type Copy } from './albumMarker';
import { explained, isMissing } from './diskErrors';
import type { NamedFile } from './diskFile';
import { belongsToAnotherProgram, folderOf, isIgnoredFolder, kindOf, pathIn } from './fileNames';

export interface Obstacle {
  path: string;
  cause: string;
}

export interface Folder {
  path: string;
  /** Null where the folder can't be read. */
  device: number | null;
  files: NamedFile[];
  subfolders: Set<string>;
  isSavedAlbum: boolean;
  obstacles: Obstacle[];
}

const FOLDERS_AT_ONCE = 16;

function emptyFolder(path: string): Folder {
  return { path, device: null, files: [], subfolders: new Set(), isSavedAlbum: false, obstacles: [] };
}

/** The path in the library of an absolute one, or null where that is outside. */
export function libraryPathOf(root: string, absolute: string): string | null {
  const path = relative(root, absolute);
  return isAbsolute(path) || path.split(sep)[0] === '..' ? null : path.replaceAll(sep, '/');
}

/** Links to folders are never followed, so there are no loops and no way out of the root. */
async function addLink(root: string, folder: Folder, { name }: Dirent): Promise<void> {
  const path = pathIn(folder.path, name);
  const kind = kindOf(name);
  const target = await stat(join(root, path)).catch(() => null);
  if (kind && (!target || target.isFile())) folder.files.push({ path, name, kind, isSymlink: true });
  if (!target?.isDirectory() || isIgnoredFolder(name)) return;
  if (libraryPathOf(await realpath(root), await realpath(join(root, path))) === null) {
    folder.obstacles.push({ path, cause: 'This is a link to a folder elsewhere. Open that folder to see its photos.' });
  }
}

/** A saved album is shown through its originals, for as long as they are in the library and unchanged. */
async function namesShownByOriginals(root: string, album: string): Promise<Set<string>> {
  const copies = await copiesIn(join(root, album));
  const sizeOf = (path: string): number | null => (existsSync(path) ? statSync(path).size : null);
  const isShown = ([name, original]: Copy): boolean =>
    libraryPathOf(root, original) !== null && sizeOf(original) === sizeOf(join(root, album, name));
  return new Set(copies.filter(isShown).map(([name]) => name));
}

/** Node stands this character in for bytes that are no UTF-8, and then can't find the file by that name. */
function hasGarbledName(path: string): boolean {
  return path.includes('\uFFFD') && !existsSync(path);
}

async function readFolder(root: string, path: string): Promise<Folder> {
  if (path === '' && (await realpath(root)).split(sep).some(belongsToAnotherProgram)) {
    throw new Error('it belongs to another program, so export its photos to a plain folder first');
  }
  const entries = await readdir(join(root, path), { withFileTypes: true });
  const folder = { ...emptyFolder(path), device: (await stat(join(root, path))).dev };
  folder.isSavedAlbum = path !== '' && entries.some(({ name }) => name === ALBUM_MARKER);
  const leftOut = folder.isSavedAlbum ? await namesShownByOriginals(root, path) : undefined;
  for (const entry of entries.sort((a, b) => compareText(a.name, b.name))) {
    const { name } = entry;
    const kind = kindOf(name);
    if (leftOut?.has(name)) continue;
    if ((kind || entry.isDirectory()) && hasGarbledName(`${root}/${pathIn(path, name)}`)) {
      folder.obstacles.push({
        path: pathIn(path, name),
        cause: 'The name is not in UTF-8. Rename it to have it read.',
      });
    } else if (entry.isSymbolicLink()) await addLink(root, folder, entry);
    else if (entry.isFile() && kind) folder.files.push({ path: pathIn(path, name), name, kind, isSymlink: false });
    else if (entry.isDirectory() && !isIgnoredFolder(name)) folder.subfolders.add(pathIn(path, name));
  }
  return folder;
}

export async function readAllFolders(root: string): Promise<Folder[]> {
  const readOrReport = (path: string): Promise<Folder> =>
    readFolder(root, path).catch((error: unknown) => ({
      ...emptyFolder(path),
      obstacles: [{ path, cause: explained("This folder can't be read", error) }],
    }));
  const levels: Folder[][] = [];
  let level = await readFolders(root, ['']);
  while (level.length > 0) {
    levels.push(level);
    const below = level.flatMap(({ subfolders }) => [...subfolders]);
    level = await pMap(below, readOrReport, { concurrency: FOLDERS_AT_ONCE });
  }
  return levels.flat();
}

/** Those of `paths` that the walk from the root would reach. Rejects where one is there and can't be read. */
export async function readFolders(root: string, paths: Iterable<string>): Promise<Folder[]> {
  const reached = new Map<string, Promise<Folder | null>>();
  const descendTo = async (path: string): Promise<Folder | null> => {
    if (path !== '' && !(await reach(folderOf(path)))?.subfolders.has(path)) return null;
    return readFolder(root, path).catch((error: unknown) => {
      if (path !== '' && isMissing(error)) return null;
      throw new Error(explained(`The folder ${join(root, path)} can't be read`, error));
    });
  };
  const reach = (path: string): Promise<Folder | null> => {
    if (!reached.has(path)) reached.set(path, Promise.resolve(path).then(descendTo));
    return reached.get(path)!;
  };
  const folders = await pMap(new Set(paths), reach, { concurrency: FOLDERS_AT_ONCE });
  return folders.filter((folder) => folder !== null);
}
