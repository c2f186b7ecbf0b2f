import type { Box } from '@photo-cleaner/core/model/analysis';
import type { Size } from '../../ui/useSize';

export interface Point {
  x: number;
  y: number;
}

/**
 * The magnification, and the point of the picture in the middle of the pane. The point is in fractions of the
 * picture, so that frames of different sizes show the same part.
 */
export interface Zoom extends Point {
  scale: number;
}

/** A pane, and the picture as it fits there before any zoom. */
export interface Fit {
  pane: Size;
  picture: Size;
}

export const WHOLE: Zoom = { scale: 1, x: 0.5, y: 0.5 };
export const LARGEST_SCALE = 12;
const FACE_SHARE_OF_PANE = 0.7;

function within(value: number, least: number, most: number): number {
  'worklet';
  return Math.min(most, Math.max(least, value));
}

export function fitIn(pane: Size, photo: Size): Fit {
  const scale = Math.min(pane.width / photo.width, pane.height / photo.height);
  return { pane, picture: { width: photo.width * scale, height: photo.height * scale } };
}

/** Two frames are stacked where that shows them larger than side by side. */
export function isStackedLarger({ width, height }: Size, photo: Size, beneathEach: number): boolean {
  const shownWidth = (pane: Size): number => fitIn(pane, photo).picture.width;
  return (
    shownWidth({ width, height: height / 2 - beneathEach }) >
    shownWidth({ width: width / 2, height: height - beneathEach })
  );
}

/** The nearest zoom that leaves no gap which the picture could fill. */
export function bounded(zoom: Zoom, { pane, picture }: Fit): Zoom {
  'worklet';
  const scale = within(zoom.scale, 1, LARGEST_SCALE);
  const edgeX = Math.min(0.5, pane.width / (2 * scale * picture.width));
  const edgeY = Math.min(0.5, pane.height / (2 * scale * picture.height));
  return { scale, x: within(zoom.x, edgeX, 1 - edgeX), y: within(zoom.y, edgeY, 1 - edgeY) };
}

export function panned(zoom: Zoom, by: Point, fit: Fit): Zoom {
  'worklet';
  const { scale, x, y } = bounded(zoom, fit);
  return bounded({ scale, x: x - by.x / (scale * fit.picture.width), y: y - by.y / (scale * fit.picture.height) }, fit);
}

export function magnified(zoom: Zoom, factor: number): Zoom {
  'worklet';
  const scale = within(zoom.scale * factor, 1, LARGEST_SCALE);
  return scale === 1 ? WHOLE : { ...zoom, scale };
}

/** Magnifies, and keeps in place whatever lies under this point of the pane. */
export function magnifiedAt(zoom: Zoom, factor: number, at: Point, fit: Fit): Zoom {
  'worklet';
  const before = bounded(zoom, fit);
  const { scale } = magnified(before, factor);
  const shift = 1 / before.scale - 1 / scale;
  const x = before.x + (shift * (at.x - fit.pane.width / 2)) / fit.picture.width;
  const y = before.y + (shift * (at.y - fit.pane.height / 2)) / fit.picture.height;
  return bounded({ scale, x, y }, fit);
}

export function zoomOnto({ x, y, width, height }: Box): Zoom {
  const scale = within(FACE_SHARE_OF_PANE / Math.max(width, height), 1, LARGEST_SCALE);
  return { scale, x: x + width / 2, y: y + height / 2 };
}

/** Moves by a quarter of what is in view. */
export function nudged({ scale, x, y }: Zoom, towards: Point): Zoom {
  const edge = 0.5 / scale;
  const moved = (from: number, by: number): number => within(from + (by * edge) / 2, edge, 1 - edge);
  return { scale, x: moved(x, towards.x), y: moved(y, towards.y) };
}
