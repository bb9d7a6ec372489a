import { addDays, type LocalDate } from '@shared/date';
import { EARLIEST_ENTRY_DATE } from '@shared/entry';
import type { DateMention } from '../mentions/dateMention';
import type { Mentions } from '../mentions/findMentions';
import type { SourceDocument } from '../pairs/findPairs';
import { isLabelKeyword } from '../pairs/label';
import {
  hasOpenParenthesis,
  hasType,
  isCapitalized,
  isDenial,
  skipBackward,
  sliceSpan,
  type Span,
  type Token,
} from '../token';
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
  isBesideProcedure,
  isBesideTime,
  isHistorySection,
  isInFooter,
  isInNarrative,
  isInOperatingClause,
  isLetterheadDate,
  isPrintStamp,
  isStatedAsToday,
  namesOtherProcedure,
  precedesNightTime,
  precedesOwnAction,
  precedesPerformedVerb,
  precedesTimeRange,
} from './dateCues';
import { inferDateOrder, listReadings, selectPrintedDates } from './dateReadings';
import type { TimeMention } from '../mentions/times';
import {
  resolveRelativeDay,
  findDayCaseDate,
  findSameDayDate,
  findOnlyRecentDate,
  type DateCandidate,
} from './impliedDates';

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
  startTime: 0.91,
  spokenDate: 0.9,
  procedureSentence: 0.88,
  performedLabel: 0.87,
  dateLabel: 0.85,
  spokenRelativeDay: 0.85,
  procedureSentenceDetail: 0.8,
  spokenWeekday: 0.8,
  procedureWord: 0.75,
  unknownDateLabel: 0.74,
  relativeDay: 0.73,
  entryDate: 0.72,
  unlabelled: 0.7,

  theatreEvent: 0.68,
  endLabel: 0.66,
  dayCase: 0.65,

  laterDateline: 0.63,
  documentDate: 0.62,
  unknownHeading: 0.61,
  spokenPastPlan: 0.61,
  sameDayEvent: 0.6,
  onlyRecentDate: 0.6,
  unlabelledInBody: 0.58,
  printStamp: 0.55,
  otherDate: 0.4,
  none: 0,
};
/** Decides between dates with equal evidence. */
const TIME_RANGE_BONUS = 0.005;
const MAX_FIELD_DISTANCE = 12;
const LATE_EVENING_MINUTES = 21 * 60;

/** Scores a date that neither a known label nor the procedure's sentence explains. */
function scoreDateline(
  tokens: Token[],
  mention: DateMention,
  context: Context,
  { entryDate, headerEnd, procedure }: DateEvidence,
): number {
  const isEarlierEntry = mention.form === 'withoutYear' && mention.start < (entryDate?.start ?? 0);
  if (isEarlierEntry) return SCORES.otherDate;
  if (isPrintStamp(tokens, mention)) return SCORES.printStamp;
  if (hasType(context, 'document') && mention.start < headerEnd && !isInNarrative(tokens, mention))
    return SCORES.entryDate;
  if (mention === entryDate) return SCORES.entryDate;
  const isDateline =
    fillsLine(tokens, mention) || isInFooter(tokens, mention) || hasType(context, 'document');
  const scoreInBody = isDateline ? SCORES.laterDateline : SCORES.unlabelledInBody;
  const score =
    mention.start < headerEnd || isBesideProcedure(tokens, mention, procedure)
      ? SCORES.unlabelled
      : scoreInBody;
  if (!context.isLabelled && fillsLine(tokens, mention)) return score;
  const hasUnknownLabel = context.isLabelled && !isLabelKeyword(context);
  if (
    (context.hasUnknownWord || isInNarrative(tokens, mention)) &&
    !hasUnknownLabel &&
    isLetterheadDate(tokens, mention, context)
  )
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
    ? isOtherEvent(context) && !(hasType(context, 'procedure') && hasType(context, 'conjunction'))
    : followsOtherEvent(context) && !precedesPerformedVerb(tokens, mention);
  const isTheatreDate = hasType(context, 'theatre') && !hasType(context, 'planned', 'past');
  if (
    datesOtherEvent &&
    hasType(context, 'sameDayEvent') &&
    (context.isLabelled || isCapitalized(tokens[mention.start - 1]))
  )
    return SCORES.sameDayEvent;
  if (datesOtherEvent) return isTheatreDate ? SCORES.theatreEvent : SCORES.none;
  const label = labelsByIndex.get(mention.start)?.label;
  if (hasType(label, 'past', 'planned', 'secondary')) return SCORES.none;
  // "Biopsy date" on the note of an excision.
  if (
    label &&
    context.isLabelled &&
    !hasType(label, 'start', 'end') &&
    namesOtherProcedure(tokens, label, procedure)
  )
    return hasType(label, 'implantation') ? SCORES.dateLabel : SCORES.otherDate;
  if (hasType(label, 'performed') && hasType(label, 'signature')) return SCORES.documentDate;
  const boundsPeriod = hasType(
    context.isLabelled ? context : tokens[mention.start - 1],
    'from',
    'until',
  );
  if ((boundsPeriod || hasType(context, 'documentEvent')) && !hasType(context, 'procedure'))
    return SCORES.otherDate;
  if (
    context.isLabelled &&
    hasOpenParenthesis(tokens.slice(label?.end, mention.start)) &&
    mention.form === 'withoutYear'
  )
    return SCORES.otherDate;
  const hasOtherSubject =
    !hasType(context, 'procedure') &&
    (context.hasUnknownSubject === true ||
      hasType(context, 'document', 'procedureAction') ||
      (context.hasUnknownWord && hasType(context, 'end')));
  if (hasType(context, 'start', 'end') && hasOtherSubject) return SCORES.otherDate;
  if (hasType(context, 'end') || hasType(tokens[mention.start - 1], 'until'))
    return SCORES.endLabel;
  if (hasType(context, 'start'))
    return context.hasUnknownWord ? SCORES.unlabelledInBody : SCORES.startLabel;
  // "a biopsy dated 3 May"
  const isDateLabel =
    hasType(context, 'date') && (context.isLabelled || tokens[mention.start - 1]?.text !== 'dated');
  const namesProcedure =
    hasType(context, 'procedure', 'performed') ||
    (isDateLabel && hasType(context, 'method', 'procedureName'));

  if (namesProcedure && context.isLabelled && (isDateLabel || !context.hasUnknownWord))
    return isDateLabel || hasType(context, 'procedure')
      ? SCORES.procedureLabel
      : SCORES.performedLabel;

  if (tokens[mention.start - 3]?.key === 'date' && hasType(tokens[mention.start - 1], 'procedure'))
    return SCORES.performedLabel;
  const sentence = findSentence(tokens, mention);
  if (procedure && containsSpan(findSentence(tokens, procedure), mention))
    return (datesOtherNoun(tokens, mention, procedure) &&
      !hasType(context, 'performed') &&
      !(
        hasType(context, 'pluralAuxiliary', 'firstPersonAuxiliary') &&
        precedesPerformedVerb(tokens, mention)
      )) ||
      (hasType(tokens[mention.start - 1], 'admission') && !hasType(context, 'performed'))
      ? SCORES.procedureSentenceDetail
      : SCORES.procedureSentence;
  if (
    !context.isLabelled &&
    isInOperatingClause(tokens, mention) &&
    !namesOtherProcedure(tokens, { ...sentence, end: mention.end }, procedure)
  )
    return SCORES.procedureWord;
  if (!context.isLabelled && namesOtherProcedure(tokens, sentence, procedure))
    return SCORES.otherDate;
  // "A chest catheter placed on 14 July"
  const hasOtherObject =
    (hasType(context, 'modifier', 'agentMarker', 'title') ||
      (!context.isLabelled &&
        !hasType(context, 'operator') &&
        (context.hasUnknownSubject === true || hasType(context, 'actionVerb')))) &&
    !hasType(context, 'procedure', 'procedureName');
  if (namesProcedure) return hasOtherObject ? SCORES.otherDate : SCORES.procedureWord;
  if (isTheatreDate && isInNarrative(tokens, mention)) return SCORES.theatreEvent;
  if (hasType(context, 'attendance')) return context.isLabelled ? SCORES.dateLabel : SCORES.dayCase;

  // In a letter, a date field below the procedure is the procedure's.
  const followsProcedure =
    context.isLabelled &&
    procedure !== undefined &&
    mention.start > procedure.start &&
    mention.start - procedure.end <= MAX_FIELD_DISTANCE;
  if (isInLetter && !(isDateLabel && followsProcedure)) return SCORES.otherDate;
  if (label && isHistorySection(tokens, label)) return SCORES.otherDate;
  if (isDateLabel && hasType(context, 'document'))
    return mention.start < evidence.headerEnd && context.types[0] !== 'date'
      ? SCORES.entryDate
      : SCORES.documentDate;
  const isSigningDate =
    isDateLabel &&
    !hasType(tokens[mention.start - 1], 'procedure') &&
    /^(?:dn[ae]|dated)$/.test(tokens[mention.start - 1]?.key ?? '') &&
    tokens.length - mention.end < MAX_FIELD_DISTANCE;
  if (isSigningDate) return SCORES.documentDate;
  if (isDateLabel) return context.hasUnknownWord ? SCORES.unknownDateLabel : SCORES.dateLabel;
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
  startTime: TimeMention | undefined,
): Candidate<LocalDate>[] {
  const { tokens, kind, referenceDate } = document;
  const dates =
    kind === 'scan' ? selectPrintedDates(mentions.dates, referenceDate) : mentions.dates;
  const order = inferDateOrder(document, dates);
  const isInLetter =
    containsTerm(document, 'letter', 'dischargeSummary') && !isStatedAsToday(tokens, procedure);
  const entryDate = dates.findLast(
    ({ start, end }) =>
      start < Math.min(procedure?.start ?? 0, startTime?.start ?? Infinity) &&
      tokens[skipBackward(tokens, start, 1, ({ key }) => key === '[')]?.startsLine &&
      !(tokens[end]?.key === '.' && tokens[start]?.followsFullLine) &&
      !hasType(tokens[start - 1], 'preposition', 'conjunction', 'from', 'until'),
  );
  const headerEnd = Math.min(procedure?.start ?? 0, mentions.conditions[0]?.start ?? Infinity);
  const evidence = { procedure, isInLetter, entryDate, headerEnd };
  const minReliableScore = hasIllegibleDate(document, mentions) ? SCORES.procedureSentence : 0;
  const eveningTime = mentions.times.find(({ minutes }) => minutes >= LATE_EVENING_MINUTES);
  const candidates = dates.flatMap((mention) => {
    const [reading, alternative] = listReadings(mention, order, referenceDate);
    if (!reading) return [];
    const context = getContext(document, mentions, mention);
    const score =
      kind === 'scan'
        ? Math.max(
            scorePrintedDate(document, mention, context, evidence),
            isBesideTime(tokens, mention, startTime) ? SCORES.startTime : 0,
          )
        : scoreSpokenDate(document, mention, context);
    // Only a date field makes a future date a misreading of the procedure's.
    if (
      kind === 'scan' &&
      reading > referenceDate &&
      (context.isLabelled ? score < SCORES.dateLabel : score <= SCORES.dateLabel)
    )
      return [];
    const hasTimeRange = precedesTimeRange(tokens, mentions, mention);
    // A procedure that was finished or signed after midnight may have started the day before.
    const isNightStamp =
      !isBesideTime(tokens, mention, startTime) && precedesNightTime(tokens, mention);
    const isNextDay = isNightStamp && (startTime?.minutes ?? 0) >= LATE_EVENING_MINUTES;
    const mayBeNextDay =
      isNightStamp && !startTime && mention.start > (eveningTime?.start ?? Infinity);
    const value = isNextDay ? addDays(reading, -1) : reading;
    const isUnreliable =
      (mayBeNextDay && score < SCORES.entryDate) ||
      score < minReliableScore ||
      alternative !== undefined ||
      value > referenceDate ||
      value < EARLIEST_ENTRY_DATE;
    const bonus = score > 0 && hasTimeRange ? TIME_RANGE_BONUS : 0;
    return [
      {
        start: mention.start,
        end: mention.end,
        value,
        score: isNextDay && score > 0 ? Math.max(score, SCORES.documentDate) : score + bonus,
        isUnreliable,
        context,
      },
    ];
  });
  if (kind === 'voice') return applyCorrections(document, candidates);
  const implied: [DateCandidate | undefined, score: number][] = [
    [resolveRelativeDay(document, candidates, procedure), SCORES.relativeDay],
    [findSameDayDate(tokens, candidates, procedure), SCORES.relativeDay],
    [findDayCaseDate(tokens, candidates), SCORES.dayCase],
    [startTime && findOnlyRecentDate(candidates, referenceDate), SCORES.onlyRecentDate],
  ];
  return [...candidates, ...implied.flatMap(([date, score]) => (date ? { ...date, score } : []))];
}
