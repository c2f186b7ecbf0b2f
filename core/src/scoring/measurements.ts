import type { Box, Preview } from '../model/analysis';
import type { FaceMeasurement } from './faceMeasurement';

export const THUMBNAIL_SIDE = 32;

/** What the pixel pass reports of an upright preview. */
export interface PixelMeasurements {
  /** The whole frame, box-averaged to a square of `THUMBNAIL_SIDE`, three bytes a pixel. */
  thumbnail: ArrayLike<number>;
  /** For each tile and each of four directions, the mean squared difference of a pixel's two neighbours. */
  slopes: ArrayLike<number>;
  /** The same for the second difference. */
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
