import { isGivenName, isUnambiguousGivenName } from '../parsing/inflection';
import { readAdjacentWords, readLineContext } from '../parsing/phrases';
import { isLowerCase, isTitleCase, type Token } from '../parsing/tokens';
import { isListedIn } from '../parsing/vocabulary';
import { isClinicalWord, isUnknownWord } from '../parsing/wordClasses';
import { PLACEHOLDERS } from '../placeholders';
import { FUNCTION_WORDS } from '../vocabulary/commonWords';
import { EPONYMS, EPONYM_PREFIXES, INSTITUTIONS } from '../vocabulary/eponyms';
import { MASCULINE_SURNAME_SHAPES, MEDICAL_TITLES, STAFF_ROLES } from '../vocabulary/people';

const MIN_SURNAME_LENGTH = 4;
const MAX_INSTITUTION_DISTANCE = 5;

/** Separates a procedure or a diagnosis from its patient in a theatre list or a short note. */
const TERM_SEPARATOR = /^(,? | \(| [–-] )$/;

/** Adjectives have these endings too, but not a capital letter in the middle of a phrase. */
const FEMININE_ENDING = /(á|ov(a|e|é|ej|ú|ou)|[cs]k(é|ej|ú|ou))$/;
const FEMININE_SUFFIX = /ov(a|e|ej)$/;

/** Matches `nováková` in any letter case, by its masculine form. */
function isDerivedSurname({ key }: Token): boolean {
  const stem = key.replace(FEMININE_SUFFIX, '');
  return stem !== key && stem.length > MIN_SURNAME_LENGTH && MASCULINE_SURNAME_SHAPES.hasKey(stem);
}

function isFeminineNominative({ isCapitalized, text }: Token): boolean {
  return isCapitalized && /ová$/i.test(text);
}

/** `Weberová` is a woman, whereas `Weberova` and `Weber` are eponyms. */
function isSlavicSurname(word: Token): boolean {
  if (word.text.length < MIN_SURNAME_LENGTH) return false;
  if (isFeminineNominative(word)) return EPONYMS.hasWord(word) || isUnknownWord(word);
  const hasSurnameEnding =
    isTitleCase(word) &&
    (FEMININE_ENDING.test(word.text) || MASCULINE_SURNAME_SHAPES.hasWord(word));
  return (hasSurnameEnding || isDerivedSurname(word)) && isUnknownWord(word);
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

/** Before a noun, most such words are adjectives: `Klinová resekcia`, `Akinova osteotómia`. */
function isSurnameBesideTerm(word: Token, isPatientFound: boolean): boolean {
  const { gap, nameRole, previous } = word;
  // In upper or lower case, only the ending tells a surname from `BIOPSIA PRIEBOJNÍKOVÁ`.
  if (nameRole === 'staff' || (isPatientFound && !isTitleCase(word))) return false;
  if (!isSlavicSurname(word) || isClinicalWord(word)) return false;
  const [nextWord] = readAdjacentWords(word, 'next', 1);
  if (isListedIn(nextWord, STAFF_ROLES, MEDICAL_TITLES) && !nextWord?.label) return false;
  if (nextWord && isClinicalWord(nextWord))
    return !isPatientFound && isFeminineNominative(word) && isDerivedSurname(word);
  const endsPhrase = !nextWord || nextWord.label !== undefined || isUnambiguousGivenName(nextWord);
  const isUnambiguous =
    isDerivedSurname(word) || (gap === ' ' && isTitleCase(word) && isFeminineNominative(word));
  const followsGivenName = gap === ' ' && previous?.isCapitalized && isGivenName(previous);
  return (endsPhrase || isUnambiguous) && followsTerm(followsGivenName ? previous : word);
}

/**
 * Returns the surnames that the role rules take for a part of a clinical phrase, as in
 * `Apendektómia Nováková`. Eponyms are rarely Slovak or Czech, and those follow `podľa` or `sec.`.
 */
export function findSurnamesBesideTerms(tokens: Token[]): Token[] {
  const isPatientFound = tokens.some(
    ({ nameRole, text }) => nameRole === 'patient' || text === PLACEHOLDERS.name,
  );
  const staffKeys = new Set(
    tokens.filter(({ nameRole }) => nameRole === 'staff').map(({ key }) => key),
  );
  return tokens.filter(
    (token) => isSurnameBesideTerm(token, isPatientFound) && !staffKeys.has(token.key),
  );
}
