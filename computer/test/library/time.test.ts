import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { takeoutJson } from '../support/photoFiles';
import { newFolder, TAKEN } from './folder';

beforeEach(() => void vi.stubEnv('TZ', 'America/New_York'));
afterEach(() => void vi.unstubAllEnvs());

it('works out the offset from GPS time, unless the fix is old', async () => {
  const folder = await newFolder();
  await folder.photo('a.jpg', { taken: TAKEN, gpsTime: '2024-05-01T04:14:20' });
  await folder.photo('b.jpg', { taken: '2023-05-01T10:00:00', gpsTime: '2023-04-20T08:00:00' });
  expect((await folder.library.list()).photos).toMatchObject([
    { utcOffset: 345, createdAt: Date.parse(`${TAKEN}+05:45`) },
    { utcOffset: -240 },
  ]);
});

it('takes the offset, and a missing time and place, from a Takeout sidecar', async () => {
  const folder = await newFolder();
  await folder.photo('a.jpg', { taken: TAKEN });
  await folder.file('a.jpg.json', takeoutJson({ taken: '2024-05-01T08:00:00Z' }));
  await folder.photo('b.jpg');
  await folder.file('b.jpg.json', takeoutJson({ taken: '2024-05-01T12:00:00Z', lat: 41.9, lon: 12.5 }));
  expect((await folder.library.list()).photos).toMatchObject([
    { createdAt: Date.parse('2024-05-01T08:00:00Z'), utcOffset: 120, location: null },
    { createdAt: Date.parse('2024-05-01T12:00:00Z'), utcOffset: 120, location: { lat: 41.9, lon: 12.5 } },
  ]);
});

it('puts two cameras on one timeline when only one writes its offset, across a change of zone', async () => {
  const folder = await newFolder();
  await folder.photo('phone/1.jpg', { taken: '2024-05-01T09:00:00', offset: '+09:00' });
  await folder.photo('camera/2.jpg', { taken: '2024-05-01T10:00:00' });
  await folder.photo('phone/3.jpg', { taken: '2024-05-01T11:00:00', offset: '+09:00' });
  await folder.photo('camera/4.jpg', { taken: '2024-05-02T17:30:00' });
  await folder.photo('phone/5.jpg', { taken: '2024-05-02T18:00:00', offset: '+07:00' });
  const photos = (await folder.library.list()).photos.sort((a, b) => a.createdAt - b.createdAt);
  expect(photos.map(({ fileName }) => fileName)).toEqual(['1.jpg', '2.jpg', '3.jpg', '4.jpg', '5.jpg']);
  expect(photos[3]).toMatchObject({ createdAt: Date.parse('2024-05-02T17:30:00+07:00'), utcOffset: 420 });
  expect(await folder.reopen().read(['camera/2.jpg'])).toEqual([photos[1]]);
});

it("uses the computer's zone on that date where no photo near in time has an offset", async () => {
  const folder = await newFolder();
  await folder.photo('january.jpg', { taken: '2024-01-15T23:30:00' });
  await folder.photo('july.jpg', { taken: '2024-07-15T23:30:00' });
  await folder.photo('tokyo.jpg', { taken: TAKEN, offset: '+09:00' });
  expect((await folder.library.list()).photos.slice(0, 2)).toMatchObject([
    { createdAt: Date.parse('2024-01-15T23:30:00-05:00'), utcOffset: -300 },
    { createdAt: Date.parse('2024-07-15T23:30:00-04:00'), utcOffset: -240 },
  ]);
});

it.each([undefined, '0000-00-00T00:00:00'])("uses the file's date where the camera's is %s", async (taken) => {
  const folder = await newFolder();
  const savedAt = new Date('2020-02-02T12:00:00Z');
  await folder.photo('a.jpg', { taken, savedAt });
  expect(await folder.listed('a.jpg')).toMatchObject({ createdAt: +savedAt, utcOffset: -300, hasCameraTime: false });
});
