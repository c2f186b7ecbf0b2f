import fc from 'fast-check';
import { expect, it } from 'vitest';
import { markedIds } from '../src/cleanup/decisions';
import { totalsOf } from '../src/cleanup/reviewSummary';
import { MINUTE } from '../src/model/time';
import { anyLibrary, anySetup, anyShuffledPair, SEED } from './support/anyLibrary';
import { aWorld, itemsOf, proposalsOf } from './support/world';

const forAnySweep = (check) =>
  fc.assert(
    fc.asyncProperty(anyLibrary, anySetup, async (library, setup) =>
      check(await aWorld(library).sweep(setup), library, setup),
    ),
    { seed: SEED, numRuns: 400 },
  );

it('never proposes a favorite, an edited photo, or one that cannot be deleted', () =>
  forAnySweep((open, library) => {
    for (const id of open.sweep.proposedIds) {
      expect(library[id]).toMatchObject({ isFavorite: false, canDelete: true });
      expect(library[id].mediaSubtype).not.toContain('edited');
    }
  }));

it('keeps, for every proposed look-alike, a photo that it is directly like', () =>
  forAnySweep((open, library) => {
    for (const [id, { category, keeperId }] of Object.entries(proposalsOf(open))) {
      if (keeperId === null) {
        expect(['blurry', 'eyes', 'failed']).toContain(category);
        continue;
      }
      const [gone, kept] = [library[id], library[keeperId]];
      const isSameBurst = gone.burstId !== null && gone.burstId === kept.burstId;
      const isRetake =
        gone.scores.scene === kept.scores.scene &&
        Math.abs(gone.scores.drift - kept.scores.drift) < 0.35 &&
        Math.abs(gone.createdAt - kept.createdAt) <= 10 * MINUTE;
      expect(open.sweep.proposedIds).not.toContain(keeperId);
      expect(category === 'exact' ? gone.bytes === kept.bytes : isSameBurst || isRetake).toBe(true);
    }
  }));

it('shows a photo once and counts its bytes once', () =>
  forAnySweep((open, library) => {
    const shown = itemsOf(open).map((item) => item.assetId);
    const proposed = Object.keys(proposalsOf(open));
    expect(new Set(shown).size).toBe(shown.length);
    expect(totalsOf(open.review.sets, markedIds(open.sweep))).toMatchObject({
      count: proposed.length,
      bytes: proposed.reduce((sum, id) => sum + library[id].byteSize, 0),
    });
  }));

it('proposes only under the categories that are on, and never the best of a set', () =>
  forAnySweep((open, _, setup) => {
    for (const { category } of Object.values(proposalsOf(open))) expect(setup.categories).toContain(category);
    for (const { items } of open.review.sets) if (items.length > 1) expect(items[0].proposal).toBeNull();
  }));

it('gives the same review in whatever order the library is listed', () =>
  fc.assert(
    fc.asyncProperty(anyShuffledPair, anySetup, async ([library, shuffled], setup) => {
      expect((await aWorld(shuffled).sweep(setup)).review).toEqual((await aWorld(library).sweep(setup)).review);
    }),
    { seed: SEED, numRuns: 300 },
  ));
