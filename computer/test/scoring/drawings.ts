// Pieces of SVG for a frame of 1024 by 768.
import { seededRandom } from '../support/photoFiles';

type Between = (low: number, high: number) => number;

function scattered(count: number, draw: (between: Between, index: number) => string) {
  const random = seededRandom(count);
  return Array.from({ length: count }, (_, i) => draw((low, high) => low + random() * (high - low), i)).join('');
}

export const rect = (x: number, y: number, width: number, height: number, fill: string) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}"/>`;

export const disc = (x: number, y: number, radius: number, fill: string) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;

const stroke = (x: number, y: number, right: number, down: number, width: number, colour: string) =>
  `<path d="M${x} ${y}l${right} ${down}" stroke="${colour}" stroke-width="${width}"/>`;

export const ground = (top: string, bottom = top) =>
  `<linearGradient id="ground" x2="0" y2="1"><stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/></linearGradient>` +
  rect(0, 0, 1024, 768, 'url(#ground)');

export const glow = (x: number, y: number, radius: number, colour: string) =>
  `<radialGradient id="glow${x}"><stop stop-color="${colour}"/><stop offset="1" stop-color="${colour}" stop-opacity="0"/></radialGradient>` +
  disc(x, y, radius, `url(#glow${x})`);

/** Shapes of every size and twigs in every direction, as in nature. */
export function garden(shift = 0) {
  const colour = (between: Between) => `hsl(${between(20, 160)},45%,${between(8, 80)}%)`;
  const spot = (between: Between) => [between(-40, 1064) + shift, between(0, 768)] as const;
  return (
    ground('#5a7a48', '#39502c') +
    scattered(700, (between, i) => disc(...spot(between), 2 + 900 / (i + 8), colour(between))) +
    scattered(300, (between) => stroke(...spot(between), between(-50, 50), between(-50, 50), 2, colour(between)))
  );
}

/** A head and shoulders, whose face is a square of `size` around (x, y). */
export function person(x: number, y: number, size: number, skin = '#d9a582') {
  const eye = (at: number) =>
    `<ellipse cx="${at}" cy="-24" rx="11" ry="5" fill="#ddd"/>${disc(at, -24, 4.5, '#321')}${disc(at + 1, -25, 1, '#fff')}` +
    stroke(at - 12, -37, 24, at / 10, 2.5, '#321');
  return `<g transform="translate(${x} ${y}) scale(${size / 100})">
    <ellipse cy="190" rx="125" ry="135" fill="#35507a"/><ellipse cy="-8" rx="72" ry="88" fill="#2a1a12"/>
    <ellipse cy="-8" rx="51" ry="62" fill="${skin}"/>${eye(-21)}${eye(21)}
    <path d="M0-18l-7 24q7 5 14 0M-17 22q17 14 34 0z" fill="none" stroke="#63302a" stroke-width="1.5"/></g>`;
}

/** Lines of made-up letters, which need no font. */
export function print(x: number, y: number, letters: number, lines: number, size: number, ink: string) {
  return scattered(letters * lines, (between, i) => {
    const [left, top] = [x + (i % letters) * size, y + Math.floor(i / letters) * 2 * size];
    const points = Array.from({ length: 5 }, () => `${left + between(0, 0.8) * size} ${top + between(0, 1.2) * size}`);
    const letter = `<path d="M${points.join('L')}" fill="none" stroke="${ink}" stroke-width="${size / 7}"/>`;
    return between(0, 1) < 0.15 ? '' : letter;
  });
}

const firs = (colour: string) =>
  scattered(9, (between) => `<path d="M${between(60, 960)} ${between(250, 330)}l38 150h-76z" fill="${colour}"/>`);

const sparks = (x: number, y: number, colour: string) =>
  glow(x, y, 130, '#533') +
  scattered(70, (between, i) => {
    const [right, down] = [Math.cos(i), Math.sin(i)].map((share) => share * between(40, 75)) as [number, number];
    return stroke(x + right, y + down, right, down, 2, colour);
  });

const anywhere = (between: Between) => [between(0, 1024), between(0, 768)] as const;

export const SCENES = {
  sky: ground('#3f7fd0', '#b5d5f2'),
  clouds:
    ground('#5590d8', '#a5c8ee') + scattered(14, (between) => glow(...anywhere(between), between(30, 140), '#fff')),
  dusk: ground('#08102e', '#23407a'),
  moon: ground('#020204') + glow(600, 300, 110, '#333') + disc(600, 300, 60, '#ddd'),
  farMoon: ground('#020204') + glow(150, 90, 12, '#fff'),
  stars: ground('#04050a') + scattered(600, (between) => disc(...anywhere(between), 1, '#556')),
  fireworks: ground('#030308') + sparks(380, 260, '#fc6') + sparks(680, 380, '#f68'),
  nightStreet:
    ground('#05060f', '#12100e') +
    scattered(90, (between) => rect(between(0, 1024), between(300, 640), 7, 10, `hsl(40,70%,${between(12, 60)}%)`)),
  snow: ground('#dfe7f2') + rect(0, 400, 1024, 368, '#f4f6fa') + firs('#27382e') + disc(500, 560, 9, '#c22'),
  fog: ground('#cfd2d4', '#b9bdc0') + firs('#a3a8ab'),
  silhouette: ground('#e05a20', '#fcb040') + firs('#100808') + rect(0, 400, 1024, 368, '#100808'),
  letter: ground('#6b4a2e') + rect(150, 20, 720, 730, '#e4e0d6') + print(210, 70, 54, 29, 11, '#222'),
  receipt: ground('#6b4a2e', '#3d2a1a') + rect(370, 30, 300, 710, '#ecebe6') + print(395, 70, 20, 26, 12, '#445'),
};
