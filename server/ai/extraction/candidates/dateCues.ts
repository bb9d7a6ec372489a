import type { Mentions } from '../mentions/findMentions';
import { isProse } from '../pairs/valueItems';
import {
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
import type { TermType } from '../vocabulary/types';
import { containsSpan, findSentence, isOtherEvent, type Context } from './context';
import { isDutyWord } from './dutyCues';

const EVENT_TYPES: TermType[] = [
  'otherEvent',
  'planned',
  'past',
  'performed',
  'operator',
  'assistant',
];
const LETTERHEAD_LINE_COUNT = 3;
const STEM_LENGTH = 6;
const MAX_CUE_DISTANCE = 3;

/** In a sentence, the nearest cue before a date says what happened on it. */
export function followsOtherEvent(context: Context): boolean {
  const cue = context.types.findLast((type) => EVENT_TYPES.includes(type));
  return cue !== undefined && isOtherEvent({ ...context, types: [cue] });
}

/** Returns whether `sentence` names a procedure that is not the one at `procedure`. */
export function namesOtherProcedure(
  tokens: Token[],
  sentence: Span,
  procedure: Span | undefined,
): boolean {
  const listStems = (span: Span): string[] =>
    sliceSpan(tokens, span).flatMap((token) =>
      hasType(token, 'procedureName')
        ? token.key.split(' ').map((key) => key.slice(0, STEM_LENGTH))
        : [],
    );
  const [stems, ownStems] = [listStems(sentence), procedure ? listStems(procedure) : []];
  return stems.length > 0 && !stems.some((stem) => ownStems.includes(stem));
}

export function isStatedAsToday(tokens: Token[], procedure: Span | undefined): boolean {
  const words = procedure ? sliceSpan(tokens, findSentence(tokens, procedure)) : [];
  return (
    words.some((word) => hasType(word, 'today')) &&
    !words.some((word) => hasType(word, 'offset', 'ago', 'past', 'previous', 'yesterday'))
  );
}

export function hasPlaceholder(tokens: Token[], mention: Span): boolean {
  return sliceSpan(tokens, findSentence(tokens, mention)).some(
    ({ kind }) => kind === 'placeholder',
  );
}

/** A placeholder beside a date belongs to the patient's sticker, not to a sentence. */
export function isInNarrative(tokens: Token[], mention: Span): boolean {
  const sentence = findSentence(tokens, mention);
  // "s MRCP z 28.1." dates a noun.
  const isAttribute =
    /^(?:zo?|ze|of)$/.test(tokens[mention.start - 1]?.key ?? '') &&
    !hasType(tokens[mention.start - 2], 'document', 'procedure', 'method');
  return isAttribute || isProse(sliceSpan(tokens, sentence));
}

/** Returns whether `mention` dates the note itself: "ORL 15.6.2026", "Denní záznam - 6.8.2026". */
export function isLetterheadDate(tokens: Token[], mention: Span, context: Context): boolean {
  const lineIndex = tokens[mention.start]?.lineIndex ?? 0;
  if (hasType(context, 'document', 'institution')) return lineIndex < LETTERHEAD_LINE_COUNT;
  return (
    lineIndex === 0 &&
    !sliceSpan(tokens, findSentence(tokens, mention)).some((word) => hasType(word, 'narrative'))
  );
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
    !verb?.startsCell &&
    next?.kind === 'word' &&
    !hasType(next, 'date')
  );
}

/** "I operated on this gentleman as a day case on 2 June", "Ošetření proběhlo 25. listopadu". */
export function isInOperatingClause(tokens: Token[], mention: Span): boolean {
  const sentence = findSentence(tokens, mention);
  const isInClause = (token: Token): boolean =>
    !isClauseSeparator(token) && !hasType(token, 'conjunction');
  const words = tokens.slice(
    skipBackward(tokens, mention.start, mention.start - sentence.start, isInClause),
    skipForward(
      tokens,
      mention.end,
      Math.min(MAX_CUE_DISTANCE, sentence.end - mention.end),
      isInClause,
    ),
  );
  const clause = { types: words.flatMap(({ types }) => types) };
  const isOwnAction =
    hasType(clause, 'firstPerson', 'firstPersonAuxiliary', 'pluralAuxiliary') &&
    hasType(clause, 'performed', 'operator');
  return (
    !hasType(clause, 'planned', 'past') &&
    (isOwnAction || (hasType(words[0], 'procedure', 'method') && hasType(words[1], 'narrative')))
  );
}

/** "S:" and "NO:" head what the patient tells, and "Lab." results. */
export function isHistorySection(tokens: Token[], label: Span): boolean {
  return /^(?:s|to|no|subj|lab|hpi)$/.test(tokens[label.start]?.key ?? '');
}

/** "z biopsie 6.10." and "CT of 3 May" date the noun before them, unless it is the procedure. */
export function datesOtherNoun(tokens: Token[], mention: Span, procedure: Span): boolean {
  const start = skipBackward(tokens, mention.start, MAX_CUE_DISTANCE, (token) =>
    hasType(token, 'preposition', 'date'),
  );
  const noun = tokens[start - 1];
  return (
    !tokens[start]?.startsCell &&
    !containsSpan(procedure, { start: start - 1, end: start }) &&
    (isUnknownWord(noun) || hasType(noun, 'procedureName', 'ancillary', 'condition'))
  );
}

export function isBesideProcedure(
  tokens: Token[],
  mention: Span,
  procedure: Span | undefined,
): boolean {
  const [line = 0, procedureLine = Infinity] = [mention, procedure].map(
    (span) => tokens[span?.start ?? -1]?.lineIndex,
  );
  return Math.abs(line - procedureLine) <= 1;
}

/** "This is Dr. Lee dictating on ... for March 3" */
export function isDictationDate(tokens: Token[], mention: Span): boolean {
  return sliceSpan(tokens, findSentence(tokens, mention)).some(({ key }) => key === 'dictating');
}

/** Returns whether `mention` is in the last lines, outside a sentence: beside the signature. */
export function isInFooter(tokens: Token[], mention: Span): boolean {
  const lineDistance = (tokens.at(-1)?.lineIndex ?? 0) - (tokens[mention.start]?.lineIndex ?? 0);
  return (
    lineDistance <= LETTERHEAD_LINE_COUNT &&
    !isLowerCase(tokens[mention.end]) &&
    tokens[mention.end]?.key !== ')'
  );
}

/** A fax machine or a browser prints the date and time at the start of the first line. */
export function isPrintStamp(tokens: Token[], { start, end }: Span): boolean {
  const next =
    tokens[skipForward(tokens, end + 1, 1, (token) => hasType(token, 'beforeNoon', 'afterNoon'))];
  return (
    start === 0 &&
    /^\d\d?:\d\d/.test(tokens[end]?.key ?? '') &&
    next?.startsLine === false &&
    (next.startsCell || hasType(next, 'from'))
  );
}

/** Returns whether only times and punctuation share the line with `mention`. */
export function fillsLine(tokens: Token[], { start, end }: Span): boolean {
  const next =
    tokens[
      skipForward(
        tokens,
        end,
        2 * MAX_CUE_DISTANCE,
        (token) => !token.startsLine && token.kind !== 'word' && token.key !== '.',
      )
    ];
  return tokens[start]?.startsLine === true && next?.startsLine !== false;
}

export function precedesTimeRange(
  tokens: Token[],
  { reservedIndexes }: Mentions,
  { end }: Span,
): boolean {
  const start = skipForward(tokens, end, 2, (token) => token.key === ',' || hasType(token, 'from'));
  return [start, start + 2].every((index) => reservedIndexes.get(index) === 'time');
}

/** "14.7.2026 23:20", "at 23:20 on 14 July". */
export function isBesideTime(tokens: Token[], date: Span, time: Span | undefined): boolean {
  if (!time) return false;
  const [first, second] = time.start < date.start ? [time, date] : [date, time];
  const [link, ...others] = tokens.slice(first.end, second.start);
  if (others.length > 0 || tokens[second.start]?.startsCell || link?.startsCell) return false;
  return !link || ['on', ','].includes(link.key) || hasType(link, 'at', 'date', 'from');
}

/** Returns whether a time between 00:00 and 03:59 follows the date. */
export function precedesNightTime(tokens: Token[], { end }: Span): boolean {
  const index = skipForward(tokens, end, 1, (token) => token.key === ',' || hasType(token, 'at'));
  return /^(?:0[0-3]|0)[:.]\d\d$/.test(tokens[index]?.key ?? '');
}

/** "today I performed", "včera som asistoval". */
export function precedesOwnAction(tokens: Token[], { end }: Span): boolean {
  const words = tokens.slice(
    end,
    skipForward(tokens, end, MAX_CUE_DISTANCE, ({ kind }) => kind === 'word'),
  );
  return (
    words.some(isDutyWord) &&
    words.slice(0, 2).some((word) => hasType(word, 'firstPerson', 'firstPersonAuxiliary'))
  );
}
