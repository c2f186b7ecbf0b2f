import { mkdirSync } from 'node:fs';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { storage } from '../../app/src/platform/browser/storage';
import { clientOf } from '../../computer/test/support/localClient';
import { aComputer } from '../support/program';

const computer = aComputer();
let server: Awaited<ReturnType<typeof computer.serve>>;

beforeAll(async () => {
  mkdirSync(computer.photos);
  server = await computer.serve();
  const client = clientOf(server.url);
  vi.stubGlobal('document', { hidden: false });
  vi.stubGlobal('fetch', async (path: string, request: { body: Blob }) => {
    const { body, status } = await client.send(path, { body: new Uint8Array(await request.body.arrayBuffer()) });
    return new Response(body, { status });
  });
});
afterAll(() => server.stop().then(computer.remove));

it('stores an empty text', async () => {
  await storage.write('sweep.empty', '');
  expect(await storage.read('sweep.empty')).toBe('');
});

it.each(['', 'a', 'ab', 'abc'])(
  'stores a text of many parts whole, wherever its odd characters fall (%#)',
  async (lead) => {
    const text = lead + '🎉\uFEFF,'.repeat(300_000);
    await storage.write('review.long', text);
    expect((await storage.read('review.long')) === text).toBe(true);
  },
);
