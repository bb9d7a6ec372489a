import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Browser } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** Returns `CHROMIUM_PATH` when it is set, and otherwise the first Chromium or Chrome on `PATH`. */
export function findChromiumPath(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  const searchPath: string = process.env.PATH ?? '';
  if (configuredPath) {
    if (existsSync(configuredPath)) return configuredPath;
    throw new Error(`CHROMIUM_PATH is "${configuredPath}", which does not exist.`);
  }
  const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
    searchPath.split(path.delimiter).map((directory) => path.join(directory, name)),
  ).find((candidatePath) => existsSync(candidatePath));
  if (executablePath) return executablePath;
  throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Set CHROMIUM_PATH.`);
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: findChromiumPath() });
}
