import fc from 'fast-check';
import { expect, it } from 'vitest';
import { aJudgedPhoto } from '../../test/fakes/photos';
import type { JudgedPhoto } from '../src/model/analysis';
import { squaresToEarlier } from '../src/selection/allPairs';
import { noveltyAt, noveltyTable, WHOLLY_NEW } from '../src/selection/novelty';
import { weightedOrder } from '../src/selection/weightedOrder';
import { atOnce } from '../src/work/slices';

const idsOf = (photos: Iterable<JudgedPhoto>) => [...photos].map(({ photo }) => photo.assetId);
const bestFirst = (photos: JudgedPhoto[]) => photos.sort((a, b) => b.analysis.quality - a.analysis.quality);

const squaresBetween = (a: JudgedPhoto, b: JudgedPhoto) =>
  a.analysis.featurePrint.reduce((sum, value, i) => sum + (value - b.analysis.featurePrint[i]!) ** 2, 0);

function byTheFormula(candidates: JudgedPhoto[], w: number) {
  const [left, chosen] = [[...candidates], [] as JudgedPhoto[]];
  while (left.length > 0) {
    const scores = left.map((judged) => {
      const nearest = Math.min(WHOLLY_NEW, ...chosen.map((other) => squaresBetween(judged, other)));
      return judged.analysis.quality * (1 - w) + noveltyAt(nearest) * w;
    });
    chosen.push(...left.splice(scores.indexOf(Math.max(...scores)), 1));
  }
  return chosen;
}

const anyScores = fc.record({
  scene: fc.constantFrom('beach', 'tram', 'castle', 'dinner'),
  drift: fc.nat(20).map((steps) => steps / 20),
  sharpness: fc.nat(10).map((steps) => steps / 10),
});

it('picks as the formula says, however many pairs have been measured beforehand', () => {
  const slides = fc.array(fc.integer({ min: 1, max: 100 }), { minLength: 1, maxLength: 3 });
  fc.assert(
    fc.property(
      fc.array(anyScores, { maxLength: 16, size: 'max' }),
      slides,
      fc.nat(20),
      (scores, diversities, filled) => {
        const candidates = bestFirst(scores.map((fixed, i) => aJudgedPhoto(`${i}`, {}, fixed)));
        const table = atOnce(noveltyTable(candidates));
        atOnce(table.fill(filled));
        for (const w of diversities.map((diversity) => diversity / 100)) {
          expect(idsOf(weightedOrder(candidates, table, w))).toEqual(idsOf(byTheFormula(candidates, w)));
        }
      },
    ),
    { seed: 7, numRuns: 100 },
  );
});

it('measures all pairs exactly, even of prints that are opposites', () => {
  const print = fc.int8Array({ min: -28, max: 28, minLength: 64, maxLength: 64 });
  const extremes = [28, -28, 28, 28, -28, -28].map((value) => new Int8Array(64).fill(value));
  const photos = [...extremes, ...fc.sample(print, { seed: 7, numRuns: 40 })].map((featurePrint) =>
    aJudgedPhoto('any', {}, { featurePrint }),
  );
  expect([...squaresToEarlier(photos.map(({ analysis }) => analysis.featurePrint))]).toEqual(
    photos.map((photo, i) => photos.slice(0, i).map((earlier) => squaresBetween(photo, earlier))),
  );
});

it('gives every photo of a long trip a place', () => {
  const candidates = Array.from({ length: 1_600 }, (_, i) =>
    aJudgedPhoto(`${i}`, {}, { scene: `${i % 50}`, drift: i / 1_600 }),
  );
  const order = weightedOrder(candidates, atOnce(noveltyTable(candidates)), 0.5);
  expect(idsOf(order).sort()).toEqual(idsOf(candidates).sort());
});
