import { domedTower, house, keep, PLASTERS } from '../art/buildings';
import { BOTTOM, type Canvas } from '../art/canvas';
import { below, birds, hills, rock, rolling, sky, trace, water } from '../art/landscape';
import { LAMPLIGHT, mix } from '../art/light';
import { bough, crown, FOLIAGE, SPRIGS } from '../art/plants';
import { along, arch, box, leaf, line, many, oval, type Point, polygon, steps, toward } from '../art/shapes';
import { sailboat } from '../art/vehicles';

export function suspensionBridge(c: Canvas): void {
  const shore = c.between(680, 750);
  const sun = sky(c, shore);
  hills(c, shore - 110, shore - 25);
  const [near, far, rise] = [c.half * c.between(0.3, 0.5), -c.half * c.between(0.45, 0.65), c.between(500, 590)];
  const sizeAt = (x: number): number => 0.5 + (0.5 * (x - far)) / (near - far);
  const at = (x: number, height: number): Point => [x, shore - height * sizeAt(x)];
  const cable = (x: number): Point => at(x, 185 + (rise - 185) * (2 * (((x - far) / (near - far) + 2) % 1) - 1) ** 2);
  const [red, pitch] = [c.shaded('#e2432a', 0.08), (near - far) / 40];
  const hangers = steps(far - pitch * 32, near + pitch * 38, pitch);
  c.stroke(hangers.map((x) => line(cable(x), at(x, 160))).join(''), red, 1.5);
  c.stroke(
    line(...hangers.map(cable)) + [160, 132].map((height) => line(at(-c.half, height), at(c.half, height))).join(''),
    red,
    5,
  );
  c.stroke(line(...hangers.map((x, i) => at(x, i % 2 ? 160 : 132))), c.shaded('#e2432a', 0.3), 3);
  for (const x of [far, near]) {
    c.at({ x, y: shore, scale: sizeAt(x) }, () => {
      c.stroke(
        along(30, rise - 70, (rise - 100) / 6, (y) => `M-26 ${-y}l52-62h-52l52 62`),
        c.shaded('#e2432a', 0.3),
        5,
      );
      c.fill(box(-36, -rise - 10, 15, rise + 10) + box(21, -rise - 10, 15, rise + 10), red);
      c.fill(box(-52, -20, 104, 20), c.shaded('#d8c8b0', 0.2));
    });
  }
  if (c.light.hasLamps) c.fill(hangers.map((x) => oval(...cable(x), 3) + oval(...at(x, 166), 2)).join(''), LAMPLIGHT);
  water(c, shore, 0.45, sun);
  sailboat(c, c.around(-60, 160) + c.moment * 4, shore + 160, c.between(0.4, 0.65));
  if (c.inTurn([false, false, true])) bough(c, -1, FOLIAGE.jacaranda, SPRIGS.flower);
}

export function regatta(c: Canvas): void {
  const horizon = c.between(540, 660);
  const sun = sky(c, horizon);
  hills(c, horizon - c.between(40, 150), horizon - 5);
  water(c, horizon, 1, sun);
  for (const scale of [0.2, 0.3, 0.45, 0.7]) sailboat(c, c.anyX() * 0.9, horizon + scale * 150, scale);
  sailboat(c, c.half * c.between(0, 0.2) + c.moment * 3, c.between(830, 880), c.between(1.5, 2));
}

function beacon(c: Canvas, stripe: string): void {
  const tower = polygon([-46, 0], [-29, -290], [29, -290], [46, 0]);
  if (c.light.hasLamps)
    c.fill(polygon([0, -322], [-900, -440], [-900, -230]), c.fade([`${LAMPLIGHT}00`, `${LAMPLIGHT}b0`], 'across'));
  c.fill(tower, c.lit('#fffaf0'));
  c.within(tower, () => {
    c.fill(
      along(-250, -40, 96, (y) => box(-50, y, 100, 48)),
      c.lit(stripe),
    );
    c.fill(polygon([18, 0], [10, -290], [50, -290], [50, 0]), c.light.shadow, 0.28);
  });
  c.fill(
    along(-190, -90, 96, (y) => arch(-10, y, 13, 24)),
    c.glass(),
  );
  c.fill(box(-20, -345, 40, 50), LAMPLIGHT);
  c.stroke(
    along(-40, 30, 10, (x) => box(x, -314, 10, 20)) + box(-20, -345, 40, 50) + box(-7, -345, 14, 50),
    c.shaded('#b02a24'),
    2,
  );
  c.fill(arch(-25, -371, 50, 27) + box(-43, -296, 86, 9) + box(-1.5, -392, 3, 24), c.lit('#d8352a'));
}

export function lighthouse(c: Canvas): void {
  const [horizon, top, edge] = [c.between(560, 620), c.between(540, 620), c.between(-110, -20)];
  water(c, horizon, 1, sky(c, horizon));
  const face = steps(0, 1, 0.1).map((down): Point => [c.around(edge - down * 150, 22), top + down * (900 - top)]);
  const cliff = polygon(...face, [edge + 160, 960], [c.half, BOTTOM], [c.half, top]);
  c.fill(
    many(130, () => leaf(c.around(edge - 90, 260), c.around(935, 52), c.between(30, 90), 0, 0.12)),
    c.lit('#ffffff'),
    0.85,
  );
  c.fill(cliff, c.fade([c.lit('#eab878'), c.shaded('#a8643c', 0.4)]));
  c.within(cliff, () => {
    c.stroke(
      along(top + 30, BOTTOM, 26, (y) => line(...trace(c, rolling(c, y, 9)))),
      c.light.shadow,
      1.6,
      0.3,
    );
    for (const x of steps(edge - 20, c.half + 80, 85))
      c.fill(
        polygon(
          [x, top],
          [c.around(x - 30, 20), top + 150],
          [c.around(x - 90, 30), BOTTOM],
          [x - 20, BOTTOM],
          [c.around(x + 22, 14), top + 170],
        ),
        c.light.shadow,
        0.26,
      );
  });
  for (const i of steps(0, 5, 1)) rock(c, c.around(edge - 150, 190), 900 + i * 17, c.between(22, 62), '#a8704c');
  house(c, { x: edge + 270, y: top, width: 150, height: 76, colour: '#fffaf0' });
  c.at({ x: edge + 140, y: top, scale: c.between(1, 1.25) }, () =>
    beacon(c, c.inTurn(['#1f62b4', '#d8352a', '#26303c'])),
  );
  for (const x of steps(edge + 20, c.half + 30, 44))
    crown(
      c,
      x,
      c.around(top + 12, 8),
      c.between(26, 44),
      c.pick([FOLIAGE.green, FOLIAGE.olive, FOLIAGE.olive, FOLIAGE.magenta]),
    );
}

function parasol(c: Canvas, x: number, y: number): void {
  const colour = c.pick(['#ea4335', '#f9b21d', '#1673c4', '#f06a9b', '#10998a']);
  c.at({ x, y, degrees: c.around(0, 35) }, () => {
    c.fill(box(30, -20, 40, 88), c.lit(c.pick(['#ef6c3a', '#2a8fd0', '#d94a7a'])));
    c.fill(
      along(-12, 60, 14, (stripe) => box(30, stripe, 40, 5)),
      c.lit('#fffaf0'),
    );
  });
  const rib = (i: number): Point => toward(x, y, (i * Math.PI) / 6 + x, 54);
  c.fill(oval(x - 20, y + 20, 52), c.light.shadow, 0.25);
  c.fill(polygon(...steps(0, 11, 1).map(rib)), c.lit('#fffaf0'));
  c.fill(
    along(0, 10, 2, (i) => polygon([x, y], rib(i), rib(i + 1))),
    c.lit(colour),
  );
}

export function beachFromAbove(c: Canvas): void {
  const [wave, slant] = [rolling(c, c.inTurn([520, 640, 430]), 30), c.around(0, 0.35)];
  const shore = (x: number): number => wave(x) + x * slant;
  const deep = c.inTurn(['#056a9c', '#04808a', '#0b4f9e']);
  c.fill(c.band(), c.lit(deep));
  for (const out of steps(420, 60, -60)) {
    const swell = rolling(c, -out, 14);
    c.fill(
      below(c, (x) => shore(x) + swell(x * 2)),
      c.lit(mix('#7fe6d2', deep, out / 470)),
    );
  }
  for (const out of [170, 85, 20]) {
    const lace = rolling(c, -out, 11);
    const surf = (x: number): number => shore(x) + lace(x * 5);
    c.stroke(line(...trace(c, surf)), '#ffffff', 2 + 500 / out, 0.9);
    c.fill(
      along(-c.half, c.half, 4, (x) => oval(x, surf(x) - 60 * c.between(0, 1) ** 3, c.between(1, 3.6))),
      '#ffffff',
      0.8,
    );
  }
  c.fill(below(c, shore), c.lit('#dcb887'));
  c.fill(
    below(c, (x) => shore(x) + 44 + 12 * Math.sin(x / 70)),
    c.lit('#f7dfb0'),
  );
  c.fill(
    along(-c.half, c.half, 2, (x) => box(x, shore(x) + c.between(40, 700), 2.4, 2.4)),
    c.lit('#c39a62'),
  );
  for (const inland of [150, 310, 470])
    for (const x of steps(-c.half + 60, c.half, 175))
      if (c.chance(0.8)) parasol(c, c.around(x, 26), c.around(shore(x) + inland, 26));
  for (const x of [-0.4, 0.35]) {
    c.at({ x: x * c.half, y: shore(x * c.half) - c.between(250, 340), degrees: c.around(0, 70) }, () => {
      c.fill('M-76-2Q10-18 60 20Q10 58-76 42z', c.light.shadow, 0.3);
      c.fill('M-60-22Q26-38 76 0Q26 38-60 22z', c.lit('#fffaf0'));
      c.fill('M-53-16Q22-29 62 0Q22 29-53 16z', c.lit('#d9803e'));
      c.stroke('M-26-21V21M14-21V21', c.lit('#fffaf0'), 8);
    });
  }
}

export function harbour(c: Canvas): void {
  const [quay, width] = [c.between(590, 660), c.inTurn([150, 115, 185])];
  sky(c, quay - 100);
  hills(c, quay - 330, quay - 200, '#2f7a62');
  for (const x of steps(c.half, -c.half - width, -width)) {
    house(c, {
      x,
      y: quay - 24,
      width,
      height: width * c.between(1.1, 1.9),
      colour: c.pick([...PLASTERS, '#e04f3a', '#2f86c0', '#f5b021']),
    });
  }
  c.fill(c.band(quay - 26, quay), c.shaded('#a89880'));
  c.fill(
    along(-c.half, c.half, 34, (x) => box(x, quay - 25, 31, 10) + box(x - 17, quay - 12, 31, 10)),
    c.lit('#d8c8aa'),
  );
  water(c, quay, 0.1);
  birds(c, 0, 150);
  for (const [at, scale] of [
    [-0.5, 0.6],
    [0.3, 1],
  ] as const)
    sailboat(c, c.around(at * c.half, 60) + c.moment * 3, quay + scale * 240, scale);
}

export function riverTower(c: Canvas): void {
  const [shore, colour] = [c.between(700, 750), '#f6e7c8'];
  const sun = sky(c, shore);
  hills(c, shore - 70, shore - 15);
  c.at({ x: c.half * c.between(0.15, 0.3), y: shore, scale: c.between(1, 1.2) }, () => {
    keep(c, { x: 20, y: -300, width: 130, height: 130, colour });
    keep(c, { x: 20, y: -60, width: 180, height: 290, colour });
    for (const x of [-72, 112]) domedTower(c, { x, y: -300, width: 36, height: 84, colour }, colour);
    keep(c, { x: -70, y: 0, width: 420, height: 100, colour: '#e6cfa4' });
    for (const x of [-280, -150, 140]) domedTower(c, { x, y: -60, width: 40, height: 88, colour }, colour);
  });
  water(c, shore, 0.4, sun);
}
