// Opens a development build of the app with the local store, to show the free tier and Upgrade in a browser.
import { join } from 'node:path';
import { build, exportWeb, root } from '../scripts/build.js';

const webFolder = join(root, '.build', 'web-free');

await build('cli');
exportWeb(webFolder, ['--dev', '--no-minify'], { PHOTO_CLEANER_STORE: 'local' });
process.env.PHOTO_CLEANER_WEB = webFolder;
process.chdir(process.env.INIT_CWD ?? '.');
await import('../dist/cli.js');
