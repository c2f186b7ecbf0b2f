import { house } from '../art/buildings';
import { BOTTOM, type Canvas } from '../art/canvas';
import { below, grass, hills, peak, rock, rolling, sky, trace, water } from '../art/landscape';
import { mix } from '../art/light';
import { Perspective } from '../art/perspective';
import { bloom, fir, firs, FOLIAGE, SUMMER, tree, woods } from '../art/plants';
import { along, leaf, line, many, oval, steps } from '../art/shapes';
import { balloon } from '../art/vehicles';

function range(c: Canvas, base: number): void {
  for (const at of [-0.9, 0.8, -0.3]) peak(c, c.around(at * c.half, 80), base - c.between(220, 320), base, 0.45);
  peak(c, c.half * c.between(0, 0.35), base - c.between(390, 480), base, 0.1);
}

export function mountainLake(c: Canvas): void {
  const shore = c.between(570, 660);
  sky(c, shore);
  range(c, shore);
  firs(c, (x) => shore - 4 - 50 * (x / c.half) ** 2, 50, 0.3);
  firs(c, (x) => shore + 60 - 150 * (x / c.half) ** 2, 100, 0.08);
  water(c, shore, 0);
  c.at({ x: c.around(40, 140) + c.moment * 4, y: shore + 210 }, () => {
    c.stroke(oval(0, 8, 150, 12) + oval(0, 8, 200, 22), c.light.sky[2], 1.4, 0.5);
    c.fill(`M-32-12L-28-52Q-16-62-6-50L0-12z`, c.lit('#f7b52c'));
    c.fill(`${oval(-17, -68, 10)}M10-58L-52 22L-42 26L13-56z`, c.shaded('#4a3028'));
    c.fill('M-112-28Q0-4 112-28Q104 8 66 8H-66Q-104 8-112-28z', c.lit('#e03a28'));
  });
  c.fill(
    many(3, (i) => fir(-c.half + 20 + i * 70, BOTTOM, c.between(480, 620) - i * 130)),
    c.shaded('#124238', 0.65),
  );
  for (const i of steps(0, 4, 1)) rock(c, -c.half + i * 80, BOTTOM, 100 - i * 14);
}

export function snowCabin(c: Canvas): void {
  sky(c, 640);
  range(c, 680);
  firs(c, rolling(c, 690, 16), 90, 0.35);
  const drift = (y: number): void =>
    c.fill(below(c, rolling(c, y, 18)), c.fade([mix(c.lit('#ffffff'), '#ffffff', 0.3), c.shaded('#cfe0f8', 0.25)]));
  drift(730);
  house(
    c,
    { x: c.around(-30, 90), y: 850, width: 230, height: 125, colour: c.inTurn(['#c8352c', '#e09a2c']) },
    '#ffffff',
  );
  drift(860);
  for (const at of [-0.95, 0.7, -0.72, 0.92]) {
    const [x, y, height] = [at * c.half, c.between(900, 990), c.between(300, 480)];
    c.fill(fir(x, y, height), c.shaded('#17564e', 0.4));
    c.within(fir(x, y, height), () =>
      c.fill(
        many(70, () => leaf(c.around(x, height * 0.2), y - height * c.between(0.15, 1), 44, c.around(2.7, 0.2), 0.3)),
        c.lit('#ffffff'),
      ),
    );
  }
  c.fill(
    many(260, () => oval(c.anyX(), c.between(0, BOTTOM), c.between(1, 3.4))),
    '#ffffff',
    0.85,
  );
}

export function balloons(c: Canvas): void {
  sky(c, 700);
  hills(c, 590, 700);
  c.inTurn([
    ['#8fb457', '#e3c256', '#4f9650'],
    ['#d99a4e', '#c4683c', '#8f4a3a'],
  ]).forEach((colour, row) => {
    const [ground, distance] = [rolling(c, 760 + row * 80, 30), 0.3 - row * 0.15];
    c.fill(below(c, ground), c.lit(colour, distance));
    c.stroke(
      along(12, 200, 13, (down) => line(...trace(c, (x) => ground(x) + down * (1 + x / 1500)))),
      c.shaded(colour, 0.25, distance),
      2 + row,
    );
    for (const x of [c.anyX(), c.anyX()]) tree(c, x, ground(x) + 8, 60 + row * 34, FOLIAGE.green, distance);
  });
  [0.22, 0.3, 0.42, 0.55, 0.8].forEach((scale, i) =>
    balloon(c, c.half * c.around([0.1, -0.3, 0.8, -0.8, -0.5][i]!, 0.1), c.between(140, 540), scale, 0.5 - scale * 0.5),
  );
  balloon(c, c.half * c.between(0.1, 0.35), c.between(310, 380) - c.moment * 3, c.between(1.6, 2.1), 0);
}

export function flowerFields(c: Canvas): void {
  const view = new Perspective(c.around(0, c.half * 0.4), c.between(450, 560));
  const colours = c.inTurn([
    ['#e8302e', '#ffc928', '#f56fa4', '#fff0dc'],
    ['#7a55cf', '#9470e0'],
    ['#fb8a1e', '#e0356e', '#ffd23c'],
  ]);
  sky(c, view.y);
  hills(c, view.y - 130, view.y - 30);
  woods(c, () => view.y, 26, SUMMER, 0.3);
  c.fill(c.band(view.y + 16), c.fade([c.lit('#4f8a48', 0.3), c.shaded('#245a38', 0.5)]));
  for (const row of steps(-24, 24, 1)) {
    const [x, colour] = [row * 260, colours.at(row % colours.length)!];
    c.fill(view.floor(x - 90, x + 90, 0.6, 22), c.shaded(colour, 0.32));
    if (Math.abs(row) > 8) continue;
    for (const paint of [c.lit(colour), mix(c.lit(colour), '#ffffff', 0.3)]) {
      const heads = many(Math.abs(row) < 3 ? 130 : 40, () => {
        const depth = Math.max(0.65, Math.abs(row) * 0.35) * Math.exp(c.between(0, 1.35) ** 2);
        return leaf(...view.point(c.around(x, 95), 0, depth), 36 / depth, c.around(-1.57, 0.25), 1.05);
      });
      c.fill(heads, paint);
    }
  }
  tree(c, view.x + 210, view.y + 26, c.between(200, 280), c.inTurn([FOLIAGE.blossom, FOLIAGE.olive]));
  house(c, { x: view.x + 50, y: view.y + 26, width: 140, height: 80, colour: '#fff4de' });
}

export function meadow(c: Canvas): void {
  const [colours, petalCount] = c.inTurn<[string[], number]>([
    [['#f0362a', '#fa5a30'], 5],
    [['#ffc61e'], 20],
    [['#ffffff', '#fbd3e4', '#ee6aa7'], 12],
  ]);
  sky(c, 700);
  hills(c, 560, 680, '#3f8a6a');
  c.fill(below(c, rolling(c, 720, 14)), c.fade([c.lit('#a9c45a', 0.2), c.shaded('#2a6a3c', 0.5)]));
  c.fill(
    many(260, () => oval(c.anyX(), c.between(740, 860), c.between(2, 6))),
    c.lit(colours[0]!, 0.2),
  );
  for (const [radius, y] of [
    [26, 760],
    [50, 690],
    [92, 600],
  ] as const) {
    grass(c, () => 800 + radius * 2, 80, FOLIAGE.green, radius * 2.2);
    for (const x of steps(-c.half + 50, c.half, 70 + radius * 1.3)) {
      const [top, foot] = [c.around(y, radius * 2.4), c.around(x, 60)];
      c.stroke(`M${x} ${top}Q${foot} ${top + 140} ${foot} ${BOTTOM}`, c.shaded('#3a8a48', 0.2), radius * 0.09);
      c.fill(leaf(foot, 930, radius * 1.8, -0.9, 0.35) + leaf(foot, 970, radius * 1.8, -2.3, 0.35), c.lit('#4c9c4c'));
      bloom(c, x + c.moment * 2, top, radius * c.between(0.8, 1.25), c.pick(colours), petalCount);
    }
  }
}
