import type { JudgedPhoto } from '../model/analysis';
import { noveltyAt, WHOLLY_NEW, type Nearness, type NoveltyTable } from './novelty';

/** Novelty counts against this many picks, so that picking from 100,000 photos is not quadratic. */
const PICKS_COMPARED = 1_000;

interface Contender extends Nearness {
  weightedQuality: number;
  /** Too high while there are chosen photos that it has not been compared with. */
  score: number;
}

/**
 * Always the candidate with the highest `quality·(1−w) + novelty·w`, of candidates given best first. A score only
 * ever falls as photos are chosen, so a candidate is compared no further than it takes to fall behind the leader.
 */
export function* weightedOrder(
  candidates: readonly JudgedPhoto[],
  table: NoveltyTable,
  w: number,
): Generator<JudgedPhoto> {
  const contenders = candidates.map(({ analysis }, index): Contender => {
    const weightedQuality = analysis.quality * (1 - w);
    return { index, squares: WHOLLY_NEW, comparedWith: 0, weightedQuality, score: weightedQuality + w };
  });
  const chosen: number[] = [];

  function placeOfLeader(): number {
    let leader = 0;
    let best = -Infinity;
    for (let place = 0, end = contenders.length; place < end; place++) {
      const contender = contenders[place]!;
      if (contender.score <= best) {
        // Even wholly new, it could not lead, and no later one is better.
        if (contender.comparedWith === 0) break;
        continue;
      }
      while (contender.score > best && table.findNearer(contender, chosen)) {
        contender.score = contender.weightedQuality + noveltyAt(contender.squares) * w;
      }
      if (contender.score > best) {
        leader = place;
        best = contender.score;
      }
    }
    return leader;
  }

  while (contenders.length > 0 && chosen.length <= PICKS_COMPARED) {
    const { index } = contenders.splice(placeOfLeader(), 1)[0]!;
    chosen.push(index);
    yield candidates[index]!;
  }
  contenders.sort((a, b) => b.score - a.score || a.index - b.index);
  for (const { index } of contenders) yield candidates[index]!;
}
