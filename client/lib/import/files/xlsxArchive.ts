import escapeHtml from 'escape-html';
import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import { ImportFileError } from '../ImportFileError';
import { MAX_UNPACKED_BYTES } from '../limits';

export const WORKBOOK_PATH = 'xl/workbook.xml';

const XML_PATH = /\.xml(\.rels)?$/;
const CDATA_SECTION = /<!\[CDATA\[([^]*?)(?:\]\]>|$)/g;
const EXCLAMATION_MARK_BYTE = 0x21;
const DATE_1904_ATTRIBUTE = /\sdate1904=["'](1|true)["']/;

/** Returns the XML parts. No part grows past its declared size, so that sum bounds the memory. */
export function unpackArchive(bytes: Uint8Array): Unzipped {
  let byteCount = 0;
  const parts = unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!XML_PATH.test(name)) return false;
      byteCount += originalSize;
      if (byteCount > MAX_UNPACKED_BYTES) throw new ImportFileError('workbook_too_large');
      return true;
    },
  });
  if (!parts[WORKBOOK_PATH]) throw new ImportFileError('unsupported_format');
  return parts;
}

/** Returns a part with one character per byte, which is enough to search its markup. */
export function readMarkup(parts: Unzipped, path: string): string {
  return strFromU8(parts[path] ?? new Uint8Array(), true);
}

export function hasDateSystem1904(parts: Unzipped): boolean {
  return DATE_1904_ATTRIBUTE.test(readMarkup(parts, WORKBOOK_PATH));
}

/** Rewrites each CDATA section of a part as text, because read-excel-file skips them. */
function unwrapCdata(parts: Unzipped, path: string): Uint8Array | undefined {
  // Searching the bytes is much faster than decoding them.
  if (!parts[path]?.includes(EXCLAMATION_MARK_BYTE)) return undefined;
  const markup = readMarkup(parts, path);
  const unwrapped = markup.replace(CDATA_SECTION, (_, text: string) => escapeHtml(text));
  return unwrapped === markup ? undefined : strToU8(unwrapped, true);
}

/**
 * Returns the input for read-excel-file. It is uncompressed, because the library inflates a part
 * over 512 KB in a Worker, which Hermes lacks. It is always in the 1900 date system, because the
 * library misses LibreOffice's spelling of the 1904 attribute.
 */
export function repackArchive(parts: Unzipped): Uint8Array {
  const markup = readMarkup(parts, WORKBOOK_PATH).replace(DATE_1904_ATTRIBUTE, '');
  const entries = Object.entries(parts).map(
    ([path, part]) => [path, unwrapCdata(parts, path) ?? part] as const,
  );
  return zipSync(
    { ...Object.fromEntries(entries), [WORKBOOK_PATH]: strToU8(markup, true) },
    { level: 0 },
  );
}
