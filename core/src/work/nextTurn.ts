/** Leaves room, within the 50 ms that feel instant, for a garbage collection of a large library. */
export const SLICE_MS = 6;

/** Lets waiting input and drawing go first. A timer would idle for up to 4 ms, and for a second in a hidden tab. */
export function nextTurn(callback: () => void): void {
  const { port1, port2 } = new MessageChannel();
  port1.addEventListener('message', () => {
    port1.close();
    callback();
  });
  port1.start();
  port2.postMessage(null);
}
