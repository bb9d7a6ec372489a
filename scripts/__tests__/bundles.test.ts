import { readFileSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import { beforeAll, describe, expect, test } from 'vitest';
import { MINUTE_MS } from '@shared/date';
import { dependencies, devDependencies } from '../../package.json';
import { PLATFORMS, buildApp, buildServer, getBundlePath } from '../bundles';

const COLD_EXPORT_TIMEOUT_MS = 15 * MINUTE_MS;

function getPackageName(modulePath: string) {
  return /^(@[^/]+\/)?[^/]+/.exec(modulePath.split('node_modules/').at(-1))[0];
}

function listTopDirectories(filePaths: string[]) {
  return [...new Set(filePaths.map((filePath) => /[^/]+/.exec(filePath)[0]))].sort();
}

test('the server bundle holds nothing from dev/ and needs no dev dependency', async () => {
  const { inputs, outputs } = await buildServer();
  const packageNames = Object.values(outputs)
    .flatMap((output) => output.imports)
    .filter(({ path }) => !isBuiltin(path))
    .map(({ path }) => getPackageName(path));

  expect(listTopDirectories(Object.keys(inputs))).toEqual(['server', 'shared']);
  expect(packageNames).toContain('express');
  expect(packageNames.filter((name) => !(name in dependencies))).toEqual([]);
});

describe('the app bundles', () => {
  // `npm run build` reuses this export while the sources are unchanged.
  beforeAll(buildApp, COLD_EXPORT_TIMEOUT_MS);

  test.each(PLATFORMS)('%s holds nothing from dev/ and no dev dependency', (platform) => {
    const { sources } = JSON.parse(readFileSync(`${getBundlePath(platform)}.map`, 'utf8'));
    const filePaths = sources.filter((source) => source.startsWith('/'));
    const projectPaths = filePaths.filter((filePath) => !filePath.includes('/node_modules/'));
    const packageNames = filePaths
      .filter((filePath) => filePath.includes('/node_modules/'))
      .map(getPackageName);

    expect(listTopDirectories(projectPaths)).toEqual(['client', 'shared']);
    expect(packageNames).toContain('@react-native-ml-kit/text-recognition');
    expect(packageNames.filter((name) => name in devDependencies)).toEqual([]);
  });
});
