import { expect, it } from 'vitest';
import { memoryStorage } from '../../test/fakes/memory';
import versionOne from '../../test/fixtures/stored-version-1.json';
import { reportUnreadable } from '../src/storage/documents';
import {
  changeSettings,
  readEntitlement,
  readSettings,
  storedReviews,
  storedSelections,
  storedSweeps,
} from '../src/storage/userData';

// The fixture is what users of the first release have on disk. It is never regenerated.
it('opens, whole, what version 1 stored', async () => {
  const storage = memoryStorage(versionOne);
  const opened = [
    await readEntitlement(storage),
    ...(await storedReviews(storage).all()),
    ...(await storedSelections(storage).all()),
    await readSettings(storage),
    ...(await storedSweeps(storage).all()),
  ];
  expect(opened).toMatchObject(Object.values(versionOne).map((text) => JSON.parse(text).data));
});

it.each(['', '{"version":1,"data":{"defaultM', '{"version":1,"data":{"defaultMix":7}}', '[]'])(
  'sets %j aside, reports it once, and never overwrites it',
  async (damaged) => {
    const storage = memoryStorage({ 'settings.current': damaged });
    await changeSettings(storage, { defaultMix: 'best' });
    expect(await reportUnreadable(storage)).toContain('set aside');
    expect(await reportUnreadable(storage)).toBeNull();
    expect(await Promise.all((await storage.keys()).map(storage.read))).toContain(damaged);
  },
);

it('leaves alone what a newer version stored', async () => {
  const newer = '{"version":2,"data":{}}';
  const storage = memoryStorage({ 'settings.current': newer });
  await expect(changeSettings(storage, {})).rejects.toThrow('newer version');
  expect(await storage.read('settings.current')).toBe(newer);
});
