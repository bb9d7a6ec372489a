import { once } from 'node:events';
import { createServer, request as createRequest } from 'node:http';
import { onTestFinished } from 'vitest';

// A handler answers `response`; `forwardRequest` resolves to the API's reply.

async function relayReply(response, forwardRequest) {
  const reply = await forwardRequest();
  reply.pipe(response.writeHead(reply.statusCode, reply.headers));
}

export function dropConnection(response) {
  response.destroy();
}

export function createFixedHandler(status, body = '<html>Not the API</html>') {
  return (response) => response.writeHead(status).end(body);
}

/** Returns a handler that lets the API process the request, then answers with `handleRequest`. */
export function replaceReply(handleRequest) {
  return async (response, forwardRequest) => {
    (await forwardRequest()).resume();
    handleRequest(response);
  };
}

/** Starts a proxy to `apiUrl`. Its `handlers` map a path, or `*`, to a fault. */
export async function startFaultProxy(apiUrl) {
  const proxy = { handlers: {} };
  const server = createServer((request, response) => {
    const { url, method, headers } = request;
    const forwardRequest = () =>
      new Promise((resolve) => {
        const upstreamRequest = createRequest(apiUrl + url, { method, headers }, resolve);
        response.on('close', () => upstreamRequest.destroy());
        request.pipe(upstreamRequest.on('error', () => response.destroy()));
      });
    (proxy.handlers[url] ?? proxy.handlers['*'] ?? relayReply)(response, forwardRequest);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return Object.assign(proxy, { url: `http://127.0.0.1:${server.address().port}` });
}
