import type { JudgedPhoto } from '../model/analysis';
import { compareText, hasSubtype, type PhotoRef } from '../model/photo';
import { each, sorted, type Work } from '../work/slices';
import { clockSecondOf, subSecondsOf } from './captureTime';
import { formatOf } from './fileFormat';

/** Weightiest first, and more is better. Scores play no part, since a sharpened export outscores its original. */
const GROUNDS: readonly ((photo: PhotoRef) => number)[] = [
  (photo) => Number(photo.isFavorite),
  (photo) => Number(hasSubtype(photo, 'edited')),
  (photo) => Number(hasSubtype(photo, 'live') || hasSubtype(photo, 'raw')),
  (photo) => Number(photo.hasCameraTime),
  (photo) => photo.metadataCount,
  (photo) => photo.width * photo.height,
  // A JPEG exported from a HEIC came later, though it has the same date, metadata and pixels.
  (photo) => Number(formatOf(photo) === 'heic'),
  (photo) => photo.noteCount ?? 0,
  (photo) => Number(subSecondsOf(photo) > 0),
  // Not how many: a file deep in a folder of downloads is in every folder above it.
  (photo) => Number(photo.albumIds.length > 0),
  (photo) => -clockSecondOf(photo),
  // Copying adds to a name: "IMG_1 (1)", "IMG_1 copy".
  (photo) => -photo.fileName.length,
];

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
  yield* each(photos, (judged) => weighed.push({ judged, amounts: GROUNDS.map((ground) => ground(judged.photo)) }));
  const ranked: JudgedPhoto[] = [];
  yield* each(yield* sorted(weighed, mostFirst), ({ judged }) => ranked.push(judged));
  return ranked;
}
