import { PLACEHOLDERS } from '@shared/redaction';
import { includesCue } from '../../../lexicon/cues';
import { VOCABULARIES } from '../../../lexicon/lexicon';
import { isAcronym, isNameWord, isTitle } from '../../../mentions/people/personNames';
import { getValueTokens, type Pair, type SourceDocument } from '../../../pairs/findPairs';
import type { Label } from '../../../pairs/label';
import { isListMarker } from '../../../pairs/valueItems';
import { findLineStart, skipForward, sliceSpan } from '../../../span';
import { hasType, includesType, isUpperCase, joinTokens, type Token } from '../../../token';
import { getDuty, getRank, type Assignment, type Duty } from '../duty';
import { findFirstTeamMember, isBareNameWord, skipBareName } from './dutyCues';
import {
  createAssignment,
  getOwnDuty,
  hasTitle,
  isListSeparator,
  splitEntries,
  type StaffEntry,
} from './staffLists';

const MAX_NAME_CELL_LENGTH = 6;

/** Returns whether the value of a procedure label such as "Op." is a list of staff. */
function holdsStaff(
  { tokens, labelsByIndex }: SourceDocument,
  { label, valueSpans }: Pair,
): boolean {
  const [value] = valueSpans;
  if (!value || !hasType(label, 'procedure')) return false;
  const { start, end } = value;
  if (isTitle(tokens[start]) || findFirstTeamMember(tokens, start)) return true;
  const nameEnd = skipBareName(tokens, start);
  const isInStaffList =
    nameEnd === start + 1 && tokens[nameEnd]?.key === '/' && !isUpperCase(tokens[start]);
  const isStaffColumn =
    nameEnd > start && nameEnd >= end && hasType(labelsByIndex.get(label.end)?.label, 'assistant');
  return isInStaffList || isStaffColumn;
}

/** Returns the duty of a one-letter label, unless its value is a text, as in a SOAP note. */
function getInitialDuty({ tokens, language }: SourceDocument, pair: Pair): Duty | undefined {
  const labelText = joinTokens(sliceSpan(tokens, pair.label));
  const words = getValueTokens(tokens, pair).filter((token) => token.kind !== 'punctuation');
  if (!isTitle(words[0]) && (language === 'en' || !words.every(isBareNameWord))) return undefined;
  const { dutyInitials } = VOCABULARIES[language];
  return (['operator', 'assistant'] as const).find(
    (duty) => labelText === `${dutyInitials[duty]}:`,
  );
}

function getLabelDuty(document: SourceDocument, pair: Pair): Duty | undefined {
  const { label } = pair;
  if (label.category === 'procedure') {
    return holdsStaff(document, pair) ? (getDuty(label) ?? 'operator') : undefined;
  }

  if (label.category !== 'staff') return getInitialDuty(document, pair);
  // "Operatér / asistent: A / B"
  const isCombined =
    hasType(label, 'operator', 'procedure', 'performed') &&
    hasType(label, 'assistant') &&
    sliceSpan(document.tokens, label).some(isListSeparator);
  const duty = isCombined ? 'operator' : getDuty(label);
  if (!duty && hasType(document.tokens[label.start], 'agentMarker')) return 'doctor';
  if (duty !== 'operator') return duty;
  // "Sedaci vedla"
  if (hasType(label, 'otherEvent')) return 'anaesthetist';
  if (hasType(label, 'examiner') && !hasType(label, 'procedure')) return 'examiner';
  if (hasType(label, 'past')) return undefined;
  // A "consultant surgeon" ranks below a "resident surgeon", and both below any other surgeon.
  if (hasType(label, 'seniorDoctor', 'planned')) return 'doctor';
  return hasType(label, 'degree') && !hasType(label, 'primaryRole') ? 'performed' : duty;
}

/** In a table of names and duties, the duty ends the row and the name precedes it. */
function getStaffTokens({ tokens, labelsByIndex }: SourceDocument, pair: Pair): Token[] {
  const { start, end } = pair.label;
  const rowStart = findLineStart(tokens, start, MAX_NAME_CELL_LENGTH);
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

function isAcronymEntry({ name }: StaffEntry): boolean {
  return name.length === 1 && name.every(isAcronym);
}

/** "Anaesthesia: General" and "Operating microscope: Zeiss" name nobody. */
function requiresTitle(label: Label, value: Token[]): boolean {
  if (!label.isDelimited && (label.start === 0 || includesType(value, 'reason'))) return true;
  return label.hasUnknownWord || hasType(label, 'otherEvent') || includesType(value, 'institution');
}

/** Of several surgeons, the primary or else the first operates and the others assist. */
function findPrimaryEntry(entries: StaffEntry[]): StaffEntry | undefined {
  const unassigned = entries.filter((entry) => !getOwnDuty(entry));
  return (
    entries.find((entry) => getOwnDuty(entry) === 'operator') ??
    unassigned.find(({ remarks }) => includesType(remarks, 'primaryRole')) ??
    unassigned[0]
  );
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
  const needsTitle = requiresTitle(label, value);
  const entries = splitEntries(value.slice(0, end), language === 'en').filter(
    (entry) =>
      (hasTitle(entry) ||
        !(needsTitle || (isAcronymEntry(entry) && !isUpperCase(tokens[label.start])))) &&
      (labelDuty === 'performed' || !includesCue(entry.ownRemarks, 'nursingDegree')),
  );
  const rank = sliceSpan(tokens, label).map(getRank).find(Boolean);
  const primaryEntry = (rank ?? 1) === 1 ? findPrimaryEntry(entries) : undefined;
  return entries.map((entry) => {
    const assists = (labelDuty === 'operator' || labelDuty === 'team') && entry !== primaryEntry;
    const duty = getOwnDuty(entry) ?? (assists ? 'assistant' : labelDuty);
    return createAssignment(label, entry, duty, labelDuty === 'assistant' ? rank : undefined);
  });
}

/** Returns the staff that a printed document lists under labels. */
export function findLabelledStaff(document: SourceDocument): Assignment[] {
  return document.pairs.flatMap((pair) => readPair(document, pair));
}
