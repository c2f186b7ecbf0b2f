import type { JudgedPhoto } from '../model/analysis';
import type { LookAlikeSet, Shot } from '../model/lookAlikes';
import { inCaptureOrder } from '../model/photo';
import type { Distance } from '../ports';
import { addTo } from '../work/collections';
import { each, sorted, type Work } from '../work/slices';
import { collapseCopies } from './collapseCopies';
import { canBeARetake, nearSets } from './nearSets';
import { bestFirst, entrantsOf, type Entrant } from './shotRank';

const burstIdOf = ({ shot }: Entrant): string | null => shot.original.photo.burstId;

/** Puts every photo into exactly one set. The order of `photos` does not matter. */
export function* findSets(photos: readonly JudgedPhoto[], distance: Distance): Work<LookAlikeSet[]> {
  const timeline = yield* sorted(photos, (a, b) => inCaptureOrder(a.photo, b.photo));
  const entrants = yield* entrantsOf(yield* collapseCopies(timeline));

  const sets: LookAlikeSet[] = [];
  const addSet = (kind: LookAlikeSet['kind'], ranked: readonly Entrant[]): void => {
    sets.push({ kind, shots: ranked.map(({ shot }) => shot) as [Shot, ...Shot[]] });
  };

  const bursts = new Map<string | null, Entrant[]>();
  yield* each(entrants, (entrant) => {
    if (burstIdOf(entrant) !== null) addTo(bursts, burstIdOf(entrant), entrant);
  });
  for (const [burstId, frames] of bursts) {
    // The one frame left of a burst is a photo like any other.
    if (frames.length === 1) bursts.delete(burstId);
    else addSet('burst', yield* sorted(frames, bestFirst));
  }

  const comparable: Entrant[] = [];
  yield* each(entrants, (entrant) => {
    if (bursts.has(burstIdOf(entrant))) return;
    if (canBeARetake(entrant.shot.original)) comparable.push(entrant);
    else addSet('single', [entrant]);
  });
  yield* each(yield* nearSets(comparable, distance), (ranked) => addSet(ranked.length > 1 ? 'near' : 'single', ranked));
  return sets;
}
