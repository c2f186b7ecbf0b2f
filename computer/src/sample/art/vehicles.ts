import type { Canvas } from './canvas';
import { LAMPLIGHT } from './light';
import { along, box, leaf, line, many, oval, rounded, steps } from './shapes';

/** Seen from the front, 400 high, standing on the origin. */
export function tram(c: Canvas, colour: string): void {
  const [iron, cream] = [c.shaded('#30303a', 0.4), c.lit('#fff6e2')];
  c.fill(oval(0, 0, 160, 20), c.light.shadow, 0.5);
  c.stroke(line([0, -380], [36, -560]), iron, 4);
  c.fill(box(-96, -50, 192, 48), iron);
  c.fill('M-128-332Q-120-384 0-388Q120-384 128-332z', c.shaded('#e9e2d6', 0.2));
  c.fill(box(-120, -336, 240, 170), cream);
  c.fill(
    'M-122-180H122V-70Q120-44 84-42H-84Q-120-44-122-70z',
    c.fade([c.shaded(colour, 0.1), c.lit(colour), c.lit(colour), c.shaded(colour, 0.3)], 'across'),
  );
  const panes = rounded(-110, -316, 44, 122, 9) + rounded(-56, -318, 112, 126, 10) + rounded(66, -316, 44, 122, 9);
  c.fill(panes, c.fade(c.light.hasLamps ? [LAMPLIGHT, '#f0a04a'] : [c.shaded(c.light.sky[0], 0.3), c.light.shadow]));
  c.within(panes, () => c.fill('M-90-190L0-320H34L-56-190zM-36-190L54-320H64L-26-190z', '#ffffff', 0.2));
  c.stroke(panes, c.lit('#8a4a26'), 4);
  c.stroke(`M-124-180H124M-128-333H128M-61-180V-44M61-180V-44M-122-84H122`, c.shaded(colour, 0.55), 2.5);
  c.fill(rounded(-52, -372, 104, 30, 5) + rounded(-20, -416, 40, 34, 5) + rounded(-112, -52, 224, 14, 6), iron);
  c.fill(along(-40, 32, 12, (x) => box(x, -363, 8, 12)) + oval(0, -400, 9), cream);
  c.stroke(
    along(-70, 70, 14, (x) => line([x, -38], [x, -8])),
    c.lit('#8b8b94'),
    3,
  );
  c.fill(oval(0, -126, 23) + oval(-92, -108, 10) + oval(92, -108, 10), iron);
  c.fill(oval(-92, -108, 7) + oval(92, -108, 7), '#f9772f');
  c.glow(0, -126, c.light.hasLamps ? 130 : 50, '#fff3c4');
  c.fill(oval(0, -126, 17), '#fffbe8');
}

export function sailboat(c: Canvas, x: number, y: number, scale: number): void {
  const colour = c.pick(['#e8452f', '#f7b52c', '#1f6fc0', '#f0782c', '#e2467c']);
  c.at({ x, y, scale }, () => {
    c.fill(
      many(12, (i) => leaf(c.around(-90 + i * 4, 20), 10 + i * 9, 180 - i * 11, 0, 0.05)),
      c.lit('#ffffff'),
      0.45,
    );
    c.at({ x: 0, y: 0, degrees: c.around(-3, 4) }, () => {
      const [main, jib] = ['M-4-330Q-84-190-118-52L-4-46z', 'M6-306Q150-190 124-44Q70-70 14-50Q42-170 6-306z'];
      c.fill(main, c.fade([c.lit('#fffdf6'), c.shaded('#fffdf6', 0.16)], 'across'));
      c.within(main, () =>
        c.stroke(
          along(-290, -60, 38, (seam) => line([-120, seam - 8], [0, seam])),
          c.shaded('#ffffff', 0.35),
          1.2,
        ),
      );
      c.fill(jib, c.lit(colour));
      c.within(jib, () => c.stroke('M0-150L150-190M0-112L150-152', c.lit('#fff6e2'), 15));
      c.stroke('M0-342V-28M0-44L-124-50M0-336L136-34M0-336L-134-30', c.shaded('#5a4638'), 1.8);
      c.fill(rounded(-54, -42, 90, 22, 8), c.lit('#fff6e2'));
      c.fill(
        along(-38, 20, 18, (port) => oval(port, -34, 3.4)),
        c.glass(),
      );
      c.fill('M-136-30Q0-20 144-36Q122-4 92 4H-116z', c.shaded('#1f3a66', 0.3));
      c.stroke('M-133-24Q0-14 137-29', c.lit('#fff6e2'), 3);
    });
    c.fill(
      many(22, () => leaf(c.between(-230, 90), c.around(4, 5), c.between(20, 60), 0, 0.13)),
      c.lit('#ffffff'),
    );
  });
}

export function balloon(c: Canvas, x: number, y: number, scale: number, distance: number): void {
  const colours = c.pick([
    ['#e8402f', '#fff1d6'],
    ['#f9b82a', '#ee6a2c', '#c92f4e'],
    ['#177e9c', '#fff1d6', '#f5a623'],
    ['#6a44a8', '#f2668b', '#ffd98e'],
  ]);
  const gore = (width: number): string =>
    `M${-width * 0.16} 128C${-width * 0.5} 76 ${-width} 44 ${-width}-16C${-width}-142 ${width}-142 ${width}-16C${width} 44 ${width * 0.5} 76 ${width * 0.16} 128z`;
  c.at({ x, y, scale }, () => {
    steps(0, 4, 1).forEach((i) =>
      c.fill(gore(100 * Math.cos(i * 0.35)), c.lit(colours[i % colours.length]!, distance)),
    );
    c.fill(gore(100), c.fade(['#ffffff40', '#ffffff00', `${c.light.shadow}90`], 'across'), 1 - distance);
    c.stroke('M-16 128L-10 156M16 128L10 156M-5 128L-4 156M5 128L4 156', c.shaded('#4a3428', 0.3, distance), 1.2);
    c.fill(leaf(0, 150, 24, -1.57), LAMPLIGHT);
    c.fill(rounded(-13, 154, 26, 20, 4), c.lit('#8a5630', distance));
  });
}
