import { isSignature, PATTERN_ROW_BYTES, PATTERN_START, SIDE } from './signature';

interface Region {
  top: number;
  bottom: number;
  /** One bit a column. */
  columns: number;
  /** In bytes. Above 4, channels and rows are skipped by turns. */
  stride: number;
}

/** How a region of one signature compares with the other, shifted. Only cells that stand out in both count. */
interface Fit {
  right: number;
  down: number;
  compared: number;
  opposed: number;
}

const FRAME: Region = { top: 0, bottom: SIDE, columns: 0xffff, stride: 4 };
const SAMPLE: Region = { ...FRAME, stride: 16 };
const QUARTERS: readonly Region[] = [0, SIDE / 2].flatMap((top) =>
  [0x00ff, 0xff00].map((columns) => ({ top, bottom: top + SIDE / 2, columns, stride: 4 })),
);
/** A little over what half of all unrelated pairs reach. */
export const CHANCE_ALIGNMENT = 4.3;

const UNMOVED: Fit = { right: 0, down: 0, compared: 0, opposed: 0 };
const REACH = SIDE / 4;
/** Keeps a handful of agreeing cells in a plain frame from counting as a match. */
const DOUBT_IN_CELLS = 20;

const BIT_COUNTS = new Uint8Array(1 << SIDE);
for (let bits = 1; bits < BIT_COUNTS.length; bits++) BIT_COUNTS[bits] = BIT_COUNTS[bits >> 1]! + (bits & 1);

function fitAt(
  a: Uint8Array,
  b: Uint8Array,
  { top, bottom, columns, stride }: Region,
  right: number,
  down: number,
): Fit {
  const start = PATTERN_START + Math.max(top, -down) * PATTERN_ROW_BYTES;
  const end = PATTERN_START + Math.min(bottom, SIDE - down) * PATTERN_ROW_BYTES;
  // The rows of b are read one byte up, so that one shift serves both directions.
  const shift = 8 + right;
  let compared = 0;
  let opposed = 0;
  for (let i = start, j = start + down * PATTERN_ROW_BYTES; i < end; i += stride, j += stride) {
    const inBoth = columns & (a[i]! | (a[i + 1]! << 8)) & (((b[j]! << 8) | (b[j + 1]! << 16)) >> shift);
    const differing = (a[i + 2]! | (a[i + 3]! << 8)) ^ (((b[j + 2]! << 8) | (b[j + 3]! << 16)) >> shift);
    compared += BIT_COUNTS[inBoth]!;
    opposed += BIT_COUNTS[inBoth & differing]!;
  }
  return { right, down, compared, opposed };
}

function beyondChance({ compared, opposed }: Pick<Fit, 'compared' | 'opposed'>): number {
  return (compared - 2 * opposed) / Math.sqrt(compared + DOUBT_IN_CELLS);
}

function bestFitAround(a: Uint8Array, b: Uint8Array, region: Region, centre: Fit, reach: number, step: number): Fit {
  let best = centre;
  let most = -Infinity;
  for (let down = centre.down - reach; down <= centre.down + reach; down += step) {
    for (let right = centre.right - reach; right <= centre.right + reach; right += step) {
      const fit = fitAt(a, b, region, right, down);
      const alignment = beyondChance(fit);
      if (alignment > most) {
        best = fit;
        most = alignment;
      }
    }
  }
  return best;
}

/** A glance at a quarter of the cells under small shifts. It rules out nine in ten unrelated pairs. */
export function mayLineUp(a: Uint8Array, b: Uint8Array): boolean {
  if (!isSignature(a) || !isSignature(b)) return false;
  const { right, down } = bestFitAround(a, b, SAMPLE, UNMOVED, 2, 2);
  return beyondChance(fitAt(a, b, FRAME, right, down)) > 3;
}

/**
 * How far beyond chance two signatures line up: about 4 for unrelated photos and 15 for a typical retake.
 * The frame may shift by about a third, and each quarter a little more, which allows for some zoom and tilt.
 */
export function alignmentOf(a: Uint8Array, b: Uint8Array): number {
  if (!isSignature(a) || !isSignature(b)) return 0;
  // The quarters are those of the first signature, so the pair is put in a fixed order.
  const differsAt = a.findIndex((value, i) => value !== b[i]);
  if (differsAt >= 0 && a[differsAt]! > b[differsAt]!) return alignmentOf(b, a);

  const rough = bestFitAround(a, b, FRAME, UNMOVED, REACH, 2);
  const fine = bestFitAround(a, b, FRAME, rough, 1, 1);
  const total = { compared: 0, opposed: 0 };
  for (const quarter of QUARTERS) {
    const fit = bestFitAround(a, b, quarter, fine, 1, 1);
    total.compared += fit.compared;
    total.opposed += fit.opposed;
  }
  return beyondChance(total);
}
