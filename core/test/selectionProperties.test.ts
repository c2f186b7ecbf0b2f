import fc from 'fast-check';
import { expect, it } from 'vitest';
import { MIXES } from '../src/model/options';
import { anyLibrary, anyShuffledPair, SEED } from './support/anyLibrary';
import { aWorld } from './support/world';

const NO_PINS = { pinnedIn: [], pinnedOut: [] };
const anyOrder = fc.record({
  mix: fc.constantFrom(...MIXES),
  diversity: fc.option(fc.integer({ min: 0, max: 100 }), { freq: 2 }),
});
const anyPins = fc.infiniteStream(fc.constantFrom('none', 'none', 'none', 'none', 'in', 'out'));

const forAnySelection = (check) =>
  fc.assert(
    fc.asyncProperty(anyLibrary, anyOrder, anyPins, async (library, order, pins) => {
      const ids = Object.keys(library);
      const pinOf = new Map(ids.map((id) => [id, pins.next().value]));
      const [pinnedIn, pinnedOut] = ['in', 'out'].map((pin) => ids.filter((id) => pinOf.get(id) === pin));
      const picker = await aWorld(library).picker();
      for (let size = 1; size <= ids.length; size++) check(picker, { ...order, size, pinnedIn, pinnedOut }, ids);
    }),
    { seed: SEED, numRuns: 200 },
  );

it('only adds photos as the size grows', () =>
  forAnySelection((picker, choice) => {
    expect(picker.pick({ ...choice, size: choice.size + 1 })).toEqual(expect.arrayContaining(picker.pick(choice)));
  }));

it('lets pins win, and gives the size asked for while there are photos', () =>
  forAnySelection((picker, choice, ids) => {
    const picked = picker.pick(choice);
    expect(picked).toEqual(expect.arrayContaining(choice.pinnedIn));
    expect(picked.filter((id) => choice.pinnedOut.includes(id))).toEqual([]);
    expect(new Set(picked).size).toBe(picked.length);
    expect(picked).toHaveLength(
      Math.min(Math.max(choice.size, choice.pinnedIn.length), ids.length - choice.pinnedOut.length),
    );
  }));

it('moves at most one other photo for one more pin', () =>
  forAnySelection((picker, { pinnedOut: [id], ...choice }) => {
    if (!id) return;
    const before = picker.pick({ ...choice, pinnedOut: [] });
    for (const pins of [{ pinnedIn: [...choice.pinnedIn, id], pinnedOut: [] }, { pinnedOut: [id] }]) {
      const after = picker.pick({ ...choice, ...pins });
      const moved = [...before, ...after].filter(
        (other) => other !== id && before.includes(other) !== after.includes(other),
      );
      expect(moved.length).toBeLessThanOrEqual(1);
    }
  }));

it('picks the same photos in whatever order the library is listed', () =>
  fc.assert(
    fc.asyncProperty(anyShuffledPair, anyOrder, fc.integer({ min: 1, max: 12 }), async (pair, order, size) => {
      const [first, second] = await Promise.all(pair.map((library) => aWorld(library).picker()));
      expect(second.pick({ ...order, ...NO_PINS, size })).toEqual(first.pick({ ...order, ...NO_PINS, size }));
    }),
    { seed: SEED, numRuns: 300 },
  ));
