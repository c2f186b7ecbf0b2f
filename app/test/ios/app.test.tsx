import { expect, it } from '@jest/globals';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../src/shell/App';
import { press } from '../support/renderApp';
import { launch } from './launch';
import { anAsset, phone } from './standIns/phone';
import { pressKey } from './standIns/photoEngine';

async function openOnTwoSharedPhotos() {
  const header = { cameraClock: '2024:05:10 12:00:00', cameraOffset: '+00:00' };
  const assets = [1, 2, 3].map((scene) => anAsset(`IMG_${scene}`, { scene, header }));
  const inbox = { 'file:///1': assets[0]!, 'file:///2': assets[1]! };
  await render(<App createPlatform={() => launch({ access: 'undetermined', assets, inbox })} />);
  await press('Allow access');
  await screen.findByRole('button', { name: 'Mark favorites' });
}

it('opens Selection on photos shared before the first launch, and marks their originals', async () => {
  await openOnTwoSharedPhotos();
  await press('Mark favorites');
  await waitFor(() => expect(phone.assets.map(({ isFavorite }) => isFavorite)).toEqual([true, true, false]));
  const shown = screen.container.queryAll(({ props }) => 'assetId' in props).map(({ props }) => props.assetId);
  expect(shown).toEqual(expect.arrayContaining(['IMG_1', 'IMG_2']));
  // The app is reading the changed library again, and would draw after the test has ended.
  await screen.unmount();
});

it('opens the viewer from a hardware keyboard, and steps through the photos while it is up', async () => {
  await openOnTwoSharedPhotos();
  for (const key of ['ArrowLeft', 'Space']) await act(async () => pressKey(key));
  await screen.findByText('1 of 2');
  await act(async () => pressKey('ArrowRight'));
  expect(await screen.findByText('2 of 2')).toBeTruthy();
});
