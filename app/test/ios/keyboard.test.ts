import { expect, it, jest } from '@jest/globals';
import { listenToKeys } from '../../src/ui/keyboard/listenToKeys.ios';
import { pressKey } from './standIns/photoEngine';

it.each([
  ['k', 'k', {}],
  ['Shift+k', 'k', { hasShift: true }],
  ['Shift+ArrowLeft', 'ArrowLeft', { hasShift: true }],
  ['$mod+Shift+z', 'z', { hasCommand: true, hasShift: true }],
  ['$mod++', '+', { hasCommand: true }],
  ['Shift+?', '?', {}],
])('hears %s on a hardware keyboard', (name, input, modifiers) => {
  const onKey = jest.fn(() => true);
  const stop = listenToKeys(['k', '$mod+z', name], onKey);
  pressKey(input, modifiers);
  stop();
  expect(onKey.mock.calls).toEqual([[name]]);
});

it('runs one shortcut for a key that several screens declare, and gives the key back when all have gone', () => {
  const screens = [false, true, true].map((isInFront) => jest.fn(() => isInFront));
  const [stopFirst, ...stopOthers] = screens.map((onKey) => listenToKeys(['x'], onKey));
  pressKey('x');
  stopFirst!();
  pressKey('x');
  expect(screens.map(({ mock }) => mock.calls.length)).toEqual([1, 2, 0]);
  stopOthers.forEach((stop) => stop());
  expect(pressKey('x')).toBe(false);
});
