import type { Box } from '@photo-cleaner/core/model/analysis';
import type { RgbImage } from '../analyzer/rgbImage';
import type { Size } from './size';

/** In whole pixels. */
export interface Corner {
  left: number;
  top: number;
}

export type Rectangle = Corner & Size;

const ORIGIN: Corner = { left: 0, top: 0 };

export function blank({ width, height }: Size): RgbImage {
  return { data: new Uint8Array(3 * width * height), width, height };
}

export function boxOf({ left, top, width, height }: Rectangle, frame: Size): Box {
  return { x: left / frame.width, y: top / frame.height, width: width / frame.width, height: height / frame.height };
}

/** Boxes that touch give rectangles that touch. Each holds a pixel, however thin its box. */
export function rectangleOf({ x, y, width, height }: Box, frame: Size): Rectangle {
  const right = Math.max(1, Math.round((x + width) * frame.width));
  const bottom = Math.max(1, Math.round((y + height) * frame.height));
  const left = Math.min(right - 1, Math.round(x * frame.width));
  const top = Math.min(bottom - 1, Math.round(y * frame.height));
  return { left, top, width: right - left, height: bottom - top };
}

/** The source's rows may be padded. */
export function copy(source: RgbImage, part: Rectangle, canvas: RgbImage, { left, top }: Corner): void {
  const rowBytes = source.data.length / source.height;
  for (let y = 0, at = part.top * rowBytes + 3 * part.left; y < part.height; y++, at += rowBytes) {
    canvas.data.set(source.data.subarray(at, at + 3 * part.width), 3 * ((top + y) * canvas.width + left));
  }
}

export function cropped(image: RgbImage, part: Rectangle): RgbImage {
  const canvas = blank(part);
  copy(image, part, canvas, ORIGIN);
  return canvas;
}

export function paste(image: RgbImage, canvas: RgbImage, corner: Corner): void {
  copy(image, { ...image, ...ORIGIN }, canvas, corner);
}
