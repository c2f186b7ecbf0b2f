import { expect, it, jest } from '@jest/globals';
import { launch, mmkvFiles } from './launch';

it("backs up the user's choices and not the cache, and keeps them when the cache is reset", async () => {
  const { storage, cache } = await launch();
  await storage.write('settings', '{}');
  await cache.putMany([['photo', Uint8Array.of(1)]]);
  const backedUp = [...mmkvFiles].filter(([path]) => !path.startsWith('/outside-backups/'));
  expect(backedUp.flatMap(([, file]) => file.getAllKeys())).toEqual(['settings']);
  await cache.clear();
  expect(await storage.read('settings')).toBe('{}');
});

it('says so when a choice cannot be saved', async () => {
  const { storage } = await launch();
  jest.spyOn(mmkvFiles.get('/documents/user-data')!, 'set').mockImplementation(() => {
    throw new Error('Failed to set value');
  });
  await expect(storage.write('settings', '{}')).rejects.toThrow("Couldn't save to this device.");
});
