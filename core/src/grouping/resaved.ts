import { resavingError } from '../likeness/resavingError';
import type { JudgedPhoto, PhotoAnalysis } from '../model/analysis';
import { hasSubtype, type PhotoRef } from '../model/photo';
import { haveDifferentCaptureTimes, subSecondsOf } from './captureTime';
import { formatOf } from './fileFormat';

const SIZE_SPREAD_OF_FRAMES = 0.15;

/** Resizing rounds a side by up to a pixel. Any more is a crop. */
function haveSameShape(a: PhotoRef, b: PhotoRef): boolean {
  return Math.abs(a.width * b.height - b.width * a.height) <= Math.max(a.width + a.height, b.width + b.height);
}

/** As two frames from one camera are. */
function areSavedAlike(a: PhotoRef, b: PhotoRef): boolean {
  const sizesTellNothing =
    a.isByteSizeEstimated || b.isByteSizeEstimated || (hasSubtype(a, 'live') && hasSubtype(b, 'live'));
  return (
    a.width === b.width &&
    a.hasCameraTime === b.hasCameraTime &&
    a.metadataCount === b.metadataCount &&
    (sizesTellNothing ||
      Math.abs(a.byteSize - b.byteSize) <= SIZE_SPREAD_OF_FRAMES * Math.max(a.byteSize, b.byteSize)) &&
    formatOf(a) === formatOf(b)
  );
}

function measureExactlyAlike(a: PhotoAnalysis, b: PhotoAnalysis): boolean {
  return (
    a.quality === b.quality &&
    a.signature.every((value, i) => value === b.signature[i]) &&
    a.featurePrint.every((value, i) => value === b.featurePrint[i])
  );
}

/** A blink on a tripod is too small for a signature, so a copy must also show a sign of having been saved again. */
function mayBeTwoFrames(a: JudgedPhoto, b: JudgedPhoto): boolean {
  const shareAnInstant = subSecondsOf(a.photo) > 0 && subSecondsOf(a.photo) === subSecondsOf(b.photo);
  return !shareAnInstant && areSavedAlike(a.photo, b.photo) && !measureExactlyAlike(a.analysis, b.analysis);
}

/** Two scans of one form differ only in small print. Two photos of a page also differ in light and angle. */
function canBeToldBySignature({ photo, analysis }: JudgedPhoto, other: JudgedPhoto): boolean {
  if (hasSubtype(photo, 'screenshot')) return false;
  return analysis.content === 'page' ? photo.hasCameraTime || other.photo.hasCameraTime : analysis.content === 'scene';
}

export function areSeparateCaptures(a: PhotoRef, b: PhotoRef): boolean {
  return (a.burstId !== null && b.burstId !== null) || haveDifferentCaptureTimes(a, b);
}

/** How far apart two files are that could be one picture, resized, recompressed or converted. Otherwise infinity. */
export function copyError(a: JudgedPhoto, b: JudgedPhoto): number {
  if (areSeparateCaptures(a.photo, b.photo) || !haveSameShape(a.photo, b.photo)) return Infinity;
  if (!canBeToldBySignature(a, b) || !canBeToldBySignature(b, a) || mayBeTwoFrames(a, b)) return Infinity;
  const isSameSize = a.photo.width === b.photo.width && a.analysis.preview === 'full' && b.analysis.preview === 'full';
  return resavingError(a.analysis.signature, b.analysis.signature, isSameSize ? 'sameSize' : 'resized');
}

/** What holds between an original and each copy of it that is not the same bytes. */
export function areResavedCopies(a: JudgedPhoto, b: JudgedPhoto): boolean {
  return copyError(a, b) < Infinity;
}
