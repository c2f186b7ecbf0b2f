import { isAnalysed } from '@photo-cleaner/core/analysis/record';
import { NEAR_DISTANCE } from '@photo-cleaner/core/likeness/distance';
import type { AssetId } from '@photo-cleaner/core/model/photo';
import type { Analyzer } from '@photo-cleaner/core/ports';
import assert from 'node:assert/strict';
import type { It } from './contract';

export interface AnalyzerSubject {
  analyzer: Analyzer;
  /** Two tries at one shot, with no face in it. */
  retakes: [AssetId, AssetId];
  unlike: AssetId;
  broken: AssetId;
}

async function scoresOf(analyzer: Analyzer, id: AssetId) {
  const result = await analyzer.analyze(id, 'close');
  assert.ok(isAnalysed(result));
  return result;
}

export function analyzerContract(it: It, make: () => AnalyzerSubject | Promise<AnalyzerSubject>) {
  it('scores from 0 to 1, the same every time, with no eyes where there is no face', async () => {
    const { analyzer, retakes } = await make();
    const scores = await scoresOf(analyzer, retakes[0]);
    for (const score of [scores.sharpness, scores.framing, scores.exposure]) assert.ok(score >= 0 && score <= 1);
    assert.equal(scores.eyesOpen, null);
    assert.equal(scores.preview, 'full');
    assert.deepEqual(await scoresOf(analyzer, retakes[0]), scores);
  });

  it('puts retakes nearer than 0.35 and other scenes farther, either way round', async () => {
    const { analyzer, retakes, unlike } = await make();
    const [first, second, other] = await Promise.all([...retakes, unlike].map((id) => scoresOf(analyzer, id)));
    assert.ok(Math.max(analyzer.distance(first!, second!), analyzer.distance(second!, first!)) < NEAR_DISTANCE);
    assert.ok(Math.min(analyzer.distance(first!, other!), analyzer.distance(other!, first!)) >= NEAR_DISTANCE);
  });

  it('names the cause for a bad photo, and still scores the rest of its batch', async () => {
    const { analyzer, unlike, broken } = await make();
    const results = await Promise.all([broken, 'unknown', unlike].map((id) => analyzer.analyze(id, 'quick')));
    assert.deepEqual(
      results.map((result) => !isAnalysed(result) && result.cause.length > 0),
      [true, true, false],
    );
  });

  it('works again after a cancel', async () => {
    const { analyzer, retakes, unlike } = await make();
    const underWay = Promise.allSettled(retakes.map((id) => analyzer.analyze(id, 'quick')));
    analyzer.cancel();
    await underWay;
    assert.ok(isAnalysed(await analyzer.analyze(unlike, 'quick')));
  });
}
