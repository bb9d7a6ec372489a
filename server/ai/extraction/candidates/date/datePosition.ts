import { hasCue } from '../../lexicon/cues';
import type { AnnotatedDocument } from '../../mentions/findMentions';
import {
  containsSpan,
  findSentence,
  skipBackward,
  skipForward,
  sliceSpan,
  type Span,
} from '../../span';
import { hasOpenParenthesis, hasType, includesKey, isUnknownWord } from '../../token';
import { isProse } from '../../wordClasses';
import { findClause, isTimingLink } from '../timingContext';

interface DatePosition extends Pick<AnnotatedDocument, 'tokens' | 'reservedIndexes'> {
  date: Span;
}

const MAX_CUE_DISTANCE = 3;
const MAX_TIMESTAMP_LENGTH = 6;

/** Returns the index after `date` and the times and punctuation that follow it on its line. */
export function skipTimestamp({ tokens, reservedIndexes, date }: DatePosition): number {
  return skipForward(tokens, date.end, MAX_TIMESTAMP_LENGTH, (token, index) => {
    const isPart = isTimingLink(token) || reservedIndexes.get(index) === 'time';
    return isPart && !token.startsLine && token.key !== '.';
  });
}

/** Returns whether `date` opens a line that does not continue a sentence, as in a log. */
export function startsLogEntry({ tokens, reservedIndexes, date }: DatePosition): boolean {
  const start = skipBackward(tokens, date.start, 1, ({ key }) => key === '[');
  const first = tokens[start];
  if (!first?.startsLine || hasType(tokens[start - 1], 'preposition', 'from')) return false;
  const endsSentence = tokens[date.end]?.key === '.' && first.followsFullLine;
  return (first.startsBlock && !endsSentence) || reservedIndexes.get(date.end) === 'time';
}

/** Returns whether `date` is a part of a sentence rather than of a heading, a field or a log. */
export function isInProse(position: DatePosition): boolean {
  const { tokens, date } = position;
  if (startsLogEntry(position) || tokens[date.end]?.key === '/') return false;
  // "MRCP z 28.1." dates a noun.
  if (hasCue(tokens[date.start - 1], 'dateAttribute'))
    return !hasType(tokens[date.start - 2], 'document', 'procedure', 'method');
  const words = sliceSpan(tokens, findSentence(tokens, date));
  const end = skipTimestamp(position);
  const endsCell = tokens[end]?.startsCell !== false && tokens[end - 1]?.key !== ',';
  if (!endsCell) return isProse(words) || words.at(-1)?.key === '.';
  const lineIndex = tokens[date.start]?.lineIndex;
  return words.some((word) => word.lineIndex === lineIndex && hasType(word, 'narrative'));
}

/** A fax machine or a browser prints the date and time at the start of the first line. */
export function isPrintStamp(position: DatePosition): boolean {
  const { tokens, date } = position;
  const end = skipTimestamp(position);
  const precedesField = tokens[end]?.startsCell || includesKey(tokens.slice(end - 1, end + 2), ':');
  return date.start === 0 && end > date.end && !tokens[end]?.startsLine && precedesField;
}

/** "since 3 May", "1.5.2026 - 31.5.2026". */
export function boundsPeriod({
  tokens,
  reservedIndexes,
  date: { start, end },
}: DatePosition): boolean {
  const isDate = (index: number): boolean => reservedIndexes.get(index) === 'date';
  const linksDates = (index: number): boolean =>
    tokens[index]?.key === '-' && isDate(index - 1) && isDate(index + 1);
  return hasType(tokens[start - 1], 'from', 'until') || linksDates(start - 1) || linksDates(end);
}

/** "Po príprave sme 24.6. realizovali": the verb after the date outranks the cue before it. */
export function precedesPerformedVerb({ tokens, date }: DatePosition): boolean {
  const verbIndex = skipForward(tokens, date.end, MAX_CUE_DISTANCE, (token) =>
    hasType(token, 'beforeNoon', 'afterNoon', 'urgency', 'underAnaesthesia'),
  );
  return (
    hasType(tokens[verbIndex], 'performed') &&
    !tokens[verbIndex]?.startsBlock &&
    tokens[verbIndex + 1]?.kind === 'word'
  );
}

/** "I operated on this gentleman as a day case on 2 June", "Ošetření proběhlo 25. listopadu". */
export function isInOperatingClause({ tokens, date }: DatePosition): boolean {
  const end = Math.min(date.end + MAX_CUE_DISTANCE, findSentence(tokens, date).end);
  const words = tokens.slice(findClause(tokens, date.start).start, end);
  const clause = { types: words.flatMap(({ types }) => types) };
  const isOwnAction =
    hasType(clause, 'firstPerson', 'firstPersonAuxiliary', 'pluralAuxiliary') &&
    hasType(clause, 'performed', 'operator', 'theatre');
  const isProcedureSubject = hasType(words[0], 'method') && hasType(words[1], 'narrative');
  return !hasType(clause, 'planned', 'past') && (isOwnAction || isProcedureSubject);
}

/** "z biopsie 6.10.", "diagnosed on 3 May" and "(first 3.11.)" date the word before them. */
export function modifiesOtherWord(position: DatePosition, procedure: Span): boolean {
  const { tokens, date } = position;
  const end = skipBackward(tokens, date.start, 2, (token) => hasType(token, 'preposition', 'date'));
  const word = tokens[end - 1];
  if (tokens[end]?.startsBlock || containsSpan(procedure, { start: end - 1, end })) return false;
  if (hasType(word, 'performed') || word?.kind === 'punctuation') return false;
  // Before the procedure, a date that has its own preposition or verb may follow any word.
  const hasOwnVerb = end === date.start && precedesPerformedVerb(position);
  const isAdverbial =
    end <= procedure.start && (hasOwnVerb || hasCue(tokens[date.start - 1], 'datePreposition'));
  return (
    hasOpenParenthesis(sliceSpan(tokens, { start: end - MAX_CUE_DISTANCE, end })) ||
    hasType(word, 'procedureName', 'ancillary', 'imaging', 'admission') ||
    (isUnknownWord(word) && !isAdverbial)
  );
}
