import * as disk from 'node:fs/promises';
import { constants } from 'node:os';
import { afterEach, expect, it, vi } from 'vitest';
import { xmpRated } from '../support/photoFiles';
import { newFolder } from './folder';

// Tests may run as root, whom no permission stops, so faults are put into the calls themselves.
vi.mock('node:fs/promises', { spy: true });
const realDisk = await vi.importActual<typeof disk>('node:fs/promises');

afterEach(() => void vi.resetAllMocks());

function failOn(
  call: 'readdir' | 'open' | 'readFile' | 'copyFile' | 'writeFile',
  path: string,
  code: 'EACCES' | 'EIO' | 'ENOSPC' | 'EROFS',
) {
  const error = Object.assign(new Error(code), { code, errno: -constants.errno[code], syscall: 'open' });
  const failing = (...args: unknown[]) =>
    args[0] === path ? Promise.reject(error) : Reflect.apply(realDisk[call], null, args);
  vi.mocked(disk[call]).mockImplementation(failing);
}

it('reports a folder that it may not read, and does not take its photos for gone', async () => {
  const folder = await newFolder();
  await folder.photo('a.jpg');
  await folder.photo('private/b.jpg');
  failOn('readdir', folder.at('private'), 'EACCES');
  expect(await folder.ids()).toEqual(['a.jpg']);
  expect(await folder.causes()).toEqual({ private: "This folder can't be read: permission denied." });
  await expect(folder.library.read(['private/b.jpg'])).rejects.toThrow('permission denied');
  expect(await folder.library.read(['a.jpg'])).toHaveLength(1);
});

it('does not take the photos of an unplugged drive below the folder for gone', async () => {
  const folder = await newFolder();
  await folder.photo('a.jpg');
  await folder.photo('card/b.jpg');
  vi.mocked(disk.stat).mockImplementation(async (path) =>
    Object.assign(await realDisk.stat(path), path === folder.at('card') && { dev: -1 }),
  );
  await folder.library.list();
  vi.resetAllMocks();
  await disk.rm(folder.at('card/b.jpg'));
  expect(await folder.causes()).toEqual({ card: expect.stringContaining('connect that drive') });
  await expect(folder.library.read(['card/b.jpg'])).rejects.toThrow('connect that drive');
  expect(await folder.library.read(['a.jpg'])).toHaveLength(1);
});

it('tries again a photo or a sidecar that the disk failed to read', async () => {
  const folder = await newFolder();
  failOn('open', await folder.photo('a.jpg'), 'EIO');
  await folder.photo('b.jpg');
  failOn('readFile', await folder.file('b.xmp', xmpRated(5)), 'EACCES');
  expect(await folder.causes()).toEqual({
    'a.jpg': "The file can't be read: i/o error.",
    'b.jpg': expect.stringContaining('permission denied'),
  });
  await expect(folder.library.read(['a.jpg'])).rejects.toThrow('i/o error');
  vi.resetAllMocks();
  expect(await folder.ids()).toEqual(['a.jpg', 'b.jpg']);
});

it('leaves no half album on a full disk', async () => {
  const folder = await newFolder();
  await folder.photo('a.jpg');
  failOn('copyFile', await folder.photo('b.jpg'), 'ENOSPC');
  await expect(folder.library.createAlbum('Best', ['a.jpg', 'b.jpg'])).rejects.toThrow('no space left on device.');
  expect(await folder.namesIn()).toEqual(['a.jpg', 'b.jpg']);
});

it('shows nothing of a save that never ended, and clears it away at a later one', async () => {
  const folder = await newFolder();
  await folder.photo('a.jpg');
  await new Promise<void>((crashed) => {
    vi.mocked(disk.rename).mockImplementationOnce(() => new Promise(() => crashed()));
    void folder.reopen().createAlbum('Best', ['a.jpg']);
  });
  expect(await folder.library.list()).toMatchObject({ photos: [{ assetId: 'a.jpg' }], albums: [] });
  const [draft] = await folder.namesIn();
  await disk.utimes(folder.at(draft!), 0, 0);
  await folder.library.createAlbum('Best', ['a.jpg']);
  expect(await folder.namesIn()).toEqual(['Best', 'a.jpg']);
});

it('remembers a favorite in a read-only folder', async () => {
  const folder = await newFolder();
  await folder.photo('a.jpg');
  failOn('writeFile', folder.at('a.jpg.xmp'), 'EROFS');
  await folder.library.markFavorites(['a.jpg']);
  expect(await folder.namesIn()).toEqual(['a.jpg']);
  expect(await folder.reopen().read(['a.jpg'])).toMatchObject([{ isFavorite: true }]);
});

it('opens no file in a second listing, and no other folder to read one photo', async () => {
  const folder = await newFolder();
  await folder.photo('x/a.jpg', { taken: '2024-05-01T10:00:00', gps: { lat: 1, lon: 2 } });
  await folder.file('x/a.xmp', xmpRated(5));
  await folder.photo('y/b.webp', { format: 'webp' });
  await folder.file('y/empty.jpg', '');
  const first = await folder.library.list();
  expect(disk.open).toHaveBeenCalled();
  vi.clearAllMocks();
  await folder.reopen().read(['x/a.jpg']);
  expect(vi.mocked(disk.readdir).mock.calls.map(([path]) => path)).toEqual([folder.root, folder.at('x')]);
  expect(await folder.reopen().list()).toEqual(first);
  expect(disk.open).not.toHaveBeenCalled();
  expect(disk.readFile).not.toHaveBeenCalled();
});
