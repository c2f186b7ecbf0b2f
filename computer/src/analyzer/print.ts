import { printFrom } from '@photo-cleaner/core/likeness/distance';
import { meanOf, toSquare } from '@photo-cleaner/core/likeness/pixels';
import { FEATURE_SIDE, outlineOf, paletteOf, textureOf } from './printFeatures';
import type { RgbImage } from './rgbImage';

/** Brings a typical retake to about 0.35, and unrelated scenes to 0.7 or more. */
const SCALE = 0.6;

/** A colour photo fills about 700 bins of the palette, and a black and white one 70. */
const PLAINNESS = { perBin: 55, most: 0.6 };

export function printOf({ data, width, height }: RgbImage): Int8Array {
  const square = toSquare(data, width, height, FEATURE_SIDE);
  const palette = paletteOf(square);
  const filledBins = (meanOf(palette) * palette.length) ** 2;
  const plainness = Math.min(PLAINNESS.most, PLAINNESS.perBin / filledBins);
  return printFrom([palette, outlineOf(square), textureOf(square)], { scale: SCALE, plainness });
}
