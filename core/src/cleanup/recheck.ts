import type { AssetId, PhotoRef } from '../model/photo';
import type { ReviewItem } from '../model/review';
import type { OpenSweep, Removal } from '../model/sweep';
import type { Ports } from '../ports';
import { markedIds } from './decisions';
import { isWanted, wantedIds } from './keeps';
import { setsLeft } from './reviewSummary';

export type SpareCause = 'gone' | 'favorite' | 'changed' | 'wanted' | 'keeperLost';

export interface Spared {
  assetId: AssetId;
  cause: SpareCause;
}

export interface Recheck {
  removals: Removal[];
  spared: Spared[];
}

/** A keeper may have grown, as marking a favourite can add a sidecar. */
function stillStands(keeper: ReviewItem, photo: PhotoRef | undefined): boolean {
  return photo !== undefined && photo.modifiedAt === keeper.modifiedAt && photo.byteSize >= keeper.byteSize;
}

/** For each marked photo of a set, the photos that the user counts on having in its place. */
function keepersAmong(unmarked: ReviewItem[], sparedIds: ReadonlySet<AssetId>): (item: ReviewItem) => ReviewItem[] {
  const chosen = unmarked.filter(({ assetId }) => !sparedIds.has(assetId));
  const kept = chosen.length > 0 ? chosen : unmarked;
  const keptById = new Map(kept.map((item) => [item.assetId, [item]]));
  return ({ proposal }) => (proposal?.keeperId ? keptById.get(proposal.keeperId) : undefined) ?? kept;
}

/** Reads the library again, and tells which marked photos are still as the user saw them. */
export async function recheck(
  { sweep, review }: OpenSweep,
  ports: Pick<Ports, 'library' | 'storage'>,
): Promise<Recheck> {
  const marked = markedIds(sweep);
  const sparedIds = new Set(sweep.sparedIds);
  const sets = setsLeft(review, sweep.deleted).filter((set) => set.items.some((item) => marked.has(item.assetId)));
  const wanted = await wantedIds(ports.storage, sweep.id);
  const photos = await ports.library.read(sets.flatMap((set) => set.items.map((item) => item.assetId)));
  const current = new Map(photos.map((photo) => [photo.assetId, photo]));

  function causeToSpare(item: ReviewItem, photo: PhotoRef, keepers: ReviewItem[]): SpareCause | null {
    if (photo.isFavorite) return 'favorite';
    if (photo.modifiedAt !== item.modifiedAt || photo.byteSize !== item.byteSize || !photo.canDelete) return 'changed';
    if (item.proposal && isWanted(photo, wanted)) return 'wanted';
    return keepers.every((keeper) => stillStands(keeper, current.get(keeper.assetId))) ? null : 'keeperLost';
  }

  const result: Recheck = { removals: [], spared: [] };
  for (const set of sets) {
    const keepersOf = keepersAmong(
      set.items.filter(({ assetId }) => !marked.has(assetId)),
      sparedIds,
    );
    for (const item of set.items.filter(({ assetId }) => marked.has(assetId))) {
      const { assetId } = item;
      const photo = current.get(assetId);
      const keepers = keepersOf(item);
      const cause = photo && causeToSpare(item, photo, keepers);
      if (!photo || cause) {
        result.spared.push({ assetId, cause: cause ?? 'gone' });
        continue;
      }
      const keeper = keepers[0] && current.get(keepers[0].assetId);
      result.removals.push({
        assetId,
        fileName: photo.fileName,
        byteSize: photo.byteSize,
        section: set.section,
        keeperId: keeper?.assetId ?? null,
        albumIds: keeper ? photo.albumIds.filter((albumId) => !keeper.albumIds.includes(albumId)) : [],
      });
    }
  }
  return result;
}
