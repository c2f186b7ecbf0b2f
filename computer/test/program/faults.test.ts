import { execFileSync, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { expect, it, onTestFinished } from 'vitest';
import { clientOf } from '../support/localClient';
import { aTestComputer, filesIn, writeTrip } from '../support/smallLibrary';

const NOTHING_REMOVED = "Couldn't delete photos. Nothing was removed.";
const failure = (message) => ({ status: 1, stderr: expect.stringMatching(message) });

/** A real drive of 2 MB, in memory. */
function aDrive(folder, skip) {
  mkdirSync(folder);
  skip(
    spawnSync('mount', ['-t', 'tmpfs', '-o', 'size=2m', 'tmpfs', folder]).status !== 0,
    'Mounting a drive takes root on Linux.',
  );
  onTestFinished(() => void execFileSync('umount', [folder]));
  return {
    fillUp: () => expect(() => writeFileSync(join(folder, '.filler'), Buffer.alloc(3e6))).toThrow('ENOSPC'),
    makeRoom: () => rmSync(join(folder, '.filler')),
    makeReadOnly: () => execFileSync('mount', ['-o', 'remount,ro', folder]),
  };
}

it.for([
  ['fillUp', /no space/],
  ['makeReadOnly', /read-only/],
])('saves no half album and deletes nothing after %s on the photos’ drive', async ([mishap, cause], { skip }) => {
  const { photos, run } = aTestComputer();
  const drive = aDrive(photos, skip);
  await writeTrip(photos);
  const visible = () => Object.entries(filesIn(photos)).filter(([name]) => !name.startsWith('.'));
  const before = visible();
  drive[mishap]();
  expect(await run('pick', photos, '--save', join(photos, 'Best'))).toMatchObject(failure(cause));
  expect(await run('clean', photos, '--delete', '--yes')).toMatchObject(failure(NOTHING_REMOVED));
  expect(visible()).toEqual(before);
});

it('still scans when its own disk is full, but deletes only once it can keep a record', async ({ skip }) => {
  const { photos, dataDir, run, trashedCount } = aTestComputer();
  const drive = aDrive(dataDir, skip);
  await writeTrip(photos);
  drive.fillUp();
  expect(await run('clean', photos)).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('day1 copy.jpg'),
    stderr: expect.stringContaining('no space'),
  });
  expect(await run('clean', photos, '--delete', '--yes')).toMatchObject(failure(NOTHING_REMOVED));
  expect(trashedCount()).toBe(0);
  drive.makeRoom();
  await run('clean', photos, '--delete', '--yes');
  expect(trashedCount()).toBe(1);
});

it('keeps the former choice when a new one does not fit on the disk', async ({ skip }) => {
  const { photos, dataDir, serve } = aTestComputer();
  aDrive(dataDir, skip);
  mkdirSync(photos);
  const server = await serve();
  onTestFinished(server.stop);
  const { call } = clientOf(server.url);
  await call('writeStored', 'selection.a', 'former');
  await expect(call('writeStored', 'selection.a', 'x'.repeat(3e6))).rejects.toThrow('no space');
  expect(await call('readStored', 'selection.a')).toBe('former');
});

it('deletes nothing where there is no trash', async () => {
  const { photos, env, run } = aTestComputer();
  await writeTrip(photos);
  writeFileSync(env.XDG_DATA_HOME, 'a file, where the trash would be made');
  const before = filesIn(photos);
  expect(await run('clean', photos, '--delete', '--yes')).toMatchObject(failure(/Nothing was removed\..*trash/));
  expect(filesIn(photos)).toEqual(before);
});

it('does not count the photos of a drive that vanishes as deleted', async () => {
  const { photos, start, json } = aTestComputer();
  await writeTrip(photos);
  const child = start('clean', photos, '--delete');
  await once(child.stdout, 'data');
  renameSync(photos, `${photos} unplugged`);
  child.stdin.end('y\n');
  expect(await text(child.stderr)).toContain(NOTHING_REMOVED);
  renameSync(`${photos} unplugged`, photos);
  expect((await json('clean', photos, '--since-last')).proposals).toHaveLength(1);
});

it('gives the same result with a corrupt cache', async () => {
  const { photos, dataDir, json } = aTestComputer();
  await writeTrip(photos);
  const first = await json('analyze', photos);
  const cached = Object.keys(filesIn(join(dataDir, '.cache'))).map((name) => join(dataDir, '.cache', name));
  expect(cached.length).toBeGreaterThan(1);
  for (const path of cached)
    writeFileSync(
      path,
      readFileSync(path).map((byte, at) => (at % 7 === 3 ? ~byte : byte)),
    );
  expect(await json('analyze', photos)).toEqual(first);
});

it('runs beside the app, and honours a favorite marked there while it was asking', async () => {
  const { photos, start, serve } = aTestComputer();
  await writeTrip(photos, { copies: 2 });
  const server = await serve();
  onTestFinished(server.stop);
  const { call } = clientOf(server.url);
  const child = start('clean', photos, '--delete');
  await Promise.all([call('list'), once(child.stdout, 'data')]);
  await call('markFavorites', ['day2 copy.jpg']);
  child.stderr.on('data', (asked) => String(asked).includes('[y/N]') && child.stdin.write('y\n'));
  await once(child, 'exit');
  expect((await call('read', ['day1 copy.jpg', 'day2 copy.jpg'])).map(({ assetId }) => assetId)).toEqual([
    'day2 copy.jpg',
  ]);
});
