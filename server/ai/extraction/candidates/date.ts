import type { LocalDate } from '@shared/date';
import { EARLIEST_ENTRY_DATE } from '@shared/entry';
import type { DateMention } from '../mentions/dateMention';
import type { Mentions } from '../mentions/findMentions';
import type { SourceDocument } from '../pairs/findPairs';
import { isLabelKeyword } from '../pairs/label';
import { hasType, isDenial, skipBackward, sliceSpan, type Span, type Token } from '../token';
import type { Candidate } from '../types';
import {
  containsSpan,
  containsTerm,
  findSentence,
  getContext,
  isOtherEvent,
  type Context,
} from './context';
import { applyCorrections } from './corrections';
import {
  datesOtherNoun,
  fillsLine,
  followsOtherEvent,
  hasPlaceholder,
  isInNarrative,
  isLetterheadDate,
  isStatedAsToday,
  namesOtherProcedure,
  precedesNightTime,
  precedesOwnAction,
  precedesPerformedVerb,
  precedesTimeRange,
} from './dateCues';
import { inferDateOrder, listReadings, selectPrintedDates } from './dateReadings';

interface DateEvidence {
  procedure: Span | undefined;
  /** The document is a letter that may have been written after the day of the procedure. */
  isInLetter: boolean;
  /** The last date that starts a line before the procedure, as in a series of progress notes. */
  entryDate: Span | undefined;
  /** The index of the first procedure or condition. A date before it is not part of the history. */
  headerEnd: number;
}

const SCORES = {
  procedureLabel: 0.96,
  startLabel: 0.92,
  spokenOwnAction: 0.92,
  spokenDate: 0.9,
  procedureSentence: 0.88,
  performedLabel: 0.87,
  dateLabel: 0.85,
  spokenRelativeDay: 0.85,
  procedureSentenceDetail: 0.8,
  spokenWeekday: 0.8,
  procedureWord: 0.75,
  entryDate: 0.72,
  unlabelled: 0.7,
  theatreEvent: 0.68,
  endLabel: 0.66,
  documentDate: 0.62,
  unknownHeading: 0.61,
  spokenPastPlan: 0.61,
  otherDate: 0.4,
  none: 0,
};
/** Decides between dates with equal evidence. */
const TIME_RANGE_BONUS = 0.005;
const LATE_EVENING_MINUTES = 21 * 60;

/** Scores a date that neither a known label nor the procedure's sentence explains. */
function scoreDateline(
  tokens: Token[],
  mention: DateMention,
  context: Context,
  { entryDate, headerEnd }: DateEvidence,
): number {
  const isEarlierEntry = mention.form === 'withoutYear' && mention.start < (entryDate?.start ?? 0);
  if (isEarlierEntry) return SCORES.otherDate;
  const score = mention === entryDate ? SCORES.entryDate : SCORES.unlabelled;
  if (!context.isLabelled && fillsLine(tokens, mention)) return score;
  const hasUnknownLabel = context.isLabelled && !isLabelKeyword(context);
  if (context.hasUnknownWord && !hasUnknownLabel && isLetterheadDate(tokens, mention, context))
    return SCORES.documentDate;
  if (
    isInNarrative(tokens, mention) ||
    hasType(context, 'procedureName', 'modifier', 'diagnosis', 'indication', 'patient')
  )
    return SCORES.otherDate;
  if (!context.hasUnknownWord && !hasUnknownLabel)
    return hasPlaceholder(tokens, mention) ? SCORES.documentDate : score;
  const isInHeader = mention.form === 'complete' && mention.start < headerEnd;
  return isInHeader && !hasType(context, 'ancillary', 'condition')
    ? SCORES.unknownHeading
    : SCORES.otherDate;
}

function scorePrintedDate(
  { tokens, labelsByIndex }: SourceDocument,
  mention: DateMention,
  context: Context,
  evidence: DateEvidence,
): number {
  const { procedure, isInLetter } = evidence;
  const datesOtherEvent = context.isLabelled
    ? isOtherEvent(context)
    : followsOtherEvent(context) && !precedesPerformedVerb(tokens, mention);
  const isTheatreDate = hasType(context, 'theatre') && !hasType(context, 'planned', 'past');
  if (datesOtherEvent) return isTheatreDate ? SCORES.theatreEvent : SCORES.none;
  const label = labelsByIndex.get(mention.start)?.label;
  if (hasType(label, 'past', 'planned')) return SCORES.none;
  // "Biopsy date" on the note of an excision.
  if (
    label &&
    context.isLabelled &&
    !hasType(label, 'start', 'end') &&
    namesOtherProcedure(tokens, label, procedure)
  )
    return SCORES.otherDate;
  if (hasType(label, 'performed') && hasType(label, 'signature')) return SCORES.documentDate;
  const boundsPeriod = hasType(
    context.isLabelled ? context : tokens[mention.start - 1],
    'from',
    'until',
  );
  if ((boundsPeriod || hasType(context, 'documentEvent')) && !hasType(context, 'procedure'))
    return SCORES.otherDate;
  if (hasType(context, 'end') || hasType(tokens[mention.start - 1], 'until'))
    return SCORES.endLabel;
  if (hasType(context, 'start')) return SCORES.startLabel;
  const isDateLabel = hasType(context, 'date');
  const namesProcedure =
    hasType(context, 'procedure', 'performed') ||
    (isDateLabel && hasType(context, 'method', 'procedureName'));
  if (namesProcedure && context.isLabelled && (isDateLabel || !context.hasUnknownWord))
    return isDateLabel || hasType(context, 'procedure')
      ? SCORES.procedureLabel
      : SCORES.performedLabel;

  const sentence = findSentence(tokens, mention);
  if (procedure && containsSpan(findSentence(tokens, procedure), mention))
    return datesOtherNoun(tokens, mention, procedure) && !hasType(context, 'performed')
      ? SCORES.procedureSentenceDetail
      : SCORES.procedureSentence;
  if (!context.isLabelled && namesOtherProcedure(tokens, sentence, procedure))
    return SCORES.otherDate;
  // "A chest catheter placed on 14 July"
  const hasOtherObject =
    hasType(context, 'modifier') && !hasType(context, 'procedure', 'procedureName');
  if (namesProcedure) return hasOtherObject ? SCORES.otherDate : SCORES.procedureWord;
  if (isTheatreDate && isInNarrative(tokens, mention)) return SCORES.theatreEvent;
  if (isInLetter) return SCORES.otherDate;
  if (isDateLabel)
    return context.hasUnknownWord || hasType(context, 'document')
      ? SCORES.documentDate
      : SCORES.dateLabel;
  return scoreDateline(tokens, mention, context, evidence);
}

function scoreSpokenDate(
  { tokens }: SourceDocument,
  mention: DateMention,
  context: Context,
): number {
  if (isDenial(tokens[mention.start - 1])) return SCORES.none;
  if (followsOtherEvent(context)) {
    // "Měl být včera Whipple" also dates what was done instead.
    const isPastPlan =
      hasType(context, 'planned') &&
      hasType(tokens[mention.start], 'yesterday', 'dayBeforeYesterday');
    return isPastPlan ? SCORES.spokenPastPlan : SCORES.none;
  }
  if (precedesOwnAction(tokens, mention)) return SCORES.spokenOwnAction;
  if (mention.form === 'weekday') return SCORES.spokenWeekday;
  return mention.form === 'relative' ? SCORES.spokenRelativeDay : SCORES.spokenDate;
}

/** No weaker date stands in for a procedure date that is printed but illegible. */
function hasIllegibleDate(
  { tokens, pairs }: SourceDocument,
  { reservedIndexes }: Mentions,
): boolean {
  return pairs.some(({ label, valueSpans: [span] }) => {
    if (!span || !hasType(label, 'date') || !hasType(label, 'procedure')) return false;
    const value = sliceSpan(tokens, span);
    const hasDate = value.some((_, offset) => reservedIndexes.get(span.start + offset) === 'date');
    return label.isDelimited && value.length > 0 && !hasDate;
  });
}

/** `procedure` is the span of the chosen procedure: a date in its sentence is its date. */
export function collectDates(
  document: SourceDocument,
  mentions: Mentions,
  procedure: Span | undefined,
): Candidate<LocalDate>[] {
  const { tokens, kind, referenceDate } = document;
  const dates = kind === 'scan' ? selectPrintedDates(mentions.dates) : mentions.dates;
  const order = inferDateOrder(document, dates);
  const isInLetter =
    containsTerm(document, 'letter', 'dischargeSummary') && !isStatedAsToday(tokens, procedure);
  const entryDate = dates.findLast(
    ({ start }) =>
      start < (procedure?.start ?? 0) &&
      tokens[skipBackward(tokens, start, 1, ({ key }) => key === '[')]?.startsLine,
  );
  const headerEnd = Math.min(procedure?.start ?? 0, mentions.conditions[0]?.start ?? Infinity);
  const evidence = { procedure, isInLetter, entryDate, headerEnd };
  const minReliableScore = hasIllegibleDate(document, mentions) ? SCORES.procedureSentence : 0;
  const eveningTime = mentions.times.find(({ minutes }) => minutes >= LATE_EVENING_MINUTES);
  const candidates = dates.flatMap((mention) => {
    const [value, alternative] = listReadings(mention, order, referenceDate);
    if (!value) return [];
    const context = getContext(document, mentions, mention);
    const score =
      kind === 'scan'
        ? scorePrintedDate(document, mention, context, evidence)
        : scoreSpokenDate(document, mention, context);
    const hasTimeRange = precedesTimeRange(tokens, mentions, mention);
    // A procedure that was finished or signed after midnight may have started the day before.
    const followsEvening = mention.start > (eveningTime?.start ?? Infinity);
    const mayBeNextDay = followsEvening && !hasTimeRange && precedesNightTime(tokens, mention);
    const isUnreliable =
      (mayBeNextDay && score < SCORES.entryDate) ||
      score < minReliableScore ||
      alternative !== undefined ||
      value > referenceDate ||
      value < EARLIEST_ENTRY_DATE;
    const bonus = score > 0 && hasTimeRange ? TIME_RANGE_BONUS : 0;
    return [{ start: mention.start, end: mention.end, value, score: score + bonus, isUnreliable }];
  });
  return applyCorrections(document, candidates);
}
