import { TONES, type PixelMeasurements } from './measurements';
import { curve } from './ramp';

type Histogram = PixelMeasurements['histogram'];

const LEVELS_IN_TONE = 256 / TONES;
const SHADOW_BELOW = 64;
const CLIPPED_FROM = 248;

// Night and snow are dark and bright on purpose, so tones alone never bring a photo down to the failed mark.
// prettier-ignore
const BY_MEAN_GREY = [[0, 0.2], [90, 1], [165, 1], [255, 0.4]] as const;
// prettier-ignore
const BY_CLIPPED_SHARE = [[0.02, 1], [0.6, 0.4]] as const;

export function clippedShare(histogram: Histogram): number {
  return meanOver(histogram, (level) => Number(level >= CLIPPED_FROM));
}

export function shadowShare(histogram: Histogram): number {
  return meanOver(histogram, (level) => Number(level < SHADOW_BELOW));
}

export function meanGrey(histogram: Histogram): number {
  return meanOver(histogram, (level) => level);
}

function meanOver(histogram: Histogram, valueOf: (level: number) => number): number {
  let sum = 0;
  let pixels = 0;
  for (let tone = 0; tone < TONES; tone++) {
    sum += histogram[tone]! * valueOf((tone + 0.5) * LEVELS_IN_TONE);
    pixels += histogram[tone]!;
  }
  return sum / pixels;
}

export function exposureOf(histogram: Histogram): number {
  return curve(meanGrey(histogram), BY_MEAN_GREY) * curve(clippedShare(histogram), BY_CLIPPED_SHARE);
}
