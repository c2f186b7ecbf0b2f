import { flawOf } from '../cleanup/flaws';
import type { JudgedPhoto } from '../model/analysis';
import { CATEGORIES } from '../model/options';
import type { AssetId } from '../model/photo';
import type { Progress } from '../ports';

export type Stage = 'analysing' | 'comparing' | 'lookingCloser';

export interface FoundSoFar {
  lookAlikes: number;
  blurry: number;
  eyes: number;
  failed: number;
  /** The last few of them, newest finding first. */
  latestIds: readonly AssetId[];
}

export interface SurveyProgress extends Progress {
  stage: Stage;
  /** Null until there is a pace to go by. */
  secondsLeft: number | null;
  /** A first impression of the photos analysed in this run. The review has the last word. */
  found: FoundSoFar;
}

export interface ProgressReporter {
  note(judged: JudgedPhoto): void;
  report(stage: Stage, progress: Progress): void;
}

const REPORT_EVERY_MS = 100;
const PACE_KNOWN_AFTER_MS = 1_000;
const LATEST_SHOWN = 12;

export function progressReporter(
  areAlike: (a: JudgedPhoto, b: JudgedPhoto) => boolean,
  onProgress: (progress: SurveyProgress) => void,
): ProgressReporter {
  let found: FoundSoFar = { lookAlikes: 0, blurry: 0, eyes: 0, failed: 0, latestIds: [] };
  let previous: JudgedPhoto | undefined;
  let start: { stage: Stage; at: number; done: number } | undefined;
  let reportedAt = 0;

  return {
    note(judged) {
      const flaw = flawOf(judged, { strictness: 'balanced', categories: CATEGORIES });
      const kind = flaw?.category ?? (previous && areAlike(previous, judged) ? 'lookAlikes' : null);
      previous = judged;
      if (!kind || judged.photo.isFavorite) return;
      const latestIds = [judged.photo.assetId, ...found.latestIds].slice(0, LATEST_SHOWN);
      found = { ...found, [kind]: found[kind] + 1, latestIds };
    },
    report(stage, { done, total }) {
      const now = Date.now();
      if (start?.stage !== stage) start = { stage, at: now, done };
      else if (now - reportedAt < REPORT_EVERY_MS && done < total) return;
      reportedAt = now;
      const elapsed = now - start.at;
      const hasPace = elapsed >= PACE_KNOWN_AFTER_MS && done > start.done;
      const secondsLeft = hasPace ? ((total - done) * elapsed) / (done - start.done) / 1000 : null;
      onProgress({ stage, done, total, secondsLeft, found });
    },
  };
}
