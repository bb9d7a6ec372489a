import { once } from 'node:events';
import { createServer } from 'node:net';
import { CommandError } from '@server/command';

const MAX_PORT = 65_535;

async function isPortTaken(port: number, host: string): Promise<boolean> {
  const server = createServer();
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'EADDRINUSE';
  }
  await once(server.close(), 'close');
  return false;
}

/** Returns the port that the environment variable `name` selects, after checking that it is free. */
export async function requireFreePort(name: 'PORT' | 'METRO_PORT'): Promise<number> {
  const value = name === 'PORT' ? process.env.PORT || 3000 : process.env.METRO_PORT || 8081;
  const port = Number(value);
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    throw new CommandError(`${name} must be an integer from 1 to ${MAX_PORT}, not "${value}".`);
  }
  if ((await isPortTaken(port, '127.0.0.1')) || (await isPortTaken(port, '::1'))) {
    throw new CommandError(`Port ${port} is in use. Free it, or set ${name} to another port.`);
  }
  return port;
}
