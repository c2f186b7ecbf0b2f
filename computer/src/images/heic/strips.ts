import type { RgbImage } from '../../analyzer/rgbImage';
import { checkPixels } from '../limits';
import { UnreadableImage } from '../unreadableImage';
import type { Picture } from './heifPictures';
import { HeifScope } from './libheif';

const RGB = 1;
const INTERLEAVED = 10;
const TILING_BYTES = 128;

/** How tiles cover one side of the upright picture. */
interface Axis {
  length: number;
  tiles: number;
  tileLength: number;
  /** How much of the first tile lies outside the picture. */
  lead: number;
}

/** Null where the picture is cropped by more than a tile, and the tiles' places are not known. */
function axisOf(scope: HeifScope, tiling: number, side: 'across' | 'down', length: number): Axis | null {
  const fields = side === 'across' ? [1, 3, 8] : [2, 4, 7];
  const [tiles, tileLength, offset] = fields.map((field) => scope.word(tiling, field)) as [number, number, number];
  const overhang = tiles * tileLength - length;
  if (overhang < 0 || overhang >= tileLength) return null;
  // libheif's offset tells that a turn has brought the overhang to the front, but not rightly how long it is.
  return { length, tiles, tileLength, lead: offset > 0 ? overhang : 0 };
}

function axesOf(scope: HeifScope, picture: Picture): [across: Axis, down: Axis] {
  const { lib } = scope;
  const width = lib._heif_image_handle_get_width(picture);
  const height = lib._heif_image_handle_get_height(picture);
  checkPixels({ width, height });
  const tiling = scope.allocate(TILING_BYTES);
  scope.call((error) => lib._heif_image_handle_get_image_tiling(error, picture, 1, tiling));
  const across = axisOf(scope, tiling, 'across', width);
  const down = axisOf(scope, tiling, 'down', height);
  const inOnePiece = (length: number): Axis => ({ length, tiles: 1, tileLength: length, lead: 0 });
  return across && down && across.tiles * down.tiles > 1 ? [across, down] : [inOnePiece(width), inOnePiece(height)];
}

/** Where a tile lies in the picture, and how much of its start is hidden. */
function spanOf({ length, tileLength, lead }: Axis, tile: number): { start: number; shown: number; hidden: number } {
  const hidden = tile === 0 ? lead : 0;
  const start = tile * tileLength - lead + hidden;
  return { start, hidden, shown: Math.min(tileLength - hidden, length - start) };
}

function decodeStrip({ lib }: HeifScope, picture: Picture, across: Axis, down: Axis, row: number): RgbImage {
  const rows = spanOf(down, row);
  const data = new Uint8Array(across.length * rows.shown * 3);
  for (let column = 0; column < across.tiles; column++) {
    const columns = spanOf(across, column);
    const scope = new HeifScope(lib);
    const tile = scope.create((error, out) => {
      if (across.tiles * down.tiles === 1) lib._heif_decode_image(error, picture, out, RGB, INTERLEAVED, 0);
      else lib._heif_image_handle_decode_image_tile(error, picture, out, RGB, INTERLEAVED, 0, column, row);
    }, lib._heif_image_release);
    const isWhole =
      lib._heif_image_get_width(tile, INTERLEAVED) >= columns.hidden + columns.shown &&
      lib._heif_image_get_height(tile, INTERLEAVED) >= rows.hidden + rows.shown;
    if (!isWhole) throw new UnreadableImage();
    const stride = scope.allocate(4);
    const plane = lib._heif_image_get_plane_readonly2(tile, INTERLEAVED, stride);
    for (let y = 0; y < rows.shown; y++) {
      const line = plane + (rows.hidden + y) * scope.word(stride) + columns.hidden * 3;
      data.set(scope.bytes(line, columns.shown * 3), (y * across.length + columns.start) * 3);
    }
    scope.close();
  }
  return { data, width: across.length, height: rows.shown };
}

/** The upright picture from top to bottom, a row of tiles at a time, so that the decoder's memory stays small. */
export function* stripsOf(scope: HeifScope, picture: Picture): Generator<RgbImage> {
  const [across, down] = axesOf(scope, picture);
  for (let row = 0; row < down.tiles; row++) yield decodeStrip(scope, picture, across, down, row);
}
