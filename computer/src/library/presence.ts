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

async function lookAt(folder: string): Promise<{ identity: string; isEmpty: boolean } | null> {
  try {
    const { dev, ino } = await stat(folder);
    const identity = `${dev}:${ino}`;
    for await (const { name } of await opendir(folder)) if (!isHidden(name)) return { identity, isEmpty: false };
    return { identity, isEmpty: true };
  } catch {
    return null;
  }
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
        const folder = await lookAt(join(root, path));
        if (folder && (!folder.isEmpty || deletedFrom.includes(folder.identity))) continue;
        const cause = `The folder ${join(root, path)} held photos and now shows nothing. If it is on a drive, connect that drive.`;
        obstacles.push({ path, cause });
      }
      return obstacles;
    },

    async noteListed(folders) {
      if (folders.every(({ files }) => files.length === 0)) return;
      const devices = new Map(folders.map(({ path, device }) => [path, device]));
      const mounted = folders.filter(({ path, device }) => device !== null && device !== devices.get(folderOf(path)));
      const before = await seen();
      const mountPoints = [...new Set([...before.mountPoints, '', ...mounted.map(({ path }) => path)])];
      if (mountPoints.length === before.mountPoints.length) return;
      // A full disk is a reason to clean up, so it must not stop the scan. The next listing tries again.
      await stored.put('seen', { ...before, mountPoints }).catch(() => {});
    },

    async noteDeleting() {
      const before = await seen();
      const deletedFrom = new Set(before.deletedFrom);
      for (const path of before.mountPoints) {
        const folder = await lookAt(join(root, path));
        if (folder && !folder.isEmpty) deletedFrom.add(folder.identity);
      }
      if (deletedFrom.size > before.deletedFrom.length)
        await stored.put('seen', { ...before, deletedFrom: [...deletedFrom] });
    },
  };
}
