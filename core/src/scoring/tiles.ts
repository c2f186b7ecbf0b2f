import { sumOf } from '../work/collections';
import { NEAR_STEPS, STEPS, THUMBNAIL_SIDE, type PixelMeasurements } from './measurements';

/** Crispness is the logarithm of bend over slope: blur flattens an edge's bend faster than its slope. */
export interface Tile {
  column: number;
  row: number;
  /** The centre, in fractions of the frame. */
  x: number;
  y: number;
  /** The colour near the centre. */
  red: number;
  green: number;
  blue: number;
  darkest: number;
  median: number;
  brightest: number;
  /** The steepest slope, in grey levels. */
  contrast: number;
  /** Crispness along each of the near steps. */
  fine: number[];
  /** The least and the most crispness among the far steps. */
  softest: number;
  crispest: number;
}

/** Edges fainter than about this many grey levels count for little. Noise lives at the near steps. */
const FAINT = { near: 32, far: 4 } as const;
/** The same edge bends more along a slanted step, which is longer. */
const SLANT_ALLOWANCE = STEPS.map(([x, y]) => (Math.max(Math.abs(x), y) / Math.hypot(x, y)) ** 1.15);
const EMPTY_BELOW_SHARE_OF_HIGHEST = 0.12;

export function tilesOf(pixels: PixelMeasurements): Tile[] {
  const { thumbnail, columns, rows, darkest, medians, brightest, slopes, bends } = pixels;
  const tiles: Tile[] = [];
  for (let index = 0, at = 0; index < columns * rows; index++) {
    const fine: number[] = [];
    let contrast = 0;
    let softest = Infinity;
    let crispest = 0;
    for (let step = 0; step < STEPS.length; step++, at++) {
      const slope = slopes[at]!;
      const bend = bends[at]!;
      const faint = step < NEAR_STEPS ? FAINT.near : FAINT.far;
      const squaredRatio = (SLANT_ALLOWANCE[step]! * (bend * bend + 1)) / (slope * slope + faint * faint);
      if (slope > contrast) contrast = slope;
      if (step < NEAR_STEPS) {
        fine.push(Math.log(squaredRatio) / 2);
      } else {
        if (squaredRatio < softest) softest = squaredRatio;
        if (squaredRatio > crispest) crispest = squaredRatio;
      }
    }
    const column = index % columns;
    const row = Math.floor(index / columns);
    const x = (column + 0.5) / columns;
    const y = (row + 0.5) / rows;
    const colourAt = 3 * (Math.floor(y * THUMBNAIL_SIDE) * THUMBNAIL_SIDE + Math.floor(x * THUMBNAIL_SIDE));
    tiles.push({
      column,
      row,
      x,
      y,
      red: thumbnail[colourAt]!,
      green: thumbnail[colourAt + 1]!,
      blue: thumbnail[colourAt + 2]!,
      darkest: darkest[index]!,
      median: medians[index]!,
      brightest: brightest[index]!,
      contrast,
      fine,
      softest: Math.log(softest) / 2,
      crispest: Math.log(crispest) / 2,
    });
  }
  return tiles;
}

/** Sky, walls and shadows say nothing of focus. */
export function withoutEmpty(tiles: readonly Tile[]): Tile[] {
  return withContrast(tiles, EMPTY_BELOW_SHARE_OF_HIGHEST);
}

export function withContrast(tiles: readonly Tile[], shareOfHighest: number): Tile[] {
  const least = shareOfHighest * highestContrast(tiles);
  return tiles.filter(({ contrast }) => contrast >= least);
}

export function highestContrast(tiles: readonly Tile[]): number {
  return tiles.reduce((highest, { contrast }) => Math.max(highest, contrast), 0);
}

export function darkestGrey(tiles: readonly Tile[]): number {
  return tiles.reduce((lowest, { darkest }) => Math.min(lowest, darkest), 255);
}

export function meanOf(tiles: readonly Tile[], valueOf: (tile: Tile) => number): number {
  return sumOf(tiles, valueOf) / tiles.length;
}

export function shareOf(tiles: readonly Tile[], holds: (tile: Tile) => boolean): number {
  return tiles.filter(holds).length / tiles.length;
}
