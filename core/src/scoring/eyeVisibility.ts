import { sumOf } from '../work/collections';
import type { EyeVisibility } from './faceMeasurement';

/** Of a level square whose middle row runs from one outer eye corner to the other. */
export const EYE_SQUARE_SIDE = 32;
const ROWS = { eyesAndNose: [11, 31], underEyes: [18, 20], cheeks: [26, 30] } as const;
const COLUMNS = { left: [1, 9], right: [23, 31], both: [1, 31] } as const;
const BLACK_LEVEL = 5;

type Span = readonly [from: number, before: number];

function cellsIn([top, bottom]: Span, [left, right]: Span): number[] {
  const across = right - left;
  return Array.from(
    { length: (bottom - top) * across },
    (_, i) => (top + Math.floor(i / across)) * EYE_SQUARE_SIDE + left + (i % across),
  );
}

/** Red counts for more than usual, as skin is brightest in it. */
export function skinGreyAt(rgb: ArrayLike<number>, start: number): number {
  return 0.4 * rgb[start]! + 0.5 * rgb[start + 1]! + 0.1 * rgb[start + 2]!;
}

/** Face models draw eyes also where none can be seen. `rgb` is the eye square, three bytes a pixel. */
export function visibilityIn(rgb: ArrayLike<number>): EyeVisibility {
  const at = (cell: number): number => skinGreyAt(rgb, 3 * cell);

  const brightness = (cells: number[]): number => sumOf(cells, at) / cells.length + BLACK_LEVEL;
  const lightIn = (columns: Span): number =>
    brightness(cellsIn(ROWS.underEyes, columns)) / brightness(cellsIn(ROWS.cheeks, columns));

  const band = cellsIn(ROWS.eyesAndNose, COLUMNS.both);
  const detailAlong = (step: number): number => {
    const bends = sumOf(band, (cell) => (at(cell - step) + at(cell + step) - 2 * at(cell)) ** 2);
    const slopes = sumOf(band, (cell) => (at(cell - step) - at(cell + step)) ** 2 + 1);
    return Math.sqrt(bends / slopes);
  };

  return {
    light: Math.max(lightIn(COLUMNS.left), lightIn(COLUMNS.right)),
    // A sideways shake leaves the lids crisp, and smears each iris into what looks like lashes.
    detail: Math.min(detailAlong(1), detailAlong(EYE_SQUARE_SIDE)),
  };
}
