import type { Face, PhotoScores } from '../model/analysis';
import { isFailed } from './quality';

// A glance is enough where a closer look would not lead to a blurry, failed or closed-eyes proposal at any strictness.
// The less of the picture itself that it has seen, the further it must clear the aggressive thresholds.

export const SPOT_CHECKS = [
  { spots: 2, surelySharp: 0.5 },
  { spots: 6, surelySharp: 0.35 },
] as const;
const THUMBNAIL_SURELY_SHARP = 0.5;
const SURELY_OPEN = 0.6;

export function areWideOpen(faces: readonly Face[]): boolean {
  return faces.every(({ eyesOpen }) => eyesOpen === 1);
}

export function isThumbnailEnough(scores: PhotoScores): boolean {
  return scores.sharpness >= THUMBNAIL_SURELY_SHARP && !isFailed(scores) && areWideOpen(scores.faces);
}

/** For a glance that has seen its doubtful faces at full size, so that unknown eyes would stay unknown. */
export function seemsFlawed(scores: PhotoScores): boolean {
  return isFailed(scores) || (scores.eyesOpen ?? 1) < SURELY_OPEN;
}
