import type { Canvas } from './canvas';
import { along, box, leaf, line, many, oval, petals, rounded, steps, toward } from './shapes';

export const CHINA = '#fbf7ee';

export function ring(count: number, radius: number, shape: (x: number, y: number, angle: number) => string): string {
  return many(count, (i) => shape(...toward(0, 0, (i * 2 * Math.PI) / count, radius), (i * 2 * Math.PI) / count));
}

export function citrusSlice(c: Canvas, x: number, y: number, scale: number, colour: string): void {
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

export function tarts(c: Canvas): void {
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

export function sardines(c: Canvas): void {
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

export function berryTart(c: Canvas): void {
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

export function ramen(c: Canvas): void {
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

export function sushi(c: Canvas): void {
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
