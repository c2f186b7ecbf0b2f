import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join, relative } from 'node:path';

/** Swift source text by file name. A program's top-level code goes in `main.swift`. */
export type SwiftSources = Record<string, string>;

/** Thrown by a check that cannot run on this machine. It is reported, and is neither a pass nor a failure. */
export class Skipped extends Error {}

interface Toolchain {
  scratch: string;
  commandIn(folder: string, command: string[]): string[];
}

type Execute = (command: string[], input?: Uint8Array | string) => string;

// Where .ci/install-swift puts the compiler.
const DEBIAN_ROOT = process.env.SWIFT_ROOT ?? '/var/cache/photo-cleaner/swift';

function findToolchain(): Toolchain {
  if (spawnSync('swiftc', ['--version']).status === 0) return { scratch: tmpdir(), commandIn: (_, command) => command };
  if (!existsSync(join(DEBIAN_ROOT, '.installed')) || process.getuid?.() !== 0) {
    throw new Skipped('there is no Swift compiler. Put swiftc on the PATH, or run .ci/install-swift and this as root.');
  }
  const inRoot = ['unshare', '--pid', '--fork', `--mount-proc=${DEBIAN_ROOT}/proc`, 'chroot', DEBIAN_ROOT];
  return {
    scratch: join(DEBIAN_ROOT, 'tmp'),
    commandIn: (folder, command) => [...inRoot, 'env', '-C', relative(DEBIAN_ROOT, folder), 'TMPDIR=/tmp', ...command],
  };
}

function withSources<Result>(sources: SwiftSources, use: (execute: Execute) => Result): Result {
  const toolchain = findToolchain();
  const folder = mkdtempSync(join(toolchain.scratch, 'swift-'));
  try {
    for (const [name, text] of Object.entries(sources)) writeFileSync(join(folder, name), text);
    return use((command, input) => {
      const [program, ...args] = toolchain.commandIn(folder, command);
      const result = spawnSync(program!, args, { cwd: folder, input, encoding: 'utf8', maxBuffer: 2 ** 28 });
      if (result.status !== 0) throw new Error(`${command[0]} failed:\n${result.stderr || result.error}`);
      return result.stdout;
    });
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}

export function readSwift(paths: readonly string[]): SwiftSources {
  return Object.fromEntries(paths.map((path) => [basename(path), readFileSync(path, 'utf8')]));
}

/** Checks syntax alone, so it takes files that import Apple's frameworks. */
export function parseSwift(sources: SwiftSources): void {
  // The default style prints no error that lies at a file's very end.
  const parse = ['swiftc', '-frontend', '-parse', '-diagnostic-style', 'llvm'];
  withSources(sources, (execute) => execute([...parse, ...Object.keys(sources)]));
}

/** Compiles a program that needs at most Foundation, feeds it `input`, and returns what it printed. */
export function runSwift(sources: SwiftSources, input?: Uint8Array | string): string {
  return withSources(sources, (execute) => {
    execute(['swiftc', '-O', '-wmo', '-warnings-as-errors', '-o', 'program', ...Object.keys(sources)]);
    return execute(['./program'], input);
  });
}
