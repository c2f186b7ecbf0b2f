import type { EyeVisibility } from '@photo-cleaner/core/scoring/faceMeasurement';

type Span = readonly [from: number, before: number];

const SIDE = 32;
const ROWS = { eyes: [11, 21], underEyes: [18, 20], cheeks: [26, 30] } as const;
const COLUMNS = { left: [1, 9], right: [23, 31], both: [1, 31] } as const;
const BLACK_LEVEL = 5;

function meanOver([top, bottom]: Span, [left, right]: Span, valueAt: (cell: number) => number): number {
  let sum = 0;
  for (let row = top; row < bottom; row++) {
    for (let column = left; column < right; column++) sum += valueAt(row * SIDE + column);
  }
  return sum / ((bottom - top) * (right - left));
}

/** Vision draws eyes on any face, also behind sunglasses. `rgb` is a face's `eyeSquare`. */
export function visibilityIn(rgb: ArrayLike<number>): EyeVisibility {
  const grey = (cell: number): number => 0.4 * rgb[3 * cell]! + 0.5 * rgb[3 * cell + 1]! + 0.1 * rgb[3 * cell + 2]!;
  const lightIn = (columns: Span): number =>
    (meanOver(ROWS.underEyes, columns, grey) + BLACK_LEVEL) / (meanOver(ROWS.cheeks, columns, grey) + BLACK_LEVEL);
  const bends = meanOver(ROWS.eyes, COLUMNS.both, (at) => (grey(at - SIDE) + grey(at + SIDE) - 2 * grey(at)) ** 2);
  const slopes = meanOver(ROWS.eyes, COLUMNS.both, (at) => (grey(at - SIDE) - grey(at + SIDE)) ** 2 + 1);
  return { light: Math.max(lightIn(COLUMNS.left), lightIn(COLUMNS.right)), detail: Math.sqrt(bends / slopes) };
}
