import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useStore } from 'react-redux';
import type { RootState } from '../../../state/store';
import { selectCleanup, type CleanupState } from '../state/cleanupState';

/**
 * Follows the store through React's own state. A selector would draw every change at once, and this lets one
 * made in a transition wait: a tapped tile shows first, and the totals of a huge review follow.
 */
export function useCleanupInFront(): CleanupState {
  const store = useStore<RootState>();
  const [cleanup, setCleanup] = useState(() => selectCleanup(store.getState()));
  useFocusEffect(
    useCallback(() => {
      const follow = (): void => setCleanup(selectCleanup(store.getState()));
      follow();
      return store.subscribe(follow);
    }, [store]),
  );
  return cleanup;
}
