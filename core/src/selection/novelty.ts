import { gapAt, LEADING_LENGTH, squaresAt, sumOfSquares } from '../likeness/distance';
import type { JudgedPhoto } from '../model/analysis';
import { each, type Work } from '../work/slices';
import { squaresToEarlier } from './allPairs';

/** Half of all pairs of unrelated photos are this far apart. Rewarding more would favour oddities over quality. */
const WHOLLY_NEW_AT = 0.8;
/** The distinct shots of a long trip. Of a larger source, the best are tabled. */
const MOST_TABLED = 2_000;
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

/** Compares candidates, by their indexes. */
export interface NoveltyTable {
  /** Goes on through `chosen` until one is nearer than any before, and says whether one was. */
  findNearer(nearness: Nearness, chosen: readonly number[]): boolean;
  /** Measures all pairs among the first `count` candidates, which is far quicker than pair by pair. */
  fill(count: number): Work<void>;
}

export function* noveltyTable(candidates: readonly JudgedPhoto[]): Work<NoveltyTable> {
  const prints: Int8Array[] = [];
  let length = LEADING_LENGTH;
  yield* each(candidates, ({ analysis: { featurePrint } }) => {
    prints.push(featurePrint);
    length = Math.min(length, featurePrint.length);
  });
  const tabled = prints.slice(0, MOST_TABLED).map((print) => print.subarray(0, length));
  const unfilled = squaresToEarlier(tabled);
  const table: Uint16Array[] = [];

  function addRow(toEarlier: readonly number[]): void {
    const [row, index, most] = [new Uint16Array(tabled.length), table.length, WHOLLY_NEW];
    for (let other = 0; other < index; other++) {
      const squares = toEarlier[other]!;
      row[other] = table[other]![index] = squares < most ? squares : most;
    }
    table.push(row);
  }

  return {
    findNearer(nearness, chosen) {
      const { index, squares: nearest } = nearness;
      const row = table[index];
      const knownBelow = row ? table.length : 0;
      for (let i = nearness.comparedWith, end = chosen.length; i < end; i++) {
        const other = chosen[i]!;
        const squares =
          other < knownBelow ? row![other]! : sumOfSquares(prints[index]!, prints[other]!, 0, length, nearest);
        if (squares >= nearest) continue;
        nearness.squares = squares;
        nearness.comparedWith = i + 1;
        return true;
      }
      nearness.comparedWith = chosen.length;
      return false;
    },
    *fill(count) {
      while (table.length < count) {
        const next = unfilled.next();
        if (next.done) return;
        addRow(next.value);
        yield;
      }
    },
  };
}
