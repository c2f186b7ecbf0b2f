import type { JudgedPhoto } from '../model/analysis';
import type { LookAlikeSet } from '../model/lookAlikes';
import { compareText, hasSubtype } from '../model/photo';
import { each, sorted, type Work } from '../work/slices';

/** Each best first. A selection takes all of one tier before any of the next. */
export interface Tiers {
  /** One photo from each set. The mixes order these. */
  leads: JudgedPhoto[];
  runnersUp: JudgedPhoto[];
  lastResorts: JudgedPhoto[];
  copies: JudgedPhoto[];
}

export function isLastResort({ photo, analysis }: JudgedPhoto): boolean {
  return analysis.failed || analysis.content !== 'scene' || hasSubtype(photo, 'screenshot');
}

export function leadOf(set: LookAlikeSet): JudgedPhoto | undefined {
  return set.shots.find(({ original }) => !isLastResort(original))?.original;
}

function bestFirst(a: JudgedPhoto, b: JudgedPhoto): number {
  return b.analysis.quality - a.analysis.quality || compareText(a.photo.assetId, b.photo.assetId);
}

export function* tiersOf(sets: readonly LookAlikeSet[]): Work<Tiers> {
  const tiers: Tiers = { leads: [], runnersUp: [], lastResorts: [], copies: [] };
  yield* each(sets, (set) => {
    const lead = leadOf(set);
    for (const { original, copies } of set.shots) {
      tiers[original === lead ? 'leads' : isLastResort(original) ? 'lastResorts' : 'runnersUp'].push(original);
      for (const copy of copies) tiers.copies.push(copy);
    }
  });
  for (const name of Object.keys(tiers) as (keyof Tiers)[]) tiers[name] = yield* sorted(tiers[name], bestFirst);
  return tiers;
}
