import type { Face } from '../model/analysis';
import { lidLiftOf } from './eyelids';
import type { FaceMeasurement } from './faceMeasurement';
import { ramp } from './ramp';

export const LEAST_CONFIDENCE = 0.5;
const MAIN_FROM = { ofFrame: 0.04, ofLargest: 0.45 } as const;
const PROFILE_FROM_DEGREES = 40;
const SUNGLASSES_BELOW = 0.45;
const BLURRED_BELOW = 0.3;
const LEAST_PIXELS = { toSeeOpen: 32, toSeeClosed: 56 } as const;
const LID_LIFT = { shut: 0.03, blink: 0.092, open: 0.15 } as const;
const SCORE_AT_BLINK = 0.3;

function sizeOf({ box }: FaceMeasurement): number {
  return Math.sqrt(box.width * box.height);
}

function isProfile({ yaw }: FaceMeasurement): boolean {
  return Math.abs(yaw) >= PROFILE_FROM_DEGREES;
}

function isObscured({ visibility }: FaceMeasurement): boolean {
  return visibility !== undefined && (visibility.light < SUNGLASSES_BELOW || visibility.detail < BLURRED_BELOW);
}

/** Largest first. */
function mainFaces(faces: readonly FaceMeasurement[]): FaceMeasurement[] {
  const sure = faces.filter(({ confidence }) => confidence >= LEAST_CONFIDENCE).sort((a, b) => sizeOf(b) - sizeOf(a));
  return sure.filter((face) => sizeOf(face) >= Math.max(MAIN_FROM.ofFrame, MAIN_FROM.ofLargest * sizeOf(sure[0]!)));
}

function eyesOpenOf(face: FaceMeasurement): number | null {
  const lift = lidLiftOf(face);
  if (lift === null || isProfile(face) || isObscured(face)) return null;
  const eyesOpen =
    SCORE_AT_BLINK * ramp(lift, LID_LIFT.shut, LID_LIFT.blink) +
    (1 - SCORE_AT_BLINK) * ramp(lift, LID_LIFT.blink, LID_LIFT.open);
  // On a small face, narrow eyes melt into a line long before closed ones look open.
  const leastPixels = eyesOpen === 1 ? LEAST_PIXELS.toSeeOpen : LEAST_PIXELS.toSeeClosed;
  return face.widthInPixels >= leastPixels ? eyesOpen : null;
}

/** The main faces that are worth measuring again with more care. */
export function doubtfulFaces(faces: readonly FaceMeasurement[]): FaceMeasurement[] {
  return mainFaces(faces).filter((face) => !isProfile(face) && eyesOpenOf(face) !== 1);
}

/** The main faces, largest first, and the least open eyes among those that can be judged. */
export function judgeFaces(measured: readonly FaceMeasurement[]): { eyesOpen: number | null; faces: Face[] } {
  const faces = mainFaces(measured).map((face) => ({ box: face.box, eyesOpen: eyesOpenOf(face) }));
  const known = faces.flatMap(({ eyesOpen }) => eyesOpen ?? []);
  return { eyesOpen: known.length > 0 ? Math.min(...known) : null, faces };
}
