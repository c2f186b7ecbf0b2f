import type { ByteCache, Storage } from '@photo-cleaner/core/ports';
import assert from 'node:assert/strict';
import type { It } from './contract';

export function storageContract(it: It, make: () => Storage) {
  it('gives back the last text written under each key, until it is removed', async () => {
    const storage = make();
    assert.deepEqual(await storage.keys(), []);
    await storage.write('selection.a-1', 'first');
    await storage.write('selection.a-1', 'São João 🎉\n');
    await storage.write('sweep.b', '');
    assert.deepEqual((await storage.keys()).sort(), ['selection.a-1', 'sweep.b']);
    assert.equal(await storage.read('sweep.b'), '');
    await storage.remove('sweep.b');
    await storage.remove('sweep.b');
    assert.equal(await storage.read('sweep.b'), null);
    assert.equal(await storage.read('selection.a-1'), 'São João 🎉\n');
  });
}

export function cacheContract(it: It, make: () => ByteCache) {
  it('gives back just the bytes last put under each key, until it is cleared', async () => {
    const cache = make();
    const read = async (...keys: string[]) => (await cache.getMany(keys)).map((bytes) => bytes && [...bytes]);
    await cache.putMany([
      ['Trip/é 1.jpg', Uint8Array.of(1)],
      ['b', Uint8Array.of(9, 0, 255, 9).subarray(1, 3)],
    ]);
    await cache.putMany([['Trip/é 1.jpg', Uint8Array.of(2, 3)]]);
    assert.deepEqual(await read('b', 'absent', 'Trip/é 1.jpg'), [[0, 255], null, [2, 3]]);
    await cache.clear();
    assert.deepEqual(await read('b'), [null]);
  });
}
