import { hasCue } from '../../lexicon/cues';
import type { AnnotatedDocument } from '../../mentions/findMentions';
import { getValueTokens, type Pair, type SourceDocument } from '../../pairs/findPairs';
import { isLabelWord } from '../../pairs/label';
import { isListMarker, splitItems } from '../../pairs/valueItems';
import { skipBackward, skipForward } from '../../span';
import { hasKey, hasType, isCapitalized, isLowerCase, isUpperCase, type Token } from '../../token';
import { isClinicalTerm } from '../../wordClasses';

const MAX_NAME_LENGTH = 8;
const MAX_LABEL_WORD_COUNT = 3;
const CLOCK_DIGITS = /^(?:\d\d?\.|0\d|1[0-8])\d\d$/;

/** "11.20" may be a size or a code, unless it has a unit of time or is part of a range. */
function isClockTime(tokens: Token[], index: number): boolean {
  const isTimeAt = (offset: number): boolean =>
    CLOCK_DIGITS.test(tokens[index + offset]?.key ?? '');
  const isInRange = [-1, 1].some(
    (step) =>
      (tokens[index + step]?.key === '-' || hasType(tokens[index + step], 'until')) &&
      isTimeAt(2 * step),
  );
  return (
    /^\d+:\d/.test(tokens[index]?.key ?? '') ||
    (isTimeAt(0) && (isInRange || hasType(tokens[index + 1], 'hourUnit')))
  );
}

/** Removes the `omitted` tokens, and each ")" whose "(" is one of them. */
function omitTokens(value: Token[], omitted: Set<Token>): Token[] {
  let isOpeningOmitted = false;
  return value.filter((token) => {
    if (token.key === '(') isOpeningOmitted = omitted.has(token);
    return !omitted.has(token) && !(token.key === ')' && isOpeningOmitted);
  });
}

/** Returns the value of `pair` without times and names: "Appendectomy on 3 May (Dr Cho)". */
function listClinicalTokens({ tokens, reservedIndexes }: AnnotatedDocument, pair: Pair): Token[] {
  const omitted = new Set<Token>();
  for (const span of pair.valueSpans) {
    for (let index = span.start; index < span.end; index++) {
      const kind = reservedIndexes.get(index);
      const isTiming =
        kind === 'date' ||
        (kind === 'duration' && pair.label.category === 'procedure') ||
        (kind === 'time' && isClockTime(tokens, index));
      if (!isTiming && kind !== 'person') continue;
      const start = skipBackward(
        tokens,
        index,
        3,
        (token) =>
          hasKey(token, ',', '(', '-') ||
          hasType(token, 'date', 'performed', 'operator', 'agentMarker', 'preposition') ||
          (kind === 'time' && hasType(token, 'at', 'from', 'until')),
      );
      const end = skipForward(
        tokens,
        index + 1,
        1,
        (token) => token.key === ':' || hasType(token, 'hourUnit'),
      );
      for (const token of tokens.slice(start, end)) omitted.add(token);
    }
  }
  return omitTokens(getValueTokens(tokens, pair), omitted);
}

/** Returns whether a `value` without a known term is the label of another field. */
export function isOtherLabel(value: Token[]): boolean {
  const last = value.at(-1);
  return (
    value.length <= MAX_LABEL_WORD_COUNT &&
    isLabelWord(last) &&
    !hasType(last, 'modifier', 'laterality', 'procedure')
  );
}

/** Returns whether the value of `pair` only says "same", "idem" or "as planned". */
export function refersToPrecedingValue({ tokens }: SourceDocument, pair: Pair): boolean {
  const words = getValueTokens(tokens, pair).filter((token) => token.kind === 'word');
  return hasType(words[0], 'sameValue');
}

/** "Under general anaesthesia, ..." starts a description, whereas "In situ carcinoma" is a name. */
function isDescription(item: Token[]): boolean {
  const [first] = item;
  if (!first || item.length <= MAX_NAME_LENGTH || first.text.endsWith('.')) return false;
  const isAdverbial = hasType(first, 'stopWord') && first.key.includes(' ');
  return isAdverbial || hasType(first, 'preposition', 'offset', 'at');
}

/** "Appendectomy, no complications", "Hernia, asi 2 roky", "Varix Trvání nemoci 6 týdnů" */
function startsRemark(item: Token[], index: number): boolean {
  const [previous, token, next] = [item[index - 1], item[index], item[index + 1]];
  if (token?.key === ',' || (token?.key === '-' && token.separator === ' ')) {
    const deniesComplication =
      hasType(next, 'negation') && hasCue(item[index + 2], 'complicationNoun');
    const isAside = hasType(next, 'stopWord', 'offset') && item[index + 2]?.kind === 'number';
    return deniesComplication || isAside;
  }
  const isCapitalInLine = isCapitalized(token) && !isUpperCase(token) && isLowerCase(previous);
  const isLabel =
    hasType(token, 'otherLabel', 'duration', 'conclusion', 'pathology') &&
    !hasType(token, 'modifier');
  return isLabel && isCapitalInLine;
}

/** Returns `item` without the remark that follows its first clinical term. */
function removeRemark(item: Token[]): Token[] {
  const termIndex = item.findIndex(isClinicalTerm);
  const end = item.findIndex((_, index) => index > termIndex && startsRemark(item, index));
  return end === -1 ? item : item.slice(0, end);
}

function isFollowUp([first]: Token[]): boolean {
  return first !== undefined && hasType(first, 'otherEvent') && !isClinicalTerm(first);
}

/**
 * Returns the items of the procedure or diagnosis in the value of `pair`. Outside a list, a
 * further sentence is an item only when it has a token for which `isHead` holds.
 */
export function readClinicalItems(
  document: AnnotatedDocument,
  pair: Pair,
  isHead: (token: Token) => boolean,
): Token[][] {
  const value = listClinicalTokens(document, pair);
  const items = splitItems(value).map(removeRemark);
  const [first = []] = items;
  const isEmpty = hasType(first[0], 'emptyValue', 'degree') && !first.some(isClinicalTerm);
  const hasWord = first.some((token) => /^\p{L}[\p{L}\d]/u.test(token.key));
  if (isEmpty || !hasWord || hasType(first[0], 'negation') || isDescription(first)) return [];
  if (isListMarker(value, 0) || isListMarker(value, 1)) return items;
  const remarkIndex = items.findIndex(
    (item, index) =>
      index > 0 &&
      (!item.some(isHead) ||
        isDescription(item) ||
        hasType(item[0], 'negation', 'planned') ||
        isFollowUp(item)),
  );
  return remarkIndex === -1 ? items : items.slice(0, remarkIndex);
}
