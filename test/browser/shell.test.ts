import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Route } from 'playwright-core';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { accessibilityFaults, lacksBrowser, openApp, PHONE, TABLET, type OpenApp } from './harness';

describe.skipIf(lacksBrowser).each([
  ['a phone', PHONE],
  ['a tablet', TABLET],
])('the screens around the two jobs, on %s', (_, device) => {
  let app: OpenApp;
  const button = (name: string | RegExp) => app.page.getByRole('button', { name, exact: true });
  const heading = (name: string) => app.page.getByRole('heading', { name, exact: true });
  const expectAccessible = async () => expect([...(await accessibilityFaults(app.page)), ...app.faults]).toEqual([]);

  beforeAll(async () => {
    app = await openApp(device);
  });
  beforeEach(async () => {
    await app.page.goto(app.server.url);
    await app.page.getByText(/^Photos · \d+ photos$/).waitFor();
  });
  afterAll(() => app.close());

  it('has nothing for axe to find on Home or in the source picker', async () => {
    await expectAccessible();
    await button(/^Pick the best/).click();
    for (const name of ['Album', 'Trip', 'Date range']) {
      await app.page.getByRole('tab', { name }).click();
      await expectAccessible();
    }
    await app.page.getByLabel('From', { exact: true }).fill('1990-01-01');
    await app.page.getByLabel('To', { exact: true }).fill('1990-12-31');
    await heading('No photos here.').waitFor();
    await expectAccessible();
  });

  it('takes a press on a card whose cover photos arrive under the pointer', async () => {
    const { page } = app;
    const listing = new Promise<Route>((held) => void page.route('**/api/list', held, { times: 1 }));
    await page.reload();
    await button(/^Pick the best/).hover();
    await page.mouse.down();
    await (await listing).continue();
    await button(/^Pick the best/)
      .locator('img')
      .first()
      .waitFor();
    await page.mouse.up();
    await heading('Pick from').waitFor();
    expect(await button('Next').isEnabled()).toBe(true);
  });

  it('follows Back, Forward and reload', async () => {
    const { page } = app;
    await button(/^Pick the best/).click();
    await heading('Pick from').waitFor();
    await page.goBack();
    await heading('Photo Cleaner').waitFor();
    await page.goForward();
    await heading('Pick from').waitFor();
    await page.reload();
    await heading('Pick from').waitFor();
    await button('Back').click();
    await heading('Photo Cleaner').waitFor();
    await page.waitForURL((url) => url.pathname === '/');
    expect(await page.title()).toBe('Photo Selection Cleaner');
  });

  it('changes a setting by keyboard, and keeps it over a reload', async () => {
    const { page } = app;
    await button('Settings').press('Enter');
    const saved = page.waitForResponse(/writeStored/);
    await page.getByRole('radio', { name: /^Whole story/ }).press('Space');
    await (await saved).finished();
    await page.reload();
    expect(await page.getByRole('radio', { name: /^Whole story/ }).isChecked()).toBe(true);
    await expectAccessible();

    await button('Reset analysis cache').press('Enter');
    await page.getByRole('dialog').waitFor();
    await expectAccessible();
    await page.keyboard.press('Escape');
    await page.getByRole('dialog').waitFor({ state: 'detached' });
  });

  it('pauses and resumes an analysis, and lists its selection on Home to rename', async () => {
    const { page } = app;
    // Holds the analysis, which would otherwise be over before it can be paused.
    await page.route('**/api/analyze', () => {});
    await button(/^Pick the best/).click();
    await page.getByRole('tab', { name: 'Trip' }).click();
    await button('Next').click();
    await button('Pause').click();
    await expectAccessible();
    await page.unroute('**/api/analyze');
    await button('Resume').click();
    await button('Save as album').waitFor();

    await page.goBack();
    await heading('Pick from').waitFor();
    await page.goBack();
    await button(/^Options for/).waitFor();
    await expectAccessible();
    await button(/^Options for/).click();
    await button('Rename').click();
    await page.getByRole('textbox', { name: 'Name' }).fill('<b>Best</b> of the trip');
    await expectAccessible();
    await page.keyboard.press('Enter');
    await button('Options for <b>Best</b> of the trip').waitFor();
  });

  it('opens Selection on photos that are dropped on the window, and again after a reload', async () => {
    const { page } = app;
    const folder = join(app.computer.photos, 'Lisbon');
    const files = readdirSync(folder)
      .filter((name) => /\.jpg$/i.test(name))
      .slice(0, 3)
      .map((name) => join(folder, name));
    const chromium = await page.context().newCDPSession(page);
    for (const type of ['dragEnter', 'dragOver', 'drop'] as const) {
      await chromium.send('Input.dispatchDragEvent', {
        type,
        x: 100,
        y: 100,
        data: { items: [], files, dragOperationsMask: 1 },
      });
    }
    const dial = page.getByRole('slider', { name: 'Number of photos' });
    expect(await dial.getAttribute('aria-valuemax')).toBe('3');
    await page.reload();
    expect(await dial.getAttribute('aria-valuemax')).toBe('3');
    await page.goBack();
    await heading('Photo Cleaner').waitFor();
  });

  it('says that the local process is lost, and recovers on a retry', async () => {
    const { page } = app;
    await page.route('**/api/*', (route) => route.abort());
    await page.evaluate("dispatchEvent(new Event('focus'))");
    expect(await page.getByRole('alert').textContent()).toContain('Lost contact');
    await expectAccessible();
    await page.unroute('**/api/*');
    await button('Try again').click();
    await button(/^Pick the best/).click();
    await page.getByRole('radio', { name: /^All photos/ }).waitFor();
  });
});
