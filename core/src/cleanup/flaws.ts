import type { JudgedPhoto, PhotoAnalysis } from '../model/analysis';
import type { Category, Strictness } from '../model/options';
import { hasSubtype } from '../model/photo';
import type { Reason } from '../model/review';
import { isRuined } from '../scoring/quality';

export const BLURRY_BELOW = { conservative: 0.1, balanced: 0.2, aggressive: 0.3 } as const;
export const EYES_CLOSED_BELOW = { conservative: 0.2, balanced: 0.3, aggressive: 0.4 } as const;

export interface Criteria {
  strictness: Strictness;
  categories: readonly Category[];
}

export interface Flaw {
  category: 'blurry' | 'eyes' | 'failed';
  reason: Reason;
}

function ruinOf({ content }: PhotoAnalysis): Reason {
  return content === 'nearBlack' || content === 'blownOut' || content === 'pocket' ? content : 'badlyExposed';
}

/** What is wrong with a photo in itself, whatever other photos there are. */
export function flawOf({ photo, analysis }: JudgedPhoto, { strictness, categories }: Criteria): Flaw | null {
  // A screenshot is dark, white or smooth because the screen was.
  if (analysis.preview === 'tooSmall' || hasSubtype(photo, 'screenshot')) return null;
  if (isRuined(analysis) && categories.includes('failed')) return { category: 'failed', reason: ruinOf(analysis) };
  if (analysis.sharpness < BLURRY_BELOW[strictness] && categories.includes('blurry')) {
    return { category: 'blurry', reason: 'blurry' };
  }
  if (analysis.failed && categories.includes('failed')) return { category: 'failed', reason: 'blurry' };
  if ((analysis.eyesOpen ?? 1) < EYES_CLOSED_BELOW[strictness] && categories.includes('eyes')) {
    return { category: 'eyes', reason: 'eyesClosed' };
  }
  return null;
}
