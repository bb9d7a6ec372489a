import { Inflate } from 'fflate';
import { calculateSum } from '@shared/statistics';
import { ImportFileError } from '../../ImportFileError';
import { MAX_UNPACKED_BYTES } from '../../limits';
import { mapByteChunks } from '../mapByteChunks';
import { createXmlParser, type XmlHandler } from './xmlParser';
import { listZipEntries, type ZipEntry } from './zipEntries';

const XML_PATH = /\.xml(\.rels)?$/i;

export interface XlsxArchive {
  hasPart(path: string): boolean;
  /** Streams the XML at `path` to `handler`. Rejects when it is missing or malformed. */
  parsePart(path: string, handler: XmlHandler): Promise<void>;
}

async function parseEntry(
  { path, data, isCompressed, byteCount }: ZipEntry,
  handler: XmlHandler,
  assertActive?: () => void,
): Promise<void> {
  const parser = createXmlParser(handler);
  const decoder = new TextDecoder();
  let parsedByteCount = 0;

  function parseChunk(chunk: Uint8Array, isLast: boolean): void {
    parsedByteCount += chunk.length;
    if (parsedByteCount > byteCount) {
      throw new Error(`${path} is larger than its declared ${byteCount} bytes.`);
    }
    parser.write(decoder.decode(chunk, { stream: !isLast }));
  }

  const inflater = new Inflate(parseChunk);
  await mapByteChunks(data, isCompressed ? inflater.push.bind(inflater) : parseChunk, assertActive);
  parser.end();
}

export function openArchive(bytes: Uint8Array, assertActive?: () => void): XlsxArchive {
  const entries = listZipEntries(bytes).filter(({ path }) => XML_PATH.test(path));
  if (calculateSum(entries, ({ byteCount }) => byteCount) > MAX_UNPACKED_BYTES) {
    throw new ImportFileError('workbook_too_large');
  }
  const entriesByPath = new Map(entries.map((entry) => [entry.path.toLowerCase(), entry]));
  return {
    hasPart: (path) => entriesByPath.has(path.toLowerCase()),
    async parsePart(path, handler) {
      const entry = entriesByPath.get(path.toLowerCase());
      if (!entry) throw new Error(`The workbook has no part ${path}.`);
      await parseEntry(entry, handler, assertActive);
    },
  };
}
