import type { GeoPoint } from '../model/photo';
import { cached } from '../work/collections';
import table from './cities.generated.json';
import { kmBetween, positionOf, type Position } from './geo';

interface City {
  name: string;
  position: Position;
  radiusKm: number;
}

/** A beach or a castle just out of town goes by the town's name. */
const OUTSKIRTS_KM = 12;

const linesByLatitude: Record<string, string | undefined> = table;
const citiesByLatitude = new Map<number, City[]>();
const namesBySpot = new Map<string, string | null>();

function citiesAround(latitude: number): City[] {
  return cached(citiesByLatitude, latitude, () =>
    [latitude - 1, latitude, latitude + 1]
      .flatMap((band) => linesByLatitude[band]?.split('\n') ?? [])
      .map((line) => {
        const [name = '', lat, lon, radius] = line.split('|');
        return { name, position: positionOf({ lat: Number(lat), lon: Number(lon) }), radiusKm: Number(radius) };
      }),
  );
}

/** Nearest counts in a city's own radii, so that the edge of a large city is not given to the village beyond. */
function nearestCity(point: GeoPoint): string | null {
  const position = positionOf(point);
  let nearest: string | null = null;
  let fewestRadii = Infinity;
  for (const city of citiesAround(Math.floor(point.lat))) {
    const km = kmBetween(position, city.position);
    if (km > city.radiusKm + OUTSKIRTS_KM || km / city.radiusKm >= fewestRadii) continue;
    nearest = city.name;
    fewestRadii = km / city.radiusKm;
  }
  return nearest;
}

export function cityAt(point: GeoPoint): string | null {
  const [lat, lon] = [Math.round(point.lat * 100) / 100, Math.round(point.lon * 100) / 100];
  return cached(namesBySpot, `${lat} ${lon}`, () => nearestCity({ lat, lon }));
}
