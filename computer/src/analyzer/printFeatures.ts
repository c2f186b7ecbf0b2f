// What runs for each pixel is no closure: V8 would compile it anew after every full garbage collection.
import { lumaOf, meanOf, planeOf, tintOf, toSquare, warmthOf } from '@photo-cleaner/core/likeness/pixels';
import { SoftHistogram } from './printHistogram';

export const FEATURE_SIDE = 64;

const BANDS = 3;
const BRIGHTNESSES = 8;
const HUES = 26;
const DIRECTIONS = 8;
const SLANTS = 12;
const STRENGTHS = 5;
/** The outline is read at a size where a shaken frame and a sharp one look the same. */
const OUTLINE_SIDE = 32;

/** Most of the world is nearly grey, so bins are finest there. */
const huePlace = (hue: number): number => Math.max(0, Math.min(1, 0.5 + 0.2 * Math.asinh(5 * hue)));

/** The logarithm makes a small red boat count nearly as much as the sea. */
const worthOfColour = (count: number): number => Math.log(1 + 10 * count);

/** Which colours occur at which height. */
export function paletteOf(square: Float32Array): Float32Array {
  const luma = planeOf(square, lumaOf);
  const warmth = planeOf(square, warmthOf);
  const tint = planeOf(square, tintOf);
  const middle = meanOf(luma) + 1;
  const histogram = new SoftHistogram([BANDS, BRIGHTNESSES, HUES, HUES]);
  for (let i = 0; i < luma.length; i++) {
    const tone = luma[i]!;
    const height = Math.floor(i / FEATURE_SIDE) / (FEATURE_SIDE - 1);
    const brightness = Math.min(1, (1.4 * tone) / (tone + middle));
    histogram.add([height, brightness, huePlace(warmth[i]!), huePlace(tint[i]!)], 1);
  }
  return histogram.toVector(worthOfColour);
}

/** All but `strength` run from 0 to 1. */
type AddEdge = (histogram: SoftHistogram, y: number, x: number, turn: number, strength: number) => void;

function edgesIn(tones: Float32Array, side: number, bins: readonly number[], add: AddEdge): Float32Array {
  const histogram = new SoftHistogram(bins);
  const last = side - 1;
  for (let y = 1; y < last; y++) {
    for (let x = 1, at = y * side + 1; x < last; x++, at++) {
      const across = tones[at + 1]! - tones[at - 1]!;
      const down = tones[at + side]! - tones[at - side]!;
      const turn = Math.atan2(down, across) / (2 * Math.PI) + 0.5;
      add(histogram, y / last, x / last, turn, Math.sqrt(across * across + down * down));
    }
  }
  return histogram.toVector(Math.sqrt);
}

/** A full turn is back at the first bin. */
const directionPlace = (turn: number, bins: number): number => ((turn - Math.floor(turn)) * bins) / (bins - 1);

const addToOutline: AddEdge = (histogram, y, x, turn, strength) =>
  histogram.add([y, x, directionPlace(turn, DIRECTIONS)], Math.sqrt(strength));

/** Which way edges run in each part of the frame. */
export function outlineOf(square: Float32Array): Float32Array {
  const tones = planeOf(toSquare(square, FEATURE_SIDE, FEATURE_SIDE, OUTLINE_SIDE), lumaOf).map(Math.sqrt);
  return edgesIn(tones, OUTLINE_SIDE, [BANDS, BANDS, DIRECTIONS], addToOutline);
}

const addToTexture: AddEdge = (histogram, _y, _x, turn, strength) =>
  histogram.add([directionPlace(2 * turn, SLANTS), Math.min(1, Math.log(1 + strength / 2) / 4)], 1);

/** How much of the frame is smooth or rough, and at which slants, wherever it lies. */
export function textureOf(square: Float32Array): Float32Array {
  return edgesIn(planeOf(square, lumaOf), FEATURE_SIDE, [SLANTS, STRENGTHS], addToTexture);
}
