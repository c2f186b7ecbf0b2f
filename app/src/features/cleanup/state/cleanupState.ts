import type { KeeperIds } from '@photo-cleaner/core/cleanup/chosenKeepers';
import type { AssetId } from '@photo-cleaner/core/model/photo';
import type { CleanupSweep, Decisions, OpenSweep, SweepSetup } from '@photo-cleaner/core/model/sweep';
import type { Progress } from '@photo-cleaner/core/ports';
import { NO_TRAIL, type Trail } from '@photo-cleaner/core/work/trail';
import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { RootState } from '../../../state/store';

/** What undo or redo brings back, and the photo at which the choice was made. */
export interface Step {
  decisions: Decisions;
  keeperIds: KeeperIds;
  at: AssetId;
}

export interface CleanupState {
  /** A sweep whose photos are still to be analysed. It is stored, so that a reload carries on with it. */
  draft: SweepSetup | null;
  open: OpenSweep | null;
  keeperIds: KeeperIds;
  trail: Trail<Step>;
  /** While it is set, the sweep is core's and takes no choices. */
  deletion: Progress | 'checking' | null;
  history: CleanupSweep[];
}

export const NO_REVIEW: Pick<CleanupState, 'open' | 'keeperIds' | 'trail'> = {
  open: null,
  keeperIds: {},
  trail: NO_TRAIL,
};

export const cleanupUpdated = createAction<Partial<CleanupState>>('cleanup/updated');

/** Not a slice, because Immer would walk and freeze a whole review. */
export function cleanupReducer(
  state: CleanupState = { ...NO_REVIEW, draft: null, deletion: null, history: [] },
  action: UnknownAction,
): CleanupState {
  return cleanupUpdated.match(action) ? { ...state, ...action.payload } : state;
}

export const selectCleanup = ({ cleanup }: RootState): CleanupState => cleanup;
export const selectDeletion = ({ cleanup }: RootState): CleanupState['deletion'] => cleanup.deletion;
export const selectHistory = ({ cleanup }: RootState): CleanupSweep[] => cleanup.history;

/** A review that only offers the extra lists holds nothing to come back to, until the user marks something. */
export function selectHasUnfinishedReview({ cleanup: { open } }: RootState): boolean {
  return open !== null && open.sweep.proposedIds.length + open.sweep.userDeletedIds.length > 0;
}
