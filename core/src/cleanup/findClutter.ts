import { survey, type SurveyOptions } from '../analysis/survey';
import { newId } from '../model/ids';
import type { AssetId, PhotoRef } from '../model/photo';
import type { OpenSweep, SweepSetup } from '../model/sweep';
import type { OnProgress, Ports } from '../ports';
import { readSettings } from '../storage/userData';
import type { Limits } from '../tier/limits';
import { each, inSlices } from '../work/slices';
import { buildReview } from './buildReview';
import { formerKeeperIds, wantedIds } from './keeps';
import { doesRankMatter } from './rankMatters';
import { inScope } from './scope';
import { draftSweep, moveTo } from './sweepStates';

export interface SweepOptions extends SurveyOptions {
  limits: Limits;
  onListing?: OnProgress;
}

/** Takes a sweep from draft to reviewing. It changes nothing but the analysis cache. */
export async function findClutter(setup: SweepSetup, ports: Ports, options: SweepOptions): Promise<OpenSweep> {
  const { limits, signal } = options;
  const now = Date.now();
  const draft = draftSweep(newId(now), setup, now);
  const listing = await ports.library.list(options.onListing);
  const { lastSweepAt } = await readSettings(ports.storage);
  const isInScope = inScope(setup, { limits, lastSweepAt, now });
  const photos: PhotoRef[] = [];
  await inSlices(
    each(listing.photos, (photo) => isInScope(photo) && photos.push(photo)),
    signal,
  );

  const surveyed = await survey(photos, ports, options, (set) => doesRankMatter(set, setup));
  const rules = {
    ...setup,
    wantedIds: await wantedIds(ports.storage),
    formerKeeperIds: await formerKeeperIds(ports.storage),
    distance: ports.analyzer.distance,
  };
  const found = { ...surveyed, skipped: [...listing.skipped, ...surveyed.skipped] };
  const review = await inSlices(buildReview(found, listing.videos.filter(isInScope), rules, now), signal);

  const proposedIds: AssetId[] = [];
  await inSlices(
    each(review.sets, ({ items }) => items.forEach((item) => item.proposal && proposedIds.push(item.assetId))),
    signal,
  );
  return { sweep: moveTo({ ...draft, proposedIds }, 'reviewing'), review };
}
