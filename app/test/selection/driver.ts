import { expect } from '@jest/globals';
import { DAY, MINUTE } from '@photo-cleaner/core/model/time';
import { storedSelections } from '@photo-cleaner/core/storage/userData';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import type { ScoreFixture } from '../../../test/fakes/fixtureAnalyzer';
import { aPhoto, LISBON, NOON } from '../../../test/fakes/photos';
import type { FakePlatform } from '../support/fakePlatform';
import { press, renderApp } from '../support/renderApp';

export const BEST_OF_BURST = 'burst-6';
export const WORST = 'photo-49';

/** Over five days, `photo-0` to `photo-49`, each less sharp than the last, and a burst of 10 that beats them all. */
export function anAlbum() {
  const inAlbum = { albumIds: ['holiday'], location: LISBON };
  const singles = Array.from({ length: 50 }, (_, i) =>
    aPhoto(`photo-${i}`, { ...inAlbum, createdAt: NOON + Math.floor(i / 10) * DAY + (i % 10) * 30 * MINUTE }),
  );
  const burst = Array.from({ length: 10 }, (_, i) =>
    aPhoto(`burst-${i}`, { ...inAlbum, createdAt: NOON + 15 * MINUTE + i * 100, burstId: 'leap' }),
  );
  const scores: ScoreFixture = Object.fromEntries([
    ...singles.map(({ assetId }, i) => [assetId, { sharpness: 0.8 - i / 100 }]),
    ...burst.map(({ assetId }, i) => [
      assetId,
      { scene: 'leap', sharpness: assetId === BEST_OF_BURST ? 1 : 0.9 - i / 100 },
    ]),
  ]);
  return { photos: [...singles, ...burst], albums: [{ id: 'holiday', name: 'Holiday' }], scores };
}

export async function chooseAlbum() {
  await press(/^Pick the best/);
  await press(/^Holiday/, 'radio');
  await press('Next');
}

export const dial = () => screen.getByRole('adjustable', { name: 'Number of photos', includeHiddenElements: true });
export const dialValue = (): number => dial().props['aria-valuenow'];

/** Goes from Home to the Selection screen, as a user would. */
export async function pickFromAlbum(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ ...anAlbum(), ...options });
  await chooseAlbum();
  await waitFor(dial);
  return app;
}

export async function reopenFromHome() {
  await press(/^Lisbon, May 2024/);
  await waitFor(dial);
}

/** Drags a finger clockwise round the dial's rim, for three turns at most. */
export async function turnDialUntil(isFarEnough: () => boolean) {
  const finger = createGestureController('dial');
  const pointAt = (degrees: number) => ({
    x: 62 + 55 * Math.sin((degrees * Math.PI) / 180),
    y: 62 - 55 * Math.cos((degrees * Math.PI) / 180),
  });
  await act(async () => finger.begin());
  await act(async () => finger.activate({ ...pointAt(0), translationX: 0, translationY: 0 }));
  for (let degrees = 12; degrees < 3 * 360 && !isFarEnough(); degrees += 12) {
    const { x, y } = pointAt(degrees);
    await act(async () => finger.update({ x, y, translationX: x - pointAt(0).x, translationY: y - pointAt(0).y }));
  }
  await act(async () => {
    finger.end();
    await new Promise((released) => setTimeout(released, 20));
  });
}

export async function typeSize(text: string) {
  await press(/Type a number$/);
  await fireEvent.changeText(screen.getByLabelText(/^From 1 to/), text);
  await press('Done');
}

const TILE = /^(Chosen|Kept|Cut|Not chosen|Look-alike), .*, ([\w-]+)\.jpg, /;

/** The ids of the tiles on screen, in the grid's order. */
export function shownIds(...states: string[]) {
  const placeOf = (node: ReturnType<typeof dial> | null): number =>
    typeof node?.props.index === 'number' ? node.props.index : placeOf(node!.parent);
  return screen
    .queryAllByLabelText(TILE)
    .sort((a, b) => placeOf(a) - placeOf(b))
    .map((tile) => TILE.exec(tile.props.accessibilityLabel)!)
    .filter(([, state]) => states.length === 0 || states.includes(state!))
    .map(([, , id]) => id!);
}

export const chosenIds = () => shownIds('Chosen', 'Kept');
export const tileOf = (id: string) => screen.getByLabelText(new RegExp(`, ${id}\\.jpg, `));

export async function scrollListOf(item: ReturnType<typeof dial>, contentOffset: { x: number; y: number }) {
  let list = item;
  while (list.type !== 'RCTScrollView') list = list.parent!;
  await fireEvent.scroll(list, { nativeEvent: { contentOffset } });
}

export async function scrollTo(id: string) {
  for (let y = 400; !shownIds().includes(id); y += 400) {
    expect(y).toBeLessThan(4000);
    await scrollListOf(tileOf(shownIds()[0]!), { x: 0, y });
  }
}

export async function longPressAndChoose(id: string, choice: string) {
  await fireEvent(tileOf(id), 'longPress');
  await press(new RegExp(`^${choice}`));
}

export async function storedSelection({ storage }: FakePlatform) {
  const [selection] = await storedSelections(storage).all();
  return selection!;
}
