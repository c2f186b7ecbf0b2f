/** Most of a frame, since React Native's timers wait for the next one. */
export const SLICE_MS = 12;

/** Hermes has no MessageChannel. */
export function nextTurn(callback: () => void): void {
  setTimeout(callback, 0);
}
