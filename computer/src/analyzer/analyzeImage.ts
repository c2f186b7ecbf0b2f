import type { PhotoScores } from '@photo-cleaner/core/model/analysis';
import type { Look } from '@photo-cleaner/core/ports';
import { score } from '@photo-cleaner/core/scoring/score';
import type { OpenImage } from '../images/openImage';
import { longerSideOf } from '../images/size';
import { usableThumbnail } from '../images/thumbnail';
import { measureFaces } from './faces/measureFaces';
import { glanceAt } from './glance/glanceAt';
import { measureScene } from './measureScene';
import { PREVIEW_SIDE } from './pixelPass';

const SMALLEST_JUDGED_SIDE = 320;

export async function analyzeImage(image: OpenImage, look: Look): Promise<PhotoScores> {
  const thumbnail = look === 'quick' ? await usableThumbnail(image, PREVIEW_SIDE, SMALLEST_JUDGED_SIDE) : null;
  const glance = thumbnail && (await glanceAt(thumbnail));
  if (glance) return glance;
  const preview = await image.decode(PREVIEW_SIDE);
  // An old RAW file may hold only a postage stamp of its picture.
  const isTooSmall = longerSideOf(preview) < Math.min(SMALLEST_JUDGED_SIDE, longerSideOf(image.size));
  const faces = await measureFaces(preview, image.decode);
  return score({ ...measureScene(preview), preview: isTooSmall ? 'tooSmall' : 'full', faces });
}
