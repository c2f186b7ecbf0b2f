import { readFile, truncate } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { memoryStorage } from '../../../test/fakes/memory';
import { openFolderLibrary } from '../../src/library/folderLibrary';
import { MAX_SIDECAR_BYTES } from '../../src/library/metadata/sidecar';
import { takeoutJson, xmpRated } from '../support/photoFiles';
import { newFolder } from './folder';

const STARRED = takeoutJson({ isStarred: true });
const LONG = 'A very long name that Google cuts off somewhere in the middle';

it.each([
  ['a.jpg', 'a.xmp', xmpRated(4)],
  ['a.jpg', 'A.JPG.XMP', xmpRated(5)],
  ['é.jpg'.normalize('NFC'), 'é.xmp'.normalize('NFD'), xmpRated(5)],
  ['a.jpg', 'a.jpg.xmp', '\ufeff<rdf:RDF><xap:Rating>\r\n 5.0 </xap:Rating></rdf:RDF>'],
  ['a.jpg', 'a.jpg.json', STARRED],
  ['a.jpg', 'a.json', STARRED],
  ['a.jpg', 'a.jpg.supplemental-metadata.json', STARRED],
  ['a(1).jpg', 'a.jpg(1).json', STARRED],
  ['a(1).jpg', 'a(1).jpg.json', STARRED],
  ['a(2).jpg', 'a.jpg.supplemental-metadata(2).json', STARRED],
  ['a-edited.jpg', 'a.jpg.json', STARRED],
  ['PXL_20240501_100000000.NIGHT.jpg', 'PXL_20240501_100000000.NIGHT.jpg.supplemental-.json', STARRED],
  ['a.jpg', 'a.jpg.suppl.json', STARRED],
  [`${LONG}.jpg`, `${LONG.slice(0, 46)}.json`, STARRED],
])('finds that %s is a favorite in %s', async (name, sidecar, content) => {
  const folder = await newFolder();
  await folder.photo(name);
  expect((await folder.listed(name)).isFavorite).toBe(false);
  await folder.file(sidecar, content);
  expect(await folder.library.read([name])).toMatchObject([{ isFavorite: true }]);
});

it.each([-1, 0, 3])('takes a rating of %i for no favorite', async (rating) => {
  const folder = await newFolder();
  await folder.photo('a.jpg', { rating });
  await folder.file('a.xmp', xmpRated(rating));
  expect((await folder.listed('a.jpg')).isFavorite).toBe(false);
});

it.each([
  ['a.xmp', xmpRated(5), 150, 'cut short'],
  ['a.jpg.json', STARRED, 20, 'not valid JSON'],
  ['a.jpg.xmp', xmpRated(5), MAX_SIDECAR_BYTES + 1, 'larger than 16 MB'],
])("skips and protects a photo whose sidecar %s can't be used", async (sidecar, content, size, cause) => {
  const folder = await newFolder();
  await folder.photo('a.jpg');
  await truncate(await folder.file(sidecar, content), size);
  expect(await folder.ids()).toEqual([]);
  expect(await folder.causes()).toEqual({ 'a.jpg': expect.stringContaining(cause) });
  expect(await folder.library.read(['a.jpg'])).toMatchObject([{ canDelete: false }]);
});

it('marks a favorite in a sidecar that other programs can read, and leaves the photo as it was', async () => {
  const folder = await newFolder();
  await folder.photo('a.jpg', { savedAt: new Date('2020-01-01') });
  await folder.library.markFavorites(['a.jpg']);
  expect(await folder.namesIn()).toEqual(['a.jpg', 'a.jpg.xmp']);
  const onAnotherComputer = openFolderLibrary({ ...folder, storage: memoryStorage() });
  expect(await onAnotherComputer.read(['a.jpg'])).toMatchObject([
    { isFavorite: true, modifiedAt: Date.parse('2020-01-01') },
  ]);
});

it('remembers marks that two programs make at once, and never rewrites a sidecar', async () => {
  const folder = await newFolder();
  for (const name of ['a', 'b']) {
    await folder.photo(`${name}.jpg`);
    await folder.file(`${name}.xmp`, xmpRated(2));
  }
  await Promise.all([folder.library.markFavorites(['a.jpg']), folder.reopen().markFavorites(['b.jpg'])]);
  await folder.cache.clear();
  expect((await folder.reopen().list()).photos).toMatchObject([{ isFavorite: true }, { isFavorite: true }]);
  expect(await folder.namesIn()).toEqual(['a.jpg', 'a.xmp', 'b.jpg', 'b.xmp']);
  expect(await readFile(folder.at('a.xmp'), 'utf8')).toBe(xmpRated(2));
});
