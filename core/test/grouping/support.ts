import { findSets } from '../../src/grouping/findSets';
import { printDistance } from '../../src/likeness/distance';
import { signatureOf } from '../../src/likeness/signature';
import type { JudgedPhoto } from '../../src/model/analysis';
import type { LookAlikeSet } from '../../src/model/lookAlikes';
import type { Distance } from '../../src/ports';
import { THUMBNAIL_SIDE } from '../../src/scoring/measurements';
import { atOnce } from '../../src/work/slices';

export const byPrint: Distance = (a, b) => printDistance(a.featurePrint, b.featurePrint);

export const setsOf = (photos: JudgedPhoto[], distance = byPrint) => atOnce(findSets(photos, distance));

const qualityOf = ({ shots }: LookAlikeSet) => shots[0].original.analysis.quality;

/** Each set as "a=b c": sets and shots best first, each shot followed by its copies. */
export const outline = (...photos: JudgedPhoto[]) =>
  setsOf(photos)
    .sort((a, b) => qualityOf(b) - qualityOf(a))
    .map(({ shots }) =>
      shots.map(({ original, copies }) => [original, ...copies].map(({ photo }) => photo.assetId).join('=')).join(' '),
    );

/** Values from 0 to 1 that are the same for one seed and unrelated for two. */
export function noise(seed: number, length: number) {
  return Array.from({ length }, (_, i) => Math.abs(Math.sin(seed * 7919 + i * i) * 1e4) % 1);
}

export const signatureOfPicture = (seed: number) =>
  signatureOf(noise(seed, 3 * THUMBNAIL_SIDE ** 2).map((value) => 255 * value));
