import { AppState } from 'react-native';
import type { Unsubscribe } from '../platform/types';

/** iOS may end an app in the background without another word. */
export function onLeaving(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' || listener());
  return () => subscription.remove();
}
