import type { AssetId, PhotoRef } from './photo';

/** Fractions of the displayed frame, from its top left corner. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Face {
  box: Box;
  /** Null where the eyes cannot be judged. */
  eyesOpen: number | null;
}

/** What the frame holds. The last three are failed photos; a `blank` or a `page` is not. */
export const CONTENTS = ['scene', 'page', 'blank', 'nearBlack', 'blownOut', 'pocket'] as const;
export type Content = (typeof CONTENTS)[number];

/**
 * What the scores rest on. A `glance` is at an embedded thumbnail, and a closer look can be had;
 * `tooSmall` is all that the device holds of a cloud photo.
 */
export const PREVIEWS = ['full', 'glance', 'tooSmall'] as const;
export type Preview = (typeof PREVIEWS)[number];

export interface Likeness {
  featurePrint: Int8Array;
  /** A tiny rendering of the picture, to tell copies and to check retakes. */
  signature: Uint8Array;
}

/** Scores run from 0 to 1. */
export interface PhotoScores extends Likeness {
  sharpness: number;
  /** Null where there is no face whose eyes can be judged. */
  eyesOpen: number | null;
  framing: number;
  exposure: number;
  content: Content;
  preview: Preview;
  /** The main faces. */
  faces: readonly Face[];
}

export interface PhotoAnalysis extends PhotoScores {
  assetId: AssetId;
  /** Only photos of equal byte size are hashed. Null never equals null. */
  contentHash: string | null;
  quality: number;
  failed: boolean;
  analyzedAt: number;
  modifiedAt: number;
}

export interface JudgedPhoto {
  photo: PhotoRef;
  analysis: PhotoAnalysis;
}
