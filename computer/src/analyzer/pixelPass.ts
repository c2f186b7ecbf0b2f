import { THUMBNAIL_SIDE, type PixelMeasurements } from '@photo-cleaner/core/scoring/measurements';
import type { RgbImage } from './rgbImage';

/** The longer side of the preview that the pass wants. */
export const PREVIEW_SIDE = 512;
const TILE = 32;

export function measurePixels(preview: RgbImage): PixelMeasurements {
  const { data, width, height } = preview;
  const grey = new Uint8Array(width * height);
  for (let i = 0; i < grey.length; i++) {
    grey[i] = (77 * data[3 * i]! + 150 * data[3 * i + 1]! + 29 * data[3 * i + 2]! + 128) >> 8;
  }
  const slopes: number[] = [];
  const bends: number[] = [];
  for (let top = 1; top + TILE < height; top += TILE) {
    for (let left = 1; left + TILE < width; left += TILE) {
      for (const step of [1, width + 1, width, width - 1]) {
        let slope = 0;
        let bend = 0;
        for (let y = top; y < top + TILE; y++) {
          for (let i = y * width + left, end = i + TILE; i < end; i++) {
            slope += (grey[i - step]! - grey[i + step]!) ** 2;
            bend += (grey[i - step]! + grey[i + step]! - 2 * grey[i]!) ** 2;
          }
        }
        slopes.push(slope / TILE ** 2);
        bends.push(bend / TILE ** 2);
      }
    }
  }
  return { thumbnail: thumbnailOf(preview), slopes, bends };
}

/** The pixels under one of the thumbnail's rows or columns: at least one, however small the preview. */
function spanOf(cell: number, length: number): [number, number] {
  const start = Math.floor((cell * length) / THUMBNAIL_SIDE);
  return [start, Math.max(start + 1, Math.floor(((cell + 1) * length) / THUMBNAIL_SIDE))];
}

function thumbnailOf({ data, width, height }: RgbImage): Uint8Array {
  const thumbnail = new Uint8Array(THUMBNAIL_SIDE * THUMBNAIL_SIDE * 3);
  for (let cell = 0; cell < THUMBNAIL_SIDE * THUMBNAIL_SIDE; cell++) {
    const [left, right] = spanOf(cell % THUMBNAIL_SIDE, width);
    const [top, bottom] = spanOf(Math.floor(cell / THUMBNAIL_SIDE), height);
    for (let channel = 0; channel < 3; channel++) {
      let sum = 0;
      for (let y = top; y < bottom; y++) {
        for (let x = left; x < right; x++) sum += data[(y * width + x) * 3 + channel]!;
      }
      thumbnail[cell * 3 + channel] = Math.round(sum / ((right - left) * (bottom - top)));
    }
  }
  return thumbnail;
}
