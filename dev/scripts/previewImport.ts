import { readFile } from 'node:fs/promises';
import path from 'node:path';
import {
  convertFile,
  createSettings,
  ImportFileError,
  listOmittedSheetNames,
  readImportFile,
} from '@/lib/import';
import { CommandError, runCommand } from '@server/command';
import { getToday } from '@shared/date';

/** Prints what the automatic mapping reads from `bytes`, with no question answered. */
async function printPreview(bytes: Uint8Array): Promise<void> {
  const file = await readImportFile(bytes);
  const context = { today: getToday(), displayName: null };
  const conversion = await convertFile(file, createSettings(file), context);
  const entries = conversion.acceptedRows.map(({ entry }) => ({ source: 'import', ...entry }));
  const rejectedRows = conversion.rejectedRows.map(({ sheetName, rowNumber, code }) => ({
    sheetName,
    rowNumber,
    code,
  }));
  console.log(JSON.stringify({ entries, rejectedRows }, null, 2));
  if (file.kind === 'export') return;
  for (const sheetName of listOmittedSheetNames(file.tables, file.tables[0])) {
    console.error(`Sheet "${sheetName}" also has entries and needs an import of its own.`);
  }
}

runCommand(async () => {
  const [, , filePath] = process.argv;
  if (!filePath) throw new CommandError('Usage: npm run --silent import:preview -- FILE');
  // npm runs a script in the package root, and keeps the caller's directory in INIT_CWD.
  const absolutePath = path.resolve(process.env.INIT_CWD ?? '', filePath);
  const bytes = await readFile(absolutePath).catch((error: Error) => {
    throw new CommandError(error.message);
  });
  await printPreview(bytes).catch((error: unknown) => {
    if (!(error instanceof ImportFileError)) throw error;
    throw new CommandError(`${error.code}: ${error.message}`);
  });
});
