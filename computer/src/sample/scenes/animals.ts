import { BOTTOM, type Canvas } from '../art/canvas';
import { below, grass, hills, rolling, sky, sunbeams } from '../art/landscape';
import { bloom, bough, FOLIAGE, SPRIGS, tree } from '../art/plants';
import { along, leaf, line, many, mapleLeaf, oval, polygon, steps, toward } from '../art/shapes';

const DEER_BODY =
  'M-104-168Q-60-188 20-176Q56-180 70-224L82-266Q98-286 120-272L158-248Q160-236 146-234L116-232Q112-170 82-128L72-66L74 0H63L58-64L48-112Q0-100-52-118L-82-66L-78 0H-89L-98-70L-90-104Q-120-130-104-168z';
const DEER_FAR_LEGS = 'M26-120L34-62L26 0H37L47-62L54-120zM-76-124L-60-66L-48 0H-37L-46-68L-40-124z';
const ANTLERS =
  'M98-278Q70-320 84-376M86-300L112-322M79-330L54-356M80-346L102-366M106-278Q124-320 118-368M118-312L142-330';

function deer(c: Canvas, hasAntlers: boolean): void {
  c.fill(oval(-10, 0, 130, 11), c.light.shadow, 0.28);
  c.fill(DEER_FAR_LEGS + leaf(104, -274, 40, -1.2), c.shaded('#8a4a26', 0.45));
  if (hasAntlers) c.stroke(ANTLERS, c.shaded('#6a4a34', 0.3), 5.5);
  c.fill(leaf(-100, -168, 38, 2.3, 0.7), c.lit('#fff6e6'));
  c.fill(DEER_BODY, c.fade([c.lit('#b8662e'), c.lit('#a85a2a'), c.shaded('#6a3820', 0.4)]));
  c.fill(leaf(92, -268, 48, -2.5, 0.6), c.lit('#9a5228'));
  c.fill(
    along(-84, 36, 17, (x) => along(-164, -134, 15, (y) => oval(c.around(x, 5), c.around(y, 3), 3.2, 2.4))) +
      leaf(114, -232, 56, 1.9, 0.22),
    c.lit('#fff0d8'),
  );
  c.fill(oval(118, -259, 3.6) + oval(155, -244, 5.5), '#20141a');
}

export function deerPark(c: Canvas): void {
  const foliage = c.inTurn([FOLIAGE.gold, FOLIAGE.crimson, FOLIAGE.amber, FOLIAGE.olive]);
  sky(c, 680);
  hills(c, 540, 660, '#4f7a6a');
  const ground = rolling(c, 720, 10);
  c.fill(below(c, ground), c.fade([c.lit('#d5cf74', 0.35), c.shaded('#6f8f3a', 0.25)]));
  for (const x of steps(-c.half, c.half, 250)) tree(c, c.around(x, 60), 740, c.between(220, 320), foliage, 0.45);
  for (const side of [-1, 1]) tree(c, side * c.half * c.between(0.7, 0.9), 830, c.between(640, 800), foliage);
  sunbeams(c, -c.half * 0.5);
  for (const colour of foliage)
    c.fill(
      many(130, () => leaf(c.anyX(), c.between(760, BOTTOM), c.between(9, 22), c.around(0, 0.5))),
      c.lit(colour),
    );
  c.at({ x: c.between(170, 260), y: 850, scale: 0.62, isFlipped: true }, () => deer(c, false));
  c.at({ x: c.between(-140, -50) + c.moment * 4, y: 930, scale: c.between(1.1, 1.4) }, () =>
    deer(c, c.inTurn([true, true, false])),
  );
  grass(c, () => 960, 60, FOLIAGE.olive, 44);
}

function koi(c: Canvas): void {
  const [skin, patch] = c.pick([
    ['#fff6ea', '#ee3d1e'],
    ['#fb7a1c', '#fff6ea'],
    ['#ffc23a', '#f58a1c'],
    ['#fff6ea', '#f2601c'],
  ] as const);
  const body = 'M120 0Q112-34 50-36Q-40-36-112 26Q-30 8 46 34Q110 36 120 0z';
  c.at({ x: -14, y: 24 }, () => c.fill(body, c.light.shadow, 0.35));
  c.fill(
    leaf(62, -28, 62, -2.2) + leaf(58, 28, 62, 2.3) + leaf(-102, 22, 78, 3.1, 0.45) + leaf(-102, 20, 78, 2.1, 0.45),
    skin,
    0.7,
  );
  c.fill(body, skin);
  c.within(body, () => {
    c.fill(
      along(-70, 90, 52, (x) => many(3, () => oval(c.around(x, 12), c.around(-4, 20), c.between(10, 21)))),
      patch,
    );
    c.stroke(
      along(-70, 60, 11, (x) => along(-34 + (x % 2) * 5, 30, 11, (y) => `M${x} ${y}q-7 5 0 10`)),
      '#7a2a14',
      0.7,
      0.35,
    );
  });
  c.fill(oval(100, -16, 3.4) + oval(100, 17, 3.4), '#1a1420');
}

export function koiPond(c: Canvas): void {
  const [deep, shallow] = c.inTurn([
    ['#073f4c', '#16908c'],
    ['#10245a', '#2f6cb4'],
    ['#16402c', '#4f9468'],
  ] as const);
  c.fill(c.band(), c.fade([deep, shallow, deep]));
  c.fill(
    many(150, () => oval(c.anyX(), c.between(0, BOTTOM), c.between(12, 34), c.between(10, 22))),
    deep,
    0.3,
  );
  const count = c.inTurn([5, 3, 7]);
  for (const i of steps(1, count, 1)) {
    const angle = c.around((i * 2 * Math.PI) / count, 0.15) + c.moment * 0.02;
    const [x, y] = toward(0, 520, angle, count > 3 && i % 2 ? 300 : 165);
    c.at({ x, y, degrees: (angle * 180) / Math.PI + 100, scale: c.around(1.9 - count * 0.13, 0.12) }, () => koi(c));
    c.stroke(
      along(40, 110, 32, (radius) => oval(x + 60, y - 40, radius)),
      '#d8fff6',
      1.4,
      0.3,
    );
  }
  for (const i of steps(0, 13, 1)) {
    const [x, y] = toward(0, 520, c.around(i % 2 ? 0.8 : 3.2, 0.55), c.between(420, 620));
    const [radius, notch] = [c.between(48, 92), c.angle()];
    c.fill(oval(x - 8, y + 14, radius), deep, 0.6);
    c.fill(
      polygon([x, y], ...steps(0.15, 6.15, 0.15).map((turn) => toward(x, y, notch + turn, radius))),
      c.pick(['#4fa254', '#7cba58', '#2f8752']),
    );
    c.stroke(
      along(0.5, 5.9, 0.48, (turn) => line([x, y], toward(x, y, notch + turn, radius * 0.9))),
      '#cdeb9a',
      1.3,
      0.6,
    );
    if (i > 10) bloom(c, x, y, 56, '#ffc4da', 12);
  }
  for (const colour of FOLIAGE.amber)
    c.fill(
      many(5, () => mapleLeaf(c.anyX(), c.between(0, BOTTOM), c.between(16, 28), c.angle())),
      colour,
    );
  bough(c, 1, c.inTurn([FOLIAGE.crimson, FOLIAGE.gold]), SPRIGS.maple);
}
