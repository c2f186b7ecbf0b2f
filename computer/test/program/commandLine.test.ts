import { copyFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { writePhoto } from '../support/photoFiles';
import { aTestComputer, filesIn, writeTrip } from '../support/smallLibrary';

async function withTrip() {
  const computer = aTestComputer();
  await writeTrip(computer.photos);
  return computer;
}

it('prints the documented JSON for each command, and changes nothing in the folder', async () => {
  const { photos, json } = await withTrip();
  writeFileSync(join(photos, 'empty.jpg'), '');
  const before = filesIn(photos);
  const skipped = [{ path: 'empty.jpg', reason: expect.stringContaining('empty') }];
  const [number, byteSize] = [expect.any(Number), expect.any(Number)];

  const analysed = await json('analyze', photos);
  expect(analysed.photos.at(-1)).toEqual({
    path: 'day4.jpg',
    createdAt: '2024-05-04T10:00:00+01:00',
    location: { lat: expect.closeTo(38.71), lon: expect.closeTo(-9.13) },
    width: 800,
    height: 600,
    byteSize,
    isFavorite: false,
    burstId: null,
    sharpness: number,
    eyesOpen: null,
    framing: number,
    exposure: number,
    quality: number,
    failed: false,
  });
  expect(await json('pick', photos, '--size', '4')).toEqual({
    name: 'Lisbon, May 2024',
    picked: ['day1.jpg', 'day2.jpg', 'day3.jpg', 'day4.jpg'],
    skipped,
  });
  const bytes = analysed.photos[0].byteSize;
  expect(await json('clean', photos)).toEqual({
    proposals: [{ path: 'day1 copy.jpg', category: 'exact', reason: 'Identical copy', bytes, keeper: 'day1.jpg' }],
    bytesToFree: bytes,
    skipped,
  });
  expect(await json('trips', photos)).toEqual({
    trips: [{ name: 'Lisbon, May 2024', from: '2024-05-01', to: '2024-05-04', count: 5 }],
  });
  expect(filesIn(photos)).toEqual(before);
});

it('saves a pick of some days as an album that no cleanup takes for copies', async () => {
  const { photos, run, json } = await withTrip();
  const { stdout } = await run(
    'pick',
    photos,
    '--from',
    '2024-05-02',
    '--to',
    '2024-05-03',
    '--save',
    join(photos, 'Best'),
  );
  expect(stdout).toContain('2 of 2 photos');
  expect(filesIn(join(photos, 'Best'))).toMatchObject({
    'day2.jpg': filesIn(photos)['day2.jpg'],
    'day3.jpg': filesIn(photos)['day3.jpg'],
  });
  expect((await json('clean', photos)).proposals).toHaveLength(1);
});

describe('clean --delete', () => {
  it('deletes only after a yes', async () => {
    const { photos, answer, trashedCount } = await withTrip();
    for (const typed of ['', '\n', 'yesterday\n']) {
      expect(await answer(typed, 'clean', photos, '--delete')).toMatchObject({
        status: 0,
        stdout: expect.stringContaining('Nothing was deleted.'),
      });
    }
    await answer('', 'clean', photos, '--yes');
    expect(trashedCount()).toBe(0);
    expect((await answer('y\n', 'clean', photos, '--delete')).stdout).toContain('Moved 1 photo to the trash.');
    expect([trashedCount(), Object.keys(filesIn(photos))]).toEqual([
      1,
      ['day1.jpg', 'day2.jpg', 'day3.jpg', 'day4.jpg'],
    ]);
  });

  it('is the sweep that --since-last starts from', async () => {
    const { photos, run, json } = await withTrip();
    expect(await json('clean', photos, '--since-last', '--delete', '--yes')).toMatchObject({
      deleted: ['day1 copy.jpg'],
    });
    await writePhoto(join(photos, 'new.jpg'), { scene: 9 });
    expect((await run('clean', photos, '--since-last')).stdout).toBe('Looked at 1 photo. Your library looks tidy.\n');
  });
});

it.each([
  [['pick', 'Nowhere'], 1, 'There is no folder at Nowhere.'],
  [['pick'], 2, 'dir'],
  [['pick', '.', '--sise', '3'], 2, 'Did you mean --size?'],
  [['pick', '.', '--size', '0'], 2, 'whole number from 1'],
  [['pick', '.', '--from', '2024-02-30'], 2, 'Give a date'],
  [['pick', '.', '--from', '2024-02-02', '--to', '2024-02-01'], 2, 'later than'],
  [['clean', '.', '--only', 'exact,ugly'], 2, 'Choose from exact'],
  [['clean', '.', '--from', '2024-02-02', '--since-last'], 2, 'cannot be used with'],
])('answers %j with one line and exit code %i', async (words, status, message) => {
  const result = await aTestComputer().run(...words);
  expect(result).toEqual({ status, stdout: '', stderr: expect.stringMatching(/^.+\n$/) });
  expect(result.stderr).toContain(message);
});

it("prints a file name's newline and escape codes as text", async () => {
  const { photos, run, json } = await withTrip();
  const name = 'day2\n\u001b[2J\u009b<b>.jpg';
  copyFileSync(join(photos, 'day2.jpg'), join(photos, name));
  expect((await run('clean', photos)).stdout).toContain(String.raw`day2\u000a\u001b[2J\u009b<b>.jpg`);
  expect((await json('analyze', photos)).photos.map(({ path }) => path)).toContain(name);
});
