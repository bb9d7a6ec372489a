import { isGivenName, PLACEHOLDERS } from '@shared/redaction';
import { splitWords } from '@shared/text';
import { isNameWord, isTitle, type PersonName } from '../../mentions/people/personNames';
import type { SourceDocument } from '../../pairs/findPairs';
import { skipForward } from '../../span';
import { hasKey, hasType, isUnknownWord, isUpperCase, joinTokens, type Token } from '../../token';

const MAX_SURNAME_LENGTH = 3;
const MAX_ACRONYM_LENGTH = 5;
const MAX_COLUMN_OFFSET = 12;
const REDACTED_SURNAMES: string[] = [PLACEHOLDERS.name, PLACEHOLDERS.address];

/** Returns the key by which two mentions of one person are compared. */
export function getSurname(name = ''): string {
  return splitWords(name).at(-1) ?? '';
}

export function countPeople(people: { name?: string }[]): number {
  return new Set(people.map(({ name }) => getSurname(name))).size;
}

/** Returns whether each title in `words` is that of a nurse, a student or an engineer. */
export function isNonMedicalName({ words = [] }: Partial<PersonName>): boolean {
  const titles = words.filter(isTitle);
  return (
    titles.length > 0 && titles.every((title) => hasType(title, 'nonMedicalTitle', 'otherStaff'))
  );
}

/** Returns the surname at `start`, unless it is part of a label or another word adjoins it. */
function readIsolatedSurname({ tokens, labelsByIndex }: SourceDocument, start: number): Token[] {
  const isInLabel = (index: number): boolean => index < (labelsByIndex.get(index)?.label.end ?? 0);
  const end = skipForward(
    tokens,
    start + 1,
    MAX_SURNAME_LENGTH,
    ({ separator }) => separator === '-',
  );
  const [first, next] = [tokens[start], tokens[end]];
  if (!first || isInLabel(start)) return [];
  const isSurname =
    REDACTED_SURNAMES.includes(first.text) ||
    (isUnknownWord(first) && isNameWord(first) && first.key.length > 2);
  const endsText =
    next?.startsCell !== false ||
    hasKey(next, ',', '/', ')') ||
    hasType(next, 'degree') ||
    isInLabel(end);
  return isSurname && endsText ? tokens.slice(start, end) : [];
}

/**
 * Appends the surname that wraps below a given name in a stamp or a narrow column. Returns an empty
 * string when that surname is redacted, or when `words` holds only initials.
 */
export function completeName(document: SourceDocument, { name, words }: PersonName): string {
  const nameWords = words.filter((word) => !isTitle(word));
  const [first, last] = [words[0], nameWords.at(-1)];
  if (nameWords.every(({ key }) => key.length === 1)) return '';
  if (!first || !last || nameWords.length > 1) return name;
  const surname = document.tokens
    .flatMap(({ lineIndex, startsCell, column }, index) => {
      const isBelow =
        lineIndex === last.lineIndex + 1 &&
        startsCell &&
        Math.abs(column - first.column) <= MAX_COLUMN_OFFSET;
      return isBelow ? [readIsolatedSurname(document, index)] : [];
    })
    .findLast(({ length }) => length > 0);
  // A given name outside the vocabulary shows only by the capitals of a stamp below it.
  const isStamp =
    first.startsLine &&
    isTitle(first) &&
    isUpperCase(surname?.[0]) &&
    !isUpperCase(last) &&
    (surname?.[0]?.key.length ?? 0) > MAX_ACRONYM_LENGTH;
  if (!surname || !(isGivenName(last) || isStamp)) return name;
  return surname[0]?.kind === 'placeholder' ? '' : `${name} ${joinTokens(surname)}`;
}
