import { build } from 'esbuild';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

/** Before it imports a CommonJS package, Node scans its source for exports, which can cost more than loading it. */
const requireCommonJs = {
  name: 'require-commonjs',
  setup({ onResolve, onLoad }) {
    const namespace = 'required';
    onResolve({ filter: /^(sharp|piscina|exifreader|cli-progress|commander)$/, namespace: 'file' }, ({ path }) => ({
      path,
      namespace,
    }));
    onLoad({ filter: /./, namespace }, ({ path }) => ({ contents: `module.exports = require('${path}');` }));
  },
};

/** Bundles our own code and core's. The root's dependencies stay installed packages, as the LGPL ones must. */
export async function bundleCli(root) {
  const { dependencies } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
  const { metafile } = await build({
    absWorkingDir: root,
    entryPoints: { cli: 'computer/src/cli/main.ts', worker: 'computer/src/analyzer/worker.ts' },
    outdir: 'dist',
    chunkNames: 'chunks/[name]-[hash]',
    bundle: true,
    splitting: true,
    metafile: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(dependencies),
    plugins: [requireCommonJs],
    banner: {
      js: "import { createRequire as requireAt } from 'node:module'; const require = requireAt(import.meta.url);",
    },
    logLevel: 'warning',
  });
  for (const name of readdirSync(join(root, 'dist/chunks'))) {
    if (!(`dist/chunks/${name}` in metafile.outputs)) rmSync(join(root, 'dist/chunks', name), { force: true });
  }
}
