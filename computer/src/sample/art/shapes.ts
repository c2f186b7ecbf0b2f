// Shapes are SVG path data. Many joined into one path are drawn far faster than as many elements.

export type Point = readonly [x: number, y: number];

const short = (...numbers: number[]): string => numbers.map((number) => Math.round(number * 10) / 10).join(' ');

export function steps(from: number, to: number, step: number): number[] {
  return Array.from({ length: Math.floor((to - from) / step + 1e-6) + 1 }, (_, i) => from + i * step);
}

export function many(count: number, shape: (index: number) => string): string {
  return Array.from({ length: count }, (_, i) => shape(i)).join('');
}

export function along(from: number, to: number, step: number, shape: (at: number) => string): string {
  return steps(from, to, step)
    .map((at) => shape(at))
    .join('');
}

export function toward(x: number, y: number, angle: number, length: number): Point {
  return [x + Math.cos(angle) * length, y + Math.sin(angle) * length];
}

export function line(...points: Point[]): string {
  return `M${points.map(([x, y]) => short(x, y)).join(' ')}`;
}

export function polygon(...points: Point[]): string {
  return `${line(...points)}z`;
}

export function box(x: number, y: number, width: number, height: number): string {
  return `M${short(x, y)}h${short(width)}v${short(height)}h${short(-width)}z`;
}

export function rounded(x: number, y: number, width: number, height: number, radius: number): string {
  const corner = (dx: number, dy: number): string => `a${short(radius, radius, 0, 0, 1, dx * radius, dy * radius)}`;
  const [across, down] = [short(width - 2 * radius), short(height - 2 * radius)];
  return `M${short(x + radius, y)}h${across}${corner(1, 1)}v${down}${corner(-1, 1)}h-${across}${corner(-1, -1)}v-${down}${corner(1, -1)}z`;
}

export function oval(x: number, y: number, rx: number, ry: number = rx): string {
  return `M${short(x - rx, y)}a${short(rx, ry, 0, 0, 1, 2 * rx, 0, rx, ry, 0, 0, 1, -2 * rx, 0)}z`;
}

/** A box with a round top. */
export function arch(x: number, y: number, width: number, height: number): string {
  const radius = width / 2;
  return `M${short(x, y + height)}V${short(y + radius)}a${short(radius, radius, 0, 0, 1, width, 0)}V${short(y + height)}z`;
}

export function leaf(x: number, y: number, length: number, angle: number, plumpness: number = 0.55): string {
  const bulge = (side: number): Point => toward(x, y, angle + side * plumpness, length * 0.62);
  return `M${short(x, y)}Q${short(...bulge(-1), ...toward(x, y, angle, length), ...bulge(1), x, y)}z`;
}

export function petals(x: number, y: number, radius: number, count: number, turn: number, plumpness: number): string {
  return many(count, (i) => leaf(x, y, radius, turn + (i * 2 * Math.PI) / count, plumpness));
}

export function mapleLeaf(x: number, y: number, radius: number, angle: number): string {
  const lobes = steps(-3, 3, 1).flatMap((lobe) => [
    toward(x, y, angle + lobe * 0.7, radius * (1 - 0.055 * lobe * lobe)),
    toward(x, y, angle + lobe * 0.7 + 0.35, radius * (lobe === 3 ? 0.1 : 0.4)),
  ]);
  return polygon(...lobes);
}
