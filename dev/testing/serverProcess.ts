import { spawn } from 'node:child_process';
import { once } from 'node:events';

const URL_PATTERN = /http:\/\/127\.0\.0\.1:(\d+)/;

export interface ServerProcess {
  url: string;
  port: number;
  /** Returns what the process has written to stdout and stderr. */
  getOutput: () => string;
  /** Sends `signal` and resolves with the exit code, which is null after SIGKILL. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

/**
 * Runs the script `entryPath` until it prints its loopback URL. Rejects with the output
 * when the process exits first.
 */
export async function spawnServer(
  entryPath: string,
  env: Record<string, string | undefined>,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    env: { ...process.env, ...env },
  });
  const exitCode = once(child, 'close').then(([code]) => code as number | null);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (chunk: string) => (output += chunk));
  }
  const [url, port] = await new Promise<RegExpExecArray>((resolve, reject) => {
    child.stdout.on('data', function findUrl() {
      const match = URL_PATTERN.exec(output);
      if (!match) return;
      child.stdout.off('data', findUrl);
      resolve(match);
    });
    exitCode.then((code) => reject(new Error(`Exit code ${code}: ${output}`)), reject);
  });
  return {
    url,
    port: Number(port),
    getOutput: () => output,
    stop: (signal) => {
      child.kill(signal);
      return exitCode;
    },
  };
}

/** Starts the dev server in a child process. It accepts the tokens of a test server. */
export function startServerProcess(databaseUrl: string, port = 0): Promise<ServerProcess> {
  return spawnServer('dev/server/index.ts', { DATABASE_URL: databaseUrl, PORT: String(port) });
}
