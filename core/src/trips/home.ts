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
const WEEKS_OF_A_LONG_STAY = 9;
const EVERYDAY = { fewestDays: 22, mostPhotosADay: 5 };

/** A library of one month is too short to show a home by its weeks, but a few photos a day for weeks are no holiday. */
function isAnEverydayMonth(photos: readonly PhotoRef[]): boolean {
  const days = [...new Set(photos.map((photo) => Math.floor(photo.createdAt / DAY)))];
  const span = Math.max(...days) - Math.min(...days);
  return (
    span >= EVERYDAY.fewestDays && span <= 7 * WEEKS_AT_HOME && photos.length <= days.length * EVERYDAY.mostPhotosADay
  );
}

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

  const weeksInAll = new Set(cells.flatMap(({ weeks }) => weeks)).size;
  const byLatitude = groupBy(cells, ({ latitude }) => latitude);
  const atHome = new Set<PhotoRef>();
  for (const cell of cells) {
    const around = [-1, 0, 1]
      .flatMap((north) => byLatitude.get(cell.latitude + north) ?? [])
      .filter((other) => kmBetween(cell.position, other.position) <= HOME_RADIUS_KM);
    const weeksAround = [...new Set(around.flatMap(({ weeks }) => weeks))];
    const livedThere = (week: number): boolean => {
      const near = weeksAround.filter((other) => Math.abs(other - week) <= WEEKS_EITHER_SIDE);
      const isOneStay = Math.max(...near) - Math.min(...near) < WEEKS_OF_A_LONG_STAY && near.length < weeksInAll / 2;
      return near.length >= WEEKS_AT_HOME && !isOneStay;
    };
    const isEveryday = weeksInAll <= WEEKS_AT_HOME && isAnEverydayMonth(around.flatMap(({ photos }) => photos));
    const homeWeeks = new Set(isEveryday ? cell.weeks : cell.weeks.filter(livedThere));
    yield* each(cell.photos, (photo) => homeWeeks.has(weekOf(photo)) && atHome.add(photo));
    yield;
  }
  return atHome;
}
