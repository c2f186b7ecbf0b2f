import type { Content } from '../model/analysis';
import { clippedShare, meanGrey, shadowShare } from './exposure';
import type { PixelMeasurements } from './measurements';
import { isPage } from './page';
import { darkestGrey, highestContrast, meanOf, shareOf, type Tile } from './tiles';

/** A star, a far moon or a tree in fog makes an edge. A glow does not: it takes many pixels to cross its range. */
const EDGE_FROM = { greyLevels: 16, shareOfRange: 0.15 } as const;
const BLANK_BELOW = { edge: 10, range: 100 } as const;
const NOISE = { perContrast: 1.6, perDip: 2.2, atMost: 30 } as const;
const MEAN_GREY_BELOW = { nearBlack: 20, pocket: 55 } as const;
const BURNT = { mostShadow: 0.005, tint: 0.25, rimFrom: 0.44, markedBelow: 220, markedRim: 0.15 } as const;
const LEAST_SHARE = { white: 0.7, overexposed: 0.3, skin: 0.3, sky: 0.1 } as const;

/** Only a frame that shows next to nothing has failed: being dark or bright is never enough. */
export function contentOf({ histogram }: PixelMeasurements, tiles: readonly Tile[]): Content {
  const clipped = clippedShare(histogram);
  const isMostlyWhite = clipped >= LEAST_SHARE.white;
  const isOverexposed = clipped >= LEAST_SHARE.overexposed && hasBurntRemains(tiles);
  if (isOverexposed && isMostlyWhite && shadowShare(histogram) < BURNT.mostShadow) return 'blownOut';
  if (!isOverexposed && isPage(tiles)) return 'page';

  const edge = highestContrast(tiles) - noiseIn(tiles);
  const range = Math.max(...tiles.map(({ brightest }) => brightest)) - darkestGrey(tiles);
  if (edge >= Math.max(EDGE_FROM.greyLevels, EDGE_FROM.shareOfRange * range)) return 'scene';

  if (isMostlyWhite) return 'blownOut';
  if (shareOf(tiles, glowsLikeSkin) >= LEAST_SHARE.skin) return 'pocket';
  if (shareOf(tiles, hasSkyColour) < LEAST_SHARE.sky) {
    const grey = meanGrey(histogram);
    if (grey < MEAN_GREY_BELOW.nearBlack) return 'nearBlack';
    if (grey < MEAN_GREY_BELOW.pocket) return 'pocket';
  }
  return edge < BLANK_BELOW.edge && range < BLANK_BELOW.range ? 'blank' : 'scene';
}

/**
 * Colours clip one after another, so what is left of an overexposed scene is tinted, and it runs off the frame. Ink on
 * a scan is neutral, and a thing on a white ground has clean margins.
 */
function hasBurntRemains(tiles: readonly Tile[]): boolean {
  const weakest = meanOf(tiles, ({ red, green, blue }) => Math.min(red, green, blue));
  const strongest = meanOf(tiles, ({ red, green, blue }) => Math.max(red, green, blue));
  const rim = tiles.filter(({ x, y }) => Math.max(Math.abs(x - 0.5), Math.abs(y - 0.5)) > BURNT.rimFrom);
  return (
    strongest - weakest >= BURNT.tint * (255 - weakest) &&
    shareOf(rim, ({ darkest }) => darkest < BURNT.markedBelow) >= BURNT.markedRim
  );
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
