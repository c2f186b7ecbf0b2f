import { expect, it, jest } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { aPhoto } from '../../../test/fakes/photos';
import { fakePlatform } from '../support/fakePlatform';
import { press, renderApp } from '../support/renderApp';

it('Grant permission', async () => {
  const photos = [aPhoto('a'), aPhoto('b')];
  const platform = fakePlatform({ photos, access: 'undetermined' });
  const list = jest.spyOn(platform.library, 'list');
  platform.permission.answer = 'denied';
  // A waiting share is the one thing that starts an analysis without a tap.
  platform.receiveShare(photos);
  await renderApp({ platform });
  expect(screen.getByText(/never leave this device/)).toBeTruthy();

  await press('Allow access');

  expect(await screen.findByRole('heading', { name: 'No access to your photos' })).toBeTruthy();
  await press('Open Settings');
  expect(platform.access.openSettings).toHaveBeenCalledTimes(1);
  expect(screen.getAllByRole('button')).toHaveLength(1);
  expect(list).not.toHaveBeenCalled();
  expect(platform.analyzer.analysed).toEqual([]);
});
