import { flawOf } from '../cleanup/flaws';
import { whyOutranked } from '../cleanup/reasons';
import type { JudgedPhoto } from '../model/analysis';
import { CATEGORIES } from '../model/options';
import { hasSubtype } from '../model/photo';
import { REASON_TEXTS } from '../model/review';
import type { Choice } from '../model/selection';
import { clearestLead, type Merit } from '../scoring/comparison';
import { diversityOf, type Candidate } from './picker';
import { leadOf } from './tiers';

const WON_ON: Record<Merit, string> = {
  sharpness: 'sharper',
  eyesOpen: 'eyes open',
  framing: 'better framed',
  exposure: 'better exposed',
};
const PRAISE: Record<Merit, string> = {
  sharpness: 'sharp',
  eyesOpen: 'eyes open',
  framing: 'well framed',
  exposure: 'well lit',
};
const PRAISED_FROM = 0.65;

export function drawbackOf(judged: JudgedPhoto): string | null {
  if (hasSubtype(judged.photo, 'screenshot')) return 'Screenshot';
  const flaw = flawOf(judged, { strictness: 'balanced', categories: CATEGORIES });
  if (flaw) return REASON_TEXTS[flaw.reason];
  if (judged.analysis.content === 'scene') return null;
  return judged.analysis.content === 'page' ? 'A page or receipt' : 'Nothing in the frame';
}

function praiseOf({ analysis }: JudgedPhoto): string {
  const merits = (Object.keys(PRAISE) as Merit[]).filter((merit) => (analysis[merit] ?? 0) >= PRAISED_FROM);
  const text = merits
    .slice(0, 2)
    .map((merit) => PRAISE[merit])
    .join(', ');
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** In plain words, why a photo is in the selection. */
export function whyPicked({ judged, set, rank = 0, isBestOfItsMoment }: Candidate, choice: Choice): string {
  if (choice.pinnedIn.includes(judged.photo.assetId)) return 'Your choice';
  if (judged !== leadOf(set)) return `Fills the size: ${whyLeftOut({ judged, set }, choice).toLowerCase()}`;
  const rival = set.shots.find(({ original }) => original !== judged)?.original;
  if (rival) {
    const merit = clearestLead(judged.analysis, rival.analysis);
    return `Best of ${set.shots.length}: ${merit ? WON_ON[merit] : 'close call'}`;
  }
  const diversity = diversityOf(choice);
  if (diversity === null) return isBestOfItsMoment ? 'Best of its moment' : 'Next best of its moment';
  if (diversity > 0 && rank >= choice.size) return 'Adds variety';
  return isBestOfItsMoment ? 'Best of its moment' : praiseOf(judged) || 'The best of the rest';
}

/** In plain words, why a photo is not in the selection. */
export function whyLeftOut({ judged, set }: Pick<Candidate, 'judged' | 'set'>, choice: Choice): string {
  if (choice.pinnedOut.includes(judged.photo.assetId)) return 'Your choice';
  if (!set.shots.some(({ original }) => original === judged)) return 'A copy';
  const lead = leadOf(set);
  if (lead && lead !== judged) return drawbackOf(judged) ?? REASON_TEXTS[whyOutranked(judged.analysis, lead.analysis)];
  const isReplaced = set.shots.some(({ original }) => choice.pinnedIn.includes(original.photo.assetId));
  return isReplaced ? 'You chose a look-alike' : (drawbackOf(judged) ?? 'No room at this size');
}
