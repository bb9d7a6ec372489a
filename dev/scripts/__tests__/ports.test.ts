import { afterEach, expect, test, vi } from 'vitest';
import { startHttpServer } from '@server/http/httpServer';
import { requireFreePort } from '../ports';

afterEach(() => vi.unstubAllEnvs());

test('a port in use is refused with the name of its variable', async () => {
  const server = await startHttpServer(() => {}, '127.0.0.1', 0);
  vi.stubEnv('METRO_PORT', String(server.port));
  await expect(requireFreePort('METRO_PORT')).rejects.toThrow(
    `Port ${server.port} is in use. Free it, or set METRO_PORT to another port.`,
  );
  await server.close();
});

test.each(['http', '0', '65536', '80.5'])('PORT=%s is refused', async (value) => {
  vi.stubEnv('PORT', value);
  await expect(requireFreePort('PORT')).rejects.toThrow('PORT must be an integer from 1 to 65535');
});
