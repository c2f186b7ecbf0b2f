import { gapAt, LEADING_LENGTH, squaresAt, sumOfSquares } from '../likeness/distance';
import type { JudgedPhoto } from '../model/analysis';
import { each, type Work } from '../work/slices';

/** Half of all pairs of unrelated photos are this far apart. Rewarding more would favour oddities over quality. */
const WHOLLY_NEW_AT = 0.8;
/** The distinct shots of a long trip. Of a larger source, the best are tabled. */
const MOST_TABLED = 1_500;
const LEVELS = 255;

/** Distances stay sums of squares here, which spares a root for each pair. */
export const WHOLLY_NEW = squaresAt(WHOLLY_NEW_AT, LEADING_LENGTH);

/** From 0 to 1. */
export function noveltyAt(squares: number): number {
  return Math.max(1, Math.round((LEVELS * gapAt(squares, LEADING_LENGTH)) / WHOLLY_NEW_AT)) / LEVELS;
}

/** How near a candidate is to the photos chosen so far. */
export interface Nearness {
  index: number;
  /** To the nearest of the first `comparedWith` chosen. */
  squares: number;
  comparedWith: number;
}

/** Compares candidates, by their indexes. It remembers each pair, so that the slider need not measure again. */
export interface NoveltyTable {
  /** Goes on through `chosen` until one is nearer than any before, and says whether one was. */
  findNearer(nearness: Nearness, chosen: readonly number[]): boolean;
  fill(): Work<void>;
}

export function* noveltyTable(candidates: readonly JudgedPhoto[]): Work<NoveltyTable> {
  const prints: Int8Array[] = [];
  let length = LEADING_LENGTH;
  yield* each(candidates, ({ analysis: { featurePrint } }) => {
    prints.push(featurePrint);
    length = Math.min(length, featurePrint.length);
  });
  const tabled = Math.min(prints.length, MOST_TABLED);
  // Each pair is at least this far apart. Measuring stops as soon as a photo is seen not to be the nearest.
  const floors = Array.from({ length: tabled }, () => new Uint16Array(tabled));

  function measure(a: number, b: number, limit: number): number {
    const squares = sumOfSquares(prints[a]!, prints[b]!, 0, length, limit);
    if (a < tabled && b < tabled) floors[a]![b] = floors[b]![a] = squares < WHOLLY_NEW ? squares : WHOLLY_NEW;
    return squares;
  }

  return {
    findNearer(nearness, chosen) {
      const { index, squares: nearest } = nearness;
      const known = floors[index];
      const knownBelow = known ? tabled : 0;
      for (let i = nearness.comparedWith, end = chosen.length; i < end; i++) {
        const other = chosen[i]!;
        if (other < knownBelow && known![other]! >= nearest) continue;
        const squares = measure(index, other, nearest);
        if (squares >= nearest) continue;
        nearness.squares = squares;
        nearness.comparedWith = i + 1;
        return true;
      }
      nearness.comparedWith = chosen.length;
      return false;
    },
    *fill() {
      for (let a = 1; a < tabled; a++) {
        for (let b = 0; b < a; b++) measure(a, b, WHOLLY_NEW);
        yield;
      }
    },
  };
}
