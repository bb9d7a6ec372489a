import type { SourceDocument } from '../../pairs/findPairs';
import { isLabelKeyword } from '../../pairs/label';
import { containsSpan, sliceSpan, startsSentenceOrValue, type Span } from '../../span';
import { hasKey, hasType, includesType, isCapitalized, isUnknownWord } from '../../token';
import { isNarrative } from '../../wordClasses';

const MAX_HEADING_LINE_COUNT = 14;
const MAX_CELL_COUNT = 14;
const MAX_HEADING_LENGTH = 30;
const MAX_EXTRA_WORD_COUNT = 2;

/** Returns whether `phrase` fills a cell near the top of the page: "COLONOSCOPY REPORT". */
export function isHeading({ tokens, lines, labelsByIndex }: SourceDocument, phrase: Span): boolean {
  const line = lines.slice(0, MAX_HEADING_LINE_COUNT).find(({ end }) => phrase.start < end);
  const cell = line?.cells.slice(0, MAX_CELL_COUNT).find(({ end }) => phrase.start < end);
  if (!cell || cell.end - cell.start > MAX_HEADING_LENGTH) return false;
  const label = labelsByIndex.get(phrase.start)?.label;
  if (label && !hasType(label, 'document') && !containsSpan(label, phrase)) return false;
  if (includesType(tokens.slice(cell.start, phrase.start), 'otherEvent')) return false;
  const words = sliceSpan(tokens, cell);
  const otherWords = [
    ...tokens.slice(cell.start, phrase.start),
    ...tokens.slice(phrase.end, cell.end),
  ];
  return (
    words[0]?.startsBlock === true &&
    !isNarrative(words) &&
    !words.some((word) => hasType(word, 'institution') || word.key === '.') &&
    otherWords.filter(isUnknownWord).length <= MAX_EXTRA_WORD_COUNT
  );
}

/** Returns whether `phrase` fills a sentence, a cell or the value of a label, as a name does. */
export function isStandalonePhrase({ tokens }: SourceDocument, phrase: Span): boolean {
  const next = tokens[phrase.end];
  return (
    (startsSentenceOrValue(tokens, phrase.start) ||
      (tokens[phrase.start]?.startsLine === true && isCapitalized(tokens[phrase.start]))) &&
    (!next || next.startsCell || hasKey(next, '.', '(', ',', '-'))
  );
}

/** Returns whether `phrase` starts the value of a label that the vocabulary lacks. */
export function isUnknownLabelValue({ labelsByIndex }: SourceDocument, phrase: Span): boolean {
  const value = labelsByIndex.get(phrase.start);
  return value?.label.end === phrase.start && !isLabelKeyword(value.label);
}
