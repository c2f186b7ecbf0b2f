import { expect, it, jest } from '@jest/globals';
import { wantedIds } from '@photo-cleaner/core/cleanup/keeps';
import { draftSweep } from '@photo-cleaner/core/cleanup/sweepStates';
import { storedSweeps } from '@photo-cleaner/core/storage/userData';
import { act, screen, waitFor } from '@testing-library/react-native';
import { toast } from 'burnt';
import { AccessibilityInfo } from 'react-native';
import { press, renderApp } from '../support/renderApp';
import { garden, library, openedSelection } from './library';

it('keeps the defaults over a restart, and starts selections with the default mix', async () => {
  const { platform, restart } = await renderApp(library);
  await press('Settings');
  await press(/^Whole story/, 'radio');
  await press(/^Aggressive/, 'radio');

  await restart();
  await press('Settings');
  expect(screen.getByRole('radio', { name: /^Aggressive/, checked: true })).toBeTruthy();
  await act(async () => platform.receiveShare(garden));
  expect((await openedSelection(platform))?.mix).toBe('story');
});

it('resets the cache after asking, shows a failure, and announces success', async () => {
  const { cache } = (await renderApp()).platform;
  await cache.putMany([['a', Uint8Array.of(1)]]);
  jest.spyOn(cache, 'clear').mockRejectedValueOnce(new Error('The disk is read-only.'));
  await press('Settings');
  await press('Reset analysis cache');
  await press('Reset');
  expect(await screen.findByText('The disk is read-only.')).toBeTruthy();

  await press('Reset');
  await waitFor(() => expect(toast).toHaveBeenCalledWith(expect.objectContaining({ title: 'Analysis cache reset' })));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Analysis cache reset');
  expect(await cache.getMany(['a'])).toEqual([null]);
});

it('forgets the photos kept in earlier sweeps', async () => {
  const { storage } = (await renderApp()).platform;
  const sweep = draftSweep('old', { scope: 'all', fromDate: null, strictness: 'balanced', categories: [] }, 0);
  await storedSweeps(storage).put('old', { ...sweep, state: 'cancelled', userKeptIds: ['a'] });
  await press('Settings');
  await press('Forget kept photos');
  expect([...(await wantedIds(storage))]).toEqual(['a']);
  await press('Forget');
  await waitFor(async () => expect([...(await wantedIds(storage))]).toEqual([]));
});

it('states the privacy promise and credits the place names', async () => {
  await renderApp();
  await press('Settings');
  expect(screen.getByText(/your photos never leave it/)).toBeTruthy();
  expect(screen.getByText(/GeoNames.*CC BY/)).toBeTruthy();
});
