import type { Shot } from '../model/lookAlikes';
import { each, type Work } from '../work/slices';

/** A shot with all that ranking reads of it in one place, which makes sorting a large library several times faster. */
export interface Entrant {
  shot: Shot;
  time: number;
  /** Its place in capture order, which breaks ties. */
  order: number;
  quality: number;
  isQualityAGuess: boolean;
}

export function* entrantsOf(timeline: readonly Shot[]): Work<Entrant[]> {
  const entrants: Entrant[] = [];
  yield* each(timeline, (shot, order) => {
    const { photo, analysis } = shot.original;
    const isQualityAGuess = analysis.preview === 'tooSmall';
    entrants.push({ shot, time: photo.createdAt, order, quality: analysis.quality, isQualityAGuess });
  });
  return entrants;
}

/** No photo is given up for one whose score is a guess. */
export function bestFirst(a: Entrant, b: Entrant): number {
  if (a.isQualityAGuess === b.isQualityAGuess) return b.quality - a.quality || a.order - b.order;
  return a.isQualityAGuess ? 1 : -1;
}
