import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const REPOSITORY_ROOT = path.resolve(__dirname, '..');
export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Keeps the Expo CLI from contacting Expo's servers. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

interface ExpoCommandOptions {
  projectDirectory?: string;
  environment?: Record<string, string | undefined>;
}

/** Runs the Expo CLI and resolves to its stdout. On failure the error holds all of its output. */
export async function runExpoCommand(
  commandArguments: string[],
  { projectDirectory = REPOSITORY_ROOT, environment }: ExpoCommandOptions = {},
): Promise<string> {
  try {
    const { stdout } = await promisify(execFile)(
      process.execPath,
      [EXPO_CLI_PATH, ...commandArguments],
      {
        cwd: projectDirectory,
        // A test runner sets NODE_ENV to "test", which would change Babel's output.
        env: { ...process.env, ...EXPO_ENVIRONMENT, NODE_ENV: 'production', ...environment },
        maxBuffer: Infinity,
      },
    );
    return stdout;
  } catch (error) {
    const { stdout, stderr } = error as { stdout: string; stderr: string };
    throw new Error(`"expo ${commandArguments.join(' ')}" failed.\n${stdout}${stderr}`);
  }
}
