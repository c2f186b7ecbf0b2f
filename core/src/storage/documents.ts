import * as z from 'zod';
import type { Storage } from '../ports';
import { jsonOf } from '../work/jsonOf';
import { inSlices } from '../work/slices';

const FORMAT_VERSION = 1;
const UNREPORTED = 'unreadable.';
const REPORTED = 'set-aside.';

const envelopeSchema = z.object({ version: z.int().positive(), data: z.unknown() });

/** One kind of user data, versioned and validated. What cannot be read is set aside, and reads as absent. */
export interface Documents<Data> {
  get(id: string): Promise<Data | null>;
  all(): Promise<Data[]>;
  /** Starts the write at once, as a closing page needs. */
  put(id: string, data: Data): Promise<void>;
  /** For data that grows with the library. */
  putInSlices(id: string, data: Data): Promise<void>;
  remove(id: string): Promise<void>;
}

type Envelope = z.infer<typeof envelopeSchema>;

const enveloped = (data: unknown): Envelope => ({ version: FORMAT_VERSION, data });

function envelopeOf(text: string): Envelope | undefined {
  try {
    return envelopeSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

async function move(storage: Storage, from: string, to: string, text: string): Promise<void> {
  await storage.write(to, text);
  await storage.remove(from);
}

export function documents<Data>(storage: Storage, kind: string, schema: z.ZodType<Data>): Documents<Data> {
  const prefix = `${kind}.`;

  async function read(key: string): Promise<Data | null> {
    const text = await storage.read(key);
    if (text === null) return null;
    const envelope = envelopeOf(text);
    if (envelope && envelope.version > FORMAT_VERSION) {
      throw new Error('Your saved choices come from a newer version of this app. Update the app to open them.');
    }
    const parsed = schema.safeParse(envelope?.data);
    if (parsed.success) return parsed.data;
    await move(storage, key, `${UNREPORTED}${key}.${Date.now()}`, text);
    return null;
  }

  return {
    get: (id) => read(prefix + id),
    async all() {
      const keys = (await storage.keys()).filter((key) => key.startsWith(prefix));
      return (await Promise.all(keys.sort().map(read))).filter((data) => data !== null);
    },
    put: (id, data) => storage.write(prefix + id, JSON.stringify(enveloped(data))),
    putInSlices: async (id, data) => storage.write(prefix + id, await inSlices(jsonOf(enveloped(data)))),
    remove: (id) => storage.remove(prefix + id),
  };
}

/** Tells, once, of data that was set aside since the last call. */
export async function reportUnreadable(storage: Storage): Promise<string | null> {
  const keys = (await storage.keys()).filter((key) => key.startsWith(UNREPORTED));
  if (keys.length === 0) return null;
  for (const key of keys) {
    const text = await storage.read(key);
    if (text !== null) await move(storage, key, key.replace(UNREPORTED, REPORTED), text);
  }
  return 'Some of your saved choices could not be read and were set aside. A cleanup may now propose photos that you had chosen to keep.';
}
