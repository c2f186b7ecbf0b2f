import { sumOf } from '../work/collections';
import { isSignature, PATTERN_ROW_BYTES, PATTERN_START, SIDE, SIGNATURE_LENGTH } from './signature';

/** A little over what half of all unrelated pairs reach. A typical retake reaches 15. */
export const CHANCE_ALIGNMENT = 4.3;

interface Region {
  top: number;
  bottom: number;
  /** One bit a column. */
  columns: number;
  /** In words. Above 1, channels and rows are skipped by turns. */
  stride: number;
}

interface Shift {
  right: number;
  down: number;
}

/** Only cells that stand out in both pictures are compared. */
interface Match extends Shift {
  compared: number;
  opposed: number;
}

const FRAME: Region = { top: 0, bottom: SIDE, columns: 0xffff, stride: 1 };
const SAMPLE: Region = { top: 0, bottom: SIDE, columns: 0xffff, stride: 4 };
const QUARTERS: readonly Region[] = [0, SIDE / 2].flatMap((top) =>
  [0x00ff, 0xff00].map((columns) => ({ top, bottom: top + SIDE / 2, columns, stride: 1 })),
);
const UNMOVED: Shift = { right: 0, down: 0 };
/** Keeps a handful of agreeing cells in a plain frame from counting as a match. */
const DOUBT_IN_CELLS = 20;
/** How far chance alone moves the agreement of this many cells. */
const SPREADS = Array.from({ length: 4 * PATTERN_ROW_BYTES * SIDE + 1 }, (_, cells) =>
  Math.sqrt(cells + DOUBT_IN_CELLS),
);

const BIT_COUNTS = new Uint8Array(1 << SIDE);
for (let bits = 1; bits < BIT_COUNTS.length; bits++) BIT_COUNTS[bits] = BIT_COUNTS[bits >> 1]! + (bits & 1);

// The pair under comparison. Signatures lie at any offset in the cache, so they are copied here to be read as words.
const PAIR_BYTES = new Uint8Array(2 * SIGNATURE_LENGTH);
const PAIR = new Int32Array(PAIR_BYTES.buffer);
const WORDS = { start: PATTERN_START / 4, row: PATTERN_ROW_BYTES / 4, second: SIGNATURE_LENGTH / 4 };

function loadPair(a: Uint8Array, b: Uint8Array): void {
  // Regions are cut from the first, so without a fixed order the answer would depend on which is which.
  let at = 0;
  while (at < a.length - 1 && a[at] === b[at]) at++;
  const isInOrder = a[at]! <= b[at]!;
  PAIR_BYTES.set(isInOrder ? a : b, 0);
  PAIR_BYTES.set(isInOrder ? b : a, SIGNATURE_LENGTH);
}

function beyondChance(compared: number, opposed: number): number {
  return (compared - 2 * opposed) / SPREADS[compared]!;
}

/** Most of the time to group a library is spent here, so it makes no object and no call for each word. */
function bestAround(centre: Shift, { top, bottom, columns, stride }: Region, reach: number, step: number): Match {
  const { start, row, second } = WORDS;
  const words = PAIR;
  const bitCounts = BIT_COUNTS;
  const best: Match = { right: 0, down: 0, compared: 0, opposed: 0 };
  let most = -Infinity;
  for (let down = centre.down - reach; down <= centre.down + reach; down += step) {
    const offset = second + down * row;
    const first = start + Math.max(top, 0 - down) * row;
    const end = start + Math.min(bottom, SIDE - down) * row;
    for (let right = centre.right - reach; right <= centre.right + reach; right += step) {
      // Moving the second picture one way is moving the first the other way, so one shift of bits serves both.
      const cells = right < 0 ? -right : right;
      const movedAt = right < 0 ? 0 : offset;
      const toStill = right < 0 ? offset : -offset;
      const overlap = right < 0 ? columns >> cells : columns & (0xffff >> cells);
      let compared = 0;
      let opposed = 0;
      for (let i = first + movedAt, last = end + movedAt; i < last; i += stride) {
        const moved = words[i]! >> cells;
        const still = words[i + toStill]!;
        const inBoth = moved & still & overlap;
        compared += bitCounts[inBoth]!;
        opposed += bitCounts[inBoth & ((moved ^ still) >> 16)]!;
      }
      const alignment = beyondChance(compared, opposed);
      if (alignment <= most) continue;
      most = alignment;
      best.right = right;
      best.down = down;
      best.compared = compared;
      best.opposed = opposed;
    }
  }
  return best;
}

const matchAt = (shift: Shift): Match => bestAround(shift, FRAME, 0, 1);

/** Each quarter may shift one cell more, which allows for some zoom, tilt and parallax. */
function alignmentByQuarters(shift: Shift): number {
  const parts = QUARTERS.map((quarter) => bestAround(shift, quarter, 1, 1));
  return beyondChance(
    sumOf(parts, (part) => part.compared),
    sumOf(parts, (part) => part.opposed),
  );
}

/** Ever dearer searches. `mayGain` is the most that the searches after one are likely to add to it. */
const SEARCHES: readonly { run: () => Match; mayGain: number }[] = [
  { run: () => matchAt(UNMOVED), mayGain: 12 },
  { run: () => matchAt(bestAround(UNMOVED, SAMPLE, 2, 2)), mayGain: 7.5 },
  { run: () => bestAround(UNMOVED, FRAME, SIDE / 4, 2), mayGain: 5.5 },
];

/** Whether two pictures, shifted by up to a third of the frame, agree further beyond chance than `needed`. */
export function linesUp(a: Uint8Array, b: Uint8Array, needed: number): boolean {
  if (!isSignature(a) || !isSignature(b)) return false;
  loadPair(a, b);
  let shift = UNMOVED;
  let most = -Infinity;
  for (const { run, mayGain } of SEARCHES) {
    const found = run();
    most = Math.max(most, beyondChance(found.compared, found.opposed));
    if (most > needed) return true;
    if (most + mayGain < needed) return false;
    shift = found;
  }
  return alignmentByQuarters(bestAround(shift, FRAME, 1, 1)) > needed;
}
