import { reviewInProgress } from '@photo-cleaner/core/cleanup/sweepRecords';
import { readdirSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import type { Locator } from 'playwright-core';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { fileStorage } from '../../computer/src/storage/fileStorage';
import { movie } from '../../computer/test/library/appleFiles';
import { xmpRated } from '../../computer/test/support/photoFiles';
import { filesIn } from '../../computer/test/support/smallLibrary';
import { copySampleLibrary } from '../support/sampleLibrary';
import { accessibilityFaults, centreOf, lacksBrowser, openApp, PHONE, TABLET, type OpenApp } from './harness';
import { selectionPage, writeFriends } from './selectionPage';

async function clutteredLibrary(folder: string) {
  await copySampleLibrary(folder);
  await writeFriends(join(folder, 'Friends'));
  writeFileSync(join(folder, 'party.mov'), movie({ seconds: 60 }));
  writeFileSync(join(folder, 'torn.jpg'), 'not a picture');
}

// One sweep from start to end, since a scan is costly. Each test carries on where the last one stopped.
describe.skipIf(lacksBrowser)('cleaning up a real folder, in steps that must run in order', { shuffle: false }, () => {
  let app: OpenApp;
  let on: ReturnType<typeof selectionPage>;
  /** What the command line proposes for the same folder. */
  let proposals: { path: string; category: string; reason: string }[];

  const soon = <Value>(read: () => Value) => expect.poll(read, { timeout: 60_000 });
  const expectAccessible = async () => expect([...(await accessibilityFaults(app.page)), ...app.faults]).toEqual([]);
  const heading = (name: string | RegExp) => app.page.getByRole('heading', { name, exact: true });
  const text = (words: string | RegExp) => app.page.getByText(words).filter({ visible: true });
  const tiles = (state: string) => on.button(new RegExp(`^${state}, `));
  const labelsOf = (all: Locator) => all.evaluateAll((found) => found.map((one) => one.getAttribute('aria-label')!));
  const focused = () => app.page.evaluate(() => document.activeElement?.getAttribute('aria-label') ?? '');
  const proposedAs = (category: string) => proposals.filter((proposal) => proposal.category === category);
  const labelFor = ({ path, reason }: (typeof proposals)[number]) => `To delete, ${reason}, ${basename(path)}`;
  /** How many more photos are marked than were proposed. */
  const surplus = async () => parseInt(await text(/^\d+ photos.* to delete$/).innerText()) - proposals.length;

  async function storedKeeps() {
    const libraries = join(app.computer.dataDir, 'libraries');
    return (await reviewInProgress(fileStorage(join(libraries, readdirSync(libraries)[0]!))))?.sweep.userKeptIds;
  }

  async function type(...keys: string[]) {
    for (const key of keys) await app.page.keyboard.press(key);
  }

  /** A dialog hears Escape only once it has faded in. It hands the focus back to a photo. */
  async function escape() {
    await soon(() => type('Escape').then(focused)).toMatch(/\.jpg$/);
  }

  async function reopen({ viewport } = TABLET) {
    await app.page.setViewportSize(viewport);
    await on.button('Back').click();
    await on.button(/^Continue review/).click();
    await tiles('To delete').first().waitFor();
  }

  beforeAll(async () => {
    app = await openApp(PHONE, clutteredLibrary);
    on = selectionPage(app.page);
  });
  afterAll(() => app.close());

  it('runs from the setup, over a reload, to the proposals that the command line makes', async () => {
    await on.button(/^Clean up/).tap();
    await on.radio('From a date').tap();
    await expectAccessible();
    await on.radio('Whole library').tap();
    await on.button('Run').tap();
    await on.button('Pause').waitFor();
    await app.page.reload();
    await on.button('Continue').waitFor({ timeout: 200_000 });

    ({ proposals } = await app.computer.json('clean', app.computer.photos));
    expect(await surplus()).toBe(0);
    await expectAccessible();
  });

  it('folds identical copies into one line', async () => {
    const copies = tiles('To delete, Identical copy');
    expect(await copies.count()).toBe(0);
    await on.button(`${proposedAs('exact').length} identical copies, One of each stays`).tap();
    await copies.first().waitFor();
  });

  it('counts and lists what it could not judge', async () => {
    await on.button('1 photo skipped').tap();
    await on.dialog('Not judged').getByText('torn.jpg').waitFor();
    await on.button('Close').tap();
  });

  it('leads from the bar of space to a grid of lone photos, each with its reason', async () => {
    await reopen(PHONE);
    await on.button(/^Failed, [\d.]+ .B$/).tap();
    const failed = proposedAs('failed').map(labelFor);
    await soon(() => labelsOf(tiles('To delete'))).toEqual(expect.arrayContaining(failed));
    const centres = await Promise.all(failed.map((label) => centreOf(on.button(label))));
    expect(new Set(centres.map(({ y }) => y)).size).toBeLessThan(failed.length);
  });

  it('toggles on a tap, undoes and redoes, and keeps the choice over a reload that comes at once', async () => {
    await reopen(PHONE);
    await on.button(/^Bursts, /).tap();
    const marked = labelFor(proposedAs('burst')[0]!);
    const kept = on.button(marked.replace('To delete', 'Kept'));
    await on.button(marked).tap();
    expect(await kept.innerText()).toContain('Kept');
    await on.button('Undo').tap();
    await soon(surplus).toBe(0);
    await soon(storedKeeps).toHaveLength(0);
    await on.button('Redo').tap();
    await app.page.reload();
    await soon(surplus).toBe(-1);
    await on.button(/^Bursts, /).tap();
    await kept.tap();
    await soon(surplus).toBe(0);
  });

  it('decides a whole set or section, and warns of a set that would lose every photo', async () => {
    await on.button('Keep all, Bursts').tap();
    await soon(surplus).toBeLessThanOrEqual(-proposedAs('burst').length);
    await on.button('Mark proposed, Bursts').tap();
    await soon(surplus).toBe(0);

    await on
      .button(/^Delete all, set of/)
      .first()
      .tap();
    await text('No photo of this set stays').waitFor();
    await expectAccessible();
    await on.button('Continue').tap();
    await text('1 set will lose every photo').waitFor();
    await expectAccessible();
    await app.page.goBack();
    await on.button('Undo').tap();
    await soon(surplus).toBe(0);
  });

  it('compares a blink with its keeper, and makes it the keeper', async () => {
    await reopen(PHONE);
    const blink = 'To delete, Eyes closed, closed.jpg';
    for (let at = await focused(); at !== blink; at = await focused()) {
      await type('n');
      await soon(focused).toSatisfy((label: string) => label !== at && label.endsWith('.jpg'));
    }
    await on.button(blink).click({ button: 'right' });
    await on.button('Eyes closed, Face 2, Frame 2').waitFor();
    await soon(() => labelsOf(on.viewer.getByRole('img'))).toEqual(['open.jpg', 'closed.jpg']);
    await expectAccessible();

    await on.button('Make keeper').tap();
    await on.button('Close').tap();
    await on.button('Kept, Your keeper, closed.jpg').waitFor();
    await on.button('To delete, Best shot, open.jpg').waitFor();
    await on.button('Undo').tap();
    await on.button(blink).waitFor();
  });

  it('goes set by set with swipes, and with buttons that do the same', async () => {
    await reopen(PHONE);
    await on.button('Set by set').tap();
    const deck = on.dialog('Set by set');
    const reach = (set: number) => deck.getByText(new RegExp(`^Set ${set} of`)).waitFor();
    async function swipe(by: number) {
      const { y } = await centreOf(deck.getByRole('img').first().locator('img').first());
      await on.touch(Array.from({ length: 8 }, (_, step) => [{ x: 170 + by * step, y }]));
    }

    await swipe(-20);
    await reach(2);
    expect(await surplus()).toBe(0);
    await swipe(20);
    await reach(3);
    const afterKeeping = await surplus();
    expect(afterKeeping).toBeLessThan(0);
    await expectAccessible();

    await deck.getByRole('button', { name: 'Undo' }).tap();
    await reach(2);
    await deck.getByRole('button', { name: 'Keep all' }).tap();
    await soon(surplus).toBe(afterKeeping);
    await deck.getByRole('button', { name: 'Undo' }).tap();
    await deck.getByRole('button', { name: /^Delete \d/ }).tap();
    await reach(3);
    await on.button('Close').tap();
    expect(await surplus()).toBe(0);
  });

  it('works by keyboard alone, beside a large preview', async () => {
    await reopen(TABLET);
    await type('n', 'n', 'n');
    await soon(focused).toMatch(/^To delete, .*\.jpg$/);
    const name = (await focused()).split(', ').at(-1)!;
    await app.page.getByRole('region', { name: 'Preview' }).getByRole('img', { name }).waitFor();
    await expectAccessible();

    for (const [key, change] of [
      ['Space', -1],
      ['x', 0],
      ['Shift+X', 1],
      ['Control+z', 0],
      ['Shift+K', -1],
      ['Shift+D', 0],
    ] as const) {
      await type(key);
      await soon(surplus).toBe(change);
    }
    await type('Shift+?');
    await on.dialog('Keyboard shortcuts').getByText('Next set').waitFor();
    await expectAccessible();
    await escape();
    await type('c');
    await on.viewer.getByText('Original').waitFor();
    await type('ArrowRight');
    await on.viewer.getByRole('img', { name }).waitFor();
    await escape();
    await soon(focused).toContain(name);
  });

  it('offers old screenshots and the largest videos unmarked', async () => {
    await reopen(TABLET);
    await on.button(/^Largest videos, up to/).click();
    await heading('Old screenshots').waitFor();
    expect(await on.button('Keep all, Old screenshots').isDisabled()).toBe(true);
    await on.button(/^Kept, party\.mov, \d+ B$/).click();
    await text(`${proposals.length} photos and 1 video to delete`).waitFor();
    await expectAccessible();
  });

  it('shows what will go, and removes nothing while the local process is lost', async () => {
    await type('Shift+C');
    await heading(`Delete ${proposals.length} photos and 1 video?`).waitFor();
    await text(/system trash/).waitFor();
    const thumbnails = on.button(/^View, .*\.jpg/).filter({ has: app.page.locator('img') });
    await thumbnails.first().waitFor();
    const going = proposals.map(({ path, reason }) => `View, ${basename(path)}, ${reason}`);
    expect(going).toEqual(expect.arrayContaining(await labelsOf(thumbnails)));

    await app.page.route('**/api/*', (route) => route.abort());
    await on.button(/^Delete \d/).click();
    await app.page
      .getByRole('alert')
      .filter({ hasText: /Nothing was removed\.Lost contact/ })
      .waitFor();
    await expectAccessible();
    await app.page.unroute('**/api/*');
    expect(app.computer.trashedCount()).toBe(0);
  });

  it('asks again about a new favorite, then moves just the rest to the trash', async () => {
    const [loved, ...others] = proposals.map(({ path }) => path);
    writeFileSync(join(app.computer.photos, `${loved}.xmp`), xmpRated(5));
    const before = filesIn(app.computer.photos);
    await on.button('Try again').last().click();
    await text(/1 marked as favorite/).waitFor();
    expect(app.computer.trashedCount()).toBe(0);

    await on.button(`Delete ${others.length} photos and 1 video`).dblclick();
    await text(`Deleted ${others.length} photos and 1 video`).waitFor();
    await on.button(/^Clean up, Last sweep/).waitFor();
    const gone = [...others, 'party.mov'];
    expect(app.computer.trashedCount()).toBe(gone.length);
    expect(filesIn(app.computer.photos)).toEqual(
      Object.fromEntries(Object.entries(before).filter(([path]) => !gone.includes(path))),
    );
  });

  it('lists in History what went and how to get it back', async () => {
    await on.button(/^History/).click();
    await app.page.waitForURL('**/history');
    await app.page.reload();
    await text(/Put Back or Restore/).waitFor();
    await expectAccessible();
    await on.button(/photos and 1 video, [\d.]+ MB$/).click();
    await app.page.getByRole('dialog').getByText(basename(proposals[1]!.path)).waitFor();
    await expectAccessible();
  });

  it('finds nothing new since that sweep', async () => {
    await app.page.goto(new URL('/review', app.server.url).href);
    await on.button('Start a cleanup').click();
    await on.radio(/^New since last sweep/).click();
    await type('Shift+C');
    await heading('Your library looks tidy.').waitFor();
    await expectAccessible();
  });
});
