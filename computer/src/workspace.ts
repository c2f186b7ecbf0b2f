import type { Ports } from '@photo-cleaner/core/ports';
import envPaths from 'env-paths';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { realpath, stat } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { createComputerAnalyzer, type ComputerAnalyzer } from './analyzer/computerAnalyzer';
import { explained } from './library/diskErrors';
import { openFolderLibrary } from './library/folderLibrary';
import { withDroppedFiles, type LibraryWithDrops } from './server/droppedFiles';
import { fileCache } from './storage/fileCache';
import { fileStorage } from './storage/fileStorage';
import { ifPresent } from './storage/ifPresent';
import { libraryStorage, relativesOf } from './storage/libraryStorage';

/** One folder of photos, with all that the program keeps about it. */
export interface Workspace extends Ports {
  root: string;
  library: LibraryWithDrops;
  analyzer: ComputerAnalyzer;
  thumbnailFolder: string;
  /** Before a first scan, lets the analyser start while the folder is being listed. */
  expectScan(): void;
}

export interface DataFolders {
  data: string;
  cache: string;
}

export function dataFolders(dataDir: string | undefined): DataFolders {
  if (dataDir === undefined) return envPaths('photo-cleaner', { suffix: '' });
  // Hidden, so that thumbnails are not taken for photos when this folder is inside the library.
  return { data: resolve(dataDir), cache: resolve(dataDir, '.cache') };
}

async function existingFolder(path: string): Promise<string> {
  const root = await ifPresent(realpath(path)).catch((error: unknown) => {
    throw new Error(explained(`Couldn't open ${path}`, error));
  });
  if (root === null) throw new Error(`There is no folder at ${path}.`);
  if (!(await stat(root)).isDirectory()) throw new Error(`${path} is a file, not a folder.`);
  return root;
}

export async function openWorkspace(
  path: string,
  folders: DataFolders,
  warn: (message: string) => void,
): Promise<Workspace> {
  const root = await existingFolder(path);
  const key = createHash('sha256').update(root).digest('hex').slice(0, 16);
  const allData = join(folders.data, 'libraries');
  const [data, cache] = [join(allData, key), join(folders.cache, key)];
  const storage = libraryStorage(data, root);
  const folder = openFolderLibrary({
    root,
    storage,
    relatives: () => relativesOf(root, allData),
    cache: fileCache(join(cache, 'metadata'), warn),
  });
  const dropRoot = join(data, '.dropped');
  const drops = openFolderLibrary({
    root: dropRoot,
    storage: fileStorage(join(dropRoot, '.choices')),
    cache: fileCache(join(cache, 'dropped'), warn),
  });
  const library = withDroppedFiles({ library: folder, root }, { library: drops, root: dropRoot });
  const analyses = join(cache, 'analysis');
  const analyzer = createComputerAnalyzer(library.imageFile);
  return {
    root,
    library,
    storage,
    cache: fileCache(analyses, warn),
    analyzer,
    thumbnailFolder: join(cache, 'thumbnails'),
    expectScan() {
      if (!existsSync(analyses)) analyzer.warmUp();
    },
  };
}
