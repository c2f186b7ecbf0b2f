import { expect, it } from '@jest/globals';
import { render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../src/shell/App';
import { press } from '../support/renderApp';
import { launch } from './launch';
import { anAsset, phone } from './standIns/phone';

it('opens Selection on photos shared before the first launch, and marks their originals', async () => {
  const header = { cameraClock: '2024:05:10 12:00:00', cameraOffset: '+00:00' };
  const assets = [1, 2, 3].map((scene) => anAsset(`IMG_${scene}`, { scene, header }));
  const inbox = { 'file:///1': assets[0]!, 'file:///2': assets[1]! };
  await render(<App createPlatform={() => launch({ access: 'undetermined', assets, inbox })} />);
  await press('Allow access');
  await press('Mark favorites');
  await waitFor(() => expect(phone.assets.map(({ isFavorite }) => isFavorite)).toEqual([true, true, false]));
  const shown = screen.container.queryAll(({ props }) => 'assetId' in props).map(({ props }) => props.assetId);
  expect(shown).toEqual(expect.arrayContaining(['IMG_1', 'IMG_2']));
});
