import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { aJudgedPhoto, NOON } from '../../test/fakes/photos';
import { decodeRecord, encodeRecord } from '../src/analysis/record';
import { survey } from '../src/analysis/survey';
import { atOnce, Cancelled, sorted } from '../src/work/slices';
import { signatureOfPicture } from './grouping/support';
import { SEED } from './support/anyLibrary';
import { aWorld, retakes } from './support/world';

async function run(world, options = {}) {
  world.analyzer.analysed.length = 0;
  return survey((await world.library.list()).photos, world, options);
}

it('analyses the newest photos first, and tells what it has found', async () => {
  const world = aWorld({ ...retakes('tram', 2), shaken: { scores: { sharpness: 0.05 } } });
  const reports = [];
  await run(world, { onProgress: (progress) => progress.stage === 'analysing' && reports.push(progress) });
  expect(world.analyzer.analysed).toEqual(['shaken', 'tram2', 'tram1']);
  expect(reports[0]).toMatchObject({ done: 0, total: 3 });
  expect(reports.at(-1)).toMatchObject({ done: 3, found: { lookAlikes: 1, blurry: 1 } });
});

it('gives the same survey from the cache, with no analysis and no progress', async () => {
  const world = aWorld({
    a: { scores: { sharpness: 0.123456 } },
    b: { bytes: 'a' },
    broken: { scores: { cause: 'Abîmé.', isLasting: true } },
  });
  const first = await run(world);
  const onProgress = vi.fn();
  expect(await run(world, { onProgress })).toEqual(first);
  expect([world.analyzer.analysed, onProgress.mock.calls]).toEqual([[], []]);
});

it('analyses again what was edited, replaced, briefly unreadable or is now on the device', async () => {
  const cloud = { scores: { preview: 'tooSmall' } };
  const world = aWorld({
    same: {},
    edited: {},
    replaced: {},
    busy: { scores: { cause: 'Busy.', isLasting: false } },
    cloud,
    arrived: cloud,
  });
  await run(world);
  world.library.change('edited', { modifiedAt: NOON + 1 });
  world.library.change('replaced', { byteSize: 5 });
  world.fixture.arrived = {};
  await run(world);
  expect(world.analyzer.analysed).toEqual(['arrived', 'busy', 'replaced', 'edited']);
  world.analyzer.revision++;
  await run(world);
  expect(world.analyzer.analysed).toHaveLength(6);
});

it('resumes after a cancel from where it stopped', async () => {
  const world = aWorld(retakes('tram', 10));
  const [stop, { analyze }] = [new AbortController(), world.analyzer];
  Object.assign(world.analyzer, {
    concurrency: 1,
    analyze: (id, look) => (id === 'tram3' && stop.abort(), analyze(id, look)),
  });
  await expect(run(world, { signal: stop.signal })).rejects.toThrow(Cancelled);
  const onProgress = vi.fn();
  expect((await run(world, { onProgress })).photos).toHaveLength(10);
  expect(world.analyzer.analysed).toEqual(['tram3', 'tram2', 'tram1']);
  expect(onProgress.mock.calls[0][0]).toMatchObject({ done: 7, total: 10 });
});

it('hashes only photos of equal byte size, and takes no missing hash for a match', async () => {
  const world = aWorld({ a: {}, b: {}, larger: { byteSize: 3e6 } });
  world.library.hash = vi.fn(async (ids) => ids.map(() => null));
  expect((await run(world)).sets).toHaveLength(3);
  expect(new Set(world.library.hash.mock.calls.flat(2))).toEqual(new Set(['a', 'b']));
});

it('finds the copy of a photo that an earlier scan had no reason to hash', async () => {
  const world = aWorld({ a: {}, copy: { bytes: 'a' } });
  await survey(await world.library.read(['a']), world);
  expect((await run(world)).sets).toHaveLength(1);
});

it('analyses identical files once, at a glance and close up', async () => {
  const scores = { scene: 'tram', preview: 'glance' };
  const world = aWorld({ a: { scores }, copy: { bytes: 'a', scores }, retake: { scores } });
  const { photos } = await run(world);
  expect(photos.map(({ analysis }) => `${analysis.assetId} ${analysis.preview}`)).toEqual([
    'a full',
    'copy full',
    'retake full',
  ]);
  expect(world.analyzer.analysed.filter((id) => id !== 'retake')).toHaveLength(2);
});

it('does not skip a photo because its copy could not be read', async () => {
  const { photos, skipped } = await run(
    aWorld({ a: {}, copy: { bytes: 'a', scores: { cause: 'Busy.', isLasting: false } } }),
  );
  expect([photos.map(({ photo }) => photo.assetId), skipped.map(({ assetId }) => assetId)]).toEqual([['a'], ['copy']]);
});

it('looks closer at glanced photos only where they compete', async () => {
  const glanced = (scene) => ({ scores: { scene, preview: 'glance' } });
  const { photos } = await run(aWorld({ a: glanced('tram'), b: glanced('tram'), alone: glanced('castle') }));
  expect(photos.map(({ analysis }) => analysis.preview)).toEqual(['full', 'full', 'glance']);
});

it.each([
  [1, 0.8],
  [2, 0.4],
])('settles by a closer look that a glanced photo and a smaller file are %i', async (shotCount, sharpness) => {
  const signature = signatureOfPicture(1);
  const { photos, sets } = await run(
    aWorld({
      heic: { scores: { signature, sharpness, preview: 'glance' } },
      sent: { width: 1280, height: 960, byteSize: 2e5, hasCameraTime: false, scores: { signature } },
    }),
  );
  expect([photos[0]!.analysis.preview, sets.flatMap(({ shots }) => shots).length]).toEqual(['full', shotCount]);
});

it.each([
  ['no', 'two tries that both stay', { strictness: 'balanced' }, [0.9, 0.8]],
  ['a', 'two tries of which one goes', { strictness: 'aggressive' }, [0.9, 0.8]],
  ['a', 'more tries than stay', { strictness: 'balanced' }, [0.9, 0.8, 0.7]],
  ['no', 'tries that it was not asked to thin', { categories: ['blurry'] }, [0.9, 0.8, 0.7]],
  ['no', 'the one sharp try beside a shaken one', { strictness: 'balanced' }, [0.9, 0.05]],
  ['a', 'two tries that could each replace a shaken one', { strictness: 'conservative' }, [0.9, 0.8, 0.05]],
])('a cleanup takes %s closer look at %s', async (article, _, setup, sharpnesses) => {
  const tries = sharpnesses.map((sharpness, i) => [
    `tram${i}`,
    { scores: { scene: 'tram', sharpness, preview: sharpness > 0.5 ? 'glance' : 'full' } },
  ]);
  const world = aWorld(Object.fromEntries(tries));
  await world.sweep(setup);
  expect(world.analyzer.analysed.filter((id) => id === 'tram0')).toHaveLength(article === 'a' ? 2 : 1);
});

const faces = [{ box: { x: -0.1, y: 0.2, width: 0.3, height: 0.4 }, eyesOpen: null }];
const { photo, analysis } = aJudgedPhoto(
  'a',
  {},
  { faces, eyesOpen: 0.5, signature: Uint8Array.of(1, 200), contentHash: 'ab'.repeat(32) },
);

it('reads back every field of a cached analysis', () => {
  expect(decodeRecord(photo, encodeRecord(photo, analysis, 7), 7)).toEqual(analysis);
});

it('is not tripped by a damaged record', () => {
  const record = encodeRecord(photo, analysis, 7);
  fc.assert(
    fc.property(fc.nat(record.length), fc.nat(50), fc.nat(255), (length, at, byte) => {
      const damaged = record.slice(0, length).fill(byte, at, at + 1);
      expect(() => decodeRecord(photo, damaged, 7)).not.toThrow();
    }),
    { seed: SEED, numRuns: 2000 },
  );
});

it('sorts in slices as the built-in stable sort does', () => {
  const items = fc.sample(fc.nat(300), { seed: SEED, numRuns: 5000 }).map((key, index) => ({ key, index }));
  const byKey = (a, b) => a.key - b.key;
  expect(atOnce(sorted(items, byKey))).toEqual(items.toSorted(byKey));
});
