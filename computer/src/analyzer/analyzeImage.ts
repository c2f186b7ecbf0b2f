import type { PhotoScores, Preview } from '@photo-cleaner/core/model/analysis';
import type { Look } from '@photo-cleaner/core/ports';
import { isGlanceEnough } from '@photo-cleaner/core/scoring/glance';
import { score } from '@photo-cleaner/core/scoring/score';
import type { OpenImage } from '../images/openImage';
import { longerSideOf } from '../images/size';
import { measureFaces } from './faces/measureFaces';
import { measurePixels, PREVIEW_SIDE } from './pixelPass';
import { printOf } from './print';
import type { RgbImage } from './rgbImage';
import { salientBoxOf } from './saliency';

const SMALLEST_GLANCE_SIDE = 320;
const SHAPE_TOLERANCE = 0.02;

async function scoresOf(image: RgbImage, preview: Preview, closer: OpenImage['decode']): Promise<PhotoScores> {
  const pixels = measurePixels(image);
  const faces = await measureFaces(image, closer);
  return score({ preview, pixels, faces, salientBox: salientBoxOf(pixels), featurePrint: printOf(image) });
}

export async function usableThumbnail(
  image: OpenImage,
  wantedSide: number,
  leastSide: number,
): Promise<RgbImage | null> {
  // If the fault is not the thumbnail's alone, decoding the picture meets it too.
  const thumbnail = await image.thumbnail?.(wantedSide).catch(() => null);
  if (!thumbnail || longerSideOf(thumbnail) < leastSide) return null;
  // An editor that crops or turns a picture may leave its old thumbnail behind.
  const stretch = (thumbnail.width * image.size.height) / (thumbnail.height * image.size.width);
  return Math.abs(stretch - 1) <= SHAPE_TOLERANCE ? thumbnail : null;
}

async function glanceAt(image: OpenImage): Promise<PhotoScores | null> {
  const thumbnail = await usableThumbnail(image, PREVIEW_SIDE, SMALLEST_GLANCE_SIDE);
  if (!thumbnail) return null;
  const scores = await scoresOf(thumbnail, 'glance', async () => thumbnail);
  return isGlanceEnough(scores) ? scores : null;
}

export async function analyzeImage(image: OpenImage, look: Look): Promise<PhotoScores> {
  const glance = look === 'quick' ? await glanceAt(image) : null;
  if (glance) return glance;
  const preview = await image.decode(PREVIEW_SIDE);
  // An old RAW file may hold only a postage stamp of its picture.
  const isTooSmall = longerSideOf(preview) < Math.min(SMALLEST_GLANCE_SIDE, longerSideOf(image.size));
  return scoresOf(preview, isTooSmall ? 'tooSmall' : 'full', image.decode);
}
