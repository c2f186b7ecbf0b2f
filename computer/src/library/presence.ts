import type { Storage } from '@photo-cleaner/core/ports';
import { documents } from '@photo-cleaner/core/storage/documents';
import { opendir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import * as z from 'zod';
import { folderOf, isHidden } from './fileNames';
import type { Folder, Obstacle } from './folders';

const Seen = z.object({
  /** The root, once it has held photos, and folders below it that were other drives. */
  mountPoints: z.array(z.string()),
  /** The drives that we deleted from, which may rightly be empty. */
  deletedFrom: z.array(z.string()),
});

/** An unplugged drive leaves an empty folder or none, which must not read as "its photos were deleted". */
export interface Presence {
  unplugged(): Promise<Obstacle[]>;
  noteListed(folders: readonly Folder[]): Promise<void>;
  noteDeleting(): Promise<void>;
}

async function showsNothing(folder: string): Promise<boolean> {
  for await (const { name } of await opendir(folder)) if (!isHidden(name)) return false;
  return true;
}

async function identityOf(folder: string): Promise<string> {
  const { dev, ino } = await stat(folder);
  return `${dev}:${ino}`;
}

export function presenceOf(root: string, storage: Storage): Presence {
  const stored = documents(storage, 'folder', Seen);
  const seen = async (): Promise<z.infer<typeof Seen>> =>
    (await stored.get('seen')) ?? { mountPoints: [], deletedFrom: [] };

  return {
    async unplugged() {
      const { mountPoints, deletedFrom } = await seen();
      const obstacles: Obstacle[] = [];
      for (const path of mountPoints) {
        const folder = join(root, path);
        const isThere = async (): Promise<boolean> =>
          !(await showsNothing(folder)) || deletedFrom.includes(await identityOf(folder));
        if (await isThere().catch(() => false)) continue;
        obstacles.push({
          path,
          cause: `The folder ${folder} held photos, and now shows nothing. If it is on a drive, connect that drive.`,
        });
      }
      return obstacles;
    },

    async noteListed(folders) {
      if (folders.every(({ files }) => files.length === 0)) return;
      const devices = new Map(folders.map(({ path, device }) => [path, device]));
      const mounted = folders.filter(({ path, device }) => device !== null && device !== devices.get(folderOf(path)));
      const before = await seen();
      const mountPoints = [...new Set([...before.mountPoints, '', ...mounted.map(({ path }) => path)])];
      if (mountPoints.length > before.mountPoints.length) await stored.put('seen', { ...before, mountPoints });
    },

    async noteDeleting() {
      const { mountPoints } = await seen();
      const identities = await Promise.all(mountPoints.map((path) => identityOf(join(root, path)).catch(() => [])));
      await stored.put('seen', { mountPoints, deletedFrom: identities.flat() });
    },
  };
}
