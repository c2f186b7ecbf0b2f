import { shareOf, type Tile } from './tiles';

const PAPER = { darkest: 100, tint: 0.3, glare: 28 } as const;
const INK = { belowPaper: 35, overGlare: 2, crispness: 0.25 } as const;
const LEAST_SHARE = { printed: 0.12, explained: 0.75 } as const;
const PLAIN_BELOW = 35;

export function isPaper({ red, green, blue, median }: Tile): boolean {
  const strongest = Math.max(red, green, blue);
  return median >= PAPER.darkest && strongest - Math.min(red, green, blue) <= PAPER.tint * strongest;
}

/** Thin dark strokes, running every way, on an even and pale ground. */
export function isPrinted(tile: Tile): boolean {
  const ink = tile.median - tile.darkest;
  return (
    ink >= INK.belowPaper && ink >= INK.overGlare * (tile.brightest - tile.median) && tile.softest >= 0 && isPaper(tile)
  );
}

export function isPage(tiles: readonly Tile[]): boolean {
  const printed = shareOf(tiles, isPrinted);
  const busy = shareOf(tiles, ({ contrast }) => contrast >= PLAIN_BELOW);
  return printed >= LEAST_SHARE.printed && printed >= 0.4 * busy;
}
