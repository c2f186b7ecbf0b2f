import type { CleanupSweep, OpenSweep } from '../model/sweep';
import type { Storage } from '../ports';
import { changeSettings, readSettings, storedReviews, storedSweeps } from '../storage/userData';
import { isFinished, moveTo } from './sweepStates';

/** The time of the listing counts, so that a photo taken during the review is new next time. */
async function markSwept({ listedAt }: CleanupSweep, storage: Storage): Promise<void> {
  const { lastSweepAt } = await readSettings(storage);
  await changeSettings(storage, { lastSweepAt: Math.max(listedAt, lastSweepAt ?? listedAt) });
}

/** Stores a sweep as it stands. A finished one sheds what only its review needed. */
export async function saveSweep(sweep: CleanupSweep, storage: Storage): Promise<void> {
  if (!isFinished(sweep)) return storedSweeps(storage).put(sweep.id, sweep);
  if (sweep.state === 'deleted') await markSwept(sweep, storage);
  await storedSweeps(storage).put(sweep.id, { ...sweep, proposedIds: [], userDeletedIds: [], sparedIds: [] });
  await storedReviews(storage).remove(sweep.id);
}

/** Stores a new review, so that it survives a restart. A sweep that proposes nothing counts as done. */
export async function beginReview({ sweep, review }: OpenSweep, storage: Storage): Promise<void> {
  if (sweep.proposedIds.length === 0) await markSwept(sweep, storage);
  if (review.sets.length === 0) return;
  await saveSweep(sweep, storage);
  await storedReviews(storage).putInSlices(sweep.id, review);
}

/** What the user kept in it is still remembered. */
export async function cancelSweep(sweep: CleanupSweep, storage: Storage): Promise<void> {
  await saveSweep({ ...moveTo(sweep, 'cancelled'), finishedAt: sweep.finishedAt ?? Date.now() }, storage);
}

async function newestFirst(storage: Storage): Promise<CleanupSweep[]> {
  return (await storedSweeps(storage).all()).sort((a, b) => b.listedAt - a.listedAt);
}

/** The review that the user left, if any. Whatever they had confirmed, they confirm again. */
export async function reviewInProgress(storage: Storage): Promise<OpenSweep | null> {
  for (const sweep of await newestFirst(storage)) {
    const review = isFinished(sweep) ? null : await storedReviews(storage).get(sweep.id);
    if (review) return { sweep: moveTo(sweep, 'reviewing'), review };
  }
  return null;
}

/** The sweeps in which something went, newest first. */
export async function sweepHistory(storage: Storage): Promise<CleanupSweep[]> {
  return (await newestFirst(storage)).filter((sweep) => sweep.deleted.length > 0);
}
