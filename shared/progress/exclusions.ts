/** An excluded keyword up to this length matches only as a whole word: `OS` is not in "kost". */
const MAX_WHOLE_WORD_LENGTH = 3;

const WORD_CHARACTER = /[\p{L}\p{N}]/u;

/** Text that holds a separator without ending an item: parentheses, "3,5" and the English article. */
const NON_SEPARATOR =
  /\([^()]*\)|\d,\d|\b(?:of|for|from|with|at|in|on|to|via|after|under|using|removing|removed) a(?= )/;
const SEPARATOR = /[,;+]| (?:a|and|et|&)(?= )/;
const SEPARATOR_SCANNER = new RegExp(`${NON_SEPARATOR.source}|(${SEPARATOR.source})`, 'g');

/** Introduces an earlier event, which runs to the end of the item: "after failed ventouse". */
const HISTORY_MARKER = / (?:after|following|po) /;

/** `end` is exclusive. */
interface TextRange {
  start: number;
  end: number;
}

function overlapsAny({ start, end }: TextRange, ranges: TextRange[]): boolean {
  return ranges.some((range) => range.start < end && range.end > start);
}

/** Returns the range of each listed procedure. A separator in `occurrences` does not split. */
function listItemRanges(procedureKey: string, occurrences: TextRange[]): TextRange[] {
  const ranges: TextRange[] = [];
  let start = 0;
  for (const { 1: separator, index } of procedureKey.matchAll(SEPARATOR_SCANNER)) {
    if (separator === undefined) continue;
    const end = index + separator.length;
    if (overlapsAny({ start: index, end }, occurrences)) continue;
    ranges.push({ start, end: index });
    start = end;
  }
  return [...ranges, { start, end: procedureKey.length }];
}

/** Returns the part of `item` that no occurrence cancels. One in its history cancels only that. */
function selectRemainder(
  procedureKey: string,
  item: TextRange,
  occurrences: TextRange[],
): TextRange | undefined {
  const historyOffset = procedureKey.slice(item.start, item.end).search(HISTORY_MARKER);
  const ranges =
    historyOffset === -1 ? [item] : [item, { ...item, end: item.start + historyOffset }];
  return ranges.find((range) => !overlapsAny(range, occurrences));
}

function listOccurrences(procedureKey: string, pattern: string): TextRange[] {
  const ranges: TextRange[] = [];
  let start = procedureKey.indexOf(pattern);
  while (start >= 0) {
    const end = start + pattern.length;
    const adjacentCharacters = procedureKey.charAt(start - 1) + procedureKey.charAt(end);
    if (pattern.length > MAX_WHOLE_WORD_LENGTH || !WORD_CHARACTER.test(adjacentCharacters))
      ranges.push({ start, end });
    start = procedureKey.indexOf(pattern, start + 1);
  }
  return ranges;
}

/**
 * Removes each item of `procedureKey` that one of the non-empty `excludedPatterns` overlaps, and
 * returns the remaining texts, or null when no pattern occurs. Adjacent items stay in one text, so
 * that a keyword can span a separator: "incision and drainage".
 */
export function removeExcludedItems(
  procedureKey: string,
  excludedPatterns: readonly string[],
): string[] | null {
  const occurrences = excludedPatterns.flatMap((pattern) => listOccurrences(procedureKey, pattern));
  if (occurrences.length === 0) return null;
  const remainingRanges: TextRange[] = [];
  let openRange: TextRange | null = null;
  for (const item of listItemRanges(procedureKey, occurrences)) {
    const remainder = selectRemainder(procedureKey, item, occurrences);
    if (remainder && openRange) {
      openRange.end = remainder.end;
    } else if (
      remainder &&
      WORD_CHARACTER.test(procedureKey.slice(remainder.start, remainder.end))
    ) {
      openRange = remainder;
      remainingRanges.push(remainder);
    }
    if (remainder !== item) openRange = null;
  }
  return remainingRanges.map(({ start, end }) => procedureKey.slice(start, end));
}
