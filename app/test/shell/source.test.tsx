import { expect, it } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { currentRoute, goBack, press, renderApp } from '../support/renderApp';
import { garden, library, openedSelection } from './library';

async function chooseDay(label: string, day: string) {
  const nativeEvent = { timestamp: new Date(`${day}T12:00:00`).getTime() };
  await fireEvent(screen.getByLabelText(label), 'change', { nativeEvent });
}

it('picks from all photos unless told otherwise', async () => {
  const { platform } = await renderApp(library);
  await press(/^Pick the best/);
  expect(await screen.findByRole('radio', { name: 'All photos, 14 photos', checked: true })).toBeTruthy();
  await press('Next');
  expect((await openedSelection(platform))?.resultIds).toHaveLength(14);
});

it('picks from an album', async () => {
  const { platform } = await renderApp(library);
  await press(/^Pick the best/);
  await press('Garden, 2 photos', 'radio');
  await press('Next');
  expect((await openedSelection(platform))?.source).toEqual({ type: 'album', albumId: 'garden' });
});

it('picks from a trip, shown with its place, dates and count', async () => {
  const { platform } = await renderApp(library);
  await press(/^Pick the best/);
  await press('Trip', 'tab');
  await press('Lisbon, May 2024, May 10–12, 2024, 12 photos', 'radio');
  await press('Next');
  expect(await openedSelection(platform)).toMatchObject({ source: { type: 'trip' }, size: 12 });
});

it('offers dates where it finds no trip', async () => {
  await renderApp({ photos: garden });
  await press(/^Pick the best/);
  await press('Trip', 'tab');
  expect(screen.getByRole('button', { name: 'Next', disabled: true })).toBeTruthy();
  await press('Choose dates');
  expect(screen.getByRole('tab', { name: 'Date range', selected: true })).toBeTruthy();
});

it('counts the photos of a range as its dates change, with both end days, in either order', async () => {
  const { platform } = await renderApp(library);
  await press(/^Pick the best/);
  await press('Date range', 'tab');
  expect(await screen.findByText('2 photos')).toBeTruthy();

  await chooseDay('To', '2024-08-17');
  expect(await screen.findByText('No photos here.')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Next', disabled: true })).toBeTruthy();

  await chooseDay('From', '2024-05-12');
  await chooseDay('To', '2024-05-11');
  expect(await screen.findByText('8 photos')).toBeTruthy();
  await press('Next');
  expect((await openedSelection(platform))?.source).toEqual({ type: 'range', from: '2024-05-11', to: '2024-05-12' });
});

it('says so when the library is empty', async () => {
  await renderApp();
  await press(/^Pick the best/);
  expect(await screen.findByText('No photos here.')).toBeTruthy();
});

it('opens photos that are shared while another screen is open, with Home behind them', async () => {
  const { platform } = await renderApp(library);
  await press('Settings');
  await act(async () => platform.receiveShare(garden));
  expect((await openedSelection(platform))?.source).toEqual({ type: 'shared', assetIds: ['garden-0', 'garden-1'] });
  await goBack();
  expect(currentRoute()).toBe('Home');
});

it('says why shared photos could not be opened', async () => {
  const { platform } = await renderApp(library);
  await act(async () => platform.receiveShare(Promise.reject(new Error('The disk is full.'))));
  expect(await screen.findByText("Couldn't open those photos. The disk is full.")).toBeTruthy();
  expect(screen.queryByRole('progressbar')).toBeNull();
});

it('opens a source while the library never stops changing', async () => {
  const { platform } = await renderApp(library);
  await press(/^Pick the best/);
  await press('Garden, 2 photos', 'radio');
  const listing = await platform.library.list();
  let finishListing = () => {};
  platform.library.list = () => new Promise((resolve) => (finishListing = () => resolve(listing)));

  await act(async () => platform.reportLibraryChange());
  await press('Next');
  await act(async () => platform.reportLibraryChange());
  await act(async () => finishListing());
  expect((await openedSelection(platform))?.size).toBe(2);
});
