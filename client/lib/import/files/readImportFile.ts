import { strFromU8 } from 'fflate';
import { z } from 'zod';
import { EXPORT_FORMAT_VERSION } from '@shared/api';
import { detectTables } from '../columns/detectTables';
import { ImportFileError, toImportFileError } from '../ImportFileError';
import { MAX_FILE_BYTES, MAX_ROW_COUNT } from '../limits';
import type { ExportContent, ImportFile, Workbook } from '../types';
import { readCsv } from './readCsv';
import { readXlsx } from './readXlsx';

const ZIP_SIGNATURE = 'PK\x03\x04';

/** The container of both an `.xls` workbook and an encrypted `.xlsx` one. */
const COMPOUND_FILE_SIGNATURE = '\xd0\xcf\x11\xe0';
const ENCRYPTED_STREAM_NAME_UTF16 = [...'EncryptedPackage'].join('\0');
const DOCUMENT_SIGNATURES = ['%PDF', '\x89PNG', '\xff\xd8\xff', '{\\rt'];
const MARKUP_START = /^\s*<(\?xml|!doctype|html|table)/i;

const exportEnvelopeSchema = z.object({
  formatVersion: z.int().min(1),
  entries: z.array(z.unknown()).default([]),
  milestones: z.array(z.unknown()).default([]),
});

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new ImportFileError('unsupported_encoding', { cause });
  }
}

function readExport(text: string): ExportContent {
  const { data } = exportEnvelopeSchema.safeParse(JSON.parse(text));
  if (!data) throw new ImportFileError('unsupported_format');
  if (data.formatVersion > EXPORT_FORMAT_VERSION) throw new ImportFileError('newer_export');
  const recordCount = Math.max(data.entries.length, data.milestones.length);
  if (recordCount === 0) throw new ImportFileError('empty_file');
  if (recordCount > MAX_ROW_COUNT) throw new ImportFileError('too_many_rows');
  return data;
}

function createSpreadsheetFile(workbook: Workbook): ImportFile {
  const [firstTable, ...otherTables] = detectTables(workbook);
  if (!firstTable) throw new ImportFileError('empty_file');
  return { kind: 'spreadsheet', tables: [firstTable, ...otherTables] };
}

async function parseFile(bytes: Uint8Array, assertActive?: () => void): Promise<ImportFile> {
  const signature = String.fromCharCode(...bytes.subarray(0, 4));
  if (signature === ZIP_SIGNATURE) {
    return createSpreadsheetFile(await readXlsx(bytes, assertActive));
  }
  if (signature === COMPOUND_FILE_SIGNATURE) {
    const isEncrypted = strFromU8(bytes, true).includes(ENCRYPTED_STREAM_NAME_UTF16);
    throw new ImportFileError(isEncrypted ? 'password_protected' : 'unsupported_format');
  }
  if (DOCUMENT_SIGNATURES.some((prefix) => signature.startsWith(prefix))) {
    throw new ImportFileError('unsupported_format');
  }
  const text = decodeText(bytes);
  // UTF-16 without accents or a byte order mark is valid UTF-8.
  if (signature.includes('\0')) throw new ImportFileError('unsupported_encoding');
  if (MARKUP_START.test(text)) throw new ImportFileError('unsupported_format');
  if (/^[\s[]*\{/.test(text)) return { kind: 'export', content: readExport(text) };
  return createSpreadsheetFile(await readCsv(text, assertActive));
}

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) throw new ImportFileError('file_too_large');
}

/**
 * Reads XLSX, CSV or a JSON export, going by content alone. Rejects with an ImportFileError.
 * `assertActive` is called regularly, and throws to cancel.
 */
export async function readImportFile(
  bytes: Uint8Array,
  assertActive?: () => void,
): Promise<ImportFile> {
  assertFileSize(bytes.length);
  try {
    return await parseFile(bytes, assertActive);
  } catch (error) {
    throw toImportFileError(error);
  }
}
