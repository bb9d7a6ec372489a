import { findMentions } from '../names/mentions';
import { findNameCandidates } from '../names/nameCandidates';
import { markNameParts } from '../names/nameParts';
import { assignNameRoles } from '../names/nameRoles';
import { findNamesBesideTerms } from '../names/namesBesideTerms';
import { hasNonPatientLabel } from '../parsing/fields';
import { isLowerCase, isUnredacted, markTokens, type Token } from '../parsing/tokens';
import { isAbbreviation, isUnknownWord } from '../parsing/wordClasses';
import { PLACEHOLDERS } from '../placeholders';
import { STREET_SUFFIXES } from '../vocabulary/addresses';
import { ORDINARY_AFFIXES } from '../vocabulary/ordinaryWords';
import { SURNAME_SHAPES } from '../vocabulary/people';

const MIN_WORD_LENGTH = 3;

/** Matches `C4a` and `NsP`, but not a name with a letter misread as `0`, `1` or `5`. */
const CODE = /[2-46-9]|\d\d|^(?=.{3,4}$).+[\p{Lu}\d]/u;

/** Marks the names that evidence gives to the patient or a relative, and their other mentions. */
export function markNames(tokens: Token[]): void {
  const isPatientFound = tokens.some(({ text }) => text === PLACEHOLDERS.name);
  assignNameRoles(findNameCandidates(tokens), isPatientFound);
  for (const word of findNamesBesideTerms(tokens)) word.nameRole = 'patient';
  const patientTokens = tokens.filter(({ nameRole }) => nameRole === 'patient');
  markTokens(patientTokens, 'name');
  markNameParts(tokens);
  const nameTokens = tokens.filter(({ identifier }) => identifier === 'name');
  markTokens(findMentions(tokens, nameTokens), 'name');
  markNameParts(tokens);
}

/** Marks the other mentions of each unknown word that a name or an address has gained since. */
export function markFurtherMentions(tokens: Token[]): void {
  for (const kind of ['name', 'address'] as const) {
    const properNouns = tokens.filter(
      (token) =>
        token.identifier === kind &&
        token.nameRole !== 'patient' &&
        token.isCapitalized &&
        !STREET_SUFFIXES.hasWord(token) &&
        isUnknownWord({ ...token, identifier: undefined }),
    );
    const mentions = findMentions(tokens, properNouns);
    markTokens(
      mentions.filter((token) => token.isCapitalized && !hasNonPatientLabel(token)),
      kind,
    );
  }
}

function isExplained(token: Token): boolean {
  if (!isUnredacted(token)) return false;
  return isLowerCase(token) || token.nameRole === 'staff' || token.field?.kind === 'clinical';
}

/** Marks each unknown capitalized word that has no role and no explained use in the same text. */
export function markUnexplainedWords(tokens: Token[]): void {
  const knownKeys = new Set(tokens.filter(isExplained).map(({ key }) => key));
  const words = tokens.filter(
    (token) =>
      token.nameRole === 'unexplained' &&
      token.text.length >= MIN_WORD_LENGTH &&
      !knownKeys.has(token.key) &&
      !isAbbreviation(token) &&
      !CODE.test(token.text) &&
      (!ORDINARY_AFFIXES.hasWord(token) || SURNAME_SHAPES.hasWord(token)) &&
      isUnknownWord(token),
  );
  markTokens(words, 'name');
}
