import { readFile } from 'node:fs/promises';
import type { RgbImage } from '../../analyzer/rgbImage';
import type { OpenImage } from '../openImage';
import { readHeader } from '../openStandard';
import { resized } from '../pixels';
import { fitted, type Size } from '../size';
import { UnreadableImage } from '../unreadableImage';
import { isDisplayP3, type Picture, primaryPicture, thumbnailOf } from './heifPictures';
import { isCutShort } from './isCutShort';
import { type HeifScope, withLibheif } from './libheif';
import { stripsOf } from './strips';
import { displayP3Profile, toSrgb } from './toSrgb';

/** Nothing is shown or judged larger, and a 200 MP picture is then never held whole. */
const LARGEST_SIDE = 6000;

interface Decoded {
  pixels: RgbImage;
  isP3: boolean;
}

async function readWhole(path: string): Promise<Buffer> {
  const file = await readFile(path);
  if (isCutShort(file)) throw new UnreadableImage();
  return file;
}

/** Only the width shrinks strip by strip: shrinking their heights would leave seams. */
async function decodePicture(scope: HeifScope, picture: Picture, mostWidth: number): Promise<Decoded> {
  const strips: Uint8Array[] = [];
  let width = 0;
  let height = 0;
  for (const strip of stripsOf(scope, picture)) {
    width = Math.min(strip.width, mostWidth);
    height += strip.height;
    strips.push((await resized(strip, { width, height: strip.height })).data);
  }
  return { pixels: { data: Buffer.concat(strips), width, height }, isP3: isDisplayP3(scope, picture) };
}

/** sharp reads a HEIC's header but not its pixels. The picture is decoded once, however many sizes are asked for. */
export async function openHeic(path: string): Promise<OpenImage> {
  const { autoOrient: size, icc } = await readHeader(path);
  let file: Promise<Buffer> | undefined;
  let whole: Promise<Decoded> | undefined;

  async function withPrimary<Result>(use: (scope: HeifScope, primary: Picture) => Promise<Result>): Promise<Result> {
    const bytes = await (file ??= readWhole(path));
    return withLibheif((scope) => use(scope, primaryPicture(scope, bytes)));
  }

  async function finished({ pixels, isP3 }: Decoded, wanted: Size): Promise<RgbImage> {
    const image = await resized(pixels, wanted);
    const profile = icc ?? (isP3 ? await displayP3Profile() : undefined);
    return profile ? toSrgb(image, profile) : image;
  }

  return {
    size,
    async decode(longerSide) {
      whole ??= withPrimary((scope, primary) => decodePicture(scope, primary, fitted(size, LARGEST_SIDE).width));
      return finished(await whole, fitted(size, Math.min(longerSide, LARGEST_SIDE)));
    },
    thumbnail: (longerSide) =>
      withPrimary(async (scope, primary) => {
        const thumbnail = thumbnailOf(scope, primary);
        if (thumbnail === null) return null;
        const decoded = await decodePicture(scope, thumbnail, Infinity);
        return finished(decoded, fitted(decoded.pixels, longerSide));
      }),
  };
}
