// Plays a user, other apps and the system against core, and keeps its own account of what the user was shown.
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { decide, markedIds } from '../../src/cleanup/decisions';
import { deleteConfirmed } from '../../src/cleanup/deleteConfirmed';
import { setsLeft, totalsOf } from '../../src/cleanup/reviewSummary';
import { settleInterrupted } from '../../src/cleanup/settle';
import { beginReview, cancelSweep, reviewInProgress, saveSweep, sweepHistory } from '../../src/cleanup/sweepRecords';
import { moveTo } from '../../src/cleanup/sweepStates';
import { anyLibrary, anySetup, SEED } from './anyLibrary';
import { aWorld, itemsOf } from './world';

const STEPS = [
  'sweep',
  'toggle',
  'toggle',
  'favorite',
  'edit',
  'deleteElsewhere',
  'back',
  'cancel',
  'restart',
  'skipConfirming',
];
const ANSWERS = ['accept', 'accept', 'decline', 'fail', 'claimSuccess', 'crash'];

function aPlay(library, setup, seen) {
  const world = aWorld(library);
  const { photos } = world.library;
  const removed = new Map();
  let open = null;
  let marked = new Set();
  let edited = new Set();

  const sorted = (ids) => [...ids].sort();
  const aPhotoId = (n) => {
    const ids = open?.review.sets.length ? itemsOf(open).map((item) => item.assetId) : Object.keys(library);
    return ids[n % ids.length];
  };

  function checkRequest(ids) {
    assert.deepEqual(sorted(ids), sorted(marked), 'just the confirmed photos go');
    for (const id of ids) {
      assert.equal(photos.get(id)?.isFavorite, false, 'no favorite goes');
      assert.ok(!edited.has(id), 'no photo goes that changed after it was shown');
      const set = open.review.sets.find(({ items }) => items.some((item) => item.assetId === id));
      const shownAsKept = set.items.filter(({ assetId }) => !marked.has(assetId) && !removed.has(assetId));
      const isStillKept = ({ assetId }) => photos.has(assetId) && !edited.has(assetId);
      assert.ok(shownAsKept.length === 0 || shownAsKept.some(isStillKept), 'a set keeps a photo');
    }
  }

  async function pressDelete(answer, n) {
    let fault;
    const before = removed.size;
    const crashed = new Promise((crash) => {
      world.library.delete = async (ids) => {
        try {
          checkRequest(ids);
        } catch (error) {
          fault = error;
        }
        const count = { accept: ids.length, decline: 0 }[answer] ?? n % (ids.length + 1);
        for (const id of ids.slice(0, count)) {
          removed.set(id, photos.get(id)?.byteSize);
          photos.delete(id);
          marked.delete(id);
        }
        if (answer === 'crash') await new Promise(() => crash({ kind: 'crashed' }));
        if (answer === 'fail') throw new Error('The system failed.');
        return { kind: answer === 'decline' ? 'declined' : 'done' };
      };
    });
    const outcome = await Promise.race([deleteConfirmed(open, world), crashed]);
    if (fault) throw fault;
    seen[outcome.kind] = (seen[outcome.kind] ?? 0) + 1;
    if (outcome.kind === 'crashed') return steps.restart();

    const went = removed.size - before;
    if (outcome.kind === 'failed')
      assert.match(outcome.message, went ? new RegExp(`^Deleted ${went} `) : /Nothing was removed/);
    if (outcome.kind === 'deleted') assert.equal(marked.size, 0, 'success means that all went');
    if (outcome.kind === 'changed') marked = new Set([...marked].filter((id) => markedIds(outcome.sweep).has(id)));
    open = outcome.kind === 'deleted' ? null : { ...open, sweep: outcome.sweep };
  }

  const steps = {
    async sweep() {
      await steps.cancel();
      open = await world.sweep(setup);
      await beginReview(open, world.storage);
      [marked, edited] = [new Set(open.sweep.proposedIds), new Set()];
      assert.equal(totalsOf(open.review.sets, marked).setsLosingEveryPhoto, 0, 'only the user marks a whole set');
      assert.ok(
        [...marked].every((id) => !photos.get(id).isFavorite),
        'no favorite is proposed',
      );
    },
    async toggle(n) {
      const item =
        open &&
        setsLeft(open.review, open.sweep.deleted)
          .flatMap(({ items }) => items)
          .find(({ assetId }) => assetId === aPhotoId(n));
      if (!item || open.sweep.sparedIds.includes(item.assetId)) return;
      const verdict = marked.has(item.assetId) ? 'keep' : 'delete';
      if (open.sweep.state === 'reviewing' && !item.lock) marked[verdict === 'keep' ? 'delete' : 'add'](item.assetId);
      open = { ...open, sweep: decide(open.sweep, [item], verdict) };
      await saveSweep(open.sweep, world.storage);
    },
    favorite: (n) => world.library.change(aPhotoId(n), { isFavorite: true }),
    edit(n) {
      edited.add(aPhotoId(n));
      world.library.change(aPhotoId(n), { modifiedAt: photos.get(aPhotoId(n))?.modifiedAt + 1 });
    },
    deleteElsewhere: (n) => photos.delete(aPhotoId(n)),
    back: () => (open &&= { ...open, sweep: moveTo(open.sweep, 'reviewing') }),
    async cancel() {
      if (open) await cancelSweep(open.sweep, world.storage);
      open = null;
    },
    async restart() {
      await settleInterrupted(world);
      open = await reviewInProgress(world.storage);
    },
    async skipConfirming(n) {
      if (open?.sweep.state === 'reviewing') await assert.rejects(pressDelete('accept', n), /only once/);
    },
  };

  return {
    async take(step, n) {
      if (step in steps) await steps[step](n);
      else if (open) {
        open = { ...open, sweep: moveTo(open.sweep, 'confirmed') };
        await pressDelete(step, n);
      }
      if (open)
        assert.deepEqual(sorted(markedIds(open.sweep)), sorted(marked), 'the marks are what the user made them');
    },
    async end() {
      const history = await sweepHistory(world.storage);
      const sum = (numbers) => [...numbers].reduce((a, b) => a + b, 0);
      assert.deepEqual(
        sorted(history.flatMap(({ deleted }) => deleted.map(({ assetId }) => assetId))),
        sorted(removed.keys()),
      );
      assert.equal(sum(history.map(({ bytesFreed }) => bytesFreed)), sum(removed.values()));
    },
  };
}

/** Rejects at the first broken promise. Gives how often each outcome of a delete was met. */
export async function playSweeps(count) {
  const seen = {};
  const libraries = fc.sample(fc.tuple(anyLibrary, anySetup), { seed: SEED, numRuns: 500 });
  const anySteps = fc.array(fc.tuple(fc.constantFrom(...STEPS, ...ANSWERS), fc.nat(99)), {
    minLength: 4,
    maxLength: 14,
  });
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...libraries), anySteps, async ([library, setup], sequence) => {
      const play = aPlay(library, setup, seen);
      for (const [step, n] of [['sweep', 0], ...sequence]) await play.take(step, n);
      await play.end();
    }),
    { seed: SEED, numRuns: count, endOnFailure: true },
  );
  return seen;
}
