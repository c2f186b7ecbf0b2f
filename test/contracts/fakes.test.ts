import { describe, it } from 'vitest';
import { fakeLibrary } from '../fakes/fakeLibrary';
import { fixtureAnalyzer } from '../fakes/fixtureAnalyzer';
import { memoryCache, memoryStorage } from '../fakes/memory';
import { aPhoto } from '../fakes/photos';
import { analyzerContract } from './analyzerContract';
import { libraryContract } from './libraryContract';
import { cacheContract, storageContract } from './storageContract';

describe('the fake library', () => {
  libraryContract(it, () => {
    const library = fakeLibrary(
      ['a', 'b', 'c'].map((id) => aPhoto(id)),
      { contents: { b: 'a' } },
    );
    return {
      library,
      twins: ['a', 'b'],
      other: 'c',
      deleteElsewhere: (id) => library.photos.delete(id),
      cutOff: () => (library.isReachable = false),
    };
  });
});

describe('the fixture analyser', () => {
  analyzerContract(it, () => ({
    analyzer: fixtureAnalyzer({
      a: {},
      b: { scene: 'a', drift: 0.2 },
      c: {},
      d: { cause: 'Damaged.', isLasting: true },
    }),
    retakes: ['a', 'b'],
    unlike: 'c',
    broken: 'd',
  }));
});

describe('storage in memory', () => storageContract(it, memoryStorage));
describe('a cache in memory', () => cacheContract(it, memoryCache));
