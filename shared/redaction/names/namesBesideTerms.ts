import { isGivenName, isUnambiguousGivenName } from '../parsing/inflection';
import { readAdjacentWords, readLineContext } from '../parsing/phrases';
import {
  isFollowedByColon,
  isLowerCase,
  isTitleCase,
  isUpperCase,
  type Token,
} from '../parsing/tokens';
import { isListedIn } from '../parsing/vocabulary';
import { isClinicalWord, isUnknownWord } from '../parsing/wordClasses';
import { PLACEHOLDERS } from '../placeholders';
import { FUNCTION_WORDS } from '../vocabulary/commonWords';
import { EPONYMS, EPONYM_PREFIXES, INSTITUTIONS } from '../vocabulary/eponyms';
import { NUMBER_WORDS } from '../vocabulary/numbers';
import { ORDINARY_AFFIXES, RELATIONAL_ADJECTIVES } from '../vocabulary/ordinaryWords';
import {
  FIRST_PERSON_AUXILIARIES,
  MASCULINE_SURNAME_SHAPES,
  MEDICAL_TITLES,
  STAFF_ROLES,
} from '../vocabulary/people';

const MIN_SURNAME_LENGTH = 4;
const MAX_INSTITUTION_DISTANCE = 5;

/** Separates a procedure or a diagnosis from its patient in a theatre list or a short note. */
const TERM_SEPARATOR = /^(,? | \(| [–-] )$/;

/** Adjectives have these endings too, but not a capital letter in the middle of a phrase. */
const FEMININE_ENDING = /(á|ov(a|e|é|ej|ú|ou)|[cs]k(é|ej|ú|ou))$/;
const FEMININE_SUFFIX = /ov(a|e|ej)$/;

/** The object of a procedure is a noun in the genitive, which has none of these endings. */
const NON_GENITIVE_ENDING = /(ov(á|é|ej|i)|[nšč]ko|[áa][čř])$/;

/** Matches a noun and its adjective in the genitive: `kosti stehnovej`, `ušních trubiček`. */
const GENITIVE_PHRASE = /[^i][iy] \p{Ll}+ov(é|ej)$|[íý]ch \p{Ll}/u;

/** Excludes an acronym or a grade, and a product's name in the genitive: `ACoA`, `Diprophosu`. */
const NOMINATIVE_PROPER_NOUN = /^\p{Lu}\p{Ll}{3,}(?<!u)$/u;

/** Matches `nováková` in any letter case, by its masculine form. */
function isDerivedSurname({ key }: Token): boolean {
  const stem = key.replace(FEMININE_SUFFIX, '');
  return stem !== key && stem.length > MIN_SURNAME_LENGTH && MASCULINE_SURNAME_SHAPES.hasKey(stem);
}

function isFeminineNominative({ isCapitalized, text }: Token): boolean {
  return isCapitalized && /ová$/i.test(text);
}

function hasSurnameEnding(word: Token): boolean {
  if (isUpperCase(word)) return false;
  if (MASCULINE_SURNAME_SHAPES.hasWord(word)) return true;
  if (word.isCapitalized) return FEMININE_ENDING.test(word.text);
  return (
    NON_GENITIVE_ENDING.test(word.text) &&
    !isListedIn(word, RELATIONAL_ADJECTIVES, ORDINARY_AFFIXES)
  );
}

function endsGenitivePhrase({ previous, text }: Token): boolean {
  return previous !== undefined && GENITIVE_PHRASE.test(`${previous.text} ${text}`);
}

/** `Weberová` is a woman, whereas `Weberova` and `Weber` are eponyms. */
function isSlavicSurname(word: Token): boolean {
  if (word.text.length < MIN_SURNAME_LENGTH) return false;
  if (isFeminineNominative(word)) return EPONYMS.hasWord(word) || isUnknownWord(word);
  const hasSurnameForm = hasSurnameEnding(word) && !endsGenitivePhrase(word);
  return (hasSurnameForm || isDerivedSurname(word)) && isUnknownWord(word);
}

/** A department or an institute is named after its town: `Ústav pľúcnych chorôb Vyšná Poľana`. */
function followsTerm(start: Token): boolean {
  const { gap, previous } = start;
  if (!previous || !TERM_SEPARATOR.test(gap)) return false;
  if (isListedIn(previous, FUNCTION_WORDS, EPONYM_PREFIXES)) return false;
  const endsTerm =
    isClinicalWord(previous) || (previous.field?.kind === 'clinical' && isLowerCase(previous));
  return (
    endsTerm &&
    !readLineContext(start, 'previous', MAX_INSTITUTION_DISTANCE).some(INSTITUTIONS.hasWord)
  );
}

/** Returns the given name of `jozef zboja` or of `zboja jozef`. */
function readGivenNames(surname: Token): Token[] {
  const neighbours = [
    ...readAdjacentWords(surname, 'previous', 1),
    ...readAdjacentWords(surname, 'next', 1),
  ];
  return neighbours.filter(isUnambiguousGivenName);
}

/** In a form's procedure or diagnosis, an unknown proper noun is more often a product's name. */
function isUnlabelledProperNoun(word: Token): boolean {
  const { field, gap, previous } = word;
  const continuesName = previous?.gap === ' ' && isTitleCase(previous);
  if (gap !== ' ' || continuesName || (field && isFollowedByColon(field.last))) return false;
  return (
    (NOMINATIVE_PROPER_NOUN.test(word.text) || readGivenNames(word).length > 0) &&
    isUnknownWord(word)
  );
}

/** Matches `Zbojová operovala`, but not `Zbojová operovala som`, whose subject is the speaker. */
function precedesDuty(word: Token): boolean {
  const [duty, auxiliary] = readAdjacentWords(word, 'next', 2);
  return (
    isListedIn(duty, STAFF_ROLES, MEDICAL_TITLES) &&
    !duty?.label &&
    !FIRST_PERSON_AUXILIARIES.hasWord(auxiliary)
  );
}

function endsPhrase(word: Token, nextWord: Token | undefined): boolean {
  if (!nextWord || nextWord.label || isUnambiguousGivenName(nextWord)) return true;
  return word.gap === ' ' && isListedIn(nextWord, FUNCTION_WORDS, NUMBER_WORDS, STAFF_ROLES);
}

/** Returns the given name before `surname`, or else `surname`. */
function findNameStart(surname: Token): Token {
  const { gap, previous } = surname;
  if (gap !== ' ' || !previous) return surname;
  const isName = previous.isCapitalized ? isGivenName(previous) : isUnambiguousGivenName(previous);
  return isName ? previous : surname;
}

/** Before a noun, most such words are adjectives: `Klinová resekcia`, `Akinova osteotómia`. */
function isSurnameBesideTerm(word: Token, isPatientFound: boolean): boolean {
  const { gap, nameRole } = word;
  // In upper or lower case, only the ending tells a surname from `BIOPSIA PRIEBOJNÍKOVÁ`.
  if (nameRole === 'staff' || (isPatientFound && !isTitleCase(word))) return false;
  const isSurname = isSlavicSurname(word) || (!isPatientFound && isUnlabelledProperNoun(word));
  if (!isSurname || isClinicalWord(word) || precedesDuty(word)) return false;
  const [nextWord] = readAdjacentWords(word, 'next', 1);
  if (nextWord && isClinicalWord(nextWord))
    return (
      !isPatientFound &&
      isFeminineNominative(word) &&
      isDerivedSurname(word) &&
      !RELATIONAL_ADJECTIVES.hasWord(word)
    );
  const isUnambiguous =
    isDerivedSurname(word) || (gap === ' ' && isTitleCase(word) && isFeminineNominative(word));
  return (endsPhrase(word, nextWord) || isUnambiguous) && followsTerm(findNameStart(word));
}

/**
 * Returns the names that the role rules take for a part of a clinical phrase, as in
 * `Apendektómia Nováková`. Eponyms are rarely Slovak or Czech, and those follow `podľa` or `sec.`.
 */
export function findNamesBesideTerms(tokens: Token[]): Token[] {
  const isPatientFound = tokens.some(
    ({ nameRole, text }) => nameRole === 'patient' || text === PLACEHOLDERS.name,
  );
  const staffKeys = new Set(
    tokens.filter(({ nameRole }) => nameRole === 'staff').map(({ key }) => key),
  );
  return tokens
    .filter((token) => isSurnameBesideTerm(token, isPatientFound) && !staffKeys.has(token.key))
    .flatMap((surname) => [surname, ...readGivenNames(surname)]);
}
