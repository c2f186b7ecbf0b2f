import type { Face } from '../model/analysis';
import { lidLiftOf } from './eyelids';
import type { FaceMeasurement } from './faceMeasurement';
import { ramp } from './ramp';

export const LEAST_CONFIDENCE = 0.5;
const MAIN_FROM = { ofFrame: 0.04, ofLargest: 0.45 } as const;
const PROFILE_FROM_DEGREES = 40;
const SUNGLASSES_BELOW_LIGHT = 0.4;

const LID_LIFT = { shut: 0.03, blink: 0.092, open: 0.15 } as const;
const SCORE_AT_BLINK = 0.3;

// On a small or soft face, narrow eyes melt into a line long before closed ones look open.
const TO_SEE_OPEN = { pixels: 32, detail: 0.25 } as const;
const TO_SEE_CLOSED = { pixels: 56, detail: 0.36 } as const;

function sizeOf({ box }: FaceMeasurement): number {
  return Math.sqrt(box.width * box.height);
}

function isProfile({ yaw }: FaceMeasurement): boolean {
  return Math.abs(yaw) >= PROFILE_FROM_DEGREES;
}

function mainFaces(faces: readonly FaceMeasurement[]): FaceMeasurement[] {
  const sure = faces.filter(({ confidence }) => confidence >= LEAST_CONFIDENCE).sort((a, b) => sizeOf(b) - sizeOf(a));
  return sure.filter((face) => sizeOf(face) >= Math.max(MAIN_FROM.ofFrame, MAIN_FROM.ofLargest * sizeOf(sure[0]!)));
}

function scoreOf(lift: number): number {
  return lift < LID_LIFT.blink
    ? SCORE_AT_BLINK * ramp(lift, LID_LIFT.shut, LID_LIFT.blink)
    : 1 - (1 - SCORE_AT_BLINK) * ramp(lift, LID_LIFT.open, LID_LIFT.blink);
}

function eyesOpenOf(face: FaceMeasurement): number | null {
  const lift = lidLiftOf(face);
  if (lift === null || isProfile(face)) return null;
  const { widthInPixels, visibility } = face;
  const needed = lift >= LID_LIFT.open ? TO_SEE_OPEN : TO_SEE_CLOSED;
  const isObscured = visibility && (visibility.detail < needed.detail || visibility.light < SUNGLASSES_BELOW_LIGHT);
  return widthInPixels < needed.pixels || isObscured ? null : scoreOf(lift);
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
