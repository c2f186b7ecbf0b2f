import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

const listeners = new Set<() => void>();
let isReduced = false;

function publish(value: boolean): void {
  isReduced = value;
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

AccessibilityInfo.addEventListener('reduceMotionChanged', publish);
void AccessibilityInfo.isReduceMotionEnabled().then(publish);

/** Follows the setting while the app runs, where Reanimated's hook only reads it at launch. */
export function useReducedMotion(): boolean {
  return useSyncExternalStore(subscribe, () => isReduced);
}
