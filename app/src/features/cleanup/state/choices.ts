import { withKeeperFirst } from '@photo-cleaner/core/cleanup/chosenKeepers';
import { decide, makeKeeper, withDecisions, type Verdict } from '@photo-cleaner/core/cleanup/decisions';
import { saveSweep } from '@photo-cleaner/core/cleanup/sweepRecords';
import { moveTo } from '@photo-cleaner/core/cleanup/sweepStates';
import type { AssetId } from '@photo-cleaner/core/model/photo';
import type { ReviewItem } from '@photo-cleaner/core/model/review';
import type { CleanupSweep } from '@photo-cleaner/core/model/sweep';
import { extended, retraced, type Direction } from '@photo-cleaner/core/work/trail';
import { save } from '../../../state/saving';
import type { AppThunk } from '../../../state/store';
import { cleanupUpdated, type CleanupState, type Step } from './cleanupState';
import { marksOf, type Marks, type Place } from './marks';

/** Writing out a large sweep takes longer than drawing the choice, which must not wait for it. */
const SHOWN_AFTER_MS = 100;

type Change = { sweep: CleanupSweep } & Partial<Pick<CleanupState, 'keeperIds' | 'trail'>>;

function change(changeOf: (marks: Marks) => Change): AppThunk {
  return (dispatch, getState) => {
    const { cleanup } = getState();
    const marks = marksOf(cleanup);
    if (!marks || cleanup.deletion) return;
    // A list that changes has to be confirmed again.
    const { sweep, ...rest } = changeOf({ ...marks, sweep: moveTo(marks.sweep, 'reviewing') });
    dispatch(cleanupUpdated({ ...rest, open: { review: marks.review, sweep } }));
    dispatch(save(`sweep.${sweep.id}`, (storage) => saveSweep(sweep, storage), SHOWN_AFTER_MS));
  };
}

function stepOf({ sweep: { userKeptIds, userDeletedIds }, keeperIds }: Marks, at: AssetId): Step {
  return { decisions: { userKeptIds, userDeletedIds }, keeperIds, at };
}

function choose(at: AssetId, changeOf: (marks: Marks) => Change): AppThunk {
  return change((marks) => ({
    ...changeOf(marks),
    trail: extended(marks.trail, stepOf(marks, at)),
  }));
}

export function mark(items: readonly ReviewItem[], verdict: Verdict, at: AssetId): AppThunk {
  return choose(at, ({ sweep }) => ({ sweep: decide(sweep, items, verdict) }));
}

export function chooseKeeper({ set, item }: Place): AppThunk {
  return choose(item.assetId, (marks) => ({
    sweep: makeKeeper(marks.sweep, withKeeperFirst(set, marks.keeperIds), item),
    keeperIds: { ...marks.keeperIds, [set.id]: item.assetId },
  }));
}

export function retrace(direction: Direction): AppThunk {
  return change((marks) => {
    const { trail } = marks;
    const step = trail[direction].at(-1);
    if (!step) return { sweep: marks.sweep };
    return {
      sweep: withDecisions(marks.sweep, step.decisions),
      keeperIds: step.keeperIds,
      trail: retraced(trail, direction, stepOf(marks, step.at)),
    };
  });
}

export function confirmMarks(): AppThunk {
  return change(({ sweep }) => ({ sweep: moveTo(sweep, 'confirmed') }));
}
