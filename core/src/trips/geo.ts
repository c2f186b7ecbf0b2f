import type { GeoPoint } from '../model/photo';

const EARTH_RADIUS_KM = 6371;
const RADIANS = Math.PI / 180;

export type Position = readonly [x: number, y: number, z: number];

/** In kilometres from the earth's centre, where the date line and the poles are nothing special. */
export function positionOf({ lat, lon }: GeoPoint): Position {
  const fromAxis = EARTH_RADIUS_KM * Math.cos(lat * RADIANS);
  return [
    fromAxis * Math.cos(lon * RADIANS),
    fromAxis * Math.sin(lon * RADIANS),
    EARTH_RADIUS_KM * Math.sin(lat * RADIANS),
  ];
}

/** In a straight line, which at 1,000 km is 1 km short of the way over the ground. */
export function kmBetween(a: Position, b: Position): number {
  return Math.hypot(a[0] - b[0], a[1] - b[1], a[2] - b[2]);
}
