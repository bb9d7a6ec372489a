import { hasNonPatientLabel } from '../parsing/fields';
import { isGivenName, isUnambiguousGivenName } from '../parsing/inflection';
import { startsItem } from '../parsing/phrases';
import { isFollowedByColon, isTitleCase, isUpperCase, type Token } from '../parsing/tokens';
import { isListedIn } from '../parsing/vocabulary';
import {
  isAbbreviation,
  isInitial,
  isNameShaped,
  isUnknownWord,
  isUnlistedWord,
} from '../parsing/wordClasses';
import { WORD_SURNAMES } from '../vocabulary/commonWords';
import { EPONYMS } from '../vocabulary/eponyms';
import { CLINICAL_WORDS } from '../vocabulary/medicalTerms';
import { HONORIFICS, SHORT_NAMES } from '../vocabulary/people';
import type { NameCandidate } from './nameCandidates';

export function hasNameShape({ tokens }: NameCandidate): boolean {
  return tokens.some(isNameShaped);
}

/** A hyphenated compound counts as one word. */
export function isOneWord({ tokens }: NameCandidate): boolean {
  return tokens.slice(1).every(({ gap }) => gap === '-');
}

export function isFullName({ tokens }: NameCandidate): boolean {
  return tokens.filter((token) => !isInitial(token)).length > 1 && tokens.some(isGivenName);
}

/** Matches `p.`, `pí` and `sl.`, whose keys are ambiguous, but not `st. p.`, status post. */
export function followsShortHonorific(token: Token): boolean {
  const { gap, previous } = token;
  if (!previous) return false;
  const text = isUpperCase(token) ? previous.text.toLowerCase() : previous.text;
  if (text === 'p') return gap === '. ' && !previous.gap.includes('.');
  return /^([Ss][l1]\.|(pi|[Pp]í)\.?) $/.test(text + gap);
}

/** Where any word would be capitalized, only an unambiguous given name counts. */
function isSingleWordName(word: Token): boolean {
  if (followsShortHonorific(word) || (word.gap === ' ' && isGivenName(word))) return true;
  return (word.isCellStart || /[.:]/.test(word.gap)) && isUnambiguousGivenName(word);
}

/**
 * Matches a given name, or several capitalized words that no vocabulary lists. A run in upper case
 * must fill its cell.
 */
function isUnexplainedName(name: NameCandidate): boolean {
  const { tokens, first, last } = name;
  if (!first.isCapitalized || hasNonPatientLabel(first)) return false;
  const words = tokens.filter((token) => !SHORT_NAMES.hasWord(token) && !isInitial(token));
  // After a first name, an eponym is a surname like any other.
  const areUnlisted = words.every(
    (word, index) =>
      isUnlistedWord(word) || (index > 0 && !isOneWord(name) && EPONYMS.hasWord(word)),
  );
  if (isFollowedByColon(last) || !areUnlisted || !words.some(isUnknownWord)) return false;
  if (isOneWord(name)) return !isUpperCase(first) && isSingleWordName(first);
  if (last.gap === '^') return true;
  if (words.every(isAbbreviation)) return false;
  const fillsCell = (first.isCellStart || first.gap.includes(':')) && last.next?.gap !== ' ';
  return fillsCell || words.some(isTitleCase);
}

/** Matches a cell such as `HRAŠKOVÁ Svetlana`, whose given name is not in the tables. */
export function isStandaloneName(name: NameCandidate): boolean {
  const { tokens, start, first, last } = name;
  if (tokens.length !== 2 || !start.isCellStart || last.next?.gap === ' ') return false;
  if (isFollowedByColon(last) || tokens.some(CLINICAL_WORDS.hasWord)) return false;
  const hasUpperCaseSurname =
    isUpperCase(first) !== isUpperCase(last) && tokens.every(({ text }) => text.length > 4);
  return hasUpperCaseSurname || hasNameShape(name) || last.next?.identifier === 'address';
}

export function hasHonorific({ titles }: NameCandidate): boolean {
  return titles.some(HONORIFICS.hasWord);
}

export function isPerson(name: NameCandidate): boolean {
  return hasHonorific(name) || isFullName(name) || isUnexplainedName(name);
}

/** Matches several words that start an item and all suit a name, whatever surrounds them. */
export function isPlausibleFullName({ start, tokens }: NameCandidate): boolean {
  const words = tokens.filter((token) => token.isCapitalized && !isInitial(token));
  const nameWords = words.filter(
    (word) => isUnknownWord(word) && (!isAbbreviation(word) || isGivenName(word)),
  );
  const partCount = words.filter(({ gap }) => gap !== '-').length;
  const isPlausible = (word: Token): boolean =>
    nameWords.includes(word) || isListedIn(word, EPONYMS, WORD_SURNAMES, SHORT_NAMES);
  return (
    startsItem(start) &&
    partCount > 1 &&
    (nameWords.length > 1 || (nameWords.length > 0 && words.every(isPlausible)))
  );
}

/** Matches `SHERIDAN, Packie`, the form in which a hospital system prints a patient. */
export function hasRegistryFormat(name: NameCandidate): boolean {
  const { first, last, titles } = name;
  if (titles.length > 0 || !isUpperCase(first)) return false;
  if (isTitleCase(last)) return isPlausibleFullName(name);
  const hasShortGivenName = SHORT_NAMES.hasWord(last) && isUnknownWord(first);
  return (
    first.isLineStart &&
    first.next?.gap === ', ' &&
    (hasShortGivenName || isPlausibleFullName(name))
  );
}
