import type { RgbImage } from '../../analyzer/rgbImage';
import { loadSharp } from '../loadSharp';
import { fromRgb, toRgb } from '../pixels';
import { PHOTOMETRIC_RGB, TAG } from '../tiffTags';
import { writeTiff } from '../writeTiff';

export async function displayP3Profile(): Promise<Buffer | undefined> {
  const sharp = await loadSharp();
  const pixel = await fromRgb({ data: new Uint8Array(3), width: 1, height: 1 });
  return (await sharp(await pixel.withIccProfile('p3').jpeg().toBuffer()).metadata()).icc;
}

/** libheif leaves colours as the camera wrote them, and a HEIC must match the JPEG that was exported from it. */
export async function toSrgb({ data, width, height }: RgbImage, profile: Buffer): Promise<RgbImage> {
  const sharp = await loadSharp();
  const tiff = writeTiff({
    [TAG.width]: { long: width },
    [TAG.height]: { long: height },
    [TAG.bitsPerSample]: { shorts: [8, 8, 8] },
    [TAG.photometric]: { shorts: [PHOTOMETRIC_RGB] },
    [TAG.stripOffsets]: { offsetOf: Buffer.from(data.buffer, data.byteOffset, data.length) },
    [TAG.samplesPerPixel]: { shorts: [3] },
    [TAG.stripByteCounts]: { long: data.length },
    [TAG.iccProfile]: profile,
  });
  return toRgb(sharp(tiff, { failOn: 'error' }));
}
