import type { PhotoRef } from '../model/photo';
import { DAY } from '../model/time';
import { addTo, groupBy } from '../work/collections';
import { each, type Work } from '../work/slices';
import { kmBetween, positionOf } from './geo';

const HOME_RADIUS_KM = 40;
const CELLS_PER_DEGREE = 10;
const WEEK = 7 * DAY;
/** A holiday in one place touches fewer weeks than this, even when it is repeated every summer. */
const WEEKS_AT_HOME = 5;
const WEEKS_EITHER_SIDE = 26;

/** The photos taken where the user lived at the time, which may be several places over the years. */
export function* photosAtHome(timeline: readonly PhotoRef[]): Work<Set<PhotoRef>> {
  const byCell = new Map<string, PhotoRef[]>();
  yield* each(timeline, (photo) => {
    const { location } = photo;
    if (!location) return;
    addTo(
      byCell,
      `${Math.round(location.lat * CELLS_PER_DEGREE)} ${Math.round(location.lon * CELLS_PER_DEGREE)}`,
      photo,
    );
  });
  const weekOf = (photo: PhotoRef): number => Math.floor(photo.createdAt / WEEK);
  const cells = [...byCell.values()].map((photos) => ({
    photos,
    latitude: Math.round(photos[0]!.location!.lat),
    position: positionOf(photos[0]!.location!),
    weeks: [...new Set(photos.map(weekOf))],
  }));

  const byLatitude = groupBy(cells, ({ latitude }) => latitude);
  const atHome = new Set<PhotoRef>();
  for (const cell of cells) {
    const around = [-1, 0, 1]
      .flatMap((north) => byLatitude.get(cell.latitude + north) ?? [])
      .filter((other) => kmBetween(cell.position, other.position) <= HOME_RADIUS_KM);
    const weeksAround = [...new Set(around.flatMap(({ weeks }) => weeks))];
    const livedThere = (week: number): boolean =>
      weeksAround.filter((other) => Math.abs(other - week) <= WEEKS_EITHER_SIDE).length >= WEEKS_AT_HOME;
    const homeWeeks = new Set(cell.weeks.filter(livedThere));
    yield* each(cell.photos, (photo) => homeWeeks.has(weekOf(photo)) && atHome.add(photo));
    yield;
  }
  return atHome;
}
