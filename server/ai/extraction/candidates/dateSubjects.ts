import { isRelativeDate, type DateMention } from '../mentions/dateMention';
import type { Mentions } from '../mentions/findMentions';
import { hasCue } from '../mentions/timingCues';
import type { SourceDocument } from '../pairs/findPairs';
import type { Label } from '../pairs/label';
import { hasType, isCapitalized, isLowerCase, sliceSpan, type Span, type Token } from '../token';
import {
  containsSpan,
  createContext,
  findSentence,
  getContext,
  isLinkToken,
  isOnSameLine,
  isOtherEvent,
  namesOtherProcedure,
  namesSubject,
  type Context,
} from './context';
import {
  boundsPeriod,
  isInFooter,
  isInOperatingClause,
  isInProse,
  isPrintStamp,
  precedesPerformedVerb,
  startsEntry,
  skipTimestamp,
  datesOtherWord,
} from './dateCues';

/** What a printed date dates, as far as its label, its sentence or its position shows. */
export type DateSubject =
  // The procedure
  | 'amendment'
  | 'procedureLabel'
  | 'performedLabel'
  | 'procedureSentence'
  | 'procedureRow'
  | 'operatingClause'
  | 'start'
  | 'end'
  // The document
  | 'dateLabel'
  | 'entry'
  | 'header'
  | 'signature'
  | 'letter'
  | 'documentEvent'
  | 'print'
  // Another event
  | 'sameDayEvent'
  | 'attendance'
  | 'request'
  | 'period'
  | 'otherEntry'
  | 'otherEvent'
  // Unknown
  | 'unknownDateLabel'
  | 'unknownCaption'
  | 'narrative';

/** What the whole document contributes to the subject of each of its dates. */
export interface DateScope {
  document: SourceDocument;
  mentions: Mentions;
  procedure: Span | undefined;
  /** The document may have been written days after the procedure. */
  isLetter: boolean;
}

interface DateEvidence extends DateScope {
  tokens: Token[];
  date: DateMention;
  context: Context;
  /** The label whose value holds the date, at any distance. */
  label: Label | undefined;
  /** The date is the value of `label`, or stands outside a sentence. */
  isField: boolean;
}

type DateClassifier = (evidence: DateEvidence) => DateSubject | undefined;

/** A date further after the procedure's name than this many tokens belongs to something else. */
const MAX_PROCEDURE_DISTANCE = 12;
const MAX_AMENDMENT_DISTANCE = 20;
const LETTERHEAD_LINE_COUNT = 4;

/** Returns the nearest word before a date that says what happened on it. */
export function findEventCue({ words }: Context): Token | undefined {
  return words.findLast((word) =>
    hasType(
      word,
      'otherEvent',
      'planned',
      'past',
      'documentEvent',
      'performed',
      'operator',
      'assistant',
      'document',
      'dischargeSummary',
    ),
  );
}

function followsExamination({ words }: Context): boolean {
  return words.some(
    (word) => hasType(word, 'procedureName', 'ancillary', 'imaging') || hasCue(word, 'workup'),
  );
}

const classifyOtherEvent: DateClassifier = ({
  tokens,
  mentions,
  date,
  context,
  label,
  isField,
  procedure,
}) => {
  if (hasType(label, 'past', 'planned', 'secondary')) return 'otherEvent';
  // "Date of admission and surgery"
  const includesProcedure = hasType(context, 'procedure') && hasType(context, 'conjunction');
  const cue = findEventCue(context);
  const datesOtherEvent = context.label
    ? isOtherEvent(context) && !includesProcedure
    : isOtherEvent(cue) && !hasType(cue, 'performed') && !precedesPerformedVerb(tokens, date);
  if ([tokens[label?.start ?? -1], context.words[0]].some((word) => hasCue(word, 'request')))
    return 'request';
  if (datesOtherEvent) {
    if (boundsPeriod(tokens, mentions, date)) return 'period';
    const isSameDay = hasType(context, 'theatre') || (isField && hasType(context, 'sameDayEvent'));
    return isSameDay && !hasType(context, 'planned', 'past') ? 'sameDayEvent' : 'otherEvent';
  }
  const caption = [...(context.label ? sliceSpan(tokens, context.label) : []), ...context.words];
  const isWorkup = caption.some((word) => hasCue(word, 'workup') || hasType(word, 'preoperative'));
  if (isField && isWorkup && !hasType(context, 'procedure', 'performed', 'document'))
    return 'otherEvent';
  // "Biopsy date" on the note of an excision.
  const isOtherProcedure =
    label &&
    context.label &&
    !hasType(label, 'start', 'end') &&
    namesOtherProcedure(tokens, label, procedure);
  if (!isOtherProcedure) return undefined;
  return hasType(label, 'implantation') ? 'dateLabel' : 'otherEvent';
};

const classifyDocumentEvent: DateClassifier = ({ tokens, mentions, date, context, label }) => {
  if (isPrintStamp(tokens, mentions, date)) return 'print';
  if (hasType(label, 'performed') && hasType(label, 'signature')) return 'signature';
  // An audit trail may name the event after its timestamp.
  const nextWord = tokens[skipTimestamp(tokens, mentions, date)];
  const isAuditEntry = startsEntry(tokens, mentions, date) && !nextWord?.startsLine;
  const cue = isAuditEntry ? nextWord : findEventCue(context);
  const event = hasType(cue, 'documentEvent') || hasType(context, 'procedure') ? cue : context;
  const isProcedureDay =
    hasType(context.words.at(-2), 'procedure') && hasType(context.words.at(-1), 'date');
  if (!hasType(event, 'documentEvent') || isProcedureDay) return undefined;
  return hasType(event, 'printEvent') ? 'print' : 'documentEvent';
};

const classifyBoundary: DateClassifier = ({ tokens, mentions, date, context }) => {
  const namesProcedure = hasType(context, 'procedure') && !hasType(context, 'document');
  if (!hasType(context, 'start', 'end')) {
    const isPeriod =
      boundsPeriod(tokens, mentions, date) ||
      (context.label && hasType(context, 'from', 'until') && !hasType(context, 'time'));
    if (!isPeriod) return undefined;
    if (!namesProcedure) return 'period';
    return hasType(tokens[date.start - 1], 'until') || tokens[date.start - 1]?.key === '-'
      ? 'end'
      : undefined;
  }
  const hasOtherSubject = context.hasUnknownWord || hasType(context, 'document', 'procedureAction');
  if (hasOtherSubject && !namesProcedure) return 'narrative';
  return hasType(context, 'end') ? 'end' : 'start';
};

const classifyProcedureField: DateClassifier = ({ context, isField }) => {
  if (!isField) return undefined;
  const isDateLabel = hasType(context, 'date');
  if (context.hasUnknownWord && !isDateLabel) return undefined;
  // "Operačný nález zo dňa" may date a later version.
  if (hasType(context, 'document') && !context.words.every(isLinkToken)) return undefined;
  const namesProcedure =
    hasType(context, 'procedure') ||
    (isDateLabel && hasType(context, 'performed', 'method', 'procedureName'));
  if (namesProcedure && context.label) return 'procedureLabel';
  const isPlainCaption = context.words.every(
    (word) =>
      isLinkToken(word) ||
      hasType(word, 'procedure', 'performed', 'method', 'operator', 'date', 'labelFiller'),
  );
  // "Exam" may be the end of "First exam".
  const isWholeCaption = context.label !== undefined || context.words[0]?.startsCell;
  const isPerformed =
    hasType(context, 'procedure', 'performed', 'operator') ||
    (hasType(context, 'method') && isWholeCaption);
  return isPlainCaption && isPerformed ? 'performedLabel' : undefined;
};

const classifyProcedureSentence: DateClassifier = ({ tokens, date, context, procedure }) => {
  if (!procedure || date.start - procedure.end > MAX_PROCEDURE_DISTANCE) return undefined;
  if (!containsSpan(findSentence(tokens, procedure), date)) {
    const isOwnCell =
      tokens[date.start]?.startsCell &&
      (tokens[date.end]?.startsCell || tokens[date.end]?.kind !== 'word');
    return isOwnCell && isOnSameLine(tokens, date, procedure) ? 'procedureRow' : undefined;
  }
  const followsOwnVerb = hasType(context, 'performed') && date.start < procedure.start;
  const hasOwnVerb =
    followsOwnVerb ||
    (precedesPerformedVerb(tokens, date) &&
      !followsExamination(context) &&
      !hasCue(tokens[date.start - 1], 'dateAttribute'));
  const isDetail =
    datesOtherWord(tokens, date, procedure) ||
    context.words.some((word) => hasCue(word, 'relativePronoun'));
  return isDetail && !hasOwnVerb ? undefined : 'procedureSentence';
};

/** Classifies a date beside a word for the procedure that is not its name: "operated on 2 June". */
const classifyOperatingClause: DateClassifier = ({ tokens, date, context, procedure, isField }) => {
  const sentence = findSentence(tokens, date);
  if (!isField && namesOtherProcedure(tokens, { ...sentence, end: date.end }, procedure))
    return 'otherEvent';
  if (!context.label && isInOperatingClause(tokens, date)) {
    const precedingWords = sliceSpan(tokens, {
      start: sentence.start - MAX_AMENDMENT_DISTANCE,
      end: sentence.start,
    });
    return precedingWords.some((word) => hasCue(word, 'amendment')) && hasType(context, 'procedure')
      ? 'amendment'
      : 'operatingClause';
  }
  const [caption, ...otherWords] = sliceSpan(tokens, {
    start: context.label?.start ?? date.start - context.words.length,
    end: date.start,
  });
  if (caption?.startsCell && hasCue(caption, 'procedureNoun') && otherWords.every(isLinkToken))
    return 'operatingClause';
  // "Vaše pacientka byla dnes operována", "you came in this morning, 17 July"
  const isOwnDay =
    hasType(tokens[date.start], 'today', 'yesterday') &&
    sliceSpan(tokens, sentence).some((word) =>
      hasType(word, 'performed', 'operator', 'theatre', 'attendance'),
    );
  if (isOwnDay || (hasType(tokens[date.start], 'today') && !isRelativeDate(date)))
    return 'attendance';
  if (!isField && namesOtherProcedure(tokens, sentence, procedure)) return 'narrative';
  if (hasType(context, 'procedure')) return 'operatingClause';
  if (hasType(context, 'performed')) {
    // "A chest catheter placed on 14 July", "Pravé oko operované 14.4."
    const hasOtherObject =
      hasType(context, 'modifier', 'laterality', 'agentMarker', 'title') ||
      (hasType(context, 'condition') && !hasType(context, 'offset')) ||
      (!hasType(context, 'operator') &&
        (context.hasUnknownSubject || hasType(context, 'actionVerb')));
    return hasOtherObject && !hasType(context, 'procedureName') ? 'narrative' : 'operatingClause';
  }
  if (hasType(context, 'theatre')) return 'sameDayEvent';
  if (hasType(context.label, 'attendance')) return 'dateLabel';
  const nearbyWords = [
    context,
    ...sliceSpan(tokens, { start: date.end, end: Math.min(date.end + 2, sentence.end) }),
  ];
  return nearbyWords.some((word) => hasType(word, 'attendance')) ? 'attendance' : undefined;
};

const classifyDateLabel: DateClassifier = ({
  tokens,
  date,
  context,
  isField,
  isLetter,
  procedure,
}) => {
  // "Dňa" is a label, except after a place or a name and beside the signature.
  const isPreposition =
    hasCue(tokens[date.start - 1], 'datePreposition') &&
    (!context.label || isInFooter(tokens, date));
  if (!isField || !hasType(context, 'date') || hasType(context, 'document') || isPreposition)
    return undefined;
  const distance = date.start - (procedure?.end ?? Infinity);
  const followsProcedure = distance >= 0 && distance <= MAX_PROCEDURE_DISTANCE;
  if (isLetter && !followsProcedure) return 'letter';
  if (hasType(context, 'diagnosis', 'ancillary')) return 'otherEvent';
  return context.hasUnknownWord ? 'unknownDateLabel' : 'dateLabel';
};

/** Classifies a date that no word explains by its position on the page. */
function classifyDateline({
  tokens,
  mentions,
  date,
  context,
  isField,
  isLetter,
  procedure,
}: DateEvidence): DateSubject {
  // "Dne 1. 4. 2026 v 9:05 vpich v prostoru L4/5"
  if (!isField)
    return hasType(context.label, 'date') && date.form === 'complete' && !isLetter
      ? 'unknownCaption'
      : 'narrative';
  const lineIndex = tokens[date.start]?.lineIndex ?? 0;
  const procedureLineIndex = tokens[procedure?.start ?? 0]?.lineIndex ?? 0;
  const namesDocument =
    hasType(
      context,
      'document',
      'institution',
      'letter',
      'dischargeSummary',
      'anaesthesiaRecord',
    ) || context.words.some((word) => hasCue(word, 'noteHeading'));
  if (
    !namesDocument &&
    hasType(context, 'procedureName', 'ancillary', 'condition', 'diagnosis', 'indication')
  )
    return 'narrative';
  if (isLetter) return 'letter';
  const isInRowOfDates = [date.start - 1, date.end].some(
    (index) =>
      mentions.reservedIndexes.get(index) === 'date' && tokens[index]?.lineIndex === lineIndex,
  );
  if (isInRowOfDates) return 'narrative';
  const hasUnknownCaption = !namesDocument && (context.label || !context.words.every(isLinkToken));
  const isBelowProcedure = lineIndex > procedureLineIndex + 1;
  if (isBelowProcedure && (lineIndex >= LETTERHEAD_LINE_COUNT || isInFooter(tokens, date))) {
    if (hasUnknownCaption && !hasCue(tokens[date.start - 1], 'datePreposition')) return 'narrative';
    return namesDocument || isInFooter(tokens, date) ? 'signature' : 'unknownCaption';
  }
  if (hasUnknownCaption) return 'unknownCaption';
  // "Date of report"
  if (namesDocument && context.types[0] === 'date') return 'signature';
  if (
    namesDocument &&
    hasType(context.words.at(-1), 'date') &&
    !context.words.some((word) => hasCue(word, 'datePreposition'))
  )
    return 'signature';
  return hasType(context, 'document') ||
    context.words.some((word) => hasCue(word, 'noteHeading')) ||
    startsEntry(tokens, mentions, date)
    ? 'entry'
    : 'header';
}

/** The first classifier that recognises a date decides. */
const CLASSIFIERS = [
  classifyOtherEvent,
  classifyDocumentEvent,
  classifyBoundary,
  classifyProcedureField,
  classifyProcedureSentence,
  classifyOperatingClause,
  classifyDateLabel,
];

/** Returns the words that explain `date`. A log entry is independent of the line above it. */
export function getDateContext({ document, mentions }: DateScope, date: Span): Context {
  const context = getContext(document, mentions, date);
  return !context.label && startsEntry(document.tokens, mentions, date)
    ? createContext([])
    : context;
}

export function classifyDate(scope: DateScope, date: DateMention, context: Context): DateSubject {
  const { tokens, labelsByIndex } = scope.document;
  const label = labelsByIndex.get(date.start)?.label;
  // "Dňa 5.9. úder lakťom" is a sentence.
  const opensSentence =
    hasCue(tokens[date.start - 1], 'datePreposition') &&
    isCapitalized(tokens[date.start - 1]) &&
    isLowerCase(tokens[date.end]);
  const isLabelValue = context.label && !namesSubject(context.words) && !opensSentence;
  const isField = isLabelValue || !isInProse(tokens, scope.mentions, date);
  const evidence = { ...scope, tokens, date, context, label, isField };
  for (const classify of CLASSIFIERS) {
    const subject = classify(evidence);
    if (subject) return subject;
  }
  return classifyDateline(evidence);
}
