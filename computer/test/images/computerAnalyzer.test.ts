import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { analyzerContract } from '../../../test/contracts/analyzerContract';
import { createComputerAnalyzer } from '../../src/analyzer/computerAnalyzer';
import { THREADS } from '../../src/analyzer/workerPool';
import type { ImageFile } from '../../src/images/imageFile';
import { photoBytes, temporaryFolder, writeAnyFile } from '../support/photoFiles';
import { decoded, fileOf, heicFixture, quartersIn, UPRIGHT } from './quarters';

const files = new Map<string, ImageFile>();
const analyzer = createComputerAnalyzer(async (id) => files.get(id) ?? null);
afterAll(() => analyzer.close());

async function added(bytes: Uint8Array, format?: ImageFile['format']) {
  const file = await fileOf(bytes, format);
  files.set(file.path, file);
  return file.path;
}

const heic = async (name: string) => added(await heicFixture(name), 'heic');
const longQueueOf = (id: string) => Array.from({ length: THREADS * 12 }, () => analyzer.analyze(id, 'quick'));

describe('the analyser on a computer', () => {
  analyzerContract(it, async () => {
    const shot = await photoBytes({ scene: 1 });
    const retake = await sharp(shot).extract({ left: 12, top: 8, width: 780, height: 585 }).toBuffer();
    return {
      analyzer,
      retakes: [await added(shot), await added(retake)],
      unlike: await added(await photoBytes({ scene: 2 })),
      broken: await added(shot.subarray(0, 2000)),
    };
  });

  it.each([
    ['sharp-with-thumbnail', 'quick', 'glance'],
    ['sharp-with-thumbnail', 'close', 'full'],
    ['blurred-with-thumbnail', 'quick', 'full'],
    ['sharp-with-tiny-thumbnail', 'quick', 'full'],
    ['quarters-tiled', 'quick', 'full'],
  ] as const)('judges the HEIC %s, on a %s look, from a %s preview', async (name, look, preview) => {
    expect(await analyzer.analyze(await heic(name), look)).toMatchObject({ preview });
  });

  it('gives up on a damaged file for good, and on a missing one for now', async () => {
    const id = await added(Buffer.from('no picture'));
    expect(await analyzer.analyze(id, 'quick')).toEqual({
      cause: 'The file is damaged or cut short.',
      isLasting: true,
    });
    await expect(analyzer.render(id, 256)).rejects.toThrow('The file is damaged or cut short.');
    await rm(id);
    expect(await analyzer.analyze(id, 'quick')).toEqual({ cause: 'The file is no longer there.', isLasting: false });
  });

  it('shows a HEIC as a JPEG of the size asked for', async () => {
    const id = await heic('sharp-with-thumbnail');
    for (const width of [200, 600]) {
      expect(await sharp(await analyzer.render(id, width)).metadata()).toMatchObject({ format: 'jpeg', width });
    }
    expect(quartersIn(await decoded(await analyzer.render(await heic('quarters-tiled'), 256)), 20)).toBe(UPRIGHT);
  });

  it('shows a picture without waiting for a long queue of analyses', async () => {
    const id = await added(await photoBytes());
    let analysed = 0;
    const queue = longQueueOf(id).map((analysis) => analysis.then(() => analysed++));
    await analyzer.render(id, 256);
    expect(analysed).toBeLessThan(queue.length / 2);
    analyzer.cancel();
    await Promise.all(queue);
  });

  it('drops the photos in waiting on a cancel, and holds nothing against them', async () => {
    const queue = longQueueOf(await added(await photoBytes()));
    analyzer.cancel();
    for (const result of await Promise.all(queue)) expect(result).toMatchObject({ isLasting: false });
  });
});

async function analyzerOn(source: string, kinds: Record<string, Partial<ImageFile>> = {}) {
  const worker = join(await temporaryFolder(), 'worker.mjs');
  await writeAnyFile(worker, source);
  const made = createComputerAnalyzer(async (path) => ({ path, format: 'standard', ...kinds[path] }), worker);
  onTestFinished(() => made.close());
  return made;
}

it('lets two ordinary photos share a thread, and gives a HEIC or a huge photo one to itself', async () => {
  const kinds = {
    ordinary: { pixels: 12e6 },
    huge: { pixels: 200e6 },
    unsized: {},
    heic: { format: 'heic', pixels: 12e6 },
  } as const;
  const watching = await analyzerOn(
    `const running = new Set();
     export const ready = () => {};
     export async function analyze({ file }) {
       running.add(file);
       const together = [...running].map(({ path }) => path).join(' and ');
       await new Promise((done) => setTimeout(done, 50));
       running.delete(file);
       return together;
     }`,
    kinds,
  );
  const ids = [
    ...Array(THREADS * 6).fill('ordinary'),
    ...Array(THREADS * 2)
      .fill(Object.keys(kinds))
      .flat(),
  ];
  const seen = new Set(await Promise.all(ids.map((id) => watching.analyze(id, 'quick'))));
  expect([...seen].sort()).toEqual(['heic', 'huge', 'ordinary', 'ordinary and ordinary', 'unsized']);
});

describe('when workers fail', () => {
  it('skips each photo that crashed one, for now, and goes on', async () => {
    const failing = await analyzerOn(`export const ready = () => {};
       export const analyze = ({ file }) => file.path === 'bad' ? process.exit(1) : { sharpness: 1 };`);
    const ids = [...Array(THREADS + 1).fill('bad'), 'good'];
    const results = await Promise.all(ids.map((id) => failing.analyze(id, 'quick')));
    expect(results).toMatchObject(ids.map((id) => (id === 'bad' ? { isLasting: false } : { sharpness: 1 })));
  });

  it('says that the analyser cannot run, and blames no photo, if none starts', async () => {
    const failing = await analyzerOn(`throw new Error('no such library');`);
    await expect(failing.analyze('good', 'quick')).rejects.toThrow('The analyser could not run (no such library).');
  });
});
