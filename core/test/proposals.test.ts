import { describe, expect, it } from 'vitest';
import { aJudgedPhoto, aPhoto, NOON } from '../../test/fakes/photos';
import { decide } from '../src/cleanup/decisions';
import { forgetKeeps } from '../src/cleanup/keeps';
import { proposalsIn } from '../src/cleanup/proposals';
import { beginReview, cancelSweep } from '../src/cleanup/sweepRecords';
import { CATEGORIES } from '../src/model/options';
import { DAY } from '../src/model/time';
import { newSelection } from '../src/selection/opening';
import { readSettings, storedSelections } from '../src/storage/userData';
import { FREE_LIMITS } from '../src/tier/limits';
import { aWorld, itemsOf, proposalsOf, retakes } from './support/world';

const proposed = async (library, setup = {}) => proposalsOf(await aWorld(library).sweep(setup));
const twin = (id, fields = {}) => ({ bytes: id, scores: { scene: id }, ...fields });

describe('look-alikes', () => {
  it.each([
    ['conservative', ['tram4', 'tram5']],
    ['balanced', ['tram3', 'tram4', 'tram5']],
    ['aggressive', ['tram2', 'tram3', 'tram4', 'tram5']],
  ])('lose all but their best few when %s, and copies all but one', async (strictness, ids) => {
    expect(Object.keys(await proposed(retakes('tram', 5), { strictness }))).toEqual(ids);
    expect(
      Object.keys(await proposed(retakes('tram', 5, { burstId: 'x' }), { strictness, categories: ['burst'] })),
    ).toEqual(ids);
    expect(await proposed({ a: {}, b: twin('a') }, { strictness })).toEqual({
      b: { category: 'exact', reason: 'identical', keeperId: 'a' },
    });
  });

  it('keep a favorite beyond the count', async () => {
    const library = retakes('tram', 3);
    library.tram3.isFavorite = true;
    expect(Object.keys(await proposed(library))).toEqual(['tram2']);
  });

  it('keep their best even when all are blurry, and lose a blurry runner-up for that reason', async () => {
    const library = { a: { scores: { sharpness: 0.08 } }, b: { scores: { scene: 'a', sharpness: 0.05 } } };
    expect(await proposed(library, { strictness: 'conservative' })).toEqual({
      b: { category: 'blurry', reason: 'blurry', keeperId: 'a' },
    });
  });

  it('take the copies of an outranked shot with it, for the photo that stays', async () => {
    const library = retakes('tram', 2);
    const outranked = { category: 'near', reason: 'lessSharp', keeperId: 'tram1' };
    expect(await proposed({ ...library, copy: { ...library.tram2, bytes: 'tram2' } })).toEqual({
      tram2: outranked,
      copy: outranked,
    });
  });

  it.each([
    [{ sharpness: 0.6 }, 'lessSharp'],
    [{ sharpness: 0.85, eyesOpen: 0.1 }, 'eyesClosed'],
    [{ framing: 0.3 }, 'worseFraming'],
    [{ exposure: 0.4 }, 'worseExposure'],
    [{ sharpness: 0.79, framing: 0.68 }, 'closeCall'],
  ])('explain %o against the keeper as %s', async (scores, reason) => {
    const library = { a: { scores: { eyesOpen: 1 } }, b: { scores: { scene: 'a', eyesOpen: 1, ...scores } } };
    expect((await proposed(library, { categories: ['near'] })).b.reason).toBe(reason);
  });

  it('come with close calls first in their section', async () => {
    const { review } = await aWorld({ a: {}, b: { scores: { scene: 'a' } }, ...retakes('tram', 2) }).sweep();
    expect(review.sets.map((set) => set.id)).toEqual(['a', 'tram1']);
  });
});

describe('re-saved copies', () => {
  const small = { width: 1280, height: 960, metadataCount: 0 };
  function proposalsFor(original, copies, categories = CATEGORIES) {
    const rules = {
      strictness: 'aggressive',
      categories,
      wantedIds: new Set(),
      formerKeeperIds: new Set(),
      distance: () => 0,
    };
    const proposals = proposalsIn({ kind: 'single', shots: [{ original, copies }] }, rules);
    return [...proposals].map(([{ photo }, { reason, keeperId }]) => [photo.assetId, reason, keeperId]);
  }

  it("never cost the camera's file because a small one is a favorite", () => {
    expect(proposalsFor(aJudgedPhoto('small', { ...small, isFavorite: true }), [aJudgedPhoto('camera')])).toEqual([]);
  });

  it("never cost the camera's file because a small one has gained a place", () => {
    const placed = aJudgedPhoto('small', { ...small, metadataCount: 6 });
    expect(proposalsFor(placed, [aJudgedPhoto('camera')])).toEqual([]);
    expect(proposalsFor(placed, [aJudgedPhoto('enlarged', { hasCameraTime: false, metadataCount: 0 })])).toEqual([
      ['enlarged', 'barerCopy', 'small'],
    ]);
  });

  it("never cost the user's last own file for a link or someone's shared photo", () => {
    const [link, ...own] = ['link', 'b', 'c'].map((id) =>
      aJudgedPhoto(id, { canDelete: id !== 'link' }, { contentHash: 'aa' }),
    );
    expect(proposalsFor(link, own)).toEqual([['c', 'identical', 'b']]);
  });

  it('are still told apart from each other when only exact copies are wanted', () => {
    const copies = ['b', 'c'].map((id) => aJudgedPhoto(id, small, { contentHash: 'aa' }));
    expect(proposalsFor(aJudgedPhoto('a'), copies, ['exact'])).toEqual([['c', 'identical', 'b']]);
    expect(proposalsFor(aJudgedPhoto('a'), copies)).toEqual([
      ['b', 'smallerCopy', 'a'],
      ['c', 'smallerCopy', 'a'],
    ]);
  });
});

describe('a photo judged alone', () => {
  it.each([
    ['conservative', 0.1, 0.2],
    ['balanced', 0.2, 0.3],
    ['aggressive', 0.3, 0.4],
  ])('is blurry or blinking just below the %s thresholds', async (strictness, sharpness, eyesOpen) => {
    const library = {
      level: { scores: { sharpness, eyesOpen } },
      soft: { scores: { sharpness: sharpness - 0.01 } },
      blink: { scores: { eyesOpen: eyesOpen - 0.01 } },
    };
    expect(Object.keys(await proposed(library, { strictness, categories: ['blurry', 'eyes'] }))).toEqual([
      'soft',
      'blink',
    ]);
  });

  it('is listed as blurry rather than failed, unless it is also black', async () => {
    const library = {
      shaken: { scores: { sharpness: 0.05 } },
      black: { scores: { sharpness: 0.05, content: 'nearBlack' } },
    };
    expect(await proposed(library)).toMatchObject({
      shaken: { category: 'blurry' },
      black: { category: 'failed', reason: 'nearBlack' },
    });
    expect(await proposed(library, { categories: ['failed'] })).toMatchObject({ shaken: { category: 'failed' } });
  });

  it('is counted, and never proposed, when its preview is too small or it cannot be analysed', async () => {
    const open = await aWorld({
      sharp: {},
      cloud: { scores: { scene: 'sharp', preview: 'tooSmall', sharpness: 0.01, eyesOpen: 0 } },
      broken: { scores: { cause: 'The file is cut short.', isLasting: true } },
    }).sweep();
    expect(open.sweep.proposedIds).toEqual([]);
    expect(open.review).toMatchObject({
      cloudOnlyIds: ['cloud'],
      skipped: [{ assetId: 'broken', cause: 'The file is cut short.' }],
    });
  });

  it('is offered, unticked, when it is an old screenshot or a large video', async () => {
    const open = await aWorld({
      old: { mediaSubtype: ['screenshot'], scores: { content: 'nearBlack' } },
      recent: { mediaSubtype: ['screenshot'], createdAt: Date.now() },
      clip: { mediaSubtype: ['video'] },
      film: { mediaSubtype: ['video'], byteSize: 9e8 },
      loved: { mediaSubtype: ['video'], isFavorite: true },
    }).sweep();
    expect(open.review.sets.map(({ id, section }) => [id, section])).toEqual([
      ['old', 'screenshots'],
      ['film', 'videos'],
      ['clip', 'videos'],
    ]);
    expect(open.sweep.proposedIds).toEqual([]);
  });
});

describe('what the user wants', () => {
  it('is not proposed again once they kept both of a pair, until they forget that', async () => {
    const world = aWorld({ a: {}, b: twin('a') });
    const open = await world.sweep();
    await cancelSweep(decide(open.sweep, itemsOf(open), 'keep'), world.storage);
    expect((await world.sweep()).sweep.proposedIds).toEqual([]);
    await forgetKeeps(world.storage);
    expect((await world.sweep()).sweep.proposedIds).toEqual(['b']);
  });

  it('is not proposed while a saved selection holds it', async () => {
    const world = aWorld(retakes('tram', 3));
    const selection = {
      ...newSelection({ type: 'album', albumId: 'x' }, await world.picker(), 'best'),
      resultIds: ['tram3'],
    };
    await storedSelections(world.storage).put(selection.id, selection);
    expect((await world.sweep()).sweep.proposedIds).toEqual(['tram2']);
  });
});

describe('the scope', () => {
  it('is the last 15 days on the free tier', async () => {
    const world = aWorld({
      old: { createdAt: Date.now() - 15.01 * DAY },
      recent: { createdAt: Date.now() - 14.99 * DAY },
    });
    await world.sweep({}, FREE_LIMITS);
    expect(world.analyzer.analysed).toEqual(['recent']);
  });

  it('starts on the chosen day', async () => {
    const world = aWorld({ before: { createdAt: NOON - DAY }, onTheDay: { createdAt: NOON } });
    await world.sweep({ scope: 'fromDate', fromDate: '2024-05-10' });
    expect(world.analyzer.analysed).toEqual(['onTheDay']);
  });

  it('is everything before a first sweep, and then what is newer than its listing', async () => {
    const world = aWorld({ a: {} });
    const first = await world.sweep({ scope: 'sinceLast' });
    await beginReview(first, world.storage);
    world.library.photos.set('b', aPhoto('b', { createdAt: first.sweep.listedAt + 1 }));
    world.fixture.b = {};
    await world.cache.clear();
    await world.sweep({ scope: 'sinceLast' });
    expect(world.analyzer.analysed).toEqual(['a', 'b']);
  });

  it('does not move for a cancelled sweep', async () => {
    const world = aWorld(retakes('tram', 2));
    const open = await world.sweep();
    await beginReview(open, world.storage);
    await cancelSweep(open.sweep, world.storage);
    expect((await readSettings(world.storage)).lastSweepAt).toBeNull();
  });
});
