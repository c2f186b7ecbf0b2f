import { stroller, templeStorey, torii } from '../art/buildings';
import type { Canvas } from '../art/canvas';
import { grass, hills, rock, rolling, sky, water } from '../art/landscape';
import { AUTUMN, bough, firs, FOLIAGE, SPRIGS, SUMMER, tree, woods } from '../art/plants';
import { along, box, line, many, mapleLeaf, oval, type Point, steps } from '../art/shapes';

export function pagodaAt(c: Canvas, x: number, y: number, scale: number, colour: string, storeys: number = 5): void {
  c.at({ x, y, scale }, () => {
    const top = -storeys * 104 - 24;
    c.fill(
      box(-2.5, top - 130, 5, 140) +
        along(0, 7, 1, (ring) => oval(0, top - 24 - ring * 11, 14 - ring, 3.4)) +
        oval(0, top - 130, 6),
      c.lit('#d9a53c'),
    );
    for (const floor of steps(0, storeys - 1, 1)) {
      const width = 210 - floor * 22;
      templeStorey(c, { x: 0, y: -floor * 104, width, height: 76, colour }, floor === storeys - 1 ? 6 : width * 0.3);
    }
  });
}

function driftingLeaves(c: Canvas, top: number): void {
  for (const colour of FOLIAGE.amber)
    c.fill(
      many(7, () => mapleLeaf(c.anyX(), c.between(top, 1000), c.between(8, 17), c.angle())),
      c.lit(colour),
    );
}

export function pagoda(c: Canvas): void {
  const foliages = c.inTurn([AUTUMN, [FOLIAGE.gold, FOLIAGE.green, FOLIAGE.olive], [FOLIAGE.crimson, FOLIAGE.amber]]);
  sky(c, 640);
  hills(c, c.between(440, 520), 660);
  firs(c, rolling(c, 730, 24), 70, 0.35);
  woods(c, rolling(c, 800, 20), 56, foliages, 0.2);
  const [storeys, scale] = c.inTurn([
    [5, 1.12],
    [3, 1.45],
    [5, 0.9],
  ] as const);
  pagodaAt(
    c,
    c.half * c.between(0.1, 0.35),
    880,
    scale,
    c.inTurn(['#e6452a', '#e6452a', '#8a4c30', '#d23a2c']),
    storeys,
  );
  woods(c, rolling(c, 950, 22), 95, foliages, 0);
  if (c.inTurn([true, false])) bough(c, -1, FOLIAGE.crimson, SPRIGS.maple);
}

export function goldenPavilion(c: Canvas): void {
  const shore = c.between(610, 680);
  sky(c, shore - 100);
  hills(c, shore - 290, shore - 170, '#2f6f66');
  woods(c, rolling(c, shore - 120, 18), 60, SUMMER, 0.25);
  woods(c, rolling(c, shore - 40, 8), 62, c.inTurn([AUTUMN, SUMMER]), 0.08);
  c.at({ x: c.half * c.between(0, 0.3), y: shore - 6, scale: c.between(0.95, 1.2) }, () => {
    c.fill(box(-200, -4, 400, 12), c.shaded('#6a5a50'));
    templeStorey(c, { x: 0, y: 0, width: 320, height: 84, colour: '#7a4a2c' }, 130);
    templeStorey(c, { x: 0, y: -104, width: 290, height: 84, colour: '#ffc62e' }, 70);
    templeStorey(c, { x: 0, y: -222, width: 170, height: 80, colour: '#ffc62e' }, 4);
    c.fill('M-2-356V-374L-18-392L0-384L8-398L12-384L20-388L3-372V-356z', c.lit('#ffc62e'));
  });
  water(c, shore, 0);
  for (const size of [56, 34, 24]) rock(c, -c.half * 0.62 + (56 - size) * 3.4, shore + 200 - size * 0.3, size);
  tree(c, -c.half * 0.62, shore + 150, 190, FOLIAGE.green);
  bough(c, -1, c.inTurn([FOLIAGE.amber, FOLIAGE.crimson]), SPRIGS.maple);
}

export function gardenBridge(c: Canvas): void {
  const [shore, middle, span] = [c.between(620, 690), c.around(0, 60), c.between(270, 330)];
  sky(c, shore - 150);
  firs(c, rolling(c, shore - 220, 30), 130, 0.55);
  woods(c, rolling(c, shore - 90, 16), 80, c.inTurn([SUMMER, [FOLIAGE.gold, FOLIAGE.olive]]), 0.3);
  for (const side of [-1, 1]) tree(c, middle + side * (span + 70), shore, c.between(460, 600), c.pick(AUTUMN));
  const deck = (at: number, rise: number): Point => [middle + at * span, shore - 24 - 120 * (1 - at * at) - rise];
  const curve = (rise: number): string => line(...steps(-1, 1, 0.05).map((at) => deck(at, rise)));
  stroller(c, ...deck(c.around(0, 0.3) + c.moment * 0.015, 4), 0.85);
  c.stroke(
    [-0.7, -0.45, 0.45, 0.7].map((at) => line(deck(at, 0), deck(at, -150))).join('') + curve(-14),
    c.shaded('#5a2420', 0.5),
    15,
  );
  c.stroke(curve(0), c.lit('#e63c24'), 20);
  c.stroke(curve(34) + curve(62) + along(-1, 1, 0.2, (at) => line(deck(at, 0), deck(at, 76))), c.lit('#f24a28'), 8);
  c.fill(
    along(-1, 1, 0.2, (at) => oval(...deck(at, 81), 6.5, 9)),
    c.lit('#f5c451'),
  );
  for (const x of steps(span - 20, c.half + 100, 60))
    for (const side of [-1, 1]) rock(c, middle + side * x, shore + 2, c.between(36, 66));
  water(c, shore, 0.05);
  driftingLeaves(c, shore + 40);
}

export function lakeGate(c: Canvas): void {
  const shore = c.between(690, 740);
  const sun = sky(c, shore);
  hills(c, shore - c.between(130, 230), shore - 40);
  firs(c, (x) => shore + 8 - 50 * (x / c.half) ** 2, 56, 0.12);
  c.at({ x: c.half * c.between(-0.1, 0.25), y: shore + 12, scale: c.between(0.62, 0.82) }, () => torii(c, 0));
  water(c, shore, 0.25, sun);
  grass(c, (x) => 1180 - 190 * (x / c.half) ** 2, 40, [FOLIAGE.olive[0], FOLIAGE.gold[2]], 190);
  bough(c, 1, c.inTurn([FOLIAGE.amber, FOLIAGE.gold, FOLIAGE.gold, FOLIAGE.crimson]), SPRIGS.maple);
}
