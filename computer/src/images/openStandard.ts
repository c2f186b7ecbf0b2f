import type { Metadata, SharpOptions } from 'sharp';
import { checkPixels, MAX_MEGAPIXELS } from './limits';
import { loadSharp } from './loadSharp';
import type { OpenImage } from './openImage';
import { toRgb } from './pixels';
import { fitted } from './size';
import { decoding } from './unreadableImage';

// By default sharp also fails on warnings, which the sound JPEGs of many cameras raise.
const READING: SharpOptions = { failOn: 'error', autoOrient: true, limitInputPixels: MAX_MEGAPIXELS * 1e6 };

export async function readHeader(path: string, embedded?: Buffer): Promise<Metadata> {
  const sharp = await loadSharp();
  const header = await decoding(path, () =>
    sharp(embedded ?? path, { ...READING, limitInputPixels: false }).metadata(),
  );
  checkPixels(header);
  return header;
}

/** Opens the file at `path`, or a picture that is `embedded` in it. */
export async function openStandard(path: string, embedded?: Buffer): Promise<OpenImage & { pages: number }> {
  const sharp = await loadSharp();
  const { autoOrient: size, pages = 1 } = await readHeader(path, embedded);
  return {
    size,
    pages,
    decode: (longerSide) =>
      decoding(path, () =>
        toRgb(sharp(embedded ?? path, READING).resize({ ...fitted(size, longerSide), fit: 'fill' })),
      ),
  };
}
