import { sumOf } from '@photo-cleaner/core/work/collections';
import type { RgbImage } from '../../analyzer/rgbImage';
import { resized } from '../pixels';
import { blank, paste } from '../rectangles';
import type { Picture } from './heifPictures';
import type { HeifScope } from './libheif';
import { decodeTile, tilesOf, type Tile } from './tiles';

/** Of tiles that fill a rectangle, given row after row. */
export function decodeTiles(scope: HeifScope, picture: Picture, tiles: readonly Tile[]): RgbImage {
  const [first, last] = [tiles[0]!.place, tiles.at(-1)!.place];
  const canvas = blank({ width: last.left + last.width - first.left, height: last.top + last.height - first.top });
  for (const tile of tiles) {
    decodeTile(scope, picture, tile, canvas, { left: tile.place.left - first.left, top: tile.place.top - first.top });
  }
  return canvas;
}

/** A picture that is too wide is squeezed a row of tiles at a time. Shrinking their heights too would leave seams. */
export async function decodePicture(scope: HeifScope, picture: Picture, mostWidth: number): Promise<RgbImage> {
  const rows = tilesOf(scope, picture);
  if (sumOf(rows[0]!, ({ place }) => place.width) <= mostWidth) return decodeTiles(scope, picture, rows.flat());
  const whole = blank({ width: mostWidth, height: sumOf(rows, (row) => row[0]!.place.height) });
  for (const row of rows) {
    const { place } = row[0]!;
    paste(await resized(decodeTiles(scope, picture, row), { width: mostWidth, height: place.height }), whole, place);
  }
  return whole;
}
