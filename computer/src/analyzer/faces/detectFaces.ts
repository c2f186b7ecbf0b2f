import type { Point } from '@photo-cleaner/core/scoring/faceMeasurement';
import type { RgbImage } from '../rgbImage';
import { runModel } from './models';
import { angleOf, pointIn, sample, type Region } from './region';

/** In the picture's pixels. */
export interface Detection {
  centre: Point;
  size: number;
  /** Of the line through the eyes, in radians. */
  angle: number;
  score: number;
}

const SIDE = 192;
const ANCHORS_ACROSS = 48;
const VALUES_PER_ANCHOR = 16;
const LEAST_SCORE = 0.3;

/** Keeps the surest of the detections that fall on one face. */
export function distinct(detections: readonly Detection[]): Detection[] {
  const kept: Detection[] = [];
  for (const next of detections.toSorted((a, b) => b.score - a.score)) {
    const isKnown = kept.some(
      ({ centre, size }) =>
        Math.hypot(centre.x - next.centre.x, centre.y - next.centre.y) < Math.max(size, next.size) / 2,
    );
    if (!isKnown) kept.push(next);
  }
  return kept;
}

/** What may be faces in a square region, surest first. */
export async function detectFaces(image: RgbImage, square: Region): Promise<Detection[]> {
  const input = sample(image, square, SIDE, 2 / 255);
  for (let i = 0; i < input.length; i++) input[i]!--;
  const [shapes, logits] = await runModel<[Float32Array, Float32Array]>('detector', input);
  const found: Detection[] = [];
  logits.forEach((logit, anchor) => {
    const score = 1 / (1 + Math.exp(-logit));
    if (score < LEAST_SCORE) return;
    const shape = shapes.subarray(anchor * VALUES_PER_ANCHOR);
    const u = ((anchor % ANCHORS_ACROSS) + 0.5) / ANCHORS_ACROSS;
    const v = (Math.floor(anchor / ANCHORS_ACROSS) + 0.5) / ANCHORS_ACROSS;
    const point = (at: number): Point => pointIn(square, u + shape[at]! / SIDE, v + shape[at + 1]! / SIDE);
    found.push({
      centre: point(0),
      size: (shape[2]! / SIDE) * square.across.x,
      angle: angleOf(point(4), point(6)),
      score,
    });
  });
  return distinct(found);
}
