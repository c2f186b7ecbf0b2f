import type { Box } from '../model/analysis';

/** In pixels of the picture that the face was measured in, from its top left corner. */
export interface Point {
  x: number;
  y: number;
}

export interface EyeMeasurement {
  /** Six or more points around the edge of the lids, in order, with both corners. Any start, either direction. */
  outline: readonly Point[];
}

export interface EyeVisibility {
  /** Brightness just under the better lit eye, as a share of the cheek's. */
  light: number;
  /** How abruptly brightness changes around the eyes, in the softer direction: 0.2 for a smear, 0.7 when crisp. */
  detail: number;
}

/** What a platform reports of one face. Core alone judges it. */
export interface FaceMeasurement {
  /** Brows to chin and cheek to cheek. It reaches past the frame where the face is cut off. */
  box: Box;
  /** The box's width in the picture that the eyes were measured in. */
  widthInPixels: number;
  /** That this is a face, from 0 to 1. */
  confidence: number;
  /** Degrees that the head is turned to either side. */
  yaw: number;
  /** Degrees that the head is nodded down; negative when raised. */
  pitch: number;
  /** Both eyes, or none where they were not traced. */
  eyes: readonly EyeMeasurement[];
  /** Where it is not measured, the eyes are taken to be in plain sight. */
  visibility?: EyeVisibility;
}

export function distanceBetween(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}
