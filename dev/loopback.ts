import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {getRequestListener} from '@hono/node-server';

/** Takes a port first, as what is served there has to know its own address. */
export async function listenOnLoopback(port = 0) {
  const server = createServer();
  // Closing idle connections would race with clients that reuse them.
  server.keepAliveTimeout = 0;
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    serve(fetch: Parameters<typeof getRequestListener>[0]) {
      server.on(
        'request',
        getRequestListener(fetch, {overrideGlobalObjects: false}),
      );
    },
    async stop() {
      const closed = new Promise(resolve => server.close(resolve));
      server.closeAllConnections();
      await closed;
    },
  };
}
