import type { Storage } from '@photo-cleaner/core/ports';
import { callLocal, localCall } from './callLocal';

/** Encoding a large library's review in one go would hold the screen. */
const PART_LENGTH = 250_000;
const LAST_ASCII = 0x7f;

/** Cuts only before ASCII: half an emoji, or a byte order mark at the start of a part, would not arrive. */
function* partsOf(text: string): Generator<string> {
  for (let start = 0, end = 0; start < text.length; start = end) {
    end = start + PART_LENGTH;
    while (text.charCodeAt(end) > LAST_ASCII) end++;
    yield text.slice(start, end);
  }
}

/** Kept by the local process, where the command line finds it too. */
export const storage: Storage = {
  keys: localCall('storedKeys'),
  read: localCall('readStored'),
  write: (key, text) => callLocal('writeStored', [key, ...partsOf(text)]),
  remove: localCall('removeStored'),
};
