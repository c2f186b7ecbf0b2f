import type { DeleteOutcome } from '@photo-cleaner/core/cleanup/deleteConfirmed';
import { bytesText } from '@photo-cleaner/core/model/amounts';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { usePlatform } from '../../../platform/PlatformContext';
import { useAppDispatch } from '../../../state/hooks';
import { noticeShown } from '../../../state/noticesSlice';
import { toast } from '../../../ui/toast';
import { deleteMarked } from '../state/sweeps';
import { removedText, strings } from '../strings';
import { useGoHome } from '../useGoHome';

const words = strings.confirmation;

export type Setback = Exclude<DeleteOutcome, { kind: 'deleted' }>;

/** Deletes, and tells the user how it went, also where they have left the screen meanwhile. */
export function useDeletion(isEstimated: boolean): { run: () => void; setback: Setback | null } {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const goHome = useGoHome();
  const { kind } = usePlatform();
  const [setback, setSetback] = useState<Setback | null>(null);

  function report(outcome: DeleteOutcome): void {
    const isHere = navigation.isFocused();
    if (outcome.kind !== 'deleted') {
      if (!isHere && outcome.kind !== 'declined') dispatch(noticeShown(outcome.message));
      return setSetback(outcome);
    }
    const { deleted, bytesFreed } = outcome.sweep;
    if (deleted.length === 0) toast(words.finished);
    else toast(words.deleted(removedText(deleted)), words.wentTo[kind](bytesText(bytesFreed, isEstimated)));
    for (const problem of outcome.problems) dispatch(noticeShown(problem));
    if (isHere) goHome();
  }

  function run(): void {
    setSetback(null);
    void dispatch(deleteMarked(report));
  }

  return { run, setback };
}
