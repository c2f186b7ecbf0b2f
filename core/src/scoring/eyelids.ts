import { sumOf } from '../work/collections';
import { distanceBetween, type FaceMeasurement, type Point } from './faceMeasurement';

/** The middle of a lid lies in front of the eye's corners, by this share of its width, so a nod seems to lower it. */
const LID_BULGE = 0.07;
const LIFT_PER_GAP = 0.4;

/** The two points farthest apart, left one first. */
function cornersOf(outline: readonly Point[]): [Point, Point] {
  let corners: [Point, Point] = [outline[0]!, outline[0]!];
  for (const a of outline) {
    for (const b of outline) {
      if (a.x <= b.x && distanceBetween(a, b) > distanceBetween(...corners)) corners = [a, b];
    }
  }
  return corners;
}

/** The peak, in eye widths, of the parabola between the corners that fits a lid best, however many points it has. */
function archOf(lid: readonly Point[], left: Point, right: Point): number {
  const [dx, dy] = [right.x - left.x, right.y - left.y];
  const squaredWidth = dx * dx + dy * dy;
  const points = lid.map(({ x, y }) => {
    const along = ((x - left.x) * dx + (y - left.y) * dy) / squaredWidth;
    return { curve: 4 * along * (1 - along), height: ((x - left.x) * dy - (y - left.y) * dx) / squaredWidth };
  });
  return sumOf(points, ({ curve, height }) => curve * height) / sumOf(points, ({ curve }) => curve ** 2);
}

function shapeOf(outline: readonly Point[]): { width: number; upper: number; lower: number } {
  const [left, right] = cornersOf(outline);
  const start = outline.indexOf(left);
  const around = [...outline.slice(start + 1), ...outline.slice(0, start)];
  const turn = around.indexOf(right);
  const arches = [around.slice(0, turn), around.slice(turn + 1)].map((lid) => archOf(lid, left, right));
  return { width: distanceBetween(left, right), upper: Math.max(...arches), lower: Math.min(...arches) };
}

/**
 * How far the upper lids arch above the eyes' corners, in eye widths; null without a usable outline. A blink drops
 * the upper lid, while a smile or bright sun raises the lower one, so the gap between the lids cannot tell them apart.
 */
export function lidLiftOf({ eyes, pitch }: FaceMeasurement): number | null {
  if (eyes.some(({ outline }) => outline.length === 0)) return null;
  const hiddenByNod = LID_BULGE * Math.sin((pitch * Math.PI) / 180);
  const readings = eyes.map(({ outline }) => {
    const { width, upper, lower } = shapeOf(outline);
    // Looking down lowers both lids, and leaves a gap.
    const lift = Math.max(upper + hiddenByNod, LIFT_PER_GAP * (upper - lower));
    // The wider eye is the nearer one, and is traced better.
    return { lift, weight: width ** 2 };
  });
  const lift = sumOf(readings, ({ weight, lift }) => weight * lift) / sumOf(readings, ({ weight }) => weight);
  return Number.isFinite(lift) ? lift : null;
}
