import { encode } from '@msgpack/msgpack';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import sharp from 'sharp';
import { beforeAll, expect, it } from 'vitest';
import { aComputer } from '../../../test/support/program';
import { clientOf } from '../support/localClient';
import { photoBytes, writeAnyFile, writePhoto } from '../support/photoFiles';
import { filesIn, writeTrip } from '../support/smallLibrary';

const computer = aComputer();
let client: ReturnType<typeof clientOf>;
let port: string;

beforeAll(async () => {
  await writeTrip(computer.photos);
  await writePhoto(join(computer.home, 'private.jpg'));
  computer.env.PHOTO_CLEANER_WEB = join(computer.home, 'web');
  await writeAnyFile(join(computer.home, 'web', 'index.html'), 'the app');
  const server = await computer.serve();
  [client, port] = [clientOf(server.url), new URL(server.url).port];
  return () => server.stop().then(computer.remove);
});

it.each([
  ['no token', { cookie: '' }, 401],
  ['another Origin', { origin: 'http://127.0.0.1:1' }, 403],
  ['another Host', { host: 'photos.example' }, 403],
  ['a page on another port behind it', { 'sec-fetch-site': 'same-site' }, 403],
])('refuses a request with %s', async (_, headers, status) => {
  for (const path of ['/', '/?token=wrong', '/photo?id=day1.jpg'])
    expect((await client.send(path, { headers })).status).toBe(status);
  expect((await client.send('/api/delete', { headers, body: encode(['day1.jpg']) })).status).toBe(status);
  expect(computer.trashedCount()).toBe(0);
});

it('gives the page, at any of its addresses, a cookie and a policy that allows no other host', async () => {
  const { body, headers } = await client.send(`/selection/abc?token=${client.token}`, { headers: { cookie: '' } });
  expect(String(body)).toBe('the app');
  expect(headers['set-cookie'][0]).toMatch(/HttpOnly; SameSite=Strict/);
  expect(headers['content-security-policy']).toContain("default-src 'self';");
});

it('serves a thumbnail, and a new one after an edit', async () => {
  const sizeNow = async () => sharp((await client.send('/photo?id=day4.jpg&pixels=200')).body).metadata();
  expect(await sizeNow()).toMatchObject({ width: 256, height: 192 });
  await writePhoto(join(computer.photos, 'day4.jpg'), { width: 600, height: 800 });
  expect(await sizeNow()).toMatchObject({ width: 192, height: 256 });
});

it.each(['../private.jpg', join(computer.home, 'private.jpg'), '/dropped/../../../../private.jpg'])(
  'neither shows nor deletes a file outside the library (%#)',
  async (id) => {
    expect((await client.send(`/photo?id=${encodeURIComponent(id)}`)).status).toBe(404);
    await expect(client.call('prepareZip', [id])).rejects.toThrow('no longer in the folder');
    await client.call('delete', [id]);
    expect(readdirSync(computer.home)).toContain('private.jpg');
  },
);

it('keeps an album name and a storage key from leaving their folders', async () => {
  const album = await client.call('createAlbum', '../<b>Best\n\u001b[2J', ['day2.jpg']);
  expect(readdirSync(computer.photos)).toContain(album.id);
  await expect(client.call('writeStored', '../../escaped', 'text')).rejects.toThrow('not a name');
});

it('refuses a malformed call, an unknown one, and one over the size limit before reading it', async () => {
  const statusOf = async (path, body, headers = {}) => (await client.send(path, { body, headers })).status;
  expect(await statusOf('/api/read', encode([7]))).toBe(400);
  expect(await statusOf('/api/read', Uint8Array.of(0xdd, 0xff, 0xff, 0xff, 0xff))).toBe(400);
  expect(await statusOf('/api/writeStored', Buffer.concat([encode('key'), encode('text').subarray(0, 3)]))).toBe(400);
  expect(await statusOf('/api/constructor', encode([]))).toBe(404);
  expect(await statusOf('/api/read', encode([]), { 'content-length': 129e6 })).toBe(413);
});

it('keeps the stored text when a write is cut off between two of its parts', async () => {
  await client.call('writeStored', 'sweep.cut', 'as it was');
  const sent = Buffer.concat([encode('sweep.cut'), encode('the first part')]);
  const head = [
    'POST /api/writeStored HTTP/1.1',
    `Host: 127.0.0.1:${port}`,
    `Cookie: photo-cleaner-${port}=${client.token}`,
    `Content-Length: ${sent.length + encode('the second').length}`,
  ];
  const socket = connect(Number(port), '127.0.0.1').resume();
  await once(socket.end(Buffer.concat([Buffer.from(`${head.join('\r\n')}\r\n\r\n`), sent])), 'close');
  await client.call('writeStored', 'sweep.later', 'gives the first write time to land');
  expect(await client.call('readStored', 'sweep.cut')).toBe('as it was');
});

it("takes a dropped file for the library's own photo, or else works on a copy of it", async () => {
  const drop = async (name, body) =>
    String((await client.send(`/drop?name=${encodeURIComponent(name)}`, { body })).body);
  const ids = [
    await drop('day3.jpg', readFileSync(join(computer.photos, 'day3.jpg'))),
    await drop('day3.jpg', await photoBytes({ scene: 50 })),
    await drop('../notes.txt', Buffer.from('not a photo')),
  ];
  const adopted = (await client.call('adoptDropped', ids)).map(({ assetId }) => assetId).sort();
  expect(adopted).toEqual([ids[1], 'day3.jpg']);
  expect(await client.call('analyze', [ids[1]], 'quick')).toMatchObject([{ content: 'scene' }]);
  await client.call('createAlbum', 'Mixed', adopted);
  expect(Object.keys(filesIn(join(computer.photos, 'Mixed')))).toEqual(
    expect.arrayContaining(['day3 2.jpg', 'day3.jpg']),
  );
});

it('zips the files as they are', async () => {
  const { body } = await client.send(await client.call('prepareZip', ['day1.jpg', 'day2.jpg']));
  for (const name of ['day1.jpg', 'day2.jpg'])
    expect(body.includes(readFileSync(join(computer.photos, name)))).toBe(true);
});

it('says so when its port is taken', async () => {
  await expect(computer.serve(computer.photos, '--port', port)).rejects.toThrow(`Port ${port} is in use`);
});
