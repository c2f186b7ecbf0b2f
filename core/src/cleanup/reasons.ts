import type { PhotoAnalysis } from '../model/analysis';
import { hasSubtype, type PhotoRef } from '../model/photo';
import type { Reason } from '../model/review';
import { clearestLead, type Merit } from '../scoring/comparison';
import { EYES_CLOSED_BELOW } from './flaws';

const BEHIND_IN: Record<Merit, Reason> = {
  sharpness: 'lessSharp',
  eyesOpen: 'eyesLessOpen',
  framing: 'worseFraming',
  exposure: 'worseExposure',
};

export function whyOutranked(loser: PhotoAnalysis, keeper: PhotoAnalysis): Reason {
  const hasClosedEyes = ({ eyesOpen }: PhotoAnalysis): boolean => (eyesOpen ?? 1) < EYES_CLOSED_BELOW.balanced;
  if (hasClosedEyes(loser) && !hasClosedEyes(keeper)) return 'eyesClosed';
  const merit = clearestLead(keeper, loser);
  return merit ? BEHIND_IN[merit] : 'closeCall';
}

export function hasMorePixels(a: PhotoRef, b: PhotoRef): boolean {
  return a.width * a.height > b.width * b.height;
}

export function hasExtraPart(a: PhotoRef, b: PhotoRef): boolean {
  return (['live', 'raw'] as const).some((part) => hasSubtype(a, part) && !hasSubtype(b, part));
}

export function whyLesserCopy(copy: PhotoRef, keeper: PhotoRef): Reason {
  if (hasMorePixels(keeper, copy)) return 'smallerCopy';
  if (hasExtraPart(keeper, copy)) return 'stillCopy';
  return copy.metadataCount < keeper.metadataCount ? 'barerCopy' : 'resavedCopy';
}
