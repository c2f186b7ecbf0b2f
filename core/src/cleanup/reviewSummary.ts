import type { Section } from '../model/options';
import type { AssetId } from '../model/photo';
import type { Review, ReviewSet } from '../model/review';
import type { Removal } from '../model/sweep';

export const CERTAINTIES = ['closeCall', 'clear', 'sure'] as const;
export type Certainty = (typeof CERTAINTIES)[number];

/** `sure` is for sets where only identical files would go. */
export function certaintyOf({ items }: ReviewSet): Certainty {
  const reasons = items.flatMap((item) => item.proposal?.reason ?? []);
  if (reasons.includes('closeCall')) return 'closeCall';
  return reasons.length > 0 && reasons.every((reason) => reason === 'identical') ? 'sure' : 'clear';
}

/** The sets to show and count: without what a deletion that failed halfway has already taken. */
export function setsLeft({ sets }: Review, deleted: readonly Removal[]): ReviewSet[] {
  if (deleted.length === 0) return sets;
  const gone = new Set(deleted.map(({ assetId }) => assetId));
  return sets
    .map((set) => ({ ...set, items: set.items.filter(({ assetId }) => !gone.has(assetId)) }))
    .filter(({ items }) => items.length > 0);
}

export function losesEveryPhoto({ isAlone, items }: ReviewSet, marked: ReadonlySet<AssetId>): boolean {
  return !isAlone && items.every((item) => marked.has(item.assetId));
}

export interface Amount {
  count: number;
  bytes: number;
}

export interface ReviewTotals extends Amount {
  isEstimated: boolean;
  /** Every section of the review, in its order. */
  bySection: Map<Section, Amount>;
  setsLosingEveryPhoto: number;
}

export function totalsOf(sets: readonly ReviewSet[], marked: ReadonlySet<AssetId>): ReviewTotals {
  const totals: ReviewTotals = {
    count: 0,
    bytes: 0,
    isEstimated: false,
    bySection: new Map(),
    setsLosingEveryPhoto: 0,
  };
  for (const set of sets) {
    let section = totals.bySection.get(set.section);
    if (!section) totals.bySection.set(set.section, (section = { count: 0, bytes: 0 }));
    for (const item of set.items) {
      if (!marked.has(item.assetId)) continue;
      section.count++;
      section.bytes += item.byteSize;
      totals.count++;
      totals.bytes += item.byteSize;
      totals.isEstimated ||= item.isByteSizeEstimated;
    }
    if (losesEveryPhoto(set, marked)) totals.setsLosingEveryPhoto++;
  }
  return totals;
}
