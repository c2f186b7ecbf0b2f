import type { JudgedPhoto } from '../model/analysis';
import type { LookAlikeSet, Shot } from '../model/lookAlikes';
import { inCaptureOrder } from '../model/photo';
import type { Distance } from '../ports';
import { addTo } from '../work/collections';
import { each, sorted, type Work } from '../work/slices';
import { collapseCopies } from './collapseCopies';
import { nearSets, type Shots } from './nearSets';
import { isToldByItsLook } from './retakes';

function byQuality({ original: a }: Shot, { original: b }: Shot): number {
  return b.analysis.quality - a.analysis.quality || inCaptureOrder(a.photo, b.photo);
}

/** The score of a tiny preview is a guess, and no photo is given up for a guess. */
function bestFirst(a: Shot, b: Shot): number {
  const isGuess = a.original.analysis.preview === 'tooSmall';
  if (isGuess === (b.original.analysis.preview === 'tooSmall')) return byQuality(a, b);
  return isGuess ? 1 : -1;
}

/** Puts every photo into exactly one set. Sets come best first, whatever the order of `photos`. */
export function* findSets(photos: readonly JudgedPhoto[], distance: Distance): Work<LookAlikeSet[]> {
  const ranked = yield* sorted(yield* collapseCopies(photos), bestFirst);

  const bursts = new Map<string | null, Shots>();
  yield* each(ranked, (shot) => {
    if (shot.original.photo.burstId !== null) addTo(bursts, shot.original.photo.burstId, shot);
  });

  const sets: LookAlikeSet[] = [];
  const loose: Shot[] = [];
  yield* each(ranked, (shot) => {
    const burst = bursts.get(shot.original.photo.burstId);
    if (burst && burst.length > 1) {
      if (burst[0] === shot) sets.push({ kind: 'burst', shots: burst });
    } else if (isToldByItsLook(shot.original)) loose.push(shot);
    else sets.push({ kind: 'single', shots: [shot] });
  });

  yield* each(yield* nearSets(loose, distance), (shots) =>
    sets.push({ kind: shots.length > 1 ? 'near' : 'single', shots }),
  );
  return yield* sorted(sets, (a, b) => byQuality(a.shots[0], b.shots[0]));
}
