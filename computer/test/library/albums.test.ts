import { mkdir, readFile, rm } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { memoryCache, memoryStorage } from '../../../test/fakes/memory';
import { ALBUM_MARKER } from '../../src/library/albumMarker';
import { openFolderLibrary } from '../../src/library/folderLibrary';
import { xmpRated } from '../support/photoFiles';
import { movie } from './appleFiles';
import { newFolder, TAKEN } from './folder';

it('lists a saved album with the originals as its members, and none of its copies', async () => {
  const folder = await newFolder();
  await folder.photo('trip/a.jpg');
  await folder.photo('trip/b.jpg');
  const album = await folder.library.createAlbum('Lisbon, May 2024', ['trip/a.jpg']);
  expect(await readFile(folder.at('Lisbon, May 2024/a.jpg'))).toEqual(await readFile(folder.at('trip/a.jpg')));
  const fromAbove = openFolderLibrary({ root: folder.at('..'), cache: memoryCache(), storage: memoryStorage() });
  expect((await fromAbove.list()).photos).toMatchObject([
    { albumIds: ['Photos', 'Photos/trip', `Photos/${album.id}`] },
    { albumIds: ['Photos', 'Photos/trip'] },
  ]);
  expect(await folder.library.read([`${album.id}/a.jpg`])).toEqual([]);
  await folder.file(`${album.id}/${ALBUM_MARKER}`, '{"vers');
  expect(await folder.listed(`${album.id}/a.jpg`)).toMatchObject({ isSavedCopy: true });
});

it('lists the copies of an album that was saved from a folder elsewhere', async () => {
  const [card, pictures] = [await newFolder(), await newFolder()];
  await card.photo('a.jpg');
  await card.library.saveAlbumAt(pictures.at('Best'), ['a.jpg']);
  expect(await pictures.ids()).toEqual(['Best/a.jpg']);
});

it('copies photos of one name whole, so that the album opens with the same pairs, marks and dates', async () => {
  const folder = await newFolder();
  await folder.photo('x/a.jpg', { savedAt: new Date('2020-01-01') });
  await folder.photo('y/A.jpg', { taken: TAKEN });
  await folder.file('y/A.mov', movie());
  await folder.file('y/A.jpg.xmp', xmpRated(5));
  const root = await folder.library.saveAlbumAt(folder.at('../out/best'), ['x/a.jpg', 'y/A.jpg']);
  expect(await folder.namesIn('../out/best')).toEqual([ALBUM_MARKER, 'A 2.jpg', 'A 2.jpg.xmp', 'A 2.mov', 'a.jpg']);
  const { photos } = await openFolderLibrary({ root, cache: memoryCache(), storage: memoryStorage() }).list();
  expect(photos).toMatchObject([
    { isFavorite: true, mediaSubtype: ['live'] },
    { isFavorite: false, createdAt: Date.parse('2020-01-01') },
  ]);
});

it('fills an empty folder, and saves beside one that holds something', async () => {
  const folder = await newFolder();
  await folder.photo('a.jpg');
  await mkdir(folder.at('empty'));
  await folder.file('full/a.jpg', 'mine');
  await folder.file('full 2', 'a file');
  expect(await folder.library.saveAlbumAt(folder.at('empty'), ['a.jpg'])).toBe(folder.at('empty'));
  expect(await folder.namesIn('empty')).toEqual([ALBUM_MARKER, 'a.jpg']);
  expect(await folder.library.saveAlbumAt(folder.at('full'), ['a.jpg'])).toBe(folder.at('full 3'));
  expect(await readFile(folder.at('full/a.jpg'), 'utf8')).toBe('mine');
});

it('makes two albums when two programs save under one name at once', async () => {
  const folder = await newFolder();
  await folder.photo('a.jpg');
  const albums = await Promise.all([folder.library, folder.reopen()].map((one) => one.createAlbum('Best', ['a.jpg'])));
  expect(albums.map(({ id }) => id).sort()).toEqual(['Best', 'Best 2']);
});

it.each([
  ['../../up', 'up'],
  ['<b>a</b>\n\u001b[31m', 'b a b [31m'],
  ['..', 'Album'],
  ['CON', 'CON album'],
  ['Trash', 'Trash album'],
  ['x.photoslibrary', 'x photoslibrary album'],
  ['🌸'.repeat(200), '🌸'.repeat(60)],
])('saves an album named %j as one visible folder in the library', async (name, id) => {
  const folder = await newFolder();
  await folder.photo('a.jpg');
  await folder.library.createAlbum(name, ['a.jpg']);
  expect((await folder.library.list()).albums).toEqual([{ id, name: id }]);
});

it('saves nothing when a chosen photo is gone', async () => {
  const folder = await newFolder();
  await folder.photo('a.jpg');
  await expect(folder.library.createAlbum('Best', ['a.jpg', 'gone.jpg'])).rejects.toThrow('no longer in the folder');
  expect(await folder.namesIn()).toEqual(['a.jpg']);
});

it('still shows a picture in an album after its copy there is deleted, until the folder goes too', async () => {
  const folder = await newFolder();
  await folder.photo('a.jpg');
  await rm(await folder.photo('Wedding/copy.jpg'));
  await folder.library.addToAlbum('Wedding', ['a.jpg']);
  expect(await folder.reopen().list()).toMatchObject({
    photos: [{ albumIds: ['Wedding'] }],
    albums: [{ id: 'Wedding' }],
  });
  expect(await folder.namesIn('Wedding')).toEqual([]);
  await rm(folder.at('Wedding'), { recursive: true });
  expect((await folder.library.list()).albums).toEqual([]);
});
