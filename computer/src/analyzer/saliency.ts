import type { Box } from '@photo-cleaner/core/model/analysis';
import { THUMBNAIL_SIDE, type PixelMeasurements } from '@photo-cleaner/core/scoring/measurements';
import { sumOf } from '@photo-cleaner/core/work/collections';

const CELLS = Array.from({ length: THUMBNAIL_SIDE * THUMBNAIL_SIDE }, (_, cell) => cell);
const STANDS_OUT = 60;

/** The box around the cells whose colour is far from the frame's mean. */
export function salientBoxOf({ thumbnail }: PixelMeasurements): Box | null {
  const mean = [0, 1, 2].map((channel) => sumOf(CELLS, (cell) => thumbnail[cell * 3 + channel]!) / CELLS.length);
  const salient = CELLS.filter(
    (cell) => Math.hypot(...mean.map((value, channel) => thumbnail[cell * 3 + channel]! - value)) > STANDS_OUT,
  );
  if (salient.length === 0) return null;
  const xs = salient.map((cell) => (cell % THUMBNAIL_SIDE) / THUMBNAIL_SIDE);
  const ys = salient.map((cell) => Math.floor(cell / THUMBNAIL_SIDE) / THUMBNAIL_SIDE);
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, width: Math.max(...xs) - x + 1 / THUMBNAIL_SIDE, height: Math.max(...ys) - y + 1 / THUMBNAIL_SIDE };
}
