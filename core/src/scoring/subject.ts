import type { Box, Face } from '../model/analysis';
import { focusOf, focusOfFace } from './focus';
import type { PixelMeasurements } from './measurements';
import { shareOf, withoutEmpty, type Tile } from './tiles';

/** How far a date stamp or a watermark reaches from its corner: along the frame's edge, and into the frame. */
const STAMP = { along: 0.42, into: 0.17 } as const;
const MOST_FROM_A_CORNER = 1;
const FACE = { leastTiles: 2, tileInset: 0.4, liftsToWithin: 4, centredWithin: 0.3, lowestIfMeant: 2 } as const;
const SHARP_BACKGROUND = { crispest: 0.3, share: 0.4 } as const;

/** The log odds that the subject is in focus. A portrait is no sharper than its sharpest face, nor much softer. */
export function focusOfSubject(pixels: PixelMeasurements, tiles: readonly Tile[], faces: readonly Face[]): number {
  const scene = withoutEmpty(tiles);
  const ofScene = Math.min(focusOf(scene), focusWithoutStamp(tiles) + MOST_FROM_A_CORNER);
  const regions = faces.map(({ box }) => tilesInside(box, pixels, tiles));
  if (faces.length === 0 || regions.some(({ length }) => length < FACE.leastTiles)) return ofScene;

  const ofFace = Math.max(...regions.map(focusOfFace));
  // A soft face at the side, or behind one sharp thing such as a raised glass, may be soft on purpose.
  const isBackgroundFavoured =
    faces.some(({ box }) => Math.abs(box.x + box.width / 2 - 0.5) <= FACE.centredWithin) &&
    shareOf(scene, ({ crispest }) => crispest >= SHARP_BACKGROUND.crispest) >= SHARP_BACKGROUND.share;
  const ceiling = isBackgroundFavoured ? ofFace : Math.max(ofFace, FACE.lowestIfMeant);
  return Math.min(ceiling, Math.max(ofScene, ofFace - FACE.liftsToWithin));
}

/** A stamp on a shaken photo is the crispest thing in it. Infinite where that is in no corner. */
function focusWithoutStamp(tiles: readonly Tile[]): number {
  const crispness = tiles.map(({ fine }) => Math.min(...fine));
  const crispest = tiles[crispness.indexOf(Math.max(...crispness))]!;
  const isInCorner = (tile: Tile): boolean => {
    const x = Math.abs(tile.x - Math.round(crispest.x));
    const y = Math.abs(tile.y - Math.round(crispest.y));
    return (x < STAMP.along && y < STAMP.into) || (y < STAMP.along && x < STAMP.into);
  };
  return isInCorner(crispest) ? focusOf(withoutEmpty(tiles.filter((tile) => !isInCorner(tile)))) : Infinity;
}

function tilesInside(box: Box, { columns, rows }: PixelMeasurements, tiles: readonly Tile[]): Tile[] {
  const [insetX, insetY] = [FACE.tileInset / columns, FACE.tileInset / rows];
  const [left, right] = [box.x + insetX, box.x + box.width - insetX];
  const [top, bottom] = [box.y + insetY, box.y + box.height - insetY];
  return tiles.filter(({ x, y }) => x >= left && x <= right && y >= top && y <= bottom);
}
