// Faults that users of other cleaners have met, each from real files to the printed result.
import { copyFileSync, linkSync, mkdirSync, readFileSync, statSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { openImage } from '../../src/images/openImage';
import { fromRgb } from '../../src/images/pixels';
import { dataFolders, openWorkspace } from '../../src/workspace';
import { movie, tiffHeader } from '../library/appleFiles';
import { photoBytes, writeAnyFile, writePhoto } from '../support/photoFiles';
import { aTestComputer, filesIn } from '../support/smallLibrary';

const TAKEN = '2024-05-01T10:00:00';

it('proposes nothing for one file that several paths reach', async () => {
  const { photos, json } = aTestComputer();
  linkSync(await writePhoto(join(photos, 'Trip', 'a.jpg')), join(photos, 'b.jpg'));
  symlinkSync(join(photos, 'Trip'), join(photos, 'Shortcut'));
  expect((await json('analyze', photos)).photos).toHaveLength(1);
  expect((await json('clean', photos)).proposals).toEqual([]);
});

it('keeps the one with more metadata of two files that differ in nothing else', async () => {
  const { photos, json } = aTestComputer();
  await writePhoto(join(photos, 'a.jpg'), { taken: TAKEN });
  await writePhoto(join(photos, 'b.jpg'), { taken: TAKEN, gps: { lat: 38.7, lon: -9.1 } });
  expect((await json('clean', photos)).proposals).toMatchObject([
    { path: 'a.jpg', category: 'resaved', keeper: 'b.jpg' },
  ]);
});

it('keeps the one of two files that has keywords', async () => {
  const { photos, json } = aTestComputer();
  const drawn = sharp(await photoBytes({ format: 'png' })).jpeg();
  await writeAnyFile(join(photos, 'a.jpg'), await drawn.toBuffer());
  await drawn.withXmp('<rdf:RDF><dc:subject>Grandma</dc:subject></rdf:RDF>').toFile(join(photos, 'b.jpg'));
  expect((await json('clean', photos)).proposals).toMatchObject([{ path: 'a.jpg', keeper: 'b.jpg' }]);
});

it('never gives up the original for a small export that has gained a copyright line', async () => {
  const { photos, json } = aTestComputer();
  await sharp(await writePhoto(join(photos, 'a.jpg'), { taken: TAKEN }))
    .resize(600)
    .withExifMerge({ IFD0: { Copyright: 'Mine' } })
    .toFile(join(photos, 'web.jpg'));
  expect((await json('clean', photos)).proposals.map(({ path }) => path)).not.toContain('a.jpg');
});

it('keeps a HEIC over its larger JPEG export', async () => {
  const { photos, json } = aTestComputer();
  const heic = readFileSync(new URL('../fixtures/heic/sharp-with-tiny-thumbnail.heic', import.meta.url));
  const image = await openImage({ path: await writeAnyFile(join(photos, 'a.heic'), heic), format: 'heic' });
  const pixels = await fromRgb(await image.decode(Math.max(image.size.width, image.size.height)));
  expect((await pixels.jpeg({ quality: 98 }).toFile(join(photos, 'a.jpg'))).size).toBeGreaterThan(heic.length);
  expect((await json('clean', photos)).proposals).toMatchObject([
    { path: 'a.jpg', category: 'resaved', keeper: 'a.heic' },
  ]);
});

it('keeps a Live Photo and a RAW pair over their stills, and deletes and counts a Live Photo whole', async () => {
  const { photos, json } = aTestComputer();
  for (const name of ['a', 'live', 'live 2']) await writePhoto(join(photos, `${name}.jpg`), { taken: TAKEN });
  for (const name of ['live', 'live 2']) await writeAnyFile(join(photos, `${name}.mov`), movie());
  for (const name of ['b', 'pair']) await writePhoto(join(photos, `${name}.jpg`), { taken: TAKEN, scene: 2 });
  await writeAnyFile(join(photos, 'pair.dng'), tiffHeader({ taken: TAKEN }));
  const bytesFreed = 2 * statSync(join(photos, 'a.jpg')).size + statSync(join(photos, 'b.jpg')).size + movie().length;
  expect(await json('clean', photos, '--delete', '--yes')).toMatchObject({ bytesFreed });
  expect(Object.keys(filesIn(photos))).toEqual(['live.jpg', 'live.mov', 'pair.dng', 'pair.jpg']);
});

it('still shows the picture in an album whose copy of it was deleted', async () => {
  const { photos, dataDir, json } = aTestComputer();
  mkdirSync(join(photos, 'Family'), { recursive: true });
  copyFileSync(await writePhoto(join(photos, 'Trip', 'a.jpg'), { taken: TAKEN }), join(photos, 'Family', 'a copy.jpg'));
  expect((await json('clean', photos, '--delete', '--yes')).deleted).toEqual(['Family/a copy.jpg']);
  const listing = await (await openWorkspace(photos, dataFolders(dataDir), expect.unreachable)).library.list();
  expect(listing.albums.map(({ name }) => name)).toContain('Family');
  expect(listing.photos[0].albumIds).toContain('Family');
});

it('skips a cut and an empty file with their causes, reads a misnamed one, and ignores system litter', async () => {
  const { photos, json } = aTestComputer();
  const whole = readFileSync(await writePhoto(join(photos, 'a.jpg')));
  await writeAnyFile(join(photos, 'cut.jpg'), whole.subarray(0, whole.length / 2));
  await writeAnyFile(join(photos, 'empty.jpg'), '');
  await writePhoto(join(photos, 'png.jpeg'), { scene: 2, format: 'png' });
  for (const litter of ['._a.jpg', '@eaDir/a.jpg']) await writeAnyFile(join(photos, litter), whole);
  const before = filesIn(photos);
  const { photos: read, skipped } = await json('analyze', photos);
  expect(read.map(({ path }) => path).sort()).toEqual(['a.jpg', 'png.jpeg']);
  expect(Object.fromEntries(skipped.map(({ path, reason }) => [path, reason]))).toEqual({
    'cut.jpg': expect.stringMatching(/cut|incomplete/),
    'empty.jpg': expect.stringContaining('empty'),
  });
  await json('clean', photos, '--strictness', 'aggressive', '--delete', '--yes');
  expect(filesIn(photos)).toEqual(before);
});
