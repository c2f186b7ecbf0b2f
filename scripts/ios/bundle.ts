import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { APP, inScratchFolder, runExpo } from './project';
import { Skipped } from './swift';

const HERMES_MAGIC = 0x1f1903c103bc1fc6n;
const NOT_FOR_PHONES = /^\/(test|dev|bench|computer|(app|core)\/test|app\/src\/platform\/browser)\//;
const ENTRY_OF_PHONES = '/app/src/platform/createPlatform.ios.ts';

/** `sources` are a source map's, which start at the checkout's root. */
export function inspectSources(sources: readonly string[]): void {
  const strays = sources.filter((source) => NOT_FOR_PHONES.test(source));
  assert.ok(strays.length === 0, `The bundle holds ${strays.join(', ')}.`);
  assert.ok(sources.includes(ENTRY_OF_PHONES), `The bundle lacks ${ENTRY_OF_PHONES}.`);
}

export function checkBundle(): void {
  const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
  inScratchFolder((folder) => {
    const options = ['--source-maps', '--output-dir', folder, ...(hasHermesCompiler ? [] : ['--no-bytecode'])];
    runExpo('cli', ['export', '--platform', 'ios', ...options], APP);
    const bundle = join(
      folder,
      JSON.parse(readFileSync(join(folder, 'metadata.json'), 'utf8')).fileMetadata.ios.bundle,
    );
    inspectSources(JSON.parse(readFileSync(`${bundle}.map`, 'utf8')).sources);
    if (!hasHermesCompiler) throw new Skipped('its contents are right, but Hermes has no compiler for Linux on Arm.');
    assert.equal(readFileSync(bundle).readBigUInt64LE(), HERMES_MAGIC, 'The bundle is not Hermes bytecode.');
  });
}
