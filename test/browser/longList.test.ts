import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { lacksBrowser, openApp, PHONE } from './harness';

it.skipIf(lacksBrowser)('shows rows wherever the scroll bar of a long list is dragged', async () => {
  const { page, close } = await openApp(PHONE, (folder) => {
    mkdirSync(folder);
    for (let i = 0; i < 2000; i++) writeFileSync(join(folder, `empty-${i}.jpg`), '');
  });
  onTestFinished(close);
  for (const name of [/^Clean up/, /^Run/, /skipped/]) await page.getByRole('button', { name }).click();

  const rows = page.getByText(/^empty-\d+\.jpg$/);
  const list = await rows.first().evaluateHandle((row: Element) => {
    while (!['auto', 'scroll'].includes(getComputedStyle(row).overflowY)) row = row.parentElement!;
    return row;
  });
  const isAnyInView = () =>
    rows.evaluateAll((all) =>
      all.map((row) => row.getBoundingClientRect().top).some((top) => top > 0 && top < innerHeight),
    );
  for (const share of [0.05, 0.1, 0.6, 0.3, 0.9]) {
    await list.evaluate((element, to) => (element.scrollTop = to * element.scrollHeight), share);
    await expect.poll(isAnyInView, { timeout: 30_000 }).toBe(true);
  }
});
