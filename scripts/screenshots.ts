// Photographs the app on the sample library, for the README: `npm run screenshots`.
import { execFileSync } from 'node:child_process';
import { mkdirSync, renameSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { openApp, PHONE, settled, TABLET } from '../test/browser/harness';
import { selectionPage } from '../test/browser/selectionPage';
import { CLI } from '../test/support/program';

const FOLDER = fileURLToPath(new URL('../docs/images', import.meta.url));
const [BEZEL, CORNER, GAP] = [16, 56, 44];
const PICTURE_WIDTH = 1700;
/** The app's own animations are drawn by script, where `settled` cannot see them. */
const ANIMATION_MS = 1000;

async function onDevice(screen: Buffer): Promise<Buffer> {
  const { width, height } = await sharp(screen).metadata();
  const slab = (margin: number): Buffer => {
    const size = `width="${width + 2 * margin}" height="${height + 2 * margin}"`;
    return Buffer.from(`<svg ${size}><rect ${size} rx="${CORNER + margin}" fill="#3A3A3C"/></svg>`);
  };
  const rounded = sharp(screen).composite([{ input: slab(0), blend: 'dest-in' }]);
  return sharp(slab(BEZEL))
    .composite([{ input: await rounded.toBuffer() }])
    .toBuffer();
}

async function writeSideBySide(name: string, screens: Buffer[]): Promise<void> {
  const devices = await Promise.all(screens.map(onDevice));
  const { width, height } = await sharp(devices[0]).metadata();
  const row = await sharp({
    create: { width: devices.length * (width + GAP) - GAP, height, channels: 4, background: 'transparent' },
  })
    .composite(devices.map((input, place) => ({ input, left: place * (width + GAP), top: 0 })))
    .png()
    .toBuffer();
  await sharp(row).resize(PICTURE_WIDTH).webp({ quality: 75, smartSubsample: true }).toFile(join(FOLDER, name));
}

/** The copy that the tests keep may have been drawn by older code. */
function drawSampleLibrary(folder: string): void {
  const drawn = execFileSync(process.execPath, [CLI, 'sample', '--data-dir', dirname(folder)], { encoding: 'utf8' });
  renameSync(drawn.trim(), folder);
}

const { page, close } = await openApp({ ...PHONE, deviceScaleFactor: 2 }, drawSampleLibrary);
const on = selectionPage(page);

async function photograph(): Promise<Buffer> {
  await page.waitForTimeout(ANIMATION_MS);
  await settled(page);
  return page.screenshot({ style: '* { outline: none !important }' });
}

async function goHome(): Promise<void> {
  await page.goto(new URL('/', page.url()).href);
  await on
    .button(/^Clean up/)
    .locator('img')
    .first()
    .waitFor();
}

try {
  await on.pickFrom('Lisbon');
  const selection = await photograph();
  await page.setViewportSize(TABLET.viewport);
  await on
    .tiles()
    .filter({ hasText: /^Best of \d/ })
    .first()
    .tap();
  const splitView = await photograph();

  await page.setViewportSize(PHONE.viewport);
  await goHome();
  await on.button(/^Clean up/).tap();
  await on.button('Run').tap();
  await on.button('Continue').waitFor();
  await on.button(/^Near-duplicates, /).tap();
  const review = await photograph();

  await on
    .button(/^To delete, Eyes closed/)
    .first()
    .click({ button: 'right' });
  await on.button(/^Eyes closed, Face/).tap();
  const comparison = await photograph();

  await goHome();
  const home = await photograph();

  mkdirSync(FOLDER, { recursive: true });
  await writeSideBySide('phone.webp', [home, selection, review, comparison]);
  await writeSideBySide('tablet.webp', [splitView]);
} finally {
  await close();
}
