import type { SurveyProgress } from '@photo-cleaner/core/analysis/progress';
import type { SurveyOptions } from '@photo-cleaner/core/analysis/survey';
import type { OnProgress, Progress } from '@photo-cleaner/core/ports';
import { useCallback, useState } from 'react';
import { useLoad, type Load } from '../../ui/useLoad';

export type JobOptions = Required<SurveyOptions> & { onListing: OnProgress };

interface Reports {
  listing: Progress | null;
  /** Null for as long as nothing needs analysing. */
  progress: SurveyProgress | null;
}

export type Analysis<Result> = Load<Result> & Reports & { isPaused: boolean; setIsPaused: (isPaused: boolean) => void };

const NO_REPORTS: Reports = { listing: null, progress: null };

/**
 * Runs `job` on mount and whenever it changes, so wrap it in `useCallback`. Null runs nothing.
 * Leaving or pausing aborts it, and resuming runs it again, which the cache makes cheap.
 */
export function useAnalysis<Result>(job: ((options: JobOptions) => Promise<Result>) | null): Analysis<Result> {
  const [isPaused, setIsPaused] = useState(false);
  const [reported, setReported] = useState({ job, reports: NO_REPORTS });

  const run = useCallback(
    (signal: AbortSignal) => {
      const report = (reports: Reports): void => {
        if (signal.aborted) return;
        // A resumed job lists again, which must not take its progress off the screen.
        setReported((last) =>
          last.job === job && last.reports.progress && !reports.progress ? last : { job, reports },
        );
      };
      return job!({
        signal,
        onListing: (listing) => report({ listing, progress: null }),
        onProgress: (progress) => report({ listing: null, progress }),
      });
    },
    [job],
  );

  const load = useLoad(job && !isPaused ? run : null);
  return { ...load, ...(reported.job === job ? reported.reports : NO_REPORTS), isPaused, setIsPaused };
}
