import type { CaptureKind } from '@shared/draft';
import { hasCue, includesCue } from '../../lexicon/cues';
import type { SourceDocument } from '../../pairs/findPairs';
import {
  containsSpan,
  findIndexBefore,
  findSentence,
  skipBackward,
  sliceSpan,
  type Span,
} from '../../span';
import { hasType, includesType, isUnknownWord, type Token } from '../../token';
import { isDenial, isProcedureHead } from '../../wordClasses';
import {
  findClause,
  findTimingContext,
  isClauseBoundary,
  isOtherEvent,
  isTimingLink,
  namesOtherEvent,
  namesOtherProcedure,
  type TimingContext,
} from '../timingContext';
import type { ProcedureDocument } from '../types';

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

const MAX_LINE_LENGTH = 20;

/** "after 30 minutes", "six hours of pain", "dvě hodiny ležel". */
function adjoinsOtherEvent({ tokens, kind }: SourceDocument, { start, end }: Span): boolean {
  const previousIndex =
    skipBackward(tokens, start, 2, (token) => hasType(token, 'article', 'stopWord')) - 1;
  const previous = tokens[previousIndex];
  // "The operation ended after 45 minutes"
  const isOffset = hasType(previous, 'offset') && !hasType(tokens[previousIndex - 1], 'end');
  if (isOffset || isDenial(previous)) return true;
  const [next, second, third] = tokens.slice(end, end + 3);
  if (!next || next.startsCell || second?.key === ':') return false;
  if (kind === 'scan' && hasType(next, 'beforeHour', 'offset')) return true;
  if (hasCue(next, 'genitiveMarker')) return !hasType(second, 'procedure', 'duration');
  const hasOwnValue = [second, third].some(
    (token) =>
      (token?.kind === 'number' && !tokens[start]?.startsCell) ||
      hasType(token, 'oneHour', 'duration', 'planned'),
  );
  return (
    hasType(next, 'otherOccasion') ||
    (hasType(next, 'otherEvent') && !hasOwnValue && !isUnknownWord(second))
  );
}

/** "Before the procedure the transfer took 40 minutes" */
function isOutsideProcedure(tokens: Token[], { start }: Span): boolean {
  const [first, ...words] = tokens
    .slice(findClause(tokens, start).start, start)
    .filter((word) => !hasType(word, 'article'));
  const lastProcedureIndex = words.findLastIndex((word) =>
    hasType(word, 'procedure', 'procedureName'),
  );
  return hasType(first, 'offset') && lastProcedureIndex === 0 && hasType(words[0], 'procedure');
}

/** "Anaesthesia 7:50 - 10:10, total 140 min" */
export function followsOtherEventOnLine(tokens: Token[], { start }: Span): boolean {
  const lineStart = skipBackward(
    tokens,
    start,
    MAX_LINE_LENGTH,
    (token, index) => token.key !== '.' && !tokens[index + 1]?.startsLine,
  );
  return includesType(tokens.slice(lineStart, start), 'otherEvent');
}

/** Returns whether `duration` is a whole clause that starts a sentence, or is in the procedure's or operator's. */
function isStandalone(
  { tokens, reservedIndexes, procedure }: ProcedureDocument,
  duration: Span,
): boolean {
  const sentence = findSentence(tokens, duration);
  const next = tokens[duration.end];
  if (next && !next.startsCell && !isClauseBoundary(next)) return false;
  const maxCount = duration.start - sentence.start;
  const start = skipBackward(
    tokens,
    duration.start,
    maxCount,
    (token) => hasType(token, 'stopWord') || token.key === '~',
  );
  const words = sliceSpan(tokens, sentence);
  if (start === sentence.start) {
    // The line above may be the label of another event.
    const heading = tokens[findIndexBefore(tokens, start, 'time')];
    return (
      ![heading, ...words].some((word) => hasType(word, 'otherEvent')) &&
      !followsOtherEventOnLine(tokens, duration)
    );
  }
  const isAboutProcedure =
    (procedure !== undefined && containsSpan(sentence, procedure)) ||
    ['person', 'time'].includes(reservedIndexes.get(start - 2) ?? '') ||
    includesType(words, 'operator');
  return isAboutProcedure && isClauseBoundary(tokens[start - 1]);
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
    includesCue(sliceSpan(tokens, { start: cueEnd - 4, end: end + 3 }), 'completion')
  );
}

/** Classifies a duration by the words of its label, or by those that directly precede it. */
export function classifyDurationLabel(context: TimingContext, kind: CaptureKind): DurationSubject {
  const measuresStay =
    kind === 'scan' && hasType(context, 'theatre', 'attendance') && !hasType(context, 'procedure');
  if (namesOtherEvent(context) || measuresStay) return 'otherEvent';
  const isDuration = hasType(context, 'duration');
  if (hasType(context, 'duration', 'time') && hasType(context, 'procedure', 'method'))
    return 'procedure';
  if (kind === 'voice') {
    // "I closed the skin, which took ten minutes"
    if (hasType(context, 'end')) return 'spokenStep';
    return hasType(context, 'duration', 'time', 'procedure', 'method') ? 'whole' : 'spokenMention';
  }
  const cue = context.words.findLast((word) => !isTimingLink(word)) ?? context.label;
  // "operovali sme dve hodiny", "the operation ended after 45 minutes"
  const isOperating = hasType(context, 'operator') && hasType(cue, 'actionVerb', 'pluralAuxiliary');
  if (isOperating || (hasType(context, 'procedure') && hasType(cue, 'offset'))) return 'whole';
  // "Resection time" is the time of one step.
  if (context.hasUnknownWord || hasType(context, 'condition', 'procedureName', 'document'))
    return 'unknown';
  const isTimingLabel =
    hasType(context.label, 'procedure', 'time', 'date') &&
    !hasType(context, 'narrative', 'stopWord');
  const followsProcedure =
    (hasType(cue, 'procedure') || isTimingLabel) && !hasType(context, 'offset');
  return isDuration || followsProcedure ? 'whole' : 'unknown';
}

/** Classifies a printed duration by its whole clause and by the word after it. */
function classifyProse(
  { tokens, procedure }: ProcedureDocument,
  duration: Span,
  context: TimingContext,
): DurationSubject | undefined {
  const clause = findClause(tokens, duration.start);
  const words = sliceSpan(tokens, clause);
  // "the release itself took", "Celý výkon od vpichu po fixaci zabral"
  const ownHeads = (procedure ? sliceSpan(tokens, procedure) : []).filter(isProcedureHead);
  const namesProcedure = words.some(
    (word, index) =>
      ownHeads.some(({ key }) => key.split(' ').includes(word.key)) ||
      (index < 3 && hasType(word, 'procedure')),
  );
  if (
    hasType(context, 'duration') &&
    namesProcedure &&
    !namesOtherProcedure(tokens, clause, procedure)
  )
    return 'whole';
  // "a 45-minute procedure", "Osmdesátiminutový výkon"
  const isAttribute =
    duration.end === duration.start + 1 || tokens[duration.start + 1]?.key === '-';
  if (isAttribute && hasType(tokens[duration.end], 'procedure', 'procedureName')) return 'whole';
  // "Od vpichu po uzáver tepny 68 min"
  const spansSteps =
    hasType(words[0], 'from') &&
    words.some((word) => hasType(word, 'start') || hasCue(word, 'insertion')) &&
    !words.some(isOtherEvent);
  return spansSteps || isTimeToFinish(tokens, duration) ? 'standalone' : undefined;
}

export function classifyDuration(document: ProcedureDocument, duration: Span): DurationSubject {
  const { tokens, kind } = document;
  if (adjoinsOtherEvent(document, duration) || isOutsideProcedure(tokens, duration))
    return 'otherEvent';
  const context = findTimingContext(document, duration);
  const subject = classifyDurationLabel(context, kind);
  if (['otherEvent', 'procedure', 'whole'].includes(subject)) return subject;
  // "110 minutes in total"
  const [next, second] = tokens.slice(duration.end, duration.end + 2);
  if (hasType(next, 'duration') && !next?.startsBlock && second?.kind !== 'number') return 'whole';
  if (subject !== 'unknown') return subject;
  const fallback = isStandalone(document, duration) ? 'standalone' : 'unknown';
  return classifyProse(document, duration, context) ?? fallback;
}
