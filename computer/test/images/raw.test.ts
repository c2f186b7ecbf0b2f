import { describe, expect, it } from 'vitest';
import { displaySize } from '../../src/images/displaySize';
import { embeddedJpegsIn } from '../../src/images/raw/embeddedJpegs';
import { rawHeaderIn } from '../../src/images/raw/rawHeader';
import { TAG } from '../../src/images/tiffTags';
import { writeTiff } from '../../src/images/writeTiff';
import { decoded, fileOf, mutated, outcomesOfMutating, quarters, quartersIn, UPRIGHT } from './quarters';

const ON_ITS_SIDE = 'blue red yellow green';
const hex = (text: string) => Buffer.from(text.replaceAll(' ', ''), 'hex');

const preview = await quarters(1500, 1000).jpeg().toBuffer();
const turnedPreview = await quarters(1500, 1000).withMetadata({ orientation: 6 }).jpeg().toBuffer();
const thumbnail = await quarters(160, 120).negate().jpeg().toBuffer();
const losslessSensorData = hex('ffd8 ffc3 0011 08 0fa0 1770 03 011100 021100 031100');

// Both say 6000 by 4000, with orientation 6.
const bigEndian = writeTiff({
  [TAG.width]: { long: 160 },
  [TAG.height]: { long: 120 },
  [TAG.orientation]: { shorts: [6] },
  [TAG.subDirectories]: { directory: { [TAG.width]: { long: 6000 }, [TAG.height]: { long: 4000 } } },
});
const littleEndian = (magic: string, width = '0001', height = '0101') =>
  hex(
    `4949${magic} 08000000 0300 ${width}0300 01000000 70170000 ${height}0300 01000000 a00f0000 12010300 01000000 06000000`,
  );

describe('a RAW file', () => {
  it.each([
    ['a NEF or a DNG', [bigEndian, thumbnail, preview, losslessSensorData]],
    ['a CR2 or an ARW', [littleEndian('2a00'), losslessSensorData, preview, thumbnail]],
    ['a CR3', [Buffer.from('\0\0\0\x18ftypcrx ....moov....CMT1'), littleEndian('2a00'), thumbnail, preview]],
    ['an ORF', [littleEndian('524f'), thumbnail, preview]],
    ['an RW2', [littleEndian('5500', '0200', '0300'), turnedPreview]],
    ['a PEF, with the preview last', [bigEndian, thumbnail, Buffer.alloc(3e6, 0xff), preview]],
  ])('laid out as %s shows its largest preview upright, and has the size of its sensor', async (_, parts) => {
    const bytes = Buffer.concat(parts);
    expect(quartersIn(await decoded(bytes, 'raw'))).toBe(ON_ITS_SIDE);
    expect(await displaySize(await fileOf(bytes, 'raw'))).toEqual({ width: 4000, height: 6000 });
  });

  it('laid out as a RAF is turned and sized by its preview', async () => {
    const bytes = Buffer.concat([Buffer.from('FUJIFILMCCD-RAW '), turnedPreview, Buffer.alloc(1000)]);
    expect(quartersIn(await decoded(bytes, 'raw'))).toBe(ON_ITS_SIDE);
    expect(await displaySize(await fileOf(bytes, 'raw'))).toEqual({ width: 1000, height: 1500 });
  });

  it('with no JPEG shows the plain picture that it starts with', async () => {
    expect(quartersIn(await decoded(await quarters().tiff({ compression: 'none' }).toBuffer(), 'raw'))).toBe(UPRIGHT);
  });

  it('is never judged by one tile of its sensor data', async () => {
    const tile = await quarters(512, 512).negate().jpeg().toBuffer();
    const bytes = Buffer.concat([bigEndian, await quarters(300, 200).jpeg().toBuffer(), ...Array(12).fill(tile)]);
    expect(quartersIn(await decoded(bytes, 'raw'))).toBe(ON_ITS_SIDE);
  });

  it('with no preview says so', async () => {
    await expect(decoded(Buffer.concat([bigEndian, losslessSensorData]), 'raw')).rejects.toThrow('holds no preview');
  });

  it('with bytes changed at random is read or refused with a cause', async () => {
    const bytes = Buffer.concat([
      bigEndian,
      await quarters()
        .withExif({ IFD0: { Make: 'Any' } })
        .jpeg()
        .toBuffer(),
    ]);
    for (let seed = 0; seed < 3000; seed++) {
      const changed = mutated(bytes, seed);
      expect(rawHeaderIn(changed)?.orientation ?? 1).toBeOneOf([1, 2, 3, 4, 5, 6, 7, 8]);
      for (const { start } of embeddedJpegsIn(changed)) expect(changed.readUInt16BE(start)).toBe(0xffd8);
    }
    expect(await outcomesOfMutating(bytes, 'raw')).toEqual(new Set(['read', 'refused']));
  });
});
