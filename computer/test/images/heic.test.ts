import { describe, expect, it, vi } from 'vitest';
import { isCutShort } from '../../src/images/heic/isCutShort';
import { withLibheif } from '../../src/images/heic/libheif';
import { openImage } from '../../src/images/openImage';
import { decoded, fileOf, heicFixture, mutated, outcomesOfMutating, quartersIn, UPRIGHT } from './quarters';

describe('a HEIC', () => {
  it.each(['quarters-10-bit', 'quarters-display-p3'])('keeps its colours: %s', async (name) => {
    expect(quartersIn(await decoded(await heicFixture(name), 'heic'))).toBe(UPRIGHT);
  });

  it.each([
    [0, UPRIGHT],
    [1, 'green yellow red blue'],
    [2, 'yellow blue green red'],
    [3, 'blue red yellow green'],
  ])('whose tiles overhang is whole after %i quarter turns', async (turns, shown) => {
    const bytes = await heicFixture('quarters-tiled');
    bytes[bytes.indexOf('irot') + 4] = turns;
    const image = await openImage(await fileOf(bytes, 'heic'));
    expect(image.size).toEqual(turns % 2 ? { width: 80, height: 140 } : { width: 140, height: 80 });
    expect(quartersIn(await image.decode(512))).toBe(shown);
  });

  it('gives its thumbnail, where it has one', async () => {
    const thumbnailOf = async (name: string) =>
      (await openImage(await fileOf(await heicFixture(name), 'heic'))).thumbnail!(512);
    expect(await thumbnailOf('sharp-with-thumbnail')).toMatchObject({ width: 320, height: 240 });
    expect(await thumbnailOf('quarters-tiled')).toBeNull();
  });

  it.each([0, 1, 2, 3])('can be put together from its pieces after %i quarter turns', async (turns) => {
    const bytes = await heicFixture('tiled-with-small-face');
    bytes[bytes.indexOf('irot') + 4] = turns;
    const image = await openImage(await fileOf(bytes, 'heic'));
    const { enlarged, pieces } = (await image.thumbnail!(512))!;
    const [mosaic, whole] = [await enlarged(1500, pieces), await image.decode(1500)];
    expect([pieces.length, Buffer.compare(mosaic.data, whole.data)]).toEqual([48, 0]);
  });

  it('is cut short when it lacks its last byte, and not when a phone has appended data', async () => {
    const bytes = await heicFixture('sharp-with-thumbnail');
    const withTrailer = Buffer.concat([bytes, Buffer.from('data that is no box at all')]);
    expect([bytes, withTrailer, bytes.subarray(0, -1)].map(isCutShort)).toEqual([false, false, true]);
    await expect(decoded(bytes.subarray(0, -1), 'heic')).rejects.toThrow('The file is damaged or cut short.');
  });

  it('leaves nothing behind in the memory of the decoder', async () => {
    const file = await fileOf(await heicFixture('blurred-with-thumbnail'), 'heic');
    const endOfUsedMemoryAfter = async (decodes: number) => {
      for (let left = decodes; left > 0; left--) {
        const image = await openImage(file);
        await Promise.all([image.thumbnail!(64), image.decode(64)]);
      }
      return withLibheif((scope) => scope.allocate(8e6));
    };
    const before = await endOfUsedMemoryAfter(2);
    expect(await endOfUsedMemoryAfter(20)).toBeLessThanOrEqual(before);
  });

  it('with bytes changed at random is read or refused in silence, and the next photo is unharmed', async () => {
    const printers = [vi.spyOn(console, 'log'), vi.spyOn(console, 'error')];
    const bytes = await heicFixture('quarters-tiled');
    expect(await outcomesOfMutating(bytes, 'heic')).toEqual(new Set(['read', 'refused']));
    for (let seed = 0; seed < 3000; seed++) expect(() => isCutShort(mutated(bytes, seed))).not.toThrow();
    expect(quartersIn(await decoded(bytes, 'heic'))).toBe(UPRIGHT);
    for (const printer of printers) expect(printer).not.toHaveBeenCalled();
  });
});
