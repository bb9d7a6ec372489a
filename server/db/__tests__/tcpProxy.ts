import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** Forwards a free loopback port to the server of `databaseUrl`, and can simulate its outage. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let isDown = false;

  const server = createServer((downstream) => {
    if (isDown) return void downstream.destroy();
    const upstream = connect(Number(port || 5432), hostname);
    for (const [socket, peer] of [
      [downstream, upstream],
      [upstream, downstream],
    ]) {
      sockets.add(socket);
      socket.on('error', () => peer.destroy()).pipe(peer);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url: proxyUrl.href,
    startOutage: () => {
      isDown = true;
      for (const socket of sockets) socket.destroy();
    },
    endOutage: () => {
      isDown = false;
    },
    close: () => void server.close(),
  };
}
