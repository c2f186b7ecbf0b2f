import { printDistance } from '@photo-cleaner/core/likeness/distance';
import type { AssetId } from '@photo-cleaner/core/model/photo';
import type { Analyzer, Unanalysable } from '@photo-cleaner/core/ports';
import { scoresOf, type FixedScores } from './photos';

export type ScoreFixture = Record<AssetId, FixedScores | Unanalysable>;

export interface FixtureAnalyzer extends Analyzer {
  /** Every id that it was asked for, in order. */
  analysed: AssetId[];
}

/** Gives the fixed scores of a JSON fixture. A photo that the fixture does not name cannot be analysed. */
export function fixtureAnalyzer(fixture: ScoreFixture): FixtureAnalyzer {
  const analysed: AssetId[] = [];
  return {
    analysed,
    revision: 1,
    concurrency: 4,
    async analyze(assetId, look) {
      analysed.push(assetId);
      const fixed = fixture[assetId] ?? { cause: 'The photo is no longer there.', isLasting: false };
      if ('cause' in fixed) return fixed;
      return scoresOf(assetId, fixed.preview === 'glance' && look === 'close' ? { ...fixed, preview: 'full' } : fixed);
    },
    distance: (a, b) => printDistance(a.featurePrint, b.featurePrint),
    withBetterPreview: async (ids) => ids.filter((id) => (fixture[id] as FixedScores).preview !== 'tooSmall'),
    cancel() {},
  };
}
