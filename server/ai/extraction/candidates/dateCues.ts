import type { DateMention } from '../mentions/dateMention';
import type { Mentions } from '../mentions/findMentions';
import type { TimeMention } from '../mentions/times';
import { hasCue } from '../mentions/timingCues';
import { isProse } from '../pairs/valueItems';
import {
  hasOpenParenthesis,
  hasType,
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
import { containsSpan, findSentence, isLinkToken } from './context';

const MAX_CUE_DISTANCE = 3;
const MAX_TIMESTAMP_LENGTH = 6;
const FOOTER_LINE_COUNT = 4;

/** Returns the time of the timestamp that `date` is a part of: "14.7. 23:20", "23:20 on 14 July". */
export function findStampTime(
  tokens: Token[],
  timesByIndex: Map<number, TimeMention>,
  date: Span,
): TimeMention | undefined {
  const timeIndex = skipForward(
    tokens,
    date.end,
    2,
    (token) => isLinkToken(token) && token.key !== '.',
  );
  // A date that has its own line heads the entry on the next one.
  const isSeparate = tokens[timeIndex]?.startsLine && !tokens[date.start]?.startsLine;
  const followingTime = isSeparate ? undefined : timesByIndex.get(timeIndex);
  const prepositionIndex =
    skipBackward(tokens, date.start, 1, (token) => hasType(token, 'article')) - 1;
  const hasPreposition = hasCue(tokens[prepositionIndex], 'datePreposition');
  return followingTime ?? (hasPreposition ? timesByIndex.get(prepositionIndex - 1) : undefined);
}

/** Returns the index after `date` and the times and punctuation that follow it on its line. */
export function skipTimestamp(tokens: Token[], { reservedIndexes }: Mentions, date: Span): number {
  return skipForward(
    tokens,
    date.end,
    MAX_TIMESTAMP_LENGTH,
    (token, index) =>
      !token.startsLine &&
      token.key !== '.' &&
      (isLinkToken(token) || reservedIndexes.get(index) === 'time'),
  );
}

/** Returns whether `date` opens a line that does not continue a sentence, as in a log. */
export function startsEntry(tokens: Token[], mentions: Mentions, date: Span): boolean {
  const start = skipBackward(tokens, date.start, 1, ({ key }) => key === '[');
  const [previous, first, next] = [tokens[start - 1], tokens[start], tokens[date.end]];
  if (!first?.startsLine) return false;
  if (
    hasType(previous, 'preposition', 'conjunction', 'from', 'until') ||
    hasCue(previous, 'datePreposition')
  )
    return false;
  const isDelimited = next?.startsCell || ['-', ':'].includes(next?.key ?? '');
  const endsSentence = next?.key === '.' && first.followsFullLine;
  return (
    (first.startsBlock && !endsSentence) ||
    isDelimited ||
    mentions.reservedIndexes.get(date.end) === 'time'
  );
}

/** Returns whether `date` is a part of a sentence rather than of a heading, a field or a log. */
export function isInProse(tokens: Token[], mentions: Mentions, date: Span): boolean {
  if (startsEntry(tokens, mentions, date)) return false;
  // "s MRCP z 28.1." dates a noun.
  const isAttribute =
    hasCue(tokens[date.start - 1], 'dateAttribute') &&
    !hasType(tokens[date.start - 2], 'document', 'procedure', 'method');
  if (isAttribute) return true;
  const words = sliceSpan(tokens, findSentence(tokens, date));
  const next = tokens[skipTimestamp(tokens, mentions, date)];
  const lineIndex = tokens[date.start]?.lineIndex;
  const endsCell =
    !next || next.startsBlock || (next.startsLine && (!isLowerCase(next) || lineIndex === 0));
  if (endsCell)
    return words.some(
      (word) => word.lineIndex === lineIndex && hasType(word, 'narrative') && isLowerCase(word),
    );
  return tokens[date.end]?.key !== '/' && (isProse(words) || words.at(-1)?.key === '.');
}

/** A fax machine or a browser prints the date and time at the start of the first line. */
export function isPrintStamp(tokens: Token[], mentions: Mentions, date: Span): boolean {
  const end = skipTimestamp(tokens, mentions, date);
  const next = tokens[end];
  return (
    date.start === 0 &&
    end > date.end &&
    next?.startsLine === false &&
    (next.startsCell || tokens[end - 1]?.key === ':' || tokens[end + 1]?.key === ':')
  );
}

export function isInFooter(tokens: Token[], date: Span): boolean {
  return (tokens.at(-1)?.lineIndex ?? 0) - (tokens[date.start]?.lineIndex ?? 0) < FOOTER_LINE_COUNT;
}

/** "since 3 May", "1.5.2026 - 31.5.2026". */
export function boundsPeriod(
  tokens: Token[],
  { reservedIndexes }: Mentions,
  { start, end }: Span,
): boolean {
  const linksDates = (index: number): boolean =>
    tokens[index]?.key === '-' &&
    [index - 1, index + 1].every((neighbor) => reservedIndexes.get(neighbor) === 'date');
  return hasType(tokens[start - 1], 'from', 'until') || linksDates(start - 1) || linksDates(end);
}

/** "Po príprave sme 24.6. realizovali": the verb after the date outranks the cue before it. */
export function precedesPerformedVerb(tokens: Token[], { end }: Span): boolean {
  const verbIndex = skipForward(tokens, end, MAX_CUE_DISTANCE, (token) =>
    hasType(token, 'beforeNoon', 'afterNoon', 'urgency', 'underAnaesthesia'),
  );
  const [verb, next] = tokens.slice(verbIndex, verbIndex + 2);
  return (
    hasType(verb, 'performed') &&
    (isLowerCase(verb) || isUpperCase(verb)) &&
    !verb?.startsBlock &&
    next?.kind === 'word' &&
    !hasType(next, 'date')
  );
}

/** "I operated on this gentleman as a day case on 2 June", "Ošetření proběhlo 25. listopadu". */
export function isInOperatingClause(tokens: Token[], mention: Span): boolean {
  const sentence = findSentence(tokens, mention);
  const isInClause = (token: Token): boolean =>
    !isClauseSeparator(token) && !hasType(token, 'conjunction');
  const followingCount = Math.min(MAX_CUE_DISTANCE, sentence.end - mention.end);
  const words = tokens
    .slice(
      skipBackward(tokens, mention.start, mention.start - sentence.start, isInClause),
      skipForward(tokens, mention.end, followingCount, isInClause),
    )
    .filter((word) => !hasType(word, 'article'));
  const clause = { types: words.flatMap(({ types }) => types) };
  const isOwnAction =
    hasType(clause, 'firstPerson', 'firstPersonAuxiliary', 'pluralAuxiliary') &&
    hasType(clause, 'performed', 'operator', 'theatre');
  const hasProcedureSubject =
    hasType(words[0], 'procedure', 'method') && hasType(words[1], 'narrative');
  return !hasType(clause, 'planned', 'past') && (isOwnAction || hasProcedureSubject);
}

/** "z biopsie 6.10.", "diagnosed on 3 May" and "(first 3.11.)" date the word before them, unless it is the procedure. */
export function datesOtherWord(tokens: Token[], date: DateMention, procedure: Span): boolean {
  const start = skipBackward(tokens, date.start, MAX_CUE_DISTANCE, (token) =>
    hasType(token, 'preposition', 'date'),
  );
  const word = tokens[start - 1];
  if (tokens[start]?.startsBlock || containsSpan(procedure, { start: start - 1, end: start }))
    return false;
  if (hasType(word, 'performed') || word?.kind === 'punctuation') return false;
  const isInRemark = hasOpenParenthesis(
    sliceSpan(tokens, { start: start - MAX_CUE_DISTANCE, end: start }),
  );
  // Before the procedure, a date that has its own preposition may follow any word.
  const isAdverbial =
    date.start < procedure.start && hasCue(tokens[date.start - 1], 'datePreposition');
  return (
    isInRemark ||
    hasCue(word, 'workup') ||
    hasType(word, 'procedureName', 'ancillary', 'imaging', 'admission') ||
    (!isAdverbial &&
      (isUnknownWord(word) || (hasType(word, 'condition') && date.start < procedure.start)))
  );
}
