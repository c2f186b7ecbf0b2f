import type { GeoPoint } from '@photo-cleaner/core/model/photo';
import type { Scene, Staging } from './art/canvas';
import { LIGHTS } from './art/light';
import { Random } from './art/random';
import type { SampleAlbum, Subject, Take } from './outing';

/** One press of the shutter. */
export interface Frame {
  album: string;
  scene: Scene;
  staging: Staging;
  take: Take;
  takenAt: number;
  /** As `+01:00`. */
  offset: string;
  location: GeoPoint;
  burstId: string | null;
  later: Subject['later'];
}

const LANDSCAPE = { width: 1600, height: 1200 };
const PORTRAIT = { width: 1200, height: 1600 };
const PORTRAIT_SHARE = 0.35;
const MINUTE_MS = 60_000;
const BURST_GAP_MS = 100;
const RETAKE_GAP_MS = 4300;
const STROLL_DEGREES = 0.0015;

function offsetAt(localTime: string, timeZone: string): string {
  const named = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' }).format(
    new Date(`${localTime}Z`),
  );
  return /[+-]\d\d:\d\d/.exec(named)?.[0] ?? '+00:00';
}

/** In the order in which they were taken. */
export function framesOf(albums: readonly SampleAlbum[]): Frame[] {
  const random = new Random(2024);
  const timesSeen = new Map<Scene, number>();
  const frames: Frame[] = [];
  for (const { name: album, timeZone, outings } of albums) {
    for (const { start, place, lights, subjects } of outings) {
      const offset = offsetAt(start, timeZone);
      let time = Date.parse(start + offset);
      subjects.forEach(({ scene, takes = ['sharp'], isBurst, later }, index) => {
        const variation = timesSeen.get(scene) ?? 0;
        timesSeen.set(scene, variation + 1);
        const seed = random.whole(2 ** 28, 2 ** 31);
        const size = random.chance(PORTRAIT_SHARE) ? PORTRAIT : LANDSCAPE;
        const light = LIGHTS[lights[Math.floor((index * lights.length) / subjects.length)]!];
        const location = {
          lat: random.around(place.lat, STROLL_DEGREES),
          lon: random.around(place.lon, STROLL_DEGREES),
        };
        takes.forEach((take, moment) =>
          frames.push({
            album,
            scene,
            staging: { seed, size, light, variation, moment },
            take,
            takenAt: time + moment * (isBurst ? BURST_GAP_MS : RETAKE_GAP_MS),
            offset,
            location,
            burstId: isBurst ? `${seed.toString(16).toUpperCase()}-0000-4000-8000-000000000000` : null,
            later: moment === takes.indexOf('sharp') ? later : undefined,
          }),
        );
        time += random.whole(6 * MINUTE_MS, 28 * MINUTE_MS);
      });
    }
  }
  return frames.sort((a, b) => a.takenAt - b.takenAt);
}
