import { markedIds } from '@photo-cleaner/core/cleanup/decisions';
import { deleteConfirmed, type DeleteOutcome } from '@photo-cleaner/core/cleanup/deleteConfirmed';
import { findClutter } from '@photo-cleaner/core/cleanup/findClutter';
import { totalsOf } from '@photo-cleaner/core/cleanup/reviewSummary';
import { moveTo } from '@photo-cleaner/core/cleanup/sweepStates';
import { bytesText, countText } from '@photo-cleaner/core/model/amounts';
import type { Category, Strictness } from '@photo-cleaner/core/model/options';
import type { OpenSweep, SweepSetup } from '@photo-cleaner/core/model/sweep';
import type { Day } from '@photo-cleaner/core/model/time';
import { reportUnreadable } from '@photo-cleaner/core/storage/documents';
import { NO_LIMITS } from '@photo-cleaner/core/tier/limits';
import type { Workspace } from '../../workspace';
import { askYes } from '../ask';
import { withProgressBar } from '../progressBar';
import { printReport, type OutputOptions } from '../report';
import { print, tell } from '../terminal';
import { cleanReport } from './cleanReport';

export interface CleanOptions extends OutputOptions {
  strictness: Strictness;
  only: Category[];
  from?: Day;
  sinceLast?: boolean;
  delete?: boolean;
  yes?: boolean;
}

function setupOf({ strictness, only, from, sinceLast }: CleanOptions): SweepSetup {
  return {
    scope: from ? 'fromDate' : sinceLast ? 'sinceLast' : 'all',
    fromDate: from ?? null,
    strictness,
    categories: only,
  };
}

async function confirmAndDelete(
  { sweep, review }: OpenSweep,
  workspace: Workspace,
  yes: boolean,
): Promise<DeleteOutcome> {
  const { count, bytes } = totalsOf(review.sets, markedIds(sweep));
  const question = `Move ${countText(count, 'photo')} (${bytesText(bytes)}) to the trash?`;
  if (count > 0 && !yes && !(await askYes(question))) return { kind: 'declined', sweep };
  const confirmed = { sweep: moveTo(sweep, 'confirmed'), review };
  const outcome = await withProgressBar((bar) =>
    deleteConfirmed(confirmed, workspace, (progress) => bar.show('Deleting', progress)),
  );
  if (outcome.kind !== 'changed') return outcome;
  tell(outcome.message);
  return confirmAndDelete({ sweep: outcome.sweep, review }, workspace, yes);
}

function resultText({ sweep }: DeleteOutcome): string {
  if (sweep.deleted.length === 0) return 'Nothing was deleted.';
  return `Moved ${countText(sweep.deleted.length, 'photo')} to the trash. Emptying it frees ${bytesText(sweep.bytesFreed)}.`;
}

export async function clean(workspace: Workspace, options: CleanOptions): Promise<void> {
  workspace.expectScan();
  const open = await withProgressBar((bar) =>
    findClutter(setupOf(options), workspace, {
      limits: NO_LIMITS,
      onListing: (progress) => bar.show('Reading', progress),
      onProgress: bar.showSurvey,
    }),
  );
  const report = cleanReport(open.review);
  if (!options.delete) {
    printReport(report, options);
    if (!options.json && open.sweep.proposedIds.length > 0)
      print(['Nothing was deleted. Add --delete to move them to the trash.']);
    return;
  }

  if (!options.json) print(report.summary());
  else if (!options.yes) report.summary().forEach(tell);
  const unreadable = await reportUnreadable(workspace.storage);
  if (unreadable) throw new Error(`${unreadable} Nothing was deleted: check the list, then run this again.`);
  const outcome = await confirmAndDelete(open, workspace, options.yes ?? false);
  const { deleted, bytesFreed } = outcome.sweep;
  printReport(
    {
      json: () => ({ ...report.json(), deleted: deleted.map(({ assetId }) => assetId), bytesFreed }),
      summary: () => (outcome.kind === 'failed' ? [] : [resultText(outcome)]),
    },
    options,
  );
  if (outcome.kind === 'failed') throw new Error(`${outcome.message} ${outcome.cause}`);
  if (outcome.kind === 'deleted') outcome.problems.forEach(tell);
}
