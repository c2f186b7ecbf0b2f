import type { AssetId } from '@photo-cleaner/core/model/photo';
import { downloadZip } from 'client-zip';
import type { Handler } from 'hono';
import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { basename } from 'node:path';
import type { FolderLibrary } from '../library/folderLibrary';

/** A browser downloads by GET, whose address cannot hold thousands of ids; so a download is prepared first. */
export interface ZipDownloads {
  prepare(ids: readonly AssetId[]): Promise<string>;
  handler: Handler;
}

interface ZipEntry {
  name: string;
  lastModified: Date;
  input: AsyncIterable<Uint8Array>;
}

/** Numbered, which keeps their order and keeps namesakes apart. */
async function* entriesOf(paths: readonly string[]): AsyncGenerator<ZipEntry> {
  for (const [index, path] of paths.entries()) {
    const name = `${String(index + 1).padStart(String(paths.length).length, '0')} ${basename(path).replaceAll('\\', '_')}`;
    yield { name, lastModified: (await stat(path)).mtime, input: createReadStream(path) };
  }
}

export function zipDownloads(library: FolderLibrary): ZipDownloads {
  const prepared = new Map<string, string[]>();
  return {
    async prepare(ids) {
      const paths: string[] = [];
      for (const id of ids) {
        const file = await library.imageFile(id);
        if (!file) throw new Error('One of the photos is no longer in the folder.');
        paths.push(file.path);
      }
      const ticket = randomUUID();
      prepared.set(ticket, paths);
      return `/zip/${ticket}`;
    },
    handler(context) {
      const paths = prepared.get(context.req.param('ticket') ?? '');
      return paths ? downloadZip(entriesOf(paths)) : context.text('There is no such download.', 404);
    },
  };
}
