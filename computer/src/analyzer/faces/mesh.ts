import { distanceBetween, type Point } from '@photo-cleaner/core/scoring/faceMeasurement';
import type { RgbImage } from '../rgbImage';
import { runModel } from './models';
import { angleOf, boundsOf, pointIn, regionAt, type Region } from './region';
import { sample, toGrey } from './sample';

export interface Landmark extends Point {
  /** Away from the camera. */
  z: number;
}

export interface Mesh {
  /** The part of the picture that the model saw. */
  region: Region;
  /** In MediaPipe's numbering, as fractions of the region. */
  landmarks: Landmark[];
  /** The early layer that the eye models read. */
  features: Float32Array;
  /** That the region holds a face. */
  logit: number;
}

/** The models expect what they trace to fill two thirds of what they see. */
export const MARGIN = 1.5;

const SIDE = 192;
const LANDMARK = { leftEye: 33, rightEye: 263, leftCheek: 234, rightCheek: 454, forehead: 10, chin: 152 } as const;

export async function fitMesh(image: RgbImage, region: Region, tones: 'colour' | 'grey'): Promise<Mesh> {
  const input = sample(image, region, SIDE, { gain: 1 / 255, offset: 0 });
  const [values, logits, features] = await runModel<[Float32Array, Float32Array, Float32Array]>(
    'mesh',
    tones === 'grey' ? toGrey(input) : input,
  );
  const landmarks = Array.from({ length: values.length / 3 }, (_, i) => ({
    x: values[3 * i]! / SIDE,
    y: values[3 * i + 1]! / SIDE,
    z: values[3 * i + 2]! / SIDE,
  }));
  return { region, landmarks, features, logit: logits[0]! };
}

/** A better centred and levelled region than the one that the mesh was fitted in. */
export function regionAround({ region, landmarks }: Mesh): Region {
  const points = landmarks.map(({ x, y }) => pointIn(region, x, y));
  const angle = angleOf(points[LANDMARK.leftEye]!, points[LANDMARK.rightEye]!);
  const { centre, width, height } = boundsOf(points, angle);
  const side = MARGIN * Math.max(width, height);
  return regionAt(centre, side, side, angle);
}

function degreesAway(from: Landmark, to: Landmark): number {
  return (Math.atan2(to.z - from.z, distanceBetween(from, to)) * 180) / Math.PI;
}

export function poseOf({ landmarks }: Mesh): { yaw: number; pitch: number } {
  return {
    yaw: degreesAway(landmarks[LANDMARK.leftCheek]!, landmarks[LANDMARK.rightCheek]!),
    pitch: degreesAway(landmarks[LANDMARK.forehead]!, landmarks[LANDMARK.chin]!),
  };
}
