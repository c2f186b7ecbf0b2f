import { decode, encode } from '@msgpack/msgpack';
import type { ByteCache } from '@photo-cleaner/core/ports';
import { inBatches } from '@photo-cleaner/core/work/collections';
import { createHash } from 'node:crypto';
import { readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { explained } from '../library/diskErrors';
import { writeWhole } from './writeWhole';

// Each batch is a file of its own, named by its time and checksum and never changed. So two programs need no lock,
// and a damaged file costs only its batch, where a memory-mapped database would crash the process.

type Entry = readonly [string, Uint8Array];

const RECORDS_IN_A_MERGED_FILE = 5_000;
const SPARE_FILES = 40;

function checksumOf(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex').slice(0, 16);
}

/** A cache that cannot be written still serves this run; `warn` hears of it once. */
export function fileCache(folder: string, warn: (message: string) => void): ByteCache {
  let loading: Promise<Map<string, Uint8Array>> | undefined;
  let lastStamp = 0;
  let hasWarned = false;

  function warnOnce(error: unknown): void {
    if (!hasWarned) warn(`${explained("Couldn't write the cache", error)} The next scan will repeat this work.`);
    hasWarned = true;
  }

  async function writeBatch(entries: readonly Entry[]): Promise<void> {
    const bytes = encode(entries);
    lastStamp = Math.max(lastStamp + 1, Date.now());
    await writeWhole(join(folder, `${lastStamp}-${checksumOf(bytes)}`), bytes, { flush: false });
  }

  async function readBatch(name: string): Promise<Entry[]> {
    const file = await readFile(join(folder, name)).catch(() => null);
    if (!file || !name.endsWith(checksumOf(file))) return [];
    lastStamp = Math.max(lastStamp, parseInt(name));
    return decode(new Uint8Array(file.buffer, file.byteOffset, file.length)) as Entry[];
  }

  async function merge(records: Map<string, Uint8Array>, oldNames: readonly string[]): Promise<void> {
    for (const batch of inBatches([...records], RECORDS_IN_A_MERGED_FILE)) await writeBatch(batch);
    for (const name of oldNames) await rm(join(folder, name), { force: true });
  }

  async function load(): Promise<Map<string, Uint8Array>> {
    const names = await readdir(folder).catch((): string[] => []);
    const records = new Map<string, Uint8Array>();
    for (const name of names.sort()) for (const [key, value] of await readBatch(name)) records.set(key, value);
    if (names.length > SPARE_FILES + records.size / RECORDS_IN_A_MERGED_FILE)
      await merge(records, names).catch(warnOnce);
    return records;
  }

  return {
    async getMany(keys) {
      const records = await (loading ??= load());
      return keys.map((key) => records.get(key) ?? null);
    },
    async putMany(entries) {
      const records = await (loading ??= load());
      for (const [key, value] of entries) records.set(key, value);
      if (entries.length > 0) await writeBatch(entries).catch(warnOnce);
    },
    async clear() {
      (await loading)?.clear();
      await rm(folder, { recursive: true, force: true });
    },
  };
}
