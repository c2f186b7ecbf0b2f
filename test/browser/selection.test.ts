import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { BrowserContextOptions } from 'playwright-core';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { copySampleLibrary } from '../support/sampleLibrary';
import { accessibilityFaults, centreOf, lacksBrowser, openApp, PHONE, TABLET, type OpenApp } from './harness';
import { selectionPage, writeFriends } from './selectionPage';

let app: OpenApp;
let on: ReturnType<typeof selectionPage>;

const soon = <Value>(read: () => Promise<Value>) => expect.poll(read, { timeout: 90_000 });
const expectAccessible = () => soon(() => accessibilityFaults(app.page)).toEqual([]);
const steps = <Step>(count: number, stepAt: (index: number) => Step) =>
  Array.from({ length: count + 1 }, (_, i) => stepAt(i));

async function keys(...names: string[]) {
  for (const name of names) await app.page.keyboard.press(name);
}

function runningOn(device: BrowserContextOptions) {
  beforeAll(async () => {
    app = await openApp(device, async (folder) => {
      await copySampleLibrary(folder);
      const friends = join(folder, 'Friends');
      await writeFriends(friends);
      writeFileSync(join(friends, 'torn.jpg'), readFileSync(join(friends, 'open.jpg')).subarray(0, 3000));
    });
    on = selectionPage(app.page);
  });
  beforeEach(() => app.page.goto(app.server.url).then(() => {}));
  afterEach(() => expect(app.faults.splice(0)).toEqual([]));
  afterAll(() => app.close());
}

describe.skipIf(lacksBrowser)('picking by touch on a phone', () => {
  runningOn(PHONE);

  it('turns the dial to a post, and saves those photos into a new folder', async () => {
    await on.pickFrom('Kyoto');
    const { x, y } = await centreOf(on.dial);
    // Twelve clicks of twelve degrees lie between the stops for a story and a post.
    await on.touch(
      steps(24, (i) => [{ x: x - 52 * Math.sin((i * Math.PI) / 30), y: y - 52 * Math.cos((i * Math.PI) / 30) }]),
    );
    await soon(on.fileNames).toHaveLength(10);
    const picked = await on.fileNames();
    expect(await on.tiles().allInnerTexts()).toEqual(picked.map(() => expect.stringMatching(/^[A-Z][a-z]+/)));
    await expectAccessible();

    await on.button('Save as album').tap();
    const name = await app.page.getByLabel('Album name').inputValue();
    await expectAccessible();
    await on.button('Save 10 photos').tap();
    await app.page.getByText('Album saved').first().waitFor();

    expect(name).toMatch(/^Kyoto, \w+ \d{4}$/);
    const saved = readdirSync(join(app.computer.photos, name)).filter((file) => file.endsWith('.jpg'));
    expect(saved.sort()).toEqual(picked.sort());
  });

  it('keeps by a long press and cuts by a right click, with undo, redo and a reload', async () => {
    await on.pickFrom('Lisbon');
    await on.button(/^10 Post/).tap();
    await on.toggle(/^Not chosen/).tap();
    await on.touch([[await centreOf(on.tiles('Not chosen').first())]], () => on.button(/^Keep,/).waitFor());
    await expectAccessible();
    await on.button(/^Keep,/).tap();
    await on.toggle(/^Not chosen/).tap();
    await on.tiles('Chosen').first().click({ button: 'right' });
    await on.button(/^Cut,/).tap();
    await soon(() => on.tiles('Cut').count()).toBe(1);
    await expectAccessible();

    await on.button('Undo').tap();
    await soon(() => on.tiles('Cut').count()).toBe(0);
    await on.button('Redo').tap();
    await soon(() => on.tiles('Kept|Cut').count()).toBe(2);
    const pinned = await on.fileNames('Kept|Cut');
    await on.toggle('Show groups').tap();
    await expectAccessible();

    await app.page.reload();
    await on.tiles('Look-alike').or(on.tiles()).first().waitFor();
    expect(await on.toggle('Show groups').isChecked()).toBe(true);
    await on.toggle('Show groups').tap();
    await soon(() => on.fileNames('Kept|Cut')).toEqual(pinned);
  });

  it('moves the timeline with the size, and jumps to a day of the sectioned grid', async () => {
    await on.pickFrom('Lisbon');
    await on.radio('Whole story').tap();
    for (const [stop, size] of [
      ['Book', 60],
      ['Post', 10],
      ['Story', 20],
    ] as const) {
      await on.button(`${size} ${stop} size`).tap();
      await soon(async () => (await on.picksByDay()).reduce((sum, picks) => sum + picks)).toBe(size);
    }
    expect(await on.picksByDay()).not.toContain(0);

    await on.toggle('By day').tap();
    await on.button(/^May \d+, Sintra, /).tap();
    await soon(async () => (await centreOf(app.page.getByRole('heading', { name: 'Sintra' }))).y).toBeLessThan(160);
    await expectAccessible();
  });

  it('swipes to the next photo, zooms on a double tap, and closes on a swipe down', async () => {
    await on.pickFrom('Lisbon');
    const [first, second] = await on.fileNames();
    await on.button(new RegExp(`, ${first}, `)).tap();
    const { x, y } = await centreOf(on.viewer.getByRole('img', { name: first }).locator('img').first());
    await on.touch(steps(8, (i) => [{ x: x + 100 - 25 * i, y }]));
    await on.viewer.getByRole('img', { name: second }).locator('img').first().waitFor();

    await app.page.mouse.dblclick(x, y);
    await soon(on.zooms).toEqual([{ scale: 3, across: 0.5 }]);
    await app.page.mouse.dblclick(x, y);
    await soon(on.zooms).toEqual([{ scale: 1, across: 0.5 }]);
    await expectAccessible();

    await on.touch(steps(8, (i) => [{ x, y: y + 25 * i }]));
    await on.viewer.waitFor({ state: 'hidden' });
  });

  it("closes only the topmost sheet or viewer on the browser's Back", async () => {
    await on.pickFrom('Friends');
    const address = app.page.url();
    await on.tiles().tap();
    await on.viewer.waitFor();
    await keys('Shift+?');
    for (const topmost of [on.dialog('Keyboard shortcuts'), on.viewer]) {
      await topmost.waitFor();
      await app.page.evaluate('history.back()');
      await topmost.waitFor({ state: 'hidden' });
      await soon(async () => app.page.url()).toBe(address);
    }
    expect(await on.fileNames()).toEqual(['open.jpg']);
    await app.page.goBack();
    await on.dial.waitFor({ state: 'hidden' });
  });

  it('compares two frames with zoom and pan locked, marks the blink, and changes the keeper', async () => {
    await on.pickFrom('Friends');
    expect(await on.fileNames()).toEqual(['open.jpg']);
    await on.tiles().tap();
    await on.button('Compare').tap();
    await on.button('Eyes closed, Face 2, Frame 2').waitFor();
    expect(await on.button(/^Face \d, Frame \d$/).count()).toBe(3);
    await expectAccessible();

    const { x, y } = await centreOf(on.viewer.getByRole('img', { name: 'closed.jpg' }));
    await on.touch(
      steps(12, (i) => [
        { x: x - 20 - 12 * i, y },
        { x: x + 20 + 12 * i, y },
      ]),
    );
    await on.touch(steps(8, (i) => [{ x: x - 20 * i, y }]));
    await soon(async () => (await on.zooms())[0]!.across).toBeGreaterThan(0.55);
    const [keeper, rival] = await on.zooms();
    expect(keeper!.scale).toBeGreaterThan(2);
    expect(rival).toEqual(keeper);

    await on.button('Make keeper').tap();
    await on.button('Close').tap();
    await soon(on.fileNames).toEqual(['closed.jpg']);
  });

  it('counts and lists what it could not judge', async () => {
    await on.pickFrom('Friends');
    await on.button('1 photo skipped').tap();
    await on.dialog('Not judged').getByText('torn.jpg').waitFor();
    await expectAccessible();
  });
});

describe.skipIf(lacksBrowser)('picking by keyboard in a wide window, with reduced motion', () => {
  runningOn({ ...TABLET, reducedMotion: 'reduce' });
  const previewed = () => app.page.getByRole('region', { name: 'Preview' }).getByRole('img').getAttribute('aria-label');

  it('sets the size by keys and by a typed number', async () => {
    await on.pickFrom('Lisbon');
    await on.dial.focus();
    await keys('Home', 'PageUp', 'ArrowUp', '=', '=', '-');
    await soon(on.size).toBe(13);
    await keys('1');
    await on.dialog('How many photos?').waitFor();
    await expectAccessible();
    await keys('6', 'Enter');
    await soon(on.fileNames).toHaveLength(16);
  });

  it('shrinks the grid while the sizes of its tiles are still on their way to the list', async () => {
    await on.pickFrom('Lisbon');
    // The web reports a view's size by a timer, which a busy machine runs late.
    await app.page.evaluate(`{
      const timer = setTimeout;
      const held = [];
      setTimeout = (task, delay, ...rest) => (delay === 0 ? held.push(task) && 0 : timer(task, delay, ...rest));
      window.heldTimers = () => held.length;
      window.runHeldTimers = () => {
        setTimeout = timer;
        held.forEach((task) => task());
      };
    }`);
    await app.page.setViewportSize({ ...TABLET.viewport, width: 1100 });
    await soon(() => app.page.evaluate('heldTimers()')).toBeGreaterThanOrEqual(await on.tiles().count());
    await on.button(/^10 Post/).click();
    await soon(on.fileNames).toHaveLength(10);

    await expect(app.page.evaluate('runHeldTimers()')).resolves.toBeUndefined();
    await app.page.setViewportSize(TABLET.viewport);
  });

  it('leaves the arrows to the diversity slider, and undoes its move while it has the focus', async () => {
    await on.pickFrom('Lisbon');
    const slider = app.page.getByRole('slider', { name: 'Diversity' });
    await slider.press('ArrowRight');
    await soon(() => slider.inputValue()).toBe('51');
    await keys('ControlOrMeta+z');
    await soon(() => slider.inputValue()).toBe('50');
  });

  it('walks the grid beside a preview, and keeps, cuts and undoes', async () => {
    await on.pickFrom('Lisbon');
    const names = await on.fileNames();
    await keys('ArrowRight', 'ArrowDown');
    await soon(previewed).toBe(names[5]);
    expect(await app.page.locator(':focus').getAttribute('aria-label')).toContain(names[5]);

    await keys('k', 'ArrowLeft', 'x');
    await soon(() => on.fileNames('Kept')).toEqual([names[5]]);
    await soon(on.fileNames).not.toContain(names[4]);
    await expectAccessible();
    await keys('ControlOrMeta+z', 'ControlOrMeta+z');
    await soon(() => on.fileNames('Chosen')).toEqual(names);

    await keys('Shift+?');
    await on.dialog('Keyboard shortcuts').getByText('Save as album').waitFor();
    await expectAccessible();
  });

  it('moves on after a cut, so that the next key acts on the photo in the ring', async () => {
    await on.pickFrom('Friends');
    await keys('=', 'ArrowLeft', 'x', 'k');
    await soon(() => on.fileNames('Kept')).toEqual(['closed.jpg']);
    expect(await on.fileNames('Cut')).toEqual(['open.jpg']);
  });

  it('compares side by side, zooming both frames by keys, buttons and the wheel', async () => {
    await on.pickFrom('Friends');
    await keys('ArrowRight', 'Enter');
    await on.viewer.waitFor();
    await keys('c', '=', '=', 'Shift+ArrowRight');
    await soon(on.zooms).toEqual(Array(2).fill({ scale: 4, across: 0.56 }));
    const [left, right] = await Promise.all((await on.viewer.getByRole('img').all()).map(centreOf));
    expect(left!.y).toBe(right!.y);

    await keys('0');
    await on.button('Zoom in').click();
    await app.page.mouse.move(left!.x, left!.y);
    await app.page.mouse.wheel(0, -300);
    await soon(on.zooms).toEqual(Array(2).fill({ scale: 4, across: 0.5 }));
    await expectAccessible();

    await keys('m', 'Escape');
    await on.viewer.waitFor({ state: 'hidden' });
    await soon(on.fileNames).toEqual(['closed.jpg']);
  });

  it('marks the picks as favorites, and shares them as a zip', async () => {
    await on.pickFrom('Kyoto');
    const picked = await on.fileNames();
    await keys('Shift+F');
    await app.page.getByText('Marked as favorites').first().waitFor();
    const { photos } = await app.computer.json('analyze', join(app.computer.photos, 'Kyoto'));
    expect(photos).toEqual(
      expect.arrayContaining(picked.map((path) => expect.objectContaining({ path, isFavorite: true }))),
    );

    const [download] = await Promise.all([app.page.waitForEvent('download'), keys('Shift+S')]);
    expect(download.suggestedFilename()).toMatch(/^Kyoto, .*\.zip$/);
  });
});
