import type { PhotoScores } from '@photo-cleaner/core/model/analysis';
import { isThumbnailEnough, seemsFlawed, SPOT_CHECKS } from '@photo-cleaner/core/scoring/glance';
import { score } from '@photo-cleaner/core/scoring/score';
import { fromRgb, toRgb } from '../../images/pixels';
import type { Thumbnail } from '../../images/thumbnail';
import { measureFaces } from '../faces/measureFaces';
import { measureScene } from '../measureScene';
import { glanceAtFaces } from './glanceAtFaces';
import { spotChecked, spotsIn } from './spotCheck';

/** libheif, with which most programs write HEIC, makes thumbnails by dropping pixels, which makes blur look crisp. */
const SOFTENING = { sigma: 0.5, minAmplitude: 0.01, precision: 'float' } as const;

async function fromThumbnailAlone(thumbnail: Thumbnail): Promise<PhotoScores | null> {
  const scene = measureScene(await toRgb((await fromRgb(thumbnail)).blur(SOFTENING)));
  const scores = score({ ...scene, preview: 'glance', faces: await measureFaces(thumbnail, async () => thumbnail) });
  return isThumbnailEnough(scores) ? scores : null;
}

async function fromSpotChecks(thumbnail: Thumbnail): Promise<PhotoScores | null> {
  const scene = { ...measureScene(thumbnail), preview: 'glance' } as const;
  if (seemsFlawed(score({ ...scene, faces: [] }))) return null;
  const faces = await glanceAtFaces(thumbnail);
  const bestSpots = spotsIn(scene.pixels, thumbnail.pieces);
  for (const { spots, surelySharp } of SPOT_CHECKS.filter(({ spots }) => spots <= bestSpots.length)) {
    const scores = score({
      ...scene,
      faces,
      pixels: await spotChecked(scene.pixels, thumbnail, bestSpots.slice(0, spots)),
    });
    if (seemsFlawed(scores)) break;
    if (scores.sharpness >= surelySharp) return scores;
  }
  return null;
}

/** Null where the photo may be flawed, and has to be decoded in full. */
export function glanceAt(thumbnail: Thumbnail): Promise<PhotoScores | null> {
  return thumbnail.pieces.length > 1 ? fromSpotChecks(thumbnail) : fromThumbnailAlone(thumbnail);
}
