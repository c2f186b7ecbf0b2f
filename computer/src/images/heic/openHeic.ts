import { readFile } from 'node:fs/promises';
import type { RgbImage } from '../../analyzer/rgbImage';
import type { OpenImage } from '../openImage';
import { readHeader } from '../openStandard';
import { resized } from '../pixels';
import { boxOf, paste, rectangleOf } from '../rectangles';
import { fitted } from '../size';
import type { Piece } from '../thumbnail';
import { UnreadableImage } from '../unreadableImage';
import { decodePicture, decodeTiles } from './decodePicture';
import { isDisplayP3, type Picture, primaryPicture, thumbnailOf } from './heifPictures';
import { isCutShort } from './isCutShort';
import { type HeifScope, withLibheif } from './libheif';
import { type Tile, tilesOf } from './tiles';
import { displayP3Profile, toSrgb } from './toSrgb';

/** Nothing is shown or judged larger, and a 200 MP picture is then never held whole. */
const LARGEST_SIDE = 6000;

async function readWhole(path: string): Promise<Buffer> {
  const file = await readFile(path);
  if (isCutShort(file)) throw new UnreadableImage();
  return file;
}

/** sharp reads a HEIC's header but not its pixels. The picture is decoded once, however many sizes are asked for. */
export async function openHeic(path: string): Promise<OpenImage> {
  const { autoOrient: size, icc } = await readHeader(path);
  let profile = icc;
  let file: Promise<Buffer> | undefined;
  let whole: Promise<RgbImage> | undefined;

  async function withPrimary<Result>(use: (scope: HeifScope, primary: Picture) => Promise<Result>): Promise<Result> {
    const bytes = await (file ??= readWhole(path));
    return withLibheif(async (scope) => {
      const primary = primaryPicture(scope, bytes);
      if (!profile && isDisplayP3(scope, primary)) profile = await displayP3Profile();
      return use(scope, primary);
    });
  }

  const inSrgb = async (image: RgbImage): Promise<RgbImage> => (profile ? toSrgb(image, profile) : image);

  function pieceOf(tile: Tile): Piece {
    const box = boxOf(tile.place, size);
    let pixels: Promise<RgbImage> | undefined;
    return {
      ...box,
      async decode(longerSide) {
        pixels ??= withPrimary(async (scope, primary) => decodeTiles(scope, primary, [tile]));
        return resized(await pixels, rectangleOf(box, fitted(size, longerSide)));
      },
    };
  }

  async function enlarged(thumbnail: RgbImage, longerSide: number, pieces: readonly Piece[]): Promise<RgbImage> {
    const ownCopy = { ...thumbnail, data: thumbnail.data.slice() };
    const canvas = await resized(ownCopy, fitted(size, longerSide));
    for (const piece of pieces) paste(await piece.decode(longerSide), canvas, rectangleOf(piece, canvas));
    return inSrgb(canvas);
  }

  return {
    size,
    async decode(longerSide) {
      whole ??= withPrimary((scope, primary) => decodePicture(scope, primary, fitted(size, LARGEST_SIDE).width));
      return inSrgb(await resized(await whole, fitted(size, Math.min(longerSide, LARGEST_SIDE))));
    },
    thumbnail: (longerSide) =>
      withPrimary(async (scope, primary) => {
        const picture = thumbnailOf(scope, primary);
        if (picture === null) return null;
        const pixels = await decodePicture(scope, picture, Infinity);
        return {
          ...(await inSrgb(await resized(pixels, fitted(pixels, longerSide)))),
          pieces: tilesOf(scope, primary).flat().map(pieceOf),
          enlarged: (side, pieces) => enlarged(pixels, side, pieces),
        };
      }),
  };
}
