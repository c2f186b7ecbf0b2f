import { expect, it } from '@jest/globals';
import { HOUR } from '@photo-cleaner/core/model/time';
import { storedSelections } from '@photo-cleaner/core/storage/userData';
import { screen } from '@testing-library/react-native';
import { aPhoto, NOON } from '../../../test/fakes/photos';
import { fakePlatform } from '../support/fakePlatform';
import { currentRoute, renderApp } from '../support/renderApp';

it('Share entry', async () => {
  const photos = Array.from({ length: 30 }, (_, i) => aPhoto(`p${i + 10}`, { createdAt: NOON + i * HOUR }));
  const shared = photos.slice(5, 13);
  const assetIds = shared.map((photo) => photo.assetId);
  const platform = fakePlatform({ photos });
  platform.receiveShare(shared);

  await renderApp({ platform });

  expect(await screen.findByRole('button', { name: 'Save as album' })).toBeTruthy();
  expect(currentRoute()).toBe('Selection');
  for (const id of assetIds) expect(await screen.findAllByTestId(`image:${id}`)).not.toHaveLength(0);
  expect([...platform.analyzer.analysed].sort()).toEqual(assetIds);
  expect(await storedSelections(platform.storage).all()).toMatchObject([
    { source: { type: 'shared', assetIds }, size: 8 },
  ]);
});
