import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { drawFace, type FaceLook } from '../../computer/src/sample/drawFace';

type Point = { x: number; y: number };

/** Two tries at a photo of two people. In the second, one of them blinks. */
export async function writeFriends(folder: string) {
  mkdirSync(folder);
  const person = (look: FaceLook, x: number) => `<g transform="translate(${x} 560) scale(3.2)">${drawFace(look)}</g>`;
  for (const [second, eyes] of (['open', 'closed'] as const).entries()) {
    const people = person({ eyes: 'open' }, 520 + 20 * second) + person({ eyes, skin: '#b97a52' }, 1080);
    const picture = `<svg width="1600" height="1200"><path d="M0 0H1600V1200H0Z" fill="#8db8d6"/>${people}</svg>`;
    const taken = { IFD2: { DateTimeOriginal: `2023:06:01 12:00:0${second}` } };
    writeFileSync(join(folder, `${eyes}.jpg`), await sharp(Buffer.from(picture)).withExif(taken).jpeg().toBuffer());
  }
}

export function selectionPage(page: Page) {
  const control = (role: Parameters<Page['getByRole']>[0]) => (name: string | RegExp) =>
    page.getByRole(role, { name, exact: true });
  const [button, radio, toggle, dialog] = [control('button'), control('radio'), control('switch'), control('dialog')];
  const dial = control('slider')('Number of photos');
  const viewer = dialog('Photo viewer');
  const tiles = (states = 'Chosen|Kept') => button(new RegExp(`^(${states}), .*\\.jpg, `));

  /** Puts fingers down, moves them through the steps, and lifts them once `until` holds. */
  async function touch(steps: Point[][], until?: () => Promise<unknown>) {
    const device = await page.context().newCDPSession(page);
    for (const [step, fingers] of steps.entries()) {
      const touchPoints = fingers.map((point, id) => ({ ...point, id }));
      await device.send('Input.dispatchTouchEvent', { type: step ? 'touchMove' : 'touchStart', touchPoints });
    }
    await until?.();
    await device.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  return {
    button,
    radio,
    toggle,
    dialog,
    dial,
    viewer,
    tiles,
    touch,
    size: async () => Number(await dial.getAttribute('aria-valuenow')),
    async pickFrom(album: string) {
      await button(/^Pick the best/).click();
      await radio(new RegExp(`^${album}, \\d+ photos`)).click();
      await button('Next').click();
      await tiles().first().waitFor();
    },
    /** As they lie on screen. The list reuses its tiles, so their order in the page says nothing. */
    async fileNames(states?: string) {
      const placed = await tiles(states).evaluateAll((elements) =>
        elements.map((tile) => {
          const { x, y, width, height } = tile.getBoundingClientRect();
          return { label: tile.getAttribute('aria-label')!, x: x + width / 2, y: y + height / 2 };
        }),
      );
      placed.sort((a, b) => (Math.abs(a.y - b.y) > 10 ? a.y - b.y : a.x - b.x));
      return placed.map(({ label }) => /, ([^,]+\.jpg), /.exec(label)![1]!);
    },
    async picksByDay() {
      const days = page.getByRole('group', { name: 'Days and places' }).getByRole('button');
      return (await days.allInnerTexts()).map((text) => Number(text.split('\n').at(-1)));
    },
    /** For each frame in the viewer: how far it is magnified, and which point across it is in the middle. */
    zooms: () =>
      viewer.getByRole('img').evaluateAll((panes) =>
        panes.map((element) => {
          const [pane, picture] = [element, element.querySelector('img') ?? element].map((part) =>
            part.getBoundingClientRect(),
          );
          const scale = Math.max(picture.width / pane.width, picture.height / pane.height);
          const across = (pane.x + pane.width / 2 - picture.x) / picture.width;
          return { scale: Number(scale.toFixed(1)), across: Number(across.toFixed(2)) };
        }),
      ),
  };
}
