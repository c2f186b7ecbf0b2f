import type { ImageFile } from './imageFile';
import { openImage } from './openImage';
import type { Size } from './size';

/** Decodes nothing. Rejects as `openImage` does. */
export async function displaySize(file: ImageFile): Promise<Size> {
  return (await openImage(file)).size;
}
