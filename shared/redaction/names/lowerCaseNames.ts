import { isGivenName, isUnambiguousGivenName } from '../parsing/inflection';
import { takeTokens, type Token } from '../parsing/tokens';
import {
  isNonNameWord,
  isPossibleProperNoun,
  isUnassignedWord,
  isUnknownWord,
} from '../parsing/wordClasses';
import { CLINICAL_WORDS } from '../vocabulary/medicalTerms';
import { NUMBER_WORDS } from '../vocabulary/numbers';
import { ORDINARY_AFFIXES } from '../vocabulary/ordinaryWords';
import {
  DATIVE_SURNAMES,
  NAME_PARTICLES,
  NAMING_PHRASES,
  PATIENT_WORDS,
  SURNAME_SHAPES,
} from '../vocabulary/people';

const MAX_WORD_COUNT = 4;
const MIN_UNKNOWN_WORD_LENGTH = 4;

/** Slovak and Czech adjectives and past tenses: `tržná`, `vybral`. */
const INFLECTIONAL_SUFFIX = /(n[áéýú]|ou|ho|[áíýú]m|[eí]me|[aeiě]l[aio]?|[dkstz]o?l)$/;

export function isPossibleLowerCaseName(token: Token): boolean {
  const { text } = token;
  return (
    text.length >= MIN_UNKNOWN_WORD_LENGTH &&
    !INFLECTIONAL_SUFFIX.test(text) &&
    !ORDINARY_AFFIXES.hasWord(token) &&
    isUnknownWord(token)
  );
}

/** A name has two words unless it has a particle, and only a given name follows a surname. */
function continuesName(token: Token, index: number, isCaseless: boolean): boolean {
  const { previous } = token;
  if (token.gap !== ' ') return token.gap === '-';
  if (NAME_PARTICLES.hasWord(token) || NAME_PARTICLES.hasWord(previous)) return true;
  if (index > 1) return false;
  if (isGivenName(token) || isGivenName(previous)) return true;
  return isCaseless && !SURNAME_SHAPES.hasWord(previous) && isPossibleLowerCaseName(token);
}

function readWords(first: Token, isCaseless: boolean): Token[] {
  return takeTokens(
    first,
    MAX_WORD_COUNT,
    (token, index) =>
      (token.text.length > 2 || NAME_PARTICLES.hasWord(token)) &&
      isUnassignedWord(token) &&
      !isNonNameWord(token) &&
      (isGivenName(token) || !CLINICAL_WORDS.hasWord(token)) &&
      (index === 0 || continuesName(token, index, isCaseless)),
  );
}

/** Matches the start of an age, or the label of a number or a date of birth. */
function startsPersonalDetail(token: Token | undefined): boolean {
  const kind = token?.label?.kind;
  return (
    kind === 'id' || kind === 'birthDate' || token?.type === 'number' || NUMBER_WORDS.hasWord(token)
  );
}

/**
 * Reads a name that starts in lower case. It needs an introduction, a given name or a typical
 * ending. When `isCaseless`, unknown words also count where a patient's name would stand.
 */
export function readLowerCaseName(first: Token, hasTitle: boolean, isCaseless: boolean): Token[] {
  if (hasTitle || NAMING_PHRASES.hasPhraseEndingAt(first.previous)) {
    return first.gap === ' ' || (isCaseless && hasTitle && first.gap === '. ')
      ? readWords(first, isCaseless)
      : [];
  }
  const followsPatientWord = PATIENT_WORDS.hasWord(first.previous);
  if (!isCaseless && !followsPatientWord && !isGivenName(first)) return [];
  const words = readWords(first, isCaseless);
  if (words.length === 0) return [];
  const hasGivenName = followsPatientWord
    ? words.some(isGivenName)
    : isUnambiguousGivenName(first) || (isGivenName(first) && SURNAME_SHAPES.hasWord(words[1]));
  if (hasGivenName) return words;
  const isInNamePosition =
    (followsPatientWord && (words.length > 1 || SURNAME_SHAPES.hasWord(first))) ||
    DATIVE_SURNAMES.hasWord(first) ||
    (SURNAME_SHAPES.hasWord(first) && words.some(isUnambiguousGivenName)) ||
    ((followsPatientWord || words.length > 1) && startsPersonalDetail(words.at(-1)?.next));
  const isName = SURNAME_SHAPES.hasWord(first)
    ? isPossibleProperNoun(first)
    : isPossibleLowerCaseName(first);
  return isCaseless && isInNamePosition && isName ? words : [];
}
