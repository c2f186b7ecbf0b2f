import type { Box } from '@photo-cleaner/core/model/analysis';
import { THUMBNAIL_SIDE as SIDE, type PixelMeasurements } from '@photo-cleaner/core/scoring/measurements';
import { ramp } from '@photo-cleaner/core/scoring/ramp';
import { sumOf } from '@photo-cleaner/core/work/collections';

const CELLS = Array.from({ length: SIDE * SIDE }, (_, cell) => ({
  at: 3 * cell,
  x: cell % SIDE,
  y: Math.floor(cell / SIDE),
}));
const BORDER = CELLS.filter(({ x, y }) => (x % (SIDE - 1) === 0 || y % (SIDE - 1) === 0) && (x + y) % 2 === 0);

const ALIKE_WITHIN = 60;
/** A subject that touches the edge colours some of the border too, but less of it than a background does. */
const SHARE_OF_BORDER = { subject: 0.08, background: 0.16 } as const;
const SMALLEST_SUBJECT = 0.01;

/** The box around the colours that are rare along the frame's border, or null where nothing stands out. */
export function salientBoxOf({ thumbnail }: PixelMeasurements): Box | null {
  const salient: { x: number; y: number; weight: number }[] = [];
  for (const { at, x, y } of CELLS) {
    const weight = ramp(shareOfBorderLike(at, thumbnail), SHARE_OF_BORDER.background, SHARE_OF_BORDER.subject);
    if (weight > 0) salient.push({ x, y, weight });
  }
  const total = sumOf(salient, ({ weight }) => weight);
  if (total < SMALLEST_SUBJECT * CELLS.length) return null;

  // Mean and spread move little between two tries at a shot, where the outermost cells would jump.
  const spanAlong = (axis: 'x' | 'y'): [start: number, length: number] => {
    const mean = sumOf(salient, (cell) => cell.weight * cell[axis]) / total;
    const reach = 0.5 + 2 * Math.sqrt(sumOf(salient, (cell) => cell.weight * (cell[axis] - mean) ** 2) / total);
    const start = ramp(mean + 0.5 - reach, 0, SIDE);
    return [start, ramp(mean + 0.5 + reach, 0, SIDE) - start];
  };
  const [[x, width], [y, height]] = [spanAlong('x'), spanAlong('y')];
  return { x, y, width, height };
}

function shareOfBorderLike(at: number, colours: ArrayLike<number>): number {
  let alike = 0;
  for (const border of BORDER) {
    const red = colours[at]! - colours[border.at]!;
    const green = colours[at + 1]! - colours[border.at + 1]!;
    const blue = colours[at + 2]! - colours[border.at + 2]!;
    alike += Number(red * red + green * green + blue * blue < ALIKE_WITHIN * ALIKE_WITHIN);
  }
  return alike / BORDER.length;
}
