import { expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { renderApp } from './support/renderApp';

it('opens on Home', async () => {
  await renderApp();
  expect(await screen.findByRole('button', { name: 'Pick the best' })).toBeTruthy();
});
