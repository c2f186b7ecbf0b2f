import type { EngineErrorCode } from '../../../modules/photo-engine/src/types';

const SENTENCES: Partial<Record<string, string>> = {
  ERR_LIBRARY_UNAVAILABLE: "Your photo library isn't available right now. Open Photos, then try again.",
  ERR_PHOTO_MISSING: 'Some of these photos are no longer on this device.',
  ERR_ALBUM_MISSING: 'The album is no longer in your library.',
  ERR_CHANGE_REFUSED:
    "Photos doesn't allow this change. Photos and albums synced from a computer can't be changed here.",
  ERR_ONLY_IN_CLOUD:
    'Some of these photos are only in iCloud, and this app downloads nothing. Save them as an album, then share it from Photos.',
  ERR_VISION_FAILED: "This device can't analyse photos right now. Try again.",
  ERR_NO_SCREEN: "The share sheet couldn't open. Try again.",
} satisfies Record<EngineErrorCode, string>;

const UNEXPECTED = "Photos couldn't finish that. Check that the device has free space, then try again.";

/** A native error's own message is a chain of causes, written for programmers. */
export function rethrowAsSentence(error: unknown): never {
  if (!(error instanceof Error && 'code' in error)) throw error;
  throw new Error(SENTENCES[String(error.code)] ?? UNEXPECTED, { cause: error });
}
