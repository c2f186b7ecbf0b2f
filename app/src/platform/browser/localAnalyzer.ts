import { isAnalysed } from '@photo-cleaner/core/analysis/record';
import { distance } from '@photo-cleaner/core/likeness/distance';
import type { PhotoScores } from '@photo-cleaner/core/model/analysis';
import type { AssetId } from '@photo-cleaner/core/model/photo';
import type { Analyzer, Look, Unanalysable } from '@photo-cleaner/core/ports';
import { nextTurn } from '@photo-cleaner/core/work/nextTurn';
import DataLoader from 'dataloader';
import { callLocal } from './callLocal';

/** A browser opens six connections to a host, and thumbnails need some. */
const BATCHES_UNDER_WAY = 3;

export function localAnalyzer({ revision, concurrency }: Pick<Analyzer, 'revision' | 'concurrency'>): Analyzer {
  const loaderFor = (look: Look): DataLoader<AssetId, PhotoScores | Unanalysable> =>
    // Not the default timer, which a browser slows to one a second in a tab that is out of sight.
    new DataLoader((ids) => callLocal('analyze', [ids, look]), {
      cache: false,
      maxBatchSize: concurrency,
      batchScheduleFn: nextTurn,
    });
  const loaders = { quick: loaderFor('quick'), close: loaderFor('close') };

  return {
    revision,
    concurrency: concurrency * BATCHES_UNDER_WAY,
    distance,
    async analyze(assetId, look) {
      const result = await loaders[look].load(assetId);
      // MessagePack carries bytes without their sign.
      return isAnalysed(result) ? { ...result, featurePrint: Int8Array.from(result.featurePrint) } : result;
    },
    withBetterPreview: async () => [],
    // With the local process lost, nothing is left to cancel.
    cancel: () => void callLocal('cancelAnalysis', []).catch(() => {}),
  };
}
