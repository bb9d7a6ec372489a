import type { Mentions } from '../mentions/findMentions';
import type { SourceDocument } from '../pairs/findPairs';
import {
  hasType,
  isClauseSeparator,
  isUnknownWord,
  skipBackward,
  skipForward,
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
}

const MAX_CONTEXT_LENGTH = 6;
const MAX_SENTENCE_LENGTH = 40;
const SUBJECT_TYPES: TermType[] = [
  'procedure',
  'otherEvent',
  'start',
  'end',
  'duration',
  'documentEvent',
];

/** Returns the words of the clause before `span`, and the label when they name no subject. */
export function getContext(document: SourceDocument, mentions: Mentions, span: Span): Context {
  const { tokens, labelsByIndex } = document;
  const value = labelsByIndex.get(span.start);
  const start = skipBackward(tokens, span.start, MAX_CONTEXT_LENGTH, (token, index) => {
    const next = tokens[index + 1];
    const mention = mentions.reservedIndexes.get(index);
    const isOtherQuantity =
      token.kind === 'placeholder' || mention === 'time' || mention === 'duration';
    const isBoundary =
      next?.startsBlock || hasType(token, 'conjunction') || index + 1 === value?.start;
    return !isBoundary && !isOtherQuantity && !isClauseSeparator(token);
  });
  const words = tokens.slice(start, span.start);
  const hasSubject = words.some((word) => hasType(word, ...SUBJECT_TYPES));
  const isNearLabel = value !== undefined && span.start - value.start <= 2 * MAX_CONTEXT_LENGTH;
  const label = start === value?.start || (isNearLabel && !hasSubject) ? value?.label : undefined;
  return {
    types: [...(label?.types ?? []), ...words.flatMap((word) => word.types)],
    hasUnknownWord: label?.hasUnknownWord === true || words.some(isUnknownWord),
    isLabelled: label !== undefined,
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

export function isLetter({ tokens }: SourceDocument): boolean {
  return tokens.some((token) => hasType(token, 'letter'));
}
