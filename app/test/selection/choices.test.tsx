import { expect, it, jest } from '@jest/globals';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { impactAsync, selectionAsync } from 'expo-haptics';
import { currentRoute, press } from '../support/renderApp';
import {
  BEST_OF_BURST,
  chosenIds,
  dial,
  dialValue,
  longPressAndChoose,
  pickFromAlbum,
  shownIds,
  storedSelection,
  tileOf,
  turnDialUntil,
  typeSize,
} from './driver';

jest.mock('expo-haptics', () => ({ impactAsync: jest.fn(), selectionAsync: jest.fn(), ImpactFeedbackStyle: {} }));

const screenReader = (element: ReturnType<typeof dial>, actionName: string) =>
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });

it('names the long press, and says so where Show groups has nothing to show', async () => {
  await pickFromAlbum();
  await longPressAndChoose('photo-0', 'Keep');
  await typeSize('1');
  expect(screen.getByText('Touch and hold a photo to keep or cut it.')).toBeTruthy();
  await press('Show groups', 'switch');
  expect(screen.getByText('No look-alikes lie behind these photos.')).toBeTruthy();
});

it('shows the picks in capture order, each with its reason', async () => {
  await pickFromAlbum();
  await press('Best', 'radio');
  await typeSize('3');

  expect(shownIds()).toEqual(['photo-0', BEST_OF_BURST, 'photo-1']);
  expect(within(tileOf(BEST_OF_BURST)).getByText('Best of 10: sharper')).toBeTruthy();
});

it('takes a size from the steps, the stops and a screen reader', async () => {
  await pickFromAlbum();
  await press(/^10 Post/);
  await press('More photos');
  expect(chosenIds()).toHaveLength(11);

  await screenReader(dial(), 'decrement');
  await screenReader(dial(), 'decrement');
  expect(chosenIds()).toHaveLength(9);
  expect(dial().props['aria-valuetext']).toBe('9 of 60 photos');
});

it('ticks at each size, and harder at a stop', async () => {
  await pickFromAlbum();
  await typeSize('7');
  await turnDialUntil(() => dialValue() === 10);

  expect(selectionAsync).toHaveBeenCalledTimes(2);
  expect(impactAsync).toHaveBeenCalledTimes(1);
});

it.each(['', '0', '-3', '2.5', 'ten'])('refuses "%s" as a size, and keeps the size', async (text) => {
  await pickFromAlbum();
  await typeSize(text);

  expect(screen.getByText('Type a whole number, 1 or more.')).toBeTruthy();
  expect(dialValue()).toBe(20);
});

it('stops at the number of photos in the source', async () => {
  await pickFromAlbum();
  await typeSize('1,000');
  expect(dialValue()).toBe(60);
});

it('lists a cut photo after the picks, and takes it back on Reset', async () => {
  await pickFromAlbum();
  await typeSize('5');
  const before = chosenIds();

  await longPressAndChoose(BEST_OF_BURST, 'Cut,');
  expect(shownIds().slice(5)).toEqual([BEST_OF_BURST]);
  expect(within(tileOf(BEST_OF_BURST)).getByText('Cut')).toBeTruthy();

  await screenReader(tileOf(BEST_OF_BURST), 'Reset');
  expect(shownIds()).toEqual(before);
});

it('shows the look-alikes behind a pick, and swaps in one that is kept', async () => {
  await pickFromAlbum();
  await typeSize('5');
  await press('Show groups', 'switch');
  expect(shownIds('Look-alike')).toHaveLength(9);
  expect(shownIds()[shownIds().indexOf(BEST_OF_BURST) + 1]).toBe('burst-0');

  await screenReader(tileOf('burst-3'), 'Keep');
  expect(chosenIds().filter((id) => id.startsWith('burst'))).toEqual(['burst-3']);
});

it('raises the size to hold the kept photos, and says so', async () => {
  await pickFromAlbum();
  for (const id of chosenIds().slice(0, 3)) await screenReader(tileOf(id), 'Keep');
  await typeSize('1');

  expect(shownIds('Kept')).toHaveLength(3);
  expect(screen.getByText('The size is now 3, to hold every photo that you kept.')).toBeTruthy();
});

it('undoes and redoes each choice in turn, and a turn of the dial as one', async () => {
  await pickFromAlbum();
  const picture = () => [
    shownIds(),
    shownIds('Kept'),
    screen.queryByRole('radio', { checked: true })?.props.accessibilityLabel,
  ];
  const choices = [
    () => typeSize('4'),
    () => press('Whole story', 'radio'),
    () => screenReader(tileOf(BEST_OF_BURST), 'Cut'),
    () => turnDialUntil(() => dialValue() === 8),
    () => fireEvent(screen.getByLabelText('Diversity'), 'valueChange', 0),
    () => screenReader(tileOf('photo-0'), 'Keep'),
  ];
  const pictures = [picture()];
  // With the clock stopped, a slow machine cannot split the turn in two.
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  for (const choose of choices) {
    await choose();
    pictures.push(picture());
  }
  clock.mockRestore();

  for (const earlier of pictures.slice(0, -1).reverse()) {
    await press('Undo');
    expect(picture()).toEqual(earlier);
  }
  expect(screen.getByRole('button', { name: 'Undo', disabled: true })).toBeTruthy();
  for (const later of pictures.slice(1)) {
    await press('Redo');
    expect(picture()).toEqual(later);
  }
});

it('lets the slider take over from the mix, until a mix is chosen again', async () => {
  const { platform } = await pickFromAlbum();
  await fireEvent(screen.getByLabelText('Diversity'), 'valueChange', 80);
  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  expect(await storedSelection(platform)).toMatchObject({ diversity: 80 });

  await press('Best', 'radio');
  expect(await storedSelection(platform)).toMatchObject({ mix: 'best', diversity: null });
});

it('hides the slider on the free tier, and offers Upgrade for a book', async () => {
  await pickFromAlbum({ tier: 'free' });
  expect(screen.queryByLabelText('Diversity')).toBeNull();

  await press(/^60 Book/);
  expect([currentRoute(), dialValue()]).toEqual(['Upgrade', 40]);
});

it('counts the picks of each day as the size moves, and sections the grid by them', async () => {
  await pickFromAlbum();
  await press('Best', 'radio');
  expect(screen.getByLabelText('May 11, Lisbon, 9 of 10 chosen')).toBeTruthy();

  await typeSize('13');
  await press('By day', 'switch');
  expect(screen.getByLabelText('May 11, Lisbon, 2 of 10 chosen')).toBeTruthy();
  expect(screen.getByText('May 10, 2024 · 11 photos')).toBeTruthy();
  expect(screen.getByText('May 11, 2024 · 2 photos')).toBeTruthy();
});
