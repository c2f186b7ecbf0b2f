import { messageOf } from '@photo-cleaner/core/work/errors';
import { useEffect, useMemo, useReducer, useState } from 'react';

export type Loaded<Value> =
  { status: 'loading' } | { status: 'failed'; message: string } | { status: 'done'; value: Value };

export type Load<Value> = Loaded<Value> & { retry: () => void };

/** Runs `load` on mount and whenever it changes, and aborts the run that it replaces. Null runs nothing. */
export function useLoad<Value>(load: ((signal: AbortSignal) => Promise<Value>) | null): Load<Value> {
  const [attempt, retry] = useReducer((count: number) => count + 1, 0);
  const run = useMemo(() => ({ load, attempt }), [load, attempt]);
  const [settled, setSettled] = useState<{ run: typeof run; outcome: Loaded<Value> }>();

  useEffect(() => {
    const controller = new AbortController();
    const settle = (outcome: Loaded<Value>): void => {
      if (!controller.signal.aborted) setSettled({ run, outcome });
    };
    run.load?.(controller.signal).then(
      (value) => settle({ status: 'done', value }),
      (error: unknown) => settle({ status: 'failed', message: messageOf(error) }),
    );
    return () => controller.abort();
  }, [run]);

  return { ...(settled?.run === run ? settled.outcome : { status: 'loading' }), retry };
}
