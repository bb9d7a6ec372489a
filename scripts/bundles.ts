import { readFileSync } from 'node:fs';
import path from 'node:path';
import { build, type Metafile } from 'esbuild';
import { exportIfChanged } from './cachedExport';
import { REPOSITORY_ROOT } from './expoCli';

export const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

const APP_OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'dist/app');

/** The Hermes compiler for Linux ships for x64 only. Elsewhere the bundles stay JavaScript. */
export const HAS_BYTECODE_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

/** Writes `dist/server`. Packages stay external and are loaded from node_modules at run time. */
export async function buildServer(): Promise<Metafile> {
  const { metafile } = await build({
    absWorkingDir: REPOSITORY_ROOT,
    entryPoints: ['server/index.ts', 'server/admin.ts', 'server/ai/extractionTasks.ts'],
    entryNames: '[name]',
    outdir: 'dist/server',
    outExtension: { '.js': '.mjs' },
    bundle: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
    format: 'esm',
    sourcemap: true,
    metafile: true,
  });
  return metafile;
}

/** Writes the release entry's Hermes bytecode, with source maps, to `dist/app`. */
export function buildApp(): Promise<void> {
  return exportIfChanged({
    projectDirectory: REPOSITORY_ROOT,
    outputDirectory: APP_OUTPUT_DIRECTORY,
    exportArguments: [
      ...PLATFORMS.flatMap((name) => ['--platform', name]),
      '--source-maps',
      ...(HAS_BYTECODE_COMPILER ? [] : ['--no-bytecode']),
    ],
    extraSourcePaths: ['app.config.ts', 'config'],
  });
}

/** Returns the bundle that `buildApp` wrote. Its source map has the suffix `.map`. */
export function getBundlePath(platform: Platform): string {
  const metadataJson = readFileSync(path.join(APP_OUTPUT_DIRECTORY, 'metadata.json'), 'utf8');
  const metadata = JSON.parse(metadataJson) as {
    fileMetadata: Record<Platform, { bundle: string }>;
  };
  return path.join(APP_OUTPUT_DIRECTORY, metadata.fileMetadata[platform].bundle);
}
