import type { Canvas } from './canvas';
import { LAMPLIGHT } from './light';
import { along, arch, box, line, oval, polygon, rounded } from './shapes';

export const PLASTERS = ['#fdf3e0', '#f7c65a', '#f2a08e', '#fff8ee', '#8fc3dc', '#f8dcb4', '#e5765c', '#a9d3b8'];

export interface Block {
  /** The middle of its foot. */
  x: number;
  y: number;
  width: number;
  height: number;
  colour: string;
  distance?: number;
}

function walls(
  c: Canvas,
  { x, y, width, height, colour, distance = 0 }: Block,
  bay: number,
  opening: typeof box,
): void {
  const [left, top] = [x - width / 2, y - height];
  c.fill(box(left, top, width, height), c.lit(colour, distance));
  c.fill(
    box(left + width * 0.78, top, width * 0.22, height) + box(left, top, width, bay * 0.2),
    c.shaded(colour, 0.3, distance),
  );
  const pitch = (width * 0.78) / Math.max(1, Math.round((width * 0.78) / bay));
  const windows = (margin: number): string =>
    along(top + bay * 0.5, y - bay * 0.8, bay * 1.25, (row) =>
      along(left + pitch / 2, left + width * 0.78, pitch, (column) =>
        opening(column - bay * 0.19 - margin, row - margin, bay * 0.38 + 2 * margin, bay * 0.66 + 2 * margin),
      ),
    );
  c.fill(windows(bay * 0.07), c.lit('#ffffff', distance));
  c.fill(windows(0), c.glass(distance));
}

export function house(c: Canvas, block: Block, roof: string = c.pick(['#d9572f', '#e8743b', '#c4472c'])): void {
  const { x, width, distance = 0 } = block;
  const [eaves, rise] = [block.y - block.height, width * c.between(0.18, 0.28)];
  walls(c, block, width / c.between(3.6, 5), box);
  c.fill(box(c.around(x, width * 0.25), eaves - rise * 1.35, width * 0.07, rise), c.lit('#fdf3e0', distance));
  c.fill(
    polygon(
      [x - width * 0.55, eaves],
      [x - width * 0.36, eaves - rise],
      [x + width * 0.36, eaves - rise],
      [x + width * 0.55, eaves],
    ),
    c.lit(roof, distance),
  );
  c.stroke(
    along(-0.5, 0.5, 0.0625, (at) => line([x + at * width * 0.7, eaves - rise], [x + at * width * 1.06, eaves])),
    c.shaded(roof, 0.35, distance),
    width * 0.012,
  );
}

export function domedTower(c: Canvas, block: Block, dome: string): void {
  const { x, width, distance = 0 } = block;
  const top = block.y - block.height;
  const cupola =
    arch(x - width * 0.44, top - width * 0.56, width * 0.88, width * 0.56) +
    arch(x - width * 0.07, top - width * 0.76, width * 0.14, width * 0.24);
  c.fill(
    cupola + box(x - 1, top - width, 2, width / 2),
    c.fade([c.lit(dome, distance), c.lit(dome, distance), c.shaded(dome, 0.45, distance)], 'across'),
  );
  walls(c, block, 30, arch);
  c.fill(box(x - width * 0.55, top - 5, width * 1.1, 8), c.lit('#fff6e4', distance));
}

export function keep(c: Canvas, block: Block): void {
  const [left, top] = [block.x - block.width / 2 - 4, block.y - block.height];
  walls(c, block, 34, arch);
  const pitch = (block.width - 1) / Math.round(block.width / 16);
  c.fill(
    box(left, top - 8, block.width + 8, 10) + along(left, left + block.width, pitch, (x) => box(x, top - 18, 9, 11)),
    c.lit(block.colour),
  );
  c.fill(box(left, top, block.width + 8, 3), c.lit('#fff6e4'));
}

/** One floor of a temple, under a roof with upswept eaves. */
export function templeStorey(c: Canvas, { x, y, width, height, colour }: Block, ridge: number): void {
  const [half, eave] = [width / 2, width / 2 + 62];
  c.at({ x, y: y - height }, () => {
    c.fill(box(-half, 0, width, height), c.fade([c.shaded(colour, 0.45), c.lit(colour), c.lit(colour)]));
    const bay = width / Math.round(width / 44);
    c.fill(
      along(-half, half - bay, bay, (left) => box(left + 7, height * 0.3, bay - 14, height * 0.42)),
      c.light.hasLamps ? LAMPLIGHT : c.lit('#fdf0d2'),
    );
    const rail = along(-half - 16, half + 16, (width + 32) / 16, (post) => line([post, height - 20], [post, height]));
    c.stroke(
      rail + along(height - 20, height, 9, (level) => line([-half - 20, level], [half + 20, level])),
      c.shaded(colour, 0.22),
      2.6,
    );
    const lip = `M${-eave} -14Q${-half} 6 0 4Q${half} 6 ${eave} -14`;
    c.fill(`${lip}L${half} 17H${-half}z`, c.shaded(colour, 0.5));
    c.fill(
      along(-half - 10, half + 10, 9, (rafter) => box(rafter, 7, 3.5, 4)),
      c.lit('#ffd98a'),
    );
    const roof = `${lip}Q${half * 0.8} -14 ${ridge} -56H${-ridge}Q${-half * 0.8} -14 ${-eave} -14z`;
    c.fill(roof, c.shaded('#4a5568', 0.45));
    c.within(roof, () =>
      c.stroke(
        along(-1, 1, 0.05, (at) => line([at * half * 0.8, -56], [at * eave, 6])),
        c.lit('#8a97ab'),
        1.3,
      ),
    );
    c.stroke(lip, c.lit('#e9d9b8'), 2.4);
  });
}

/** A shrine gate 600 high, standing on the origin. */
export function torii(c: Canvas, distance: number, depth: number = 0): void {
  const [red, black] = [c.shaded('#f4501e', depth, distance), c.shaded('#2a2228', 0.3, distance)];
  const posts = (offset: number, top: number, width: number, height: number): string =>
    box(-232 + offset, top, width, height) + box(232 - offset - width, top, width, height);
  c.fill(
    `${posts(0, -560, 50, 560)}${box(-290, -462, 580, 34)}${box(-16, -545, 32, 90)}M-315-582Q0-548 315-582L305-546Q0-516-305-546z`,
    red,
  );
  c.fill(posts(36, -428, 14, 428) + box(-290, -436, 580, 8), c.shaded('#f4501e', depth + 0.3, distance));
  c.fill(`${posts(-5, -78, 60, 80)}M-345-616Q0-572 345-616L328-580Q0-546-328-580z${box(-24, -530, 48, 62)}`, black);
  c.stroke(box(-18, -524, 36, 50), c.lit('#f5c451', distance), 3);
}

export function paperLantern(c: Canvas, x: number, y: number, scale: number, colour: string): void {
  c.at({ x, y, scale }, () => {
    c.glow(0, 0, 110, LAMPLIGHT, 0.55);
    c.fill(rounded(-38, -50, 76, 100, 36), c.fade([colour, '#ffdf9a', colour], 'across'));
    c.stroke(
      along(-36, 36, 9, (rib) => `M${-38 + rib ** 2 / 150} ${rib}Q0 ${rib + 7} ${38 - rib ** 2 / 150} ${rib}`),
      colour,
      1.4,
    );
    c.fill(box(-18, -57, 36, 10) + box(-18, 47, 36, 10) + box(-1.5, -90, 3, 36), '#2a1a22');
  });
}

/** Someone seen from behind, 190 high, under a parasol. */
export function stroller(c: Canvas, x: number, y: number, scale: number): void {
  const [robe, parasol] = c.pick([
    ['#27407c', '#e23a36'],
    ['#f6e3d0', '#b3266a'],
    ['#1d7a78', '#fbe6c0'],
  ] as const);
  c.at({ x, y, scale }, () => {
    c.fill(oval(0, 0, 40, 7), c.light.shadow, 0.35);
    c.fill('M-17 0L-20-70L-33-66L-25-128Q0-146 25-128L33-66L20-70L15 0z', c.lit(robe));
    c.fill(box(-20, -104, 40, 15) + rounded(-13, -112, 26, 30, 5), c.lit('#f2b63c'));
    c.at({ x: 6, y: -152, degrees: 16 }, () => {
      c.fill(oval(0, 0, 60, 36), c.lit(parasol));
      c.stroke(
        along(0, 6.2, 0.31, (rib) => line([0, -8], [Math.cos(rib) * 60, Math.sin(rib) * 36])),
        c.shaded(parasol, 0.4),
        1,
      );
    });
  });
}
