import { NEAR_STEPS } from './measurements';
import type { Tile } from './tiles';

/** A logistic regression on the three cues below. */
const WEIGHTS = { bestPatch: 11.3, fineDetail: 5.9, busyness: -7, bias: 3.9 } as const;
const BEST_SHARE = { patches: 0.15, fineDetail: 0.1 } as const;
const FACE_BLURRED_BELOW = -0.72;

function meanOfBest(values: readonly number[], share: number): number {
  const best = new Float64Array(values).sort().subarray(-Math.ceil(values.length * share));
  return best.reduce((sum, value) => sum + value) / best.length;
}

/**
 * Shake leaves the edges along it crisp, so only a tile's softest direction proves focus. One tile can be crisp by
 * chance, so each is paired with its best neighbour.
 */
export function bestPatch(region: readonly Tile[]): number {
  const grid: number[][] = [];
  for (const { row, column, softest } of region) (grid[row] ??= [])[column] = softest;
  const at = (row: number, column: number): number => grid[row]?.[column] ?? -Infinity;
  const pairs = region.map(({ row, column, softest }) => {
    const neighbour = Math.max(at(row - 1, column), at(row + 1, column), at(row, column - 1), at(row, column + 1));
    return neighbour === -Infinity ? softest : (softest + neighbour) / 2;
  });
  return meanOfBest(pairs, BEST_SHARE.patches);
}

/** How crisp the finest edges are, over a share of the tiles, in the direction that has the least of them. */
export function fineDetail(region: readonly Tile[], share: number): number {
  const along = (step: number): number[] => region.map(({ fine }) => fine[step]!);
  return Math.min(...Array.from({ length: NEAR_STEPS }, (_, step) => meanOfBest(along(step), share)));
}

/** Twigs and print leave some crisp spot after any shake. Against a soft background, a crisp spot means more. */
export function busyness(region: readonly Tile[]): number {
  return region.reduce((sum, { crispest }) => sum + crispest, 0) / region.length;
}

/** The log odds that something is in focus in a region of one tile or more. */
export function focusOf(region: readonly Tile[]): number {
  return (
    WEIGHTS.bias +
    WEIGHTS.bestPatch * bestPatch(region) +
    WEIGHTS.fineDetail * fineDetail(region, BEST_SHARE.fineDetail) +
    WEIGHTS.busyness * busyness(region)
  );
}

/** The same for a face. It rests on the one cue that contrast does not move, so dark skin and shade cost nothing. */
export function focusOfFace(face: readonly Tile[]): number {
  return WEIGHTS.bestPatch * (bestPatch(face) - FACE_BLURRED_BELOW);
}
