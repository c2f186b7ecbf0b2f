import type { PhotoRef } from '@photo-cleaner/core/model/photo';
import { storedSweeps } from '@photo-cleaner/core/storage/userData';
import { fireEvent, screen } from '@testing-library/react-native';
import { aWorld, type Sketch } from '../../../core/test/support/world';
import { fakePlatform, type FakePlatform } from '../support/fakePlatform';
import { press, renderApp } from '../support/renderApp';

export { retakes } from '../../../core/test/support/world';

export const blurry = (fields: Partial<PhotoRef> = {}): Sketch => ({ ...fields, scores: { sharpness: 0.05 } });

type Options = Pick<NonNullable<Parameters<typeof renderApp>[0]>, 'tier' | 'window'>;

export async function appWith(sketches: Record<string, Sketch>, { tier, window }: Options = {}) {
  const { library, analyzer, fixture } = aWorld(sketches);
  const app = await renderApp({ platform: { ...fakePlatform({ tier }), library, analyzer }, window });
  return { ...app, library, fixture, left: () => [...library.photos.keys()] };
}

/** Goes from Home through the setup, choosing these options on the way. */
export async function runCleanup(...options: string[]) {
  await press(/^Clean up/);
  for (const option of options) await press(new RegExp(`^${option}`), 'radio');
  await press('Run');
  await screen.findByRole('button', { name: /^(Continue|Done)$/ });
}

export async function underReview(sketches: Record<string, Sketch>, options?: Options) {
  const app = await appWith(sketches, options);
  await runCleanup('Aggressive');
  return app;
}

const TILE = /^(Kept|To delete|Favorite|Locked|Spared), (?:.*, )?([\w-]+)\.jpg$/;

export const tile = (id: string) => screen.findByLabelText(new RegExp(TILE.source.replace('[\\w-]+', id)));
export const tap = async (id: string) => fireEvent.press(await tile(id));
export const labelOf = async (id: string): Promise<string> => (await tile(id)).props.accessibilityLabel;

/** The ids of the photos on screen that carry this word. */
export function shownAs(word: string): string[] {
  const tiles = screen.queryAllByLabelText(TILE).map(({ props }) => TILE.exec(props.accessibilityLabel)!);
  return tiles.flatMap(([, standing, id]) => (standing === word ? id! : [])).sort();
}

export const storedStates = async ({ storage }: FakePlatform) =>
  (await storedSweeps(storage).all()).map(({ state }) => state);
