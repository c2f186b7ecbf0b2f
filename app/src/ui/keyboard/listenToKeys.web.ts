import { parseKeybinding, tinykeys } from 'tinykeys';

export const MODIFIER_NAME = parseKeybinding('$mod+a')[0]?.[0][0] === 'Meta' ? '⌘' : 'Ctrl';

const PRESSED_BY_KEY = 'button, a, [role=radio], [role=tab], [role=switch], [role=checkbox]';

function belongsToFocusedControl({ target, key }: KeyboardEvent): boolean {
  if (!(target instanceof Element)) return false;
  if (target.matches('input:not([type=range]), textarea')) return true;
  if (key === 'Enter' || key === ' ') return target.matches(PRESSED_BY_KEY);
  return key.startsWith('Arrow') && target.matches('[role=slider], [type=range]');
}

/** `onKey` says whether it used the key. Returns how to stop. */
export function listenToKeys(keys: readonly string[], onKey: (key: string) => boolean): () => void {
  const handlerOf = (key: string) => (event: KeyboardEvent) => {
    if (!event.defaultPrevented && !belongsToFocusedControl(event) && onKey(key)) event.preventDefault();
  };
  return tinykeys(window, Object.fromEntries(keys.map((key) => [key, handlerOf(key)])));
}
