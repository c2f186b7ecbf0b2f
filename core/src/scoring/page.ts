import { meanOf, shareOf, type Tile } from './tiles';

const PAPER = { darkest: 100, tint: 0.35 } as const;
const INK = { belowPaper: 35, overGlare: 2 } as const;
const PRINTED_SHARE = { ofFrame: 0.1, ofBusyTiles: 0.4 } as const;
/** An even block of print ends at twice its mean distance from its centre. */
const TEXT_BLOCK = { reach: 1.7, paperShare: 0.85 } as const;

/** A document, a receipt or a screen of text: most of what the frame holds is print, with bare paper in between. */
export function isPage(tiles: readonly Tile[]): boolean {
  const printed = tiles.filter(isPrinted);
  const busy = tiles.filter(({ contrast }) => contrast >= INK.belowPaper);
  return (
    printed.length >= Math.max(PRINTED_SHARE.ofFrame * tiles.length, PRINTED_SHARE.ofBusyTiles * busy.length) &&
    shareOf(textBlock(tiles, printed), isPaper) >= TEXT_BLOCK.paperShare
  );
}

function isPaper({ red, green, blue, median }: Tile): boolean {
  const strongest = Math.max(red, green, blue);
  return median >= PAPER.darkest && strongest - Math.min(red, green, blue) <= PAPER.tint * strongest;
}

/** Thin dark strokes, running every way, on an even and pale ground. */
function isPrinted(tile: Tile): boolean {
  const ink = tile.median - tile.darkest;
  const glare = tile.brightest - tile.median;
  return ink >= INK.belowPaper && ink >= INK.overGlare * glare && tile.softest >= 0 && isPaper(tile);
}

function textBlock(tiles: readonly Tile[], printed: readonly Tile[]): Tile[] {
  const spans = (axis: 'x' | 'y'): ((tile: Tile) => boolean) => {
    const centre = meanOf(printed, (tile) => tile[axis]);
    const reach = TEXT_BLOCK.reach * meanOf(printed, (tile) => Math.abs(tile[axis] - centre));
    return (tile) => Math.abs(tile[axis] - centre) <= reach;
  };
  return tiles.filter(spans('x')).filter(spans('y'));
}
