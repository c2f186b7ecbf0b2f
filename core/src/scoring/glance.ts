import type { PhotoScores } from '../model/analysis';
import { isFailed } from './quality';

const SURELY_SHARP = 0.6;

/** Whether a closer look could not lead to a blurry, failed or closed-eyes proposal. */
export function isGlanceEnough(scores: PhotoScores): boolean {
  return scores.sharpness >= SURELY_SHARP && !isFailed(scores) && scores.faces.length === 0;
}
