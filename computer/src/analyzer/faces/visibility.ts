import { distanceBetween, type EyeVisibility } from '@photo-cleaner/core/scoring/faceMeasurement';
import { sumOf } from '@photo-cleaner/core/work/collections';
import type { RgbImage } from '../rgbImage';
import { angleOf, midpoint, regionAt } from './region';
import { sample, toGrey } from './sample';
import type { Outlines } from './traceEyes';

/** Of a level square whose middle row runs from one outer eye corner to the other. */
const SIDE = 32;
const ROWS = { eyesAndNose: [11, 31], underEyes: [18, 20], cheeks: [26, 30] } as const;
const COLUMNS = { left: [1, 9], right: [23, 31], both: [1, 31] } as const;
const BLACK_LEVEL = 5;

type Span = readonly [from: number, before: number];

function cellsIn([top, bottom]: Span, [left, right]: Span): number[] {
  const across = right - left;
  return Array.from(
    { length: (bottom - top) * across },
    (_, i) => (top + Math.floor(i / across)) * SIDE + left + (i % across),
  );
}

/** The models draw eyes on any face, also where none can be seen. */
export function visibilityOf(image: RgbImage, [left, right]: Outlines): EyeVisibility {
  const [from, to] = [left[0]!, right[0]!];
  const side = distanceBetween(from, to);
  const grey = toGrey(sample(image, regionAt(midpoint(from, to), side, side, angleOf(from, to)), SIDE));
  const at = (cell: number): number => grey[3 * cell]!;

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
    detail: Math.min(detailAlong(1), detailAlong(SIDE)),
  };
}
