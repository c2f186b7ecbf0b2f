import { isSignature, MOSAIC_START, PATTERN_START, QUARTERS, SIDE } from './signature';

/**
 * In levels of 255. Saving again leaves a faint error all over, and resizing adds some along edges. A crop or a
 * filter leaves a larger mean error, and a mark-up one cell far above the mean. A thumbnail's match only
 * calls for a closer look, so it may be loose.
 */
const TOLERANCES = {
  sameSize: { quarter: 1, mean: 0.8, meanPerDetail: 0.007, peak: 2.5, peakPerMean: 4, highestPeak: 12 },
  resized: { quarter: 1, mean: 0.8, meanPerDetail: 0.025, peak: 4, peakPerMean: 5, highestPeak: 12 },
  thumbnail: { quarter: 2, mean: 2, meanPerDetail: 0.06, peak: 10, peakPerMean: 6, highestPeak: 24 },
} as const;

export type Comparison = keyof typeof TOLERANCES;

export const widestQuarterGap = (comparison: Comparison): number => TOLERANCES[comparison].quarter;

/** Frames with less detail than this agree whatever they show. */
const LEAST_DETAIL = 2.5;

const CELLS = SIDE * SIDE;
/** The nearest cell of the same colour lies down and to the left. */
const NEIGHBOUR = SIDE - 1;

function detailOf(signature: Uint8Array): number {
  let sum = 0;
  for (let i = MOSAIC_START + NEIGHBOUR; i < PATTERN_START; i++) {
    sum += Math.abs(signature[i]! - signature[i - NEIGHBOUR]!);
  }
  return sum / (CELLS - NEIGHBOUR);
}

export function haveSameQuarters(a: Uint8Array, b: Uint8Array, comparison: Comparison): boolean {
  const widest = widestQuarterGap(comparison);
  for (let i = 0; i < QUARTERS; i++) if (Math.abs(a[i]! - b[i]!) > widest) return false;
  return true;
}

/** The mean error between two signatures, or infinity where saving the picture again cannot explain it. */
export function resavingError(a: Uint8Array, b: Uint8Array, comparison: Comparison): number {
  if (!isSignature(a) || !isSignature(b) || !haveSameQuarters(a, b, comparison)) return Infinity;
  const allowed = TOLERANCES[comparison];
  let sum = 0;
  let peak = 0;
  for (let i = MOSAIC_START; i < PATTERN_START; i++) {
    const error = Math.abs(a[i]! - b[i]!);
    if (error > allowed.highestPeak) return Infinity;
    if (error > peak) peak = error;
    sum += error;
  }
  const mean = sum / CELLS;
  if (peak > allowed.peak + allowed.peakPerMean * mean) return Infinity;
  const detail = Math.min(detailOf(a), detailOf(b));
  return detail >= LEAST_DETAIL && mean <= allowed.mean + allowed.meanPerDetail * detail ? mean : Infinity;
}
