import type { JudgedPhoto } from './analysis';

/** One press of the shutter, with every exact or re-saved copy of it. */
export interface Shot {
  /** The file that carries the most. */
  original: JudgedPhoto;
  /** Ranked by what they carry. Each is directly a copy of the original. */
  copies: readonly JudgedPhoto[];
}

/** Every judged photo is in exactly one set. */
export interface LookAlikeSet {
  kind: 'single' | 'burst' | 'near';
  /** Best first. A `single` holds one shot, the others at least two. */
  shots: readonly [Shot, ...Shot[]];
}

/** Best first, each shot followed by its copies. */
export function photosIn(set: LookAlikeSet): JudgedPhoto[] {
  return set.shots.flatMap((shot) => [shot.original, ...shot.copies]);
}
