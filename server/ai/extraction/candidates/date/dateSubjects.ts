import { hasCue } from '../../lexicon/cues';
import { isOnSameLine } from '../../span';
import { hasType, includesType } from '../../token';
import { isTimingLink } from '../timingContext';
import {
  followsProcedureWord,
  hasOtherProcedureLabel,
  hasPerformedCaption,
  hasProcedureLabel,
  isAmendment,
  isAttendanceDate,
  isInProcedureSentence,
  isOtherEventDate,
  isSameDayEventDate,
  isWorkupDate,
  type DateEvidence,
} from './dateEvidence';
import { boundsPeriod, isPrintStamp, startsLogEntry } from './datePosition';

/** What a printed date can date, and how strongly that indicates the day of the procedure. */
export const SUBJECT_SCORES = {
  amendment: 0.97,
  procedureLabel: 0.96,
  start: 0.92,
  procedureSentence: 0.89,
  performedLabel: 0.88,
  procedureRow: 0.87,
  dateLabel: 0.85,
  procedureWord: 0.75,
  unknownDateLabel: 0.74,
  entry: 0.72,
  header: 0.7,
  sameDayEvent: 0.68,
  end: 0.66,
  attendance: 0.65,
  signature: 0.62,
  unknownCaption: 0.62,
  request: 0.61,
  letter: 0.4,
  documentEvent: 0.4,
  otherEntry: 0.4,
  narrative: 0.4,
  period: 0.3,
  print: 0.3,
  otherEvent: 0,
};

export type DateSubject = keyof typeof SUBJECT_SCORES;

const FOOTER_LINE_COUNT = 4;

function classifyOtherEvent(evidence: DateEvidence): DateSubject | undefined {
  const { caption, context, event } = evidence;
  if (hasCue(caption[0], 'request')) return 'request';
  if (boundsPeriod(evidence) && !hasType(context, 'procedure', 'start', 'end')) return 'period';
  if (isOtherEventDate(evidence))
    return isSameDayEventDate(evidence) ? 'sameDayEvent' : 'otherEvent';
  if (isWorkupDate(evidence) || hasOtherProcedureLabel(evidence)) return 'otherEvent';
  if (isPrintStamp(evidence) || hasType(event, 'printEvent')) return 'print';
  if (includesType(caption, 'performed') && includesType(caption, 'signature')) return 'signature';
  return hasType(event, 'documentEvent') ? 'documentEvent' : undefined;
}

function classifyProcedureDate(evidence: DateEvidence): DateSubject | undefined {
  const { tokens, date, context, procedure } = evidence;
  const isBoundary =
    hasType(context, 'procedure') ||
    !(context.hasUnknownWord || hasType(context, 'procedureAction'));
  if (isBoundary && hasType(context, 'start', 'end'))
    return hasType(context, 'end') ? 'end' : 'start';
  if (hasProcedureLabel(evidence)) return 'procedureLabel';
  if (hasPerformedCaption(evidence)) return 'performedLabel';
  if (isInProcedureSentence(evidence)) return 'procedureSentence';
  if (tokens[date.start]?.startsCell && isOnSameLine(tokens, date, procedure))
    return 'procedureRow';
  if (followsProcedureWord(evidence)) return isAmendment(evidence) ? 'amendment' : 'procedureWord';
  if (hasType(context, 'theatre')) return 'sameDayEvent';
  if (hasType(context.label, 'attendance')) return 'dateLabel';
  return isAttendanceDate(evidence) ? 'attendance' : undefined;
}

/** Classifies a date that names no event by its label and its position on the page. */
function classifyByPosition(evidence: DateEvidence): DateSubject {
  const { tokens, date, context, procedure, isField } = evidence;
  if (!isField) return 'narrative';
  const lineIndex = tokens[date.start]?.lineIndex ?? 0;
  const isBelowProcedure = lineIndex > (tokens[procedure?.start ?? 0]?.lineIndex ?? 0) + 1;
  const isInFooter =
    isBelowProcedure && lineIndex > (tokens.at(-1)?.lineIndex ?? 0) - FOOTER_LINE_COUNT;
  const hasPreposition = hasCue(tokens[date.start - 1], 'datePreposition');
  if (hasPreposition && isInFooter) return 'signature';
  const isHeading = hasType(context, 'document');
  // "Nález zo dňa" and "Day 7 after the injury (" hold a word for a date, but are no labels.
  const isPhrase =
    context.words.length > 1 && (hasPreposition || tokens[date.start - 1]?.key === '(');
  if (hasType(context, 'date') && !isPhrase) {
    // "Date of report"
    if (isHeading) return 'signature';
    return context.hasUnknownWord ? 'unknownDateLabel' : 'dateLabel';
  }
  const isTitle =
    isHeading || hasType(context, 'institution', 'dischargeSummary', 'anaesthesiaRecord');
  const hasUnknownCaption = !isTitle && (context.label || !context.words.every(isTimingLink));
  if (hasUnknownCaption) return isBelowProcedure ? 'narrative' : 'unknownCaption';
  if (isBelowProcedure) return isInFooter ? 'signature' : 'unknownCaption';
  return isHeading || startsLogEntry(evidence) ? 'entry' : 'header';
}

/** A letter, unlike a note, may be dated days after the procedure. */
export function classifyDate(evidence: DateEvidence, isLetter: boolean): DateSubject {
  const subject = classifyOtherEvent(evidence) ?? classifyProcedureDate(evidence);
  if (subject) return subject;
  const positionSubject = classifyByPosition(evidence);
  const isProcedureField =
    positionSubject === 'dateLabel' &&
    evidence.date.start > (evidence.procedure?.start ?? Infinity);
  return isLetter && positionSubject !== 'narrative' && !isProcedureField
    ? 'letter'
    : positionSubject;
}
