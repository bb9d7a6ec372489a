import { hasCue } from '../lexicon/cues';
import type { AnnotatedDocument } from '../mentions/findMentions';
import { listStems } from '../morphology/stems';
import { isLabelKeyword, isLabelWord, type Label } from '../pairs/label';
import { findLineStart, skipBackward, sliceSpan, type Span } from '../span';
import {
  hasKey,
  hasType,
  isCapitalized,
  isClauseSeparator,
  isLowerCase,
  isUnknownWord,
  isUpperCase,
  type Token,
} from '../token';
import type { TermType } from '../vocabulary/types';

/** The words that say what a date, time or duration refers to. */
export interface TimingContext {
  /** The clause or the cell before the mention, without the label. */
  words: Token[];
  /** The types of the label and of `words`. */
  types: TermType[];
  hasUnknownWord: boolean;
  /** The label that describes the mention. */
  label: Label | undefined;
  /** The clause starts with a capitalized word outside the vocabulary: "IVT started". */
  hasUnknownSubject: boolean;
}

const MAX_CONTEXT_LENGTH = 6;
const MAX_CLAUSE_LENGTH = 14;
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
  if (!token || !isCapitalized(token) || !isLabelKeyword(token) || isLabelWord(previous))
    return false;
  return tokens[index - 2]?.kind === 'number' || (isLowerCase(previous) && !isUpperCase(token));
}

export function createTimingContext(words: Token[], label?: Label): TimingContext {
  return {
    words,
    label,
    types: [...(label?.types ?? []), ...words.flatMap(({ types }) => types)],
    hasUnknownWord: label?.hasUnknownWord === true || words.some(isUnknownWord),
    hasUnknownSubject: isUnknownWord(words[0]) && /^\p{Lu}\D*$/u.test(words[0]?.text ?? ''),
  };
}

/** In a table whose column has the `label` "Start", the row's first word says what started. */
function findRowHeading(tokens: Token[], span: Span, label: Span): Token[] {
  const start = findLineStart(tokens, span.start, MAX_CONTEXT_LENGTH);
  return tokens
    .slice(start, Math.min(start + 1, span.start))
    .filter((token) => start >= label.end && token.startsLine && hasType(token, 'otherEvent'));
}

/** Returns whether `gap` holds a mention of the same kind as the one after it, and then other words. */
function followsOwnValue({ tokens, reservedIndexes }: AnnotatedDocument, gap: Span): boolean {
  const words = sliceSpan(tokens, gap);
  const offset = words.findLastIndex(
    (_, index) => reservedIndexes.get(gap.start + index) === reservedIndexes.get(gap.end),
  );
  return (
    (words.some(({ kind }) => kind === 'placeholder') && words.at(-1)?.kind === 'word') ||
    (offset !== -1 &&
      !words.slice(offset + 1).every((word) => word.kind === 'number' || isTimingLink(word)))
  );
}

/** Returns whether `token` only links a quantity to its cue or to another quantity. */
export function isTimingLink(token: Token): boolean {
  return (
    token.kind === 'punctuation' ||
    hasType(token, 'from', 'until', 'at', 'article') ||
    hasCue(token, 'datePreposition', 'approximation')
  );
}

/** Returns the start of the clause that ends at `end`. A date is skipped only next to `end`. */
function findContextStart(
  { tokens, labelsByIndex, language, reservedIndexes }: AnnotatedDocument,
  end: number,
): number {
  const valueStart = labelsByIndex.get(end)?.start;
  let hasContentWord = false;
  return skipBackward(tokens, end, MAX_CONTEXT_LENGTH, (token, index) => {
    const mentionKind = reservedIndexes.get(index);
    const isOtherValue =
      token.kind === 'placeholder' ||
      mentionKind === 'time' ||
      mentionKind === 'duration' ||
      (mentionKind === 'date' && hasContentWord);
    // In lower-case English, the period of a sentence is tokenized as that of an abbreviation.
    const endsSentence = language === 'en' && /^[a-z]{6,}\.$/.test(token.text);
    const isBoundary =
      (tokens[index + 1]?.startsBlock && !hasType(token, 'reason', 'at')) ||
      startsInlineLabel(tokens, index + 1) ||
      hasType(token, 'conjunction') ||
      index + 1 === valueStart;
    hasContentWord ||= mentionKind !== 'date' && !isTimingLink(token);
    return !isBoundary && !isOtherValue && !endsSentence && !isClauseSeparator(token);
  });
}

/** Returns the words of the cell left of the one at `start`, if they can be an unrecognised label. */
function findLeftCaption(tokens: Token[], start: number): Token[] {
  if (!tokens[start]?.startsCell || tokens[start].startsLine) return [];
  const isInCaption = (token: Token, index: number): boolean =>
    (token.kind === 'word' || token.key === '-') &&
    (index + 1 === start || !tokens[index + 1]?.startsCell);
  const words = tokens.slice(skipBackward(tokens, start, MAX_CONTEXT_LENGTH, isInCaption), start);
  return (words[0]?.startsCell || words.some(isLabelKeyword)) && !hasType(words[0], 'title')
    ? words
    : [];
}

export function isClauseBoundary(token: Token | undefined): boolean {
  return hasKey(token, '.', ',', ';', '(', ')');
}

/** Returns the whole clause that ends at `end`, of which a `TimingContext` holds only the last words. */
export function findClause(tokens: Token[], end: number): Span {
  const isInClause = (token: Token, index: number): boolean =>
    !isClauseBoundary(token) && !tokens[index + 1]?.startsBlock;
  return { start: skipBackward(tokens, end, MAX_CLAUSE_LENGTH, isInClause), end };
}

export function namesSubject(words: Token[]): boolean {
  return words.some((word) => hasType(word, ...SUBJECT_TYPES) || isUnknownWord(word));
}

/** Returns the label that describes the mention after the words of `clause`. */
function findOwnLabel(document: AnnotatedDocument, clause: Span): Label | undefined {
  const { tokens, labelsByIndex } = document;
  const value = labelsByIndex.get(clause.end);
  if (!value) return undefined;
  const headsNarrative =
    value.label.category === 'procedure' &&
    value.start > value.label.end &&
    tokens[value.start]?.startsLine;
  const isNearLabel =
    clause.end - value.start <= 2 * MAX_CONTEXT_LENGTH &&
    tokens[clause.start - 1]?.key !== '.' &&
    !namesSubject(sliceSpan(tokens, clause)) &&
    // "Duration 25 min, then 30 min in the waiting room"
    !followsOwnValue(document, { start: value.start, end: clause.end });
  return !headsNarrative && (clause.start === value.start || isNearLabel) ? value.label : undefined;
}

/** Returns the words of the clause or cell before `span`, and its label. */
export function findTimingContext(document: AnnotatedDocument, span: Span): TimingContext {
  const { tokens } = document;
  const start = findContextStart(document, span.start);
  const label = findOwnLabel(document, { start, end: span.start });
  const clause = tokens
    .slice(start, span.start)
    .filter((_, offset) => document.reservedIndexes.get(start + offset) !== 'date');
  if (label) return createTimingContext([...findRowHeading(tokens, span, label), ...clause], label);
  return createTimingContext(clause.length > 0 ? clause : findLeftCaption(tokens, start));
}

/** Returns whether `context` names something other than the performed procedure. */
export function isOtherEvent(context: Pick<Token, 'types'> | undefined): boolean {
  return hasType(context, 'otherEvent', 'anaesthetist', 'planned', 'past');
}

/** Like `isOtherEvent`, but ignores an opening adverbial: "After induction the operation". */
export function namesOtherEvent({ words, label }: TimingContext): boolean {
  const hasAdverbial = hasType(words[0], 'offset', 'at');
  const startsMainClause = (word: Token): boolean =>
    (hasAdverbial || word.startsLine) && hasType(word, 'procedure', 'start');
  return isOtherEvent(
    words.findLast((word) => isOtherEvent(word) || startsMainClause(word)) ?? label,
  );
}

/** Returns whether `span` names a procedure that is not the one at `procedure`. */
export function namesOtherProcedure(
  tokens: Token[],
  span: Span,
  procedure: Span | undefined,
): boolean {
  const [stems = [], ownStems = []] = [span, procedure].map(
    (range) =>
      range && listStems(sliceSpan(tokens, range).filter((word) => hasType(word, 'procedureName'))),
  );
  return stems.length > 0 && !stems.some((stem) => ownStems.includes(stem));
}
