import { deleteConfirmed, type DeleteOutcome } from '@photo-cleaner/core/cleanup/deleteConfirmed';
import { findClutter } from '@photo-cleaner/core/cleanup/findClutter';
import { NOTHING_REMOVED, OUTCOME_UNKNOWN } from '@photo-cleaner/core/cleanup/messages';
import { settleInterrupted } from '@photo-cleaner/core/cleanup/settle';
import { beginReview, cancelSweep, reviewInProgress, sweepHistory } from '@photo-cleaner/core/cleanup/sweepRecords';
import { moveTo } from '@photo-cleaner/core/cleanup/sweepStates';
import type { Review } from '@photo-cleaner/core/model/review';
import { sweepSchema, type CleanupSweep, type SweepSetup } from '@photo-cleaner/core/model/sweep';
import type { Storage } from '@photo-cleaner/core/ports';
import { documents, type Documents } from '@photo-cleaner/core/storage/documents';
import { messageOf } from '@photo-cleaner/core/work/errors';
import { selectLimits } from '../../../state/entitlementSlice';
import { noticeShown } from '../../../state/noticesSlice';
import { flushSaves, save } from '../../../state/saving';
import { loadSettings } from '../../../state/settingsSlice';
import type { AppThunk } from '../../../state/store';
import type { JobOptions } from '../../analysis/useAnalysis';
import { cleanupUpdated, NO_REVIEW } from './cleanupState';

const LATEST = 'latest';
const setupSchema = sweepSchema.pick({ scope: true, fromDate: true, strictness: true, categories: true });

function storedDrafts(storage: Storage): Documents<SweepSetup> {
  return documents(storage, 'sweep-draft', setupSchema);
}

/** Core learns from storage which photos the user wants. Gives the cause where some choice is not there yet. */
function whyUnsaved(): AppThunk<Promise<string | null>> {
  return async (dispatch, getState) => ((await dispatch(flushSaves())) ? null : getState().notices.saveFailure);
}

function loadRecords(): AppThunk<Promise<void>> {
  return async (dispatch, _, { storage }) => {
    dispatch(cleanupUpdated({ history: await sweepHistory(storage) }));
    await dispatch(loadSettings());
  };
}

function settleLastRun(): AppThunk<Promise<void>> {
  return async (dispatch, getState, ports) => {
    const holdsReview = Boolean(getState().cleanup.open?.sweep.pending.length);
    if (holdsReview) dispatch(cleanupUpdated({ deletion: 'checking' }));
    try {
      const notes = await settleInterrupted(ports);
      for (const note of notes) dispatch(noticeShown(note));
      if (holdsReview) dispatch(cleanupUpdated({ open: await reviewInProgress(ports.storage) }));
      if (notes.length > 0) await dispatch(loadRecords());
    } catch (error) {
      dispatch(noticeShown(`${OUTCOME_UNKNOWN} ${messageOf(error)}`));
    }
    if (holdsReview) dispatch(cleanupUpdated({ deletion: null }));
  };
}

export function loadSweeps(): AppThunk<Promise<void>> {
  return async (dispatch, _, { storage }) => {
    const [draft, open, history] = await Promise.all([
      storedDrafts(storage).get(LATEST),
      reviewInProgress(storage),
      sweepHistory(storage),
    ]);
    dispatch(cleanupUpdated({ draft, open, history }));
    // It asks the library, which start-up must not wait for.
    void dispatch(settleLastRun());
  };
}

export function discardSweep(): AppThunk {
  return (dispatch, getState) => {
    const { open, deletion } = getState().cleanup;
    if (!open || deletion) return;
    dispatch(cleanupUpdated(NO_REVIEW));
    dispatch(save(`sweep.${open.sweep.id}`, (storage) => cancelSweep(open.sweep, storage)));
  };
}

/** Ends any open review. The Review screen then runs the analysis. */
export function startSweep(draft: SweepSetup): AppThunk {
  return (dispatch) => {
    dispatch(discardSweep());
    dispatch(cleanupUpdated({ draft }));
    dispatch(save('sweep-draft', (storage) => storedDrafts(storage).put(LATEST, draft)));
  };
}

/** Opens the review, unless it holds nothing. */
export function runSweep(setup: SweepSetup, options: JobOptions): AppThunk<Promise<Review>> {
  return async (dispatch, getState, ports) => {
    const unsaved = await dispatch(whyUnsaved());
    if (unsaved !== null) throw new Error(unsaved);
    const open = await findClutter(setup, ports, { ...options, limits: selectLimits(getState()) });
    await beginReview(open, ports.storage);
    await dispatch(loadSettings());
    if (open.review.sets.length > 0) {
      dispatch(cleanupUpdated({ ...NO_REVIEW, open, draft: null }));
      dispatch(save('sweep-draft', (storage) => storedDrafts(storage).remove(LATEST)));
    }
    return open.review;
  };
}

function refusal(sweep: CleanupSweep, cause: string): DeleteOutcome {
  const message = sweep.pending.length > 0 ? OUTCOME_UNKNOWN : NOTHING_REMOVED;
  return { kind: 'failed', sweep: moveTo(sweep, 'failed'), message, cause };
}

/** Does nothing while a deletion is under way. It reports before closing the review, so that a screen can leave first. */
export function deleteMarked(report: (outcome: DeleteOutcome) => void): AppThunk<Promise<void>> {
  return async (dispatch, getState, ports) => {
    const { open, deletion } = getState().cleanup;
    if (!open || deletion) return;
    const { review } = open;
    const sweep = moveTo(open.sweep, 'confirmed');
    dispatch(cleanupUpdated({ open: { review, sweep }, deletion: 'checking' }));

    const unsaved = await dispatch(whyUnsaved());
    const outcome =
      unsaved === null
        ? await deleteConfirmed({ review, sweep }, ports, (progress) =>
            dispatch(cleanupUpdated({ deletion: progress })),
          )
        : refusal(sweep, unsaved);
    if (outcome.sweep.finishedAt !== sweep.finishedAt) {
      await dispatch(loadRecords()).catch((error: unknown) => dispatch(noticeShown(messageOf(error))));
    }
    report(outcome);
    const left = outcome.kind === 'deleted' ? NO_REVIEW : { open: { review, sweep: outcome.sweep } };
    dispatch(cleanupUpdated({ ...left, deletion: null }));
  };
}
