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
  await runQueue(photos, platform, { look: 'close', signal: stop?.signal, onFinding: () => stop?.abort() });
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
