// `npm run test:kills` plays 200 of these.
import { sweepHistory } from '@photo-cleaner/core/cleanup/sweepRecords';
import { changeSettings, readSettings } from '@photo-cleaner/core/storage/userData';
import { once } from 'node:events';
import { cpSync, watch } from 'node:fs';
import { setTimeout } from 'node:timers/promises';
import { beforeAll, expect, it } from 'vitest';
import { aComputer } from '../../../test/support/program';
import { dataFolders, openWorkspace } from '../../src/workspace';
import { seededRandom } from '../support/photoFiles';
import { aTestComputer, filesIn, writeTrip } from '../support/smallLibrary';

const RUNS = Number(process.env.PHOTO_CLEANER_KILLS ?? 6);
const DAYS = 24;
const JOBS = {
  analysis: { words: ['analyze'], withinMs: 2_500 },
  save: { words: ['pick', '--size', String(DAYS), '--save', 'Photos/Best'], withinMs: 15 },
  delete: { words: ['clean', '--only', 'exact', '--delete', '--yes'], withinMs: 15 },
};

const template = aComputer();
beforeAll(() => writeTrip(template.photos, { days: DAYS, copies: DAYS }).then(() => template.remove));

it.for(Array.from({ length: RUNS }, (_, seed) => [Object.keys(JOBS)[seed % 3], seed]))(
  'loses nothing when killed during %s (seed %i)',
  async ([job, seed], { annotate }) => {
    const { photos, dataDir, trash, start, run } = aTestComputer();
    cpSync(template.photos, photos, { recursive: true });
    const before = filesIn(photos);
    const { storage } = await openWorkspace(photos, dataFolders(dataDir), expect.unreachable);
    await changeSettings(storage, { defaultMix: 'story' });

    const watcher = watch(photos);
    const child = start(...JOBS[job].words, photos);
    const closed = once(child, 'close');
    if (job !== 'analysis') await Promise.race([once(watcher, 'change'), closed]);
    await setTimeout(seededRandom(seed)() ** 2 * JOBS[job].withinMs);
    child.kill('SIGKILL');
    const [, signal] = await closed;
    watcher.close();
    await annotate(signal ? `killed in ${job}` : 'had finished');

    const next = await run('clean', photos, '--only', 'exact', '--json');
    const after = filesIn(photos);
    const gone = Object.keys(before).filter((name) => after[name] !== before[name]);
    expect(gone.filter((name) => !name.includes('copy'))).toEqual([]);
    expect(Object.values(filesIn(trash)).sort()).toEqual(gone.map((name) => before[name]).sort());
    expect(JSON.parse(next.stdout).skipped).toEqual([]);
    expect(JSON.parse(next.stdout).proposals).toHaveLength(DAYS - gone.length);
    expect([0, DAYS]).toContain(Object.keys(after).filter((name) => /^Best.day/.test(name)).length);
    expect(
      (await sweepHistory(storage)).flatMap(({ deleted }) => deleted.map(({ assetId }) => assetId)).sort(),
    ).toEqual(gone);
    if (next.stderr.includes('interrupted')) expect(next.stderr).toContain(`deleted ${gone.length} of ${DAYS}`);
    expect((await readSettings(storage)).defaultMix).toBe('story');
  },
);
