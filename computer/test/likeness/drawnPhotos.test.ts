import { findSets } from '@photo-cleaner/core/grouping/findSets';
import { distance, NEAR_DISTANCE, printDistance } from '@photo-cleaner/core/likeness/distance';
import type { JudgedPhoto } from '@photo-cleaner/core/model/analysis';
import type { PhotoRef } from '@photo-cleaner/core/model/photo';
import { PREVIEW_SIDE } from '@photo-cleaner/core/scoring/measurements';
import { score } from '@photo-cleaner/core/scoring/score';
import { atOnce } from '@photo-cleaner/core/work/slices';
import sharp, { type Sharp } from 'sharp';
import { describe, expect, it } from 'vitest';
import { aJudgedPhoto, NOON } from '../../../test/fakes/photos';
import { measurePixels } from '../../src/analyzer/pixelPass';
import { printOf } from '../../src/analyzer/print';
import { Random } from '../../src/sample/art/random';

type Change = (image: Sharp) => Sharp;

const VIEW = { left: 200, top: 100, width: 800, height: 600 };

const svg = (width: number, height: number, body: string) =>
  Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${body}</svg>`);

/** Sky over ground, strewn with shapes. Every seed has the same sky and ground. */
function landscape(seed: number, width = 1200) {
  const random = new Random(seed);
  const shapes = Array.from({ length: width / 25 }, () => {
    const size = `width="${random.whole(30, 220)}" height="${random.whole(30, 220)}" rx="${random.pick([0, 110])}"`;
    const fill = `hsl(${random.whole(0, 359)},${random.whole(20, 70)}%,${random.whole(15, 85)}%)`;
    return `<rect x="${random.whole(0, width)}" y="${random.whole(50, 750)}" ${size} fill="${fill}"/>`;
  });
  const ground =
    '<rect width="100%" height="800" fill="#9cc3e6"/><rect y="350" width="100%" height="450" fill="#687a45"/>';
  return sharp(svg(width, 800, ground + shapes.join('')))
    .jpeg({ quality: 95 })
    .toBuffer();
}

const viewOf = async (seed: number) => sharp(await landscape(seed)).extract(VIEW);

async function judged(id: string, image: Sharp, fields: Partial<PhotoRef> = {}) {
  const { data: bytes, info: file } = await image.toBuffer({ resolveWithObject: true });
  const { data, info } = await sharp(bytes)
    .resize(PREVIEW_SIDE, PREVIEW_SIDE, { fit: 'inside', withoutEnlargement: true })
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const preview = { data, width: info.width, height: info.height };
  return aJudgedPhoto(
    id,
    { width: file.width, height: file.height, byteSize: file.size, ...fields },
    score({
      preview: 'full',
      pixels: measurePixels(preview),
      faces: [],
      salientBox: null,
      featurePrint: printOf(preview),
    }),
  );
}

const series = (count: number, draw: (i: number) => Sharp | Promise<Sharp>) =>
  Promise.all(
    Array.from({ length: count }, async (_, i) => judged(`${i}`, await draw(i), { createdAt: NOON + i * 2000 })),
  );

const setsOf = (photos: JudgedPhoto[]) => atOnce(findSets(photos, distance));

describe('retakes', () => {
  it.each<[string, Change]>([
    ['moved by a sixth of the frame', (image) => image.extract({ ...VIEW, left: 330, top: 60 })],
    ['from a step closer', (image) => image.extract({ left: 250, top: 140, width: 700, height: 525 })],
    ['tilted', (image) => image.rotate(5).extract({ ...VIEW, left: 230, top: 150 })],
    ['out of focus', (image) => image.extract({ ...VIEW, left: 230 }).blur(10)],
    ['a stop darker', (image) => image.extract({ ...VIEW, top: 120 }).linear(0.65)],
    ['in warmer light', (image) => image.extract({ ...VIEW, top: 120 }).linear([1.1, 1, 0.85], [0, 0, 0])],
  ])('knows another try that is %s', async (_, change) => {
    const first = (await judged('first', await viewOf(1))).analysis;
    const second = (await judged('second', change(sharp(await landscape(1))))).analysis;
    expect(distance(first, second)).toBeLessThan(NEAR_DISTANCE);
    expect(distance(second, first)).toBe(distance(first, second));
  });

  it.each<[string, Change]>([
    ['colour', (image) => image],
    ['black and white', (image) => image.greyscale()],
    ['sepia', (image) => image.tint('#a08060')],
  ])('keeps apart 20 different views under one sky, in %s', async (_, change) => {
    expect(setsOf(await series(20, async (i) => change(await viewOf(i)))).length).toBe(20);
  });

  it('keeps apart different subjects before a fixed camera, but not a small one that moves', async () => {
    const withSubject = async (seed: number, size: number, left: number) =>
      (await viewOf(1)).composite([
        { input: await (await viewOf(seed)).resize(size, size).toBuffer(), left, top: 200 },
      ]);
    expect(setsOf(await series(4, (i) => withSubject(10 + i, 380, 210))).length).toBe(4);
    expect(setsOf(await series(4, (i) => withSubject(10, 120, 100 * i))).length).toBe(1);
  });

  it('makes several sets of a slow pan, in which every frame overlaps its keeper', async () => {
    const step = 60;
    const wide = await landscape(7, 3200);
    const sets = setsOf(await series(40, (i) => sharp(wide).extract({ ...VIEW, left: i * step })));
    expect(sets.length).toBeGreaterThan(3);
    expect(sets.length).toBeLessThan(14);
    for (const { shots } of sets) {
      const lefts = shots.map(({ original }) => step * Number(original.photo.assetId));
      expect(Math.max(...lefts.map((left) => Math.abs(left - lefts[0]!)))).toBeLessThan(VIEW.width / 2);
    }
  });

  it('makes no set of ten nearly black photos, with or without dates', async () => {
    const dark = await series(10, async (i) => (await viewOf(i)).resize(800 - 20 * i).linear(0.02));
    expect(setsOf(dark).length).toBe(10);
    expect(setsOf(dark.map((one) => ({ ...one, photo: { ...one.photo, hasCameraTime: false } }))).length).toBe(10);
  });
});

describe('copies', () => {
  async function copiesAfter(change: Change) {
    const bytes = await (await viewOf(3)).toBuffer();
    const changed = await judged('changed', change(sharp(bytes)), { hasCameraTime: false, metadataCount: 0 });
    const sets = setsOf([changed, await judged('original', sharp(bytes).png())]);
    return sets.flatMap(({ shots }) => shots.flatMap(({ copies }) => copies.map(({ photo }) => photo.assetId)));
  }

  it.each<[string, Change]>([
    ['made smaller', (image) => image.resize(600).jpeg({ quality: 70 })],
    ['squeezed', (image) => image.jpeg({ quality: 45 })],
    ['sharpened for the web', (image) => image.resize(640).sharpen().webp()],
    ['converted', (image) => image.png()],
  ])('finds a copy that was %s, and keeps the original', async (_, change) => {
    expect(await copiesAfter(change)).toEqual(['changed']);
  });

  const ring = svg(200, 200, '<circle cx="100" cy="100" r="60" fill="none" stroke="red" stroke-width="4"/>');

  it.each<[string, Change]>([
    ['a slight crop', (image) => image.extract({ left: 12, top: 9, width: 776, height: 582 })],
    ['a black and white version', (image) => image.greyscale()],
    ['a vivid filter', (image) => image.modulate({ saturation: 1.2 })],
    ['a brighter version', (image) => image.linear(1.05)],
    ['a softened version', (image) => image.blur(3)],
    ['a mirrored version', (image) => image.flop()],
    ['a thin ring drawn on it', (image) => image.composite([{ input: ring }])],
    ['a ring drawn on a smaller copy', (image) => image.resize(640).composite([{ input: ring }])],
  ])('does not take %s for a copy', async (_, change) => {
    expect(await copiesAfter(change)).toEqual([]);
  });
});

describe('prints', () => {
  it('tells pictures of a single pixel apart by their colour', () => {
    const pixel = (...rgb: number[]) => printOf({ data: Uint8Array.from(rgb), width: 1, height: 1 });
    expect(printDistance(pixel(200, 30, 30), pixel(30, 30, 200))).toBeGreaterThan(0.6);
  });

  it('takes at most 640 bytes a photo with the signature', async () => {
    const { featurePrint, signature } = (await judged('a', await viewOf(1))).analysis;
    expect(featurePrint.length + signature.length).toBeLessThanOrEqual(640);
  });
});
