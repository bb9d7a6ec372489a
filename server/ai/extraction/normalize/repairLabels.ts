import type { Lexicon } from '../lexicon/lexicon';
import { isLabelKeyword } from '../pairs/label';
import { hasType, isCapitalized, isLowerCase, mergeSpans, scanSpans, type Token } from '../token';

const MIN_NUMBERED_FIELD_COUNT = 4;
const MAX_STAFF_RANK = 3;

/** Joins a label word that OCR split in two: "Diagnos is:". */
export function joinSplitLabels(tokens: Token[], { labelWords }: Lexicon): Token[] {
  const matches = scanSpans(tokens, (start) => {
    const [first, second] = [tokens[start], tokens[start + 1]];
    if (!first || !second || tokens[start + 2]?.key !== ':') return undefined;
    const properties = { key: first.key + second.key, text: first.text + second.text };
    const isSplit = first.startsCell && isLowerCase(second) && /^\p{L}+$/u.test(properties.text);
    return isSplit && labelWords.has(properties.key)
      ? { start, end: start + 2, properties }
      : undefined;
  });
  return mergeSpans(tokens, matches);
}

/** Removes the numbers of a form's fields, so that each label starts its cell: "4. Operation". */
export function removeFieldNumbers(tokens: Token[]): Token[] {
  const matches = scanSpans(tokens, (start) => {
    const [number, label] = [tokens[start], tokens[start + 1]];
    if (!number?.startsCell || !/^\d\d?$/.test(number.key) || !label || label.startsLine)
      return undefined;
    const isRank = hasType(label, 'assistant', 'operator') && Number(number.key) <= MAX_STAFF_RANK;
    const isValue =
      (hasType(label, 'procedureName', 'procedureAction', 'condition') &&
        !hasType(label, 'procedure')) ||
      (label.startsCell && !number.startsLine);
    if (!isLabelKeyword(label) || !isCapitalized(label) || isRank || isValue) return undefined;
    const { startsLine, startsCell } = number;
    return {
      start,
      end: start + 2,
      properties: { ...label, startsLine, startsCell, startsBlock: true },
    };
  });
  return matches.length >= MIN_NUMBERED_FIELD_COUNT ? mergeSpans(tokens, matches) : tokens;
}
