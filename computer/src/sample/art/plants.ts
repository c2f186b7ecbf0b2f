import type { Canvas } from './canvas';
import { below, type Skyline } from './landscape';
import { along, box, leaf, line, many, mapleLeaf, oval, petals, type Point, polygon, steps, toward } from './shapes';

/** From the shaded leaves to the sunlit ones. */
export type Foliage = readonly [string, string, string];

export const FOLIAGE = {
  green: ['#1c5a48', '#3a8a52', '#8fc062'],
  olive: ['#35573c', '#6c8c44', '#bcc668'],
  crimson: ['#8c1c30', '#d2362f', '#f77a45'],
  amber: ['#b8481f', '#ea8526', '#fcc24e'],
  gold: ['#b9801c', '#eab62c', '#ffe47c'],
  jacaranda: ['#54409c', '#8568d0', '#c3a9f2'],
  magenta: ['#8f1457', '#d92f86', '#fb86bb'],
  blossom: ['#d9779c', '#f5abc3', '#ffe4ec'],
} as const satisfies Record<string, Foliage>;

export const AUTUMN = [FOLIAGE.crimson, FOLIAGE.amber, FOLIAGE.gold, FOLIAGE.crimson, FOLIAGE.olive];
export const SUMMER = [FOLIAGE.green, FOLIAGE.olive, FOLIAGE.green];

export function crown(c: Canvas, x: number, y: number, radius: number, foliage: Foliage, distance: number = 0): void {
  foliage.forEach((colour, layer) => {
    const reach = radius * (1 - layer * 0.22);
    const [cx, cy] = [x - layer * radius * 0.1, y - layer * radius * 0.16];
    const size = 3 + radius * 0.065;
    const leaves = many(Math.min(70, 14 + radius * 0.7), () => {
      const [dx, dy] = toward(0, 0, c.angle(), reach * c.between(layer === 2 ? 0.1 : 0.65, 1));
      const [lx, ly, lean] = [cx + dx, cy + dy * 0.7, c.around(0, size * 0.7)];
      return polygon([lx - size, ly - lean], [lx, ly - size * 0.7], [lx + size, ly + lean], [lx, ly + size * 0.7]);
    });
    c.fill(leaves + (layer < 2 ? oval(cx, cy, reach * 0.84, reach * 0.58) : ''), c.lit(colour, distance));
  });
}

export function tree(c: Canvas, x: number, y: number, height: number, foliage: Foliage, distance: number = 0): void {
  const fork: Point = [c.around(x, height * 0.05), y - height * 0.36];
  const tips = [-1.57, -2.15, -1, -2.7, -0.45].map((angle) =>
    toward(...fork, c.around(angle, 0.12), height * c.between(0.34, 0.48)),
  );
  const bark = c.shaded('#5a3a30', 0.45, distance);
  c.fill(
    polygon(
      [x - height * 0.03, y],
      [fork[0] - height * 0.015, fork[1] - 2],
      [fork[0] + height * 0.015, fork[1] - 2],
      [x + height * 0.03, y],
    ),
    bark,
  );
  c.stroke(
    tips.map((tip) => `${line(fork)}Q${fork[0]} ${(fork[1] + tip[1]) / 2} ${tip.join(' ')}`).join(''),
    bark,
    height * 0.016,
  );
  for (const tip of tips) crown(c, ...tip, height * c.between(0.2, 0.26), foliage, distance);
}

export function woods(
  c: Canvas,
  ground: Skyline,
  radius: number,
  foliages: readonly Foliage[],
  distance: number,
): void {
  c.fill(below(c, ground), c.shaded(foliages[0]![0], 0.45, distance));
  for (const x of steps(-c.half, c.half + radius, radius * 1.25)) {
    crown(c, x, c.around(ground(x), radius * 0.3), radius * c.between(0.85, 1.3), c.pick(foliages), distance);
  }
}

export function fir(x: number, y: number, height: number): string {
  const side = (sign: number): Point[] =>
    steps(0.15, 0.9, height > 150 ? 0.075 : 0.25).flatMap((down): Point[] => [
      [x + sign * height * down * 0.25, y - height * (1 - down)],
      [x + sign * height * down * 0.12, y - height * (1.015 - down)],
    ]);
  return (
    polygon([x, y - height], ...side(1), ...side(-1).reverse()) +
    box(x - height * 0.015, y - height * 0.15, height * 0.03, height * 0.17)
  );
}

export function firs(c: Canvas, ground: Skyline, height: number, distance: number): void {
  const colour = c.shaded('#1c5a52', 0.4, distance);
  c.fill(
    along(-c.half, c.half + 20, height * 0.24, (x) =>
      fir(c.around(x, 6), ground(x) + height * 0.2, height * c.between(0.6, 1.25)),
    ),
    colour,
  );
  c.fill(below(c, ground), colour);
}

export type Sprig = (x: number, y: number, size: number, angle: number) => string;
export const SPRIGS = {
  maple: mapleLeaf,
  flower: (x, y, size, angle) => petals(x, y, size * 0.7, 5, angle, 0.85),
  leaf: (x, y, size, angle) => leaf(x, y, size * 2.2, angle, 0.25),
} as const satisfies Record<string, Sprig>;

/** A branch that hangs into the frame from a top corner. */
export function bough(c: Canvas, side: -1 | 1, foliage: Foliage, sprig: Sprig): void {
  const twigs: Point[] = [];
  const grow = (from: Point, angle: number, length: number, forks: number): void => {
    const to = toward(...from, angle, length);
    c.stroke(line(from, to), c.shaded('#4a2c28', 0.5), 1.5 + forks * 2.6);
    twigs.push(to, toward(...from, angle, length / 2));
    if (forks > 0) for (const turn of [-0.4, 0.4]) grow(to, c.around(angle + turn, 0.25), length * 0.74, forks - 1);
  };
  grow([side * (c.half + 20), c.between(10, 90)], Math.PI / 2 + side * 1.3, 90 + c.half * 0.14, 3);
  for (const colour of foliage) {
    const sprigs = twigs.map(([x, y]) =>
      many(2, () => sprig(c.around(x, 42), c.around(y + 8, 36), c.between(16, 30), c.around(1.57, 1.1))),
    );
    c.fill(sprigs.join(''), c.lit(colour));
  }
}

export function bloom(c: Canvas, x: number, y: number, radius: number, colour: string, petalCount: number): void {
  const turn = c.angle();
  const isPoppy = petalCount < 8;
  const ring = (reach: number, offset: number): string =>
    isPoppy
      ? many(petalCount, (i) =>
          oval(...toward(x, y, turn + offset + (i * 2 * Math.PI) / petalCount, reach * 0.48), reach * 0.44),
        )
      : petals(x, y, reach, petalCount, turn + offset, 0.36);
  c.fill(ring(radius, 0), c.shaded(colour, 0.16));
  c.fill(ring(radius * (isPoppy ? 0.78 : 0.92), Math.PI / petalCount), c.lit(colour));
  const heart = radius * (petalCount > 16 ? 0.38 : 0.2);
  c.fill(oval(x, y, heart), c.lit(petalCount > 16 || isPoppy ? '#40241e' : '#e89a1c'));
  c.fill(
    many(16, (i) => oval(...toward(x, y, i * 2.4, heart * Math.sqrt(i / 18)), heart * 0.1)),
    c.lit('#ffd966'),
  );
}
