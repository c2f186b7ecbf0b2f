import { describe, expect, it } from 'vitest';
import { LISBON, NOON } from '../../test/fakes/photos';
import { DAY, HOUR, MINUTE } from '../src/model/time';
import { editSelection } from '../src/selection/edits';
import { newSelection, photosOf, reopenSelection } from '../src/selection/opening';
import { whyLeftOut, whyPicked } from '../src/selection/pickReasons';
import { FREE_LIMITS, NO_LIMITS } from '../src/tier/limits';
import { atOnce } from '../src/work/slices';
import { aWorld, retakes } from './support/world';

const choose = (size, more = {}) => ({
  size,
  mix: 'best' as const,
  diversity: null,
  pinnedIn: [],
  pinnedOut: [],
  ...more,
});
const many = (count, sketch: (i: number) => object = () => ({})) =>
  Object.fromEntries(Array.from({ length: count }, (_, i) => [`p${i}`, sketch(i)]));
const SOURCE = { type: 'album', albumId: 'trip' } as const;

describe('the order', () => {
  it('takes the best of each set, then runners-up, then screenshots, pages and failed photos, then copies', async () => {
    const picker = await aWorld({
      ...retakes('tram', 2),
      soft: { scores: { sharpness: 0.35 } },
      'soft copy': { bytes: 'soft', scores: { scene: 'soft', sharpness: 0.35 } },
      screenshot: { mediaSubtype: ['screenshot'], scores: { sharpness: 1 } },
      receipt: { scores: { content: 'page', sharpness: 0.99 } },
      dark: { scores: { content: 'nearBlack' } },
    }).picker();
    for (const mix of ['best', 'balanced', 'story']) {
      const order = new Set([1, 2, 3, 4, 5, 6, 7].flatMap((size) => picker.pick(choose(size, { mix }))));
      expect([...order]).toEqual(['tram1', 'soft', 'tram2', 'screenshot', 'receipt', 'dark', 'soft copy']);
    }
  });

  it('trades a little quality for something new under Balanced, as far as the slider says', async () => {
    const picker = await aWorld({
      beach: { scores: { sharpness: 1 } },
      beachLater: { createdAt: NOON + HOUR, scores: { scene: 'beach', drift: 0.3, sharpness: 0.95 } },
      castle: { createdAt: NOON + 2 * HOUR, scores: { sharpness: 0.6 } },
    }).picker();
    expect(picker.pick(choose(2))).toEqual(['beach', 'beachLater']);
    expect(picker.pick(choose(2, { mix: 'balanced' }))).toEqual(['beach', 'castle']);
    expect(picker.pick(choose(2, { mix: 'balanced', diversity: 10 }))).toEqual(['beach', 'beachLater']);
    const reasons = ['beach', 'castle'].map((id) => whyPicked(picker.find(id), choose(2, { mix: 'balanced' })));
    expect(reasons).toEqual(['Best of its moment', 'Adds variety']);
    expect(picker.pick(choose(2, { diversity: 100 }))).toEqual(['beach', 'castle']);
  });

  it('is the same before and after warming up', async () => {
    const world = aWorld(
      many(60, (i) => ({
        createdAt: NOON + i * HOUR,
        scores: { scene: `s${i % 7}`, drift: i / 100, sharpness: 0.4 + (i % 11) / 20 },
      })),
    );
    const [cold, warm] = [await world.picker(), await world.picker()];
    atOnce(warm.warmUp());
    expect(warm.pick(choose(25, { diversity: 70 }))).toEqual(cold.pick(choose(25, { diversity: 70 })));
  });

  it('starts a new moment of a story after two hours or one kilometre', async () => {
    const at = (minutes, sharpness, north = 0) => ({
      createdAt: NOON + minutes * MINUTE,
      location: { ...LISBON, lat: LISBON.lat + north },
      scores: { sharpness },
    });
    const picker = await aWorld({
      a: at(0, 0.9),
      b: at(119, 1, 0.008),
      later: at(239, 0.5, 0.008),
      moved: at(240, 0.4, 0.018),
    }).picker();
    expect(picker.pick(choose(3, { mix: 'story' }))).toEqual(['b', 'later', 'moved']);
  });

  it('spreads a short story over the whole trip and its places', async () => {
    const days = many(20, (i) => ({
      createdAt: NOON + i * DAY,
      location: i === 3 ? { lat: 41.15, lon: -8.61 } : LISBON,
      scores: { sharpness: 1 - i / 40 },
    }));
    const picked = (await aWorld(days).picker()).pick(choose(4, { mix: 'story' }));
    expect(picked).toEqual(['p0', 'p3', expect.stringMatching(/^p(9|10)$/), 'p19']);
  });
});

describe('pins', () => {
  const library = {
    ...retakes('tram', 3),
    castle: { scores: { sharpness: 0.6 } },
    dinner: { scores: { sharpness: 0.4 } },
  };

  it('swap a kept look-alike in, and bring none in for a cut photo', async () => {
    const picker = await aWorld(library).picker();
    expect(picker.pick(choose(2, { pinnedIn: ['tram3'] }))).toEqual(['tram3', 'castle']);
    expect(picker.pick(choose(2, { pinnedOut: ['tram1'] }))).toEqual(['castle', 'dinner']);
  });

  it('raise the size, and say so, when they outnumber it', async () => {
    const picker = await aWorld(library).picker();
    const one = { ...newSelection(SOURCE, picker, 'best'), size: 1, pinnedIn: ['castle'] };
    expect(editSelection(one, { kind: 'keep', assetId: 'dinner' }, picker, NO_LIMITS)).toMatchObject({
      selection: { size: 2, resultIds: ['castle', 'dinner'] },
      wasSizeRaised: true,
    });
  });

  it('come with reasons that are true of the photo', async () => {
    const picker = await aWorld(library).picker();
    expect(whyPicked(picker.find('tram1'), choose(2))).toBe('Best of 3: sharper');
    expect(whyLeftOut(picker.find('tram2'), choose(2))).toBe('Less sharp');
    expect(whyLeftOut(picker.find('tram1'), choose(2, { pinnedIn: ['tram2'] }))).toBe('You chose a look-alike');
  });
});

describe('the free tier', () => {
  it('stops the size and the pins at 40', async () => {
    const picker = await aWorld(many(50)).picker();
    const turned = editSelection(newSelection(SOURCE, picker, 'best'), { kind: 'size', size: 45 }, picker, FREE_LIMITS);
    expect(turned).toMatchObject({ selection: { size: 40 }, needsPro: true });
    const pinned = { ...turned.selection, pinnedIn: Object.keys(many(40)) };
    expect(editSelection(pinned, { kind: 'keep', assetId: 'p49' }, picker, FREE_LIMITS)).toMatchObject({
      selection: pinned,
      needsPro: true,
    });
  });

  it('leaves whole a selection that was saved under Pro', async () => {
    const picker = await aWorld(many(50)).picker();
    const saved = { ...newSelection(SOURCE, picker, 'best'), size: 48 };
    const { selection, needsPro } = editSelection(saved, { kind: 'mix', mix: 'story' }, picker, FREE_LIMITS);
    expect([selection.resultIds.length, needsPro]).toEqual([48, false]);
  });
});

describe('a saved selection', () => {
  async function reopenedWithout(ids, hasFullAccess, isReachable = true) {
    const world = aWorld(many(3));
    const saved = newSelection(SOURCE, await world.picker(), 'best');
    for (const id of ids) world.library.photos.delete(id);
    const picker = await world.picker();
    world.library.isReachable = isReachable;
    return reopenSelection(saved, picker, {
      library: world.library,
      sourcePhotos: [...world.library.photos.values()],
      hasFullAccess,
    });
  }

  it('drops a photo that was deleted elsewhere', async () => {
    expect(await reopenedWithout(['p1'], true)).toMatchObject({
      selection: { resultIds: ['p0', 'p2'] },
      droppedCount: 1,
    });
  });

  it('holds on to photos that narrowed access or an unplugged drive hides', async () => {
    for (const { selection } of [
      await reopenedWithout(['p1'], false),
      await reopenedWithout(['p1'], true, false),
      await reopenedWithout(['p0', 'p1', 'p2'], true),
    ]) {
      expect(selection.resultIds.sort()).toEqual(['p0', 'p1', 'p2']);
    }
  });
});

it('takes a date range by the local date, with both end days', async () => {
  const at = (utc, utcOffset) => ({ createdAt: Date.parse(utc), utcOffset });
  const { library } = aWorld({
    firstMorning: at('2024-04-13T12:00Z', 720),
    lastNight: at('2024-04-16T06:59Z', -420),
    before: at('2024-04-14T06:59Z', -420),
    after: at('2024-04-15T12:00Z', 720),
  });
  const photos = await photosOf(
    { type: 'range', from: '2024-04-14', to: '2024-04-15' },
    library,
    async () => (await library.list()).photos,
  );
  expect(photos.map((photo) => photo.assetId)).toEqual(['firstMorning', 'lastNight']);
});
