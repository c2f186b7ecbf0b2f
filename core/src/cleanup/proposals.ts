import { NEAR_DISTANCE } from '../likeness/distance';
import type { JudgedPhoto } from '../model/analysis';
import type { LookAlikeSet, Shot } from '../model/lookAlikes';
import { hasSubtype, type AssetId, type PhotoRef } from '../model/photo';
import type { Proposal } from '../model/review';
import type { Distance } from '../ports';
import { flawOf, type Criteria } from './flaws';
import { isWanted } from './keeps';
import { hasExtraPart, hasMorePixels, whyLesserCopy, whyOutranked } from './reasons';

export const KEEP_COUNT = { conservative: 3, balanced: 2, aggressive: 1 } as const;

export interface CleanupRules extends Criteria {
  /** Held in a saved selection, or kept by the user in an earlier sweep. */
  wantedIds: ReadonlySet<AssetId>;
  formerKeeperIds: ReadonlySet<AssetId>;
  distance: Distance;
}

export function isProtected(photo: PhotoRef, wantedIds: ReadonlySet<AssetId>): boolean {
  return photo.isFavorite || !photo.canDelete || hasSubtype(photo, 'edited') || isWanted(photo, wantedIds);
}

function proposalForShot(set: LookAlikeSet, rank: number, rules: CleanupRules): Proposal | null {
  const { original, copies } = set.shots[rank]!;
  if (isProtected(original.photo, rules.wantedIds)) return null;
  const flaw = flawOf(original, rules);
  if (set.kind === 'single') {
    // The best of a set is still that once the others are gone, or two sweeps would take the whole set.
    const isBestOfASet = copies.length > 0 || rules.formerKeeperIds.has(original.photo.assetId);
    return flaw && !isBestOfASet ? { ...flaw, keeperId: null } : null;
  }

  const best = set.shots[0].original;
  if (rank === 0 || original.analysis.preview === 'tooSmall') return null;
  // A shot goes with its copies, and no copy may go for a photo that it is not itself like.
  if (copies.some(({ analysis }) => rules.distance(analysis, best.analysis) >= NEAR_DISTANCE)) return null;
  const keeperId = best.photo.assetId;
  if (flaw) return { ...flaw, keeperId };
  if (rank < KEEP_COUNT[rules.strictness] || !rules.categories.includes(set.kind)) return null;
  return { category: set.kind, reason: whyOutranked(original.analysis, best.analysis), keeperId };
}

/** A small copy leads its set when it is a favourite or has gained a place. The camera's file must not go for it. */
function carriesMore(copy: PhotoRef, keeper: PhotoRef): boolean {
  const isStripped = !copy.hasCameraTime && copy.metadataCount < keeper.metadataCount;
  return hasExtraPart(copy, keeper) || (hasMorePixels(copy, keeper) && !isStripped);
}

function proposeCopies({ original, copies }: Shot, rules: CleanupRules, proposals: Map<JudgedPhoto, Proposal>): void {
  // A link, or a photo of someone's shared album, can vanish without the user. Their own file must not go for it.
  const isOwn = original.photo.canDelete;
  const keptByHash = new Map(isOwn ? [[original.analysis.contentHash, original.photo.assetId]] : []);
  for (const copy of copies) {
    const { photo, analysis } = copy;
    const twinId = analysis.contentHash === null ? undefined : keptByHash.get(analysis.contentHash);
    const proposal: Proposal = twinId
      ? { category: 'exact', reason: 'identical', keeperId: twinId }
      : { category: 'resaved', reason: whyLesserCopy(photo, original.photo), keeperId: original.photo.assetId };
    const stays =
      isProtected(photo, rules.wantedIds) ||
      !rules.categories.includes(proposal.category) ||
      (!twinId && (!isOwn || carriesMore(photo, original.photo)));
    if (!stays) proposals.set(copy, proposal);
    else if (!twinId && photo.canDelete) keptByHash.set(analysis.contentHash, photo.assetId);
  }
}

export function proposalsIn(set: LookAlikeSet, rules: CleanupRules): Map<JudgedPhoto, Proposal> {
  const proposals = new Map<JudgedPhoto, Proposal>();
  set.shots.forEach((shot, rank) => {
    const isWantedAsCopy = shot.copies.some(({ photo }) => isProtected(photo, rules.wantedIds));
    const proposal = isWantedAsCopy ? null : proposalForShot(set, rank, rules);
    if (proposal) for (const judged of [shot.original, ...shot.copies]) proposals.set(judged, proposal);
    else if (shot.copies.length > 0) proposeCopies(shot, rules, proposals);
  });
  return proposals;
}
