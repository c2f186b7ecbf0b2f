import { expect, it, jest } from '@jest/globals';
import { readSettings } from '@photo-cleaner/core/storage/userData';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../src/shell/App';
import { fakePlatform } from '../support/fakePlatform';
import { press, renderApp } from '../support/renderApp';
import { library } from './library';

it('says why it could not start, and tries again', async () => {
  const createPlatform = jest.fn(async () => fakePlatform()).mockRejectedValueOnce(new Error('Lost contact.'));
  await render(<App createPlatform={createPlatform} />);
  expect(await screen.findByText('Lost contact.')).toBeTruthy();
  await press('Try again');
  expect(await screen.findByRole('button', { name: /^Pick the best/ })).toBeTruthy();
});

it('shows a failed save until a retry has stored every change', async () => {
  const { storage } = (await renderApp()).platform;
  await press('Settings');
  const write = jest.spyOn(storage, 'write').mockRejectedValue(new Error('The disk is full.'));
  await press(/^Whole story/, 'radio');
  await press(/^Aggressive/, 'radio');
  expect(await screen.findByText('The disk is full.')).toBeTruthy();

  write.mockRestore();
  await press('Try again');
  await waitFor(() => expect(screen.queryByRole('alert')).toBeNull());
  expect(await readSettings(storage)).toMatchObject({ defaultMix: 'story', defaultStrictness: 'aggressive' });
});

it('stores the last choice, however slow an earlier write is', async () => {
  const { storage } = (await renderApp()).platform;
  await press('Settings');
  const { write } = storage;
  let finish = () => {};
  const slow = new Promise<void>((resolve) => (finish = resolve));
  jest.spyOn(storage, 'write').mockImplementationOnce((key, text) => slow.then(() => write(key, text)));
  await press(/^Whole story/, 'radio');
  await press(/^Best/, 'radio');
  await act(async () => finish());
  expect((await readSettings(storage)).defaultMix).toBe('best');
});

it('reports unreadable saved data once', async () => {
  const platform = fakePlatform();
  await platform.storage.write('selection.torn', '{"version":1,"da');
  const { restart } = await renderApp({ platform });
  expect(screen.getByText(/could not be read and were set aside/)).toBeTruthy();
  await press('Dismiss');
  expect(screen.queryByRole('alert')).toBeNull();
  await restart();
  expect(screen.queryByRole('alert')).toBeNull();
});

it('offers a way on when a screen crashes', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const platform = fakePlatform(library);
  const { PhotoImage } = platform;
  let isBroken = true;
  platform.PhotoImage = function Fragile(props) {
    if (isBroken) throw new Error('Out of memory.');
    return <PhotoImage {...props} />;
  };
  await renderApp({ platform });
  expect(await screen.findByText(/Out of memory/)).toBeTruthy();
  isBroken = false;
  await press('Try again');
  expect(await screen.findByRole('button', { name: /^Pick the best/ })).toBeTruthy();
  logged.mockRestore();
});
