import { inCaptureOrder, type PhotoRef } from '@photo-cleaner/core/model/photo';
import { MINUTE } from '@photo-cleaner/core/model/time';
import type { Listing } from '@photo-cleaner/core/ports';
import { sorted, type Work } from '@photo-cleaner/core/work/slices';
import { coversOf } from '../source/covers';

const ON_A_CARD = 3;
const RECENT = 500;

/** Recent highlights for one card, and for the other the last frames that were shot in quick succession. */
export function* cardCovers({ photos }: Listing): Work<Record<'pick' | 'clean', PhotoRef[]>> {
  const recent = (yield* sorted(photos, inCaptureOrder)).slice(-RECENT).reverse();
  const run = recent.findIndex((photo, index) => {
    const earlier = recent[index + ON_A_CARD - 1];
    return earlier?.hasCameraTime && photo.createdAt - earlier.createdAt < MINUTE;
  });
  const start = Math.max(0, run);
  return { pick: yield* coversOf(recent, ON_A_CARD), clean: recent.slice(start, start + ON_A_CARD) };
}
