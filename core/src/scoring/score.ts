import { signatureOf } from '../likeness/signature';
import type { PhotoScores } from '../model/analysis';
import { contentOf } from './content';
import { exposureOf } from './exposure';
import { judgeFaces } from './eyes';
import { framingOf } from './framing';
import type { Measurements } from './measurements';
import { sharpnessOf } from './sharpness';
import { tilesOf } from './tiles';

/** Raised whenever the same photo would score differently, so that cached scores are made again. */
export const SCORING_REVISION = 6;

export function score({ preview, pixels, faces: measuredFaces, salientBox, featurePrint }: Measurements): PhotoScores {
  const tiles = tilesOf(pixels);
  const { eyesOpen, faces } = judgeFaces(measuredFaces);
  const content = faces.length > 0 ? 'scene' : contentOf(pixels, tiles);
  return {
    sharpness: sharpnessOf(pixels, tiles, faces),
    eyesOpen,
    framing: framingOf(faces, salientBox),
    exposure: content === 'nearBlack' || content === 'blownOut' ? 0 : exposureOf(pixels.histogram),
    content,
    preview,
    faces,
    featurePrint,
    signature: signatureOf(pixels.thumbnail),
  };
}
