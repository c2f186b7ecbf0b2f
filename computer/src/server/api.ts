import { decodeMulti, encode } from '@msgpack/msgpack';
import type { Frame, LocalApi, Update } from '@photo-cleaner/core/localApi';
import { inBatches } from '@photo-cleaner/core/work/collections';
import { messageOf } from '@photo-cleaner/core/work/errors';
import type { Handler } from 'hono';
import { stream } from 'hono/streaming';
import { rm } from 'node:fs/promises';
import { basename } from 'node:path';
import * as z from 'zod';
import type { Workspace } from '../workspace';
import type { ZipDownloads } from './zipDownloads';

const PHOTOS_IN_A_FRAME = 500;

const text = z.string();
const texts = z.array(text);
const nothing = z.tuple([]);

const ARGUMENTS: { [Name in keyof LocalApi]: z.ZodType<Parameters<LocalApi[Name]>> } = {
  describe: nothing,
  list: nothing,
  read: z.tuple([texts]),
  hash: z.tuple([texts]),
  createAlbum: z.tuple([text, texts]),
  addToAlbum: z.tuple([text, texts]),
  markFavorites: z.tuple([texts]),
  delete: z.tuple([texts]),
  analyze: z.tuple([texts, z.enum(['quick', 'close'])]),
  cancelAnalysis: nothing,
  readCache: z.tuple([texts]),
  writeCache: z.tuple([z.array(z.tuple([text, z.instanceof(Uint8Array)]))]),
  clearCache: nothing,
  storedKeys: nothing,
  readStored: z.tuple([text]),
  writeStored: z.tuple([text], text),
  removeStored: z.tuple([text]),
  prepareZip: z.tuple([texts]),
  adoptDropped: z.tuple([texts]),
};

function localApi(workspace: Workspace, zips: ZipDownloads, send: (update: Update) => void): LocalApi {
  const { library, analyzer, cache, storage } = workspace;
  return {
    describe: async () => ({
      libraryName: basename(workspace.root),
      revision: analyzer.revision,
      concurrency: analyzer.concurrency,
    }),
    async list() {
      const { photos, ...rest } = await library.list((progress) => send({ progress }));
      for (const batch of inBatches(photos, PHOTOS_IN_A_FRAME)) send({ photosJson: JSON.stringify(batch) });
      return rest;
    },
    read: library.read,
    hash: library.hash,
    createAlbum: library.createAlbum,
    addToAlbum: library.addToAlbum,
    markFavorites: library.markFavorites,
    delete: (ids) => library.delete(ids, (progress) => send({ progress })),
    analyze: (ids, look) => Promise.all(ids.map((id) => analyzer.analyze(id, look))),
    cancelAnalysis: async () => analyzer.cancel(),
    readCache: cache.getMany,
    writeCache: cache.putMany,
    async clearCache() {
      await cache.clear();
      await rm(workspace.thumbnailFolder, { recursive: true, force: true });
    },
    storedKeys: storage.keys,
    readStored: storage.read,
    writeStored: (key, ...parts) => storage.write(key, parts.join('')),
    removeStored: storage.remove,
    prepareZip: zips.prepare,
    adoptDropped: library.adopt,
  };
}

function argumentsOf(name: keyof LocalApi, body: ArrayBuffer): unknown[] | undefined {
  try {
    // No list or text can be longer than the bytes that hold it, whatever length it claims.
    const most = body.byteLength;
    return ARGUMENTS[name].parse([...decodeMulti(body, { maxArrayLength: most, maxMapLength: most })]);
  } catch {
    return undefined;
  }
}

export function apiHandler(workspace: Workspace, zips: ZipDownloads): Handler {
  return async (context) => {
    const name = context.req.param('name') as keyof LocalApi;
    if (!Object.hasOwn(ARGUMENTS, name)) return context.text('There is no such call.', 404);
    const values = argumentsOf(name, await context.req.arrayBuffer());
    if (!values) return context.text('The request is not well formed.', 400);

    context.header('Content-Type', 'application/vnd.msgpack');
    // Else Chromium takes in this long answer as fast as it comes, and holds the screen to do so.
    if (name === 'list') context.header('Cache-Control', 'no-store');
    return stream(context, async (answer) => {
      const send = (frame: Frame): Promise<unknown> => answer.write(encode(frame));
      const call = localApi(workspace, zips, (update) => void send(update))[name] as (
        ...values: unknown[]
      ) => Promise<unknown>;
      await send(
        await call(...values).then(
          (result) => ({ result }),
          (error: unknown) => ({ error: messageOf(error) }),
        ),
      );
    });
  };
}
