import {once} from 'node:events';
import net from 'node:net';
import {pipeline} from 'node:stream';

/** Forwards a loopback port to `databaseUrl`. Stopping and starting it simulates a restart. */
export async function startDatabaseProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = {host: url.hostname, port: url.port || 5432};
  const sockets = new Set();
  const server = net.createServer(socket => {
    sockets.add(socket);
    pipeline(socket, net.connect(target), socket, () => sockets.delete(socket));
  });
  const listenOnPort = port =>
    once(server.listen(port, '127.0.0.1'), 'listening');
  await listenOnPort(0);
  url.host = `127.0.0.1:${server.address().port}`;
  return {
    databaseUrl: url.href,
    start: () => listenOnPort(Number(url.port)),
    async stop() {
      sockets.forEach(socket => socket.resetAndDestroy());
      await once(server.close(), 'close');
    },
  };
}
