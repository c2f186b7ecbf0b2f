import { truncate } from 'node:fs/promises';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { MAX_MEGABYTES } from '../../src/images/limits';
import { xmpRated } from '../support/photoFiles';
import { newFolder, smallPhoto } from './folder';

const plain = (side: number) => sharp({ create: { width: side, height: side, channels: 3, background: 'teal' } });

it('finds a rating that lies around or past the end of the first 64 KB of a JPEG', async () => {
  const folder = await newFolder();
  const jpeg = await smallPhoto({ rating: 5 });
  const lengths = [65_300, 65_400, ...Array.from({ length: 50 }, (_, i) => 65_535 - i)];
  for (const length of lengths) {
    const comment = Buffer.alloc(length + 2, ' ');
    comment.writeUInt32BE(0xfffe0000 + length);
    await folder.file(`${length}.jpg`, Buffer.concat([jpeg.subarray(0, 2), comment, jpeg.subarray(2)]));
  }
  const { photos } = await folder.library.list();
  expect(photos.filter(({ isFavorite }) => isFavorite)).toHaveLength(lengths.length);
});

it('finds a rating at the end of a TIFF that is too large to read whole', async () => {
  const folder = await newFolder();
  await plain(3000).withXmp(xmpRated(4)).tiff({ compression: 'none' }).toFile(folder.at('scan.tif'));
  expect(await folder.listed('scan.tif')).toMatchObject({ width: 3000, isFavorite: true });
});

it('takes a photo that holds its own video for a Live Photo', async () => {
  const folder = await newFolder();
  await plain(8).withXmp(xmpRated(1).replace('Rating', 'MotionPhoto')).toFile(folder.at('a.jpg'));
  expect((await folder.listed('a.jpg')).mediaSubtype).toEqual(['live']);
});

it('skips a file past the size limit', async () => {
  const folder = await newFolder();
  await truncate(await folder.file('a.dng', 'II*\0'), MAX_MEGABYTES.raw * 1e6 + 1);
  expect(await folder.causes()).toEqual({ 'a.dng': expect.stringContaining('larger than the limit') });
});

it.each(['jpeg', 'webp', 'avif'] as const)('refuses 1.9 GB of %s without decoding it', async (format) => {
  const folder = await newFolder();
  await truncate(await folder.photo('a.png', { format }), 1.9e9);
  expect(await folder.causes()).toEqual({
    'a.png': `The file is larger than the limit of ${MAX_MEGABYTES[format]} MB.`,
  });
});
