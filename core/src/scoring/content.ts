import type { Content } from '../model/analysis';
import { clippedShare, meanGrey } from './exposure';
import type { PixelMeasurements } from './measurements';
import { isPage } from './page';
import { darkestGrey, highestContrast, shareOf, type Tile } from './tiles';

/** A star, a far moon or a tree in fog makes an edge. A glow does not: it takes many pixels to cross its range. */
const EDGE_FROM = { greyLevels: 16, shareOfRange: 0.15 } as const;
const BLANK_BELOW = { edge: 10, range: 100 } as const;
const NOISE = { perContrast: 1.6, perDip: 2.2, atMost: 30 } as const;
const MEAN_GREY_BELOW = { nearBlack: 20, pocket: 55 } as const;
const BLOWN_OUT = { clipped: 0.7, darkest: 70 } as const;
const LEAST_SHARE = { skin: 0.3, sky: 0.1 } as const;

/** Only a frame that shows next to nothing has failed: being dark or bright is never enough. */
export function contentOf({ histogram }: PixelMeasurements, tiles: readonly Tile[]): Content {
  if (isPage(tiles)) return 'page';
  const darkest = darkestGrey(tiles);
  if (clippedShare(histogram) >= BLOWN_OUT.clipped && darkest >= BLOWN_OUT.darkest) return 'blownOut';

  const edge = highestContrast(tiles) - noiseIn(tiles);
  const range = Math.max(...tiles.map(({ brightest }) => brightest)) - darkest;
  if (edge >= Math.max(EDGE_FROM.greyLevels, EDGE_FROM.shareOfRange * range)) return 'scene';

  if (shareOf(tiles, glowsLikeSkin) >= LEAST_SHARE.skin) return 'pocket';
  if (shareOf(tiles, hasSkyColour) < LEAST_SHARE.sky) {
    const grey = meanGrey(histogram);
    if (grey < MEAN_GREY_BELOW.nearBlack) return 'nearBlack';
    if (grey < MEAN_GREY_BELOW.pocket) return 'pocket';
  }
  return edge < BLANK_BELOW.edge && range < BLANK_BELOW.range ? 'blank' : 'scene';
}

/** The most contrast that noise would explain. It is the same in every tile, and unlike stars it dips as it rises. */
function noiseIn(tiles: readonly Tile[]): number {
  const typical = (valueOf: (tile: Tile) => number): number =>
    new Uint8Array(tiles.map(valueOf)).sort()[tiles.length >> 1]!;
  return Math.min(
    NOISE.perContrast * typical(({ contrast }) => contrast),
    NOISE.perDip * typical(({ median, darkest }) => median - darkest),
    NOISE.atMost,
  );
}

/** Light through a finger is a deeper red than a sunset. */
function glowsLikeSkin({ red, green, blue }: Tile): boolean {
  return red >= 30 && green < 0.42 * red && blue < 0.35 * red;
}

/** Dusk, deep water and the northern lights. */
function hasSkyColour({ red, green, blue }: Tile): boolean {
  return Math.max(green, blue) - red >= 30;
}
