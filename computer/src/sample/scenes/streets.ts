import { domedTower, paperLantern, PLASTERS, stroller, torii } from '../art/buildings';
import type { Canvas } from '../art/canvas';
import { grass, rolling, sky, sunbeams } from '../art/landscape';
import { LAMPLIGHT } from '../art/light';
import { paving, Perspective } from '../art/perspective';
import { AUTUMN, bough, FOLIAGE, SPRIGS, SUMMER, woods } from '../art/plants';
import { along, box, leaf, line, many, type Point, polygon, steps } from '../art/shapes';
import { tram } from '../art/vehicles';
import { pagodaAt } from './temples';

function townhouse(c: Canvas, view: Perspective, x: number, near: number, far: number): void {
  const [colour, height, distance] = [c.pick(PLASTERS), c.pick([790, 1020, 1020, 1250]), near / 16];
  const shade = x > 0 ? 0.26 : 0;
  const inward = x * 0.93;
  c.fill(
    polygon(
      view.point(x, 0, near),
      view.point(x, height, near),
      view.point(x * 3, height, near),
      view.point(x * 3, 0, near),
    ),
    c.shaded(colour, 0.16, distance),
  );
  c.fill(view.wall(x, near, far, 0, height), c.shaded(colour, shade, distance));
  c.fill(view.wall(x, near, far, 0, 70), c.shaded(c.pick(['#2f68b0', '#b9a78f', '#d9a23a']), shade, distance));
  c.fill(
    view.floor(x, inward, near, far, height) + view.wall(inward, near, far, height, height + 16),
    c.shaded('#d2552f', shade, distance),
  );
  const bay = (far - near) / 3;
  const everyWindow = (shape: (from: number, to: number, sill: number) => string): string =>
    along(90, height - 200, 230, (sill) =>
      many(3, (i) => shape(near + bay * (i + 0.28), near + bay * (i + 0.72), sill)),
    );
  const trim = c.shaded('#fffaf0', shade * 0.7, distance);
  c.fill(
    everyWindow((from, to, sill) => view.wall(x, from - bay * 0.07, to + bay * 0.07, sill - 10, sill + 162)),
    trim,
  );
  c.fill(
    everyWindow((from, to, sill) => view.wall(x, from, to, sill, sill + 150)),
    c.glass(distance),
  );
  c.stroke(
    everyWindow(
      (from, to, sill) =>
        view.wall(x, from, (from + to) / 2, sill, sill + 150) + view.wall(x, from, to, sill, sill + 105),
    ),
    trim,
    3 / near,
  );
  const railings = everyWindow((from, to, sill) =>
    sill < 200
      ? ''
      : many(4, (i) =>
          view.wall(inward, from + ((to - from) * (i - 1)) / 4, from + ((to - from) * i) / 4, sill - 8, sill + 52),
        ),
  );
  if (near < 4) c.stroke(railings, c.shaded('#203038', 0.3, distance), 2.6 / near);
}

function bunting(c: Canvas, view: Perspective, depth: number): void {
  const cord = (x: number, drop: number = 0): Point => view.point(x, 880 + (x / 46) ** 2 - drop, depth);
  c.stroke(line(...steps(-440, 440, 40).map((x) => cord(x))), c.light.shadow, 1.2);
  for (const x of steps(-430, 400, 48))
    c.fill(
      polygon(cord(x), cord(x + 36), cord(x + 18, 48)),
      c.lit(c.pick(['#e63e36', '#fbc02d', '#1e88c9', '#2fa36b', '#fff6e6'])),
    );
}

export function tramStreet(c: Canvas): void {
  const view = new Perspective(c.around(0, c.half * 0.25), c.between(610, 670));
  sky(c, view.y);
  domedTower(c, { x: view.x, y: view.y + 45, width: 110, height: 230, colour: '#fff6e6', distance: 0.35 }, '#fff6e6');
  paving(c, view, 460, 36, '#a3948c');
  for (const block of steps(7, 0, -1))
    for (const x of [-440, 440]) townhouse(c, view, x, 0.5 * 1.42 ** block, 0.5 * 1.42 ** (block + 1));
  const track = c.around(0, 110);
  for (const rail of [track - 105, track + 105]) {
    c.fill(view.floor(rail - 9, rail + 9, 0.7, 9), c.light.shadow);
    c.fill(view.floor(rail - 3, rail + 4, 0.7, 9), c.light.sky[2]);
    c.stroke(line(view.point(rail, 800, 0.5), view.point(rail, 800, 9)), c.light.shadow, 1.5);
  }
  if (c.inTurn([true, false, false])) for (const depth of [2.6, 1.7, 1.15]) bunting(c, view, depth);
  c.at(view.standing(track, c.inTurn([1.25, 1.7, 1.35, 2]) - c.moment * 0.012, 1.45), () =>
    tram(c, c.inTurn(['#ffc21c', '#ffc21c', '#dc3a2e', '#ffc21c', '#2c8f62'])),
  );
  const flowers = c.inTurn([null, FOLIAGE.jacaranda, FOLIAGE.magenta]);
  if (flowers) bough(c, 1, flowers, SPRIGS.flower);
}

function teahouse(c: Canvas, view: Perspective, x: number, near: number, far: number): void {
  const timber = c.shaded(c.pick(['#7a4028', '#5a3026', '#96502c']), 0.25, near / 18);
  const margin = (far - near) * 0.12;
  c.fill(view.wall(x, near, far, 0, 680), timber);
  for (const [low, high] of [
    [60, 290],
    [450, 610],
  ] as const) {
    c.fill(
      view.wall(x, near + margin, far - margin, low, high),
      c.fade([LAMPLIGHT, c.pick(['#f08a3c', '#e8a850', '#d9622e'])]),
    );
    c.stroke(
      along(near + margin, far - margin * 1.5, margin / 2, (slat) => view.wall(x, slat, slat + margin / 2, low, high)) +
        view.wall(x, near, far, low + 50, high - 50),
      timber,
      5 / near,
    );
    c.fill(view.floor(x, x * 0.8, near, far - margin / 3, high + 70), c.shaded('#3a2a30', 0.5, near / 18));
    c.fill(view.wall(x * 0.8, near, far - margin / 3, high + 62, high + 96), c.shaded('#66708c', 0.3, near / 18));
  }
  paperLantern(c, ...view.point(x * 0.8, 275, near * 1.12), 0.85 / near, '#e5322a');
}

export function lanternLane(c: Canvas): void {
  const view = new Perspective(c.around(0, c.half * 0.25), c.between(620, 680));
  sky(c, view.y);
  pagodaAt(c, view.x + c.around(0, 30), view.y + 10, c.between(0.62, 0.8), '#b8482c');
  woods(c, () => view.y + 10, 44, AUTUMN, 0.15);
  paving(c, view, 480, 80, '#7d7690');
  for (const block of steps(6, 0, -1))
    for (const x of [-470, 470]) teahouse(c, view, x, 0.5 * 1.42 ** block, 0.5 * 1.42 ** (block + 1));
  stroller(c, ...view.point(c.around(0, 120), 0, 1.6 + c.moment * 0.02), 1.15);
  if (c.inTurn([false, true]))
    for (const x of steps(-c.half + 50, c.half, 150))
      paperLantern(c, x, 130 - (x / c.half) ** 2 * 70, 1.1, c.pick(['#e5322a', '#f08a24']));
}

export function toriiPath(c: Canvas): void {
  const view = new Perspective(c.around(0, c.half * 0.2), c.between(540, 600));
  const bend = c.around(0, 90);
  sky(c, view.y);
  for (const row of [0, 1, 2, 3])
    woods(
      c,
      rolling(c, 250 + row * 190, 40),
      110,
      c.inTurn([SUMMER, [FOLIAGE.gold, FOLIAGE.olive], SUMMER]),
      0.5 - row * 0.16,
    );
  paving(c, view, 330, 110, '#b0a49c');
  c.glow(view.x + bend, view.y, 330, '#fff2c0', 1);
  for (const gate of steps(11, 0, -1)) {
    const depth = c.inTurn([0.95, 1.3, 1.1]) * 1.19 ** gate;
    c.at(view.standing(bend * (depth - 1) * 0.5, depth, 1.4), () => torii(c, gate / 22, gate % 2 ? 0.16 : 0));
  }
  stroller(c, ...view.point(bend * 0.6, 0, 1.9 + c.moment * 0.02), 0.95);
}

export function bambooGrove(c: Canvas): void {
  const view = new Perspective(c.around(0, c.half * 0.3), c.between(640, 720));
  const green = c.inTurn(['#3f9a4e', '#8aa832', '#1f8a70']);
  c.fill(c.band(), c.fade([c.lit(green, 0.35), c.light.sky[2], c.lit(green, 0.5)]));
  c.fill(c.band(view.y), c.fade([c.lit(green, 0.6), c.shaded(green, 0.7)]));
  paving(c, view, 240, 96, '#cdb68e');
  for (const depth of [7, 5, 3.4, 2.3, 1.6, 1.1]) {
    const distance = (depth - 1) / 7.5;
    for (const across of steps(-c.half * 1.3 * depth, c.half * 1.3 * depth, 135 + depth * 22).filter(
      (x) => Math.abs(x) > 300,
    )) {
      c.at({ ...view.standing(c.around(across, 45), depth), degrees: c.around(-across / depth / 170, 1.6) }, () => {
        const height = 1100 * depth;
        c.fill(box(-20, -height, 40, height), c.shaded(green, c.between(0.05, 0.45), distance));
        c.fill(box(-14, -height, 8, height), c.lit('#e4f2a0', distance), 0.5);
        if (depth < 5)
          c.fill(
            along(c.between(40, 160), height, 170, (node) => box(-22, -node, 44, 7)),
            c.shaded(green, 0.7, distance),
          );
      });
    }
    c.fill(
      many(170, () => leaf(c.anyX(), 430 * c.between(0, 1) ** 2 - 20, 24 + 60 / depth, c.around(1.3, 1.1), 0.2)),
      c.shaded(green, 0.25, distance),
    );
  }
  sunbeams(c, view.x - 300);
  stroller(c, ...view.point(0, 0, 1.9 + c.moment * 0.02), 1);
  grass(c, (x) => 1110 - Math.min(130, Math.abs(x - view.x) * 0.3), 60, FOLIAGE.green, 90);
}
