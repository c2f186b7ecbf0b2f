import type { Box, Face } from '../model/analysis';
import { shareDarkerThan } from './exposure';
import { fineDetail, focusOf, focusOfFace } from './focus';
import type { PixelMeasurements } from './measurements';
import { curve, ramp } from './ramp';
import { darkestGrey, highestContrast, shareOf, type Tile } from './tiles';

// Even odds fall on the balanced threshold. Fine detail fills the range above, to tell sharp frames apart.
// prettier-ignore
const BY_FOCUS = [[-16, 0], [-3, 0.1], [0, 0.2], [1.1, 0.3], [3, 0.5], [12, 0.55]] as const;
const DETAIL = { range: 0.45, fromFocus: 1.1, fullAtFocus: 3, share: 0.4, middle: -0.15, spread: 0.2 } as const;
/** Just clear of the aggressive threshold. */
const WHEN_IN_DOUBT = 0.35;

const EMPTY_BELOW_SHARE_OF_HIGHEST = 0.12;
/** How far a date stamp or a watermark reaches from its corner: along the frame's edge, and into the frame. */
const STAMP = { along: 0.42, into: 0.17 } as const;
const FACE = { leastTiles: 2, tileInset: 0.4, liftsToWithin: 5, centredWithin: 0.3, lowestIfMeant: 2 } as const;
const SHARP_BACKGROUND = { crispest: 0.3, share: 0.4 } as const;

export function sharpnessOf(pixels: PixelMeasurements, tiles: readonly Tile[], faces: readonly Face[]): number {
  const scene = withoutEmpty(withoutStamp(tiles));
  const focus = focusOfSubject(pixels, tiles, scene, faces);
  const detail = 1 / (1 + Math.exp((DETAIL.middle - fineDetail(scene, DETAIL.share)) / DETAIL.spread));
  const seen = curve(focus, BY_FOCUS) + DETAIL.range * detail * ramp(focus, DETAIL.fromFocus, DETAIL.fullAtFocus);
  return seen + (1 - seen) * WHEN_IN_DOUBT * doubtAbout(pixels, scene);
}

/** Sky, walls and shadows say nothing of focus. */
export function withoutEmpty(tiles: readonly Tile[]): Tile[] {
  const least = EMPTY_BELOW_SHARE_OF_HIGHEST * highestContrast(tiles);
  return tiles.filter(({ contrast }) => contrast >= least);
}

/** Leaves out a corner that holds the crispest tile. A sharp photo is sharp elsewhere too. */
export function withoutStamp(tiles: readonly Tile[]): readonly Tile[] {
  const crispness = tiles.map(({ fine }) => Math.min(...fine));
  const crispest = tiles[crispness.indexOf(Math.max(...crispness))]!;
  const isInCorner = (tile: Tile): boolean => {
    const x = Math.abs(tile.x - Math.round(crispest.x));
    const y = Math.abs(tile.y - Math.round(crispest.y));
    return (x < STAMP.along && y < STAMP.into) || (y < STAMP.along && x < STAMP.into);
  };
  return isInCorner(crispest) ? tiles.filter((tile) => !isInCorner(tile)) : tiles;
}

/** A photo of people is no sharper than its sharpest face, and not much softer. */
function focusOfSubject(
  pixels: PixelMeasurements,
  tiles: readonly Tile[],
  scene: readonly Tile[],
  faces: readonly Face[],
): number {
  const ofScene = focusOf(scene);
  const regions = faces.map(({ box }) => tilesInside(box, pixels, tiles));
  if (faces.length === 0 || regions.some(({ length }) => length < FACE.leastTiles)) return ofScene;

  const ofFace = Math.max(...regions.map(focusOfFace));
  // A soft face at the side, or behind one sharp thing such as a raised glass, may be soft on purpose.
  const missedTheFace =
    faces.some(({ box }) => Math.abs(box.x + box.width / 2 - 0.5) <= FACE.centredWithin) &&
    shareOf(scene, ({ crispest }) => crispest >= SHARP_BACKGROUND.crispest) >= SHARP_BACKGROUND.share;
  const ceiling = missedTheFace ? ofFace : Math.max(ofFace, FACE.lowestIfMeant);
  return Math.min(ceiling, Math.max(ofScene, ofFace - FACE.liftsToWithin));
}

function tilesInside(box: Box, { columns, rows }: PixelMeasurements, tiles: readonly Tile[]): Tile[] {
  const [insetX, insetY] = [FACE.tileInset / columns, FACE.tileInset / rows];
  const [left, right] = [box.x + insetX, box.x + box.width - insetX];
  const [top, bottom] = [box.y + insetY, box.y + box.height - insetY];
  return tiles.filter(({ x, y }) => x >= left && x <= right && y >= top && y <= bottom);
}

/** From 0 to 1: how far the frame is of a kind that looks soft even when it is in focus. */
function doubtAbout({ histogram, longerSide }: PixelMeasurements, scene: readonly Tile[]): number {
  const plain = ramp(highestContrast(scene), 50, 25);
  const mistOrCloud = ramp(darkestGrey(scene), 60, 100);
  const lightsInTheDark = ramp(shareDarkerThan(24, histogram), 0.75, 0.85);
  const oneSmallThing = ramp(scene.length, 14, 8);
  const icon = ramp(longerSide, 192, 96);
  return Math.max(plain, mistOrCloud, lightsInTheDark, oneSmallThing, icon);
}
