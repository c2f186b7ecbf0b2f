import { expect, it } from '@jest/globals';
import { recall } from '@photo-cleaner/core/analysis/cache';
import { runQueue } from '@photo-cleaner/core/analysis/queue';
import { NEAR_DISTANCE } from '@photo-cleaner/core/likeness/distance';
import type { PhotoScores } from '@photo-cleaner/core/model/analysis';
import type { Platform } from '../../src/platform/types';
import { launch } from './launch';
import { anAsset, phone } from './standIns/phone';

const many = (count: number) => Array.from({ length: count }, (_, i) => anAsset(`p${i}`));

async function analyseAll(platform: Platform, stop?: AbortController) {
  const { photos } = await platform.library.list();
  await runQueue(photos, platform, {
    look: 'close',
    signal: stop?.signal,
    hashOf: async () => null,
    onFinding: () => stop?.abort(),
  });
  return photos;
}

it('sends photos to the device in full batches', async () => {
  await analyseAll(await launch({ assets: many(50) }));
  expect(phone.log.batches).toEqual([8, 8, 8, 8, 8, 8, 2]);
});

it('sends nothing more after a cancel', async () => {
  const platform = await launch({ assets: many(100) });
  await expect(analyseAll(platform, new AbortController())).rejects.toThrow('Cancelled.');
  expect(phone.log.batches).toEqual([8, 8, 8]);
});

it("judges a cloud photo's thumbnail as too small, and again once the photo is on the device", async () => {
  const platform = await launch({ assets: [anAsset('cloud', { onDevice: 'thumbnail' })] });
  const photos = await analyseAll(platform);
  expect([...(await recall(photos, platform)).values()]).toMatchObject([{ preview: 'tooSmall' }]);
  phone.assets[0]!.onDevice = 'everything';
  expect((await recall(photos, platform)).size).toBe(0);
});

it('skips a photo with no preview for now, not for good', async () => {
  const { analyzer } = await launch({ assets: [anAsset('cloud', { onDevice: 'nothing' })] });
  expect(await analyzer.analyze('cloud', 'quick')).toEqual({
    cause: expect.stringContaining('iCloud'),
    isLasting: false,
  });
});

it.each<[string, (row: number) => boolean, number | null]>([
  ['a line of lashes for closed eyes', (row) => row === 16, 0],
  ['sunglasses for eyes that cannot be judged', (row) => row >= 10 && row <= 22, null],
])('takes flat lids over %s', async (_, isDark, eyesOpen) => {
  const eyeAt = (left: number) => ({
    outline: [0, 20, 40, 60, 40, 20].map((x, i) => ({ x: left + x, y: i > 3 ? 101 : 100 })),
  });
  const eyeSquare = Uint8Array.from({ length: 3 * 32 * 32 }, (_, i) => {
    const [row, column] = [Math.floor(i / 96), Math.floor(i / 3) % 32];
    return isDark(row) && (column < 10 || column > 21) ? 20 : 180;
  });
  const box = { x: 0.3, y: 0.3, width: 0.3, height: 0.4 };
  const face = { box, widthInPixels: 300, confidence: 1, yaw: 0, pitch: 0, eyes: [eyeAt(50), eyeAt(170)], eyeSquare };
  const { analyzer } = await launch({ assets: [anAsset('portrait', { faces: [face] })] });
  expect(await analyzer.analyze('portrait', 'close')).toMatchObject({ eyesOpen });
});

it('finds no look-alikes on a simulator that gives every picture one print', async () => {
  const { analyzer } = await launch({ assets: many(2), vision: 'constantPrint' });
  const [a, b] = (await Promise.all(['p0', 'p1'].map((id) => analyzer.analyze(id, 'close')))) as PhotoScores[];
  expect(analyzer.distance(a!, b!)).toBeGreaterThan(NEAR_DISTANCE);
});

it('stops with a sentence while Vision is down, and recovers', async () => {
  const { analyzer } = await launch({ assets: many(1), vision: 'fails' });
  await expect(analyzer.analyze('p0', 'close')).rejects.toThrow("This device can't analyse photos right now.");
  phone.vision = 'works';
  expect(await analyzer.analyze('p0', 'close')).toMatchObject({ preview: 'full' });
});
