import { convertExport } from './rows/convertExport';
import { convertTable } from './rows/convertTable';
import type { Conversion, ImportContext, ImportFile, ImportSettings, Table } from './types';

export function listTables(file: ImportFile): Table[] {
  return file.kind === 'spreadsheet' ? file.tables : [];
}

/** Returns the automatic mapping of a table, with no question answered. */
export function createSettings(file: ImportFile, tableIndex = 0): ImportSettings {
  const mapping = listTables(file)[tableIndex]?.detectedMapping ?? [];
  return { tableIndex, mapping, roleChoices: {}, answers: {} };
}

/** Sorts the rows of `file` into valid entries and rejections. Can reject with ImportFileError. */
export function convertFile(
  file: ImportFile,
  settings: ImportSettings,
  context: ImportContext,
): Promise<Conversion> {
  if (file.kind === 'export') return convertExport(file.content, context);
  return convertTable(file.tables[settings.tableIndex] ?? file.tables[0], settings, context);
}
