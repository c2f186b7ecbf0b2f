import { beginReview } from '@photo-cleaner/core/cleanup/sweepRecords';
import { mkdirSync } from 'node:fs';
import { expect, it, onTestFinished } from 'vitest';
import { dataFolders, openWorkspace } from '../../computer/src/workspace';
import { aWorld, retakes } from '../../core/test/support/world';
import { lacksBrowser, openApp, PHONE } from './harness';

it.skipIf(lacksBrowser)('shows photos wherever the scroll bar of a long review is dragged', async () => {
  const { page, computer, close } = await openApp(PHONE, (folder) => mkdirSync(folder));
  onTestFinished(close);
  const bursts = Array.from({ length: 1000 }, (_, i) => retakes(`burst${i}-`, 2, { burstId: String(i) }));
  const { storage } = await openWorkspace(computer.photos, dataFolders(computer.dataDir), expect.unreachable);
  await beginReview(await aWorld(Object.assign({}, ...bursts)).sweep(), storage);
  await page.reload();
  await page.getByText('Continue review').click();

  const tiles = page.locator('[aria-label^="To delete,"]');
  const list = await tiles.first().evaluateHandle((part: Element) => {
    while (!['auto', 'scroll'].includes(getComputedStyle(part).overflowY)) part = part.parentElement!;
    return part;
  });
  const isAnyInView = () =>
    tiles.evaluateAll((all) =>
      all.map((tile) => tile.getBoundingClientRect().top).some((top) => top > 0 && top < innerHeight),
    );
  for (const share of [0.05, 0.1, 0.15, 0.4, 0.9]) {
    // From rest: a list in motion draws far ahead, which can hide a gap.
    await page.waitForTimeout(1000);
    await list.evaluate((element, to) => (element.scrollTop = to * element.scrollHeight), share);
    await expect.poll(isAnyInView, { timeout: 30_000 }).toBe(true);
  }
});
