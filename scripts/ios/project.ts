import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { expoEnvironment, root } from '../build.js';

export const APP = join(root, 'app');
export const MODULE = join(APP, 'modules/photo-engine');

export function swiftFilesUnder(folder: string): string[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.swift'))
    .map((path) => join(folder, path));
}

export function runExpo(tool: 'cli' | 'autolinking' | 'modules', args: string[], cwd: string): string {
  const program = createRequire(join(APP, 'package.json')).resolve(`expo/bin/${tool}`);
  const env = { ...expoEnvironment, CI: '1', EXPO_NO_GIT_STATUS: '1' };
  return execFileSync(process.execPath, [program, ...args], { cwd, env, encoding: 'utf8', stdio: 'pipe' });
}

/** Inside the checkout, so that its packages resolve, and in a folder that git ignores. */
export function inScratchFolder<Result>(use: (folder: string) => Result): Result {
  mkdirSync(join(root, '.build'), { recursive: true });
  const folder = mkdtempSync(join(root, '.build/ios-'));
  try {
    return use(folder);
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}
