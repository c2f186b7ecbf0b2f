import { BOTTOM, type Canvas } from '../art/canvas';
import { hills, sky, water } from '../art/landscape';
import { mix } from '../art/light';
import { bloom, FOLIAGE } from '../art/plants';
import { along, arch, box, leaf, line, many, oval, petals, rounded, steps, toward } from '../art/shapes';
import { azulejos } from './towns';

const CHINA = '#fbf7ee';

function ring(count: number, radius: number, shape: (x: number, y: number, angle: number) => string): string {
  return many(count, (i) => shape(...toward(0, 0, (i * 2 * Math.PI) / count, radius), (i * 2 * Math.PI) / count));
}

function planks(c: Canvas, colour: string): void {
  for (const y of steps(0, BOTTOM, 125)) c.fill(c.band(y, y + 126), c.shaded(colour, c.between(0, 0.14)));
  c.fill(
    many(240, () => leaf(c.anyX() - 150, c.between(0, BOTTOM), c.between(120, 380), 0, 0.01)) +
      along(0, BOTTOM, 125, (y) => c.band(y, y + 3)),
    c.shaded(colour, 0.5),
    0.6,
  );
}

function plate(c: Canvas, radius: number, glaze: string, pattern: string): void {
  c.fill(oval(radius * 0.05, radius * 0.08, radius * 1.02), c.light.shadow, 0.35);
  c.fill(oval(0, 0, radius), glaze);
  c.fill(oval(0, 0, radius * 0.78), mix(glaze, c.light.shadow, 0.07));
  c.stroke(oval(0, 0, radius * 0.97) + oval(0, 0, radius * 0.8), pattern, radius * 0.012);
  c.fill(
    ring(26, radius * 0.885, (x, y, angle) => petals(x, y, radius * 0.07, 4, angle, 0.6)),
    pattern,
  );
}

function cup(c: Canvas, x: number, y: number, glaze: string, drink: string): void {
  c.at({ x, y, degrees: c.around(20, 50) }, () => {
    plate(c, 135, glaze, CHINA);
    c.fill(oval(8, 10, 92), c.light.shadow, 0.3);
    c.fill(oval(0, 0, 90) + rounded(76, -14, 54, 28, 12), CHINA);
    c.fill(oval(0, 0, 78), mix(drink, '#20100a', 0.4));
    c.fill(oval(1, 2, 72), drink);
    c.fill(
      along(
        0,
        4,
        1,
        (i) => leaf(0, 44 - i * 18, 56 - i * 9, -0.5, 0.35) + leaf(0, 44 - i * 18, 56 - i * 9, 3.64, 0.35),
      ) + oval(0, -48, 9),
      '#fff3dc',
    );
  });
}

function citrusSlice(c: Canvas, x: number, y: number, scale: number, colour: string): void {
  c.at({ x, y, scale, degrees: c.between(0, 90) }, () => {
    c.fill(oval(4, 5, 51), c.light.shadow, 0.25);
    c.fill(oval(0, 0, 50), colour);
    c.fill(
      ring(30, 18, (px, py, angle) => leaf(px, py, 20, angle, 0.14)),
      '#ffffff',
      0.35,
    );
    c.stroke(
      oval(0, 0, 44) + oval(0, 0, 42) + oval(0, 0, 2) + ring(10, 43, (px, py) => line([0, 0], [px, py])),
      '#fff6dc',
      2.6,
    );
  });
}

function tarts(c: Canvas): void {
  const count = c.whole(3, 5);
  for (const i of steps(1, count, 1)) {
    const [x, y] = toward(0, 0, (i * 2 * Math.PI) / count, 62 + count * 17);
    c.at({ x, y, scale: 1.42 - count * 0.1 }, () => {
      c.fill(oval(6, 9, 86), c.light.shadow, 0.28);
      c.fill(oval(0, 0, 78) + ring(20, 74, (px, py) => oval(px, py, c.between(10, 14))), '#d8923e');
      c.stroke(
        many(4, (layer) => oval(c.around(0, 2), c.around(0, 2), 66 + layer * 4.5)),
        '#96501e',
        1.2,
      );
      c.fill(oval(0, 0, 63), '#ffcd45');
      for (const [colour, size] of [
        ['#eb9a26', 17],
        ['#a04c18', 10],
        ['#54240f', 6],
      ] as const) {
        c.fill(
          many(9, () =>
            oval(...toward(0, 0, c.angle(), c.between(4, 42)), size * c.between(0.4, 1.2), size * c.between(0.4, 1)),
          ),
          colour,
          0.8,
        );
      }
    });
  }
}

function sardines(c: Canvas): void {
  for (const y of steps(-120, 120, 80)) {
    c.at({ x: c.around(0, 14), y, isFlipped: c.chance(0.4), scale: 1.08 - Math.abs(y) / 900 }, () => {
      c.fill(
        'M200 0Q130-44 20-36Q-80-30-150-7L-204-36L-184 0L-204 36L-150 7Q-80 32 20 36Q130 40 200 0z',
        c.fade(['#16365e', '#5f9cbc', '#e8eef0', '#9fb0bc']),
      );
      c.stroke(`M128-28Q106 0 128 27${along(-80, 70, 36, (x) => line([x, -24], [x + 18, 24]))}`, '#33261e', 4, 0.65);
      c.fill(oval(160, -5, 9), CHINA);
      c.fill(oval(160, -5, 5) + along(-60, 100, 20, (x) => oval(x, -13, 2.4)), '#141c2c');
    });
  }
  for (const y of [-205, 200]) citrusSlice(c, c.around(0, 70), y, 1.15, '#fbd227');
  c.fill(
    many(40, () => petals(c.around(0, 180), c.around(0, 170), c.between(6, 13), 3, c.angle(), 0.7)),
    '#3f9440',
  );
}

function berryTart(c: Canvas): void {
  c.fill(oval(0, 0, 220) + ring(36, 218, (x, y) => oval(x, y, 20)), '#d8964a');
  c.fill(oval(0, 0, 204), '#fff0c8');
  c.fill(
    ring(15, 204, (x, y, angle) => leaf(x, y, 100, angle + Math.PI, 1)),
    '#de2638',
  );
  c.fill(
    ring(15, 166, (x, y) => many(10, () => oval(c.around(x, 18), c.around(y, 18), 1.7))),
    '#ffe28a',
  );
  c.fill(
    ring(15, 94, (x, y) => oval(x, y, 19)),
    '#33377e',
  );
  c.fill(
    ring(15, 94, (x, y, angle) => petals(x - 3, y - 3, 8, 5, angle, 0.6)),
    '#a9b2ea',
  );
  citrusSlice(c, 0, 0, 1.35, c.pick(['#7cba34', '#fb9420']));
}

function ramen(c: Canvas): void {
  c.fill(oval(0, 0, 240), '#c9802e');
  for (const i of steps(0, 11, 1)) {
    const [x, y] = toward(0, 0, i * 2.4, 40 * Math.sqrt(i));
    const noodles = along(34, 86, 13, (radius) => oval(x, y, radius, radius * 0.85));
    c.stroke(noodles, '#b9772a', 13);
    c.stroke(noodles, '#fbdf94', 8);
  }
  c.fill(box(-90, -290, 130, 170), '#1c3626');
  for (const y of [-70, 10, 90]) {
    c.fill(oval(-135 + y * 0.2, y, 76), '#96502c');
    c.fill(oval(-135 + y * 0.2, y, 67), '#eab79a');
    c.stroke(oval(-130 + y * 0.2, y, 42) + oval(-126 + y * 0.2, y, 18), '#fbe6d2', 7);
  }
  for (const [x, y] of [
    [130, -70],
    [150, 50],
  ] as const) {
    c.fill(oval(x, y, 70, 54), CHINA);
    c.fill(oval(x + 6, y, 33), c.fade(['#ffb81f', '#ee7412']));
  }
  c.stroke(
    many(40, () => oval(c.around(20, 62), c.around(120, 62), c.between(6, 11))),
    '#4aa03c',
    5,
  );
}

function sushi(c: Canvas): void {
  for (const x of steps(-150, 150, 100)) {
    const fish = rounded(x - 38, -170, 76, 170, 30);
    c.fill(
      many(70, () => oval(c.around(x, 38), c.around(-84, 76), 6, 9)),
      CHINA,
    );
    c.fill(fish, c.pick(['#fb7f45', '#d42f42', '#fb9560', '#fbcb3c']));
    c.within(fish, () =>
      c.stroke(
        along(-190, 0, 22, (y) => `M${x - 40} ${y}q46 4 80 40`),
        '#ffe9d6',
        3.5,
        0.75,
      ),
    );
    c.fill(oval(x, 90, 47), '#12261c');
    c.fill(
      many(80, (i) => oval(...toward(x, 90, i * 2.4, 4.1 * Math.sqrt(i)), 4.6, 3.6)),
      CHINA,
    );
    c.fill(rounded(x - 16, 74, 32, 32, 9), c.pick(['#fb7f45', '#d42f42', '#74b53c']));
  }
  c.fill(petals(-40, 190, 38, 7, 0, 0.9), '#96c247');
  c.fill(petals(50, 188, 44, 6, 0, 0.9), '#fbbcb0');
}

function laidTable(
  c: Canvas,
  food: (c: Canvas) => void,
  [glaze, pattern]: readonly [string, string],
  drink: string,
): void {
  const isWide = c.half > 500;
  cup(c, isWide ? 370 : 170, isWide ? 260 : 170, glaze === CHINA ? pattern : glaze, drink);
  c.at({ x: isWide ? -100 : -15, y: isWide ? 520 : 630, scale: isWide ? 1.15 : 1, degrees: c.around(0, 35) }, () => {
    plate(c, 310, glaze, pattern);
    food(c);
  });
}

export function custardTarts(c: Canvas): void {
  azulejos(c, c.pick([125, 165]), c.inTurn(['#1f56b0', '#13866f', '#d9603a']));
  laidTable(
    c,
    tarts,
    c.inTurn([
      ['#1c4a9c', CHINA],
      [CHINA, '#d8392c'],
      ['#127c84', CHINA],
    ] as const),
    '#b9763a',
  );
}

export function grilledSardines(c: Canvas): void {
  planks(c, c.inTurn(['#2a86b4', '#e9b43c']));
  laidTable(
    c,
    sardines,
    c.inTurn([
      ['#d9683a', '#ffe9c0'],
      [CHINA, '#1f56b0'],
    ] as const),
    '#8a4a22',
  );
}

export function japaneseSupper(c: Canvas): void {
  planks(c, c.inTurn(['#34507a', '#d9a566', '#7a4630', '#a8322c']));
  laidTable(
    c,
    c.inTurn([ramen, sushi]),
    c.inTurn([
      ['#c42c26', '#ffdf9e'],
      ['#222c3c', '#d9b45c'],
      [CHINA, '#27407c'],
    ] as const),
    '#86b03e',
  );
  c.at({ x: c.half > 500 ? 400 : 310, y: 720, degrees: c.around(8, 6) }, () => {
    c.fill(rounded(-44, -190, 96, 26, 12), CHINA);
    c.fill('M-12-250h6l5 500h-16zM12-250h6l15 500h-16z', '#24161a');
  });
}

export function teatime(c: Canvas): void {
  const check = c.inTurn(['#e0453c', '#3a86c8', '#e9ae24']);
  c.fill(c.band(), CHINA);
  c.fill(
    along(0, BOTTOM, 90, (y) => c.band(y, y + 45)),
    check,
    0.5,
  );
  c.fill(
    along(-c.half, c.half, 90, (x) => box(x, 0, 45, BOTTOM)),
    check,
    0.5,
  );
  laidTable(c, berryTart, [CHINA, '#1f7a72'], '#b9763a');
}

export function citrus(c: Canvas): void {
  planks(c, c.inTurn(['#0f7f86', '#f3c9bc', '#233c74']));
  for (const colour of FOLIAGE.green)
    c.fill(
      many(16, () => leaf(c.anyX(), c.between(0, BOTTOM), c.between(110, 170), c.angle())),
      colour,
    );
  for (const i of steps(0, 24, 1))
    citrusSlice(
      c,
      ...toward(0, 500, i * 2.4, 138 * Math.sqrt(i)),
      c.between(1.4, 2.5),
      c.pick(['#fb8c1a', '#fbcf24', '#f0524a', '#8cc038', '#fb8c1a']),
    );
}

export function windowsill(c: Canvas): void {
  const [wall, glaze, ...colours] = c.inTurn([
    ['#1f6a6c', CHINA, '#ff8a5c', '#ffd9b8', '#f2504a'],
    ['#e9a48c', '#1f4c9c', '#ffffff', '#ffd23c'],
    ['#e8b53e', '#1c6a5c', '#f0609c', '#ffd0e0', '#b0308a'],
    ['#2c3a6c', '#e07a42', '#ffc61e', '#fff0c0'],
  ] as const);
  const opening = arch(-290, 70, 580, 760);
  c.fill(c.band(), wall);
  c.fill(
    c.allOver(80, (x, y) => petals(x, y, 15, 4, 0, 0.6) + oval(x + 40, y + 40, 3)),
    '#ffffff',
    0.25,
  );
  c.within(opening, () => {
    const sun = sky(c, 640);
    hills(c, 540, 625);
    water(c, 640, 0.8, sun);
  });
  c.stroke(opening, CHINA, 26);
  c.stroke('M-290 360H290M0 70V830', CHINA, 9);
  c.fill(box(-350, 880, 710, 36), c.light.shadow, 0.3);
  c.fill('M-303 820H303L360 870V892H-360V870z', mix(CHINA, wall, 0.15));
  const heads = steps(0, 15, 1)
    .map((i) => toward(30, 440, i * 2.4, 50 * Math.sqrt(i)))
    .reverse();
  c.stroke(heads.map(([x, y]) => `M30 700Q30 ${y + 80} ${x} ${y}`).join(''), FOLIAGE.green[0], 5);
  for (const green of FOLIAGE.green)
    c.fill(
      heads.map(([x, y]) => leaf(x, y, c.between(70, 120), c.around(Math.atan2(y - 520, x - 30), 0.9), 0.35)).join(''),
      green,
    );
  c.fill(
    'M-14 640H74Q60 680 104 730Q136 800 84 856H-24Q-76 800-44 730Q0 680-14 640z',
    c.fade([mix(glaze, '#ffffff', 0.25), glaze, mix(glaze, c.light.shadow, 0.45)], 'across'),
  );
  c.fill(
    along(-30, 90, 30, (x) => petals(x, 780, 15, 4, 0, 0.6)),
    wall,
  );
  for (const [x, y] of heads) bloom(c, x, y, c.between(44, 66), c.pick(colours), c.inTurn([6, 12, 7, 20]));
  for (const x of [-200, -135]) c.fill(oval(x, 828, 33), c.fade(['#ffb030', '#e8641a']));
}
