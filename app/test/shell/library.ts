import type { Selection } from '@photo-cleaner/core/model/selection';
import { DAY, HOUR } from '@photo-cleaner/core/model/time';
import { storedSelections } from '@photo-cleaner/core/storage/userData';
import { screen } from '@testing-library/react-native';
import { aPhoto, LISBON, NOON } from '../../../test/fakes/photos';
import type { FakePlatform } from '../support/fakePlatform';

/** Four photos a day in Lisbon from May 10 to 12, 2024, and two with no place on August 18. */
export const lisbon = Array.from({ length: 12 }, (_, i) =>
  aPhoto(`lisbon-${i}`, { createdAt: NOON + Math.floor(i / 4) * DAY + (i % 4) * HOUR, location: LISBON }),
);
export const garden = [0, 1].map((i) =>
  aPhoto(`garden-${i}`, { createdAt: NOON + 100 * DAY + i * HOUR, albumIds: ['garden'] }),
);
export const library = { photos: [...lisbon, ...garden], albums: [{ id: 'garden', name: 'Garden' }] };

/** Waits for the Selection screen, and gives what it has stored. */
export async function openedSelection({ storage }: FakePlatform): Promise<Selection | undefined> {
  await screen.findByRole('button', { name: 'Save as album' });
  return (await storedSelections(storage).all()).at(-1);
}
