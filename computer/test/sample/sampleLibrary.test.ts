import { isAnalysed } from '@photo-cleaner/core/analysis/record';
import { hasSubtype, inCaptureOrder, type PhotoRef } from '@photo-cleaner/core/model/photo';
import { isFailed } from '@photo-cleaner/core/scoring/quality';
import { findTrips } from '@photo-cleaner/core/trips/findTrips';
import { groupBy } from '@photo-cleaner/core/work/collections';
import { atOnce } from '@photo-cleaner/core/work/slices';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { memoryCache, memoryStorage } from '../../../test/fakes/memory';
import { createComputerAnalyzer } from '../../src/analyzer/computerAnalyzer';
import { openFolderLibrary } from '../../src/library/folderLibrary';
import { everyday } from '../../src/sample/albums/everyday';
import { KYOTO } from '../../src/sample/albums/kyoto';
import { LISBON } from '../../src/sample/albums/lisbon';
import { framesOf } from '../../src/sample/frames';
import { ensureSampleLibrary } from '../../src/sample/sampleLibrary';
import { insideOfAPocket } from '../../src/sample/scenes/mishaps';
import { temporaryFolder, writeAnyFile } from '../support/photoFiles';

const parent = await mkdtemp(join(tmpdir(), 'photo-cleaner-'));
const root = join(parent, 'Samples');
const library = openFolderLibrary({ root, cache: memoryCache(), storage: memoryStorage() });
const analyzer = createComputerAnalyzer(library.imageFile);
let photos: PhotoRef[];

beforeAll(async () => {
  await writeAnyFile(join(parent, '.Samples-draft-killed', 'IMG_1.jpg'), 'half');
  await ensureSampleLibrary(root);
  photos = (await library.list()).photos.sort(inCaptureOrder);
});

afterAll(async () => {
  await analyzer.close();
  await rm(parent, { recursive: true });
});

describe('the sample library', () => {
  it('holds two trips, and everyday photos that are none', () => {
    const names = atOnce(findTrips(photos)).map(({ name }) => name);
    expect(names.sort()).toEqual(['Kyoto, November 2024', 'Lisbon, May 2024']);
  });

  it('holds a burst of ten, favorites, two screenshots and photos of the last 15 days', () => {
    expect([...groupBy(photos, (photo) => photo.burstId).values()].map((frames) => frames.length)).toContain(10);
    expect(photos.filter((photo) => photo.isFavorite)).toHaveLength(7);
    expect(photos.filter((photo) => hasSubtype(photo, 'screenshot'))).toHaveLength(2);
    expect(photos.filter((photo) => photo.createdAt > Date.now() - 15 * 86_400_000).length).toBeGreaterThan(25);
    expect(photos.at(-1)!.createdAt).toBeLessThan(Date.now());
  });

  it('has just its shaken, dark and pocket shots judged as failed, and faces only in its three group photos', async () => {
    const frames = framesOf([LISBON, KYOTO, everyday(Date.now())]);
    const shots = photos.filter((photo) => /^IMG_\d+\.jpg$/.test(photo.fileName)).map((photo) => photo.assetId);
    const spoiled = frames.map(({ take, scene }) => take === 'shaken' || take === 'dark' || scene === insideOfAPocket);
    const results = await Promise.all(shots.map((id) => analyzer.analyze(id, 'quick')));
    const failed = results.map((result) => !isAnalysed(result) || isFailed(result));
    expect(shots).toHaveLength(frames.length);
    expect(shots.filter((_, i) => failed[i])).toEqual(shots.filter((_, i) => spoiled[i]));
    const faceCounts = results.map((result) => (isAnalysed(result) ? result.faces.length : 0));
    expect(faceCounts.filter((count) => count > 0)).toEqual([3, 3, 3]);
  });

  it('is drawn only once', async () => {
    const onProgress = vi.fn();
    await ensureSampleLibrary(root, onProgress);
    expect(onProgress).not.toHaveBeenCalled();
  });

  it('clears away what a killed run left behind', async () => {
    expect(await readdir(parent)).toEqual(['Samples']);
  });

  it('is not left half made when drawing stops', async () => {
    const elsewhere = await temporaryFolder();
    const stopping = ensureSampleLibrary(join(elsewhere, 'Samples'), () => {
      throw new Error('no space');
    });
    await expect(stopping).rejects.toThrow('The sample photos could not be made (no space).');
    expect(await readdir(elsewhere, { recursive: true })).toEqual(['Samples']);
  });
});
