import type { JudgedPhoto } from '../model/analysis';
import { compareText, hasSubtype, type PhotoRef } from '../model/photo';
import { each, sorted, type Work } from '../work/slices';
import { clockSecondOf, subSecondsOf } from './captureTime';
import { formatOf } from './fileFormat';

export type CopyAdvantage = 'favorite' | 'edited' | 'liveOrRaw' | 'metadata' | 'pixels' | 'albums' | 'older' | 'name';

/** Weightiest first, and more is better. Scores play no part, since a sharpened export outscores its original. */
const GROUNDS: readonly { name: CopyAdvantage; of: (photo: PhotoRef) => number }[] = [
  { name: 'favorite', of: (photo) => Number(photo.isFavorite) },
  { name: 'edited', of: (photo) => Number(hasSubtype(photo, 'edited')) },
  { name: 'liveOrRaw', of: (photo) => Number(hasSubtype(photo, 'live') || hasSubtype(photo, 'raw')) },
  { name: 'metadata', of: (photo) => Number(photo.hasCameraTime) },
  { name: 'metadata', of: (photo) => photo.metadataCount },
  { name: 'pixels', of: (photo) => photo.width * photo.height },
  // A JPEG exported from a HEIC came later, though it has the same date, metadata and pixels.
  { name: 'older', of: (photo) => Number(formatOf(photo) === 'heic') },
  { name: 'metadata', of: (photo) => Number(subSecondsOf(photo) > 0) },
  { name: 'albums', of: (photo) => photo.albumIds.length },
  { name: 'older', of: (photo) => -clockSecondOf(photo) },
  // Copying adds to a name: "IMG_1 (1)", "IMG_1 copy".
  { name: 'name', of: (photo) => -photo.fileName.length },
];

/** The first ground on which `a` beats `b`. Where they are level on all, the order of their names decides. */
export function copyAdvantage(a: PhotoRef, b: PhotoRef): CopyAdvantage {
  return GROUNDS.find((ground) => ground.of(a) > ground.of(b))?.name ?? 'name';
}

interface Weighed {
  judged: JudgedPhoto;
  amounts: readonly number[];
}

function mostFirst(a: Weighed, b: Weighed): number {
  for (let i = 0; i < GROUNDS.length; i++) {
    if (a.amounts[i] !== b.amounts[i]) return b.amounts[i]! - a.amounts[i]!;
  }
  const [first, second] = [a.judged.photo, b.judged.photo];
  return compareText(first.fileName, second.fileName) || compareText(first.assetId, second.assetId);
}

export function* rankedByWhatTheyCarry(photos: readonly JudgedPhoto[]): Work<JudgedPhoto[]> {
  const weighed: Weighed[] = [];
  yield* each(photos, (judged) => weighed.push({ judged, amounts: GROUNDS.map(({ of }) => of(judged.photo)) }));
  const ranked: JudgedPhoto[] = [];
  yield* each(yield* sorted(weighed, mostFirst), ({ judged }) => ranked.push(judged));
  return ranked;
}
