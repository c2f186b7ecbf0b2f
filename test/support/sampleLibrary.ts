import { execFile } from 'node:child_process';
import { cpSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { CLI } from './program';

export const SAMPLE_DATA = fileURLToPath(new URL('../../.build/sample', import.meta.url));

/** The sample library is drawn once, and each test changes only its own copy. */
export async function copySampleLibrary(to: string) {
  const { stdout } = await promisify(execFile)(process.execPath, [CLI, 'sample', '--data-dir', SAMPLE_DATA]);
  cpSync(stdout.trim(), to, { recursive: true, preserveTimestamps: true });
}
