import { isNameWord, isTitle } from '../mentions/people';
import { getValueTokens, type Pair, type SourceDocument } from '../pairs/findPairs';
import { isListMarker } from '../pairs/valueItems';
import {
  hasType,
  isLowerCase,
  isUpperCase,
  joinTokens,
  skipForward,
  sliceSpan,
  splitSpan,
  type Span,
  type Token,
} from '../token';
import { getDuty, getRank, type Assignment, type Duty } from './duty';

/** One person in a list of staff. */
interface StaffEntry {
  titles: Token[];
  name: Token[];
  /** The words around the name: degrees, grades, a duty in parentheses. */
  remarks: Token[];
}

const MAX_NAME_LENGTH = 5;
const MAX_STAFF_LINE_LENGTH = 30;

function isSeparator(token: Token): boolean {
  return (
    [',', ';', '/', '+', '&'].includes(token.key) ||
    (hasType(token, 'conjunction') && !/^A\.?$/.test(token.text))
  );
}

function parseEntry(segment: Token[]): StaffEntry {
  const titleIndex = segment.findIndex((token) => isTitle(token) || token.key === '(');
  const hasLeadingTitle =
    isTitle(segment[titleIndex]) &&
    segment.slice(titleIndex).some(isNameWord) &&
    !segment.slice(0, titleIndex).some((token) => isNameWord(token) && token.key.length > 2);
  const start = hasLeadingTitle
    ? titleIndex
    : skipForward(
        segment,
        0,
        3,
        (token) =>
          token.key !== '(' &&
          (token.kind !== 'word' || isSeparator(token) || getDuty(token) !== undefined),
      );
  const nameStart = skipForward(
    segment,
    start,
    MAX_NAME_LENGTH,
    (token) => isTitle(token) || token.key === '.',
  );
  const nameEnd = skipForward(segment, nameStart, MAX_NAME_LENGTH, isNameWord);
  return {
    titles: segment.slice(start, nameStart),
    name: segment.slice(nameStart, nameEnd),
    remarks: [...segment.slice(0, start), ...segment.slice(nameEnd)],
  };
}

/** "HAMILTON, Fiona" is one person; "Novák, Kováč" are two. */
function isGivenName(previous: StaffEntry, entry: StaffEntry, isEnglish: boolean): boolean {
  const isSurname =
    previous.name.filter((token) => token.separator !== '-').length <= 1 &&
    previous.titles.length === 0 &&
    previous.remarks.every(isSeparator);
  const hasGivenNameCase =
    isEnglish || (isUpperCase(previous.name[0]) && !isUpperCase(entry.name[0]));
  return (
    isSurname && hasGivenNameCase && entry.titles.length === 0 && entry.remarks[0]?.key === ','
  );
}

function splitEntries(value: Token[], isEnglish: boolean): StaffEntry[] {
  let depth = 0;
  const startsSegment = (token: Token, index: number): boolean => {
    if (token.key === '(') depth += 1;
    if (token.key === ')') depth = 0;
    const introducesName =
      getDuty(token) !== undefined && isTitle(value[index + 1]) && !isTitle(token);
    return (
      depth === 0 &&
      (isSeparator(token) || (token.startsCell && !isTitle(value[index - 1])) || introducesName)
    );
  };
  const entries: StaffEntry[] = [];
  for (const span of splitSpan(value, { start: 0, end: value.length }, startsSegment)) {
    const [entry, previous] = [parseEntry(sliceSpan(value, span)), entries.at(-1)];
    const isName = entry.name.some(
      (token) =>
        token.key.length > 1 &&
        (entry.titles.length > 0 || token.types.every((type) => type === 'modifier')),
    );
    if (previous && entry.name.length > 0 && isGivenName(previous, entry, isEnglish)) {
      previous.name.push(...entry.remarks.slice(0, 1), ...entry.name);
      previous.remarks.push(...entry.remarks);
    } else if (isName) entries.push(entry);
    else previous?.remarks.push(...entry.name, ...entry.remarks);
  }
  return entries;
}

function hasTitle({ titles, remarks }: StaffEntry): boolean {
  const firstRemark = remarks.find((token) => token.kind === 'word');
  return (
    titles.length > 0 || (hasType(firstRemark, 'title', 'degree') && !isLowerCase(firstRemark))
  );
}

/** Returns the duty that is written beside a name. A grade such as "consultant" is not one. */
function getOwnDuty({ remarks }: StaffEntry): Duty | undefined {
  const types = remarks.flatMap((token) => token.types);
  const isJobTitle = types.includes('seniorDoctor') && !types.includes('supervisor');
  const duty = isJobTitle ? undefined : getDuty({ types });
  return duty === 'doctor' || duty === 'team' ? undefined : duty;
}

function createAssignment(span: Span, entry: StaffEntry, duty: Duty, rank?: number): Assignment {
  const name = joinTokens([...entry.titles, ...entry.name]);
  return { start: span.start, end: span.end, duty, rank, name, source: 'label' };
}

function readPair({ tokens, language }: SourceDocument, pair: Pair): Assignment[] {
  const { label } = pair;
  const labelWords = sliceSpan(tokens, label);
  // "Operatér / asistent: A / B"
  const isCombined =
    hasType(label, 'operator') && hasType(label, 'assistant') && labelWords.some(isSeparator);
  const labelDuty = isCombined ? 'operator' : getDuty(label);
  if (!labelDuty) return [];
  const value = getValueTokens(tokens, pair);
  if (value[0]?.kind === 'number' && !isListMarker(value, 0)) return [];
  const sentenceEnd = value.findIndex(
    (token, index) => token.kind === 'placeholder' || (token.key === '.' && index > 1),
  );
  const labelRank = labelWords.map(getRank).find(Boolean);
  const entries = splitEntries(
    sentenceEnd === -1 ? value : value.slice(0, sentenceEnd),
    language === 'en',
  );
  // "Anaesthesia: General" and "Operating microscope: Zeiss" name nobody.
  const needsTitle =
    label.hasUnknownWord ||
    hasType(label, 'otherEvent') ||
    (language === 'en' && labelDuty === 'performed' && !hasType(label, 'agentMarker'));
  return entries
    .filter((entry) => !needsTitle || hasTitle(entry))
    .map((entry, index) => {
      const isFurtherOperator =
        ['operator', 'team'].includes(labelDuty) && (index > 0 || (labelRank ?? 1) > 1);
      const duty = getOwnDuty(entry) ?? (isFurtherOperator ? 'assistant' : labelDuty);
      const isConsultant = duty === 'operator' && hasType(label, 'seniorDoctor');
      return createAssignment(
        label,
        entry,
        isConsultant ? 'doctor' : duty,
        labelDuty === 'assistant' ? labelRank : undefined,
      );
    });
}

/** Reads a line of names without a label: a signature, or "MUDr. Novák (operatér)". */
function readNameLine(
  { tokens, language }: SourceDocument,
  line: Span,
  isSignature: boolean,
): Assignment[] {
  if (line.end - line.start > MAX_STAFF_LINE_LENGTH) return [];
  const words = sliceSpan(tokens, line);
  if (words.some((word) => hasType(word, 'narrative', 'letter'))) return [];
  return splitEntries(words, language === 'en').flatMap((entry) => {
    const isBrief =
      entry.remarks.filter((token) => token.kind === 'word').length <= MAX_NAME_LENGTH;
    const duty = getOwnDuty(entry) ?? (isSignature ? 'signature' : undefined);
    return hasTitle(entry) && isBrief && duty ? [createAssignment(line, entry, duty)] : [];
  });
}

const SIGNATURE_LINE_COUNT = 4;

/** Returns the staff that a printed document lists under labels, beside duties or as signatures. */
export function findLabelledStaff(document: SourceDocument): Assignment[] {
  const { lines, pairs, labelsByIndex } = document;
  const firstSignatureIndex = Math.max(lines.length / 2, lines.length - SIGNATURE_LINE_COUNT);
  return [
    ...pairs
      .filter(({ label }) => label.category === 'staff')
      .flatMap((pair) => readPair(document, pair)),
    ...lines.flatMap((line, index) => {
      const cells = line.cells.filter(
        (cell) =>
          labelsByIndex.get(cell.end - 1)?.label.category !== 'staff' &&
          !hasType(labelsByIndex.get(cell.end - 1)?.label, 'documentEvent', 'patient'),
      );
      return cells.flatMap((cell) => readNameLine(document, cell, index >= firstSignatureIndex));
    }),
  ];
}
