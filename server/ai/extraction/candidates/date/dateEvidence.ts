import { hasCue, includesCue } from '../../lexicon/cues';
import type { DateMention } from '../../mentions/timing/dateMention';
import { containsSpan, findSentence, sliceSpan } from '../../span';
import { hasType, includesType, isLowerCase, type Token } from '../../token';
import type { TermType } from '../../vocabulary/types';
import {
  createTimingContext,
  findClause,
  findTimingContext,
  isOtherEvent,
  isTimingLink,
  namesOtherProcedure,
  namesSubject,
  type TimingContext,
} from '../timingContext';
import type { ProcedureDocument } from '../types';
import {
  isInOperatingClause,
  isInProse,
  modifiesOtherWord,
  precedesPerformedVerb,
  skipTimestamp,
  startsLogEntry,
} from './datePosition';

/** Everything that the rules in `dateSubjects.ts` know about one printed date. */
export interface DateEvidence extends ProcedureDocument {
  date: DateMention;
  context: TimingContext;
  /** The words of the label whose value holds the date, followed by those of `context`. */
  caption: Token[];
  /** The label, or else the nearest word, that says what happened on the date. */
  event: Pick<Token, 'types'> | undefined;
  /** The date is the value of a label, or stands outside a sentence. */
  isField: boolean;
}

const EVENT_TYPES: TermType[] = [
  'otherEvent',
  'planned',
  'past',
  'documentEvent',
  'performed',
  'operator',
  'document',
  'dischargeSummary',
];
/** A date more tokens than this after the procedure's name belongs to something else. */
const MAX_PROCEDURE_DISTANCE = 12;
const MAX_AMENDMENT_LENGTH = 25;

export function collectDateEvidence(document: ProcedureDocument, date: DateMention): DateEvidence {
  const { tokens, procedure } = document;
  const position = { ...document, date };
  const nearContext = findTimingContext(document, date);
  // A log entry is independent of the line above it.
  const isEntry = !nearContext.label && startsLogEntry(position);
  const context = isEntry ? createTimingContext([]) : nearContext;
  const label = context.label ?? document.labelsByIndex.get(date.start)?.label;
  // "Dňa 5.9. úder lakťom" is a sentence, not a field.
  const opensSentence =
    hasCue(tokens[date.start - 1], 'datePreposition') &&
    isLowerCase(tokens[date.end]) &&
    !hasType(label, 'performed', 'procedure');
  const isLabelValue = context.label && !namesSubject(context.words) && !opensSentence;
  // An audit trail below the report names each event after its timestamp.
  const nextWord =
    isEntry && date.start > (procedure?.start ?? 0) ? tokens[skipTimestamp(position)] : undefined;
  const cue = hasType(nextWord, 'documentEvent')
    ? nextWord
    : context.words.findLast((word) => hasType(word, ...EVENT_TYPES));
  return {
    ...position,
    context,
    caption: [...(label ? sliceSpan(tokens, label) : []), ...context.words],
    event: context.label && !hasType(cue, 'documentEvent') ? context : cue,
    isField: isLabelValue || !isInProse(position),
  };
}

/** Returns the content words before the date, including those of a label that describes it. */
function listCaptionWords({ context, caption }: DateEvidence): Token[] {
  return (context.label ? caption : context.words).filter((word) => !isTimingLink(word));
}

export function isOtherEventDate(evidence: DateEvidence): boolean {
  const { event, context } = evidence;
  // "Date of admission and surgery"
  const isAlsoProcedure = context.label
    ? hasType(context, 'procedure') && hasType(context, 'conjunction')
    : precedesPerformedVerb(evidence);
  return isOtherEvent(event) && !isAlsoProcedure;
}

export function isSameDayEventDate({ event, context, isField }: DateEvidence): boolean {
  const isSameDay = hasType(context, 'theatre') || (isField && hasType(event, 'sameDayEvent'));
  return isSameDay && !hasType(context, 'planned', 'past');
}

/** "MDT: 3 May", "Date of diagnosis", and any date under "Past history". */
export function isWorkupDate(evidence: DateEvidence): boolean {
  const { labelsByIndex, date, context, isField } = evidence;
  const label = labelsByIndex.get(date.start)?.label;
  if (label?.isDelimited && hasType(label, 'past', 'planned', 'secondary')) return true;
  if (!isField || hasType(context, 'procedure', 'performed', 'document')) return false;
  return listCaptionWords(evidence).some(
    (word) => hasCue(word, 'workup') || hasType(word, 'diagnosis', 'ancillary'),
  );
}

/** "Biopsy date" on the note of an excision. */
export function hasOtherProcedureLabel({
  tokens,
  context: { label },
  procedure,
}: DateEvidence): boolean {
  return (
    label !== undefined &&
    !hasType(label, 'start', 'end', 'implantation') &&
    namesOtherProcedure(tokens, label, procedure)
  );
}

export function hasProcedureLabel({ context, isField }: DateEvidence): boolean {
  if (!isField || !context.label || namesSubject(context.words)) return false;
  return hasType(context, 'date')
    ? hasType(context, 'procedure', 'performed', 'method', 'procedureName')
    : hasType(context, 'procedure') && !context.hasUnknownWord;
}

/** "Operovaná", "Done on", "Session". */
export function hasPerformedCaption(evidence: DateEvidence): boolean {
  const words = listCaptionWords(evidence);
  const isPerformed = (word: Token): boolean =>
    hasType(word, 'procedure', 'performed', 'operator') && !hasCue(word, 'procedureNoun');
  const isPlain = words.every(
    (word) => isPerformed(word) || hasType(word, 'method', 'date', 'labelFiller'),
  );
  return evidence.isField && isPlain && words.some(isPerformed);
}

export function isInProcedureSentence(evidence: DateEvidence): boolean {
  const { tokens, date, procedure } = evidence;
  if (!procedure || date.start - procedure.end > MAX_PROCEDURE_DISTANCE) return false;
  return (
    containsSpan(findSentence(tokens, procedure), date) && !modifiesOtherWord(evidence, procedure)
  );
}

/** "operated on 2 June" and "Exam 2 June", but not "a chest catheter placed on 2 June". */
export function followsProcedureWord(evidence: DateEvidence): boolean {
  const { tokens, date, context, procedure, isField } = evidence;
  const [noun, ...others] = listCaptionWords(evidence);
  if (
    noun?.startsCell &&
    others.length === 0 &&
    (hasCue(noun, 'procedureNoun') || hasType(noun, 'method'))
  )
    return true;
  if (!isField && namesOtherProcedure(tokens, findClause(tokens, date.start), procedure))
    return false;
  const hasOtherObject =
    hasType(context, 'modifier', 'laterality', 'agentMarker', 'title') ||
    (!hasType(context, 'operator') &&
      (context.hasUnknownSubject || hasType(context, 'actionVerb')));
  return (
    isInOperatingClause(evidence) ||
    hasType(context, 'procedure') ||
    (hasType(context, 'performed') && !hasOtherObject)
  );
}

/** "Addendum: the surgery took place on 2 June" overrides the fields above it. */
export function isAmendment({ tokens, date, context, isField }: DateEvidence): boolean {
  const words = sliceSpan(tokens, { start: date.start - MAX_AMENDMENT_LENGTH, end: date.start });
  return !isField && hasType(context, 'procedure') && includesCue(words, 'amendment');
}

/** "attended on 3 May", "this morning, 17 July", "byla dnes operována". */
export function isAttendanceDate({ tokens, date, context }: DateEvidence): boolean {
  if (hasType(tokens[date.start], 'today') && date.form === 'complete') return true;
  if (hasType(tokens[date.start], 'today', 'yesterday')) {
    const words = sliceSpan(tokens, findSentence(tokens, date));
    return includesType(words, 'performed', 'operator', 'theatre', 'attendance');
  }
  return [context, ...tokens.slice(date.end, date.end + 2)].some((word) =>
    hasType(word, 'attendance'),
  );
}
