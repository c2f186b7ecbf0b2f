import { Decoder, Encoder } from '@msgpack/msgpack';
import type { ByteCache } from '@photo-cleaner/core/ports';
import { messageOf } from '@photo-cleaner/core/work/errors';
import pMap from 'p-map';
import { UnreadableImage } from '../images/unreadableImage';
import { explained, isDiskError, isMissing } from './diskErrors';
import type { FileState } from './diskFile';
import type { Facts } from './metadata/facts';

/** Raise it when a reader or the fields change. */
const REVISION = 2;
const FILES_AT_ONCE = 8;

/** Stored by position, commonest first, which keeps a record under 100 bytes. */
const FIELDS = [
  'format',
  'width',
  'height',
  'metadataCount',
  'noteCount',
  'isFavorite',
  'wallTime',
  'utcOffset',
  'lat',
  'lon',
  'liveId',
  'subtype',
  'burstId',
  'instant',
  'seconds',
  'isForeign',
  'problem',
] as const satisfies (keyof Facts)[];

const encoder = new Encoder();
const decoder = new Decoder();

function stampOf({ size, modifiedAt, changedAt }: FileState): number[] {
  return [REVISION, size, modifiedAt, changedAt];
}

function pack(facts: Facts, state: FileState): Uint8Array {
  return encoder.encode([...stampOf(state), ...FIELDS.map((field) => facts[field])]);
}

/** Null for a record that is damaged, or is of the file as it once was. */
function unpack(record: Uint8Array, state: FileState): Facts | null {
  try {
    const values = decoder.decode(record) as unknown[];
    const stamp = stampOf(state);
    if (stamp.some((part, i) => values[i] !== part)) return null;
    const facts: Record<string, unknown> = {};
    FIELDS.forEach((field, i) => {
      if (values[stamp.length + i] !== null) facts[field] = values[stamp.length + i];
    });
    return facts;
  } catch {
    return null;
  }
}

export function factsOfFailure(error: unknown): Facts {
  return isDiskError(error)
    ? { problem: explained("The file can't be read", error), isOutOfReach: !isMissing(error) }
    : { problem: messageOf(error) };
}

/** Calls `read` only for files that changed since it was last called under this `topic`. */
export async function cachedFacts<File extends { path: string; state: FileState }>(
  cache: ByteCache,
  topic: string,
  files: readonly File[],
  read: (file: File) => Promise<Facts>,
): Promise<Facts[]> {
  if (files.length === 0) return [];
  const keys = files.map(({ path }) => `${topic}:${path}`);
  const records = await cache.getMany(keys);
  const known = records.map((record, i) => record && unpack(record, files[i]!.state));
  const fresh: [string, Uint8Array][] = [];
  const readAnew = async (i: number): Promise<void> => {
    try {
      known[i] = await read(files[i]!);
    } catch (error) {
      known[i] = factsOfFailure(error);
      if (!(error instanceof UnreadableImage)) return;
    }
    fresh.push([keys[i]!, pack(known[i], files[i]!.state)]);
  };
  const unknown = [...known.keys()].filter((i) => !known[i]);
  await pMap(unknown, readAnew, { concurrency: FILES_AT_ONCE });
  if (fresh.length > 0) await cache.putMany(fresh);
  return known as Facts[];
}
