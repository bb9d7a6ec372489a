import { spawn } from 'node:child_process';
import { once } from 'node:events';
import type { DevServer } from '@dev/server/devServer';
import { registerShutdown } from '@server/command';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../../scripts/expoCli';

interface MetroOptions {
  projectDirectory: string;
  startArguments: string[];
  environment: Record<string, string>;
}

/** Runs `expo start` until it exits or this process is interrupted, and then closes `apiServer`. */
export async function runMetro(options: MetroOptions, apiServer: DevServer): Promise<never> {
  const metro = spawn(process.execPath, [EXPO_CLI_PATH, 'start', ...options.startArguments], {
    cwd: options.projectDirectory,
    env: { ...process.env, ...EXPO_ENVIRONMENT, ...options.environment },
    stdio: 'inherit',
  });
  registerShutdown(async () => void metro.kill());
  process.on('exit', () => metro.kill());

  await once(metro, 'exit');
  await apiServer.close();
  process.exit(metro.exitCode ?? 0);
}
