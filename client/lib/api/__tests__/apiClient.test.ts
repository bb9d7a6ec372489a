import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { FREE_ENTITLEMENT } from '@shared/billing';
import { ApiError, createApiClient, createPublicApi } from '..';

const INITIAL_TOKENS = { accessToken: 'access-1', refreshToken: 'refresh-1' };
const ROTATED_TOKENS = { accessToken: 'access-2', refreshToken: 'refresh-2' };
const DRAFT = { procedure: 'Apendektómia', confidence: { procedure: 0.9 } };
const VOICE_REQUEST = { audio: new Uint8Array([0, 255, 7]), mimeType: 'audio/mp4' };

function sendJson(response, status, body, headers = {}) {
  response.writeHead(status, headers).end(JSON.stringify(body));
}

function sendError(response, status, code, headers) {
  sendJson(response, status, { error: { code, message: code } }, headers);
}

/** Starts a server that answers with `handleRequest`, and returns a client for it. */
async function startClient(handleRequest) {
  const requests = [];
  const server = createServer(async (message, response) => {
    const request = { url: message.url, headers: message.headers, body: await buffer(message) };
    requests.push(request);
    handleRequest(request, response);
    server.emit('handled');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const options = {
    apiUrl: `http://127.0.0.1:${server.address().port}/`,
    tokens: INITIAL_TOKENS,
    saveTokens: vi.fn(async () => {}),
    onSessionEnd: vi.fn(),
  };
  return { ...options, server, requests, api: createApiClient(options) };
}

/** Starts a client whose access token has expired; `handleRefresh` answers the refresh call. */
function startExpiredClient(handleRefresh) {
  return startClient((request, response) => {
    if (request.url === '/auth/refresh') return handleRefresh(response);
    const isRotated = request.headers.authorization === `Bearer ${ROTATED_TOKENS.accessToken}`;
    if (isRotated) return sendJson(response, 200, FREE_ENTITLEMENT);
    return sendError(response, 401, 'unauthorized');
  });
}

afterEach(() => vi.useRealTimers());

describe('requests and replies', () => {
  it('uploads audio as raw bytes with its context in the query', async () => {
    const { api, requests } = await startClient((_, response) => sendJson(response, 200, DRAFT));
    const context = { locale: 'sk', referenceDate: '2026-11-03' };

    expect(await api.structureVoice({ ...VOICE_REQUEST, ...context })).toEqual(DRAFT);
    expect(requests).toMatchObject([
      {
        url: '/ai/voice?locale=sk&referenceDate=2026-11-03',
        headers: { 'content-type': 'audio/mp4', authorization: 'Bearer access-1' },
        body: Buffer.from(VOICE_REQUEST.audio),
      },
    ]);
  });

  it('reports the code, status and Retry-After of an error reply', async () => {
    const { api } = await startClient((_, response) =>
      sendError(response, 429, 'rate_limited', { 'Retry-After': '42' }),
    );
    const error = await api.startTrial().catch((reason) => reason);

    expect(error).toBeInstanceOf(ApiError);
    expect(error).toMatchObject({ code: 'rate_limited', status: 429, retryAfterSeconds: 42 });
  });

  it.each([
    ['an unknown error code', 418, { error: { code: 'newer_code', message: '' } }],
    ['a body that violates the schema', 200, { premium: 'yes' }],
  ])('reports %s as internal_error', async (_name, status, body) => {
    const { api } = await startClient((_, response) => sendJson(response, status, body));
    await expect(api.getEntitlement()).rejects.toMatchObject({ code: 'internal_error', status });
  });

  it('reports a dropped connection as offline', async () => {
    const { apiUrl } = await startClient((_, response) => response.destroy());
    const expectedError = { code: 'offline', status: null };
    await expect(createPublicApi(apiUrl).checkHealth()).rejects.toMatchObject(expectedError);
  });

  it('sends JSON through requestApi and accepts an empty reply', async () => {
    const { api, requests } = await startClient((_, response) => response.writeHead(204).end());

    expect(await api.requestApi('PUT', '/example', { state: 'trial' })).toBeUndefined();
    expect(JSON.parse(requests[0].body)).toEqual({ state: 'trial' });
  });
});

describe('replies that do not come from the API', () => {
  it.each([
    [200, 'offline'],
    [307, 'offline'],
    [401, 'offline'],
    [413, 'offline'],
    [511, 'offline'],
    [502, 'service_unavailable'],
  ])('reports HTML with status %i as %s', async (status, code) => {
    const { api, requests, onSessionEnd } = await startClient((_, response) =>
      response.writeHead(status, { Location: '/portal' }).end('<html>Wi-Fi login</html>'),
    );

    await expect(api.deleteAccount()).rejects.toMatchObject({ code });
    await expect(api.requestApi('GET', '/entitlement')).rejects.toMatchObject({ code });
    expect(requests).toHaveLength(2);
    expect(onSessionEnd).not.toHaveBeenCalled();
  });
});

describe('timeout and cancellation', () => {
  it.each([
    [15_000, (api) => api.exportData()],
    [60_000, (api) => api.structureVoice(VOICE_REQUEST)],
  ])('times out after %i ms when the body stalls', async (timeoutMs, callApi) => {
    const { api, server } = await startClient((_, response) => response.writeHead(200).write('{'));
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    const handleError = vi.fn();
    const result = callApi(api).catch(handleError);
    await once(server, 'handled');

    await vi.advanceTimersByTimeAsync(timeoutMs - 1);
    expect(handleError).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(1);
    await result;
    expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
  });

  it('closes the connection when the signal aborts, and sends nothing after that', async () => {
    const controller = new AbortController();
    let connectionClosure;
    const { api, requests } = await startClient((_, response) => {
      connectionClosure = once(response, 'close');
      controller.abort();
    });

    await expect(api.exportData(controller.signal)).rejects.toMatchObject({ code: 'cancelled' });
    await connectionClosure;
    await expect(api.exportData(controller.signal)).rejects.toMatchObject({ code: 'cancelled' });
    expect(requests).toHaveLength(1);
  });
});

describe('token refresh', () => {
  const sendTokens = (response) => sendJson(response, 200, ROTATED_TOKENS);

  it('shares one refresh between parallel 401s', async () => {
    const { api, requests, saveTokens } = await startExpiredClient(sendTokens);
    const replies = await Promise.all(Array.from({ length: 5 }, () => api.getEntitlement()));

    expect(replies).toEqual(Array(5).fill(FREE_ENTITLEMENT));
    expect(requests.filter(({ url }) => url === '/auth/refresh')).toHaveLength(1);
    expect(saveTokens.mock.calls).toEqual([[ROTATED_TOKENS]]);
  });

  it('completes the refresh when the request that started it is cancelled', async () => {
    const controller = new AbortController();
    const { api, saveTokens } = await startExpiredClient((response) => {
      controller.abort();
      sendTokens(response);
    });

    await expect(api.startTrial(controller.signal)).rejects.toMatchObject({ code: 'cancelled' });
    expect(await api.getEntitlement()).toEqual(FREE_ENTITLEMENT);
    expect(saveTokens).toHaveBeenCalledOnce();
  });

  it('does not use rotated tokens that could not be saved', async () => {
    const { api, requests, saveTokens } = await startExpiredClient(sendTokens);
    saveTokens.mockRejectedValueOnce(new Error('The keychain is locked.'));

    await expect(api.getEntitlement()).rejects.toThrow('The keychain is locked.');
    expect(requests.at(-1).url).toBe('/auth/refresh');
    expect(await api.getEntitlement()).toEqual(FREE_ENTITLEMENT);
  });

  it.each([
    ['unauthorized', 'session_expired'],
    ['account_deleted', 'account_deleted'],
  ])('ends the session when the refresh is refused with %s', async (code, expectedReason) => {
    const { api, onSessionEnd } = await startExpiredClient((response) =>
      sendError(response, 401, code),
    );

    await expect(api.getEntitlement()).rejects.toMatchObject({ code });
    expect(onSessionEnd.mock.calls).toEqual([[expectedReason]]);
  });

  it.each([
    ['a 503', (response) => sendError(response, 503, 'service_unavailable')],
    ['a dropped connection', (response) => response.destroy()],
    ['a 401 from a captive portal', (response) => response.writeHead(401).end('<html></html>')],
    ['tokens that are refused again', (response) => sendJson(response, 200, INITIAL_TOKENS)],
  ])('keeps the session when the refresh gives %s', async (_name, handleRefresh) => {
    const { api, onSessionEnd } = await startExpiredClient(handleRefresh);

    await expect(api.getEntitlement()).rejects.toBeInstanceOf(ApiError);
    expect(onSessionEnd).not.toHaveBeenCalled();
  });
});
