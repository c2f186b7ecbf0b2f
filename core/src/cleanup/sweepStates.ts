import type { CleanupSweep, SweepSetup } from '../model/sweep';

type State = CleanupSweep['state'];

const NEXT: Record<State, readonly State[]> = {
  draft: ['reviewing', 'cancelled'],
  reviewing: ['confirmed', 'cancelled'],
  confirmed: ['reviewing', 'deleted', 'failed', 'cancelled'],
  failed: ['reviewing', 'confirmed', 'cancelled'],
  deleted: [],
  cancelled: [],
};

export function draftSweep(id: string, setup: SweepSetup, listedAt: number): CleanupSweep {
  const lists = { proposedIds: [], userKeptIds: [], userDeletedIds: [], sparedIds: [], pending: [], deleted: [] };
  return { id, ...setup, state: 'draft', listedAt, ...lists, bytesFreed: 0, finishedAt: null };
}

export function isFinished({ state }: CleanupSweep): boolean {
  return NEXT[state].length === 0;
}

/** Continue and a retry lead to `confirmed`; going back leads to `reviewing`. */
export function moveTo(sweep: CleanupSweep, state: State): CleanupSweep {
  if (state === sweep.state) return sweep;
  if (!NEXT[sweep.state].includes(state)) throw new Error(`A cleanup that is ${sweep.state} cannot become ${state}.`);
  return { ...sweep, state };
}
