import { expect, it, jest } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { press } from '../support/renderApp';
import { chosenIds, pickFromAlbum, storedSelection } from './driver';

const DISK_FULL = new Error('The disk is full.');

it('keeps the typed name when saving fails, and saves on a retry', async () => {
  const { platform } = await pickFromAlbum();
  jest.spyOn(platform.library, 'createAlbum').mockRejectedValueOnce(DISK_FULL);
  await press('Save as album');
  await fireEvent.changeText(screen.getByLabelText('Album name'), ' For the wall ');
  await press('Save 20 photos');
  expect(await screen.findByText(DISK_FULL.message)).toBeTruthy();
  expect((await storedSelection(platform)).savedAlbumId).toBeNull();

  await press('Try again');
  expect(platform.library.albums.map(({ name }) => name)).toEqual(['Holiday', 'For the wall']);
});

it('saves no album without a name', async () => {
  const { platform } = await pickFromAlbum();
  await press('Save as album');
  await fireEvent.changeText(screen.getByLabelText('Album name'), '  ');
  await fireEvent(screen.getByLabelText('Album name'), 'submitEditing');

  expect(screen.getByText('Give the album a name.')).toBeTruthy();
  expect(platform.library.albums).toHaveLength(1);
});

it('marks exactly the picks as favorites, on a retry where it first fails', async () => {
  const { platform } = await pickFromAlbum();
  jest.spyOn(platform.library, 'markFavorites').mockRejectedValueOnce(DISK_FULL);
  await press('Mark favorites');
  expect(await screen.findByText("Couldn't mark the favorites")).toBeTruthy();

  await press('Try again');
  const favorites = [...platform.library.photos.values()].filter((photo) => photo.isFavorite);
  expect(favorites.map(({ assetId }) => assetId).sort()).toEqual(chosenIds().sort());
  expect(screen.queryByText(DISK_FULL.message)).toBeNull();
});

it('shares the picks in capture order, on a retry where it first fails', async () => {
  const { platform } = await pickFromAlbum();
  platform.share.mockRejectedValueOnce(DISK_FULL);
  await press('Share');
  expect(await screen.findByText("Couldn't share the photos")).toBeTruthy();

  await press('Try again');
  expect(platform.share).toHaveBeenNthCalledWith(2, chosenIds(), 'Lisbon, May 2024');
});
