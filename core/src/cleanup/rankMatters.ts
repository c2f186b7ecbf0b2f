import type { LookAlikeSet } from '../model/lookAlikes';
import { flawOf, type Criteria } from './flaws';
import { KEEP_COUNT } from './proposals';

/** A closer look at a photo that passed at a glance takes less than this from its quality. */
const SAFE_LEAD = 0.25;

/** Whether a closer look at a set's shots could change which of them go, or for which keeper. */
export function doesRankMatter({ kind, shots }: LookAlikeSet, criteria: Criteria): boolean {
  if (shots.length > KEEP_COUNT[criteria.strictness] && criteria.categories.some((name) => name === kind)) return true;
  if (!shots.some(({ original }) => flawOf(original, criteria))) return false;
  const [best, next] = shots;
  return next !== undefined && best.original.analysis.quality - next.original.analysis.quality < SAFE_LEAD;
}
