import { rm, truncate } from 'node:fs/promises';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { displaySize } from '../../src/images/displaySize';
import { openImage } from '../../src/images/openImage';
import { photoBytes } from '../support/photoFiles';
import { decoded, fileOf, quarters, quartersIn, UPRIGHT } from './quarters';

const markerIn = (jpeg: Buffer, marker: number) => jpeg.indexOf(Buffer.from([0xff, marker]));

describe('a photo', () => {
  it.each([
    ['a JPEG', quarters().jpeg({ quality: 98 })],
    ['a progressive JPEG', quarters().jpeg({ quality: 98, progressive: true })],
    ['a Display P3 JPEG', quarters().withIccProfile('p3').jpeg({ quality: 98 })],
    ['a 16-bit PNG', quarters().toColourspace('rgb16').png()],
    ['a palette PNG', quarters().png({ palette: true })],
    ['a WebP', quarters().webp({ quality: 98 })],
    ['an AVIF', quarters().avif({ quality: 90, effort: 0 })],
    ['a TIFF', quarters().tiff({ compression: 'lzw' })],
  ])('keeps its colours as %s', async (_, picture) => {
    expect(quartersIn(await decoded(await picture.toBuffer()))).toBe(UPRIGHT);
  });

  it.each(['tiff', 'webp'] as const)('is not what a %s of several pages is taken for', async (format) => {
    const pages = await Promise.all([quarters(), quarters().negate()].map((page) => page.png().toBuffer()));
    const file = await sharp(pages, { join: { animated: true } })
      .toFormat(format)
      .toBuffer();
    await expect(decoded(file)).rejects.toThrow('several pages');
  });

  it('keeps its colours as CMYK, as nearly as inks can', async () => {
    expect(quartersIn(await decoded(await quarters().toColourspace('cmyk').jpeg().toBuffer()), 60)).toBe(UPRIGHT);
  });

  it.each(['b-w', 'grey16'])('in %s has three equal channels', async (space) => {
    const { data } = await decoded(await quarters().toColourspace(space).png().toBuffer());
    expect(data).toHaveLength(120 * 80 * 3);
    expect(new Set(data.subarray(0, 3)).size).toBe(1);
    expect(data[0]).toBeLessThan(data.at(-1)!);
  });

  it.each(['srgb', 'rgb16', 'b-w'])('in %s is white where it is transparent', async (space) => {
    const { data } = await decoded(await quarters().ensureAlpha(0).toColourspace(space).png().toBuffer());
    expect(new Set(data)).toEqual(new Set([255]));
  });

  it.each([
    [1, 'red green blue yellow'],
    [2, 'green red yellow blue'],
    [3, 'yellow blue green red'],
    [4, 'blue yellow red green'],
    [5, 'red blue green yellow'],
    [6, 'blue red yellow green'],
    [7, 'yellow green blue red'],
    [8, 'green yellow red blue'],
  ])('of orientation %i is shown and sized as the camera was held', async (orientation, shown) => {
    const file = await fileOf(await quarters(1200, 800).withMetadata({ orientation }).jpeg().toBuffer());
    const image = await (await openImage(file)).decode(300);
    expect(quartersIn(image)).toBe(shown);
    expect([image.width, image.height]).toEqual(orientation < 5 ? [300, 200] : [200, 300]);
    expect(await displaySize(file)).toEqual({ width: image.width * 4, height: image.height * 4 });
  });

  it('is never enlarged', async () => {
    expect(await decoded(await quarters().png().toBuffer())).toMatchObject({ width: 120, height: 80 });
  });

  it('keeps enough height to judge as a panorama, and stays bounded as a thread', async () => {
    expect(await decoded(await quarters(8000, 1000).jpeg().toBuffer())).toMatchObject({ width: 1638, height: 205 });
    expect(await decoded(await quarters(60_000, 2).png().toBuffer())).toMatchObject({ width: 2048, height: 1 });
  });

  it('of 200 megapixels is read', async () => {
    const huge = sharp({ create: { width: 16_320, height: 12_240, channels: 3, background: 'teal' } });
    expect(await decoded(await huge.jpeg({ optimiseCoding: false }).toBuffer())).toMatchObject({
      width: 512,
      height: 384,
    });
  });

  it('is read in spite of the harmless faults that cameras leave in JPEGs', async () => {
    const jpeg = await quarters().jpeg({ quality: 98 }).toBuffer();
    const scan = markerIn(jpeg, 0xda);
    const withStrayBytes = Buffer.concat([jpeg.subarray(0, scan), Buffer.from([1, 2, 3]), jpeg.subarray(scan)]);
    const withZeroedScanRange = Buffer.from(jpeg).fill(0, scan + 11, scan + 14);
    for (const faulty of [withStrayBytes, withZeroedScanRange]) {
      await expect(sharp(faulty).toBuffer()).rejects.toThrow();
      expect(quartersIn(await decoded(faulty))).toBe(UPRIGHT);
    }
  });
});

describe('a file is refused with its cause', () => {
  it.each(['jpeg', 'png', 'webp', 'tiff'] as const)('when it is half a %s', async (format) => {
    const bytes = await sharp(await photoBytes())
      .toFormat(format)
      .toBuffer();
    await expect(decoded(bytes.subarray(0, bytes.length / 2))).rejects.toThrow('The file is damaged or cut short.');
  });

  it('when it is empty', async () => {
    await expect(decoded(Buffer.alloc(0))).rejects.toThrow('The file is empty.');
  });

  it('when its header claims too many pixels', async () => {
    const jpeg = await quarters().jpeg().toBuffer();
    jpeg.fill(0xf0, markerIn(jpeg, 0xc0) + 5, markerIn(jpeg, 0xc0) + 9);
    await expect(displaySize(await fileOf(jpeg))).rejects.toThrow('larger than the limit of 300 megapixels.');
  });

  it('when it has too many bytes', async () => {
    const file = await fileOf(Buffer.alloc(1), 'heic');
    await truncate(file.path, 250_000_001);
    await expect(openImage(file)).rejects.toThrow('The file is larger than the limit of 250 MB.');
  });

  it('but is not called damaged when it vanishes while being read', async () => {
    const file = await fileOf(await photoBytes());
    const image = await openImage(file);
    await rm(file.path);
    await expect(image.decode(512)).rejects.toMatchObject({ code: 'ENOENT' });
  });
});
