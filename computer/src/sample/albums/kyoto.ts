import { copied, favorite, outing, resaved, type SampleAlbum, taken } from '../outing';
import { deerPark, koiPond } from '../scenes/animals';
import { paperParasols, rockGarden } from '../scenes/gardens';
import { insideOfAPocket } from '../scenes/mishaps';
import { japaneseSupper } from '../scenes/stillLifes';
import { bambooGrove, lanternLane, toriiPath } from '../scenes/streets';
import { gardenBridge, goldenPavilion, lakeGate, pagoda } from '../scenes/temples';

const GION = { lat: 35.0009, lon: 135.778 };
const KINKAKUJI = { lat: 35.0394, lon: 135.7292 };
const ARASHIYAMA = { lat: 35.017, lon: 135.6777 };
const FUSHIMI = { lat: 34.9671, lon: 135.7727 };
const NARA_PARK = { lat: 34.6851, lon: 135.835 };

export const KYOTO: SampleAlbum = {
  name: 'Kyoto',
  timeZone: 'Asia/Tokyo',
  outings: [
    outing(
      '2024-11-18T15:10',
      GION,
      ['golden', 'sunset', 'dusk'],
      [
        favorite(pagoda),
        paperParasols,
        koiPond,
        taken(gardenBridge, 'sharp', 'soft', 'soft'),
        pagoda,
        lanternLane,
        japaneseSupper,
      ],
    ),
    outing(
      '2024-11-19T09:20',
      KINKAKUJI,
      ['morning', 'noon', 'afternoon'],
      [
        taken(goldenPavilion, 'soft', 'soft', 'sharp', 'shaken'),
        gardenBridge,
        copied(koiPond),
        rockGarden,
        pagoda,
        goldenPavilion,
        japaneseSupper,
      ],
    ),
    outing(
      '2024-11-19T17:15',
      GION,
      ['dusk', 'night'],
      [pagoda, taken(lanternLane, 'shaken'), lakeGate, resaved(lanternLane), taken(gardenBridge, 'dark')],
    ),
    outing(
      '2024-11-20T07:10',
      ARASHIYAMA,
      ['dawn', 'mist', 'morning'],
      [lakeGate, gardenBridge, favorite(bambooGrove), pagoda, taken(bambooGrove, 'sharp', 'soft'), koiPond],
    ),
    outing(
      '2024-11-20T15:30',
      KINKAKUJI,
      ['afternoon', 'golden', 'ember'],
      [bambooGrove, rockGarden, gardenBridge, goldenPavilion, lakeGate],
    ),
    outing(
      '2024-11-21T09:45',
      NARA_PARK,
      ['mist', 'morning', 'afternoon'],
      [deerPark, lakeGate, taken(deerPark, 'shaken', 'sharp', 'soft'), insideOfAPocket, pagoda, japaneseSupper],
    ),
    outing(
      '2024-11-21T15:20',
      NARA_PARK,
      ['golden', 'ember'],
      [copied(deerPark), gardenBridge, pagoda, toriiPath, deerPark],
    ),
    outing(
      '2024-11-22T08:00',
      FUSHIMI,
      ['morning', 'noon'],
      [taken(toriiPath, 'soft', 'sharp', 'soft'), bambooGrove, toriiPath, lakeGate, rockGarden],
    ),
    outing('2024-11-22T16:25', GION, ['sunset', 'night'], [paperParasols, lanternLane, japaneseSupper, pagoda]),
  ],
};
