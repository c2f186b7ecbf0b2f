import type { Likeness } from '../model/analysis';
import type { Distance } from '../ports';
import { CHANCE_ALIGNMENT, linesUp } from './alignment';
import { hasChangedSubject } from './changedSubject';
import { SKETCH_LENGTH, sketchOf } from './sketch';

export const NEAR_DISTANCE = 0.35;

const STEPS_PER_UNIT = 180;
const LEADING_LENGTH = 64;

/** Quantises a vector on the scale of `NEAR_DISTANCE`. Values beyond ±0.7 are clipped. */
export function toPrint(values: ArrayLike<number>): Int8Array {
  const print = new Int8Array(values.length);
  for (let i = 0; i < print.length; i++) {
    print[i] = Math.max(-127, Math.min(127, Math.round(values[i]! * STEPS_PER_UNIT)));
  }
  return print;
}

/**
 * A sketch of the features, whose distances are theirs times `scale`, followed by `plainness`: how far apart
 * photos may really be that have so little colour that their features are bound to agree.
 */
export function printFrom(
  features: readonly Float32Array[],
  { scale, plainness }: { scale: number; plainness: number },
): Int8Array {
  const stretch = scale * Math.sqrt(SKETCH_LENGTH / LEADING_LENGTH);
  return toPrint([...sketchOf(features).map((value) => value * stretch), plainness]);
}

function distanceOver(length: number, a: Int8Array, b: Int8Array): number {
  const end = Math.min(length, a.length, b.length);
  let sum = 0;
  for (let i = 0; i < end; i++) {
    const gap = a[i]! - b[i]!;
    sum += gap * gap;
  }
  return Math.sqrt((sum * LEADING_LENGTH) / Math.max(end, LEADING_LENGTH)) / STEPS_PER_UNIT;
}

/** A cheap estimate from the leading numbers: about 0.35 for retakes, 0.7 or more for unrelated scenes. */
export function printDistance(a: Int8Array, b: Int8Array): number {
  return distanceOver(LEADING_LENGTH, a, b);
}

/** The same distance, more exactly. */
export function wholePrintDistance(a: Int8Array, b: Int8Array): number {
  return distanceOver(SKETCH_LENGTH, a, b);
}

/** The gap between two prints, brought below `NEAR_DISTANCE` where the pictures line up, and above where they do not. */
export function checkedByAlignment(gap: number, a: Likeness, b: Likeness, needed: number): number {
  const isRetake = linesUp(a.signature, b.signature, needed) && !hasChangedSubject(a.signature, b.signature);
  return isRetake ? NEAR_DISTANCE * Math.tanh(gap / NEAR_DISTANCE) : Math.max(gap, NEAR_DISTANCE);
}

/** The more two prints differ, the better the pictures must line up. Past the bend, a change of light explains the gap. */
const NEEDED = { bendGap: 0.53, atBend: 8.4, slopeBelow: 12, slopeAbove: 5 };
/** Any two stretches of gravel or grass have all but the same print, so that alone is no sign of a retake. */
const ONE_TEXTURE = { gapBelow: 0.22, needed: 6 };
const WORTH_ALIGNING_BELOW = 0.9;

function alignmentNeeded(gap: number): number {
  if (gap < ONE_TEXTURE.gapBelow) return ONE_TEXTURE.needed;
  const slope = gap < NEEDED.bendGap ? NEEDED.slopeBelow : NEEDED.slopeAbove;
  return Math.max(CHANCE_ALIGNMENT, NEEDED.atBend + slope * Math.log(gap / NEEDED.bendGap));
}

const plainnessOf = (print: Int8Array): number => (print[SKETCH_LENGTH] ?? 0) / STEPS_PER_UNIT;

/** For the computer's prints. */
export const distance: Distance = (a, b) => {
  const estimate = printDistance(a.featurePrint, b.featurePrint);
  if (estimate >= WORTH_ALIGNING_BELOW) return estimate;
  const gap = wholePrintDistance(a.featurePrint, b.featurePrint);
  const needed = alignmentNeeded(Math.sqrt(gap * gap + plainnessOf(a.featurePrint) * plainnessOf(b.featurePrint)));
  return checkedByAlignment(gap, a, b, needed);
};
