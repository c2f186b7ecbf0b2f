import { decode, encode } from '@msgpack/msgpack';
import type { ByteCache } from '@photo-cleaner/core/ports';
import * as z from 'zod';

const KEY = 'overview';

const Overview = z.object({
  zones: z.array(z.tuple([z.number(), z.number(), z.number()])),
  savedAlbums: z.array(z.string()),
  /** The paths of each photo that has several. Null before the first walk. */
  links: z.array(z.array(z.string())).nullable(),
});

/** What only a walk of the whole library finds, kept so that a few photos can be read without one. */
export type Overview = z.infer<typeof Overview>;

const NOTHING_KNOWN: Overview = { zones: [], savedAlbums: [], links: null };

export async function loadOverview(cache: ByteCache): Promise<Overview> {
  const [record] = await cache.getMany([KEY]);
  try {
    return record ? Overview.parse(decode(record)) : NOTHING_KNOWN;
  } catch {
    return NOTHING_KNOWN;
  }
}

export async function saveOverview(cache: ByteCache, overview: Overview): Promise<void> {
  const [before] = await cache.getMany([KEY]);
  const record = encode(overview);
  if (!before || Buffer.compare(before, record) !== 0) await cache.putMany([[KEY, record]]);
}

export async function addSavedAlbum(cache: ByteCache, folder: string): Promise<void> {
  const overview = await loadOverview(cache);
  await saveOverview(cache, { ...overview, savedAlbums: [...overview.savedAlbums, folder] });
}
