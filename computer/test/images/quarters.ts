import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import type { RgbImage } from '../../src/analyzer/rgbImage';
import type { ImageFile } from '../../src/images/imageFile';
import { openImage } from '../../src/images/openImage';
import { UnreadableImage } from '../../src/images/unreadableImage';
import { seededRandom, temporaryFolder } from '../support/photoFiles';

const COLOURS = { red: [220, 40, 40], green: [40, 180, 60], blue: [40, 70, 200], yellow: [240, 220, 60] };
export const UPRIGHT = 'red green blue yellow';

/** A picture with one colour in each quarter, which shows any turn, flip or shift of colour. */
export function quarters(width = 120, height = 80) {
  const pixels = Buffer.from(Object.values(COLOURS).flat());
  return sharp(pixels, { raw: { width: 2, height: 2, channels: 3 } }).resize(width, height, {
    fit: 'fill',
    kernel: 'nearest',
  });
}

/** Names each quarter's colour, where it holds both near the corner and near the centre. */
export function quartersIn({ data, width, height }: RgbImage, tolerance = 8) {
  const colourAt = (x: number, y: number) => {
    const at = (Math.floor(y * height) * width + Math.floor(x * width)) * 3;
    return Object.entries(COLOURS).find(([, rgb]) =>
      rgb.every((value, i) => Math.abs(value - data[at + i]!) <= tolerance),
    )?.[0];
  };
  const names = [
    [-1, -1],
    [1, -1],
    [-1, 1],
    [1, 1],
  ].map(([x, y]) => {
    const [inner, outer] = [0.08, 0.47].map((reach) => colourAt(0.5 + x! * reach, 0.5 + y! * reach));
    return inner && inner === outer ? inner : '?';
  });
  return names.join(' ');
}

export async function fileOf(bytes: Uint8Array, format: ImageFile['format'] = 'standard'): Promise<ImageFile> {
  const path = join(await temporaryFolder(), 'a [1] é.jpg');
  await writeFile(path, bytes);
  return { path, format };
}

export async function decoded(bytes: Uint8Array, format?: ImageFile['format'], longerSide = 512) {
  return (await openImage(await fileOf(bytes, format))).decode(longerSide);
}

/** Our own drawings, encoded with heif-enc or x265, since sharp writes no HEIC. */
export function heicFixture(name: string) {
  return readFile(new URL(`../fixtures/heic/${name}.heic`, import.meta.url));
}

export function mutated(bytes: Buffer, seed: number) {
  const random = seededRandom(seed);
  const below = (limit: number) => Math.floor(random() * limit);
  const copy = Buffer.from(bytes.subarray(0, seed % 4 === 0 ? 1 + below(bytes.length) : bytes.length));
  for (let left = 1 + below(6); left > 0; left--)
    copy[below(Math.min(copy.length, 500))] = [0, 255, below(256)][below(3)]!;
  return copy;
}

export async function outcomesOfMutating(bytes: Buffer, format: ImageFile['format']) {
  const outcomes = new Set();
  for (let seed = 0; seed < 150; seed++) {
    try {
      await decoded(mutated(bytes, seed), format);
      outcomes.add('read');
    } catch (error) {
      outcomes.add(error instanceof UnreadableImage ? 'refused' : error);
    }
  }
  return outcomes;
}
