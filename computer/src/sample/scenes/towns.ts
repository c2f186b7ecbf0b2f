import { domedTower, house, keep, PLASTERS } from '../art/buildings';
import type { Canvas } from '../art/canvas';
import { hills, rock, rolling, sky, water } from '../art/landscape';
import { LAMPLIGHT } from '../art/light';
import { bough, crown, FOLIAGE, SPRIGS, SUMMER, woods } from '../art/plants';
import { along, arch, box, leaf, line, many, oval, petals, polygon, steps, toward } from '../art/shapes';
import { sailboat } from '../art/vehicles';

export function rooftops(c: Canvas): void {
  const sun = sky(c, 500);
  hills(c, 455, 490);
  water(c, 500, 0.7, sun);
  for (const y of [540, 590]) sailboat(c, -c.half * c.between(0.3, 0.85), y, (y - 480) / 480);
  const [slope, zoom] = [c.between(110, 190) / c.half, c.inTurn([1, 1.4, 1.15])];
  for (const row of steps(0, 4, 1)) {
    const [width, distance] = [(70 + row * 24) * zoom, 0.24 - row * 0.06];
    const ground = (x: number): number => 650 + row * (70 + row * 13) - x * slope * (1 - row * 0.15);
    if (row === 0) {
      const x = c.half * c.between(0.15, 0.45);
      for (const [offset, breadth, height] of [
        [0, 130, 260],
        [-105, 52, 230],
        [105, 52, 230],
      ] as const) {
        domedTower(
          c,
          { x: x + offset, y: ground(x), width: breadth, height, colour: '#fff8ec', distance: 0.1 },
          c.inTurn(['#fff8ec', '#e0703c', '#6fb0a8']),
        );
      }
    }
    for (const x of steps(c.half + 20, -c.half - width / 2, -width * 0.92)) {
      house(c, {
        x,
        y: ground(x) + 80,
        width: width * c.between(0.92, 1.15),
        height: 80 + width * c.between(0.6, 1.15),
        colour: c.pick(PLASTERS),
        distance,
      });
      if (c.chance(0.22))
        crown(
          c,
          x + width / 2,
          ground(x) - width * 0.45,
          width * 0.46,
          c.pick([FOLIAGE.green, FOLIAGE.jacaranda]),
          distance,
        );
    }
  }
  if (c.inTurn([true, false, false])) bough(c, -1, FOLIAGE.magenta, SPRIGS.flower);
}

export function azulejos(c: Canvas, side: number, colour: string): void {
  const [middle, count] = [side / 2, c.pick([4, 8])];
  c.fill(c.band(), c.shaded('#f8f3e6', 0.3));
  c.fill(
    c.allOver(side, (x, y) => box(x, y, side - 1.5, side - 1.5)),
    c.lit('#f8f3e6'),
  );
  c.fill(
    c.allOver(
      side,
      (x, y) => oval(x, y, side * 0.24) + petals(x + middle, y + middle, side * 0.42, count, 0, 2.8 / count),
    ),
    c.lit(colour),
  );
  c.fill(
    c.allOver(side, (x, y) => petals(x, y, side * 0.2, 4, Math.PI / 4, 0.6)),
    c.lit('#f8f3e6'),
  );
  c.fill(
    c.allOver(side, (x, y) => oval(x + middle, y + middle, side * 0.08)),
    c.lit('#f3b428'),
  );
}

function doorway(c: Canvas, x: number, top: number, width: number, height: number, colour: string): void {
  const [left, spring] = [x - width / 2, top + width / 2];
  c.fill(arch(left - 22, top - 22, width + 60, height + 44), c.light.shadow, 0.3);
  c.fill(arch(left - 28, top - 28, width + 56, height + 44), c.lit('#efe0c4'));
  c.fill(arch(left, top, width, height), c.fade([c.shaded(colour, 0.25), c.lit(colour), c.lit(colour)]));
  c.fill(arch(left + 14, top + 14, width - 28, width / 2 - 14), c.glass());
  c.stroke(
    many(7, (i) => leaf(x, spring, width / 2 - 16, -((i + 0.5) * Math.PI) / 7, 0.3)),
    c.lit('#f6ead0'),
    2.5,
  );
  const panel = (height - width / 2 - 30) / 3;
  const panels = along(0, 2, 1, (row) =>
    [left + 18, x + 14].map((edge) => box(edge, spring + 24 + row * panel, width / 2 - 32, panel - 22)).join(''),
  );
  c.fill(panels, c.shaded(colour, 0.18));
  c.stroke(panels + line([x, spring], [x, top + height]), c.shaded(colour, 0.55), 3.5);
  c.stroke(oval(x - 22, spring + panel * 1.5, 9) + oval(x + 22, spring + panel * 1.5, 9), c.lit('#f7c948'), 4);
}

export function tiledDoor(c: Canvas): void {
  const [glaze, paint] = c.inTurn([
    ['#1f56b0', '#d8392c'],
    ['#13866f', '#f2b226'],
    ['#e0952a', '#17639c'],
    ['#2b83c9', '#1c7a56'],
    ['#c8503c', '#1d8f9a'],
  ] as const);
  const x = c.around(0, c.half * 0.2);
  azulejos(c, c.pick([70, 85, 100]), glaze);
  c.fill(c.band(800, 900), c.lit('#dcc9a6'));
  for (const side of [-1, 1]) doorway(c, x + side * 470, 300, 170, 340, paint);
  doorway(c, x, c.between(220, 260), 280, 650, paint);
  c.fill(c.band(890), c.shaded('#b7a892'));
  c.fill(
    along(894, 1000, 18, (y) =>
      along(-c.half - c.between(0, 30), c.half, 32, (left) => box(left, y, c.between(25, 29), 14)),
    ),
    c.lit('#eadfca'),
  );
  for (const pot of [x - 250, x + 255]) {
    const top = c.between(610, 720);
    c.stroke(line([pot, 850], [pot, top]), c.shaded('#5a3a30'), 8);
    c.fill(
      polygon([pot - 50, 830], [pot + 50, 830], [pot + 34, 935], [pot - 34, 935]) + box(pot - 56, 818, 112, 20),
      c.fade([c.lit('#e27a45'), c.shaded('#c85a32')], 'across'),
    );
    crown(c, pot, top, 105, FOLIAGE.green);
    c.fill(
      many(11, () => oval(c.around(pot, 70), c.around(top, 48), 9)),
      c.lit('#ffa21f'),
    );
  }
  c.fill(polygon([c.half, 0], [c.half, c.between(400, 800)], [-c.half * 0.6, 0]), c.light.shadow, 0.22);
  for (const foliage of [FOLIAGE.green, c.inTurn([FOLIAGE.magenta, FOLIAGE.crimson, FOLIAGE.jacaranda])])
    bough(c, 1, foliage, foliage === FOLIAGE.green ? SPRIGS.leaf : SPRIGS.flower);
}

export function palace(c: Canvas): void {
  const [x, y] = [c.half * c.between(-0.05, 0.25), c.between(650, 710)];
  const [main, second, third] = c.inTurn([
    ['#fbbf24', '#d9402f', '#9a9bd0'],
    ['#f5ead6', '#e8d5b5', '#f5ead6'],
    ['#d9402f', '#fbbf24', '#f09a8a'],
  ] as const);
  sky(c, 700);
  hills(c, 580, 740, '#2f6f7a');
  c.at({ x, y, scale: c.inTurn([1.2, 0.9, 1.05, 1.35]) }, () => {
    keep(c, { x: -130, y: 0, width: 56, height: c.between(350, 400), colour: second });
    keep(c, { x: -130, y: 40, width: 104, height: 320, colour: second });
    domedTower(c, { x: c.between(0, 30), y: 0, width: 46, height: c.between(250, 310), colour: main }, '#f7d774');
    keep(c, { x: -205, y: 60, width: 120, height: c.between(190, 240), colour: second });
    keep(c, { x: -10, y: 40, width: 180, height: c.between(210, 250), colour: third });
    domedTower(
      c,
      { x: 140, y: 40, width: 124, height: c.between(250, 300), colour: main },
      c.inTurn(['#f7d774', '#d9603a']),
    );
    domedTower(c, { x: 240, y: 70, width: 44, height: 210, colour: main }, '#6fb0a8');
    keep(c, { x: 10, y: 70, width: 400, height: 150, colour: main });
  });
  for (const row of steps(0, 3, 1)) {
    const ground = (at: number): number =>
      y + 25 + row * 92 + (190 - row * 50) * (1 - Math.exp(-(((at - x) / 520) ** 2)));
    woods(c, ground, 48 + row * 17, row === 3 ? [...SUMMER, FOLIAGE.jacaranda] : SUMMER, 0.18 - row * 0.06);
    if (row === 0) for (const offset of [-170, 120, -60]) rock(c, x + offset, y + 130, c.between(70, 110), '#b9ab98');
  }
}

function firework(c: Canvas, x: number, y: number, radius: number): void {
  const colour = c.pick(['#ff7a8a', '#ffd36a', '#7fe3ff', '#d9a0ff']);
  c.glow(x, y, radius * 1.3, colour, 0.5);
  for (const reach of [1, 0.7, 0.4]) {
    const sparks = along(0, 6.2, 0.19, (angle) =>
      leaf(
        ...toward(x, y, angle + reach, radius * reach * c.between(0.55, 0.68)),
        radius * reach * 0.4,
        angle + reach,
        0.09,
      ),
    );
    c.fill(sparks, reach === 0.7 ? '#fff6dc' : colour);
  }
}

export function skyline(c: Canvas): void {
  const shore = c.between(660, 740);
  sky(c, shore);
  if (c.light.hasLamps && c.inTurn([true, false]))
    for (const at of [-0.1, 0.55, 0.25]) firework(c, c.half * at, c.between(130, 320), c.between(100, 180));
  hills(c, shore - 250, shore - 130);
  for (const distance of [0.4, 0.2, 0]) {
    for (const x of steps(-c.half, c.half, 66)) {
      const [left, width] = [c.around(x, 22), c.whole(4, 6) * 11 + 5];
      const top = shore - c.between(70, 230 + distance * 380) * (1.2 - 0.7 * Math.abs(x / c.half));
      const spire = c.chance(0.3)
        ? box(left + 10, top - 16, width - 20, 17) + box(left + width / 2 - 1, top - 60, 2.5, 50)
        : '';
      const colour = c.pick(['#4f86b0', '#77b3c4', '#c9b8a6', '#3b5c8f']);
      c.fill(box(left, top, width, shore - top) + spire, c.shaded(colour, c.light.hasLamps ? 0.6 : 0.1, distance));
      c.fill(box(left + width, top + 3, 12, shore - top), c.shaded(colour, 0.75, distance));
      c.fill(
        along(top + 9, shore - 14, 14, (y) =>
          along(left + 5, left + width - 9, 11, (pane) => (c.chance(0.55) ? box(pane, y, 6, 8) : '')),
        ),
        c.light.hasLamps ? LAMPLIGHT : c.light.sky[2],
        1 - distance * 1.5,
      );
    }
  }
  woods(c, rolling(c, shore - 8, 1), 22, SUMMER, 0);
  water(c, shore, 0.2);
  sailboat(c, c.anyX() * 0.5 + c.moment * 4, shore + 170, 0.55);
}
