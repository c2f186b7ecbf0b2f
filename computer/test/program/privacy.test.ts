import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeEach, expect, it } from 'vitest';
import { CLI } from '../../../test/support/program';
import { clientOf } from '../support/localClient';
import { aTestComputer, writeTrip } from '../support/smallLibrary';

// The system calls are traced, so that native code, workers and child programs are seen too.
beforeEach(({ skip }) => skip(!process.env.CI && spawnSync('strace', ['-V']).status !== 0, 'strace is not installed.'));

function traced({ home, env, dataDir }, ...words) {
  const log = join(home, 'network.log');
  const tracing = ['-f', '--seccomp-bpf', '-e', 'trace=socket,connect,bind,sendto,sendmsg', '-o', log];
  const child = spawn('strace', [...tracing, process.execPath, CLI, ...words, '--data-dir', dataDir], {
    env,
    detached: true,
  });
  const internetCalls = once(child, 'exit').then(() =>
    readFileSync(log, 'utf8')
      .split('\n')
      .filter((line) => line.includes('AF_INET')),
  );
  return { child, internetCalls };
}

it('picks, saves, cleans and deletes without opening a network socket', async () => {
  const computer = aTestComputer();
  await writeTrip(computer.photos);
  expect(await traced(computer, 'pick', computer.photos, '--save', join(computer.home, 'Best')).internetCalls).toEqual(
    [],
  );
  expect(await traced(computer, 'clean', computer.photos, '--delete', '--yes').internetCalls).toEqual([]);
  expect(computer.trashedCount()).toBe(1);
});

it('serves both jobs to the app from one socket, bound to loopback', async () => {
  const computer = aTestComputer();
  await writeTrip(computer.photos);
  const { child, internetCalls } = traced(computer, computer.photos, '--no-open');
  try {
    const { call, send } = clientOf(String((await once(child.stdout, 'data'))[0]));
    await call('list');
    await call('analyze', ['day1.jpg', 'day2.jpg'], 'close');
    await send('/photo?id=day1.jpg');
    await call('createAlbum', 'Best', ['day2.jpg']);
    await call('delete', ['day1 copy.jpg']);
  } finally {
    process.kill(-child.pid, 'SIGTERM');
  }
  expect(await internetCalls).toEqual([
    expect.stringContaining('socket('),
    expect.stringMatching(/bind\(.*"127\.0\.0\.1"/),
  ]);
});
