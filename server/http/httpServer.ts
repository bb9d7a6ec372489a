import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';
import { CommandError } from '@server/command';

/** Above the idle timeout of common load balancers, which would otherwise reuse a closed socket. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
/** Long enough for the slowest request, a dictation. */
const SHUTDOWN_TIMEOUT_MS = 60_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export interface HttpServer {
  port: number;
  /** Stops accepting connections and resolves once the requests in flight are answered. */
  close: () => Promise<void>;
}

/** Returns a function that closes the sockets of `server` that have no request in flight. */
function trackSockets(server: Server): () => void {
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => {
    sockets.add(socket.once('close', () => sockets.delete(socket)));
  });
  return () => {
    server.closeIdleConnections();
    // Node does not count a socket as idle before its first request.
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  };
}

export async function startHttpServer(
  listener: RequestListener,
  host: string,
  port: number,
): Promise<HttpServer> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, listener);
  const closeIdleSockets = trackSockets(server);
  await once(server.listen(port, host), 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    throw new CommandError(`Cannot listen on ${host}:${port} (${code}). Set PORT to a free port.`);
  });
  return {
    port: (server.address() as AddressInfo).port,
    close: async () => {
      server.prependListener('request', (_request, response) => {
        response.setHeader('Connection', 'close');
      });
      const idleTimer = setInterval(closeIdleSockets, IDLE_CHECK_INTERVAL_MS);
      const deadlineTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearInterval(idleTimer);
      clearTimeout(deadlineTimer);
    },
  };
}
