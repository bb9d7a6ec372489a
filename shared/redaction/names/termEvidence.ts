import { isQuantity } from '../parsing/digits';
import { isUnambiguousGivenName } from '../parsing/inflection';
import { startsField } from '../parsing/labels';
import { isLabelOfNumber } from '../parsing/neighbours';
import {
  endsItem,
  fillsItem,
  readAdjacentWords,
  readLineContext,
  startsItem,
  startsSentence,
} from '../parsing/phrases';
import {
  hasDigit,
  isFollowedByColon,
  isTitleCase,
  isUnredacted,
  isUpperCase,
  joinTokens,
  readTokens,
  takeTokens,
  type Token,
} from '../parsing/tokens';
import {
  isClinicalWord,
  isNameShaped,
  isNonNameWord,
  isTitle,
  isUnknownWord,
} from '../parsing/wordClasses';
import { ARTICLES, FUNCTION_WORDS, WORD_SURNAMES } from '../vocabulary/commonWords';
import {
  EPONYMS,
  EPONYM_NOUNS,
  EPONYM_PREFIXES,
  INSTITUTIONS,
  INSTITUTION_QUALIFIERS,
} from '../vocabulary/eponyms';
import { isMedicalTerm } from '../vocabulary/medicalTerms';
import { ORDINARY_WORDS, RELATIONAL_ADJECTIVES } from '../vocabulary/ordinaryWords';
import { AUXILIARY_WORDS, PATIENT_PREFIXES, PERSONAL_PREDICATES } from '../vocabulary/people';
import type { NameCandidate } from './nameCandidates';
import { hasNameShape } from './nameShapes';

const MAX_PHRASE_DISTANCE = 3;
const MAX_WRAP_DISTANCE = 5;
const POSSESSIVE_ENDING = /(ov[aeoyu]|ovou|ovej|ův)$/i;
const LEGAL_FORM = /^(s\. ?r\. ?o|a\. ?s|n\. ?o|Ltd|LLC)\b/;
const DOTTED_LEADER = /^ ?\. ?\./;

/** A grade, a suture size, a decimal, a date, a clock time or a number that is joined to its unit. */
const MEASUREMENT =
  /^((I{2,3}|IV)[A-Ca-c]?\b|\d+[/-]0|\d\+\d|\d+[.,] ?\d|\d+[/-]\w+[/-]\d|[0-2]\d[0-5]\d\b|\d+[a-zA-EG-LN-Z])/;

/** Matches `podľa Lichtensteina`, `Hartmann's procedure` and `Ivor Lewis oesophagectomy`. */
export function isEponymUse(first: Token, last: Token): boolean {
  if (EPONYM_PREFIXES.hasWord(first.previous)) return true;
  const isPossessive = last.next?.key === 's' && last.next.gap.includes("'");
  const noun = isPossessive ? last.next?.next : last.next;
  const hasNoun = noun?.gap === ' ' && EPONYM_NOUNS.hasWord(noun);
  const isClinical = first.field?.kind === 'clinical';
  const isSurnameOnly = first === last || last.gap === '-';
  if (!EPONYMS.hasWord(last)) return hasNoun && (isClinical || (isSurnameOnly && !isPossessive));
  return hasNoun || isClinical || first.gap === '-' || noun?.gap === '-';
}

/** Matches `Nemocnica Jána Reimana`, `St Aldric's General Hospital` and `Medipark s.r.o.`. */
export function isInstitutionName({ start, last, titles, tokens }: NameCandidate): boolean {
  if (titles.length > 0) return false;
  const suffix = readLineContext(last, 'next', 3);
  const noun = suffix.find((word) => word.text !== 's' && !INSTITUTION_QUALIFIERS.hasWord(word));
  return (
    (/^\.? $/.test(start.gap) && INSTITUTIONS.hasWord(start.previous)) ||
    (tokens.length > 1 && !WORD_SURNAMES.hasWord(start) && INSTITUTIONS.hasWord(start)) ||
    (noun?.gap === ' ' && INSTITUTIONS.hasWord(noun) && !startsField(noun)) ||
    LEGAL_FORM.test(joinTokens(suffix))
  );
}

/** Matches `Eudora Quill` in a diagnosis, but not `Arnold Chiari malformation`. */
function isPersonInClinicalField({ first, last, tokens }: NameCandidate): boolean {
  const [noun] = readAdjacentWords(last, 'next', 1);
  return (
    tokens.length > 1 &&
    (tokens.some(isUnambiguousGivenName) ||
      (first.isLineStart && tokens.every(isTitleCase) && tokens.some(isNameShaped))) &&
    tokens.every((token) => isUnknownWord(token) && token.gap !== '-') &&
    !EPONYM_NOUNS.hasWord(first.previous) &&
    (!noun || AUXILIARY_WORDS.hasWord(noun))
  );
}

export function isClinicalTerm(name: NameCandidate): boolean {
  const { titles, first, tokens } = name;
  if (titles.length > 0) return false;
  if (first.field?.kind === 'clinical') return !isPersonInClinicalField(name);
  if (
    RELATIONAL_ADJECTIVES.hasWord(first) &&
    readAdjacentWords(first, 'next', 1).some(isClinicalWord)
  )
    return true;
  return tokens.every((token) => isMedicalTerm(token) && !isUnambiguousGivenName(token));
}

/** Matches `Herbert screw`, `Fuchsova endotelová dystrofie` and `plastika Karina`. */
function isAttributeOfNoun({ first, last }: NameCandidate): boolean {
  if (first.gap === ' ' && EPONYM_NOUNS.hasWord(first.previous)) return true;
  const words = readAdjacentWords(last, 'next', 2);
  const [word] = words;
  if (!word) return false;
  const isPossessive = POSSESSIVE_ENDING.test(last.text) && !FUNCTION_WORDS.hasWord(word);
  if (isPossessive && words.some(isClinicalWord)) return true;
  return ORDINARY_WORDS.hasWord(word) || (isClinicalWord(word) && !isNonNameWord(word));
}

function followsDiagnosisCode(first: Token): boolean {
  return readLineContext(first, 'previous', 2).some(({ text }) => /^[A-Z]\d{2,3}$/.test(text));
}

/** Matches the unknown word of `Scarf osteotómia` and of `tracheostómia (Ciaglia)`. */
export function isInClinicalPhrase(name: NameCandidate): boolean {
  const { first, last, tokens } = name;
  if (tokens.some((token) => isNameShaped(token) && isUnknownWord(token)))
    return isAttributeOfNoun(name);
  const readWords = /^( \(|, | [–-] )$/.test(first.gap) ? readLineContext : readAdjacentWords;
  const precedingWords = readWords(first, 'previous', MAX_PHRASE_DISTANCE);
  if (PATIENT_PREFIXES.hasWord(precedingWords[0])) return false;
  const followingWords = readAdjacentWords(last, 'next', MAX_PHRASE_DISTANCE);
  return (
    [...precedingWords, ...tokens, ...followingWords].some(isClinicalWord) ||
    followsDiagnosisCode(first)
  );
}

/** Matches a word on the wrapped line of a procedure or a diagnosis. */
export function continuesClinicalField(name: NameCandidate): boolean {
  const precedingTokens = takeTokens(
    name.first.previous,
    MAX_WRAP_DISTANCE,
    (token) => isUnredacted(token) && !isFollowedByColon(token),
    'previous',
  );
  return !hasNameShape(name) && precedingTokens.some(({ field }) => field?.kind === 'clinical');
}

/** Matches a label that no table lists, by the colon, the time or the quantity after it. */
export function isUnknownLabel({ first, last }: NameCandidate): boolean {
  const words = readAdjacentWords(last, 'next', 2).filter(
    (word) => !word.isCapitalized || !word.label,
  );
  if ([last, ...words].some(isFollowedByColon) || isLabelOfNumber(last)) return true;
  const { next } = last;
  if (next && first.isLineStart && DOTTED_LEADER.test(next.gap)) return true;
  if (!next || next.isLineStart || next.identifier || !/^\.? +$/.test(next.gap)) return false;
  return (hasDigit(next) && isQuantity(next)) || MEASUREMENT.test(joinTokens(readTokens(next, 3)));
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

/** Matches `Nefajčiar.` at the start of a sentence or a cell, and words of a text in upper case. */
export function isCapitalizedByPosition(name: NameCandidate): boolean {
  const { first, last, tokens } = name;
  const isInUpperCaseText =
    tokens.every(isUpperCase) &&
    [first.previous, last.next].some((word) => word && isUpperCase(word) && isUnredacted(word));
  const followsWord = first.previous?.type === 'word' && /^(,? | \()$/.test(first.gap);
  const isProbableName = isInUpperCaseText
    ? tokens.some(isUnambiguousGivenName) || (hasNameShape(name) && fillsItem(first, last))
    : hasNameShape(name);
  return (
    (isInUpperCaseText || (first === last && (!followsWord || isUpperCase(first)))) &&
    !isProbableName &&
    !PERSONAL_PREDICATES.hasPhraseStartingAt(last.next) &&
    last.next?.identifier === undefined
  );
}
