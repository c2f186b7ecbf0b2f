import { fromVisionPrint, visionDistance } from '@photo-cleaner/core/likeness/visionPrint';
import type { Likeness, PhotoScores } from '@photo-cleaner/core/model/analysis';
import type { AssetId } from '@photo-cleaner/core/model/photo';
import type { Analyzer, Unanalysable } from '@photo-cleaner/core/ports';
import { visibilityIn } from '@photo-cleaner/core/scoring/eyeVisibility';
import { score, SCORING_REVISION } from '@photo-cleaner/core/scoring/score';
import DataLoader from 'dataloader';
import type { MeasuringFailure, MeasuringResult, PhotoEngine } from '../../../modules/photo-engine/src/types';
import { rethrowAsSentence } from './engineErrors';

const BATCH_SIZE = 8;
/** Enough that the device has the next batch to measure while this thread scores the last. */
const BATCHES_UNDER_WAY = 3;
/** Prints have unit length. Those of unrelated pictures lie about 1 apart. */
const UNRELATED = 1;
const SAME_PRINT_WITHIN = 0.1;

const CAUSES: Record<MeasuringFailure, string> = {
  missing: 'The photo is no longer in the library.',
  noPreview: 'No preview of it is on this device. It may be only in iCloud, or damaged.',
  vision: "The device couldn't analyse it.",
  cancelled: 'The analysis was cancelled.',
};

function scoresOf({ measurements, failure }: MeasuringResult, trustsPrints: boolean): PhotoScores | Unanalysable {
  // PhotoKit does not tell a damaged file from one that is away for now, so every failure gets another try.
  if (!measurements) return { cause: CAUSES[failure], isLasting: false };
  const { isFullPreview, visionPrint, faces, ...measured } = measurements;
  return score({
    ...measured,
    faces: faces.map(({ eyeSquare, ...face }) => (eyeSquare ? { ...face, visibility: visibilityIn(eyeSquare) } : face)),
    preview: isFullPreview ? 'full' : 'tooSmall',
    featurePrint: trustsPrints ? fromVisionPrint(Float32Array.from(visionPrint)) : new Int8Array(),
  });
}

function distance(a: Likeness, b: Likeness): number {
  return a.featurePrint.length > 0 && b.featurePrint.length > 0 ? visionDistance(a, b) : UNRELATED;
}

export function createAnalyzer(engine: PhotoEngine): Analyzer {
  let trustsPrints: boolean | undefined;

  /** The simulator can give one print for every picture, which would make all photos look alike. */
  async function printsTellPicturesApart(): Promise<boolean> {
    const [disc = [], stripes = []] = await engine.printsOfUnlikeImages();
    return Math.hypot(...disc.map((value, i) => value - stripes[i]!)) > SAME_PRINT_WITHIN;
  }

  async function analyzeBatch(ids: readonly AssetId[]): Promise<(PhotoScores | Unanalysable)[]> {
    const [results, isTrusted] = await Promise.all([engine.measure(ids), trustsPrints ?? printsTellPicturesApart()]);
    trustsPrints = isTrusted;
    return results.map((result) => scoresOf(result, isTrusted));
  }

  const batches = new DataLoader(analyzeBatch, {
    cache: false,
    maxBatchSize: BATCH_SIZE,
    // The default is made for Node. In React Native it fires before the queue has asked for all of its next photos.
    batchScheduleFn: (send) => setTimeout(send, 0),
  });

  return {
    revision: SCORING_REVISION,
    concurrency: BATCH_SIZE * BATCHES_UNDER_WAY,
    analyze: (assetId) => batches.load(assetId).catch(rethrowAsSentence),
    distance,
    withBetterPreview: (ids) => engine.withFullPreview(ids).catch(rethrowAsSentence),
    cancel: () => void engine.cancelMeasuring(),
  };
}
