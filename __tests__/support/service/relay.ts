import {once} from 'node:events';
import {connect, createServer} from 'node:net';

/** A way to the database that a test can cut, while the server itself stays up. */
export async function startRelay(databaseUrl) {
  const target = new URL(databaseUrl);
  const sockets = new Set();
  let isCut = false;

  const server = createServer(client => {
    if (isCut) {
      client.destroy();
      return;
    }
    const upstream = connect(Number(target.port || 5432), target.hostname);
    for (const [from, to] of [
      [client, upstream],
      [upstream, client],
    ]) {
      sockets.add(from);
      from.on('error', () => {}).on('close', () => to.destroy());
      from.pipe(to);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function cut() {
    isCut = true;
    sockets.forEach(socket => socket.destroy());
  }

  const host = `127.0.0.1:${server.address().port}`;
  return {
    url: Object.assign(new URL(databaseUrl), {host}).href,
    cut,
    mend() {
      isCut = false;
    },
    async stop() {
      cut();
      await once(server.close(), 'close');
    },
  };
}
