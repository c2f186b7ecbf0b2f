import type { Likeness } from '../model/analysis';
import type { Distance } from '../ports';
import { CHANCE_ALIGNMENT, linesUp } from './alignment';
import { hasChangedSubject } from './changedSubject';
import { SKETCH_LENGTH, sketchOf } from './sketch';

export const NEAR_DISTANCE = 0.35;

const STEPS_PER_UNIT = 180;
export const LEADING_LENGTH = 64;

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

/** Gives up once it is past `limit`. It takes four at a time, since without a JIT the loop itself is a third of the cost. */
export function sumOfSquares(a: Int8Array, b: Int8Array, start: number, end: number, limit: number): number {
  let sum = 0;
  let i = start;
  for (const last = end - 4; i <= last; i++) {
    const first = a[i]! - b[i]!;
    const second = a[++i]! - b[i]!;
    const third = a[++i]! - b[i]!;
    const fourth = a[++i]! - b[i]!;
    sum += first * first + second * second + third * third + fourth * fourth;
    if (sum > limit) return sum;
  }
  for (; i < end; i++) {
    const gap = a[i]! - b[i]!;
    sum += gap * gap;
  }
  return sum;
}

export const squaresAt = (gap: number, length: number): number =>
  Math.ceil((gap * gap * STEPS_PER_UNIT * STEPS_PER_UNIT * length) / LEADING_LENGTH);

export const gapAt = (squares: number, length: number): number =>
  Math.sqrt((squares * LEADING_LENGTH) / length) / STEPS_PER_UNIT;

/** A cheap estimate from the leading numbers: about 0.35 for retakes, 0.7 or more for unrelated scenes. */
export function printDistance(a: Int8Array, b: Int8Array): number {
  return gapAt(sumOfSquares(a, b, 0, Math.min(LEADING_LENGTH, a.length, b.length), Infinity), LEADING_LENGTH);
}

/** Gives the same distance more exactly, or infinity as soon as it or its estimate is seen to reach its limit. */
export function wholePrintDistance(limits: { estimate: number; gap: number }): (a: Int8Array, b: Int8Array) => number {
  const leadingLimit = squaresAt(limits.estimate, LEADING_LENGTH);
  const limit = squaresAt(limits.gap, SKETCH_LENGTH);
  return (a, b) => {
    if (a.length < SKETCH_LENGTH || b.length < SKETCH_LENGTH) return Infinity;
    const leading = sumOfSquares(a, b, 0, LEADING_LENGTH, leadingLimit);
    if (leading >= leadingLimit) return Infinity;
    const squares = leading + sumOfSquares(a, b, LEADING_LENGTH, SKETCH_LENGTH, limit - leading);
    return squares < limit ? gapAt(squares, SKETCH_LENGTH) : Infinity;
  };
}

const asRetake = (gap: number): number => NEAR_DISTANCE * Math.tanh(gap / NEAR_DISTANCE);

/** The gap between two prints, brought below `NEAR_DISTANCE` where the pictures line up, and above where they do not. */
export function checkedByAlignment(gap: number, a: Likeness, b: Likeness, needed: number): number {
  const isRetake = linesUp(a.signature, b.signature, needed) && !hasChangedSubject(a.signature, b.signature);
  return isRetake ? asRetake(gap) : Math.max(gap, NEAR_DISTANCE);
}

/** The more two prints differ, the better the pictures must line up. Past the bend, a change of light explains the gap. */
const NEEDED = { bendGap: 0.53, atBend: 8.4, slopeBelow: 12, slopeAbove: 5 };
/** Any two stretches of gravel or grass have all but the same print, so that alone is no sign of a retake. */
const ONE_TEXTURE = { gapBelow: 0.22, needed: 6 };
const gapWorthAligning = wholePrintDistance({ estimate: 0.9, gap: Infinity });

function alignmentNeeded(gap: number): number {
  if (gap < ONE_TEXTURE.gapBelow) return ONE_TEXTURE.needed;
  const slope = gap < NEEDED.bendGap ? NEEDED.slopeBelow : NEEDED.slopeAbove;
  return Math.max(CHANCE_ALIGNMENT, NEEDED.atBend + slope * Math.log(gap / NEEDED.bendGap));
}

const plainnessOf = (print: Int8Array): number => (print[SKETCH_LENGTH] ?? 0) / STEPS_PER_UNIT;

/** For the computer's prints. */
export const distance: Distance = (a, b, toBeat = NEAR_DISTANCE) => {
  const gap = gapWorthAligning(a.featurePrint, b.featurePrint);
  if (asRetake(gap) >= toBeat) return Infinity;
  const needed = alignmentNeeded(Math.sqrt(gap * gap + plainnessOf(a.featurePrint) * plainnessOf(b.featurePrint)));
  return checkedByAlignment(gap, a, b, needed);
};
