import { THUMBNAIL_SIDE } from '../scoring/measurements';
import { lumaOf, meanOf, planeOf, SHADOW_FLOOR, tintOf, toSquare, warmthOf, type Channel } from './pixels';

export const SIDE = 16;

const PATTERN_CHANNELS: readonly Channel[] = [
  (red, green, blue) => Math.log(lumaOf(red, green, blue) + SHADOW_FLOOR),
  warmthOf,
  tintOf,
];

// A signature has three parts.
/** The mean brightness of each quarter of the frame, by which copies are looked up. */
export const QUARTERS = 4;
/** One of red, green and blue for each cell, by turns, which tells a copy from an edit. */
export const MOSAIC_START = QUARTERS;
/** For each row and channel, 16 bits for the cells that stand out, then 16 for those above their surroundings. */
export const PATTERN_START = MOSAIC_START + SIDE * SIDE;
export const PATTERN_ROW_BYTES = 4 * PATTERN_CHANNELS.length;
export const SIGNATURE_LENGTH = PATTERN_START + SIDE * PATTERN_ROW_BYTES;

/** Weights of a cell's surroundings, by how many cells away they are. */
const SURROUNDINGS = [1, 0.85, 0.52, 0.23, 0.07];
/** A cell stands out by this share of the frame's mean contrast, and by more than noise. */
const STANDS_OUT = { share: 0.25, noise: 0.001 };
/** Sky over ground is in most photos, so what a whole row shares is hardly evidence of a retake. */
const ROW_DISCOUNT = 0.9;
/** An edge that shows in every channel, as all do in sepia, is one piece of evidence and not three. */
const REPEAT_DISCOUNT = 0.8;

/** Blurs along rows and turns the result on its side, so that a second call blurs along columns. */
function blurredAndTurned(plane: Float32Array): Float32Array {
  const turned = new Float32Array(plane.length);
  const reach = SURROUNDINGS.length - 1;
  for (let y = 0; y < SIDE; y++) {
    for (let x = 0; x < SIDE; x++) {
      let sum = 0;
      let weights = 0;
      for (let at = Math.max(0, x - reach); at <= x + reach && at < SIDE; at++) {
        const weight = SURROUNDINGS[at < x ? x - at : at - x]!;
        sum += weight * plane[y * SIDE + at]!;
        weights += weight;
      }
      turned[x * SIDE + y] = sum / weights;
    }
  }
  return turned;
}

function contrastsOf(plane: Float32Array): Float32Array {
  const surroundings = blurredAndTurned(blurredAndTurned(plane));
  const contrasts = plane.map((value, cell) => value - surroundings[cell]!);
  for (let start = 0; start < contrasts.length; start += SIDE) {
    const shared = ROW_DISCOUNT * meanOf(contrasts.subarray(start, start + SIDE));
    for (let x = 0; x < SIDE; x++) contrasts[start + x]! -= shared;
  }
  return contrasts;
}

function discountRepeats(contrasts: Float32Array, earlier: Float32Array): void {
  let shared = 0;
  let energy = Number.EPSILON;
  for (let cell = 0; cell < earlier.length; cell++) {
    shared += contrasts[cell]! * earlier[cell]!;
    energy += earlier[cell]! * earlier[cell]!;
  }
  const share = (REPEAT_DISCOUNT * shared) / energy;
  for (let cell = 0; cell < earlier.length; cell++) contrasts[cell]! -= share * earlier[cell]!;
}

function writePattern(signature: Uint8Array, start: number, contrasts: Float32Array): void {
  const least = STANDS_OUT.share * meanOf(contrasts.map(Math.abs)) + STANDS_OUT.noise;
  for (let y = 0; y < SIDE; y++) {
    for (let x = 0; x < SIDE; x++) {
      const contrast = contrasts[y * SIDE + x]!;
      const at = start + y * PATTERN_ROW_BYTES + (x >> 3);
      if (Math.abs(contrast) > least) signature[at]! |= 1 << (x & 7);
      if (contrast > least) signature[at + 2]! |= 1 << (x & 7);
    }
  }
}

export function signatureOf(thumbnail: ArrayLike<number>): Uint8Array {
  const cells = toSquare(thumbnail, THUMBNAIL_SIDE, THUMBNAIL_SIDE, SIDE);
  const signature = new Uint8Array(SIGNATURE_LENGTH);
  signature.set(planeOf(toSquare(cells, SIDE, SIDE, 2), lumaOf).map(Math.round));
  for (let cell = 0; cell < SIDE * SIDE; cell++) {
    signature[MOSAIC_START + cell] = Math.round(cells[3 * cell + (cell % 3)]!);
  }
  const planes = PATTERN_CHANNELS.map((channel) => contrastsOf(planeOf(cells, channel)));
  planes.forEach((contrasts, i) => {
    for (const earlier of planes.slice(0, i)) discountRepeats(contrasts, earlier);
    writePattern(signature, PATTERN_START + 4 * i, contrasts);
  });
  return signature;
}

export const isSignature = (signature: Uint8Array): boolean => signature.length === SIGNATURE_LENGTH;
