import type { Canvas } from './canvas';
import { along, type Point, polygon } from './shapes';

/** How far the ground lies below the eye. */
export const GROUND = 360;

/** Looks down a street. What is at depth 1 has its own size, and at depth 2 half of it. */
export class Perspective {
  constructor(
    readonly x: number,
    readonly y: number,
  ) {}

  point(x: number, height: number, depth: number): Point {
    return [this.x + x / depth, this.y + (GROUND - height) / depth];
  }

  standing(across: number, depth: number, scale: number = 1): { x: number; y: number; scale: number } {
    const [x, y] = this.point(across, 0, depth);
    return { x, y, scale: scale / depth };
  }

  wall(x: number, near: number, far: number, low: number, high: number): string {
    return polygon(
      this.point(x, low, near),
      this.point(x, high, near),
      this.point(x, high, far),
      this.point(x, low, far),
    );
  }

  floor(left: number, right: number, near: number, far: number, height: number = 0): string {
    return polygon(
      this.point(left, height, near),
      this.point(left, height, far),
      this.point(right, height, far),
      this.point(right, height, near),
    );
  }
}

export function paving(c: Canvas, view: Perspective, halfWidth: number, stone: number, colour: string): void {
  c.fill(
    view.floor(-halfWidth, halfWidth, 0.7, 40),
    c.fade([c.lit(colour, 0.8), c.shaded(colour, 0.35), c.shaded(colour, 0.6)]),
  );
  const course = stone / 900;
  for (const opacity of [0.14, 0.26]) {
    const stones = along(-0.25, 1.5, course, (row) =>
      along(-halfWidth + (Math.round(row / course) % 2 ? stone / 2 : 0), halfWidth - stone, stone, (x) =>
        c.chance(0.6) ? view.floor(x, x + stone * 0.88, Math.exp(row), Math.exp(row + course * 0.8)) : '',
      ),
    );
    c.fill(stones, c.light.hasLamps ? '#ffcf8a' : c.light.sky[2], opacity);
  }
}
