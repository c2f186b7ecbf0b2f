import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';

const CHUNK_BYTES = 128 * 1024;

/** The SHA-256 of the files one after another, or null where one can't be read. */
export async function contentHash(paths: readonly string[]): Promise<string | null> {
  const hash = createHash('sha256');
  try {
    for (const path of paths) {
      for await (const chunk of createReadStream(path, { highWaterMark: CHUNK_BYTES })) hash.update(chunk);
    }
  } catch {
    return null;
  }
  return hash.digest('hex');
}
