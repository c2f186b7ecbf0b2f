import type { GeoPoint } from '@photo-cleaner/core/model/photo';
import type { Scene } from './art/canvas';
import type { LightName } from './art/light';

/** How one press of the shutter came out. */
export type Take = 'sharp' | 'soft' | 'shaken' | 'dark';

export interface Subject {
  scene: Scene;
  /** One sharp take, unless it says otherwise. */
  takes?: readonly Take[];
  isBurst?: boolean;
  /** What later happened to the first sharp take. */
  later?: 'favorite' | 'copied' | 'resaved';
}

export interface Outing {
  /** Local time, as `2024-05-11T09:30`. */
  start: string;
  place: GeoPoint;
  /** The light moves through these as the outing goes on. */
  lights: readonly LightName[];
  subjects: readonly Subject[];
}

export interface SampleAlbum {
  name: string;
  timeZone: string;
  outings: readonly Outing[];
}

export function outing(start: string, place: GeoPoint, lights: LightName[], subjects: (Scene | Subject)[]): Outing {
  return { start, place, lights, subjects: subjects.map((scene) => ('scene' in scene ? scene : { scene })) };
}

export const taken = (scene: Scene, ...takes: Take[]): Subject => ({ scene, takes });
export const favorite = (scene: Scene): Subject => ({ scene, later: 'favorite' });
export const copied = (scene: Scene): Subject => ({ scene, later: 'copied' });
export const resaved = (scene: Scene): Subject => ({ scene, later: 'resaved' });

export function burst(scene: Scene, frames: number): Subject {
  return {
    scene,
    isBurst: true,
    takes: Array.from({ length: frames }, (_, frame) => (frame === 3 ? 'sharp' : 'soft')),
  };
}
