import type { Unsubscribe } from '../platform/types';

/** `beforeunload` is the earliest word of a reload, but a tab that is closed from the background never hears it. */
export function onLeaving(listener: () => void): Unsubscribe {
  const listening = new AbortController();
  const { signal } = listening;
  window.addEventListener('beforeunload', () => listener(), { signal });
  document.addEventListener('visibilitychange', () => document.hidden && listener(), { signal });
  return () => listening.abort();
}
