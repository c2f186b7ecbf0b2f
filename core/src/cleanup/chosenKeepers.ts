import type { AssetId } from '../model/photo';
import type { ReviewItem, ReviewSet } from '../model/review';
import { keeperOf } from './decisions';

/** By set, the frame that the user made the keeper, which need not be the best one that stays. */
export type KeeperIds = Readonly<Record<string, AssetId | undefined>>;

interface Choices {
  marked: ReadonlySet<AssetId>;
  keeperIds: KeeperIds;
}

/** The user's keeper outranks the rest of its set. */
export function withKeeperFirst(set: ReviewSet, keeperIds: KeeperIds): ReviewSet {
  const chosen = set.items.find(({ assetId }) => assetId === keeperIds[set.id]);
  return chosen ? { ...set, items: [chosen, ...set.items.filter((item) => item !== chosen)] } : set;
}

export function keeperIn(set: ReviewSet, { marked, keeperIds }: Choices): ReviewItem | undefined {
  return keeperOf(withKeeperFirst(set, keeperIds), marked);
}

/** The set's proposals, but for one that has become its keeper. */
export function proposalsButTheKeeper(set: ReviewSet, choices: Choices): ReviewItem[] {
  const keeper = set.isAlone ? undefined : keeperIn(set, choices);
  return set.items.filter((item) => item.proposal && item !== keeper);
}
