import { useEffect, useEffectEvent } from 'react';
import { useIsInFront } from '../Layer';
import { listenToKeys } from './listenToKeys';

export interface Shortcut {
  /** Any of these, such as `k`, `ArrowLeft`, `Space`, `Shift+?` or `$mod+Shift+z`. `$mod` is ⌘ or Ctrl. */
  keys: readonly string[];
  /** What the sheet of shortcuts calls it. */
  label: string;
  run: () => void;
}

/** The same keys lead on from each step of either job. No key deletes. */
export const ONWARD_KEYS = ['Shift+c'];

/** They answer while their screen is in front, with no sheet over it and no text being typed. */
export function useShortcuts(shortcuts: readonly Shortcut[]): void {
  const isInFront = useIsInFront();
  const answer = useEffectEvent((key: string): boolean => {
    if (!isInFront()) return false;
    shortcuts.find(({ keys }) => keys.includes(key))?.run();
    return true;
  });
  const allKeys = shortcuts.flatMap(({ keys }) => keys).join(' ');
  useEffect(() => (allKeys ? listenToKeys(allKeys.split(' '), (key) => answer(key)) : undefined), [allKeys]);
}
