// Opens a development build of the app with the local store, to show the free tier and Upgrade in a browser.
import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { build, expoEnvironment, root } from '../scripts/build.js';

const webFolder = join(root, '.build', 'web-free');

await build('cli');
const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
execFileSync(
  process.execPath,
  [expo, 'export', '--dev', '--no-minify', '--platform', 'web', '--output-dir', webFolder],
  {
    cwd: join(root, 'app'),
    env: { ...expoEnvironment, PHOTO_CLEANER_STORE: 'local' },
    stdio: 'inherit',
  },
);
process.env.PHOTO_CLEANER_WEB = webFolder;
process.chdir(process.env.INIT_CWD ?? '.');
await import('../dist/cli.js');
