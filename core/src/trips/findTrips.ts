import { hasSubtype, inCaptureOrder, type AssetId, type PhotoRef } from '../model/photo';
import { DAY, daySpan, HOUR, type Day } from '../model/time';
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
const UNPLACED = { longestPause: 2 * DAY, fewestPhotos: 10, fewestADay: 2, mostDays: 30 };

function isSameJourney(before: PhotoRef, photo: PhotoRef): boolean {
  return (
    photo.createdAt - before.createdAt <= AWAY.longestPause &&
    kmBetween(positionOf(before.location!), positionOf(photo.location!)) <= AWAY.longestHopKm
  );
}

function* stretchesAway(timeline: readonly PhotoRef[], atHome: ReadonlySet<PhotoRef>): Work<Stretch[]> {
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

function withMargins(timeline: readonly PhotoRef[], stretches: readonly Stretch[]): Stretch[] {
  let next = 0;
  return stretches.map(({ first, last }) => {
    const widened = { first: Math.max(next, reach(timeline, first, -1)), last: reach(timeline, last, 1) };
    next = widened.last + 1;
    return widened;
  });
}

/** Spells of a camera without GPS. A photo at home ends one; a photo anywhere else is part of it. */
function* unplacedSpells(timeline: readonly PhotoRef[], atHome: ReadonlySet<PhotoRef>): Work<Stretch[]> {
  const spells: (Stretch & { count: number })[] = [];
  let current: (typeof spells)[number] | null = null;
  yield* each(timeline, (photo, index) => {
    if (atHome.has(photo)) current = null;
    if (photo.location || !photo.hasCameraTime || hasSubtype(photo, 'screenshot')) return;
    if (!current || photo.createdAt - timeline[current.last]!.createdAt > UNPLACED.longestPause) {
      spells.push((current = { first: index, last: index, count: 0 }));
    }
    current.last = index;
    current.count++;
  });
  // Between days at home, one busy day is more likely a party than a journey.
  const fewestDays = atHome.size > 0 ? 1 : 0;
  return spells.filter(({ first, last, count }) => {
    const days = (timeline[last]!.createdAt - timeline[first]!.createdAt) / DAY;
    const isBusy = count >= Math.max(UNPLACED.fewestPhotos, days * UNPLACED.fewestADay);
    return isBusy && days >= fewestDays && days <= UNPLACED.mostDays;
  });
}

function joinOverlapping(stretches: Stretch[]): Stretch[] {
  const joined: Stretch[] = [];
  for (const { first, last } of stretches.sort((a, b) => a.first - b.first)) {
    const before = joined[joined.length - 1];
    if (before && first <= before.last) before.last = Math.max(before.last, last);
    else joined.push({ first, last });
  }
  return joined;
}

/** Newest first. */
export function* findTrips(photos: readonly PhotoRef[]): Work<Trip[]> {
  const timeline = yield* sorted(photos, inCaptureOrder);
  const atHome = yield* photosAtHome(timeline);
  const away = withMargins(timeline, yield* stretchesAway(timeline, atHome));
  const clusters = joinOverlapping([...away, ...(yield* unplacedSpells(timeline, atHome))])
    .map(({ first, last }) => timeline.slice(first, last + 1))
    .filter(({ length }) => length >= AWAY.fewestPhotos);

  const trips: Trip[] = [];
  for (const cluster of clusters.reverse()) {
    trips.push({ name: suggestName(cluster), ...daySpan(cluster), assetIds: cluster.map((photo) => photo.assetId) });
    yield;
  }
  return trips;
}
