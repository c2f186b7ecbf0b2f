import { expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { press, renderApp, returnToForeground } from '../support/renderApp';
import { library } from './library';

it('opens Home once access is allowed', async () => {
  await renderApp({ ...library, access: 'undetermined' });
  await press('Allow access');
  expect(await screen.findByText('14 photos')).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Manage selection' })).toBeNull();
});

it('follows access that was granted or taken away in Settings', async () => {
  const { platform } = await renderApp({ ...library, access: 'denied' });
  platform.permission.granted = 'full';
  await returnToForeground();
  expect(await screen.findByRole('button', { name: /^Pick the best/ })).toBeTruthy();

  platform.permission.granted = 'denied';
  await returnToForeground();
  expect(await screen.findByText('No access to your photos')).toBeTruthy();
});

it('offers both ways to widen limited access, and says that albums need it', async () => {
  const { platform } = await renderApp({ photos: library.photos, access: 'limited' });
  await press('Manage selection');
  await press('Open Settings');
  expect(platform.access.manageSelection).toHaveBeenCalledTimes(1);
  expect(platform.access.openSettings).toHaveBeenCalledTimes(1);

  await press(/^Pick the best/);
  expect(await screen.findByText(/Albums need full access/)).toBeTruthy();
});
