import type { RgbImage } from '../../analyzer/rgbImage';
import { checkPixels } from '../limits';
import { copy, type Corner, type Rectangle } from '../rectangles';
import { UnreadableImage } from '../unreadableImage';
import type { Picture } from './heifPictures';
import { HeifScope } from './libheif';

const RGB = 1;
const INTERLEAVED = 10;
const TILING_BYTES = 128;

export interface Tile {
  /** In the upright picture. */
  place: Rectangle;
  /** The part of the tile that lies there. The rest overhangs. */
  shown: Rectangle;
  /** Null where the picture is decoded in one piece. */
  inGrid: [column: number, row: number] | null;
}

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

/** Row after row. */
export function tilesOf(scope: HeifScope, picture: Picture): Tile[][] {
  const [across, down] = axesOf(scope, picture);
  const isWholePicture = across.tiles * down.tiles === 1;
  return Array.from({ length: down.tiles }, (_, row) =>
    Array.from({ length: across.tiles }, (_, column) => {
      const [x, y] = [spanOf(across, column), spanOf(down, row)];
      const size = { width: x.shown, height: y.shown };
      return {
        place: { left: x.start, top: y.start, ...size },
        shown: { left: x.hidden, top: y.hidden, ...size },
        inGrid: isWholePicture ? null : [column, row],
      };
    }),
  );
}

/** Writes the tile to `target` of `canvas`. A tile at a time keeps the decoder's memory small. */
export function decodeTile(
  { lib }: HeifScope,
  picture: Picture,
  { shown, inGrid }: Tile,
  canvas: RgbImage,
  target: Corner,
): void {
  const scope = new HeifScope(lib);
  const tile = scope.create((error, out) => {
    if (inGrid) lib._heif_image_handle_decode_image_tile(error, picture, out, RGB, INTERLEAVED, 0, ...inGrid);
    else lib._heif_decode_image(error, picture, out, RGB, INTERLEAVED, 0);
  }, lib._heif_image_release);
  const width = lib._heif_image_get_width(tile, INTERLEAVED);
  const height = lib._heif_image_get_height(tile, INTERLEAVED);
  if (width < shown.left + shown.width || height < shown.top + shown.height) throw new UnreadableImage();
  const stride = scope.allocate(4);
  const plane = lib._heif_image_get_plane_readonly2(tile, INTERLEAVED, stride);
  const rowBytes = scope.word(stride);
  copy({ data: scope.bytes(plane, rowBytes * height), width, height }, shown, canvas, target);
  scope.close();
}
