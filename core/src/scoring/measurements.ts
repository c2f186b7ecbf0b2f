import type { Box, Preview } from '../model/analysis';
import type { FaceMeasurement } from './faceMeasurement';

export const THUMBNAIL_SIDE = 32;
/** The longer side of the preview that sharpness is judged at. A smaller picture is measured as it is. */
export const PREVIEW_SIDE = 512;
export const TONES = 64;
/** From a pixel to its neighbours, as [right, down]: four directions one pixel away, then eight two pixels away. */
// prettier-ignore
export const STEPS = [
  [1, 0], [1, 1], [0, 1], [-1, 1],
  [2, 0], [2, 1], [2, 2], [1, 2], [0, 2], [-1, 2], [-2, 2], [-2, 1],
] as const;
export const NEAR_STEPS = 4;

/** What the pixel pass reports of an upright preview. */
export interface PixelMeasurements {
  /** The whole frame, box-averaged to a square of `THUMBNAIL_SIDE`, three bytes a pixel. */
  thumbnail: ArrayLike<number>;
  longerSide: number;
  /** How many pixels fall in each of `TONES` equal steps from black to white. */
  histogram: ArrayLike<number>;
  /** The frame is cut into near-square tiles, which the arrays below list row after row. */
  columns: number;
  rows: number;
  /** Each tile's greys, from 0 to 255. */
  darkest: ArrayLike<number>;
  medians: ArrayLike<number>;
  brightest: ArrayLike<number>;
  /** By tile, then by step: the largest |a − b|, where a and b are the greys a step either side of a pixel. */
  slopes: ArrayLike<number>;
  /** In the same order: the largest |a + b − 2c|, where c is the pixel's own grey. */
  bends: ArrayLike<number>;
}

/** What a platform measures. Core alone turns it into scores. */
export interface Measurements {
  preview: Preview;
  pixels: PixelMeasurements;
  faces: readonly FaceMeasurement[];
  salientBox: Box | null;
  featurePrint: Int8Array;
}
