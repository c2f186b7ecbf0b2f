import { burst, copied, favorite, outing, resaved, type SampleAlbum, taken } from '../outing';
import { beachFromAbove, harbour, lighthouse, regatta, riverTower, suspensionBridge } from '../scenes/coasts';
import { meadow } from '../scenes/country';
import { insideOfAPocket } from '../scenes/mishaps';
import { citrus, custardTarts, grilledSardines, windowsill } from '../scenes/stillLifes';
import { tramStreet } from '../scenes/streets';
import { palace, rooftops, tiledDoor } from '../scenes/towns';

const ALFAMA = { lat: 38.7118, lon: -9.1303 };
const CHIADO = { lat: 38.7107, lon: -9.1439 };
const BELEM = { lat: 38.6966, lon: -9.2003 };
const SINTRA = { lat: 38.7925, lon: -9.3894 };
const CASCAIS = { lat: 38.6955, lon: -9.4206 };

export const LISBON: SampleAlbum = {
  name: 'Lisbon',
  timeZone: 'Europe/Lisbon',
  outings: [
    outing(
      '2024-05-11T09:40',
      ALFAMA,
      ['morning', 'noon'],
      [
        favorite(tramStreet),
        rooftops,
        tiledDoor,
        copied(custardTarts),
        taken(tramStreet, 'soft', 'sharp', 'shaken'),
        grilledSardines,
      ],
    ),
    outing(
      '2024-05-11T19:20',
      CHIADO,
      ['golden', 'sunset', 'dusk'],
      [
        tiledDoor,
        resaved(rooftops),
        taken(suspensionBridge, 'sharp', 'soft', 'soft', 'soft'),
        regatta,
        tramStreet,
        taken(rooftops, 'dark'),
      ],
    ),
    outing(
      '2024-05-12T10:15',
      BELEM,
      ['morning', 'noon', 'afternoon'],
      [
        suspensionBridge,
        riverTower,
        taken(custardTarts, 'soft', 'sharp'),
        harbour,
        insideOfAPocket,
        citrus,
        tramStreet,
        lighthouse,
      ],
    ),
    outing(
      '2024-05-12T20:05',
      ALFAMA,
      ['ember', 'dusk', 'night'],
      [favorite(rooftops), suspensionBridge, taken(tramStreet, 'shaken'), harbour, suspensionBridge],
    ),
    outing(
      '2024-05-13T09:05',
      SINTRA,
      ['dawn', 'mist', 'morning'],
      [taken(palace, 'soft', 'sharp', 'soft', 'soft', 'soft'), windowsill, palace, tiledDoor, meadow, copied(palace)],
    ),
    outing(
      '2024-05-13T18:10',
      SINTRA,
      ['afternoon', 'golden', 'sunset'],
      [rooftops, taken(tiledDoor, 'shaken'), tiledDoor, tramStreet, resaved(palace)],
    ),
    outing(
      '2024-05-14T11:30',
      CASCAIS,
      ['noon', 'afternoon'],
      [
        beachFromAbove,
        burst(regatta, 10),
        lighthouse,
        grilledSardines,
        harbour,
        taken(beachFromAbove, 'sharp', 'soft'),
      ],
    ),
    outing(
      '2024-05-14T19:30',
      CASCAIS,
      ['golden', 'ember', 'dusk'],
      [beachFromAbove, harbour, regatta, favorite(lighthouse), lighthouse],
    ),
    outing('2024-05-15T06:50', CHIADO, ['dawn', 'morning'], [rooftops, suspensionBridge, tramStreet, custardTarts]),
    outing('2024-05-15T20:10', BELEM, ['sunset', 'dusk'], [riverTower, windowsill, regatta, riverTower]),
  ],
};
