import type { Action } from './Button';
import type { Glyph } from './Icon';
import type { Shortcut } from './keyboard/useShortcuts';

/** An action that is declared once, for its button, its keys and a screen reader. */
export interface Tool extends Action {
  icon: Glyph;
  keys?: readonly string[];
  isDisabled?: boolean;
}

export function shortcutsOf(tools: readonly Tool[]): Shortcut[] {
  return tools.flatMap(({ keys, label, isDisabled, onPress }) =>
    keys?.length ? [{ keys, label, run: () => isDisabled || onPress() }] : [],
  );
}
