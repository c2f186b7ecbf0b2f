import type { Measurements } from '@photo-cleaner/core/scoring/measurements';
import { measurePixels } from './pixelPass';
import { printOf } from './print';
import type { RgbImage } from './rgbImage';
import { salientBoxOf } from './saliency';

export function measureScene(image: RgbImage): Omit<Measurements, 'preview' | 'faces'> {
  const pixels = measurePixels(image);
  return { pixels, salientBox: salientBoxOf(pixels), featurePrint: printOf(image) };
}
