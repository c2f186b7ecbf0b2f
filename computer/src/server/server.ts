import { createAdaptorServer, type HttpBindings } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { bytesText } from '@photo-cleaner/core/model/amounts';
import { Hono, type MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { codeOf, explained } from '../library/diskErrors';
import type { Workspace } from '../workspace';
import { apiHandler } from './api';
import { guard, LOOPBACK, pagePolicy } from './guard';
import { thumbnailHandler } from './thumbnails';
import { zipDownloads } from './zipDownloads';

/** The stored review of 100,000 photos is about 25 MB. */
const MOST_BYTES = { call: 128e6, droppedFile: 500e6 };

export interface LocalServer {
  /** With the token. */
  url: string;
  close(): Promise<void>;
}

function atMost(maxSize: number): MiddlewareHandler {
  return bodyLimit({
    maxSize,
    onError: (context) => context.text(`That is over the limit of ${bytesText(maxSize)}.`, 413),
  });
}

function routes(workspace: Workspace, token: string, webFolder: string): Hono<{ Bindings: HttpBindings }> {
  const zips = zipDownloads(workspace.library);
  return new Hono<{ Bindings: HttpBindings }>()
    .use(pagePolicy, guard(token))
    .post('/api/:name', atMost(MOST_BYTES.call), apiHandler(workspace, zips))
    .post('/drop', atMost(MOST_BYTES.droppedFile), async (context) => {
      const { name = '', modifiedAt } = context.req.query();
      const content = context.req.raw.body ?? new Blob([]).stream();
      return context.text(
        await workspace.library.receive({ name, modifiedAt: Number(modifiedAt) || Date.now(), content }),
      );
    })
    .get('/photo', thumbnailHandler(workspace))
    .get('/zip/:ticket', zips.handler)
    .get('*', serveStatic({ root: webFolder }), serveStatic({ root: webFolder, path: 'index.html' }))
    .onError((error, context) => context.text(explained("That didn't work", error), 500));
}

/** Port 0 takes any free one. */
export async function startServer(
  workspace: Workspace,
  { port, webFolder }: { port: number; webFolder: string },
): Promise<LocalServer> {
  const token = randomBytes(24).toString('base64url');
  const server = createAdaptorServer({ fetch: routes(workspace, token, webFolder).fetch }) as Server;
  await once(server.listen(port, LOOPBACK), 'listening').catch((error: unknown) => {
    throw new Error(
      codeOf(error) === 'EADDRINUSE'
        ? `Port ${port} is in use; choose another with --port.`
        : explained(`Couldn't listen on port ${port}`, error),
    );
  });
  return {
    url: `http://${LOOPBACK}:${(server.address() as AddressInfo).port}/?token=${token}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
