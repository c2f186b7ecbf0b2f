import type { Face } from '../model/analysis';
import { fineDetail } from './focus';
import type { PixelMeasurements } from './measurements';
import { curve, ramp } from './ramp';
import { focusOfSubject } from './subject';
import { darkestGrey, highestContrast, shareOf, withoutEmpty, type Tile } from './tiles';

// Even odds fall on the balanced threshold. Fine detail fills the range above, to tell sharp frames apart.
// prettier-ignore
const BY_FOCUS = [[-16, 0], [-3, 0.1], [0, 0.2], [1, 0.3], [3, 0.5], [12, 0.55]] as const;
const DETAIL = { range: 0.45, fromFocus: 1, fullAtFocus: 3, share: 0.4, middle: -0.25, spread: 0.2 } as const;
/** Just clear of the aggressive threshold. */
const WHEN_IN_DOUBT = 0.32;
const UNLIT_BELOW = 28;

export function sharpnessOf(pixels: PixelMeasurements, tiles: readonly Tile[], faces: readonly Face[]): number {
  const scene = withoutEmpty(tiles);
  const focus = focusOfSubject(pixels, tiles, faces);
  const detail = 1 / (1 + Math.exp((DETAIL.middle - fineDetail(scene, DETAIL.share)) / DETAIL.spread));
  const seen = curve(focus, BY_FOCUS) + DETAIL.range * detail * ramp(focus, DETAIL.fromFocus, DETAIL.fullAtFocus);
  return seen + (1 - seen) * WHEN_IN_DOUBT * doubtAbout(pixels, tiles, scene);
}

/** From 0 to 1: how far the frame is of a kind that looks soft even when it is in focus. */
function doubtAbout({ longerSide }: PixelMeasurements, tiles: readonly Tile[], scene: readonly Tile[]): number {
  const unlit = shareOf(tiles, ({ brightest }) => brightest < UNLIT_BELOW);
  const plain = ramp(highestContrast(scene), 50, 25);
  const mistOrCloud = ramp(darkestGrey(scene), 70, 100);
  const lightsInTheDark = ramp(unlit, 0.6, 0.75);
  const oneSmallThing = ramp(scene.length, 14, 8);
  const icon = ramp(longerSide, 192, 96);
  return Math.max(plain, mistOrCloud, lightsInTheDark, oneSmallThing, icon);
}
