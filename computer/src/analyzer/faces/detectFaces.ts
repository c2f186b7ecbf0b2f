import type { Box } from '@photo-cleaner/core/model/analysis';
import { distanceBetween, type Point } from '@photo-cleaner/core/scoring/faceMeasurement';
import { boxOf } from '../../images/rectangles';
import { longerSideOf, type Size } from '../../images/size';
import type { RgbImage } from '../rgbImage';
import { runModel } from './models';
import { angleOf, pointIn, regionAt } from './region';
import { sample } from './sample';

/** What may be a face, in the picture's pixels. */
export interface Detection {
  centre: Point;
  size: number;
  /** Of the line through the eyes, in radians. */
  angle: number;
  logit: number;
  /** Most likely scenery, but a face with closed eyes can be this faint too. */
  isFaint: boolean;
}

const SIDE = 192;
const ANCHORS_ACROSS = 48;
const VALUES_PER_ANCHOR = 16;
const VALUE_AT = { centre: 0, size: 2, leftEye: 4, rightEye: 6 } as const;

// Checking a candidate costs half as much as the search. Scenery gives many faint small ones, and few large ones.
const LEAST_LOGIT = { small: -0.5, large: -2 } as const;
const LARGE_FROM = 0.1;
const MOST_TILT_IF_FAINT = Math.PI / 6;

// The detector draws its box too tight where it is unsure.
const FAINT_GROWTH = 1.25;

export function isSameFace(a: Detection, b: Detection): boolean {
  return distanceBetween(a.centre, b.centre) < Math.max(a.size, b.size) / 2;
}

export function boxAround({ centre, size }: Detection, frame: Size): Box {
  return boxOf({ left: centre.x - size / 2, top: centre.y - size / 2, width: size, height: size }, frame);
}

function likelyAnchors(logits: Float32Array): number[] {
  const anchors: number[] = [];
  for (let anchor = 0; anchor < logits.length; anchor++) if (logits[anchor]! >= LEAST_LOGIT.large) anchors.push(anchor);
  return anchors;
}

/** Searches a square of the picture for faces down to about a twentieth of its side. Surest first. */
export async function detectFaces(image: RgbImage, centre: Point, side: number): Promise<Detection[]> {
  const square = regionAt(centre, side, side, 0);
  const input = sample(image, square, SIDE, { gain: 2 / 255, offset: -1 });
  const [shapes, logits] = await runModel<[Float32Array, Float32Array]>('detector', input);

  const candidates: Detection[] = [];
  for (const anchor of likelyAnchors(logits)) {
    const logit = logits[anchor]!;
    const value = (at: number): number => shapes[anchor * VALUES_PER_ANCHOR + at]! / SIDE;
    const u = ((anchor % ANCHORS_ACROSS) + 0.5) / ANCHORS_ACROSS;
    const v = (Math.floor(anchor / ANCHORS_ACROSS) + 0.5) / ANCHORS_ACROSS;
    const point = (at: number): Point => pointIn(square, u + value(at), v + value(at + 1));
    const angle = angleOf(point(VALUE_AT.leftEye), point(VALUE_AT.rightEye));
    const isFaint = logit < LEAST_LOGIT.small;
    if (isFaint && (value(VALUE_AT.size) < LARGE_FROM || Math.abs(angle) > MOST_TILT_IF_FAINT)) continue;
    const size = value(VALUE_AT.size) * side * (isFaint ? FAINT_GROWTH : 1);
    candidates.push({ centre: point(VALUE_AT.centre), size, angle, logit, isFaint });
  }

  const distinct: Detection[] = [];
  for (const next of candidates.sort((a, b) => b.logit - a.logit)) {
    // A nostril taken for a small face must not hide the face around it.
    if (!distinct.some((known) => isSameFace(known, next) && next.size < 1.5 * known.size)) distinct.push(next);
  }
  return distinct;
}

export function detectInWhole(image: RgbImage): Promise<Detection[]> {
  return detectFaces(image, { x: image.width / 2, y: image.height / 2 }, longerSideOf(image));
}
