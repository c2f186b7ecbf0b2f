import fc from 'fast-check';
import { LISBON, NOON } from '../../../test/fakes/photos';
import { CATEGORIES, STRICTNESSES } from '../../src/model/options';
import { MINUTE } from '../../src/model/time';
import type { Sketch } from './world';

export const SEED = 20_240_510;

const mostly = <Value>(usual: Value, ...rare: Value[]) =>
  fc.oneof({ arbitrary: fc.constant(usual), weight: 6 }, { arbitrary: fc.constantFrom(...rare), weight: 1 });

const anyPicture = fc.record({
  createdAt: mostly(0, 1, 6, 12, 200, 3000).map((minutes) => NOON + minutes * MINUTE),
  location: fc.constantFrom(null, LISBON, { lat: 38.79, lon: -9.39 }),
  burstId: mostly<string | null>(null, 'burst'),
  byteSize: fc.integer({ min: 1, max: 4 }).map((megabytes) => megabytes * 1e6),
  scores: fc.record({
    scene: fc.constantFrom('beach', 'tram', 'castle', 'dinner', 'bridge'),
    drift: mostly(0, 0.2, 0.4, 0.6),
    sharpness: fc.constantFrom(0.9, 0.9, 0.8, 0.6, 0.5, 0.25, 0.17, 0.05),
    eyesOpen: mostly<number | null>(null, 0.1, 0.35, 1),
    content: mostly('scene' as const, ...(['page', 'nearBlack'] as never[])),
    preview: mostly('full' as const, ...(['tooSmall'] as never[])),
  }),
});

const anyFile = fc.record({
  isFavorite: mostly(false, true),
  canDelete: mostly(true, true, false),
  mediaSubtype: mostly<Sketch['mediaSubtype']>([], ['edited'], ['screenshot'], ['live']),
  albumIds: fc.subarray(['family', 'trip']),
});

/** Small and crowded, so that copies, bursts, retakes, ties and favourites all meet. */
export const anyLibrary: fc.Arbitrary<Record<string, Sketch>> = fc
  .array(fc.tuple(anyPicture, anyFile, mostly(0, 1, 2), anyFile), { minLength: 1, maxLength: 14, size: 'max' })
  .map((pictures) =>
    Object.fromEntries(
      pictures.flatMap(([picture, file, copies, copy], i) =>
        [file, copy, file]
          .slice(0, copies + 1)
          .map((fields, n) => [`p${i}-${n}`, { ...picture, ...fields, bytes: `p${i}` }]),
      ),
    ),
  );

export const anySetup = fc.record({
  strictness: fc.constantFrom(...STRICTNESSES),
  categories: fc.oneof(fc.constant([...CATEGORIES]), fc.subarray([...CATEGORIES])),
});

export const anyShuffledPair = anyLibrary.chain((library) => {
  const entries = Object.entries(library);
  return fc
    .shuffledSubarray(entries, { minLength: entries.length })
    .map((shuffled) => [library, Object.fromEntries(shuffled)] as const);
});
