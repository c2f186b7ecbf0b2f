import type { Stage, SurveyProgress } from '@photo-cleaner/core/analysis/progress';
import { timeLeftText } from '@photo-cleaner/core/model/amounts';
import type { Progress } from '@photo-cleaner/core/ports';
import cliProgress from 'cli-progress';

const STAGES: Record<Stage, string> = {
  analysing: 'Analysing',
  comparing: 'Comparing',
  lookingCloser: 'Looking closer',
};

export interface ProgressBar {
  show(label: string, progress: Progress, detail?: string): void;
  showSurvey(progress: SurveyProgress): void;
}

function detailOf({ secondsLeft, found }: SurveyProgress): string {
  const findings = Object.entries({
    alike: found.lookAlikes,
    blurry: found.blurry,
    blinking: found.eyes,
    failed: found.failed,
  })
    .filter(([, count]) => count > 0)
    .map(([name, count]) => `${count} ${name}`);
  return [secondsLeft ? timeLeftText(secondsLeft) : '', findings.join(', ')].filter(Boolean).join(' · ');
}

/** Shows a bar on standard error while the work runs. A log file gets a line every few seconds. */
export async function withProgressBar<Result>(work: (bar: ProgressBar) => Promise<Result>): Promise<Result> {
  const bar = new cliProgress.SingleBar(
    {
      format: '{label} {bar} {value}/{total} {detail}',
      barsize: 16,
      clearOnComplete: true,
      linewrap: true,
      noTTYOutput: true,
      notTTYSchedule: 5_000,
    },
    cliProgress.Presets.shades_classic,
  );
  const show: ProgressBar['show'] = (label, { done, total }, detail = '') => {
    if (!bar.isActive && done < total) bar.start(total, done, { label, detail });
    bar.setTotal(total);
    bar.update(done, { label, detail });
  };
  try {
    return await work({ show, showSurvey: (progress) => show(STAGES[progress.stage], progress, detailOf(progress)) });
  } finally {
    bar.stop();
  }
}
