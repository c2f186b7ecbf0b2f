import type { Point } from '@photo-cleaner/core/scoring/faceMeasurement';
import type { RgbImage } from '../rgbImage';
import { runModel } from './models';
import { angleOf, boundsOf, pointIn, regionAt, sample, type Region } from './region';

const SIDE = 192;
const FEATURES_SIDE = 48;
const EYE_SIDE = 16;
export const MARGIN = 1.5;

const EYES = [
  {
    model: 'leftEye',
    corners: [33, 133],
    rim: [35, 124, 143, 111, 117, 118, 119, 120, 121, 128, 245, 156, 70, 63, 105, 66, 107, 55, 193],
  },
  {
    model: 'rightEye',
    corners: [362, 263],
    rim: [265, 353, 372, 340, 346, 347, 348, 349, 350, 357, 465, 383, 300, 293, 334, 296, 336, 285, 417],
  },
] as const;

export interface Mesh {
  region: Region;
  values: Float32Array;
  features: Float32Array;
  logit: number;
}

export async function fitMesh(image: RgbImage, region: Region): Promise<Mesh> {
  const [values, logit, features] = await runModel<[Float32Array, Float32Array, Float32Array]>(
    'mesh',
    sample(image, region, SIDE, 1 / 255),
  );
  return { region, values, features, logit: logit[0]! };
}
export function landmark({ region, values }: Mesh, index: number): Point {
  return pointIn(region, values[3 * index]! / SIDE, values[3 * index + 1]! / SIDE);
}
export function regionAround(mesh: Mesh, margin = MARGIN): Region {
  const angle = angleOf(landmark(mesh, 33), landmark(mesh, 263));
  const { centre, width, height } = boundsOf(
    Array.from({ length: 468 }, (_, i) => landmark(mesh, i)),
    angle,
  );
  const side = margin * Math.max(width, height);
  return regionAt(centre, side, side, angle);
}
export function poseOf({ values }: Mesh): { yaw: number; pitch: number } {
  const tilt = (from: number, to: number): number => {
    const [x, y, z] = [0, 1, 2].map((axis) => values[3 * to + axis]! - values[3 * from + axis]!) as [
      number,
      number,
      number,
    ];
    return (Math.atan2(z, Math.hypot(x, y)) * 180) / Math.PI;
  };
  return { yaw: tilt(234, 454), pitch: tilt(10, 152) };
}
export async function traceEyes({ region, values, features }: Mesh) {
  const onFeatures = (index: number): Point => ({
    x: (values[3 * index]! * FEATURES_SIDE) / SIDE,
    y: (values[3 * index + 1]! * FEATURES_SIDE) / SIDE,
  });
  const eyes = [];
  for (const { model, corners, rim } of EYES) {
    const angle = angleOf(onFeatures(corners[0]), onFeatures(corners[1]));
    const { centre, width, height } = boundsOf(rim.map(onFeatures), angle);
    const around = regionAt(centre, MARGIN * width, MARGIN * height, angle);
    const first = pointIn(around, -0.5 / EYE_SIDE, -0.5 / EYE_SIDE);
    const input = sample(
      { data: features, width: FEATURES_SIDE, height: FEATURES_SIDE },
      { ...around, corner: { x: first.x + 0.5, y: first.y + 0.5 } },
      EYE_SIDE,
      1,
      1,
    );
    const [lids, iris] = await runModel<[Float32Array, Float32Array]>(model, input);
    const points = (a: Float32Array) =>
      Array.from({ length: a.length / 2 }, (_, i) => {
        const { x, y } = pointIn(around, a[2 * i]! / 64, a[2 * i + 1]! / 64);
        return pointIn(region, x / FEATURES_SIDE, y / FEATURES_SIDE);
      });
    const all = points(lids);
    eyes.push({ all, outline: [...all.slice(0, 9), ...all.slice(9, 16).reverse()], iris: points(iris), raw: lids });
  }
  return eyes;
}
