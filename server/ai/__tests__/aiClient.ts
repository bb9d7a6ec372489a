import { readFileSync } from 'node:fs';
import { eq } from 'drizzle-orm';
import { monthlyUsage } from '@server/db/schema';

export function readFixture(fileName) {
  return readFileSync(new URL(`fixtures/${fileName}`, import.meta.url));
}

/** Each `theatreNumber` gives distinct content. */
export function createReport(theatreNumber = 0) {
  return [
    `Theatre: ${theatreNumber}`,
    'Date of surgery: 2 May 2024',
    'Diagnosis: Acute appendicitis',
    'Procedure: Laparoscopic appendectomy',
    'Surgeon: Dr Novak',
  ].join('\n');
}

/** Signs in a new account of `server` and returns its requests. */
export async function createAiClient(server) {
  const { accessToken, user } = await server.signIn();
  let bearer = accessToken;

  async function sendRequest(method, path, contentType, body, signal?) {
    const headers = { Authorization: `Bearer ${bearer}`, 'Content-Type': contentType };
    const response = await fetch(server.url + path, { method, headers, body, signal });
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
  }

  function sendJson(method, path, body, signal?) {
    return sendRequest(method, path, 'application/json', JSON.stringify(body), signal);
  }

  return {
    sendJson,
    postScan: (text, { signal, ...context } = {}) =>
      sendJson('POST', '/ai/scan', { text, referenceDate: '2026-03-11', ...context }, signal),
    postVoice: (bytes, { contentType = 'audio/wav', signal, ...context } = {}) =>
      sendRequest('POST', `/ai/voice?${new URLSearchParams(context)}`, contentType, bytes, signal),
    /** Also signs in again, because the access token expires. */
    advanceClock: async (durationMs) => {
      server.advanceClock(durationMs);
      bearer = (await server.signIn(user.email)).accessToken;
    },
    listUsage: () =>
      server.dependencies.database
        .select({ scans: monthlyUsage.scans, voice: monthlyUsage.voice })
        .from(monthlyUsage)
        .where(eq(monthlyUsage.accountId, user.id))
        .orderBy(monthlyUsage.month),
  };
}
