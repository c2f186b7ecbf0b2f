import type { PhotoScores } from '../model/analysis';
import { signatureOf } from '../likeness/signature';
import { sumOf } from '../work/collections';
import { judgeFaces } from './eyes';
import type { Measurements, PixelMeasurements } from './measurements';

/** Raised whenever the same photo would score differently, so that cached scores are made again. */
export const SCORING_REVISION = 1;

export function score({ preview, pixels, faces, salientBox, featurePrint }: Measurements): PhotoScores {
  const judged = judgeFaces(faces);
  const subject = judged.faces[0]?.box ?? salientBox;
  const light = sumOf(Array.from(pixels.thumbnail), (value) => value / 255) / pixels.thumbnail.length;
  return {
    ...judged,
    sharpness: sharpnessOf(pixels),
    framing: subject ? 1 - Math.abs(subject.x + subject.width / 2 - 0.5) ** 2 : 0.8,
    exposure: Math.min(1, 4 * light, 4 * (1 - light)),
    content: light < 0.02 ? 'nearBlack' : light > 0.98 ? 'blownOut' : 'scene',
    preview,
    featurePrint,
    signature: signatureOf(pixels.thumbnail),
  };
}

function sharpnessOf({ slopes, bends }: PixelMeasurements): number {
  if (slopes.length === 0) return 0.5;
  const byDirection = [0, 1, 2, 3].map((direction) => {
    const tiles = Array.from({ length: slopes.length / 4 }, (_, tile) =>
      Math.log((bends[tile * 4 + direction]! + 0.01) / (slopes[tile * 4 + direction]! + 100)),
    );
    const best = tiles.sort((a, b) => b - a).slice(0, Math.ceil(tiles.length * 0.02));
    return sumOf(best, (value) => value) / best.length;
  });
  return 1 / (1 + 4 * Math.exp(-1.6 * (Math.min(...byDirection) + 1.2)));
}
