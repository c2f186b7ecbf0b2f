/** Hermes has no MessageChannel. */
export function nextTurn(callback: () => void): void {
  setTimeout(callback, 0);
}
