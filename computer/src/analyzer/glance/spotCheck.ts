import type { Box } from '@photo-cleaner/core/model/analysis';
import { rimHandicaps } from '@photo-cleaner/core/scoring/focus';
import { STEPS, type PixelMeasurements } from '@photo-cleaner/core/scoring/measurements';
import { tilesOf } from '@photo-cleaner/core/scoring/tiles';
import { sumOf } from '@photo-cleaner/core/work/collections';
import { cropped, rectangleOf } from '../../images/rectangles';
import type { Piece } from '../../images/thumbnail';
import { measureEdges, PREVIEW_SIDE, type Edges } from '../pixelPass';
import type { RgbImage } from '../rgbImage';

/** The pieces that look crispest in the thumbnail, best first. Slivers along the rim are left out. */
export function spotsIn(pixels: PixelMeasurements, pieces: readonly Piece[]): Piece[] {
  const tiles = tilesOf(pixels);
  const handicaps = rimHandicaps(tiles);
  const points = tiles.map(({ x, y, fine }, i) => ({ x, y, crispness: Math.min(...fine) - handicaps[i]! }));
  return pieces
    .filter(({ width, height }) => width * pixels.columns >= 1 && height * pixels.rows >= 1)
    .map((piece) => {
      const [right, bottom] = [piece.x + piece.width, piece.y + piece.height];
      const inside = points.filter(({ x, y }) => x >= piece.x && x <= right && y >= piece.y && y <= bottom);
      return { piece, crispness: sumOf(inside, (point) => point.crispness) / inside.length };
    })
    .sort((a, b) => b.crispness - a.crispness)
    .map(({ piece }) => piece);
}

function edgesOf(spot: Box, image: RgbImage, { columns, rows }: PixelMeasurements): Edges {
  const grid = { columns: Math.round(spot.width * columns), rows: Math.round(spot.height * rows) };
  return measureEdges(image, grid);
}

function sumsByStep(spots: readonly Edges[], kind: keyof Edges): number[] {
  const sums = STEPS.map(() => 1);
  for (const edges of spots) edges[kind].forEach((value, i) => (sums[i % STEPS.length]! += value));
  return sums;
}

/**
 * A thumbnail hides slight blur, and each maker's is soft or harsh in its own way. So its edges are scaled all over,
 * direction by direction, by as much as the picture itself differs from it in a few spots.
 */
export async function spotChecked(
  pixels: PixelMeasurements,
  thumbnail: RgbImage,
  spots: readonly Piece[],
): Promise<PixelMeasurements> {
  const seen = spots.map((spot) => edgesOf(spot, cropped(thumbnail, rectangleOf(spot, thumbnail)), pixels));
  const real: Edges[] = [];
  for (const spot of spots) real.push(edgesOf(spot, await spot.decode(PREVIEW_SIDE), pixels));
  const scaled = (kind: keyof Edges): number[] => {
    const [from, to] = [sumsByStep(seen, kind), sumsByStep(real, kind)];
    return Array.from(pixels[kind], (value, i) => (value * to[i % STEPS.length]!) / from[i % STEPS.length]!);
  };
  return { ...pixels, slopes: scaled('slopes'), bends: scaled('bends') };
}
