import { expect, it, jest } from '@jest/globals';
import { changeSettings } from '@photo-cleaner/core/storage/userData';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { fakePlatform } from '../support/fakePlatform';
import { currentRoute, press, renderApp } from '../support/renderApp';
import { library, lisbon, openedSelection } from './library';

async function homeWithSelection() {
  const app = await renderApp(library);
  await act(async () => app.platform.receiveShare(lisbon));
  await openedSelection(app.platform);
  await app.restart();
  return app;
}

it('starts with no selections and no sweep', async () => {
  await renderApp(library);
  expect(screen.getByText('No selections yet')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Clean up, No sweep yet' })).toBeTruthy();
});

it('shows the date of the last sweep', async () => {
  const platform = fakePlatform(library);
  await changeSettings(platform.storage, { lastSweepAt: new Date(2024, 5, 3, 12).getTime() });
  await renderApp({ platform });
  expect(screen.getByText('Last sweep June 3, 2024')).toBeTruthy();
});

it('does not wait for the library or the store', async () => {
  const platform = fakePlatform(library);
  jest.spyOn(platform.library, 'list').mockReturnValue(new Promise(() => {}));
  jest.spyOn(platform.store!, 'entitlement').mockReturnValue(new Promise(() => {}));
  await renderApp({ platform });
  expect(screen.getByRole('button', { name: /^Pick the best/ })).toBeTruthy();
  expect(screen.getByText('Reading your library…')).toBeTruthy();
});

it('counts again when the library changes, with one listing for a flurry of changes', async () => {
  const { platform } = await renderApp(library);
  await screen.findByText('14 photos');
  const list = jest.spyOn(platform.library, 'list');
  await act(async () => {
    for (const { assetId } of lisbon) {
      platform.library.photos.delete(assetId);
      platform.reportLibraryChange();
    }
  });
  expect(await screen.findByText('2 photos')).toBeTruthy();
  expect(list).toHaveBeenCalledTimes(1);
});

it('says that the library is out of reach, and tries again', async () => {
  const platform = fakePlatform(library);
  platform.library.isReachable = false;
  await renderApp({ platform });
  expect(await screen.findByText('The library is out of reach.')).toBeTruthy();

  platform.library.isReachable = true;
  await press('Try again');
  expect(await screen.findByText('14 photos')).toBeTruthy();
  expect(screen.queryByRole('alert')).toBeNull();
});

it('reopens a saved selection without analysing again', async () => {
  const { platform } = await homeWithSelection();
  platform.analyzer.analysed.length = 0;
  await press(/^Lisbon, May 2024, 12 photos/);
  await openedSelection(platform);
  expect(currentRoute()).toBe('Selection');
  expect(platform.analyzer.analysed).toEqual([]);
});

it('renames a selection for good, but not to nothing', async () => {
  const { restart } = await homeWithSelection();
  await press('Options for Lisbon, May 2024');
  await press('Rename');
  await fireEvent.changeText(screen.getByLabelText('Name'), '  ');
  expect(screen.getByText('Type a name.')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Save', disabled: true })).toBeTruthy();

  await fireEvent.changeText(screen.getByLabelText('Name'), ' Trams ');
  await press('Save');
  await restart();
  expect(screen.getByRole('button', { name: /^Trams, 12 photos/ })).toBeTruthy();
});

it('deletes a selection only after asking, and none of its photos', async () => {
  const { platform, restart } = await homeWithSelection();
  for (const answer of ['Cancel', 'Delete']) {
    await press('Options for Lisbon, May 2024');
    await press('Delete selection');
    await press(answer);
  }
  await restart();
  expect(screen.getByText('No selections yet')).toBeTruthy();
  expect(platform.library.photos.size).toBe(14);
});
