import { expect, it } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { press } from '../support/renderApp';
import { anAlbum, BEST_OF_BURST, chosenIds, pickFromAlbum, scrollListOf, shownIds, tileOf } from './driver';

const expectOnStage = (...ids: string[]) =>
  waitFor(() =>
    expect(screen.getAllByRole('img').map(({ props }) => props['aria-label'])).toEqual(ids.map((id) => `${id}.jpg`)),
  );

it('opens a photo full screen, and stays on one that is cut there', async () => {
  await pickFromAlbum();
  const [first, second, third] = chosenIds() as [string, string, string];
  await fireEvent.press(tileOf(first));
  await expectOnStage(first);

  await press('Next photo');
  await press(/^Cut$/);
  await expectOnStage(second);
  await press('Next photo');
  await expectOnStage(third);

  await press('Close');
  expect(shownIds('Cut')).toEqual([second]);
});

it('compares two frames, marks closed eyes, and makes the other frame the keeper', async () => {
  const box = { x: 0.4, y: 0.3, width: 0.2, height: 0.25 };
  const blink = {
    scene: 'leap',
    eyesOpen: 0.05,
    faces: [
      { box, eyesOpen: 0.05 },
      { box: { ...box, x: 0.1 }, eyesOpen: null },
    ],
  };
  await pickFromAlbum({ scores: { ...anAlbum().scores, 'burst-2': blink } });
  await fireEvent.press(tileOf(BEST_OF_BURST));
  await press('Compare');
  await expectOnStage(BEST_OF_BURST, 'burst-0');

  await scrollListOf(screen.getByRole('radio', { name: /^Frame 2,/ }), { x: 600, y: 0 });
  await press('Frame 10, Not chosen, Eyes closed', 'radio');
  expect(await screen.findByRole('button', { name: 'Eyes closed, Face 2, Frame 10' })).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Face 1, Frame 10' })).toBeTruthy();

  await press('Make keeper');
  await expectOnStage('burst-2', BEST_OF_BURST);
  await press('Close');
  expect(chosenIds().filter((id) => id.startsWith('burst'))).toEqual(['burst-2']);
});

it('previews a tapped photo beside the grid on a tablet, and opens it on a second tap', async () => {
  await pickFromAlbum({ window: 'tablet' });
  const last = chosenIds().at(-1)!;
  await fireEvent.press(tileOf(last));
  await expectOnStage(last);
  expect(screen.queryByText('20 of 20')).toBeNull();

  await fireEvent.press(tileOf(last));
  expect(await screen.findByText('20 of 20')).toBeTruthy();
});

it('says why a photo cannot be shown, and shows it on a retry', async () => {
  const { platform } = await pickFromAlbum();
  platform.library.isReachable = false;
  await fireEvent.press(tileOf(BEST_OF_BURST));
  expect(await screen.findByText('The library is out of reach.')).toBeTruthy();

  platform.library.isReachable = true;
  await press('Try again');
  await expectOnStage(BEST_OF_BURST);
});
