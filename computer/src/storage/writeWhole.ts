import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/**
 * Whatever happens, the file holds its old content or all of the new, and only the user can read it.
 * `writeFile` goes on after a short write, where a single `write` on a full disk would end without an error.
 */
export async function writeWhole(
  path: string,
  content: string | Uint8Array,
  { flush }: { flush: boolean },
): Promise<void> {
  const draft = join(dirname(path), `${randomUUID()}.draft`);
  await mkdir(dirname(path), { recursive: true, mode: 0o700 });
  try {
    await writeFile(draft, content, { flush, mode: 0o600 });
    await rename(draft, path);
  } catch (error) {
    await rm(draft, { force: true });
    throw error;
  }
}
