import { burst, copied, favorite, outing, resaved, type SampleAlbum, taken } from '../outing';
import { beachFromAbove, harbour, lighthouse, regatta } from '../scenes/coasts';
import { balloons, flowerFields, meadow, mountainLake, snowCabin } from '../scenes/country';
import { insideOfAPocket } from '../scenes/mishaps';
import { friendsAt } from '../scenes/people';
import { citrus, teatime, windowsill } from '../scenes/stillLifes';
import { skyline } from '../scenes/towns';

const HOME = { lat: 49.2634, lon: -123.1386 };
const SEAWALL = { lat: 49.2986, lon: -123.1207 };
const BEACH = { lat: 49.2734, lon: -123.1547 };
const GARDENS = { lat: 49.2396, lon: -123.1312 };
const NORTH_SHORE = { lat: 49.3614, lon: -123.1102 };

const DAY_MS = 86_400_000;

/** Life in Vancouver over the year before `now`. */
export function everyday(now: number): SampleAlbum {
  const daysAgo = (days: number, time: string): string =>
    `${new Date(now - days * DAY_MS).toISOString().slice(0, 10)}T${time}`;
  const monthAgo = daysAgo(30, '00:00');
  const year = Number(monthAgo.slice(0, 4));
  const last = (date: string): string => `${`${year}-${date}` < monthAgo ? year : year - 1}-${date}`;
  return {
    name: 'Everyday',
    timeZone: 'America/Vancouver',
    outings: [
      outing(last('01-19T15:50'), NORTH_SHORE, ['afternoon', 'dusk'], [snowCabin, favorite(snowCabin)]),
      outing(last('02-14T10:30'), HOME, ['morning'], [windowsill, teatime]),
      outing(last('03-09T07:40'), SEAWALL, ['dawn', 'mist'], [skyline, lighthouse]),
      outing(last('04-13T11:00'), GARDENS, ['morning', 'noon'], [taken(flowerFields, 'sharp', 'soft', 'soft'), meadow]),
      outing(last('05-18T06:10'), GARDENS, ['dawn', 'golden', 'morning'], [copied(balloons), flowerFields, balloons]),
      outing(last('06-22T12:20'), NORTH_SHORE, ['noon'], [resaved(mountainLake), meadow]),
      outing(last('07-12T14:00'), BEACH, ['afternoon'], [beachFromAbove, regatta, citrus]),
      outing(last('07-26T21:40'), SEAWALL, ['dusk', 'night'], [taken(skyline, 'shaken'), skyline]),
      outing(last('08-17T19:10'), GARDENS, ['golden', 'sunset'], [meadow, flowerFields, balloons]),
      outing(last('09-21T18:30'), NORTH_SHORE, ['golden', 'sunset'], [lighthouse, mountainLake]),
      outing(last('10-12T16:00'), HOME, ['golden'], [teatime, windowsill]),
      outing(last('11-09T08:15'), NORTH_SHORE, ['mist'], [mountainLake]),
      outing(
        daysAgo(12, '09:30'),
        NORTH_SHORE,
        ['dawn', 'morning'],
        [taken(mountainLake, 'soft', 'sharp', 'soft', 'soft', 'shaken'), insideOfAPocket, copied(snowCabin)],
      ),
      outing(
        daysAgo(9, '17:05'),
        SEAWALL,
        ['sunset', 'dusk'],
        [resaved(skyline), taken(harbour, 'shaken'), favorite(skyline), taken(lighthouse, 'dark')],
      ),
      outing(
        daysAgo(6, '15:20'),
        HOME,
        ['afternoon'],
        [taken(teatime, 'soft', 'sharp', 'soft'), copied(windowsill), citrus],
      ),
      outing(
        daysAgo(4, '11:10'),
        BEACH,
        ['morning', 'afternoon'],
        [regatta, taken(lighthouse, 'shaken'), burst(balloons, 5)],
      ),
      outing(
        daysAgo(2, '16:30'),
        NORTH_SHORE,
        ['golden', 'ember', 'night'],
        [resaved(windowsill), taken(mountainLake, 'sharp', 'soft', 'soft'), snowCabin],
      ),
      outing(daysAgo(3, '11:20'), NORTH_SHORE, ['noon'], [taken(friendsAt(mountainLake), 'sharp', 'sharp', 'soft')]),
    ],
  };
}
