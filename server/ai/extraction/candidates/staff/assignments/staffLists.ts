import { hasCue } from '../../../lexicon/cues';
import {
  followsCompleteName,
  isNameWord,
  isTitle,
  startsName,
} from '../../../mentions/people/personNames';
import { isLabelWord } from '../../../pairs/label';
import { skipForward, sliceSpan, splitSpan, type Span } from '../../../span';
import {
  hasKey,
  hasType,
  isLowerCase,
  isUnknownWord,
  isUpperCase,
  joinTokens,
  type Token,
} from '../../../token';
import type { TermType } from '../../../vocabulary/types';
import { hasSpelling } from '../../../wordClasses';
import { getDuty, type Assignment, type Duty } from '../duty';

/** One person in a list of staff. */
export interface StaffEntry {
  titles: Token[];
  name: Token[];
  /** The words around the name: degrees, grades, a duty in parentheses. */
  remarks: Token[];
  /** The `remarks` that are about this person, not about a colleague or the anaesthesia. */
  ownRemarks: Token[];
}

const MAX_NAME_LENGTH = 5;

const COMMON_WORD_TYPES: TermType[] = [
  'emptyValue',
  'firstPerson',
  'article',
  'stopWord',
  'sameValue',
  'signatureReference',
];

function isCommonWord(token: Token): boolean {
  return (
    isLabelWord(token) ||
    hasType(token, ...COMMON_WORD_TYPES) ||
    token.key.split(' ').every((key) => hasCue({ key }, 'jobWord'))
  );
}

export function isListSeparator(token: Token): boolean {
  return (
    hasKey(token, ',', ';', '/', '+', '&') ||
    (hasType(token, 'conjunction') && !/^\p{Lu}\.?$/u.test(token.text))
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
          (token.kind !== 'word' ||
            isListSeparator(token) ||
            getDuty(token) !== undefined ||
            (hasType(token, 'degree') && token === segment[0])),
      );
  const nameStart = skipForward(
    segment,
    start,
    MAX_NAME_LENGTH,
    (token, index) => isTitle(token) || (token.key === '.' && index > start),
  );
  // A name in lower case requires a title: "dr zubal".
  const nameEnd = skipForward(
    segment,
    nameStart,
    MAX_NAME_LENGTH,
    (token, index) =>
      (isNameWord(token) && !(index > nameStart && followsCompleteName(segment, index))) ||
      (index > nameStart && token.separator === '-') ||
      (startsName(token) && hasType(segment[index - 1], 'title')),
  );
  const ownEnd = skipForward(
    segment,
    nameEnd,
    segment.length,
    (token, index) => !isTitle(token) || !isUnknownWord(segment[index + 1]),
  );
  return {
    titles: segment.slice(start, nameStart),
    name: segment.slice(nameStart, nameEnd),
    remarks: [...segment.slice(0, start), ...segment.slice(nameEnd)],
    ownRemarks: [...segment.slice(0, start), ...segment.slice(nameEnd, ownEnd)],
  };
}

/** "HAMILTON, Fiona" is one person; "Novák, Kováč" are two. */
function completesInvertedName(
  previous: StaffEntry,
  entry: StaffEntry,
  isEnglish: boolean,
): boolean {
  const isSurname =
    previous.name.filter((token) => token.separator !== '-').length <= 1 &&
    previous.titles.length === 0 &&
    previous.remarks.every((token) => token.kind !== 'word');
  const hasGivenNameCase =
    isEnglish || (isUpperCase(previous.name[0]) && !isUpperCase(entry.name[0]));
  return (
    isSurname && hasGivenNameCase && entry.titles.length === 0 && entry.remarks[0]?.key === ','
  );
}

function appendRemarks(entry: StaffEntry, remarks: Token[]): void {
  entry.remarks.push(...remarks);
  const startsNextEntry = hasKey(remarks[0], '/', ';');
  if (
    !startsNextEntry &&
    !remarks.some((token) => isUnknownWord(token) || token.kind === 'placeholder')
  )
    entry.ownRemarks.push(...remarks);
}

export function splitEntries(value: Token[], isEnglish: boolean): StaffEntry[] {
  let depth = 0;
  const startsSegment = (token: Token, index: number): boolean => {
    if (token.key === '(') depth += 1;
    if (token.key === ')') depth = 0;
    const next = value[index + 1];
    const precedesName =
      isTitle(next) ||
      (!isEnglish &&
        hasType(token, 'assistant', 'doctor', 'operator') &&
        next !== undefined &&
        isNameWord(next));
    const introducesName = getDuty(token) !== undefined && precedesName && !isTitle(token);
    const continuesName = isTitle(value[index - 1]) || (token.startsLine && isNameWord(token));
    return (
      depth === 0 &&
      (isListSeparator(token) || (token.startsCell && !continuesName) || introducesName)
    );
  };
  const entries: StaffEntry[] = [];
  for (const span of splitSpan(value, { start: 0, end: value.length }, startsSegment)) {
    const [entry, previous] = [parseEntry(sliceSpan(value, span)), entries.at(-1)];
    const isName = entry.name.some(
      (token) => token.key.length > 1 && (entry.titles.length > 0 || !isCommonWord(token)),
    );
    if (previous && entry.name.length > 0 && completesInvertedName(previous, entry, isEnglish)) {
      previous.name.push(...entry.remarks.slice(0, 1), ...entry.name);
      previous.remarks.push(...entry.remarks);
      previous.ownRemarks.push(...entry.ownRemarks);
    } else if (isName) entries.push(entry);
    else if (previous) appendRemarks(previous, sliceSpan(value, span));
  }
  return entries;
}

export function hasTitle({ titles, remarks }: StaffEntry): boolean {
  const firstRemark = remarks.find((token) => token.kind === 'word');
  return (
    titles.length > 0 || (hasType(firstRemark, 'title', 'degree') && !isLowerCase(firstRemark))
  );
}

/** In "Novák (pod dohľadom)" and "Lee (supervised by Mr Cole)", the supervisor is someone else. */
function refersToOtherPerson(remarks: Token[], index: number): boolean {
  return (
    (hasType(remarks[index - 1], 'preposition') && hasType(remarks[index], 'supervisor')) ||
    hasType(remarks[index + 1], 'agentMarker') ||
    hasType(remarks[index], 'assistedBy') ||
    hasCue(remarks[index], 'supervised')
  );
}

/** Returns the duty that is written beside a name. A grade such as "consultant" is not one. */
export function getOwnDuty({ ownRemarks }: StaffEntry): Duty | undefined {
  // "DO" is an osteopath's degree, not the verb.
  const types = ownRemarks.flatMap((token, index) =>
    hasSpelling(token, 'degree') || refersToOtherPerson(ownRemarks, index) ? [] : token.types,
  );
  const isJobTitle = types.includes('seniorDoctor') && !types.includes('supervisor');
  const duty = isJobTitle ? undefined : getDuty({ types });
  return duty === 'doctor' || duty === 'team' ? undefined : duty;
}

export function createAssignment(
  { start, end }: Span,
  entry: StaffEntry,
  duty: Duty,
  rank?: number,
): Assignment {
  const words = [...entry.titles, ...entry.name];
  return { start, end, duty, rank, name: joinTokens(words), words, source: 'label' };
}
