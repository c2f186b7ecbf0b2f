import axe from 'axe-core';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium, type BrowserContextOptions, type Locator, type Page } from 'playwright-core';
import { aComputer } from '../support/program';
import { copySampleLibrary } from '../support/sampleLibrary';

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true };
export const TABLET = { viewport: { width: 1180, height: 820 } };

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const browserPath = [
  process.env.CHROME_PATH ?? '',
  ...(process.env.PATH ?? '').split(delimiter).flatMap((folder) => NAMES.map((name) => join(folder, name))),
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
].find((path) => existsSync(path));

const NO_BROWSER = 'No Chrome or Chromium was found. Install one, or set CHROME_PATH.';

/** For `describe.skipIf`. In CI a missing browser fails the tests instead. */
export const lacksBrowser = !browserPath && !process.env.CI;
if (lacksBrowser) console.warn(`The browser tests are skipped. ${NO_BROWSER}`);

export async function openPage(url: string, options: BrowserContextOptions) {
  if (!browserPath) throw new Error(NO_BROWSER);
  const browser = await chromium.launch({ executablePath: browserPath, args: ['--disable-gpu', '--disable-quic'] });
  const page = await (await browser.newContext(options)).newPage();
  page.setDefaultTimeout(90_000);

  /** Uncaught errors, breaches of the page's policy, and requests to any other host. A test expects none. */
  const faults: string[] = [];
  page.on('pageerror', (error) => faults.push(error.message));
  await page.addInitScript(
    "addEventListener('securitypolicyviolation', (event) => reportError(Error(event.violatedDirective)))",
  );
  page.on('request', (request) => {
    const address = new URL(request.url());
    if (address.protocol !== 'data:' && address.origin !== new URL(url).origin) faults.push(address.href);
  });
  await page.goto(url);
  return { page, faults, browser };
}

/** The real app in Chromium, on a copy of the sample library unless `fill` makes the folder. */
export async function openApp(
  options: BrowserContextOptions = PHONE,
  fill: (folder: string) => unknown = copySampleLibrary,
) {
  const computer = aComputer();
  await fill(computer.photos);
  const server = await computer.serve();
  const { page, faults, browser } = await openPage(server.url, options);

  async function close() {
    await browser.close();
    await server.stop();
    computer.remove();
  }
  return { page, computer, server, faults, close };
}

export type OpenApp = Awaited<ReturnType<typeof openApp>>;

/** Waits for the photos in view and for animations that end. */
export async function settled(page: Page) {
  await page.waitForFunction(() => {
    const isLoading = [...document.images].some((image) => {
      const { top, bottom, left, right } = image.getBoundingClientRect();
      return !image.complete && bottom > 0 && right > 0 && top < innerHeight && left < innerWidth;
    });
    const running = document.getAnimations().filter(({ playState }) => playState === 'running');
    return !isLoading && running.every(({ effect }) => effect?.getTiming().iterations === Infinity);
  });
}

export async function centreOf(locator: Locator) {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** What axe finds on the screen as it is, in dark and in light. */
export async function accessibilityFaults(page: Page) {
  await page.evaluate(axe.source);
  const faults: string[] = [];
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate('new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn)))');
    await settled(page);
    const { violations } = await page.evaluate<axe.AxeResults>('axe.run()');
    faults.push(
      ...violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${colorScheme}: ${id}: ${html.slice(0, 200)}`)),
    );
  }
  return faults;
}
