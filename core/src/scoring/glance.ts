import type { PhotoScores } from '../model/analysis';
import { isFailed } from './quality';

/** A thumbnail hides slight blur, so this is well above the aggressive threshold. */
const SURELY_SHARP = 0.6;

/** Whether a closer look could not lead to a blurry, failed or closed-eyes proposal at any strictness. */
export function isGlanceEnough(scores: PhotoScores): boolean {
  return scores.sharpness >= SURELY_SHARP && !isFailed(scores) && scores.faces.every(({ eyesOpen }) => eyesOpen === 1);
}
