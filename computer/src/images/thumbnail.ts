import type { Box } from '@photo-cleaner/core/model/analysis';
import type { RgbImage } from '../analyzer/rgbImage';
import type { OpenImage } from './openImage';
import { longerSideOf } from './size';

const SHAPE_TOLERANCE = 0.02;

/** A part of the picture that can be decoded alone. */
export interface Piece extends Box {
  /** As large as it is in the picture at that size, and in the file's own colours. */
  decode(longerSide: number): Promise<RgbImage>;
}

/** The small rendering that a file carries where the picture itself is slow to decode. */
export interface Thumbnail extends RgbImage {
  /** A phone writes about 48, and most programs one. */
  pieces: readonly Piece[];
  /** At the size that `decode` gives, with the picture itself in these of its pieces. */
  enlarged(longerSide: number, pieces: readonly Piece[]): Promise<RgbImage>;
}

export async function usableThumbnail(
  image: OpenImage,
  wantedSide: number,
  leastSide: number,
): Promise<Thumbnail | null> {
  // If the fault is not the thumbnail's alone, decoding the picture meets it too.
  const thumbnail = await image.thumbnail?.(wantedSide).catch(() => null);
  if (!thumbnail || longerSideOf(thumbnail) < leastSide) return null;
  // An editor that crops or turns a picture may leave its old thumbnail behind.
  const stretch = (thumbnail.width * image.size.height) / (thumbnail.height * image.size.width);
  return Math.abs(stretch - 1) <= SHAPE_TOLERANCE ? thumbnail : null;
}
