import type { AssetId, PhotoRef } from '../model/photo';
import type { Storage } from '../ports';
import { storedSelections, storedSweeps } from '../storage/userData';
import { isFinished } from './sweepStates';

async function idsInSelections(storage: Storage): Promise<AssetId[]> {
  return (await storedSelections(storage).all()).flatMap(({ resultIds, pinnedIn }) => [...resultIds, ...pinnedIn]);
}

/** The photos that the user has shown that they want, outside the sweep at hand. */
export async function wantedIds(storage: Storage, sweepId?: string): Promise<Set<AssetId>> {
  const kept = (await storedSweeps(storage).all()).flatMap(({ id, userKeptIds }) =>
    id === sweepId ? [] : userKeptIds,
  );
  return new Set([...kept, ...(await idsInSelections(storage))]);
}

/** The photos that others were deleted for. */
export async function formerKeeperIds(storage: Storage): Promise<Set<AssetId>> {
  const sweeps = await storedSweeps(storage).all();
  return new Set(sweeps.flatMap(({ deleted }) => deleted.flatMap(({ keeperId }) => keeperId ?? [])));
}

export function isWanted(photo: PhotoRef, ids: ReadonlySet<AssetId>): boolean {
  return photo.isWanted === true || ids.has(photo.assetId);
}

/** Lets photos kept in earlier sweeps be proposed again. */
export async function forgetKeeps(storage: Storage): Promise<void> {
  const sweeps = storedSweeps(storage);
  for (const sweep of await sweeps.all()) {
    if (isFinished(sweep) && sweep.userKeptIds.length > 0) await sweeps.put(sweep.id, { ...sweep, userKeptIds: [] });
  }
}
