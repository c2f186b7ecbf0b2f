import { NEAR_DISTANCE } from '../likeness/distance';
import type { JudgedPhoto } from '../model/analysis';
import { hasSubtype } from '../model/photo';
import type { Distance } from '../ports';

export const NEAR_MS = 10 * 60_000;

/** Screenshots, pages and dark or blank frames look alike while holding different things. */
export function isToldByItsLook({ photo, analysis }: JudgedPhoto): boolean {
  return analysis.content === 'scene' && !hasSubtype(photo, 'screenshot');
}

/** What holds between the best of a near set and each of its other shots. */
export function areRetakes(a: JudgedPhoto, b: JudgedPhoto, distance: Distance): boolean {
  return (
    Math.abs(a.photo.createdAt - b.photo.createdAt) <= NEAR_MS &&
    isToldByItsLook(a) &&
    isToldByItsLook(b) &&
    distance(a.analysis, b.analysis) < NEAR_DISTANCE
  );
}
