import { decide, makeKeeper, withDecisions, type Verdict } from '@photo-cleaner/core/cleanup/decisions';
import { saveSweep } from '@photo-cleaner/core/cleanup/sweepRecords';
import { moveTo } from '@photo-cleaner/core/cleanup/sweepStates';
import type { AssetId } from '@photo-cleaner/core/model/photo';
import type { ReviewItem } from '@photo-cleaner/core/model/review';
import type { CleanupSweep } from '@photo-cleaner/core/model/sweep';
import type { Storage } from '@photo-cleaner/core/ports';
import { save } from '../../../state/saving';
import type { AppThunk } from '../../../state/store';
import type { Direction } from '../../selection/undoSlice';
import { cleanupUpdated, type CleanupState, type Step } from './cleanupState';
import { asRanked, marksOf, type Marks, type Place } from './marks';

/** A step can hold tens of thousands of ids. */
const STEPS_KEPT = 500;
const SHOWN_AFTER_MS = 100;

type Change = { sweep: CleanupSweep } & Partial<Pick<CleanupState, 'keeperIds' | 'trail'>>;

/** Writing out a large sweep takes longer than drawing the choice, which must not wait for it. */
async function saveOnceShown(sweep: CleanupSweep, storage: Storage): Promise<void> {
  await new Promise((shown) => setTimeout(shown, SHOWN_AFTER_MS));
  await saveSweep(sweep, storage);
}

function change(changeOf: (marks: Marks) => Change): AppThunk {
  return (dispatch, getState) => {
    const { cleanup } = getState();
    const marks = marksOf(cleanup);
    if (!marks || cleanup.deletion) return;
    // A list that changes has to be confirmed again.
    const { sweep, ...rest } = changeOf({ ...marks, sweep: moveTo(marks.sweep, 'reviewing') });
    dispatch(cleanupUpdated({ ...rest, open: { review: marks.review, sweep } }));
    dispatch(save(`sweep.${sweep.id}`, (storage) => saveOnceShown(sweep, storage)));
  };
}

function stepOf({ sweep: { userKeptIds, userDeletedIds }, keeperIds }: Marks, at: AssetId): Step {
  return { decisions: { userKeptIds, userDeletedIds }, keeperIds, at };
}

function choose(at: AssetId, changeOf: (marks: Marks) => Change): AppThunk {
  return change((marks) => ({
    ...changeOf(marks),
    trail: { undo: [...marks.trail.undo, stepOf(marks, at)].slice(-STEPS_KEPT), redo: [] },
  }));
}

export function mark(items: readonly ReviewItem[], verdict: Verdict, at: AssetId): AppThunk {
  return choose(at, ({ sweep }) => ({ sweep: decide(sweep, items, verdict) }));
}

export function chooseKeeper({ set, item }: Place): AppThunk {
  return choose(item.assetId, (marks) => ({
    sweep: makeKeeper(marks.sweep, asRanked(set, marks), item),
    keeperIds: { ...marks.keeperIds, [set.id]: item.assetId },
  }));
}

export function retrace(direction: Direction): AppThunk {
  return change((marks) => {
    const { trail } = marks;
    const step = trail[direction].at(-1);
    if (!step) return { sweep: marks.sweep };
    const wayBack = direction === 'undo' ? 'redo' : 'undo';
    return {
      sweep: withDecisions(marks.sweep, step.decisions),
      keeperIds: step.keeperIds,
      trail: {
        ...trail,
        [direction]: trail[direction].slice(0, -1),
        [wayBack]: [...trail[wayBack], stepOf(marks, step.at)],
      },
    };
  });
}

export function confirmMarks(): AppThunk {
  return change(({ sweep }) => ({ sweep: moveTo(sweep, 'confirmed') }));
}
