import { readRange } from '../../library/metadata/readRange';
import { checkPixels } from '../limits';
import type { OpenImage } from '../openImage';
import { openStandard } from '../openStandard';
import { largestOf, longerSideOf, pixelsIn, type Size } from '../size';
import { TAG } from '../tiffTags';
import { UnreadableImage } from '../unreadableImage';
import { withExif } from '../writeTiff';
import { type EmbeddedJpeg, embeddedJpegsIn } from './embeddedJpegs';
import { type RawHeader, rawHeaderIn } from './rawHeader';

const HEAD_BYTES = 2 ** 18;
const AMPLE_PREVIEW_SIDE = 1400;
const MOST_JPEG_BYTES_A_PIXEL = 2;

/** Most cameras put a large preview near the start, which spares reading the sensor data. */
async function survey(path: string, byteSize: number): Promise<{ header: RawHeader | null; jpeg?: EmbeddedJpeg }> {
  for (let length = HEAD_BYTES; ; length *= 8) {
    const head = await readRange(path, 0, Math.min(length, byteSize));
    const jpeg = largestOf(embeddedJpegsIn(head));
    const isAmple = jpeg && longerSideOf(jpeg) >= AMPLE_PREVIEW_SIDE;
    if (isAmple || length >= byteSize) return { header: rawHeaderIn(head), jpeg };
  }
}

function turned({ width, height }: Size, orientation: number): Size {
  return orientation >= 5 ? { width: height, height: width } : { width, height };
}

/** A RAW is seen through the preview that its camera rendered. */
export async function openRaw(path: string, byteSize: number): Promise<OpenImage> {
  const { header, jpeg } = await survey(path, byteSize);
  if (!jpeg) {
    if (!header?.startsWithRgb) throw new UnreadableImage('This RAW file holds no preview that can be read.');
    return { ...(await openStandard(path)), size: turned(header.size, header.orientation) };
  }
  checkPixels(jpeg);

  const openPreview = async (length: number): Promise<OpenImage> => {
    const bytes = await readRange(path, jpeg.start, Math.min(length, byteSize - jpeg.start));
    return openStandard(
      path,
      header ? withExif(bytes, { [TAG.orientation]: { shorts: [header.orientation] } }) : bytes,
    );
  };
  return {
    size: header ? turned(largestOf([header.size, jpeg])!, header.orientation) : (await openPreview(HEAD_BYTES)).size,
    decode: async (longerSide) =>
      (await openPreview(HEAD_BYTES + pixelsIn(jpeg) * MOST_JPEG_BYTES_A_PIXEL)).decode(longerSide),
  };
}
