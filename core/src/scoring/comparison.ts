import type { PhotoScores } from '../model/analysis';
import { QUALITY_WEIGHTS } from './quality';

export type Merit = keyof typeof QUALITY_WEIGHTS;

/** A smaller lead than this is not one that a person would see. */
const VISIBLE_LEAD: Record<Merit, number> = { sharpness: 0.05, eyesOpen: 0.2, framing: 0.12, exposure: 0.15 };
const MERITS = Object.keys(VISIBLE_LEAD) as Merit[];

/** Where one photo most visibly beats another, or null for a close call. */
export function clearestLead(better: PhotoScores, worse: PhotoScores): Merit | null {
  let clearest: Merit | null = null;
  let largest = 0;
  for (const merit of MERITS) {
    const [ahead, behind] = [better[merit], worse[merit]];
    const lead = ahead === null || behind === null ? 0 : ahead - behind;
    if (lead >= VISIBLE_LEAD[merit] && lead * QUALITY_WEIGHTS[merit] > largest) {
      clearest = merit;
      largest = lead * QUALITY_WEIGHTS[merit];
    }
  }
  return clearest;
}
