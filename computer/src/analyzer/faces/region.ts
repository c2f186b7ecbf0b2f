import type { Point } from '@photo-cleaner/core/scoring/faceMeasurement';

/** A rectangle at any angle, possibly mirrored: its first corner and the two sides that leave it. */
export interface Region {
  corner: Point;
  across: Point;
  down: Point;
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

export function scaled({ corner, across, down }: Region, factor: number): Region {
  const scale = ({ x, y }: Point): Point => ({ x: x * factor, y: y * factor });
  return { corner: scale(corner), across: scale(across), down: scale(down) };
}

export function midpoint(a: Point, b: Point): Point {
  return { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 };
}
