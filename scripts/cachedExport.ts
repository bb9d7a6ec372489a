import { createHash } from 'node:crypto';
import { existsSync, readFileSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { REPOSITORY_ROOT, runExpoCommand } from './expoCli';

const COMMON_SOURCE_PATHS = [
  'client',
  'shared',
  'babel.config.js',
  'package.json',
  'package-lock.json',
  'tsconfig.json',
];
const IGNORED_NAMES = new Set(['__tests__', '.expo', 'dist', 'node_modules', 'vendor']);

interface ExportOptions {
  projectDirectory: string;
  /** Must be inside `projectDirectory`. The Expo CLI empties it first. */
  outputDirectory: string;
  exportArguments: string[];
  /** What the bundle depends on besides the app's source, relative to the repository root. */
  extraSourcePaths: string[];
}

function listSourceFiles(sourcePath: string): string[] {
  if (!statSync(sourcePath).isDirectory()) return [sourcePath];
  return readdirSync(sourcePath)
    .filter((name) => !IGNORED_NAMES.has(name))
    .flatMap((name) => listSourceFiles(path.join(sourcePath, name)));
}

function calculateSourceDigest({ exportArguments, extraSourcePaths }: ExportOptions): string {
  const hash = createHash('sha256').update(exportArguments.join(' '));
  for (const sourcePath of [...COMMON_SOURCE_PATHS, ...extraSourcePaths]) {
    for (const filePath of listSourceFiles(path.join(REPOSITORY_ROOT, sourcePath))) {
      hash.update(filePath).update(readFileSync(filePath));
    }
  }
  return hash.digest('hex');
}

/** Runs `expo export`, unless `outputDirectory` already holds the export of the same sources. */
export async function exportIfChanged(options: ExportOptions): Promise<void> {
  const { projectDirectory, outputDirectory, exportArguments } = options;
  const markerPath = path.join(outputDirectory, `.source-${calculateSourceDigest(options)}`);
  if (existsSync(markerPath)) return;
  await runExpoCommand(['export', '--output-dir', outputDirectory, ...exportArguments], {
    projectDirectory,
  });
  writeFileSync(markerPath, '');
}
