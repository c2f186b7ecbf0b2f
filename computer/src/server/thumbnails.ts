import { cached } from '@photo-cleaner/core/work/collections';
import type { Handler } from 'hono';
import { createHash } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { ifPresent } from '../storage/ifPresent';
import { writeWhole } from '../storage/writeWhole';
import type { Workspace } from '../workspace';

const SIDES = { smallest: 256, largestStored: 1024, largest: 4096 };
const END_OF_JPEG = 'ffd9';

function sideFor(pixels: number): number {
  return Math.min(SIDES.largest, 2 ** Math.ceil(Math.log2(Math.max(SIDES.smallest, pixels || 0))));
}

/** Serves `?id=…&pixels=…`. Only the library turns an id into a path. */
export function thumbnailHandler({ library, analyzer, thumbnailFolder }: Workspace): Handler {
  const underWay = new Map<string, Promise<Uint8Array>>();

  async function storedOrRendered(id: string, side: number, key: string): Promise<Uint8Array> {
    const path = join(thumbnailFolder, key.slice(0, 2), key);
    const stored = await readFile(path).catch(() => null);
    if (stored?.subarray(-2).toString('hex') === END_OF_JPEG) return stored;
    const jpeg = await analyzer.render(id, side);
    // A thumbnail that cannot be stored is drawn again next time.
    if (side <= SIDES.largestStored) await writeWhole(path, jpeg, { flush: false }).catch(() => {});
    return jpeg;
  }

  return async (context) => {
    const id = context.req.query('id') ?? '';
    const side = sideFor(Number(context.req.query('pixels')));
    const file = await library.imageFile(id);
    const state = file && (await ifPresent(stat(file.path)));
    if (!state) return context.text('There is no such photo in this library.', 404);
    const key = createHash('sha256').update([file.path, state.mtimeMs, state.size, side].join('\n')).digest('hex');
    const jpeg = await cached(underWay, key, () => storedOrRendered(id, side, key).finally(() => underWay.delete(key)));
    return context.body(new Uint8Array(jpeg), 200, {
      'Content-Type': 'image/jpeg',
      'Cache-Control': 'private, max-age=3600',
    });
  };
}
