import { draftSweep } from '@photo-cleaner/core/cleanup/sweepStates';
import { cancelSweep } from '@photo-cleaner/core/cleanup/sweepRecords';
import { renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { dataFolders, openWorkspace } from '../../src/workspace';
import { writeAnyFile, writePhoto, xmpRated } from '../support/photoFiles';
import { aTestComputer, writeTrip } from '../support/smallLibrary';

const SETUP = { scope: 'all', fromDate: null, strictness: 'balanced', categories: [] };
const pathsOf = (entries) => entries.map(({ path }) => path).sort();

it.each([
  ['a folder around it', 'Trip', '', ''],
  ['a folder inside it', '', 'Trip/', 'Trip'],
])('honours the favorites and keeps of a folder in a cleanup of %s', async (_, markedIn, prefix, cleaned) => {
  const { photos, dataDir, json } = aTestComputer();
  for (const scene of [1, 2, 3])
    await writePhoto(join(photos, 'Trip', `${scene}.jpg`), { scene, blur: 12, taken: `202${scene}-05-01T10:00:00` });
  await writeAnyFile(join(photos, 'Trip', '1.xmp'), xmpRated(0));
  const { library, storage } = await openWorkspace(join(photos, markedIn), dataFolders(dataDir), expect.unreachable);
  await library.markFavorites([`${prefix}1.jpg`]);
  await cancelSweep({ ...draftSweep('a', SETUP, 0), userKeptIds: [`${prefix}2.jpg`] }, storage);
  expect(pathsOf((await json('clean', join(photos, cleaned))).proposals)).toEqual([expect.stringMatching(/3\.jpg/)]);
});

it('still shows a saved album whose originals were moved or deleted, and proposes none of it', async () => {
  const { photos, json } = aTestComputer();
  await writeTrip(photos, { days: 2, copies: 0 });
  await writePhoto(join(photos, 'shaken.jpg'), { scene: 3, blur: 12 });
  expect(pathsOf((await json('clean', photos)).proposals)).toEqual(['shaken.jpg']);
  await json('pick', photos, '--save', join(photos, 'Best'));
  renameSync(join(photos, 'day1.jpg'), join(photos, 'moved.jpg'));
  rmSync(join(photos, 'day2.jpg'));
  expect(pathsOf((await json('analyze', photos)).photos)).toEqual([
    'Best/day1.jpg',
    'Best/day2.jpg',
    'moved.jpg',
    'shaken.jpg',
  ]);
  expect((await json('clean', photos, '--strictness', 'aggressive')).proposals).toEqual([]);
});

it('deletes nothing in the run that finds saved choices damaged', async () => {
  const { photos, dataDir, run, trashedCount } = aTestComputer();
  await writeTrip(photos, { days: 1 });
  const { storage } = await openWorkspace(photos, dataFolders(dataDir), expect.unreachable);
  await storage.write('selection.a', '{"version":1,"da');
  expect(await run('clean', photos, '--delete', '--yes')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('set aside'),
  });
  expect(trashedCount()).toBe(0);
});

it('shows what would go before it asks, also with --json', async () => {
  const { photos, run } = aTestComputer();
  await writeTrip(photos, { days: 1 });
  const { stdout, stderr } = await run('clean', photos, '--delete', '--json');
  expect(stderr).toMatch(/day1 copy\.jpg.*\[y\/N\]/s);
  expect(JSON.parse(stdout).deleted).toEqual([]);
});
