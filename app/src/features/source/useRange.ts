import type { PhotoRef } from '@photo-cleaner/core/model/photo';
import { DAY, localDay, takenBetween } from '@photo-cleaner/core/model/time';
import type { Listing } from '@photo-cleaner/core/ports';
import { each, type Work } from '@photo-cleaner/core/work/slices';
import { useCallback, useState } from 'react';
import { useListingWork } from '../../state/useListingWork';
import { coversOf } from './covers';
import type { Days } from './offers';

const DAYS_AT_FIRST = 30;
const COVERS = 12;

interface Found {
  count: number;
  covers: PhotoRef[];
}

export interface Range {
  /** As the two pickers show them. */
  typed: Days;
  /** The earlier one first, so that dates given in either order work. */
  days: Days;
  setDays: (days: Days) => void;
  found: Found | undefined;
}

function* foundIn({ photos }: Listing, { from, to }: Days): Work<Found> {
  const isInRange = takenBetween(from, to);
  const taken: PhotoRef[] = [];
  yield* each(photos, (photo) => isInRange(photo) && taken.push(photo));
  return { count: taken.length, covers: yield* coversOf(taken, COVERS) };
}

function lastDaysOf({ from, to }: Days): Days {
  const start = localDay({ createdAt: Date.parse(to) - (DAYS_AT_FIRST - 1) * DAY, utcOffset: 0 });
  return { from: start > from ? start : from, to };
}

/** It starts on the last month in which the library has photos. */
export function useRange(librarySpan: Days): Range {
  const [typed, setDays] = useState(() => lastDaysOf(librarySpan));
  const from = typed.from < typed.to ? typed.from : typed.to;
  const to = typed.from < typed.to ? typed.to : typed.from;
  const found = useListingWork(useCallback((listing: Listing) => foundIn(listing, { from, to }), [from, to]));
  return { typed, days: { from, to }, setDays, found: found.status === 'done' ? found.value : undefined };
}
