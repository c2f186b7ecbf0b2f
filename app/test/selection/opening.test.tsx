import { expect, it, jest } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { fakePlatform } from '../support/fakePlatform';
import { currentRoute, navigate, press, renderApp } from '../support/renderApp';
import {
  anAlbum,
  BEST_OF_BURST,
  chooseAlbum,
  chosenIds,
  dial,
  longPressAndChoose,
  pickFromAlbum,
  reopenFromHome,
  shownIds,
  storedSelection,
  typeSize,
} from './driver';

it('carries on from where a cancelled analysis stopped', async () => {
  const platform = fakePlatform(anAlbum());
  const { analyzer } = platform;
  const analyze = analyzer.analyze;
  const cancelled = new Promise<never>((_, reject) => (analyzer.cancel = reject));
  const stalling = jest
    .spyOn(analyzer, 'analyze')
    .mockImplementation((id, look) => (analyzer.analysed.length < 25 ? analyze(id, look) : cancelled));
  await renderApp({ platform });
  await chooseAlbum();
  await waitFor(() => expect(analyzer.analysed).toHaveLength(25));

  await press('Cancel');
  expect(currentRoute()).toBe('Source');
  stalling.mockRestore();
  await press('Next');

  await waitFor(dial);
  expect(analyzer.analysed).toHaveLength(60);
});

it('keeps the size, the mix and the pins over a restart, and analyses nothing again', async () => {
  const { platform, restart } = await pickFromAlbum();
  await typeSize('7');
  await press('Whole story', 'radio');
  await longPressAndChoose(BEST_OF_BURST, 'Cut,');
  await longPressAndChoose('photo-0', 'Keep');
  const before = shownIds();

  await restart();
  await reopenFromHome();

  expect([shownIds(), shownIds('Kept'), shownIds('Cut')]).toEqual([before, ['photo-0'], [BEST_OF_BURST]]);
  expect(screen.getByRole('radio', { name: 'Whole story', checked: true })).toBeTruthy();
  expect(platform.analyzer.analysed).toHaveLength(60);
});

it('drops a photo that is deleted elsewhere, with a note', async () => {
  const { platform } = await pickFromAlbum();
  platform.library.photos.delete(BEST_OF_BURST);
  await act(async () => platform.reportLibraryChange());

  expect(await screen.findByText('1 photo deleted or moved elsewhere was dropped from this selection.')).toBeTruthy();
  expect(chosenIds()).toHaveLength(20);
  expect((await storedSelection(platform)).resultIds).not.toContain(BEST_OF_BURST);
});

it('remembers a photo that limited access hides, and neither shows nor shares it', async () => {
  const { platform, restart } = await pickFromAlbum();
  platform.permission.granted = 'limited';
  platform.library.photos.delete(BEST_OF_BURST);
  await restart();
  await reopenFromHome();
  await press('Share');

  expect(screen.getByText(/^1 photo of this selection can't be reached now/)).toBeTruthy();
  expect(chosenIds()).not.toContain(BEST_OF_BURST);
  expect(platform.share).toHaveBeenCalledWith(chosenIds(), 'Lisbon, May 2024');
  expect((await storedSelection(platform)).resultIds).toContain(BEST_OF_BURST);
});

it('says "No photos here." of an emptied source, and keeps the selection', async () => {
  const { platform } = await pickFromAlbum();
  platform.library.photos.clear();
  await act(async () => platform.reportLibraryChange());

  expect(await screen.findByRole('heading', { name: 'No photos here.' })).toBeTruthy();
  expect((await storedSelection(platform)).resultIds).toHaveLength(20);
});

it('says so when a link leads to a deleted selection', async () => {
  await renderApp(anAlbum());
  await screen.findByRole('button', { name: /^Pick the best/ });
  await navigate('Selection', { selectionId: 'deleted' });
  expect(await screen.findByText('This selection is gone.')).toBeTruthy();
});

it('counts and lists the skipped and the cloud-only photos', async () => {
  await pickFromAlbum({
    scores: { 'photo-3': { cause: 'The file is cut short.', isLasting: true }, 'photo-4': { preview: 'tooSmall' } },
  });
  await press('1 photo skipped, 1 photo only in the cloud');

  for (const text of ['photo-3.jpg', 'The file is cut short.', 'photo-4.jpg'])
    expect(await screen.findByText(text)).toBeTruthy();
});
