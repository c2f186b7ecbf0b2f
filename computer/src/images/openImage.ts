import type { RgbImage } from '../analyzer/rgbImage';
import { openHeic } from './heic/openHeic';
import type { ImageFile } from './imageFile';
import { checkedByteSize } from './limits';
import { openStandard } from './openStandard';
import { openRaw } from './raw/openRaw';
import type { Size } from './size';
import type { Thumbnail } from './thumbnail';
import { UnreadableImage } from './unreadableImage';

export interface OpenImage {
  /** As displayed. */
  size: Size;
  /** At the size that `fitted` gives. */
  decode(longerSide: number): Promise<RgbImage>;
  thumbnail?(longerSide: number): Promise<Thumbnail | null>;
}

/** A scan of many pages must not be judged, and then deleted, by its first. */
async function openSinglePicture(path: string): Promise<OpenImage> {
  const image = await openStandard(path);
  if (image.pages > 1) throw new UnreadableImage('The file holds several pages or frames, not one photo.');
  return image;
}

/**
 * Reads only the header, and leaves nothing to close. It and what it returns reject with an `UnreadableImage`
 * where the file is at fault, and with the system's error where the disk is.
 */
export async function openImage(file: ImageFile): Promise<OpenImage> {
  const byteSize = await checkedByteSize(file);
  switch (file.format) {
    case 'standard':
      return openSinglePicture(file.path);
    case 'heic':
      return openHeic(file.path);
    case 'raw':
      return openRaw(file.path, byteSize);
  }
}
