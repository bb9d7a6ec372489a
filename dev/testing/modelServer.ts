import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

export type ReplyHandler = (response: ServerResponse) => void;

/** A loopback stand-in for a speech or language model server. */
export interface ModelServer {
  baseUrl: string;
  /** The requests since the last `setReply`. */
  requests: { url?: string; headers: IncomingHttpHeaders; body: Buffer }[];
  setReply: (handler: ReplyHandler) => void;
  close: () => Promise<void>;
}

export function createRawReply(body: string, status = 200): ReplyHandler {
  return (response) => response.writeHead(status, { 'Content-Type': 'application/json' }).end(body);
}

export function createJsonReply(body: unknown, status = 200): ReplyHandler {
  return createRawReply(JSON.stringify(body), status);
}

export function createCompletionReply(content: string | null): ReplyHandler {
  return createJsonReply({ choices: [{ index: 0, message: { role: 'assistant', content } }] });
}

export async function startModelServer(): Promise<ModelServer> {
  const requests: ModelServer['requests'] = [];
  let sendReply = createRawReply('', 500);
  const server = createServer(async (request, response) => {
    // A client that times out can abort its upload.
    const body = await buffer(request).catch(() => undefined);
    if (!body) return;
    requests.push({ url: request.url, headers: request.headers, body });
    sendReply(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    requests,
    setReply: (handler) => {
      requests.length = 0;
      sendReply = handler;
    },
    close: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
