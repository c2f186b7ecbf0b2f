import { NEAR_STEPS } from './measurements';
import { meanOf, withContrast, type Tile } from './tiles';

/** A logistic regression, fitted on Kwentar's blur dataset. */
const WEIGHTS = { bias: 13.5, bestPatch: 8.6, fineDetail: 8.7, busyness: -6.8, contrast: -1.8 } as const;
const BEST_SHARE = { patches: 0.15, fineDetail: 0.1, outlines: 0.4 } as const;
const OUTLINES = { shareOfHighestContrast: 0.5, blurredBelow: -0.46, weight: 10 } as const;
const FACE_BLURRED_BELOW = -0.72;
const RIM_HANDICAP = 0.7;

/** The log odds that something is in focus in a scene of one tile or more. */
export function focusOf(scene: readonly Tile[]): number {
  return Math.max(byTexture(scene), byOutlines(scene));
}

/** The same for a face. It rests on the one cue that contrast does not move, so dark skin and shade cost nothing. */
export function focusOfFace(face: readonly Tile[]): number {
  const crispness = face.map(({ softest }) => softest);
  return WEIGHTS.bestPatch * (bestPatch(face, crispness) - FACE_BLURRED_BELOW);
}

function byTexture(scene: readonly Tile[]): number {
  // Shake leaves the edges along it crisp, so only a tile's softest direction proves focus.
  const crispness = rimHandicaps(scene).map((handicap, i) => scene[i]!.softest - handicap);
  const proof =
    WEIGHTS.bestPatch * bestPatch(scene, crispness) + WEIGHTS.fineDetail * fineDetail(scene, BEST_SHARE.fineDetail);
  // Twigs and print leave some crisp spot after any shake. Against a soft or plain ground, one means more.
  const allowance =
    WEIGHTS.busyness * meanOf(scene, ({ crispest }) => crispest) +
    WEIGHTS.contrast * Math.log(1 + meanOf(scene, ({ contrast }) => contrast));
  return WEIGHTS.bias + proof + allowance;
}

/** A silhouette or a sign has no texture, but its strong edges are crisp. */
function byOutlines(scene: readonly Tile[]): number {
  const outlines = withContrast(scene, OUTLINES.shareOfHighestContrast);
  return OUTLINES.weight * (fineDetail(outlines, BEST_SHARE.outlines) - OUTLINES.blurredBelow);
}

/** How crisp the finest edges are, over the best share of the tiles, in the direction that has the least of them. */
export function fineDetail(scene: readonly Tile[], share: number): number {
  const handicaps = rimHandicaps(scene);
  const along = (step: number): number[] => scene.map(({ fine }, i) => fine[step]! - handicaps[i]!);
  return Math.min(...Array.from({ length: NEAR_STEPS }, (_, step) => meanOfBest(along(step), share)));
}

/** One tile can be crisp by chance, so each is paired with its best neighbour. */
function bestPatch(region: readonly Tile[], crispness: readonly number[]): number {
  const grid: number[][] = [];
  region.forEach(({ row, column }, i) => ((grid[row] ??= [])[column] = crispness[i]!));
  const at = (row: number, column: number): number => grid[row]?.[column] ?? -Infinity;
  const pairs = region.map(({ row, column }, i) => {
    const neighbour = Math.max(at(row - 1, column), at(row + 1, column), at(row, column - 1), at(row, column + 1));
    return neighbour === -Infinity ? crispness[i]! : (crispness[i]! + neighbour) / 2;
  });
  return meanOfBest(pairs, BEST_SHARE.patches);
}

/** The subject is seldom at the rim, unless the middle is empty. */
export function rimHandicaps(scene: readonly Tile[]): number[] {
  const offCentre = scene.map(({ x, y }) => (x - 0.5) * (x - 0.5) + (y - 0.5) * (y - 0.5));
  const least = Math.min(...offCentre);
  return offCentre.map((squared) => RIM_HANDICAP * (squared - least));
}

function meanOfBest(values: readonly number[], share: number): number {
  const best = new Float64Array(values).sort().subarray(-Math.ceil(values.length * share));
  return best.reduce((sum, value) => sum + value) / best.length;
}
