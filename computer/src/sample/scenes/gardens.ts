import { BOTTOM, type Canvas } from '../art/canvas';
import { rock, rolling, sky } from '../art/landscape';
import { AUTUMN, crown, FOLIAGE, SUMMER, tree, woods } from '../art/plants';
import { along, box, line, many, mapleLeaf, oval, petals, steps, toward } from '../art/shapes';

export function rockGarden(c: Canvas): void {
  const foot = c.between(500, 560);
  const [gravel, furrow] = [c.lit('#efe8da'), c.shaded('#efe8da', 0.32)];
  sky(c, foot - 150);
  woods(c, rolling(c, foot - 170, 14), 70, SUMMER, 0.3);
  for (const x of steps(-c.half + 60, c.half, 420)) tree(c, x, foot - 20, c.between(380, 480), c.pick(AUTUMN));
  c.fill(c.band(foot - 120, foot), c.fade([c.shaded('#e8c48c'), c.lit('#e8c48c'), c.lit('#d9a868')]));
  c.fill(
    c.band(foot - 150, foot - 112) + along(-c.half, c.half, 210, (x) => box(x, foot - 120, 12, 120)),
    c.shaded('#4a4450'),
  );
  c.fill(
    along(-c.half, c.half, 14, (x) => box(x, foot - 144, 4, 32)),
    c.lit('#8a8ea0'),
  );
  c.fill(c.band(foot), gravel);
  c.fill(
    along(0, 1, 0.026, (near) => c.band(foot + 520 * near ** 1.5, foot + 520 * near ** 1.5 + 1 + near * 4)),
    furrow,
  );
  for (const [at, near, size] of [
    [0.45, 100, 55],
    [-0.25, 300, 125],
  ] as const) {
    const [x, y] = [c.around(at * c.half, 50), foot + near];
    c.fill(oval(x, y, size * 2.9, size * 1.05), gravel);
    c.stroke(
      along(1.7, 2.9, 0.24, (ring) => oval(x, y, size * ring, size * ring * 0.36)),
      furrow,
      size / 28,
    );
    c.fill(oval(x, y, size * 1.5, size * 0.48), c.lit('#5f8f3c'));
    rock(c, x - size * 0.2, y + size * 0.1, size * 1.1);
    rock(c, x + size * 0.7, y + size * 0.24, size * 0.5);
    crown(c, x - size * 0.9, y + size * 0.1, size * 0.42, FOLIAGE.green);
  }
  c.fill(
    many(14, () => mapleLeaf(c.anyX(), c.between(foot + 40, BOTTOM), c.between(9, 18), c.angle())),
    c.lit('#d8402c'),
  );
}

export function paperParasols(c: Canvas): void {
  const papers = c.inTurn([
    ['#dc3030', '#f6e2c0', '#f08a2c', '#a01e48'],
    ['#28488c', '#f2b6c6', '#1c8a88', '#7a48a8'],
  ]);
  c.fill(c.band(), c.shaded('#4a2c28', 0.5));
  for (const i of steps(17, 0, -1)) {
    const [x, y] = toward(40, 500, i * 2.4, 205 * Math.sqrt(i));
    const [radius, paper] = [c.between(175, 225), papers[i % papers.length]!];
    c.fill(oval(x + 8, y + 14, radius + 4), c.light.shadow, 0.4);
    c.fill(oval(x, y, radius), c.fade([paper, c.shaded(paper, 0.2)]));
    if (c.chance(0.5)) c.stroke(oval(x, y, radius * 0.62), '#fff6e6', radius * 0.2, 0.9);
    else
      c.fill(
        along(0, 6, 0.7, (turn) => petals(...toward(x, y, turn, radius * 0.7), radius * 0.16, 5, turn, 0.8)),
        '#fffaf0',
      );
    c.stroke(
      many(40, (rib) => line([x, y], toward(x, y, (rib * Math.PI) / 20, radius + 3))),
      c.shaded(paper, 0.55),
      1.6,
      0.7,
    );
    c.fill(oval(x, y, radius * 0.08), '#2a1a22');
  }
}
