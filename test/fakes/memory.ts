import type { ByteCache, Storage } from '@photo-cleaner/core/ports';

export function memoryCache(): ByteCache {
  const records = new Map<string, Uint8Array>();
  return {
    getMany: async (keys) => keys.map((key) => records.get(key) ?? null),
    putMany: async (entries) => entries.forEach(([key, value]) => records.set(key, Uint8Array.from(value))),
    clear: async () => records.clear(),
  };
}

export function memoryStorage(initial: Record<string, string> = {}): Storage {
  const texts = new Map(Object.entries(initial));
  return {
    keys: async () => [...texts.keys()],
    read: async (key) => texts.get(key) ?? null,
    write: async (key, text) => void texts.set(key, text),
    remove: async (key) => void texts.delete(key),
  };
}
