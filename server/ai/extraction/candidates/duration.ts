import { parseDuration } from '@shared/date';
import type { DurationMention } from '../mentions/durations';
import type { Mentions } from '../mentions/findMentions';
import type { SourceDocument } from '../pairs/findPairs';
import { selectConfident } from '../rankCandidates';
import {
  hasType,
  isClauseSeparator,
  isDenial,
  isUnknownWord,
  skipBackward,
  sliceSpan,
  type Span,
  type Token,
} from '../token';
import type { Candidate } from '../types';
import { containsSpan, findSentence, getContext, isOtherEvent, type Context } from './context';
import { applyCorrections } from './corrections';
import { isBareRange } from './timeIntervals';
import { namesOtherProcedure } from './dateCues';
import { isLabelWord } from '../pairs/label';

const SCORES = {
  procedureDuration: 0.95,
  duration: 0.85,
  spokenMention: 0.7,
  spokenStep: 0.65,
  standalone: 0.62,
  otherDuration: 0.3,
  none: 0,
};
const MAX_DISAGREEMENT_MINUTES = 2;
const MAX_CLAUSE_LENGTH = 8;
/** "á 2 hod." The vocabulary ignores the accent that tells it from the conjunction. */
const FREQUENCY_MARKER = /^[áàq]$/;

function scoreContext(
  context: Context,
  isSpeech: boolean,
  namesOwnProcedure = hasType(context, 'procedureName'),
): number {
  if (
    isOtherEvent(context) ||
    (!isSpeech && context.types.includes('theatre') && !hasType(context, 'procedure'))
  )
    return SCORES.none;
  const namesProcedure = hasType(context, 'procedure', 'method');
  const isDuration = hasType(context, 'duration');
  // "Resection time" is the time of one step.
  if (
    isDuration ? namesProcedure || namesOwnProcedure : namesProcedure && hasType(context, 'time')
  ) {
    return SCORES.procedureDuration;
  }
  // "I closed the skin, which took ten minutes" may be one step.
  if (isSpeech && hasType(context, 'end')) return SCORES.spokenStep;
  if (isSpeech)
    return isDuration || namesProcedure || hasType(context, 'time')
      ? SCORES.duration
      : SCORES.spokenMention;
  const isTimingLabel =
    (hasType(context, 'procedure') ||
      (context.types.includes('operator') && hasType(context, 'actionVerb')) ||
      (context.isLabelled && hasType(context, 'time', 'date'))) &&
    !hasType(context, 'narrative', 'procedureName', 'otherLabel', 'offset', 'stopWord');
  if (hasType(context, 'condition', 'procedureName')) return SCORES.otherDuration;
  if ((isDuration || isTimingLabel) && !context.hasUnknownWord) return SCORES.duration;
  // "Od vpichu po uzáver tepny 68 min"
  return hasType(context, 'from') && hasType(context, 'start')
    ? SCORES.standalone
    : SCORES.otherDuration;
}

/** "after 30 minutes", "six hours of pain", "dvě hodiny ležel". */
function measuresOtherEvent({ tokens, kind }: SourceDocument, mention: DurationMention): boolean {
  const previous =
    tokens[
      skipBackward(tokens, mention.start, 2, (token) => hasType(token, 'article', 'stopWord')) - 1
    ];
  const [next, second, third] = tokens.slice(mention.end, mention.end + 3);
  if (
    hasType(previous, 'offset') ||
    FREQUENCY_MARKER.test(previous?.text ?? '') ||
    isDenial(previous)
  )
    return true;
  if (!next || next.startsCell) return false;
  if (kind === 'scan' && hasType(next, 'beforeHour', 'offset')) return true;
  if (next.key === 'of') return !hasType(second, 'procedure', 'duration');
  const hasOwnValue = [second, third].some(
    (token) => token?.kind === 'number' || hasType(token, 'oneHour', 'duration', 'planned'),
  );
  return (
    hasType(next, 'otherOccasion') ||
    (hasType(next, 'otherEvent') && !hasOwnValue && !isUnknownWord(second))
  );
}

function isDelimiter(token: Token | undefined): boolean {
  return /^[.,;()]$/.test(token?.key ?? '');
}

/** Returns the words of the clause before the comma or parenthesis at `index`, if there is one. */
function getPrecedingClause(tokens: Token[], index: number): Token[] {
  if (![',', '('].includes(tokens[index]?.key ?? '')) return [];
  const start = skipBackward(
    tokens,
    index,
    MAX_CLAUSE_LENGTH,
    (token, tokenIndex) => !isDelimiter(token) && !tokens[tokenIndex + 1]?.startsCell,
  );
  return tokens.slice(start, index).filter(({ kind }) => kind === 'word');
}

/** "Turniket 250 mmHg, 52 min" times the tourniquet, but "local anaesthetic, 20 min" the procedure. */
function continuesOtherEvent(tokens: Token[], start: number): boolean {
  return getPrecedingClause(tokens, start - 1).some(
    (word, index) => hasType(word, 'otherEvent') && (index === 0 || !hasType(word, 'anaesthetist')),
  );
}

/** Returns whether `mention` is a whole clause that starts a sentence, or is in the procedure's or operator's. */
function isStandalone(
  { tokens }: SourceDocument,
  mention: Span,
  procedure: Span | undefined,
): boolean {
  const sentence = findSentence(tokens, mention);
  const start = skipBackward(
    tokens,
    mention.start,
    mention.start - sentence.start,
    (token) => hasType(token, 'stopWord') || token.key === '~',
  );
  if (mention.end !== sentence.end && !isDelimiter(tokens[mention.end])) return false;
  const words = sliceSpan(tokens, sentence);
  // The cell on the left names another event, or is another duration.
  const leftWord =
    tokens[start]?.startsCell && !tokens[start].startsLine ? tokens[start - 1] : undefined;
  const heading =
    tokens[start]?.startsLine && isLabelWord(tokens[start - 1])
      ? tokens[skipBackward(tokens, start, 1, (token) => hasType(token, 'time')) - 1]
      : leftWord;
  if (hasType(heading, 'otherEvent', 'minuteUnit')) return false;
  if (start === sentence.start) return !words.some((word) => hasType(word, 'otherEvent'));
  const isAboutProcedure =
    (procedure !== undefined && containsSpan(sentence, procedure)) ||
    words.some((word) => hasType(word, 'operator'));
  return isAboutProcedure && isDelimiter(tokens[start - 1]) && !continuesOtherEvent(tokens, start);
}

/** "Za pol hodiny sme boli hotoví" */
function isTimeToFinish(tokens: Token[], { start, end }: Span): boolean {
  return (
    ['za', 'in'].includes(tokens[start - 1]?.key ?? '') &&
    sliceSpan(tokens, { start: start - 4, end: end + 3 }).some(({ key }) =>
      /^(?:hotov|finished|done$|over$)/.test(key),
    )
  );
}

/** Returns whether the words before `mention` name the chosen `procedure` rather than one of its steps. */
function followsOwnProcedure(tokens: Token[], mention: Span, procedure: Span | undefined): boolean {
  const start = skipBackward(
    tokens,
    mention.start,
    MAX_CLAUSE_LENGTH,
    (token, index) => !isClauseSeparator(token) && !tokens[index + 1]?.startsLine,
  );
  const words = { start, end: mention.start };
  return (
    sliceSpan(tokens, words).some(
      (word) => hasType(word, 'procedureName') || word.key === 'block',
    ) && !namesOtherProcedure(tokens, words, procedure)
  );
}

function scoreMention(
  document: SourceDocument,
  mentions: Mentions,
  mention: DurationMention,
  procedure: Span | undefined,
): number {
  if (mention.minutes === 0 || measuresOtherEvent(document, mention)) return SCORES.none;
  const context = getContext(document, mentions, mention);
  const score =
    document.kind === 'voice'
      ? scoreContext(context, true)
      : scoreContext(context, false, followsOwnProcedure(document.tokens, mention, procedure));
  if (document.kind === 'scan' && continuesOtherEvent(document.tokens, mention.start))
    return SCORES.none;
  if (score === SCORES.otherDuration && isStandalone(document, mention, procedure))
    return SCORES.standalone;
  if (score === SCORES.otherDuration && isTimeToFinish(document.tokens, mention))
    return SCORES.standalone;
  // "110 minutes in total"
  const [next, second] = document.tokens.slice(mention.end, mention.end + 2);
  const isTotal = hasType(next, 'duration') && !next?.startsCell && second?.kind !== 'number';
  return isTotal && score > 0 ? Math.max(score, SCORES.duration) : score;
}

/** Returns the values without a unit under a label: "Trvanie (min): 45", "Skin to skin 3:40". */
function collectUnitless({ tokens, pairs }: SourceDocument): Candidate<number>[] {
  return pairs.flatMap(({ label, valueSpans: [span] }) => {
    const [number, ...others] = span ? sliceSpan(tokens, span) : [];
    if (!span || number?.kind !== 'number' || hasType(label, 'date', 'start', 'end')) return [];
    const isClockNotation = number.key.includes(':');
    const [next, second] = others.filter(
      (token) => !(isClockNotation && hasType(token, 'hourUnit')),
    );
    if (
      next &&
      (isClockNotation
        ? [next, second].some((token) => token?.kind === 'number')
        : !next.startsCell)
    )
      return [];
    const isUnit =
      label.types.every((type) => type === 'minuteUnit') && label.category === 'timing';
    // "Čas operácie: 10:25" is a time of day, and "Výkon: 8612" is a code.
    const isPlausible = isClockNotation
      ? hasType(label, 'time') && hasType(label, 'procedure') && /^[0-5]:/.test(number.key)
      : (hasType(label, 'procedure') || isUnit) &&
        /^(?:0?[1-9]\d|[1-9]\d\d)$/.test(number.key) &&
        (hasType(label, 'time', 'minuteUnit') || span.start > label.end);
    const value = parseDuration(number.key);
    const isTimeOfDay = /^(?:0[6-9]|[12]\d):/.test(number.key);
    // The last line of a fax gives the minutes and seconds of its transmission.
    const isTransmission =
      number.key.startsWith('00:') &&
      number.lineIndex === tokens.at(-1)?.lineIndex &&
      !tokens[label.start]?.startsLine &&
      !hasType(label, 'procedure');
    if (
      value === null ||
      isTimeOfDay ||
      isTransmission ||
      !(isPlausible || hasType(label, 'duration'))
    )
      return [];
    return [
      {
        ...span,
        value,
        score:
          isUnit && !label.hasUnknownWord
            ? SCORES.duration
            : scoreContext(
                { ...label, types: [...label.types, 'duration'], isLabelled: true },
                false,
              ),
      },
    ];
  });
}

/** Returns the durations that running text writes like a time: "čistý čas 1:10 h". */
function collectClockNotations(document: SourceDocument, mentions: Mentions): Candidate<number>[] {
  return mentions.times.flatMap((time) => {
    const [previous, number] = sliceSpan(document.tokens, { ...time, start: time.start - 1 });
    const isDuration =
      hasType(previous, 'duration') &&
      /^[0-5]:/.test(number?.key ?? '') &&
      time.end > time.start + 1;
    return isDuration
      ? {
          ...time,
          value: time.minutes,
          score: scoreContext(getContext(document, mentions, time), false),
        }
      : [];
  });
}

function isComparable(
  { tokens, kind, labelsByIndex }: SourceDocument,
  duration: Candidate<number>,
  interval: Span,
): boolean {
  const distance = duration.start - interval.end;
  if (duration.score === SCORES.standalone)
    return distance === 0 || (distance === 1 && !tokens[duration.start]?.startsCell);
  const label = labelsByIndex.get(duration.start)?.label;
  const isOwnField =
    label?.category === 'timing' &&
    (tokens[label.start]?.startsLine === true ||
      ![labelsByIndex.get(label.start - 1)?.label, tokens[label.start - 1]].some((heading) =>
        hasType(heading, 'otherEvent'),
      ));
  return (
    kind === 'voice' ||
    isOwnField ||
    (distance >= 0 &&
      distance <= MAX_CLAUSE_LENGTH &&
      !tokens.slice(interval.end, duration.start).some(isUnknownWord))
  );
}

/** When the stated duration and the times disagree, every candidate is unreliable. */
export function collectDurations(
  document: SourceDocument,
  mentions: Mentions,
  procedure: Span | undefined,
  intervals: Candidate<number>[],
): Candidate<number>[] {
  const withUnit = mentions.durations.map((mention) => ({
    start: mention.start,
    end: mention.end,
    value: Math.round(mention.minutes),
    score: scoreMention(document, mentions, mention, procedure),
  }));
  const stated = [
    ...applyCorrections(document, withUnit),
    ...collectUnitless(document),
    ...collectClockNotations(document, mentions),
  ];
  const [duration, interval] = [stated, intervals].map(selectConfident);
  // A duration that names no procedure times something else, unless it stands beside the times or in a field.
  const isOtherCell =
    duration &&
    interval &&
    duration.score < SCORES.procedureDuration &&
    !isComparable(document, duration, interval);
  const isContradicted =
    duration &&
    interval &&
    !isOtherCell &&
    (!isBareRange(interval) || Math.abs(duration.start - interval.end) <= MAX_CLAUSE_LENGTH) &&
    Math.abs(duration.value - interval.value) > MAX_DISAGREEMENT_MINUTES;
  return [...stated, ...intervals].map((candidate) =>
    isContradicted ? { ...candidate, isUnreliable: true } : candidate,
  );
}
