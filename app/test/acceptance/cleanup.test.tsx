import { expect, it } from '@jest/globals';
import { DAY } from '@photo-cleaner/core/model/time';
import { screen } from '@testing-library/react-native';
import { aPhoto } from '../../../test/fakes/photos';
import { appWith, blurry, retakes, runCleanup, shownAs, storedStates, underReview } from '../cleanup/steps';
import { currentRoute, press } from '../support/renderApp';

it('Favorite protection', async () => {
  const { library } = await underReview({ a: { isFavorite: true }, b: { isFavorite: true, bytes: 'a' } });
  expect(screen.getByText('Your library looks tidy.')).toBeTruthy();

  // It is being a favorite that protects the copy.
  library.change('b', { isFavorite: false });
  await press('Done');
  await runCleanup('Aggressive');
  expect(screen.getByText('1 photo to delete')).toBeTruthy();
});

it('Strictness counts', async () => {
  const kept: Record<string, string[]> = {};
  await appWith(retakes('tram', 5));
  for (const strictness of ['Conservative', 'Balanced', 'Aggressive']) {
    await runCleanup(strictness);
    kept[strictness] = shownAs('Kept');
    expect([...shownAs('Kept'), ...shownAs('To delete')]).toHaveLength(5);
    await press('Discard');
    await press('Discard cleanup');
  }
  expect(kept).toEqual({
    Conservative: ['tram1', 'tram2', 'tram3'],
    Balanced: ['tram1', 'tram2'],
    Aggressive: ['tram1'],
  });
});

it('Space and confirm', async () => {
  const { platform, library, left } = await underReview(retakes('tram', 4, { byteSize: 2_000_000 }));
  const prompts: (readonly string[])[] = [];
  library.onDelete = (ids) => {
    prompts.push(ids);
    return { removed: [], answer: { kind: 'declined' } };
  };

  await press('Continue');
  expect(screen.getByRole('heading', { name: 'Delete 3 photos?' })).toBeTruthy();
  expect(screen.getByText('Frees 6 MB')).toBeTruthy();
  expect(prompts).toEqual([]);

  await press('Delete 3 photos');
  await screen.findByText(/^Nothing was deleted/);
  expect(prompts).toEqual([['tram2', 'tram3', 'tram4']]);
  expect(left()).toHaveLength(4);
  expect([currentRoute(), await storedStates(platform)]).toEqual(['Confirmation', ['confirmed']]);
});

it('Free cleanup window', async () => {
  const [old, recent] = [20, 5].map((days) => blurry({ createdAt: Date.now() - days * DAY }));
  const { platform } = await appWith({ old1: old!, old2: old!, recent1: recent!, recent2: recent! }, { tier: 'free' });

  await runCleanup();

  expect(shownAs('To delete')).toEqual(['recent1', 'recent2']);
  expect([...platform.analyzer.analysed].sort()).toEqual(['recent1', 'recent2']);
});

it('Since last sweep', async () => {
  const { platform, library, fixture } = await underReview({ ...retakes('tram', 3), castle: {} });
  await press('Continue');
  await press('Delete 2 photos');
  await screen.findByRole('button', { name: /^Clean up, Last sweep/ });
  const added = ['new1', 'new2', 'new3', 'new4'];
  for (const id of added) {
    library.photos.set(id, aPhoto(id, { createdAt: Date.now() }));
    fixture[id] = {};
  }
  // Without the cache, only the scope keeps the older photos from being analysed again.
  await platform.cache.clear();
  platform.analyzer.analysed.length = 0;

  await runCleanup('New since last sweep');

  expect([...platform.analyzer.analysed].sort()).toEqual(added);
  expect(screen.getByText('Nothing to propose among 4 photos.')).toBeTruthy();
});
