import { messageOf } from '@photo-cleaner/core/work/errors';
import { useRef, useState } from 'react';

export interface Attempt {
  /** Does nothing while a run is under way, so that a double tap acts once. */
  run: () => void;
  isBusy: boolean;
  /** Why the last run failed, as a sentence. */
  error: string | null;
  clearError: () => void;
}

/** Something that the user asks for, and that can fail. */
export function useAttempt(action: () => Promise<unknown>): Attempt {
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);

  async function attempt(): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    setError(null);
    try {
      await action();
    } catch (cause) {
      setError(messageOf(cause));
    }
    isRunning.current = false;
    setIsBusy(false);
  }

  return { run: () => void attempt(), isBusy, error, clearError: () => setError(null) };
}
