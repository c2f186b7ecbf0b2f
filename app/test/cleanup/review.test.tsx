import { expect, it, jest } from '@jest/globals';
import { reviewInProgress } from '@photo-cleaner/core/cleanup/sweepRecords';
import { HOUR } from '@photo-cleaner/core/model/time';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { NOON } from '../../../test/fakes/photos';
import { currentRoute, goToBackground, press } from '../support/renderApp';
import { appWith, blurry, labelOf, retakes, runCleanup, shownAs, tap, tile, underReview } from './steps';

const compare = async (id: string) => fireEvent(await tile(id), 'longPress');

it('toggles a photo with a tap, and counts it in the footer and the bar of space', async () => {
  await underReview({ shaken: blurry(), smeared: blurry({ byteSize: 3e6 }) });
  expect(await labelOf('shaken')).toBe('To delete, Blurry, shaken.jpg');
  expect(screen.getByRole('button', { name: 'Blurry, 5 MB' })).toBeTruthy();

  await tap('shaken');
  expect(within(await tile('shaken')).getByText('Kept')).toBeTruthy();
  expect([screen.getByText('1 photo to delete'), screen.getByText('Frees 3 MB')]).toHaveLength(2);
  expect(screen.getByRole('button', { name: 'Blurry, 3 MB' })).toBeTruthy();
});

it('stores a tap on going to the background, without waiting for a save that hangs', async () => {
  const {
    platform: { storage },
  } = await underReview({ shaken: blurry(), smeared: blurry() });
  const write = jest.spyOn(storage, 'write').mockReturnValueOnce(new Promise(() => {}));
  await tap('shaken');
  await waitFor(() => expect(write).toHaveBeenCalled());
  await tap('smeared');
  goToBackground();
  expect((await reviewInProgress(storage))?.sweep.userKeptIds).toEqual(['shaken', 'smeared']);
});

it('never marks a favorite or a photo that cannot be deleted, and says why', async () => {
  const photos = retakes('tram', 4);
  photos.tram2!.isFavorite = true;
  photos.tram3!.canDelete = false;
  await underReview(photos);
  await tap('tram2');
  await press(/^Delete all, set/);
  expect(shownAs('To delete')).toEqual(['tram1', 'tram4']);
  expect(await labelOf('tram2')).toBe('Favorite, Always kept, tram2.jpg');
  expect(await labelOf('tram3')).toBe("Locked, Can't be deleted from here, tram3.jpg");
});

it('says in the set and on the confirmation that a set would lose every photo', async () => {
  await underReview(retakes('tram', 2));
  expect(screen.queryByText('No photo of this set stays')).toBeNull();
  await tap('tram1');
  expect(screen.getByText('No photo of this set stays')).toBeTruthy();
  await press('Continue');
  expect(screen.getByText('1 set will lose every photo')).toBeTruthy();
});

it('undoes and redoes a tap, a set and a section', async () => {
  await underReview(retakes('tram', 3));
  const states = [shownAs('To delete')];
  for (const choose of [
    () => tap('tram2'),
    () => press(/^Delete all, set/),
    () => press('Keep all, Near-duplicates'),
  ]) {
    await choose();
    states.push(shownAs('To delete'));
  }
  expect(states).toEqual([['tram2', 'tram3'], ['tram3'], ['tram1', 'tram2', 'tram3'], []]);

  for (const [button, step] of [
    ['Undo', 2],
    ['Undo', 1],
    ['Undo', 0],
    ['Redo', 1],
    ['Redo', 2],
  ] as const) {
    await press(button);
    expect(shownAs('To delete')).toEqual(states[step]);
  }
  await tap('tram1');
  expect(screen.getByRole('button', { name: 'Redo', disabled: true })).toBeTruthy();
});

it("deletes a section's proposals, but never the keeper that the user chose", async () => {
  await underReview(retakes('tram', 3));
  await compare('tram3');
  await press('Make keeper');
  await press('Close');
  await tap('tram2');
  await press('Mark proposed, Near-duplicates');
  expect(shownAs('Kept')).toEqual(['tram3']);
});

it('hands the place of keeper on, and leaves the runner-up that stays', async () => {
  await appWith(retakes('tram', 4), { window: 'tablet' });
  await runCleanup('Balanced');
  await press('Make keeper');
  expect(shownAs('Kept')).toEqual(['tram2', 'tram3']);
  await press(/^Frame 4/, 'radio');
  await press('Make keeper');
  expect(shownAs('Kept')).toEqual(['tram2', 'tram4']);
  expect(await labelOf('tram4')).toBe('Kept, Your keeper, tram4.jpg');
});

it('offers a screen reader Compare in place of the long press', async () => {
  await underReview(retakes('tram', 2));
  await fireEvent(await tile('tram2'), 'accessibilityAction', { nativeEvent: { actionName: 'Compare' } });
  expect(await screen.findAllByRole('img', { name: /^tram[12]\.jpg$/ })).toHaveLength(2);
});

it('lists a close call before a newer, clear set', async () => {
  const later = { createdAt: NOON + HOUR };
  await underReview({
    twin1: { scores: { scene: 'twin' } },
    twin2: { scores: { scene: 'twin' } },
    sharp: { ...later, scores: { scene: 'tram', sharpness: 0.9 } },
    soft: { ...later, scores: { scene: 'tram', sharpness: 0.4 } },
  });
  const labels = screen.getAllByLabelText(/^To delete/).map(({ props }) => props.accessibilityLabel);
  expect(labels).toEqual(['To delete, Close call, twin2.jpg', 'To delete, Less sharp, soft.jpg']);
});

it('folds identical copies into one line, which does not hide a set that loses everything', async () => {
  await underReview({ a: {}, a2: { bytes: 'a' }, b: {}, b2: { bytes: 'b' } });
  expect(shownAs('To delete')).toEqual([]);
  await press('2 identical copies, One of each stays');
  expect(shownAs('To delete')).toEqual(['a2', 'b2']);
  await tap('a');
  await press('2 identical copies, 1 set will lose every photo');
  expect(shownAs('To delete')).toEqual([]);
});

it('offers old screenshots and large videos unmarked, and deletes those that the user marks', async () => {
  const { left } = await underReview(
    {
      receipt: { mediaSubtype: ['screenshot'] },
      party: { mediaSubtype: ['video'], fileName: 'party.mov', byteSize: 9e8 },
    },
    { tier: 'computer' },
  );
  expect(screen.getByText('Your library looks tidy.')).toBeTruthy();
  expect(screen.getByText('Nothing to delete')).toBeTruthy();
  expect(screen.queryByTestId('image:party')).toBeNull();

  await press('Kept, party.mov, 900 MB');
  await press('Continue');
  await press('Delete 1 video');
  await screen.findByRole('button', { name: /^History/ });
  expect(left()).toEqual(['receipt']);
});

it('counts and lists the photos that it could not judge', async () => {
  await underReview({
    shaken: blurry(),
    damaged: { scores: { cause: 'The file is damaged.', isLasting: true } },
    faraway: { scores: { preview: 'tooSmall', sharpness: 0.05 } },
  });
  expect(shownAs('To delete')).toEqual(['shaken']);
  await press('1 photo skipped, 1 photo only in the cloud');
  expect(screen.getByText('The file is damaged.')).toBeTruthy();
  expect(await screen.findByText('faraway.jpg')).toBeTruthy();
});

it('goes set by set, back with Undo, and never into the extra lists', async () => {
  await underReview({ ...retakes('tram', 3), shaken: blurry(), receipt: { mediaSubtype: ['screenshot'] } });
  await press('Set by set');
  const answer = (name: string) => fireEvent.press(screen.getByLabelText(name));
  await answer('Keep all');
  expect(screen.getByText('Set 2 of 2')).toBeTruthy();
  await fireEvent.press(screen.getAllByLabelText('Undo')[0]!);
  expect(screen.getByText('Set 1 of 2')).toBeTruthy();

  await answer('Delete 2');
  await answer('Keep');
  expect(screen.getByText('That was the last set')).toBeTruthy();
  await press('Close');
  expect(shownAs('To delete')).toEqual(['tram2', 'tram3']);
});

it('carries on after a restart with the choices made before it', async () => {
  const { platform, restart } = await underReview(retakes('tram', 3));
  await tap('tram3');
  await waitFor(async () => expect((await reviewInProgress(platform.storage))?.sweep.userKeptIds).toEqual(['tram3']));
  await restart();
  await press('Continue review, 1 photo to delete');
  await tile('tram3');
  expect([currentRoute(), shownAs('To delete')]).toEqual(['Review', ['tram2']]);
  expect(platform.analyzer.analysed).toHaveLength(3);
});

it('draws only a screenful of a burst of 5,000', async () => {
  const frames = Array.from({ length: 5000 }, (_, i) => [
    `leap${i}`,
    { burstId: 'leap', createdAt: NOON + i, byteSize: 1e6 + i, scores: { scene: 'leap' } },
  ]);
  await underReview(Object.fromEntries(frames));
  expect(screen.getByText('4,999 photos to delete')).toBeTruthy();
  expect(screen.getAllByTestId(/^image:/).length).toBeLessThan(60);
});
