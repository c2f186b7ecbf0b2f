import { hasSubtype, inCaptureOrder, type AssetId, type PhotoRef } from '../model/photo';
import { DAY, daySpan, HOUR, type Day } from '../model/time';
import { splitWhere } from '../work/collections';
import { each, sorted, type Work } from '../work/slices';
import { kmBetween, positionOf } from './geo';
import { photosAtHome } from './home';
import { suggestName } from './names';

export interface Trip {
  name: string;
  from: Day;
  to: Day;
  /** In capture order. */
  assetIds: AssetId[];
}

/** A stretch of the timeline, both ends included. */
interface Stretch {
  first: number;
  last: number;
}

const AWAY = { longestPause: 3 * DAY, longestHopKm: 1_500, fewestPhotos: 3, margin: 12 * HOUR };
/** With no place to go by, only a spell of much photographing between quiet days is a trip. */
const UNPLACED = { longestPause: 2 * DAY, fewestPhotos: 10, longest: 30 * DAY };

function isSameJourney(before: PhotoRef, photo: PhotoRef): boolean {
  return (
    photo.createdAt - before.createdAt <= AWAY.longestPause &&
    kmBetween(positionOf(before.location!), positionOf(photo.location!)) <= AWAY.longestHopKm
  );
}

function* stretchesAway(timeline: readonly PhotoRef[]): Work<Stretch[]> {
  const atHome = yield* photosAtHome(timeline);
  const stretches: Stretch[] = [];
  let current: Stretch | null = null;
  yield* each(timeline, (photo, index) => {
    if (!photo.location) return;
    if (atHome.has(photo)) current = null;
    else if (current && isSameJourney(timeline[current.last]!, photo)) current.last = index;
    else stretches.push((current = { first: index, last: index }));
  });
  return stretches;
}

/** How far from a trip's end, going one way, photos without a place still belong to it. */
function reach(timeline: readonly PhotoRef[], end: number, step: 1 | -1): number {
  const belongs = (photo: PhotoRef | undefined): boolean =>
    photo?.location === null && Math.abs(photo.createdAt - timeline[end]!.createdAt) <= AWAY.margin;
  let index = end;
  while (belongs(timeline[index + step])) index += step;
  return index;
}

function unplacedTrips(photos: readonly PhotoRef[]): PhotoRef[][] {
  const taken = photos.filter((photo) => photo.hasCameraTime && !hasSubtype(photo, 'screenshot'));
  return splitWhere(taken, (before, photo) => photo.createdAt - before.createdAt > UNPLACED.longestPause).filter(
    (spell) =>
      spell.length >= UNPLACED.fewestPhotos &&
      spell[spell.length - 1]!.createdAt - spell[0]!.createdAt <= UNPLACED.longest &&
      spell.every((photo) => !photo.location),
  );
}

/** Newest first. */
export function* findTrips(photos: readonly PhotoRef[]): Work<Trip[]> {
  const timeline = yield* sorted(photos, inCaptureOrder);
  const clusters: PhotoRef[][] = [];
  let next = 0;
  for (const { first, last } of yield* stretchesAway(timeline)) {
    const start = Math.max(next, reach(timeline, first, -1));
    const end = reach(timeline, last, 1) + 1;
    clusters.push(...unplacedTrips(timeline.slice(next, start)));
    if (end - start >= AWAY.fewestPhotos) clusters.push(timeline.slice(start, end));
    next = end;
    yield;
  }
  clusters.push(...unplacedTrips(timeline.slice(next)));

  const trips: Trip[] = [];
  for (const cluster of clusters.reverse()) {
    trips.push({ name: suggestName(cluster), ...daySpan(cluster), assetIds: cluster.map((photo) => photo.assetId) });
    yield;
  }
  return trips;
}
