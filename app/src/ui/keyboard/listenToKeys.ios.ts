import { engine } from '../../../modules/photo-engine/src/native';
import type { KeyRecord } from '../../../modules/photo-engine/src/types';

export const MODIFIER_NAME = '⌘';

const listeners = new Set<{ keys: readonly string[]; onKey: (key: string) => boolean }>();

// React Native reports hardware keys on Android alone.
engine.addListener('onKey', ({ name }) => [...listeners].some(({ keys, onKey }) => keys.includes(name) && onKey(name)));

function recordOf(name: string): KeyRecord {
  const [input = '', ...modifiers] = name.split(/\b\+/).reverse();
  // UIKit knows a sign such as "?" by its character, without the Shift that types it.
  const hasShift = modifiers.includes('Shift') && /\w/.test(input);
  return { name, input, hasCommand: modifiers.includes('$mod'), hasShift };
}

function askForKeys(): void {
  const names = new Set([...listeners].flatMap(({ keys }) => keys));
  void engine.setKeys([...names].map(recordOf));
}

/** `onKey` says whether it used the key. Returns how to stop. */
export function listenToKeys(keys: readonly string[], onKey: (key: string) => boolean): () => void {
  const listener = { keys, onKey };
  listeners.add(listener);
  askForKeys();
  return () => {
    listeners.delete(listener);
    askForKeys();
  };
}
