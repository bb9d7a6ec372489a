import type { Mentions } from '../mentions/findMentions';
import type { SourceDocument } from '../pairs/findPairs';
import { isLabelKeyword, isLabelWord } from '../pairs/label';
import {
  hasType,
  isCapitalized,
  isClauseSeparator,
  isLowerCase,
  isUnknownWord,
  isUpperCase,
  skipBackward,
  skipForward,
  sliceSpan,
  type Span,
  type Token,
} from '../token';
import type { TermType } from '../vocabulary/types';

/** The words that say what a date, time or duration refers to. */
export interface Context {
  types: TermType[];
  hasUnknownWord: boolean;
  /** The words include the label whose value holds the mention. */
  isLabelled: boolean;
  /** The clause starts with a capitalized word outside the vocabulary: "IVT started". */
  hasUnknownSubject?: boolean;
}

const MAX_CONTEXT_LENGTH = 6;
const MAX_SENTENCE_LENGTH = 40;
const MAX_SHORT_NOTE_LENGTH = 250;
const SUBJECT_TYPES: TermType[] = [
  'procedure',
  'performed',
  'method',
  'otherEvent',
  'start',
  'end',
  'duration',
  'documentEvent',
];

/** In "Prijatý 19.4. Operovaný 20.4.", only a capital letter marks the second label. */
function startsInlineLabel(tokens: Token[], index: number): boolean {
  const [previous, token] = [tokens[index - 1], tokens[index]];
  if (!previous || !token || !isCapitalized(token) || !isLabelKeyword(token)) return false;
  return (
    previous.kind === 'number' ||
    (isLowerCase(previous) && !isLabelWord(previous) && !isUpperCase(token)) ||
    (tokens[index - 2]?.kind === 'number' && previous.kind === 'word' && !isLabelWord(previous))
  );
}

export function startsWithUnknownSubject([first]: Token[]): boolean {
  return isUnknownWord(first) && isCapitalized(first);
}

/** In a table whose column has the `label` "Start", the row's first word says what started. */
function findRowHeading(tokens: Token[], span: Span, label: Span): Token[] {
  const start = skipBackward(
    tokens,
    span.start,
    MAX_CONTEXT_LENGTH,
    (_, index) => !tokens[index + 1]?.startsLine,
  );
  return tokens
    .slice(start, Math.min(start + 1, span.start))
    .filter((token) => start >= label.end && token.startsLine && hasType(token, 'otherEvent'));
}

/** Returns whether `gap` holds a mention of the same kind as the one after it, and then other words. */
function followsOwnValue(tokens: Token[], { reservedIndexes }: Mentions, gap: Span): boolean {
  const words = sliceSpan(tokens, gap);
  const offset = words.findLastIndex(
    (_, index) => reservedIndexes.get(gap.start + index) === reservedIndexes.get(gap.end),
  );
  return (
    offset !== -1 &&
    words
      .slice(offset + 1)
      .some(
        (word) =>
          word.kind === 'placeholder' ||
          (word.kind === 'word' && !hasType(word, 'from', 'until', 'at')),
      )
  );
}

/** Returns the words of the clause before `span`, and the label when they name no subject. */
export function getContext(document: SourceDocument, mentions: Mentions, span: Span): Context {
  const { tokens, labelsByIndex } = document;
  const valueLine = labelsByIndex.get(span.start);
  // The label of a narrative does not describe each quantity in it.
  const isInNarrative =
    valueLine?.label.category === 'procedure' &&
    valueLine.start > valueLine.label.end &&
    tokens[valueLine.start]?.startsLine;
  const value = isInNarrative ? undefined : valueLine;
  const start = skipBackward(tokens, span.start, MAX_CONTEXT_LENGTH, (token, index) => {
    const next = tokens[index + 1];
    const mention = mentions.reservedIndexes.get(index);
    const isOtherQuantity =
      token.kind === 'placeholder' || mention === 'time' || mention === 'duration';
    const isBoundary =
      next?.startsBlock ||
      startsInlineLabel(tokens, index + 1) ||
      hasType(token, 'conjunction') ||
      index + 1 === value?.start;
    return !isBoundary && !isOtherQuantity && !isClauseSeparator(token);
  });
  const words = tokens
    .slice(start, span.start)
    .filter((_, offset) => mentions.reservedIndexes.get(start + offset) !== 'date');
  const hasSubject = words.some((word) => hasType(word, ...SUBJECT_TYPES) || isUnknownWord(word));
  const isNearLabel =
    value !== undefined &&
    span.start - value.start <= 2 * MAX_CONTEXT_LENGTH &&
    tokens[start - 1]?.key !== '.' &&
    // "Duration 25 min, then 30 min in the waiting room"
    !followsOwnValue(tokens, mentions, { start: value.start, end: span.start });
  const label = start === value?.start || (isNearLabel && !hasSubject) ? value?.label : undefined;
  return {
    types: [
      ...(label?.types ?? []),
      ...[...(label ? findRowHeading(tokens, span, label) : []), ...words].flatMap(
        (word) => word.types,
      ),
    ],
    hasUnknownWord: label?.hasUnknownWord === true || words.some(isUnknownWord),
    isLabelled: label !== undefined,
    hasUnknownSubject: startsWithUnknownSubject(words),
  };
}

/** Returns whether `context` names something other than the performed procedure. */
export function isOtherEvent(context: Context): boolean {
  return hasType(context, 'otherEvent', 'anaesthetist', 'planned', 'past');
}

function startsSentence(tokens: Token[], index: number): boolean {
  return tokens[index - 1]?.key === '.' || tokens[index]?.startsBlock === true;
}

/** Returns the sentence around `span`. */
export function findSentence(tokens: Token[], span: Span): Span {
  return {
    start: skipBackward(
      tokens,
      span.start,
      MAX_SENTENCE_LENGTH,
      (_, index) => !startsSentence(tokens, index + 1),
    ),
    end: skipForward(
      tokens,
      span.end,
      MAX_SENTENCE_LENGTH,
      (_, index) => !startsSentence(tokens, index),
    ),
  };
}

export function containsSpan(outer: Span | undefined, inner: Span): boolean {
  return outer !== undefined && inner.start >= outer.start && inner.end <= outer.end;
}

/** Scans the whole document, so it must not be called once for each mention. */
export function containsTerm({ tokens }: SourceDocument, ...types: TermType[]): boolean {
  return tokens.some((token) => hasType(token, ...types));
}

export function isShortNote({ tokens }: SourceDocument): boolean {
  return tokens.length <= MAX_SHORT_NOTE_LENGTH;
}
