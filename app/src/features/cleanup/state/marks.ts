import { markedIds } from '@photo-cleaner/core/cleanup/decisions';
import { setsLeft, totalsOf, type ReviewTotals } from '@photo-cleaner/core/cleanup/reviewSummary';
import type { AssetId } from '@photo-cleaner/core/model/photo';
import type { Review, ReviewItem, ReviewSet } from '@photo-cleaner/core/model/review';
import type { OpenSweep, Removal } from '@photo-cleaner/core/model/sweep';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { CleanupState } from './cleanupState';

export interface Place {
  set: ReviewSet;
  item: ReviewItem;
}

/** What stays the same from tap to tap. */
interface Contents {
  sets: readonly ReviewSet[];
  places: ReadonlyMap<AssetId, Place>;
}

/** A review as it stands. */
export interface Marks extends OpenSweep, Contents, Pick<CleanupState, 'keeperIds' | 'trail'> {
  marked: ReadonlySet<AssetId>;
  spared: ReadonlySet<AssetId>;
  totals: ReviewTotals;
}

const contentsOf = weakMapMemoize((review: Review, deleted: readonly Removal[]): Contents => {
  const sets = setsLeft(review, deleted);
  const places = new Map<AssetId, Place>();
  for (const set of sets) for (const item of set.items) places.set(item.assetId, { set, item });
  return { sets, places };
});

export const marksOf: (cleanup: CleanupState) => Marks | null = createSelector(
  ({ open }: CleanupState) => open,
  ({ keeperIds }: CleanupState) => keeperIds,
  ({ trail }: CleanupState) => trail,
  (open, keeperIds, trail) => {
    if (!open) return null;
    const contents = contentsOf(open.review, open.sweep.deleted);
    const marked = markedIds(open.sweep);
    const spared = new Set(open.sweep.sparedIds);
    return { ...open, ...contents, keeperIds, trail, marked, spared, totals: totalsOf(contents.sets, marked) };
  },
);
