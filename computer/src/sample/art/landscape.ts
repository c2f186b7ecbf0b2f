import { BOTTOM, type Canvas } from './canvas';
import { mix } from './light';
import { along, box, leaf, line, many, oval, type Point, polygon, steps } from './shapes';

function heapedCloud(c: Canvas, x: number, y: number, width: number): void {
  const puffs = steps(-1, 1, 0.2).map((at) => ({
    at,
    radius: width * (0.36 - 0.26 * Math.abs(at)) * c.between(0.6, 1.2),
  }));
  const heap = (drop: number): string =>
    puffs
      .map(({ at, radius }) => oval(x + at * width + radius * drop * 0.5, y - radius * (0.5 - drop), radius))
      .join('');
  const white = mix(c.lit('#ffffff'), c.light.sky[2], 0.25);
  c.within(box(x - 2 * width, y - width, 4 * width, width), () => {
    c.fill(heap(0), white);
    c.fill(heap(0.55), mix(white, c.light.sky[1], 0.4));
  });
}

function streakedCloud(c: Canvas, x: number, y: number, width: number): void {
  const streaks = many(6, (i) =>
    leaf(c.around(x - width, width * 0.7), y + i * 7, width * c.between(1.4, 3), 0, 0.055),
  );
  c.fill(streaks, mix(c.light.sky[2], c.light.tint, 0.3), c.light.hasLamps ? 0.3 : 0.6);
}

export function birds(c: Canvas, x: number, y: number): void {
  for (let left = c.whole(3, 7); left > 0; left--) {
    c.at({ x: c.around(x, 130), y: c.around(y, 60), scale: c.between(0.5, 1.1), degrees: c.around(0, 20) }, () =>
      c.fill('M-22-6Q-9-14 0-2Q9-14 22-6Q9-8 0 4Q-9-8-22-6z', c.light.shadow, 0.8),
    );
  }
}

/** Returns where the sun or the moon stands. */
export function sky(c: Canvas, horizon: number): Point {
  const { sky: colours, sun, hasLamps } = c.light;
  const [x, y] = [c.half * c.between(-0.65, -0.1), horizon * c.between(0.25, 0.6)];
  c.fill(c.band(horizon - 1), colours[2]);
  c.fill(c.band(0, horizon), c.fade(colours));
  if (hasLamps)
    c.fill(
      many(160, () => oval(c.anyX(), horizon * c.between(0, 0.85) ** 2, c.between(0.6, 1.9))),
      sun,
      0.85,
    );
  const radius = c.between(30, hasLamps ? 52 : 90);
  c.glow(x, y, radius * 3.6, sun, 0.7);
  c.fill(oval(x, y, radius), sun);
  const cloud = !hasLamps && c.chance(0.55) ? heapedCloud : streakedCloud;
  for (const height of steps(0.2, 0.8, 0.2)) cloud(c, c.anyX(), horizon * c.around(height, 0.06), c.between(70, 160));
  if (!hasLamps && c.chance(0.6)) birds(c, c.anyX() * 0.7, horizon * 0.3);
  return [x, y];
}

export type Skyline = (x: number) => number;

export function rolling(c: Canvas, y: number, height: number): Skyline {
  const waves = [1, 2.3, 5.1].map((pace) => ({
    pace: pace / c.between(210, 330),
    phase: c.angle(),
    size: height / pace,
  }));
  return (x) => waves.reduce((sum, { pace, phase, size }) => sum + Math.sin(x * pace + phase) * size, y);
}

export function trace(c: Canvas, skyline: Skyline): Point[] {
  return steps(-c.half - 10, c.half + 20, 10).map((x) => [x, skyline(x)]);
}

export function below(c: Canvas, skyline: Skyline): string {
  return polygon(...trace(c, skyline), [c.half + 20, BOTTOM], [-c.half - 10, BOTTOM]);
}

/** Ridges that step out of the haze, from `top` down to `bottom`. */
export function hills(c: Canvas, top: number, bottom: number, colour: string = '#3f6f8f'): void {
  for (const nearness of [0, 0.5, 1]) {
    const ridge = rolling(c, top + (bottom - top) * nearness, 12 + (bottom - top) * 0.2);
    c.fill(below(c, ridge), c.shaded(colour, 0.3, 0.74 - nearness * 0.32));
  }
}

export function peak(c: Canvas, x: number, top: number, base: number, distance: number): void {
  const height = base - top;
  const slope = (lean: number, roughness: number): Point[] =>
    steps(0.08, 1.04, 0.08).map((down) => [
      c.around(x + lean * down * height, roughness * height),
      top + down * height,
    ]);
  const [left, right] = [slope(-c.between(0.9, 1.3), 0.035), slope(c.between(0.9, 1.3), 0.035)];
  const outline = polygon(...left.reverse(), [x, top], ...right);
  c.fill(outline, c.lit('#6f7fa6', distance));
  c.within(outline, () => {
    const snowline = steps(-1, 1, 0.05).map((at, i): Point => [
      x + at * height,
      top + height * c.around(i % 2 ? 0.33 : 0.46, 0.07),
    ]);
    c.fill(polygon([x - height, top], ...snowline, [x + height, top]), c.lit('#ffffff', distance * 0.4));
    const gullies = many(36, () =>
      leaf(
        c.around(x, height * 0.7),
        top + height * c.between(0.15, 0.9),
        height * c.between(0.08, 0.22),
        c.around(2.15, 0.15),
        0.1,
      ),
    );
    c.fill(gullies, c.light.shadow, 0.25);
    c.fill(
      polygon([x, top], ...slope(0.15, 0.07), [x + 2 * height, base + 40], [x + height, top]),
      c.light.shadow,
      0.42 * (1 - distance),
    );
  });
}

/** Mirrors what is drawn so far. `y` lies in the lower half. */
export function water(c: Canvas, y: number, roughness: number, sun?: Point): void {
  const { water: colour, sky: colours } = c.light;
  c.reflect(y);
  c.fill(c.band(y), c.fade([`${colour}90`, colour]), 0.5 + roughness * 0.45);
  const ripples = (count: number, xAt: (nearness: number) => number): string =>
    many(count, () => {
      const nearness = c.between(0.05, 1) ** 1.7;
      const length = c.between(14, 50) * (0.6 + 2.2 * nearness);
      return leaf(xAt(nearness) - length / 2, y + nearness * (BOTTOM - y), length, 0, 0.06);
    });
  c.fill(
    ripples(120 + 200 * roughness, () => c.anyX()),
    mix(colour, c.light.shadow, roughness * 0.5),
    0.6,
  );
  c.fill(
    ripples(80 + 200 * roughness, () => c.anyX()),
    colours[2],
    0.5,
  );
  if (sun)
    c.fill(
      ripples(110, (nearness) => c.around(sun[0], 30 + 90 * nearness)),
      c.light.sun,
      0.85,
    );
  c.stroke(line([-c.half, y], [c.half, y]), colours[2], 1.5, 0.6);
}

export function rock(c: Canvas, x: number, y: number, size: number, colour: string = '#8c8586'): void {
  const at = (across: number, up: number): Point => [
    x + size * c.around(across, 0.12),
    y - size * up * c.between(0.8, 1.2),
  ];
  const [summit, shoulder, foot] = [at(0.05, 0.85), at(0.7, 0.5), at(1, 0)];
  c.fill(polygon(at(-1, 0), at(-0.8, 0.4), at(-0.4, 0.75), summit, shoulder, foot), c.shaded(colour, 0.15));
  c.fill(polygon(summit, shoulder, foot, at(-0.1, 0), at(0.2, 0.4)), c.shaded(colour, 0.55));
}

export function grass(c: Canvas, ground: Skyline, depth: number, colours: readonly string[], height: number): void {
  for (const colour of colours) {
    const blades = along(-c.half, c.half, 7, (x) =>
      leaf(x, ground(x) + c.between(4, depth), height * c.between(0.5, 1.2), c.around(-1.5, 0.35), 0.09),
    );
    c.fill(blades, c.lit(colour));
  }
}

export function sunbeams(c: Canvas, x: number): void {
  const beams = along(-200, 900, 220, (foot) =>
    polygon([x, -200], [x + foot + c.between(50, 150), BOTTOM], [x + foot, BOTTOM]),
  );
  c.fill(beams, '#fff6d0', 0.12);
}
