import type { XlsxArchive } from './archive';

/** The inclusive ranges of built-in date and time format ids. */
const DATE_FORMAT_ID_RANGES = [
  [14, 22],
  [27, 36],
  [45, 47],
  [50, 58],
  [71, 81],
] as const;

/** Quoted and escaped text, padding, and brackets other than an elapsed time such as `[h]`. */
const FORMAT_LITERAL = /"[^"]*"|[\\_*].|\[(?![hms]+\])[^[\]]*\]/gi;
const SECOND_FRACTION = /(s\]?)[.,]0+/gi;

/** A digit placeholder, as in `0 h`, or a letter that no date code has, as in `Standard`. */
const NON_DATE_CHARACTER = /[0#?@cfijklnoqrtuvwxz]/i;

function isDateFormatCode(formatCode: string): boolean {
  return formatCode
    .replace(FORMAT_LITERAL, '')
    .replace(SECOND_FRACTION, '$1')
    .split(';')
    .some((section) => /[dmyhs]/i.test(section) && !NON_DATE_CHARACTER.test(section));
}

/** Returns, for each cell style index, whether the style shows a number as a date or time. */
export async function readDateStyles(archive: XlsxArchive, path: string): Promise<boolean[]> {
  if (!archive.hasPart(path)) return [];
  const formatCodesById = new Map<number, string>();
  const formatIds: number[] = [];
  let listName: string | null = null;
  await archive.parsePart(path, {
    onOpenTag(name, getAttribute) {
      const formatId = Number(getAttribute('numFmtId'));
      if (name === 'numFmts' || name === 'cellXfs') listName = name;
      else if (name === 'xf' && listName === 'cellXfs') formatIds.push(formatId);
      else if (name === 'numFmt' && listName === 'numFmts') {
        formatCodesById.set(formatId, getAttribute('formatCode') ?? '');
      }
    },
    onCloseTag(name) {
      if (name === listName) listName = null;
    },
  });
  return formatIds.map(
    (formatId) =>
      DATE_FORMAT_ID_RANGES.some(([first, last]) => formatId >= first && formatId <= last) ||
      isDateFormatCode(formatCodesById.get(formatId) ?? ''),
  );
}
