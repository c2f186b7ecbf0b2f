import type { Survey } from '../analysis/survey';
import { photosIn, type LookAlikeSet } from '../model/lookAlikes';
import { SECTIONS, type Section } from '../model/options';
import { compareText, hasSubtype, inCaptureOrder, type AssetId, type PhotoRef } from '../model/photo';
import type { Proposal, Review, ReviewItem, ReviewSet } from '../model/review';
import { DAY } from '../model/time';
import { each, sorted, type Work } from '../work/slices';
import { isProtected, proposalsIn, type CleanupRules } from './proposals';
import { certaintyOf, CERTAINTIES } from './reviewSummary';

const SCREENSHOT_OLD_AFTER = 30 * DAY;
const VIDEOS_OFFERED = 50;

function itemOf(photo: PhotoRef, proposal: Proposal | null): ReviewItem {
  const { assetId, byteSize, isByteSizeEstimated, modifiedAt } = photo;
  const lock = photo.isFavorite ? 'favorite' : photo.canDelete ? null : 'undeletable';
  return { assetId, byteSize, isByteSizeEstimated, modifiedAt, lock, proposal };
}

function reviewSetOf(set: LookAlikeSet, rules: CleanupRules): ReviewSet | null {
  const proposals = proposalsIn(set, rules);
  if (proposals.size === 0) return null;
  const items = photosIn(set).map((judged) => itemOf(judged.photo, proposals.get(judged) ?? null));
  const [first] = proposals.values();
  const losesAShot = set.shots.some((shot) => proposals.has(shot.original));
  const section =
    set.kind !== 'single' && losesAShot && rules.categories.includes(set.kind) ? set.kind : first!.category;
  return { id: items[0]!.assetId, section, isAlone: items.length === 1, items };
}

/** By section; within one, close calls first, then the newest. */
function* proposedSets(sets: readonly LookAlikeSet[], rules: CleanupRules): Work<ReviewSet[]> {
  const found: { set: ReviewSet; place: number; best: PhotoRef }[] = [];
  yield* each(sets, (lookAlikes) => {
    const set = reviewSetOf(lookAlikes, rules);
    if (!set) return;
    const place = SECTIONS.indexOf(set.section) * CERTAINTIES.length + CERTAINTIES.indexOf(certaintyOf(set));
    found.push({ set, place, best: lookAlikes.shots[0].original.photo });
  });
  return (yield* sorted(found, (a, b) => a.place - b.place || inCaptureOrder(b.best, a.best))).map(({ set }) => set);
}

export function* buildReview(
  survey: Survey,
  videos: readonly PhotoRef[],
  rules: CleanupRules,
  now: number,
): Work<Review> {
  const sets = yield* proposedSets(survey.sets, rules);
  const shown = new Set<AssetId>();
  yield* each(sets, (set) => set.items.forEach((item) => shown.add(item.assetId)));

  const mayOffer = (photo: PhotoRef): boolean => !shown.has(photo.assetId) && !isProtected(photo, rules.wantedIds);
  const offer = (photo: PhotoRef, section: Section): void => {
    sets.push({ id: photo.assetId, section, isAlone: true, items: [itemOf(photo, null)] });
  };
  const cloudOnlyIds: AssetId[] = [];
  yield* each(survey.photos, ({ photo, analysis }) => {
    if (analysis.preview === 'tooSmall') cloudOnlyIds.push(photo.assetId);
    const isOldScreenshot = hasSubtype(photo, 'screenshot') && photo.createdAt < now - SCREENSHOT_OLD_AFTER;
    if (isOldScreenshot && mayOffer(photo)) offer(photo, 'screenshots');
  });
  const largest = yield* sorted(videos, (a, b) => b.byteSize - a.byteSize || compareText(a.assetId, b.assetId));
  for (const video of largest.filter(mayOffer).slice(0, VIDEOS_OFFERED)) offer(video, 'videos');

  return { sets, judgedCount: survey.photos.length, skipped: [...survey.skipped], cloudOnlyIds };
}
