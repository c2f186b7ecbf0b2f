import type { Distance } from '../ports';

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

/** A cheap estimate from the leading numbers: about 0.35 or less for retakes, 0.7 or more for unrelated scenes. */
export function printDistance(a: Int8Array, b: Int8Array): number {
  const length = Math.min(LEADING_LENGTH, a.length, b.length);
  let sum = 0;
  for (let i = 0; i < length; i++) {
    const gap = a[i]! - b[i]!;
    sum += gap * gap;
  }
  return Math.sqrt(sum) / STEPS_PER_UNIT;
}

export const distance: Distance = (a, b) => printDistance(a.featurePrint, b.featurePrint);
