import { link, mkdir, readFile, rename, rm, symlink } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { openFolderLibrary } from '../../src/library/folderLibrary';
import { temporaryFolder, writePhoto, xmpRated } from '../support/photoFiles';
import { iPhoneJpeg } from './appleFiles';
import { newFolder, TAKEN } from './folder';

describe('what a listing reads', () => {
  it.each(['jpeg', 'png', 'webp', 'avif'] as const)('reads time, place, turn and rating from %s', async (format) => {
    const folder = await newFolder();
    const gps = { lat: -33.5, lon: -70.25 };
    await folder.photo(`a.${format}`, {
      format,
      taken: `${TAKEN}.25`,
      offset: '-04:00',
      gps,
      orientation: 6,
      rating: 4,
    });
    expect(await folder.listed(`a.${format}`)).toMatchObject({
      createdAt: Date.parse('2024-05-01T14:00:00.250Z'),
      utcOffset: -240,
      hasCameraTime: true,
      location: gps,
      width: 48,
      height: 64,
      isFavorite: true,
    });
  });

  it.each([1, 2, 3, 4, 5, 6, 7, 8])('gives the displayed size under orientation %i', async (orientation) => {
    const folder = await newFolder();
    await folder.photo('a.jpg', { orientation });
    await folder.photo('b.tif', { orientation, format: 'tiff' });
    const width = orientation < 5 ? 64 : 48;
    expect((await folder.library.list()).photos).toMatchObject([{ width }, { width }]);
  });

  it('takes 0, 0 for no location', async () => {
    const folder = await newFolder();
    await folder.photo('a.jpg', { gps: { lat: 0, lon: 0 } });
    expect((await folder.listed('a.jpg')).location).toBeNull();
  });

  it('reads the id of an iPhone burst', async () => {
    const folder = await newFolder();
    await folder.file('a.jpg', await iPhoneJpeg({ burstId: 'B0B0-42' }));
    expect((await folder.listed('a.jpg')).burstId).toBe('B0B0-42');
  });

  it('tells a screenshot from another PNG', async () => {
    const folder = await newFolder();
    await folder.photo('Capture d’écran 2024.png'.normalize('NFD'), { format: 'png' });
    await folder.photo('drawing.png', { format: 'png' });
    expect((await folder.library.list()).photos).toMatchObject([
      { mediaSubtype: ['screenshot'] },
      { mediaSubtype: [] },
    ]);
  });

  it('shows in a parent album the photos of the folders below it', async () => {
    const folder = await newFolder();
    await folder.photo('2024/Lisbon/a.jpg');
    await folder.file('Notes/a.txt', 'no photos here');
    const { photos, albums } = await folder.library.list();
    expect(albums.map(({ id }) => id)).toEqual(['2024', '2024/Lisbon']);
    expect(photos).toMatchObject([{ fileName: 'a.jpg', albumIds: ['2024', '2024/Lisbon'] }]);
  });

  it('goes by what a file holds, in any letter case and script, and says why it skips the rest', async () => {
    const folder = await newFolder();
    await folder.photo('png.jpeg', { format: 'png' });
    await folder.photo('東京 🌸.JpG');
    await folder.photo('jpeg.heic');
    await folder.file('empty.jpg', '');
    await folder.file('text.jpg', 'Not found');
    expect(await folder.ids()).toEqual(['jpeg.heic', 'png.jpeg', '東京 🌸.JpG']);
    expect(await folder.library.imageFile('jpeg.heic')).toEqual({
      path: folder.at('jpeg.heic'),
      format: 'standard',
      pixels: 64 * 48,
    });
    expect(await folder.causes()).toEqual({
      'empty.jpg': 'The file is empty.',
      'text.jpg': 'The file is not a picture in a supported format.',
    });
  });

  it("stays out of hidden files, thumbnail folders, the trash and other programs' libraries", async () => {
    const folder = await newFolder();
    const hidden = [
      '._a.jpg',
      '.Trash-1000/a.jpg',
      '@eaDir/a.jpg',
      '$RECYCLE.BIN/a.jpg',
      '#recycle/a.jpg',
      'Mine.photoslibrary/originals/a.jpg',
      'Catalog Previews.lrdata/a.jpg',
    ];
    for (const path of ['a.jpg', ...hidden]) await folder.photo(path);
    expect(await folder.reopen().read(hidden)).toEqual([]);
    expect(await folder.library.list()).toMatchObject({ photos: [{ assetId: 'a.jpg' }], skipped: [], albums: [] });
    const inside = openFolderLibrary({ ...folder, root: folder.at('Mine.photoslibrary/originals') });
    await expect(inside.list()).rejects.toThrow('belongs to another program');
  });

  it('gives no file for an id that is not a photo of the library', async () => {
    const folder = await newFolder();
    const outside = await folder.photo('../outside.jpg');
    await folder.photo('sub/a.jpg');
    await folder.file('sub/a.xmp', xmpRated(1));
    await folder.file('film.mov', 'film');
    const ids = [
      '../outside.jpg',
      outside,
      'sub/../../outside.jpg',
      '..\\outside.jpg',
      '/sub/a.jpg',
      './sub/a.jpg',
      'sub/a.xmp',
      'film.mov',
      'sub',
      '',
      'a\0/b.jpg',
      'a/'.repeat(5000),
    ];
    for (const id of ids) expect(await folder.library.imageFile(id)).toBeNull();
    expect(await folder.library.imageFile('sub/a.jpg')).not.toBeNull();
  });

  it('sees a rating that was rewritten with the same size and date', async () => {
    const folder = await newFolder();
    const savedAt = new Date('2024-05-01');
    const bytes = await readFile(await folder.photo('a.jpg', { rating: 1, savedAt }), 'latin1');
    expect((await folder.listed('a.jpg')).isFavorite).toBe(false);
    // The system's clock for files ticks only every few milliseconds.
    await expect
      .poll(
        async () => {
          await folder.file('a.jpg', Buffer.from(bytes.replace('Rating="1"', 'Rating="5"'), 'latin1'), savedAt);
          return folder.library.read(['a.jpg']);
        },
        { timeout: 60_000 },
      )
      .toMatchObject([{ isFavorite: true }]);
  });
});

describe('links', () => {
  it('lists a file that has several paths once, in all their albums', async () => {
    const folder = await newFolder();
    await folder.photo('b/photo.jpg');
    for (const name of ['a', 'c']) await mkdir(folder.at(name));
    await symlink(folder.at('b/photo.jpg'), folder.at('a/soft.jpg'));
    await link(folder.at('b/photo.jpg'), folder.at('c/hard.jpg'));
    await symlink(folder.at('b'), folder.at('again'));
    await symlink(folder.root, folder.at('b/loop'));
    const { photos, skipped } = await folder.library.list();
    expect(photos).toMatchObject([{ assetId: 'b/photo.jpg', albumIds: ['b', 'c', 'a'], canDelete: true }]);
    expect(skipped).toEqual([]);
    expect(await folder.reopen().read(['b/photo.jpg', 'c/hard.jpg', 'again/photo.jpg'])).toEqual(photos);
  });

  it('finds a favorite that is marked beside its other name, even before any listing', async () => {
    const folder = await newFolder();
    await folder.file('z/other.xmp', xmpRated(5));
    await link(await folder.photo('a.jpg'), folder.at('z/other.jpg'));
    expect(await folder.library.read(['a.jpg'])).toMatchObject([{ isFavorite: true }]);
  });

  it('shows a linked file from elsewhere as not deletable, and reports linked folders and broken links', async () => {
    const folder = await newFolder();
    const elsewhere = await temporaryFolder();
    await symlink(await writePhoto(join(elsewhere, 'a.jpg')), folder.at('a.jpg'));
    await symlink(elsewhere, folder.at('elsewhere'));
    await symlink(join(elsewhere, 'gone.jpg'), folder.at('broken.jpg'));
    expect((await folder.library.list()).photos).toMatchObject([{ assetId: 'a.jpg', canDelete: false }]);
    expect(Object.keys(await folder.causes())).toEqual(['broken.jpg', 'elsewhere']);
    expect(await folder.library.imageFile('elsewhere/a.jpg')).toBeNull();
  });
});

describe('a drive that is unplugged', () => {
  it('is an error and not an empty library, whether it leaves no folder or an empty one', async () => {
    const folder = await newFolder();
    await folder.photo('a.jpg');
    await folder.library.list();
    await rename(folder.root, `${folder.root} away`);
    await expect(folder.library.list()).rejects.toThrow("can't be read: no such file or directory.");
    await mkdir(folder.root);
    await expect(folder.reopen().list()).rejects.toThrow('connect that drive');
    await expect(folder.reopen().read(['a.jpg'])).rejects.toThrow('connect that drive');
    await rm(folder.root, { recursive: true });
    await rename(`${folder.root} away`, folder.root);
    expect(await folder.ids()).toEqual(['a.jpg']);
  });

  it('is not suspected of a folder that never held photos', async () => {
    expect(await (await newFolder()).ids()).toEqual([]);
  });
});
