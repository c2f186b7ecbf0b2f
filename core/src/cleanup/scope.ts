import type { PhotoRef } from '../model/photo';
import type { SweepSetup } from '../model/sweep';
import { DAY, takenBetween } from '../model/time';
import type { Limits } from '../tier/limits';

export function inScope(
  { scope, fromDate }: Pick<SweepSetup, 'scope' | 'fromDate'>,
  { limits, lastSweepAt, now }: { limits: Limits; lastSweepAt: number | null; now: number },
): (photo: PhotoRef) => boolean {
  const oldestAllowed = now - limits.cleanupDays * DAY;
  const sweptUntil = (scope === 'sinceLast' ? lastSweepAt : null) ?? -Infinity;
  const isFromDate = takenBetween(scope === 'fromDate' ? fromDate : null, null);
  return (photo) =>
    !photo.isSavedCopy && photo.createdAt >= oldestAllowed && photo.createdAt > sweptUntil && isFromDate(photo);
}
