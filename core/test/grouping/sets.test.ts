import { describe, expect, it } from 'vitest';
import { aJudgedPhoto, NOON, type FixedScores } from '../../../test/fakes/photos';
import { MINUTE } from '../../src/model/time';
import { byPrint, outline, setsOf } from './support';

const beach = (id: string, sharpness: number, scores: FixedScores = {}, after = 0) =>
  aJudgedPhoto(id, { createdAt: NOON + after }, { scene: 'beach', sharpness, ...scores });

describe('near sets', () => {
  it('puts the best try first, and the set with the best photo first', () => {
    const tram = aJudgedPhoto('tram', {}, { sharpness: 0.95 });
    expect(outline(beach('soft', 0.5), beach('best', 0.9), tram, beach('good', 0.7))).toEqual([
      'tram',
      'best good soft',
    ]);
  });

  it('does not join two unlike photos through one that is like both', () => {
    expect(outline(beach('a', 0.9), beach('b', 0.8, { drift: 0.3 }), beach('c', 0.7, { drift: 0.6 }))).toEqual([
      'a b',
      'c',
    ]);
  });

  it('measures ten minutes from the best shot', () => {
    const late = beach('c', 0.7, {}, 10 * MINUTE + 1);
    expect(outline(beach('a', 0.9), beach('b', 0.8, {}, 10 * MINUTE), late)).toEqual(['a b', 'c']);
  });

  it('puts a shot that is like two sets with the one that it is most like', () => {
    expect(outline(beach('a', 0.9), beach('b', 0.8, { drift: 0.5 }), beach('c', 0.7, { drift: 0.3 }))).toEqual([
      'a',
      'b c',
    ]);
  });

  it.each(['page', 'blank', 'nearBlack', 'blownOut', 'pocket'] as const)('leaves %s frames alone', (content) => {
    expect(outline(beach('a', 0.9, { content }), beach('b', 0.8), beach('c', 0.7, { content }))).toEqual([
      'a',
      'b',
      'c',
    ]);
  });

  it('leaves screenshots alone', () => {
    const screenshots = ['a', 'b'].map((id) => aJudgedPhoto(id, { mediaSubtype: ['screenshot'] }, { scene: 'chat' }));
    expect(outline(...screenshots)).toEqual(['a', 'b']);
  });

  it("never prefers a cloud photo's tiny preview to a photo that could be judged", () => {
    expect(outline(beach('cloud', 0.9, { preview: 'tooSmall' }), beach('local', 0.4))).toEqual(['local cloud']);
  });

  it('lets identical files take part as one shot', () => {
    const same = { contentHash: 'same' };
    expect(outline(beach('b copy', 0.6, same), beach('b', 0.6, same), beach('a', 0.9))).toEqual(['a b=b copy']);
  });
});

describe('bursts', () => {
  const frame = (id: string, scores: FixedScores) => aJudgedPhoto(id, { burstId: 'jump' }, scores);

  it('holds every frame, however the picture changes', () => {
    const frames = [frame('a', { sharpness: 0.5 }), frame('b', { sharpness: 0.9 })];
    expect(outline(...frames)).toEqual(['b a']);
    expect(setsOf(frames)).toMatchObject([{ kind: 'burst' }]);
  });

  it('treats the last frame left of a burst as any other photo', () => {
    expect(setsOf([frame('a', { scene: 'beach' }), beach('b', 0.5)])).toMatchObject([{ kind: 'near' }]);
  });
});

describe('crowds', () => {
  function crowd(count: number, gapMs: number, sceneOf: (i: number) => number) {
    const photos = Array.from({ length: count }, (_, i) =>
      aJudgedPhoto(
        `IMG_${10_000 + i}`,
        { createdAt: NOON + i * gapMs },
        { scene: `scene ${sceneOf(i)}`, sharpness: ((i * 7919) % 1000) / 1000 },
      ),
    );
    let comparisons = 0;
    const sets = setsOf(photos, (a, b) => {
      comparisons++;
      return byPrint(a, b);
    });
    return { sets: sets.length, comparisonsPerPhoto: comparisons / count };
  }

  it('finds retakes that lie far apart among 600 photos of ten minutes', () => {
    expect(crowd(600, 1000, (i) => Math.min(i, 599 - i)).sets).toBe(300);
  });

  it('finds retakes with neighbouring names among thousands of one timestamp, without comparing all with all', () => {
    const { sets, comparisonsPerPhoto } = crowd(6000, 0, (i) => Math.floor(i / 3));
    expect(sets).toBe(2000);
    expect(comparisonsPerPhoto).toBeLessThan(20);
  });

  it('makes a few sets of a time-lapse of 5,000 frames', () => {
    const { sets, comparisonsPerPhoto } = crowd(5000, 1000, () => 0);
    expect(sets).toBeLessThan(10);
    expect(comparisonsPerPhoto).toBeLessThan(3);
  });
});
