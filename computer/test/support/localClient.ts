import { decodeMulti, encode } from '@msgpack/msgpack';
import { once } from 'node:events';
import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';

/** Speaks to a local process that the test started, at the address that it printed. */
export function clientOf(url: string) {
  const { port, searchParams } = new URL(url);
  const token = searchParams.get('token');

  async function send(path: string, { headers = {}, body = undefined as Uint8Array | undefined } = {}) {
    const method = body ? 'POST' : 'GET';
    const asking = request({
      host: '127.0.0.1',
      port,
      path,
      method,
      agent: false,
      headers: { cookie: `photo-cleaner-${port}=${token}`, ...headers },
    });
    const [response] = await once(asking.end(body), 'response');
    return { status: response.statusCode, headers: response.headers, body: await buffer(response) };
  }

  async function call(name: string, ...values: unknown[]) {
    const body = Buffer.concat(values.map((value) => encode(value)));
    const last = [...decodeMulti((await send(`/api/${name}`, { body })).body)].at(-1);
    if (last.error) throw new Error(last.error);
    return last.result;
  }
  return { token, send, call };
}
