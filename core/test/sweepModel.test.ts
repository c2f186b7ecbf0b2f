import { build } from 'esbuild';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { expect, it } from 'vitest';
import { playSweeps } from './support/sweepModel';

it('loses no photo and miscounts none in 10,000 sequences of choices, changes and failures', async () => {
  const seen = await playSweeps(10_000);
  for (const outcome of ['deleted', 'declined', 'changed', 'failed', 'crashed'])
    expect(seen[outcome]).toBeGreaterThan(300);
});

async function modelWithout(file, guard, broken) {
  const breakGuard = ({ path }) => {
    const source = readFileSync(path, 'utf8');
    expect(source).toContain(guard);
    return { contents: source.replace(guard, broken), loader: 'ts' };
  };
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(new URL('support/sweepModel.ts', import.meta.url))],
    bundle: true,
    write: false,
    platform: 'node',
    external: ['fast-check', 'zod'],
    plugins: [
      { name: 'break', setup: ({ onLoad }) => onLoad({ filter: new RegExp(`cleanup.${file}\\.ts$`) }, breakGuard) },
    ],
  });
  const module = {};
  new Function('module', 'require', outputFiles[0].text)(module, createRequire(import.meta.url));
  return module.exports;
}

it.each([
  ['proposals', 'photo.isFavorite ||', ''],
  ['proposals', 'rank === 0 ||', ''],
  ['decisions', 'if (lock) continue;', ''],
  ['decisions', "sweep.state === 'reviewing'", 'true'],
  ['deleteConfirmed', "sweep.state !== 'confirmed'", 'false'],
  ['deleteConfirmed', 'spared.length > 0', 'false'],
  ['deleteConfirmed', 'await saveSweep({ ...sweep, pending: removals }, ports.storage);', ''],
  ['deleteConfirmed', 'if (stayed === 0)', "if (answer.kind === 'done')"],
  ['recheck', 'if (photo.isFavorite)', 'if (false)'],
  ['recheck', 'photo.modifiedAt !== item.modifiedAt', 'false'],
  ['recheck', 'photo.modifiedAt === keeper.modifiedAt', 'true'],
  ['recheck', 'photo !== undefined &&', 'photo === undefined ||'],
  ['recheck', 'chosen.length > 0 ? chosen : unmarked', 'chosen'],
  ['settle', '!stayed.has(assetId)', 'true'],
])('is a test that fails when %s lacks `%s`', async (file, guard, broken) => {
  const failure = await (await modelWithout(file, guard, broken)).playSweeps(10_000).catch((error) => error);
  expect(failure.cause?.code).toBe('ERR_ASSERTION');
});
