import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const packageRoot = dirname(createRequire(import.meta.url).resolve('photo-selection-cleaner/package.json'));

/** A file that the build made, whether this code runs from the bundle or from source. */
export function builtPath(...names: string[]): string {
  return join(packageRoot, 'dist', ...names);
}
