import { expect, it } from '@jest/globals';
import { screen, waitFor, within } from '@testing-library/react-native';
import {
  BEST_OF_BURST,
  chosenIds,
  dialValue,
  longPressAndChoose,
  pickFromAlbum,
  scrollTo,
  storedSelection,
  tileOf,
  turnDialUntil,
  typeSize,
  WORST,
} from '../selection/driver';
import { currentRoute, press } from '../support/renderApp';

it('Burst collapse', async () => {
  await pickFromAlbum();
  await typeSize('10');

  expect(chosenIds()).toHaveLength(10);
  expect(chosenIds().filter((id) => id.startsWith('burst'))).toEqual([BEST_OF_BURST]);
});

it('Size recompute', async () => {
  await pickFromAlbum();
  await typeSize('10');
  const firstTen = chosenIds();

  await turnDialUntil(() => dialValue() === 20);

  expect(firstTen).toHaveLength(10);
  expect(chosenIds()).toHaveLength(20);
  expect(chosenIds()).toEqual(expect.arrayContaining(firstTen));
});

it('Free cap', async () => {
  const { platform } = await pickFromAlbum({ tier: 'free' });
  await typeSize('37');
  await turnDialUntil(() => dialValue() === 40);
  expect(currentRoute()).toBe('Selection');

  await turnDialUntil(() => false);

  expect(dialValue()).toBe(40);
  expect((await storedSelection(platform)).resultIds).toHaveLength(40);
  expect(currentRoute()).toBe('Upgrade');
  expect(await screen.findByRole('button', { name: 'Restore purchases' })).toBeTruthy();
});

it('Pin override', async () => {
  await pickFromAlbum();
  await press(/^Not chosen/, 'switch');
  await scrollTo(WORST);
  await longPressAndChoose(WORST, 'Keep');
  await press(/^Not chosen/, 'switch');

  await press('Whole story', 'radio');

  expect(screen.getByRole('radio', { name: 'Whole story', checked: true })).toBeTruthy();
  expect(chosenIds()).toHaveLength(20);
  expect(chosenIds()).toContain(WORST);
  const badge = within(tileOf(WORST)).getByText('Kept').parent!;
  expect(badge.queryAll(({ props }) => /\blucide-pin\b/.test(props.className))).not.toEqual([]);
});

it('Save album', async () => {
  const { platform } = await pickFromAlbum();
  await typeSize('12');
  const twelve = chosenIds();

  await press('Save as album');
  expect(screen.getByDisplayValue('Lisbon, May 2024')).toBeTruthy();
  await press('Save 12 photos');

  const { albums, photos } = await platform.library.list();
  const album = albums.find(({ name }) => name === 'Lisbon, May 2024')!;
  const inAlbum = photos.filter(({ albumIds }) => albumIds.includes(album.id)).map(({ assetId }) => assetId);
  expect(inAlbum).toHaveLength(12);
  expect(inAlbum.sort()).toEqual(twelve.sort());
  await waitFor(async () => expect((await storedSelection(platform)).savedAlbumId).toBe(album.id));
});
