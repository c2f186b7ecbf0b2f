import { haveSameQuarters, resavingError, type Comparison } from '../likeness/resavingError';
import { isSignature } from '../likeness/signature';
import type { JudgedPhoto, PhotoAnalysis } from '../model/analysis';
import { hasSubtype, type PhotoRef } from '../model/photo';
import { haveDifferentCaptureTimes, subSecondsOf } from './captureTime';
import { formatOf } from './fileFormat';

const SIZE_SPREAD_OF_FRAMES = 0.15;
/** How far saving again can move a score. An export, which has fewer pixels or less metadata, may be sharpened. */
const SCORE_DRIFT = { sharpness: 0.1, sharpnessOfExport: 0.3, eyesOpen: 0.4 };

/** Resizing rounds a side by up to a pixel. Any more is a crop. */
function haveSameShape(a: PhotoRef, b: PhotoRef): boolean {
  return Math.abs(a.width * b.height - b.width * a.height) <= Math.max(a.width + a.height, b.width + b.height);
}

function carryTheSame(a: PhotoRef, b: PhotoRef): boolean {
  return (
    a.width === b.width &&
    a.hasCameraTime === b.hasCameraTime &&
    a.metadataCount === b.metadataCount &&
    formatOf(a) === formatOf(b)
  );
}

function areCompressedDifferently(a: PhotoRef, b: PhotoRef): boolean {
  if (a.isByteSizeEstimated || b.isByteSizeEstimated || (hasSubtype(a, 'live') && hasSubtype(b, 'live'))) return false;
  return Math.abs(a.byteSize - b.byteSize) > SIZE_SPREAD_OF_FRAMES * Math.max(a.byteSize, b.byteSize);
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
  return (
    !shareAnInstant &&
    carryTheSame(a.photo, b.photo) &&
    !areCompressedDifferently(a.photo, b.photo) &&
    !measureExactlyAlike(a.analysis, b.analysis)
  );
}

/** Blur and blinks are too fine for a signature, and copies are not ranked by score: the worse one might be kept. */
function scoreDifferently(a: JudgedPhoto, b: JudgedPhoto): boolean {
  if (a.analysis.preview === 'tooSmall' || b.analysis.preview === 'tooSmall') return carryTheSame(a.photo, b.photo);
  // A glanced photo that seems to have a copy is decoded in full, and compared again.
  if (a.analysis.preview === 'glance' || b.analysis.preview === 'glance') return false;
  const drift = carryTheSame(a.photo, b.photo) ? SCORE_DRIFT.sharpness : SCORE_DRIFT.sharpnessOfExport;
  if (Math.abs(a.analysis.sharpness - b.analysis.sharpness) > drift) return true;
  const [first, second] = [a.analysis.eyesOpen, b.analysis.eyesOpen];
  return first !== null && second !== null && Math.abs(first - second) > SCORE_DRIFT.eyesOpen;
}

/** Screenshots and dark or blank frames have the same signature while holding different things. */
export function canBeToldBySignature({ photo, analysis: { content, signature } }: JudgedPhoto): boolean {
  return (content === 'scene' || content === 'page') && isSignature(signature) && !hasSubtype(photo, 'screenshot');
}

/** Two scans of one form differ only in small print. Two photos of a page also differ in light and angle. */
function mayBeScans(a: JudgedPhoto, b: JudgedPhoto): boolean {
  if (a.photo.hasCameraTime || b.photo.hasCameraTime) return false;
  return a.analysis.content === 'page' || b.analysis.content === 'page';
}

export function areSeparateCaptures(a: PhotoRef, b: PhotoRef): boolean {
  return (a.burstId !== null && b.burstId !== null) || haveDifferentCaptureTimes(a, b);
}

function comparisonOf(a: JudgedPhoto, b: JudgedPhoto): Comparison {
  const [first, second] = [a.analysis.preview, b.analysis.preview];
  if (first === 'glance' || second === 'glance') return 'thumbnail';
  return a.photo.width === b.photo.width && first === 'full' && second === 'full' ? 'sameSize' : 'resized';
}

/** The cheap part of `copyError`. */
export function mayBeCopies(a: JudgedPhoto, b: JudgedPhoto): boolean {
  return (
    haveSameShape(a.photo, b.photo) &&
    !areSeparateCaptures(a.photo, b.photo) &&
    haveSameQuarters(a.analysis.signature, b.analysis.signature, comparisonOf(a, b))
  );
}

/** How far apart two files are that could be one picture, resized, recompressed or converted. Otherwise infinity. */
export function copyError(a: JudgedPhoto, b: JudgedPhoto): number {
  if (!mayBeCopies(a, b)) return Infinity;
  if (!canBeToldBySignature(a) || !canBeToldBySignature(b) || mayBeScans(a, b)) return Infinity;
  if (scoreDifferently(a, b) || mayBeTwoFrames(a, b)) return Infinity;
  return resavingError(a.analysis.signature, b.analysis.signature, comparisonOf(a, b));
}
