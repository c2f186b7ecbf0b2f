import { build } from './build.js';

const WITHOUT_THE_APP = ['pick', 'clean', 'trips', 'analyze', 'sample', 'help', '--help', '-h', '--version', '-V'];

const opensTheApp = !process.argv.slice(2).some((word) => WITHOUT_THE_APP.includes(word));
await build('cli', ...(opensTheApp ? ['web'] : []));
// npm runs scripts in the package's folder, and the user's paths start from their own.
process.chdir(process.env.INIT_CWD ?? '.');
await import('../dist/cli.js');
