import { expect, it } from 'vitest';
import { decide, makeKeeper, markedIds } from '../src/cleanup/decisions';
import { deleteConfirmed } from '../src/cleanup/deleteConfirmed';
import { totalsOf } from '../src/cleanup/reviewSummary';
import { settleInterrupted } from '../src/cleanup/settle';
import { beginReview, cancelSweep, reviewInProgress, sweepHistory } from '../src/cleanup/sweepRecords';
import { moveTo } from '../src/cleanup/sweepStates';
import { bytesText } from '../src/model/amounts';
import { readSettings } from '../src/storage/userData';
import { aWorld, itemsOf, retakes } from './support/world';

async function underReview(library = retakes('tram', 4)) {
  const world = aWorld(library);
  const open = await world.sweep();
  await beginReview(open, world.storage);
  const confirm = (sweep = open.sweep) => deleteConfirmed({ ...open, sweep: moveTo(sweep, 'confirmed') }, world);
  return { world, open, confirm, left: () => [...world.library.photos.keys()] };
}

it('deletes what was confirmed, and records the sweep at the time of its listing', async () => {
  const { world, open, confirm, left } = await underReview();
  const { kind, sweep } = await confirm();
  expect([kind, sweep.state, bytesText(sweep.bytesFreed), left()]).toEqual(['deleted', 'deleted', '6 MB', ['tram1']]);
  expect((await readSettings(world.storage)).lastSweepAt).toBe(open.sweep.listedAt);
  expect(await reviewInProgress(world.storage)).toBeNull();
});

it('does not take the last of a blurry set in the next sweep', async () => {
  const { world, confirm, left } = await underReview({
    a: { scores: { sharpness: 0.08 } },
    b: { scores: { scene: 'a', sharpness: 0.05 } },
  });
  await confirm();
  expect([left(), (await world.sweep()).sweep.proposedIds]).toEqual([['a'], []]);
});

it('deletes nothing that is still under review', async () => {
  const { world, open, left } = await underReview();
  await expect(deleteConfirmed(open, world)).rejects.toThrow('confirmed');
  expect(left()).toHaveLength(4);
});

it('stays confirmed when the system prompt is declined', async () => {
  const { world, confirm } = await underReview();
  world.library.onDelete = () => ({ removed: [], answer: { kind: 'declined' } });
  expect(await confirm()).toMatchObject({ kind: 'declined', sweep: { state: 'confirmed', deleted: [] } });
});

it('keeps a photo that became a favorite during review, and asks again', async () => {
  const { world, confirm, left } = await underReview();
  world.library.change('tram3', { isFavorite: true });
  const outcome = await confirm();
  expect(outcome).toMatchObject({ kind: 'changed', message: expect.stringContaining('1 marked as favorite') });
  expect(left()).toHaveLength(4);
  await confirm(outcome.sweep);
  expect(left()).toEqual(['tram1', 'tram3']);
});

it('keeps a photo that was kept in another cleanup during review', async () => {
  const { world, confirm, left } = await underReview();
  const other = await world.sweep();
  await cancelSweep(decide(other.sweep, [itemsOf(other)[2]], 'keep'), world.storage);
  await confirm((await confirm()).sweep);
  expect(left()).toEqual(['tram1', 'tram3']);
});

it('tells of a part that stayed when its photo went', async () => {
  const { world, confirm } = await underReview();
  world.library.onDelete = (ids) => ({ removed: ids, answer: { kind: 'failed', cause: 'tram2.mov is locked.' } });
  expect(await confirm()).toMatchObject({ kind: 'deleted', problems: ['tram2.mov is locked.'] });
});

it('deletes 20,000 photos at once, with progress and a true count', async () => {
  const shaken = (_, i) => [`p${i}`, { createdAt: i * 1e6, byteSize: i + 1, scores: { sharpness: 0 } }];
  const world = aWorld(Object.fromEntries(Array.from({ length: 20_000 }, shaken)));
  const open = await world.sweep();
  const steps = [];
  const { sweep } = await deleteConfirmed({ ...open, sweep: moveTo(open.sweep, 'confirmed') }, world, (step) =>
    steps.push(step),
  );
  expect([world.library.photos.size, sweep.deleted.length, sweep.bytesFreed]).toEqual([0, 20_000, 200_010_000]);
  expect(steps.at(-1)).toEqual({ done: 20_000, total: 20_000 });
});

it('keeps a copy whose keeper was deleted elsewhere during review', async () => {
  const { world, confirm, left } = await underReview({ a: {}, b: { bytes: 'a' } });
  world.library.photos.delete('a');
  await confirm((await confirm()).sweep);
  expect(left()).toEqual(['b']);
});

it('guards the keeper that the user chose as it does its own', async () => {
  const { world, open, confirm, left } = await underReview();
  const swapped = makeKeeper(open.sweep, open.review.sets[0], itemsOf(open)[2]);
  expect([...markedIds(swapped)].sort()).toEqual(['tram1', 'tram2', 'tram4']);
  world.library.photos.delete('tram3');
  await confirm((await confirm(swapped)).sweep);
  expect(left()).toEqual(['tram1', 'tram2', 'tram4']);
});

it('tells when the user has marked a whole set, and never marks a favorite', async () => {
  const { open } = await underReview({ ...retakes('tram', 2), loved: { isFavorite: true }, copy: { bytes: 'loved' } });
  const marked = markedIds(decide(open.sweep, itemsOf(open), 'delete'));
  expect(marked.has('loved')).toBe(false);
  expect(totalsOf(open.review.sets, marked)).toMatchObject({ count: 3, setsLosingEveryPhoto: 1 });
});

it('says that nothing was removed only when that is true', async () => {
  const { world, confirm } = await underReview();
  world.library.onDelete = () => ({ removed: [], answer: { kind: 'failed', cause: 'No trash.' } });
  const failure = await confirm();
  expect(failure).toMatchObject({
    sweep: { state: 'failed' },
    message: "Couldn't delete photos. Nothing was removed.",
    cause: 'No trash.',
  });
  world.library.onDelete = (ids) => ({ removed: ids.slice(1), answer: { kind: 'done' } });
  expect(await confirm(failure.sweep)).toMatchObject({
    kind: 'failed',
    message: "Deleted 2 photos, but couldn't delete 1 other.",
  });
});

it('deletes nothing when it cannot first record what it is about to do', async () => {
  const { world, confirm, left } = await underReview();
  world.storage.write = () => Promise.reject(new Error('The disk is full.'));
  expect(await confirm()).toMatchObject({ kind: 'failed', cause: 'The disk is full.' });
  expect(left()).toHaveLength(4);
});

it('puts the keeper in the albums that the deleted photo was in', async () => {
  const library = retakes('tram', 2);
  library.tram2.albumIds = ['family'];
  const { world, confirm } = await underReview(library);
  await confirm();
  expect(world.library.photos.get('tram1').albumIds).toEqual(['family']);
});

it('settles at the next start a deletion whose result it could not see', async () => {
  const { world, confirm } = await underReview();
  world.library.onDelete = (ids) => {
    world.library.isReachable = false;
    return { removed: ids.slice(0, 2), answer: { kind: 'done' } };
  };
  expect((await confirm()).message).toContain("Couldn't check");
  await expect(settleInterrupted(world)).rejects.toThrow('out of reach');
  world.library.isReachable = true;
  expect(await settleInterrupted(world)).toEqual(['Your last cleanup was interrupted. It had deleted 2 of 3 photos.']);
  expect(await sweepHistory(world.storage)).toMatchObject([{ bytesFreed: 4e6 }]);
  expect([...markedIds((await reviewInProgress(world.storage)).sweep)]).toEqual(['tram4']);
});
