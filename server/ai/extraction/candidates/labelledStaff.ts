import { PLACEHOLDERS } from '@shared/redaction';
import { isNameWord, isTitle, STAFF_TYPES, type PersonMention } from '../mentions/people';
import { isProcedureHead } from '../mentions/phraseBounds';
import { toNominativeName } from '../morphology/personalNames';
import { getValueTokens, type Pair, type SourceDocument } from '../pairs/findPairs';
import { isListMarker, isProse } from '../pairs/valueItems';
import {
  hasOpenParenthesis,
  hasType,
  indexSpans,
  isCapitalized,
  isLowerCase,
  isUnknownWord,
  isUpperCase,
  isWrappedLineStart,
  joinTokens,
  skipBackward,
  skipForward,
  sliceSpan,
  type Span,
  type Token,
} from '../token';
import { findSentence } from './context';
import { getDuty, getRank, type Assignment, type Duty } from './duty';
import { getOwnDuty, hasTitle, isSeparator, splitEntries, type StaffEntry } from './staffLists';

const MAX_STAFF_LINE_LENGTH = 30;
const MAX_SIGNATURE_LENGTH = 6;
const MAX_BARE_NAME_LENGTH = 3;
const MAX_REMARK_LENGTH = 5;
const SIGNATURE_LINE_COUNT = 4;

function createAssignment(span: Span, entry: StaffEntry, duty: Duty, rank?: number): Assignment {
  const name = joinTokens([...entry.titles, ...entry.name]);
  return { start: span.start, end: span.end, duty, rank, name, source: 'label' };
}

/** An anatomical stem may match a surname: "žil*" and "Žilinčík". */
function isBareName(token: Token): boolean {
  return isCapitalized(token) && token.types.every((type) => type === 'modifier');
}

/** "Op." abbreviates the operator as well as the operation. */
function isAbbreviatedOperator({ tokens, labelsByIndex }: SourceDocument, pair: Pair): boolean {
  const start = pair.valueSpans[0]?.start ?? pair.label.end;
  const nameEnd = skipForward(tokens, start, MAX_BARE_NAME_LENGTH, isBareName);
  const next = tokens[skipForward(tokens, nameEnd, 1, isSeparator)];
  // Of two consecutive lines with the label "Op.", the first holds the procedure.
  const isRepeated = labelsByIndex.get(pair.label.start - 1)?.label.category === 'procedure';
  const precedesStaff =
    nameEnd > start &&
    next?.separator !== '-' &&
    hasType(next, 'assistant', 'otherStaff') &&
    (!next?.startsLine || isRepeated);
  const isInStaffList =
    nameEnd === start + 1 && tokens[nameEnd]?.key === '/' && !isUpperCase(tokens[start]);
  const nextLabel = labelsByIndex.get(pair.label.end)?.label;
  const isStaffColumn =
    nameEnd > start && nameEnd >= (pair.valueSpans[0]?.end ?? 0) && hasType(nextLabel, 'assistant');
  return (
    hasType(pair.label, 'procedure') &&
    (isTitle(tokens[start]) || precedesStaff || isInStaffList || isStaffColumn)
  );
}

/** Returns the duty of a one-letter label, unless its value is a text, as in a SOAP note. */
function getInitialDuty({ tokens, language }: SourceDocument, pair: Pair): Duty | undefined {
  const initial = joinTokens(sliceSpan(tokens, pair.label));
  const words = getValueTokens(tokens, pair).filter((token) => token.kind !== 'punctuation');
  if (!isTitle(words[0]) && (language === 'en' || !words.every(isBareName))) return undefined;
  if (initial === (language === 'en' ? 'S:' : 'O:')) return 'operator';
  return initial === 'A:' ? 'assistant' : undefined;
}

function getLabelDuty(document: SourceDocument, pair: Pair): Duty | undefined {
  const { label } = pair;
  if (label.category === 'procedure') {
    return isAbbreviatedOperator(document, pair) ? (getDuty(label) ?? 'operator') : undefined;
  }
  if (label.category !== 'staff') return getInitialDuty(document, pair);
  // "Operatér / asistent: A / B"
  const isCombined =
    hasType(label, 'operator', 'procedure', 'performed') &&
    hasType(label, 'assistant') &&
    sliceSpan(document.tokens, label).some(isSeparator);
  const duty = isCombined ? 'operator' : getDuty(label);
  if (!duty && hasType(document.tokens[label.start], 'agentMarker')) return 'doctor';
  if (duty !== 'operator') return duty;
  // "Sedaci vedla"
  if (hasType(label, 'otherEvent')) return 'anaesthetist';
  // A "consultant surgeon" ranks below a "resident surgeon", and both below any other surgeon.
  if (hasType(label, 'seniorDoctor')) return 'doctor';
  return hasType(label, 'degree') && !hasType(label, 'primaryRole') ? 'performed' : duty;
}

/** In a table of names and duties, the duty ends the row and the name precedes it. */
function getStaffTokens({ tokens, labelsByIndex }: SourceDocument, pair: Pair): Token[] {
  const { start, end } = pair.label;
  const rowStart = skipBackward(
    tokens,
    start,
    MAX_SIGNATURE_LENGTH,
    (_, index) => !tokens[index + 1]?.startsLine,
  );
  const row = tokens.slice(rowStart, start);
  const followsName =
    tokens[end]?.startsLine !== false &&
    tokens[end - 1]?.key !== ':' &&
    row[0]?.startsLine === true &&
    labelsByIndex.get(rowStart)?.label.start !== rowStart &&
    row.every(
      (token) =>
        isTitle(token) || isNameWord(token) || hasType(token, 'degree') || token.key === ',',
    );
  if (followsName) return row;
  // A redacted staff code or the rank of "Surgeon 1" can precede the name.
  const value = getValueTokens(tokens, pair);
  return value[0]?.text === PLACEHOLDERS.id ||
    (/^(?:1|\d{3,6})$/.test(value[0]?.text ?? '') && value[1]?.kind === 'word')
    ? value.slice(1)
    : value;
}

function readPair(document: SourceDocument, pair: Pair): Assignment[] {
  const { tokens, language } = document;
  const { label } = pair;
  const labelDuty = getLabelDuty(document, pair);
  const value = getStaffTokens(document, pair);
  const isNumbered = isListMarker(value, 0) && value[0]?.key === '1';
  if (!labelDuty || (value[0]?.kind === 'number' && !isNumbered)) return [];
  const end = skipForward(
    value,
    0,
    value.length,
    (token, index) => token.kind !== 'placeholder' && (token.key !== '.' || index <= 1),
  );
  // "Anaesthesia: General", "Operating microscope: Zeiss" and "Provedeno: ERCP" name nobody.
  const needsTitle =
    label.hasUnknownWord ||
    hasType(label, 'institution') ||
    value.some(
      (token) => hasType(token, 'institution') || (!label.isDelimited && hasType(token, 'reason')),
    ) ||
    (label.start === 0 && !label.isDelimited) ||
    hasType(label, 'otherEvent') ||
    (labelDuty === 'performed' &&
      (language === 'en' ? !hasType(label, 'agentMarker') : value.some(isProcedureHead)));
  const entries = splitEntries(value.slice(0, end), language === 'en').filter(
    (entry) =>
      (!needsTitle || hasTitle(entry)) &&
      !entry.ownRemarks.some(({ text }) => text === 'RN' && labelDuty !== 'performed'),
  );
  const rank = sliceSpan(tokens, label).map(getRank).find(Boolean);
  const unassigned = entries.filter((entry) => !getOwnDuty(entry));
  // Of several surgeons, the primary or else the first operates and the others assist.
  const primaryEntry =
    (rank ?? 1) === 1
      ? (entries.find((entry) => getOwnDuty(entry) === 'operator') ??
        unassigned.find(({ remarks }) => remarks.some((token) => hasType(token, 'primaryRole'))) ??
        unassigned[0])
      : undefined;
  return entries.map((entry) => {
    const assists = (labelDuty === 'operator' || labelDuty === 'team') && entry !== primaryEntry;
    const duty = getOwnDuty(entry) ?? (assists ? 'assistant' : labelDuty);
    return createAssignment(label, entry, duty, labelDuty === 'assistant' ? rank : undefined);
  });
}

/** "Registrar to Miss Holroyd" and "předán dr. Maškové" are not signed by the person named. */
function isObject(words: Token[], { titles, name }: StaffEntry, isEnglish: boolean): boolean {
  const preceding = words[words.findIndex((word) => word === titles[0]) - 1];
  const surname = name.at(-1)?.text ?? '';
  return (
    hasType(preceding, 'preposition', 'reason') ||
    (isUnknownWord(preceding) && isLowerCase(preceding)) ||
    words.some(({ key }) => ['you', 'his', 'her'].includes(key)) ||
    (isEnglish &&
      words.at(-1)?.key === '.' &&
      isUnknownWord(words.at(-2)) &&
      isLowerCase(words.at(-2))) ||
    (!isEnglish && toNominativeName([surname], 'unknown')[0] !== surname)
  );
}

/** Reads a line of names without a label: a signature, or "MUDr. Novák (operatér)". */
function readNameLine(
  { tokens, language }: SourceDocument,
  line: Span,
  isSignature: boolean,
): Assignment[] {
  if (line.end - line.start > MAX_STAFF_LINE_LENGTH) return [];
  const words = sliceSpan(tokens, line);
  const isInRemark = hasOpenParenthesis(
    sliceSpan(tokens, { start: line.start - MAX_STAFF_LINE_LENGTH, end: line.start }),
  );
  if (isInRemark || (words.length > MAX_SIGNATURE_LENGTH && isWrappedLineStart(tokens, line.start)))
    return [];
  const continuesAfterName = words.some(
    (word, index) =>
      index > 2 &&
      /^[\p{Ll}\d]*\.$/u.test(word.text) &&
      !hasType(word, ...STAFF_TYPES) &&
      /^\p{Lu}\p{Ll}*$/u.test(words[index + 1]?.text ?? '') &&
      isLowerCase(words[index + 2]),
  );
  const isSentence =
    continuesAfterName || isProse(words.slice(0, Math.max(0, words.findIndex(isTitle))));
  if (isSentence || words.some((word) => hasType(word, 'narrative', 'letter'))) return [];
  return splitEntries(words, language === 'en').flatMap((entry) => {
    const hasShortRemarks =
      entry.remarks.filter((token) => token.kind === 'word').length <= MAX_REMARK_LENGTH;
    const duty = getOwnDuty(entry) ?? (isSignature ? 'signature' : undefined);
    if ((duty === 'signature' || duty === 'performed') && isObject(words, entry, language === 'en'))
      return [];
    const isInitialed =
      /^\p{Lu}\.$/u.test(entry.name[0]?.text ?? '') &&
      entry.name[0] === words[0] &&
      (entry.name.length === words.length ||
        entry.remarks.some((token) => hasType(token, 'degree') || getDuty(token)));
    // "Urology Registrar" is a grade without a name.
    const isFullName = hasTitle(entry) && entry.titles.length + entry.name.length > 1;
    return (isFullName || isInitialed) && hasShortRemarks && duty
      ? [createAssignment(line, entry, duty)]
      : [];
  });
}

/** Returns the staff that a printed document lists under labels, beside duties or as signatures. */
export function findLabelledStaff(document: SourceDocument, people: PersonMention[]): Assignment[] {
  const { tokens, lines, pairs, labelsByIndex } = document;
  const firstSignatureIndex = Math.max(lines.length / 2, lines.length - SIGNATURE_LINE_COUNT);
  const peopleByIndex = indexSpans(people);
  const unlabelled = lines.flatMap(({ cells }, index) =>
    cells.flatMap(({ start, end }) => {
      const label = labelsByIndex.get(end - 1)?.label;
      if (
        label &&
        ((label.category === 'staff' && label.end > start) ||
          hasType(label, 'documentEvent', 'patient') ||
          (hasType(label, 'planned') && label.end > start))
      )
        return [];
      // The last name of the cell can wrap onto the next line.
      return readNameLine(
        document,
        { start: Math.max(start, label?.end ?? 0), end: peopleByIndex.get(end - 1)?.end ?? end },
        index >= firstSignatureIndex,
      );
    }),
  );
  // A note of one paragraph is signed after its last sentence.
  const closing = findSentence(tokens, { start: tokens.length - 1, end: tokens.length });
  const isInlineSignature =
    tokens[closing.start]?.startsCell === false &&
    labelsByIndex.get(closing.start)?.label.category !== 'staff' &&
    !unlabelled.some(({ end }) => end === closing.end);
  const inline = isInlineSignature ? readNameLine(document, closing, true) : [];
  return [
    ...pairs.flatMap((pair) => readPair(document, pair)),
    ...unlabelled,
    ...inline.filter(({ duty }) => duty === 'signature'),
  ];
}
