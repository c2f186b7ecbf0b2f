import type { Point } from '@photo-cleaner/core/scoring/faceMeasurement';

/** A rectangle at any angle, possibly mirrored: its first corner and the two sides that leave it. */
export interface Region {
  corner: Point;
  across: Point;
  down: Point;
}

/** Rows of cells that each hold the same number of values: a picture, or a layer of a network. */
export interface Grid {
  data: Uint8Array | Float32Array;
  width: number;
  height: number;
}

/** `u` and `v` run from 0 to 1 across and down the region. */
export function pointIn({ corner, across, down }: Region, u: number, v: number): Point {
  return { x: corner.x + u * across.x + v * down.x, y: corner.y + u * across.y + v * down.y };
}

export function regionAt(centre: Point, width: number, height: number, angle: number): Region {
  const across = { x: width * Math.cos(angle), y: width * Math.sin(angle) };
  const down = { x: -height * Math.sin(angle), y: height * Math.cos(angle) };
  return { corner: pointIn({ corner: centre, across, down }, -0.5, -0.5), across, down };
}

export function mirrored(region: Region): Region {
  return { corner: pointIn(region, 1, 0), across: { x: -region.across.x, y: -region.across.y }, down: region.down };
}

export function angleOf(from: Point, to: Point): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

/** The smallest rectangle at `angle` that holds the points. */
export function boundsOf(points: readonly Point[], angle: number): { centre: Point; width: number; height: number } {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const us = points.map(({ x, y }) => x * cos + y * sin);
  const vs = points.map(({ x, y }) => y * cos - x * sin);
  const [left, right, top, bottom] = [Math.min(...us), Math.max(...us), Math.min(...vs), Math.max(...vs)];
  const [u, v] = [(left + right) / 2, (top + bottom) / 2];
  return { centre: { x: u * cos - v * sin, y: u * sin + v * cos }, width: right - left, height: bottom - top };
}

/** The region as a square of `side` cells, with zero beyond the grid. Each value is `gain` times the grid's. */
export function sample(
  { data, width, height }: Grid,
  { corner, across, down }: Region,
  side: number,
  gain = 1,
  taps = Math.max(1, Math.round(Math.hypot(across.x, across.y) / side / 1.5)),
): Float32Array<ArrayBuffer> {
  const channels = data.length / (width * height);
  const cells = new Float32Array(side * side * channels);
  const steps = side * taps;
  const weight = gain / taps ** 2;
  for (let row = 0; row < steps; row++) {
    const v = (row + 0.5) / steps;
    for (let column = 0; column < steps; column++) {
      const u = (column + 0.5) / steps;
      const x = corner.x + u * across.x + v * down.x - 0.5;
      const y = corner.y + u * across.y + v * down.y - 0.5;
      if (!(x >= 0 && y >= 0 && x < width - 1 && y < height - 1)) continue;
      const right = x - (x | 0);
      const below = y - (y | 0);
      let top = ((y | 0) * width + (x | 0)) * channels;
      let bottom = top + width * channels;
      let cell = (((row / taps) | 0) * side + ((column / taps) | 0)) * channels;
      for (const end = cell + channels; cell < end; cell++, top++, bottom++) {
        const upper = data[top]! + right * (data[top + channels]! - data[top]!);
        const lower = data[bottom]! + right * (data[bottom + channels]! - data[bottom]!);
        cells[cell]! += weight * (upper + below * (lower - upper));
      }
    }
  }
  return cells;
}

export function scaled({ corner, across, down }: Region, factor: number): Region {
  const scale = ({ x, y }: Point): Point => ({ x: x * factor, y: y * factor });
  return { corner: scale(corner), across: scale(across), down: scale(down) };
}
