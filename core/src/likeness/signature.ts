import { THUMBNAIL_SIDE } from '../scoring/measurements';

export const LUMA_SIDE = 16;
const CHROMA_SIDE = 4;

// A signature is the mean brightness of each quarter, then grids of brightness, blueness and redness.
export const QUARTERS = 4;
export const LUMA_START = QUARTERS;
export const CHROMA_START = LUMA_START + LUMA_SIDE ** 2;
export const SIGNATURE_LENGTH = CHROMA_START + 2 * CHROMA_SIDE ** 2;

type Channel = (red: number, green: number, blue: number) => number;

export const lumaOf: Channel = (red, green, blue) => 0.299 * red + 0.587 * green + 0.114 * blue;
export const bluenessOf: Channel = (red, green, blue) => 128 + 0.56 * (blue - lumaOf(red, green, blue));
export const rednessOf: Channel = (red, green, blue) => 128 + 0.71 * (red - lumaOf(red, green, blue));

function gridOf(thumbnail: ArrayLike<number>, side: number, channel: Channel): number[] {
  const span = THUMBNAIL_SIDE / side;
  return Array.from({ length: side * side }, (_, cell) => {
    const corner = span * (Math.floor(cell / side) * THUMBNAIL_SIDE + (cell % side));
    let red = 0;
    let green = 0;
    let blue = 0;
    for (let y = 0; y < span; y++) {
      for (let x = 0, at = 3 * (corner + y * THUMBNAIL_SIDE); x < span; x++) {
        red += thumbnail[at++]!;
        green += thumbnail[at++]!;
        blue += thumbnail[at++]!;
      }
    }
    const area = span * span;
    return Math.round(channel(red / area, green / area, blue / area));
  });
}

export function signatureOf(thumbnail: ArrayLike<number>): Uint8Array {
  return new Uint8Array(
    gridOf(thumbnail, 2, lumaOf).concat(
      gridOf(thumbnail, LUMA_SIDE, lumaOf),
      gridOf(thumbnail, CHROMA_SIDE, bluenessOf),
      gridOf(thumbnail, CHROMA_SIDE, rednessOf),
    ),
  );
}
