import type { Content } from '../model/analysis';
import { CLIPPED_FROM, meanGrey, shareDarkerThan } from './exposure';
import type { PixelMeasurements } from './measurements';
import { isPage } from './page';
import { darkestGrey, highestContrast, shareOf, type Tile } from './tiles';

/** In grey levels above the noise. A star, a far moon or a tree in fog is an edge. */
const EDGE_FROM = { inTheDark: 18, inTheLight: 12 } as const;
const NOISE = { peakOverTypical: 1.6, atMost: 30 } as const;
const NEAR_BLACK_BELOW = 20;
const MURKY_BELOW = 55;
const BLOWN_OUT = { clipped: 0.7, darkest: 70, clippedIfNoEdge: 0.5 } as const;

/** Only a frame that shows next to nothing has failed: being dark or bright is never enough. */
export function contentOf({ histogram }: PixelMeasurements, tiles: readonly Tile[]): Content {
  if (isPage(tiles)) return 'page';
  const clipped = 1 - shareDarkerThan(CLIPPED_FROM, histogram);
  if (clipped >= BLOWN_OUT.clipped && darkestGrey(tiles) >= BLOWN_OUT.darkest) return 'blownOut';

  const edge = highestContrast(tiles) - noiseIn(tiles);
  if (edge >= EDGE_FROM.inTheDark) return 'scene';
  const grey = meanGrey(histogram);
  if (shareOf(tiles, glowsLikeSkin) >= 0.3) return 'pocket';
  if (grey < NEAR_BLACK_BELOW) return 'nearBlack';
  if (grey < MURKY_BELOW && shareOf(tiles, hasSkyColour) < 0.1) return 'pocket';
  return edge < EDGE_FROM.inTheLight ? 'blank' : 'scene';
}

/** Noise gives every tile about the same contrast. */
function noiseIn(tiles: readonly Tile[]): number {
  const typical = new Uint8Array(tiles.map(({ contrast }) => contrast)).sort()[tiles.length >> 1]!;
  return Math.min(NOISE.atMost, NOISE.peakOverTypical * typical);
}

/** Light through a finger is a deeper red than any sunset. */
function glowsLikeSkin({ red, green, blue }: Tile): boolean {
  return red >= 30 && green < 0.42 * red && blue < 0.35 * red;
}

/** Dusk, deep water and the northern lights. */
function hasSkyColour({ red, green, blue }: Tile): boolean {
  return Math.max(green, blue) - red >= 30;
}
