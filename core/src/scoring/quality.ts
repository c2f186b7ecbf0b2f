import type { PhotoScores } from '../model/analysis';

export const QUALITY_WEIGHTS = { sharpness: 0.45, eyesOpen: 0.25, framing: 0.2, exposure: 0.1 } as const;
const EYES_WITHOUT_A_FACE = 0.8;
const FAILED_BELOW = { sharpness: 0.15, exposure: 0.1 } as const;

export function qualityOf(scores: Pick<PhotoScores, keyof typeof QUALITY_WEIGHTS>): number {
  return (
    QUALITY_WEIGHTS.sharpness * scores.sharpness +
    QUALITY_WEIGHTS.eyesOpen * (scores.eyesOpen ?? EYES_WITHOUT_A_FACE) +
    QUALITY_WEIGHTS.framing * scores.framing +
    QUALITY_WEIGHTS.exposure * scores.exposure
  );
}

/** Failed for a cause other than blur. */
export function isRuined({ content, exposure }: Pick<PhotoScores, 'content' | 'exposure'>): boolean {
  return content === 'nearBlack' || content === 'blownOut' || content === 'pocket' || exposure < FAILED_BELOW.exposure;
}

export function isFailed(scores: Pick<PhotoScores, 'content' | 'exposure' | 'sharpness'>): boolean {
  return scores.sharpness < FAILED_BELOW.sharpness || isRuined(scores);
}
