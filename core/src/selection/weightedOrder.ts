import TinyQueue from 'tinyqueue';
import type { JudgedPhoto } from '../model/analysis';
import type { NoveltyTable } from './novelty';

/** Novelty counts against this many picks, so that picking from 100,000 photos is not quadratic. */
const PICKS_COMPARED = 1_000;

interface Contender {
  index: number;
  novelty: number;
  /** How many of the chosen its novelty allows for. */
  comparedWith: number;
  score: number;
}

/**
 * Always the candidate with the highest `quality·(1−w) + novelty·w`. A score only ever falls as photos
 * are chosen, so only the leader's needs bringing up to date.
 */
export function* weightedOrder(
  candidates: readonly JudgedPhoto[],
  table: NoveltyTable,
  w: number,
): Generator<JudgedPhoto> {
  const scoreOf = (index: number, novelty: number): number =>
    candidates[index]!.analysis.quality * (1 - w) + novelty * w;
  const contenders = new TinyQueue<Contender>(
    candidates.map((_, index) => ({ index, novelty: 1, comparedWith: 0, score: scoreOf(index, 1) })),
    (a, b) => b.score - a.score || a.index - b.index,
  );
  const chosen: number[] = [];
  for (let leader = contenders.pop(); leader; leader = contenders.pop()) {
    const novelty = chosen.length > PICKS_COMPARED ? 1 : table.against(leader.index, chosen, leader.comparedWith);
    if (novelty < leader.novelty) {
      contenders.push({
        index: leader.index,
        novelty,
        comparedWith: chosen.length,
        score: scoreOf(leader.index, novelty),
      });
    } else {
      chosen.push(leader.index);
      yield candidates[leader.index]!;
    }
  }
}
