import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readdirSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

export const CLI = fileURLToPath(new URL('../../dist/cli.js', import.meta.url));

/** A user's computer in a temporary folder: their photos, the program's data, and their trash. */
export function aComputer() {
  const home = realpathSync(mkdtempSync(join(tmpdir(), 'photo-cleaner-')));
  const [photos, dataDir] = [join(home, 'Photos'), join(home, 'data')];
  const env: NodeJS.ProcessEnv = { ...process.env, HOME: home, XDG_DATA_HOME: join(home, 'share') };
  const trash = join(home, 'share', 'Trash', 'files');
  const start = (...words: string[]) =>
    spawn(process.execPath, [CLI, ...words, '--data-dir', dataDir], { env, cwd: home });

  async function answer(typed: string, ...words: string[]) {
    const child = start(...words);
    child.stdin.end(typed);
    const [stdout, stderr, [status]] = await Promise.all([
      text(child.stdout),
      text(child.stderr),
      once(child, 'close'),
    ]);
    return { stdout, stderr, status };
  }

  return {
    home,
    photos,
    dataDir,
    env,
    start,
    answer,
    run: (...words: string[]) => answer('', ...words),
    async json(...words: string[]) {
      const { stdout, stderr, status } = await answer('', ...words, '--json');
      if (status !== 0) throw new Error(`Exit ${status}: ${stderr}`);
      return JSON.parse(stdout);
    },
    /** Starts the local process on a folder. */
    async serve(folder = photos, ...words: string[]) {
      const child = start(folder, '--no-open', ...words);
      const closed = once(child, 'close');
      const refusal = text(child.stderr).then((message) => new Error(message));
      const first = await Promise.race([once(child.stdout, 'data'), refusal]);
      if (first instanceof Error) throw first;
      return { url: String(first).trim(), stop: async () => void (child.kill('SIGKILL'), await closed) };
    },
    trash,
    trashedCount: () => (existsSync(trash) ? readdirSync(trash).length : 0),
    remove: () => rmSync(home, { recursive: true, force: true }),
  };
}

export type Computer = ReturnType<typeof aComputer>;
