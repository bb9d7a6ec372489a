import { normalizeCell } from '../cells';
import type { XlsxArchive } from './archive';
import type { XmlHandler } from './xmlParser';

/** How a workbook stores a character that XML forbids or normalizes, such as a carriage return. */
const ESCAPED_CHARACTER = /_x([\dA-Fa-f]{4})_/g;

/** Phonetic guides and extensions, whose text is not part of the value. */
const ANNOTATION_NAMES = ['rPh', 'extLst'];

interface TextCollector extends Required<XmlHandler> {
  /** Returns the text collected since the previous call. */
  takeText(): string;
}

/** Collects a cell's value or a string's runs, without formulas and annotations. */
export function createTextCollector(): TextCollector {
  let collectedText = '';
  let isInValue = false;
  let isInAnnotation = false;
  return {
    onOpenTag(name) {
      if (ANNOTATION_NAMES.includes(name)) isInAnnotation = true;
      isInValue = (name === 'v' || name === 't') && !isInAnnotation;
      // Some writers give a cell both a value and an inline string.
      if (name === 'is') collectedText = '';
    },
    onCloseTag(name) {
      if (ANNOTATION_NAMES.includes(name)) isInAnnotation = false;
      isInValue = false;
    },
    onText(text) {
      if (isInValue) collectedText += text;
    },
    takeText() {
      const text = collectedText;
      collectedText = '';
      return text;
    },
  };
}

export function decodeString(text: string): string {
  return normalizeCell(
    text.replace(ESCAPED_CHARACTER, (_, code: string) => String.fromCharCode(parseInt(code, 16))),
  );
}

export async function readSharedStrings(archive: XlsxArchive, path: string): Promise<string[]> {
  if (!archive.hasPart(path)) return [];
  const strings: string[] = [];
  const collector = createTextCollector();
  await archive.parsePart(path, {
    ...collector,
    onCloseTag(name) {
      collector.onCloseTag(name);
      if (name === 'si') strings.push(decodeString(collector.takeText()));
    },
  });
  return strings;
}
