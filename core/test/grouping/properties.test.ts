import fc from 'fast-check';
import { expect, it } from 'vitest';
import { aJudgedPhoto, NOON } from '../../../test/fakes/photos';
import { NEAR_DISTANCE } from '../../src/likeness/distance';
import type { JudgedPhoto } from '../../src/model/analysis';
import { photosIn } from '../../src/model/lookAlikes';
import { MINUTE } from '../../src/model/time';
import { byPrint, outline, setsOf, signatureOfPicture } from './support';

const SIGNATURES = [1, 2, 3].map(signatureOfPicture);

const anyFile = fc.record({
  picture: fc.nat(2),
  drift: fc.constantFrom(0, 0.2, 0.4, 0.6),
  minutes: fc.constantFrom(0, 1, 6, 12, 20, 500),
  sharpness: fc.constantFrom(0.75, 0.8, 0.3),
  width: fc.constantFrom(4000, 1000),
  hasCameraTime: fc.constantFrom(true, true, false),
  burstId: fc.constantFrom(null, null, null, 'burst'),
  preview: fc.constantFrom('full', 'full', 'tooSmall'),
});

/** Each file is there once or twice, a favorite or not. */
const anyLibrary = fc
  .array(fc.tuple(anyFile, fc.array(fc.boolean(), { minLength: 1, maxLength: 2 })), { maxLength: 40, size: 'max' })
  .map((files) =>
    files.flatMap(([{ picture, drift, minutes, sharpness, preview, ...fields }, favorites], i) =>
      favorites.map((isFavorite, n) =>
        aJudgedPhoto(
          `${i}-${n}`,
          { ...fields, height: fields.width * 0.75, isFavorite, createdAt: NOON + minutes * MINUTE },
          { scene: `${picture}`, signature: SIGNATURES[picture]!, drift, sharpness, preview, contentHash: `${i}` },
        ),
      ),
    ),
  );

const RUNS = { seed: 35, numRuns: 200 };
const inAnyLibrary = (check: (photos: JudgedPhoto[]) => void) => fc.assert(fc.property(anyLibrary, check), RUNS);
const idsOf = (photos: JudgedPhoto[]) => photos.map(({ photo }) => photo.assetId).sort();

it('shows every photo once', () => {
  inAnyLibrary((photos) => {
    expect(idsOf(setsOf(photos).flatMap(photosIn))).toEqual(idsOf(photos));
  });
});

it('gives the same sets and keepers however the library is listed', () => {
  const listings = anyLibrary.chain((photos) =>
    fc.tuple(fc.constant(photos), fc.shuffledSubarray(photos, { minLength: photos.length })),
  );
  fc.assert(
    fc.property(listings, ([photos, shuffled]) => {
      expect(outline(...shuffled)).toEqual(outline(...photos));
    }),
    RUNS,
  );
});

it('holds in a near set only shots that are directly like its best', () => {
  inAnyLibrary((photos) => {
    for (const { shots } of setsOf(photos).filter(({ kind }) => kind === 'near')) {
      const best = shots[0].original;
      for (const { original } of shots) {
        expect(byPrint(best.analysis, original.analysis)).toBeLessThan(NEAR_DISTANCE);
        expect(Math.abs(best.photo.createdAt - original.photo.createdAt)).toBeLessThanOrEqual(10 * MINUTE);
      }
    }
  });
});

it('calls files copies only when they show one picture and one capture time', () => {
  inAnyLibrary((photos) => {
    for (const { original, copies } of setsOf(photos).flatMap(({ shots }) => shots)) {
      const files = [original, ...copies];
      const times = files.filter(({ photo }) => photo.hasCameraTime).map(({ photo }) => photo.createdAt);
      expect(new Set(times).size).toBeLessThanOrEqual(1);
      expect(new Set(files.map(({ analysis }) => analysis.signature)).size).toBe(1);
    }
  });
});
