import type { AssetId } from '../model/photo';
import type { ReviewItem, ReviewSet } from '../model/review';
import type { CleanupSweep, Decisions } from '../model/sweep';

export type Verdict = 'keep' | 'delete';

/** The photos that would go if the user confirmed now. */
export function markedIds(sweep: CleanupSweep): Set<AssetId> {
  const marked = new Set(sweep.proposedIds);
  for (const id of sweep.userDeletedIds) marked.add(id);
  for (const id of sweep.userKeptIds) marked.delete(id);
  for (const id of sweep.sparedIds) marked.delete(id);
  for (const { assetId } of sweep.deleted) marked.delete(assetId);
  return marked;
}

/** Also how a choice is undone. Only a sweep under review takes decisions: a confirmed list stands. */
export function withDecisions(sweep: CleanupSweep, { userKeptIds, userDeletedIds }: Decisions): CleanupSweep {
  return sweep.state === 'reviewing' ? { ...sweep, userKeptIds, userDeletedIds } : sweep;
}

export function decide(sweep: CleanupSweep, items: readonly ReviewItem[], verdict: Verdict): CleanupSweep {
  const kept = new Set(sweep.userKeptIds);
  const deleted = new Set(sweep.userDeletedIds);
  for (const { assetId, lock, proposal } of items) {
    if (lock) continue;
    const overrides = proposal ? kept : deleted;
    if (verdict === (proposal ? 'keep' : 'delete')) overrides.add(assetId);
    else overrides.delete(assetId);
  }
  return withDecisions(sweep, { userKeptIds: [...kept], userDeletedIds: [...deleted] });
}

/** The best photo of the set that stays. */
export function keeperOf({ items }: ReviewSet, marked: ReadonlySet<AssetId>): ReviewItem | undefined {
  return items.find((item) => !marked.has(item.assetId));
}

/** Keeps this photo in place of the set's keeper. */
export function makeKeeper(sweep: CleanupSweep, set: ReviewSet, item: ReviewItem): CleanupSweep {
  const former = keeperOf(set, markedIds(sweep));
  return decide(former ? decide(sweep, [former], 'delete') : sweep, [item], 'keep');
}
