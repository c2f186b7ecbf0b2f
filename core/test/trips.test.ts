import { expect, it } from 'vitest';
import { aPhoto, LISBON, NOON } from '../../test/fakes/photos';
import { DAY, HOUR, localIsoTime } from '../src/model/time';
import { chaptersOf } from '../src/trips/chapters';
import { cityAt } from '../src/trips/cities';
import { findTrips } from '../src/trips/findTrips';
import { suggestName } from '../src/trips/names';
import { atOnce } from '../src/work/slices';

const BERLIN = { lat: 52.52, lon: 13.4 };
const SINTRA = { lat: 38.7876, lon: -9.3906 };

let made = 0;
const on = (day, location, fields = {}) => aPhoto(`p${made++}`, { createdAt: NOON + day * DAY, location, ...fields });
const daily = (from, to, location) => Array.from({ length: to - from + 1 }, (_, i) => on(from + i, location));
const tripsOf = (photos) =>
  atOnce(findTrips(photos)).map(({ name, from, to, assetIds }) => [name, from, to, assetIds.length]);

it.each([
  ['Lisbon', 38.6916, -9.216],
  ['Lisbon', 38.768, -9.094],
  ['Sintra', 38.7876, -9.3906],
  ['New York City', 40.67, -73.95],
  ['Tokyo', 35.659, 139.7],
  ['Yokohama', 35.45, 139.63],
  ['Nara', 34.685, 135.843],
  [null, 10, -35],
])('names %s as a traveller would', (name, lat, lon) => {
  expect(cityAt({ lat, lon })).toBe(name);
});

it('suggests the main place and its local month, or else the dates', () => {
  expect(suggestName([on(0, SINTRA), ...daily(1, 2, LISBON)])).toBe('Lisbon, May 2024');
  expect(suggestName([on(21, { lat: -36.85, lon: 174.76 }, { utcOffset: 720 })])).toBe('Auckland, June 2024');
  expect(suggestName([on(0, LISBON), on(200, SINTRA), on(365, BERLIN)])).toBe('May 10, 2024 – May 10, 2025');
  expect(suggestName(daily(0, 3, null))).toBe('May 10–13, 2024');
  expect(suggestName([on(0, { lat: 10, lon: -35 }), on(30, null)])).toBe('May 10 – June 9, 2024');
});

it('finds the trip among everyday photos at home, with the photos that have no place', () => {
  const photos = [
    ...daily(-60, -1, BERLIN),
    ...daily(0, 4, LISBON),
    on(2.1, null),
    on(4.2, null),
    on(-20.1, null),
    ...daily(5, 60, BERLIN),
  ];
  expect(tripsOf(photos)).toEqual([['Lisbon, May 2024', '2024-05-10', '2024-05-14', 7]]);
  expect(tripsOf(photos.toReversed())).toEqual(tripsOf(photos));
});

it('takes a folder of one holiday for a trip, and the same holiday each year for several', () => {
  expect(tripsOf(daily(0, 20, LISBON))).toHaveLength(1);
  expect(tripsOf([0, 365, 730].flatMap((day) => daily(day, day + 13, LISBON)))).toHaveLength(3);
});

it('keeps a trip whole across the date line', () => {
  expect(tripsOf([179.9, -179.9, 179.8, -179.8].map((lon, day) => on(day, { lat: -16.8, lon })))).toHaveLength(1);
});

it('finds trips by time alone on a camera without GPS, but not in a photo a day', () => {
  const spell = (day) => Array.from({ length: 12 }, (_, i) => on(day + i / 6, null));
  expect(tripsOf([...spell(0), on(10, null), ...spell(20)]).map(([name]) => name)).toEqual([
    'May 30 – June 1, 2024',
    'May 10–12, 2024',
  ]);
  expect(tripsOf(daily(0, 100, null))).toEqual([]);
});

const busyDays = (from, to, location) =>
  Array.from({ length: (to - from + 1) * 10 }, (_, i) => on(from + Math.floor(i / 10) + (i % 10) / 100, location));

it('finds no trip in a short month at home, and only the trip in one that holds a trip', () => {
  expect(tripsOf(daily(-1, 26, BERLIN))).toEqual([]);
  expect(tripsOf([0, 5, 10, 15, 20, 25].flatMap((day) => [0, 1, 2].map(() => on(day, BERLIN))))).toEqual([]);
  expect(tripsOf([...daily(0, 8, BERLIN), ...busyDays(10, 15, LISBON), ...daily(17, 25, BERLIN)])).toEqual([
    ['Lisbon, May 2024', '2024-05-20', '2024-05-25', 60],
  ]);
  expect(tripsOf(busyDays(0, 25, LISBON))).toHaveLength(1);
});

it('takes five weeks away from home for a trip', () => {
  expect(tripsOf([...daily(-100, -1, BERLIN), ...daily(0, 34, LISBON), ...daily(35, 100, BERLIN)])).toEqual([
    ['Lisbon, May 2024', '2024-05-10', '2024-06-13', 35],
  ]);
});

it('makes one trip of a week on a camera without GPS and a few photos on a phone', () => {
  const home = [...daily(-60, -1, BERLIN), ...daily(7, 60, BERLIN)];
  const [week, party] = [busyDays(0, 6, null), busyDays(30, 30, null)];
  expect(tripsOf([...week, on(0.05, LISBON), on(5.05, LISBON)])).toEqual([
    ['Lisbon, May 2024', '2024-05-10', '2024-05-16', 72],
  ]);
  expect(tripsOf([...home, ...week, ...party])).toEqual([['May 10–16, 2024', '2024-05-10', '2024-05-16', 70]]);
});

it('divides a trip into days and places', () => {
  const chapters = chaptersOf([on(0, null), on(0.1, LISBON), on(0.2, SINTRA), on(0.3, null), on(1, SINTRA)]);
  expect(chapters.map(({ day, place, assetIds }) => [day, place, assetIds.length])).toEqual([
    ['2024-05-10', 'Lisbon', 2],
    ['2024-05-10', 'Sintra', 2],
    ['2024-05-11', 'Sintra', 1],
  ]);
});

it('writes a capture time as the local clocks showed it', () => {
  expect(localIsoTime({ createdAt: NOON + 8 * HOUR, utcOffset: 345 })).toBe('2024-05-11T01:45:00+05:45');
  expect(localIsoTime({ createdAt: NOON, utcOffset: -210 })).toBe('2024-05-10T08:30:00-03:30');
});
