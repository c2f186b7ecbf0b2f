import type { RgbImage } from '../../analyzer/rgbImage';
import { checkPixels } from '../limits';
import { HeifScope } from './libheif';

/** A `heif_image_handle`. */
export type Picture = number;

const COLORSPACE_RGB = 1;
const CHROMA_INTERLEAVED_RGB = 10;
const CHANNEL_INTERLEAVED = 10;
const PRIMARIES_DISPLAY_P3 = 12;
const TILING_BYTES = 128;

export function primaryPicture(scope: HeifScope, file: Uint8Array): Picture {
  const { lib } = scope;
  const copy = scope.allocate(file.length);
  scope.bytes(copy, file.length).set(file);
  const context = scope.own(lib._heif_context_alloc(), lib._heif_context_free);
  scope.call((error) => lib._heif_context_read_from_memory_without_copy(error, context, copy, file.length, 0));
  return scope.create(
    (error, out) => lib._heif_context_get_primary_image_handle(error, context, out),
    lib._heif_image_handle_release,
  );
}

export function thumbnailOf(scope: HeifScope, picture: Picture): Picture | null {
  const { lib } = scope;
  const id = scope.allocate(4);
  if (lib._heif_image_handle_get_list_of_thumbnail_IDs(picture, id, 1) === 0) return null;
  return scope.create(
    (error, out) => lib._heif_image_handle_get_thumbnail(error, picture, scope.word(id), out),
    lib._heif_image_handle_release,
  );
}

/** Some phones name their colours by a number, in place of a profile. */
export function isDisplayP3(scope: HeifScope, picture: Picture): boolean {
  const { lib } = scope;
  const out = scope.allocate(4);
  if (!scope.succeeds((error) => lib._heif_image_handle_get_nclx_color_profile(error, picture, out))) return false;
  return scope.word(scope.own(scope.word(out), lib._heif_nclx_color_profile_free), 1) === PRIMARIES_DISPLAY_P3;
}

/** The fields of a `heif_image_tiling` that follow its version, in their order. */
const TILING = ['columns', 'rows', 'tileWidth', 'tileHeight', 'width', 'height', 'top', 'left'] as const;
type Tiling = Record<(typeof TILING)[number], number>;

function tilingOf(scope: HeifScope, picture: Picture): Tiling {
  const tiling = scope.allocate(TILING_BYTES);
  scope.call((error) => scope.lib._heif_image_handle_get_image_tiling(error, picture, 1, tiling));
  return Object.fromEntries(TILING.map((field, i) => [field, scope.word(tiling, i + 1)])) as Tiling;
}

function decodeStrip({ lib }: HeifScope, picture: Picture, tiling: Tiling, row: number): RgbImage {
  const { width, tileWidth, tileHeight } = tiling;
  // Turning a picture moves the tiles' overhang to its top or its left.
  const tileTop = row * tileHeight - tiling.top;
  const top = Math.max(0, tileTop);
  const height = Math.max(0, Math.min(tiling.height, tileTop + tileHeight) - top);
  const data = new Uint8Array(width * height * 3);
  for (let column = 0; column < tiling.columns; column++) {
    const tileLeft = column * tileWidth - tiling.left;
    const left = Math.max(0, tileLeft);
    const shown = Math.min(width, tileLeft + tileWidth) - left;
    if (shown <= 0) continue;
    const scope = new HeifScope(lib);
    const tile = scope.create(
      (error, out) =>
        lib._heif_image_handle_decode_image_tile(
          error,
          picture,
          out,
          COLORSPACE_RGB,
          CHROMA_INTERLEAVED_RGB,
          0,
          column,
          row,
        ),
      lib._heif_image_release,
    );
    const strideOut = scope.allocate(4);
    const plane = lib._heif_image_get_plane_readonly2(tile, CHANNEL_INTERLEAVED, strideOut);
    const stride = scope.word(strideOut);
    const first = plane + (top - tileTop) * stride + (left - tileLeft) * 3;
    for (let y = 0; y < height; y++) data.set(scope.bytes(first + y * stride, shown * 3), (y * width + left) * 3);
    scope.close();
  }
  return { data, width, height };
}

/** The upright picture from top to bottom, a row of tiles at a time, so that the decoder's memory stays small. */
export function* stripsOf(scope: HeifScope, picture: Picture): Generator<RgbImage> {
  const tiling = tilingOf(scope, picture);
  checkPixels(tiling);
  for (let row = 0; row < tiling.rows; row++) {
    const strip = decodeStrip(scope, picture, tiling, row);
    if (strip.height > 0) yield strip;
  }
}
