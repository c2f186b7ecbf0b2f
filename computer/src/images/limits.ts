import { stat } from 'node:fs/promises';
import type { ImageFile } from './imageFile';
import { pixelsIn, type Size } from './size';
import { UnreadableImage } from './unreadableImage';

export const MAX_MEGAPIXELS = 300;

/** A 16-bit TIFF of 200 megapixels is 1,200 MB and is streamed. The other two may have to be held whole. */
export const MAX_MEGABYTES: Record<ImageFile['format'], number> = { standard: 2000, raw: 800, heic: 250 };

/** Rejects an empty file and one past the limit, without reading either. */
export async function checkedByteSize({ path, format }: ImageFile): Promise<number> {
  const { size } = await stat(path);
  if (size === 0) throw new UnreadableImage('The file is empty.');
  if (size > MAX_MEGABYTES[format] * 1e6) {
    throw new UnreadableImage(`The file is larger than the limit of ${MAX_MEGABYTES[format]} MB.`);
  }
  return size;
}

export function checkPixels(size: Size): void {
  if (pixelsIn(size) > MAX_MEGAPIXELS * 1e6) {
    throw new UnreadableImage(`The picture is larger than the limit of ${MAX_MEGAPIXELS} megapixels.`);
  }
}
