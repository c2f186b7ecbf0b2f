import { NavigationContext } from '@react-navigation/native';
import { createContext, use, useEffect, useEffectEvent, useId, type ReactNode } from 'react';
import { listenToKeys } from './listenToKeys';

export interface Shortcut {
  /** Any of these, such as `k`, `ArrowLeft`, `Space`, `Shift+?` or `$mod+Shift+z`. `$mod` is ⌘ or Ctrl. */
  keys: readonly string[];
  /** What the sheet of shortcuts calls it. */
  label: string;
  run: () => void;
}

const LayerContext = createContext<string | undefined>(undefined);
const openLayers: string[] = [];

/** While it is open, only the shortcuts declared inside it answer. */
export function ShortcutLayer({ isOpen, children }: { isOpen: boolean; children: ReactNode }): ReactNode {
  const id = useId();
  useEffect(() => {
    if (!isOpen) return;
    openLayers.push(id);
    return () => void openLayers.splice(openLayers.indexOf(id), 1);
  }, [id, isOpen]);
  return <LayerContext value={id}>{children}</LayerContext>;
}

/** They answer while their screen is in front, with no sheet over it and no text being typed. */
export function useShortcuts(shortcuts: readonly Shortcut[]): void {
  const layer = use(LayerContext);
  const screen = use(NavigationContext);
  const answer = useEffectEvent((key: string): boolean => {
    if (openLayers.at(-1) !== layer || screen?.isFocused() === false) return false;
    shortcuts.find(({ keys }) => keys.includes(key))?.run();
    return true;
  });
  const allKeys = shortcuts.flatMap(({ keys }) => keys).join(' ');
  useEffect(() => (allKeys ? listenToKeys(allKeys.split(' '), (key) => answer(key)) : undefined), [allKeys]);
}
