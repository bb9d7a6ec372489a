import { isQuantity } from '../parsing/digits';
import { isGivenName, isUnambiguousGivenName } from '../parsing/inflection';
import { findAdjacentIdentifier } from '../parsing/neighbours';
import {
  endsItem,
  readAdjacentWords,
  readLineContext,
  startsItem,
  startsSentence,
} from '../parsing/phrases';
import {
  hasDigit,
  isFollowedByColon,
  isLowerCase,
  isUpperCase,
  joinTokens,
  takeTokens,
  type Token,
} from '../parsing/tokens';
import { isClinicalWord, isTitle, isUnknownWord } from '../parsing/wordClasses';
import { ARTICLES } from '../vocabulary/commonWords';
import { EPONYMS, EPONYM_NOUNS, EPONYM_PREFIXES, INSTITUTIONS } from '../vocabulary/eponyms';
import { isMedicalTerm } from '../vocabulary/medicalTerms';
import { ORDINARY_WORDS } from '../vocabulary/ordinaryWords';
import { AUXILIARY_WORDS, PATIENT_PREFIXES, PERSONAL_PREDICATES } from '../vocabulary/people';
import type { NameCandidate } from './nameCandidates';
import { hasNameShape } from './nameShapes';

const MAX_PHRASE_DISTANCE = 3;
const DOTTED_LEADER = /^ ?\. ?\./;

/** A suture size, a decimal, a date, a clock time or a number that is joined to its unit. */
const MEASUREMENT = /^(\d+[/-]0|\d+[.,] ?\d|\d+[/-]\w+[/-]\d|[0-2]\d[0-5]\d\b|\d+[a-zA-EG-LN-Z])/;

/** Matches `podľa Lichtensteina`, `Hartmann's procedure` and `Ivor Lewis oesophagectomy`. */
export function isEponymUse(first: Token, last: Token): boolean {
  if (EPONYM_PREFIXES.hasWord(first.previous)) return true;
  const isPossessive = last.next?.key === 's' && /['’]/.test(last.next.gap);
  const noun = isPossessive ? last.next?.next : last.next;
  const hasNoun = noun?.gap === ' ' && EPONYM_NOUNS.hasWord(noun);
  const isClinical = first.field?.kind === 'clinical';
  const isSurnameOnly = first === last || last.gap === '-';
  if (!EPONYMS.hasWord(last)) return hasNoun && (isClinical || (isSurnameOnly && !isPossessive));
  return hasNoun || isClinical || first.gap === '-' || noun?.gap === '-';
}

/** Matches `Nemocnica Jána Reimana` and `John Radcliffe Hospital`. */
export function isInstitutionName({ start, last: { next }, titles }: NameCandidate): boolean {
  if (titles.length > 0) return false;
  return (
    (/^\.? $/.test(start.gap) && INSTITUTIONS.hasWord(start.previous)) ||
    (next?.gap === ' ' && INSTITUTIONS.hasWord(next) && next.label?.kind !== 'id')
  );
}

/** Matches `Eudora Quill` in a diagnosis, but not `Arnold Chiari malformation`. */
function isPersonInClinicalField({ first, last, tokens }: NameCandidate): boolean {
  const [noun] = readAdjacentWords(last, 'next', 1);
  return (
    tokens.length > 1 &&
    tokens.some(isUnambiguousGivenName) &&
    tokens.every((token) => isUnknownWord(token) && token.gap !== '-') &&
    !EPONYM_NOUNS.hasWord(first.previous) &&
    (!noun || AUXILIARY_WORDS.hasWord(noun))
  );
}

export function isClinicalTerm(name: NameCandidate): boolean {
  const { titles, first, tokens } = name;
  if (titles.length > 0) return false;
  if (first.field?.kind === 'clinical') return !isPersonInClinicalField(name);
  return tokens.every((token) => isMedicalTerm(token) && !isUnambiguousGivenName(token));
}

/** Matches the unknown word of `Scarf osteotómia` and of `fixation with a Targon nail`. */
export function isInClinicalPhrase(name: NameCandidate): boolean {
  const { first, last, tokens } = name;
  const modifiesNoun = isLowerCase(last.next) && ORDINARY_WORDS.hasWord(last.next);
  if (tokens.some((token) => isGivenName(token) && isUnknownWord(token)) && !modifiesNoun)
    return false;
  const isAppended = /^( \(|, | [–-] )$/.test(first.gap) && !hasNameShape(name);
  const readWords = isAppended ? readLineContext : readAdjacentWords;
  const precedingWords = readWords(first, 'previous', MAX_PHRASE_DISTANCE);
  if (PATIENT_PREFIXES.hasWord(precedingWords[0])) return false;
  const followingWords = readAdjacentWords(last, 'next', MAX_PHRASE_DISTANCE);
  return (
    [...precedingWords, ...tokens, ...followingWords].some(isClinicalWord) ||
    [first.previous, first.previous?.previous].some(
      (code) => /^[A-Z]\d{2,3}$/.test(code?.text ?? '') && !first.isLineStart,
    )
  );
}

/** Matches a label that no table lists, by the colon, the time or the quantity after it. */
export function isUnknownLabel({ first, last }: NameCandidate): boolean {
  const words = readAdjacentWords(last, 'next', 2).filter(
    (word) => !word.isCapitalized || !word.label,
  );
  if ([last, ...words].some(isFollowedByColon)) return true;
  const { next } = last;
  if (next && first.isLineStart && DOTTED_LEADER.test(next.gap)) return true;
  if (!next || next.isLineStart || !hasDigit(next) || !/^\.? +$/.test(next.gap)) return false;
  return (
    !next.identifier &&
    (isQuantity(next) || MEASUREMENT.test(joinTokens(takeTokens(next, 3, () => true))))
  );
}

/** Matches `Kelly clamps` and `Svorka naložená`, but not `Seun knows`. */
export function isModifier(name: NameCandidate): boolean {
  const { first, last } = name;
  const [word] = readAdjacentWords(last, 'next', 2).filter(({ text }) => text !== 's');
  if (!word || PERSONAL_PREDICATES.hasPhraseStartingAt(word)) return false;
  if (isUpperCase(last)) return isUpperCase(word) && !endsItem(last);
  if (word.isCapitalized) return !endsItem(last) && !isTitle(word);
  if (startsSentence(first) || startsItem(first)) return !hasNameShape(name);
  return ARTICLES.hasWord(first.previous) || ORDINARY_WORDS.hasWord(word);
}

/** Matches `Nefajčiar.`: one word that starts a sentence or a cell and does not look like a name. */
export function isCapitalizedByPosition(name: NameCandidate): boolean {
  const { first, last } = name;
  return (
    first === last &&
    (first.isCellStart || /[.:]/.test(first.gap) || isUpperCase(first)) &&
    !hasNameShape(name) &&
    !PERSONAL_PREDICATES.hasPhraseStartingAt(last.next) &&
    !findAdjacentIdentifier(last, 'next', 0)
  );
}
