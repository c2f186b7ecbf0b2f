import { SIZE_STOPS } from '@photo-cleaner/core/selection/opening';

export const DETENTS_PER_TURN = 30;
/** A stop is wider than other sizes, so that the finger comes to rest there. */
const DETENTS_PER_STOP = 3;
const STOPS: readonly number[] = Object.values(SIZE_STOPS);

export function isStop(size: number): boolean {
  return STOPS.includes(size);
}

/** By ones up to 100, and then by ever more, so that thousands are a few turns away. */
function stepFrom(size: number): number {
  if (size < 100) return 1;
  const decade = 10 ** (String(size).length - 1);
  return size < 3 * decade ? decade / 10 : decade / 2;
}

/** The size at each click of the dial, from 1 to `largest`. */
export function detentsUpTo(largest: number): number[] {
  const detents: number[] = [];
  for (let size = 1; size < largest; size += stepFrom(size)) {
    detents.push(...Array<number>(isStop(size) ? DETENTS_PER_STOP : 1).fill(size));
  }
  return [...detents, largest];
}

/** Where the dial rests for a size: the middle of a stop, or the first click that reaches it. */
export function detentOf(size: number, detents: readonly number[]): number {
  const first = detents.findIndex((detent) => detent >= size);
  return first < 0 ? detents.length - 1 : (first + detents.lastIndexOf(detents[first]!)) / 2;
}
