import type { Sharp } from 'sharp';
import type { RgbImage } from '../analyzer/rgbImage';
import { loadSharp } from './loadSharp';
import type { Size } from './size';

export async function toRgb(pipeline: Sharp): Promise<RgbImage> {
  const { data, info } = await pipeline
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  if (info.channels !== 3) throw new Error(`The picture has ${info.channels} channels.`);
  return { data, width: info.width, height: info.height };
}

export async function fromRgb({ data, width, height }: RgbImage): Promise<Sharp> {
  const sharp = await loadSharp();
  return sharp(data, { raw: { width, height, channels: 3 }, limitInputPixels: false });
}

export async function resized(image: RgbImage, { width, height }: Size): Promise<RgbImage> {
  if (image.width === width && image.height === height) return image;
  return toRgb((await fromRgb(image)).resize(width, height, { fit: 'fill' }));
}
