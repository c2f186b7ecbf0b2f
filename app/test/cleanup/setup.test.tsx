import { expect, it, jest } from '@jest/globals';
import { DAY } from '@photo-cleaner/core/model/time';
import { readSettings } from '@photo-cleaner/core/storage/userData';
import { fireEvent, screen } from '@testing-library/react-native';
import { NOON } from '../../../test/fakes/photos';
import { currentRoute, goBack, press } from '../support/renderApp';
import { appWith, blurry, retakes, shownAs, storedStates, tap, tile, underReview } from './steps';

it('looks only for what is turned on, and does not run with nothing', async () => {
  await appWith({ ...retakes('tram', 3), shaken: blurry() });
  await press(/^Clean up/);
  expect(screen.getAllByRole('switch', { checked: true })).toHaveLength(7);
  for (const toggle of screen.getAllByRole('switch')) await fireEvent.press(toggle);
  expect(screen.getByRole('button', { name: 'Run', disabled: true })).toBeTruthy();

  await press(/^Blurry/, 'switch');
  await press('Run');
  await tile('shaken');
  expect(shownAs('To delete')).toEqual(['shaken']);
});

it('sweeps from the chosen date on', async () => {
  await appWith({ before: blurry({ createdAt: NOON - 3 * DAY }), on: blurry({ createdAt: NOON }) });
  await press(/^Clean up/);
  await press('From a date', 'radio');
  await fireEvent(screen.getByLabelText('From'), 'valueChange', {}, new Date('2024-05-10T12:00:00'));
  await press('Run');
  await tile('on');
  expect(shownAs('To delete')).toEqual(['on']);
});

it('locks the free tier to 15 days, says so, and leads to Upgrade', async () => {
  await appWith({}, { tier: 'free' });
  await press(/^Clean up/);
  expect(screen.getByText('The free version cleans up photos from the last 15 days.')).toBeTruthy();
  expect(screen.queryByRole('radio', { name: 'Whole library' })).toBeNull();
  await press(/with Pro$/);
  expect(currentRoute()).toBe('Upgrade');
});

it('asks before a new sweep ends an open review, and remembers what was kept in it', async () => {
  const { platform } = await underReview(retakes('tram', 3));
  await tap('tram2');
  await goBack();
  await press('Run');
  await press('Cancel');
  expect([currentRoute(), await storedStates(platform)]).toEqual(['CleanupSetup', ['reviewing']]);

  await press('Run');
  await press('Start new');
  await tile('tram3');
  expect(shownAs('To delete')).toEqual(['tram3']);
  expect(await storedStates(platform)).toEqual(['cancelled', 'reviewing']);
});

it('returns to the setup when the analysis is cancelled, and records no sweep', async () => {
  const { platform } = await appWith(retakes('tram', 3));
  jest.spyOn(platform.analyzer, 'analyze').mockReturnValue(new Promise(() => {}));
  await press(/^Clean up/);
  await press('Run');
  await press('Cancel');
  expect(currentRoute()).toBe('CleanupSetup');
  expect((await readSettings(platform.storage)).lastSweepAt).toBeNull();
});

it('never calls a library tidy that it could not read', async () => {
  const { library } = await appWith({ castle: {} });
  library.isReachable = false;
  await press(/^Clean up/);
  await press('Run');
  await screen.findByText('The library is out of reach.');

  library.isReachable = true;
  await press('Try again');
  await screen.findByText('Your library looks tidy.');
  await press('Done');
  expect(screen.getByRole('button', { name: /^Clean up, Last sweep/ })).toBeTruthy();
});
