import type { ByteCache, Storage } from '@photo-cleaner/core/ports';
import type { MMKV } from 'react-native-mmkv';

function save(mmkv: MMKV, key: string, value: string | ArrayBuffer): void {
  try {
    mmkv.set(key, value);
  } catch (cause) {
    throw new Error("Couldn't save to this device. Free some space, then try again.", { cause });
  }
}

export function mmkvStorage(mmkv: MMKV): Storage {
  return {
    keys: async () => mmkv.getAllKeys(),
    read: async (key) => mmkv.getString(key) ?? null,
    write: async (key, text) => save(mmkv, key, text),
    remove: async (key) => void mmkv.remove(key),
  };
}

export function mmkvCache(mmkv: MMKV): ByteCache {
  return {
    getMany: async (keys) =>
      keys.map((key) => {
        const buffer = mmkv.getBuffer(key);
        return buffer ? new Uint8Array(buffer) : null;
      }),
    // A record may be a view of a larger buffer, and MMKV stores whole buffers.
    putMany: async (entries) => entries.forEach(([key, bytes]) => save(mmkv, key, bytes.slice().buffer)),
    clear: async () => mmkv.clearAll(),
  };
}
