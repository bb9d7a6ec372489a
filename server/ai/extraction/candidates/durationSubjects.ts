import type { Mentions } from '../mentions/findMentions';
import { isProcedureHead } from '../mentions/phraseBounds';
import { hasCue } from '../mentions/timingCues';
import type { SourceDocument } from '../pairs/findPairs';
import {
  hasType,
  isDenial,
  isUnknownWord,
  skipBackward,
  sliceSpan,
  type Span,
  type Token,
} from '../token';
import {
  containsSpan,
  findSentence,
  getContext,
  isLinkToken,
  isOtherEvent,
  namesOtherEvent,
  namesOtherProcedure,
  type Context,
} from './context';

/** What a duration measures, as far as the words around it show. */
export type DurationSubject =
  /** "Operating time" */
  | 'procedure'
  /** "Duration", "it took" */
  | 'whole'
  /** Only its position ties it to the procedure. */
  | 'standalone'
  | 'spokenMention'
  | 'spokenStep'
  | 'unknown'
  | 'otherEvent';

const MAX_CLAUSE_LENGTH = 8;
const MAX_SUBJECT_DISTANCE = 14;
const MAX_LINE_LENGTH = 20;
/** "á 2 hod." The vocabulary ignores the accent that tells it from the conjunction. */
const FREQUENCY_MARKER = /^[áàq]$/;

function isDelimiter(token: Token | undefined): boolean {
  return /^[.,;()]$/.test(token?.key ?? '');
}

/** Returns the clause that ends at `end`. */
function findClause(tokens: Token[], end: number, maxLength: number): Span {
  const start = skipBackward(
    tokens,
    end,
    maxLength,
    (token, index) => !isDelimiter(token) && !tokens[index + 1]?.startsBlock,
  );
  return { start, end };
}

/** "after 30 minutes", "six hours of pain", "dvě hodiny ležel". */
function adjoinsOtherEvent({ tokens, kind }: SourceDocument, { start, end }: Span): boolean {
  const previousIndex =
    skipBackward(tokens, start, 2, (token) => hasType(token, 'article', 'stopWord')) - 1;
  const previous = tokens[previousIndex];
  // "The operation ended after 45 minutes"
  const isOffset = hasType(previous, 'offset') && !hasType(tokens[previousIndex - 1], 'end');
  if (isOffset || FREQUENCY_MARKER.test(previous?.text ?? '') || isDenial(previous)) return true;
  const [next, second, third] = tokens.slice(end, end + 3);
  if (!next || next.startsCell || second?.key === ':') return false;
  if (kind === 'scan' && hasType(next, 'beforeHour', 'offset')) return true;
  if (next.key === 'of') return !hasType(second, 'procedure', 'duration');
  const hasOwnValue = [second, third].some(
    (token) =>
      (token?.kind === 'number' && !(token.startsCell && tokens[start]?.startsCell)) ||
      hasType(token, 'oneHour', 'duration', 'planned'),
  );
  return (
    hasType(next, 'otherOccasion') ||
    (hasType(next, 'otherEvent') && !hasOwnValue && !isUnknownWord(second))
  );
}

/** "Turniket 250 mmHg, 52 min" times the tourniquet, but "local anaesthetic, 20 min" the procedure. */
function continuesOtherEvent(tokens: Token[], start: number): boolean {
  return (
    [',', '('].includes(tokens[start - 1]?.key ?? '') &&
    sliceSpan(tokens, findClause(tokens, start - 1, MAX_CLAUSE_LENGTH))
      .filter(({ kind }) => kind === 'word')
      .some(
        (word, index) =>
          hasType(word, 'otherEvent') && (index === 0 || !hasType(word, 'anaesthetist')),
      )
  );
}

/** "Anaesthesia 7:50 - 10:10, total 140 min" */
export function followsOtherEventOnLine(tokens: Token[], { start }: Span): boolean {
  const lineStart = skipBackward(
    tokens,
    start,
    MAX_LINE_LENGTH,
    (token, index) => token.key !== '.' && !tokens[index + 1]?.startsLine,
  );
  return tokens.slice(lineStart, start).some((token) => hasType(token, 'otherEvent'));
}

/** Returns whether `duration` is a whole clause that starts a sentence, or is in the procedure's or operator's. */
function isStandalone(
  tokens: Token[],
  { reservedIndexes }: Mentions,
  duration: Span,
  procedure: Span | undefined,
): boolean {
  const sentence = findSentence(tokens, duration);
  if (
    duration.end !== sentence.end &&
    !isDelimiter(tokens[duration.end]) &&
    !tokens[duration.end]?.startsLine
  )
    return false;
  const start = skipBackward(
    tokens,
    duration.start,
    duration.start - sentence.start,
    (token) => hasType(token, 'stopWord') || token.key === '~',
  );
  const words = sliceSpan(tokens, sentence);
  if (start === sentence.start) {
    // The line above is the label of another event, or the cell on the left another duration.
    const heading = tokens[skipBackward(tokens, start, 1, (token) => hasType(token, 'time')) - 1];
    return (
      ![heading, ...words].some((word) => hasType(word, 'otherEvent')) &&
      !followsOtherEventOnLine(tokens, duration) &&
      reservedIndexes.get(start - 1) !== 'duration'
    );
  }
  const isAboutProcedure =
    (procedure !== undefined && containsSpan(sentence, procedure)) ||
    procedure?.end === start - 1 ||
    ['person', 'time'].includes(reservedIndexes.get(start - 2) ?? '') ||
    words.some((word) => hasType(word, 'operator'));
  return isAboutProcedure && isDelimiter(tokens[start - 1]) && !continuesOtherEvent(tokens, start);
}

/** "Za pol hodiny sme boli hotoví", "it was over in a quarter of an hour". */
function isTimeToFinish(tokens: Token[], { start, end }: Span): boolean {
  const cueEnd = skipBackward(
    tokens,
    start,
    2,
    (token) => hasType(token, 'article') || hasCue(token, 'approximation'),
  );
  return (
    hasCue(tokens[cueEnd - 1], 'withinDuration') &&
    sliceSpan(tokens, { start: cueEnd - 4, end: end + 3 }).some((word) =>
      hasCue(word, 'completion'),
    )
  );
}

/** Classifies a duration by the words of its label, or by those that directly precede it. */
export function classifyDurationLabel(
  context: Context,
  kind: SourceDocument['kind'],
): DurationSubject {
  const timesTheatre =
    kind === 'scan' && hasType(context, 'theatre') && !hasType(context, 'procedure');
  if (namesOtherEvent(context) || timesTheatre) return 'otherEvent';
  const isDuration = hasType(context, 'duration');
  if (hasType(context, 'duration', 'time') && hasType(context, 'procedure', 'method'))
    return 'procedure';
  if (kind === 'voice') {
    if (isDuration && hasType(context, 'procedureName')) return 'procedure';
    // "I closed the skin, which took ten minutes"
    if (hasType(context, 'end')) return 'spokenStep';
    return hasType(context, 'duration', 'time', 'procedure', 'method') ? 'whole' : 'spokenMention';
  }
  const cue = context.words.findLast((word) => !isLinkToken(word)) ?? context.label;
  // "zákrok cca 20 min", "operovali sme dve hodiny"
  const isOperating =
    hasType(context, 'operator') &&
    hasType(context, 'actionVerb') &&
    hasType(cue, 'operator', 'firstPersonAuxiliary', 'pluralAuxiliary');
  const isEnding =
    hasType(context, 'procedure') && hasType(context, 'end') && hasType(cue, 'offset');
  if (isOperating || isEnding) return 'whole';
  // "Resection time" is the time of one step.
  if (context.hasUnknownWord || hasType(context, 'condition', 'procedureName')) return 'unknown';
  const isTimingLabel =
    hasType(cue, 'procedure') ||
    (context.label &&
      hasType(context, 'procedure', 'time', 'date') &&
      !hasType(context, 'narrative', 'stopWord'));
  return isDuration || (isTimingLabel && !hasType(context, 'otherLabel', 'offset'))
    ? 'whole'
    : 'unknown';
}

/** Classifies a printed duration by its whole clause and by the word after it. */
function classifyProse(
  tokens: Token[],
  duration: Span,
  context: Context,
  procedure: Span | undefined,
): DurationSubject | undefined {
  const clause = findClause(tokens, duration.start, MAX_SUBJECT_DISTANCE);
  const words = sliceSpan(tokens, clause);
  if (hasType(context, 'duration')) {
    const ownKeys = (procedure ? sliceSpan(tokens, procedure) : [])
      .filter(isProcedureHead)
      .map(({ key }) => key.split(' ').at(-1));
    // "the release itself took", "Celý výkon od vpichu po fixaci zabral"
    const namesOwnProcedure = words.some(
      (word) => hasType(word, 'procedureName') || ownKeys.includes(word.key),
    );
    const hasProcedureSubject =
      words.slice(0, 3).some((word) => hasType(word, 'procedure')) && !hasType(words[0], 'offset');
    if (
      (namesOwnProcedure || hasProcedureSubject) &&
      !namesOtherProcedure(tokens, clause, procedure)
    )
      return 'procedure';
  }
  // "a 45-minute procedure", "Osmdesátiminutový výkon"
  const next = tokens[duration.end];
  const isAttribute =
    duration.end === duration.start + 1 ||
    hasType(tokens[duration.start - 1], 'article') ||
    tokens[duration.start + 1]?.key === '-';
  if (
    isAttribute &&
    !next?.startsBlock &&
    (hasType(next, 'procedure') || duration.end === procedure?.start)
  )
    return 'whole';
  // "Od vpichu po uzáver tepny 68 min"
  const spansSteps =
    hasType(words[0], 'from') &&
    words.some((word) => hasType(word, 'start') || hasCue(word, 'insertion')) &&
    !words.some(isOtherEvent);
  return spansSteps || isTimeToFinish(tokens, duration) ? 'standalone' : undefined;
}

/** "110 minutes in total", "80 minutes skin to skin". */
function precedesTotal(tokens: Token[], { end }: Span): boolean {
  const [next, second] = tokens.slice(end, end + 2);
  return hasType(next, 'duration') && !next?.startsBlock && second?.kind !== 'number';
}

export function classifyDuration(
  document: SourceDocument,
  mentions: Mentions,
  duration: Span,
  procedure: Span | undefined,
): DurationSubject {
  const { tokens, kind } = document;
  if (adjoinsOtherEvent(document, duration)) return 'otherEvent';
  if (kind === 'scan' && continuesOtherEvent(tokens, duration.start)) return 'otherEvent';
  const context = getContext(document, mentions, duration);
  const subject = classifyDurationLabel(context, kind);
  if (subject === 'otherEvent' || subject === 'procedure') return subject;
  const proseSubject =
    kind === 'scan' ? classifyProse(tokens, duration, context, procedure) : undefined;
  if (proseSubject === 'procedure') return proseSubject;
  if (precedesTotal(tokens, duration) && !context.hasUnknownSubject) return 'whole';
  if (subject !== 'unknown' || proseSubject)
    return subject === 'whole' ? subject : (proseSubject ?? subject);
  const hasOwnCaption = tokens[duration.start]?.startsBlock && context.hasUnknownSubject;
  return !hasOwnCaption && isStandalone(tokens, mentions, duration, procedure)
    ? 'standalone'
    : 'unknown';
}
