import { BOTTOM, type Canvas } from '../art/canvas';
import { berryTart, CHINA, citrusSlice, ramen, ring, sardines, sushi, tarts } from '../art/food';
import { hills, sky, water } from '../art/landscape';
import { mix } from '../art/light';
import { bloom, FOLIAGE } from '../art/plants';
import { along, arch, box, leaf, many, oval, petals, rounded, steps, toward } from '../art/shapes';
import { azulejos } from './towns';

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

function laidTable(
  c: Canvas,
  food: (c: Canvas) => void,
  [glaze, pattern]: readonly [string, string],
  drink: string,
): void {
  const isWide = c.half > 500;
  cup(c, isWide ? 370 : 205, isWide ? 260 : 160, glaze === CHINA ? pattern : glaze, drink);
  c.at({ x: isWide ? -100 : -15, y: isWide ? 520 : 555, scale: isWide ? 1.15 : 1, degrees: c.around(0, 35) }, () => {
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
