import type { RefObject } from 'react';
import type { Point } from './zoomGeometry';

/** An iPad's trackpad arrives as the pinch and pan gestures themselves. */
export const useBrowserInput: (
  view: RefObject<unknown>,
  onZoom: (factor: number, at: Point) => void,
) => void = () => {};
