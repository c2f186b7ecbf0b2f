import { expect, it, jest } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { toast } from 'burnt';
import type { FakeLibrary } from '../../../test/fakes/fakeLibrary';
import { currentRoute, goBack, press } from '../support/renderApp';
import { labelOf, retakes, runCleanup, shownAs, storedStates, tap, tile, underReview } from './steps';

async function atConfirmation(...[photos = retakes('tram', 4), options]: Partial<Parameters<typeof underReview>>) {
  const app = await underReview(photos, options);
  await press('Continue');
  return app;
}

const atHomeAfterSweep = () => screen.findByRole('button', { name: /^Clean up, Last sweep/ });

/** The next deletion takes its first photo, and the rest once the returned function is called. */
function stallDeletion(library: FakeLibrary) {
  const remove = library.delete;
  let finish = () => {};
  jest.spyOn(library, 'delete').mockImplementationOnce(async (ids, onProgress) => {
    await remove(ids.slice(0, 1));
    onProgress?.({ done: 1, total: ids.length });
    await new Promise<void>((resolve) => (finish = resolve));
    return remove(ids);
  });
  return () => act(async () => finish());
}

it('deletes, tells the result on Home, and lists in History what went', async () => {
  const { left } = await atConfirmation();
  expect(screen.getAllByTestId(/^image:/).map(({ props }) => props.testID)).toEqual([
    'image:tram2',
    'image:tram3',
    'image:tram4',
  ]);
  await press('Delete 3 photos');
  await atHomeAfterSweep();
  expect(left()).toEqual(['tram1']);
  expect(toast).toHaveBeenLastCalledWith(expect.objectContaining({ title: 'Deleted 3 photos' }));
  expect(screen.queryByText('Continue review')).toBeNull();

  await press(/^History/);
  expect(screen.getByText(/open Recently Deleted/)).toBeTruthy();
  await press(/3 photos, 6 MB\. Recoverable until/);
  expect(screen.getAllByText(/^tram[234]\.jpg$/)).toHaveLength(3);
});

it.each([
  ['pro', [/Recently Deleted for 30 days/, /Shared Library are deleted for everyone/], /trash/],
  ['computer', [/system trash/], /Recently Deleted|iCloud/],
] as const)('gives the reminder that is true for the platform: %s', async (tier, told, untold) => {
  await atConfirmation(undefined, { tier });
  for (const reminder of told) expect(screen.getByText(reminder)).toBeTruthy();
  expect(screen.queryByText(untold)).toBeNull();
});

it('says "about" where a size is an estimate', async () => {
  await atConfirmation(retakes('tram', 2, { isByteSizeEstimated: true }));
  expect(screen.getByText('Frees about 2 MB')).toBeTruthy();
});

it('lets a photo still be kept from the confirmation', async () => {
  const { left } = await atConfirmation();
  await press(/^View, tram3/);
  await press('Keep this');
  await press('Close');
  await press('Delete 2 photos');
  await atHomeAfterSweep();
  expect(left()).toEqual(['tram1', 'tram3']);
});

it('does not take a double tap on Continue for approval', async () => {
  await underReview(retakes('tram', 4));
  jest.useFakeTimers();
  await fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  await act(async () => jest.advanceTimersByTime(300));
  const enabled = screen.queryByRole('button', { name: 'Delete 3 photos', disabled: false });
  jest.useRealTimers();
  expect([currentRoute(), enabled]).toEqual(['Confirmation', null]);
});

it('deletes once on a double tap, shows progress, and takes no choices meanwhile', async () => {
  const { library, left } = await atConfirmation();
  const finish = stallDeletion(library);
  const button = await screen.findByRole('button', { name: 'Delete 3 photos', disabled: false });
  // Both taps land before the screen is drawn again.
  await act(async () => [1, 2].forEach(() => button.props.onClick({})));
  expect(await screen.findByText('Deleting… 1 of 3')).toBeTruthy();

  await goBack();
  expect([currentRoute(), shownAs('To delete')]).toEqual(['Review', []]);
  await finish();
  await screen.findByText('No review in progress');
  expect(library.delete).toHaveBeenCalledTimes(1);
  expect(left()).toEqual(['tram1']);
});

it('asks again when a photo became a favorite during review, and locks that photo', async () => {
  const { library, left } = await atConfirmation();
  library.change('tram3', { isFavorite: true });
  await press('Delete 3 photos');
  await screen.findByText(/1 marked as favorite/);
  expect(screen.getByRole('heading', { name: 'Delete 2 photos?' })).toBeTruthy();
  expect(left()).toHaveLength(4);

  await goBack();
  await tap('tram3');
  expect(await labelOf('tram3')).toBe('Spared, Your library changed, tram3.jpg');
});

it('tells why a deletion failed and what went, and finishes on a retry', async () => {
  const { library, left } = await atConfirmation();
  const { onDelete } = library;
  library.onDelete = () => ({ removed: [], answer: { kind: 'failed', cause: 'No trash.' } });
  await press('Delete 3 photos');
  await screen.findByText("Couldn't delete photos. Nothing was removed.");
  expect(screen.getByText('No trash.')).toBeTruthy();

  library.onDelete = (ids) => ({ removed: ids.slice(1), answer: { kind: 'failed', cause: 'In use.' } });
  await press(/^Try again/);
  await screen.findByText("Deleted 2 photos, but couldn't delete 1 other.");
  await goBack();
  await tile('tram2');
  expect([shownAs('Kept'), shownAs('To delete')]).toEqual([['tram1'], ['tram2']]);

  library.onDelete = onDelete;
  await press('Continue');
  await press('Delete 1 photo');
  await atHomeAfterSweep();
  expect(left()).toEqual(['tram1']);
});

it('deletes nothing while a choice could not be saved', async () => {
  const { platform, left } = await underReview(retakes('tram', 4));
  jest.spyOn(platform.storage, 'write').mockRejectedValue(new Error('The disk is full.'));
  await tap('tram2');
  await screen.findByText("Couldn't save your last change");
  await press('Continue');
  await press('Delete 2 photos');
  await screen.findByText("Couldn't delete photos. Nothing was removed.");
  expect(left()).toHaveLength(4);
});

it('records a sweep in which everything was kept, and proposes none of it again', async () => {
  const { platform, library } = await underReview(retakes('tram', 3));
  const remove = jest.spyOn(library, 'delete');
  await press('Keep all, Near-duplicates');
  await press('Continue');
  await press('Finish');
  await atHomeAfterSweep();
  expect(remove).not.toHaveBeenCalled();
  expect(await storedStates(platform)).toEqual(['deleted']);

  await runCleanup('Aggressive');
  expect(screen.getByText('Your library looks tidy.')).toBeTruthy();
});

it('discards a confirmed cleanup without counting it as a sweep', async () => {
  const { platform, left } = await atConfirmation();
  await press('Discard');
  await press('Discard cleanup');
  await screen.findByRole('button', { name: 'Clean up, No sweep yet' });
  await waitFor(async () => expect(await storedStates(platform)).toEqual(['cancelled']));
  expect(left()).toHaveLength(4);
});

it('starts without the library after a crash in mid-deletion, and tells what went once it is back', async () => {
  const { library, restart } = await atConfirmation();
  stallDeletion(library);
  await press('Delete 3 photos');
  await screen.findByText('Deleting… 1 of 3');

  library.isReachable = false;
  await restart();
  await screen.findByText(/^Couldn't check which photos were deleted/);

  library.isReachable = true;
  await restart();
  await screen.findByText('Your last cleanup was interrupted. It had deleted 1 of 3 photos.');
  await press('Continue review, 2 photos to delete');
  await tile('tram3');
  expect([shownAs('Kept'), shownAs('To delete')]).toEqual([['tram1'], ['tram3', 'tram4']]);
});
