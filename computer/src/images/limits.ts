import { stat } from 'node:fs/promises';
import type { ImageFile } from './imageFile';
import { pixelsIn, type Size } from './size';
import { UnreadableImage } from './unreadableImage';

export const MAX_MEGAPIXELS = 300;

/** A 16-bit TIFF of 200 megapixels is 1,200 MB and is streamed, as a PNG is. The others may have to be held whole. */
export const MAX_MEGABYTES = { standard: 2000, raw: 800, jpeg: 400, heic: 250, avif: 250, webp: 100 } as const;

export function checkByteSize(size: number, kind: keyof typeof MAX_MEGABYTES): void {
  if (size === 0) throw new UnreadableImage('The file is empty.');
  if (size > MAX_MEGABYTES[kind] * 1e6) {
    throw new UnreadableImage(`The file is larger than the limit of ${MAX_MEGABYTES[kind]} MB.`);
  }
}

/** Rejects an empty file and one past the limit, without reading either. */
export async function checkedByteSize({ path, format }: ImageFile): Promise<number> {
  const { size } = await stat(path);
  checkByteSize(size, format);
  return size;
}

export function checkPixels(size: Size): void {
  if (pixelsIn(size) > MAX_MEGAPIXELS * 1e6) {
    throw new UnreadableImage(`The picture is larger than the limit of ${MAX_MEGAPIXELS} megapixels.`);
  }
}
