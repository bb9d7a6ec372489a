import { listProcedures } from '@shared/catalog';
import { createLazyGetter } from '@shared/lazy';
import { startsField } from '../parsing/fields';
import { findAdjacentIdentifier } from '../parsing/neighbors';
import { isFollowedByColon, isUpperCase, takeTokens, type Token } from '../parsing/tokens';
import { CLINICAL_WORDS, COMMON_WORDS } from '../vocabulary/commonWords';
import {
  ACTIVITY_VERBS,
  COURTESY_TITLES,
  HONORIFICS,
  MEDICAL_TITLES,
  NAME_PARTICLES,
  NAMING_PHRASES,
  PATIENT_WORDS,
  STAFF_QUALIFICATIONS,
  STAFF_ROLES,
  STAFF_VERBS,
  SURNAME_SHAPES,
} from '../vocabulary/people';
import { isGivenName, isUnambiguousGivenName } from './inflection';

const MAX_NAME_TOKEN_COUNT = 6;
const MAX_TITLE_COUNT = 4;

const NON_NAME_VOCABULARIES = [
  ACTIVITY_VERBS,
  COMMON_WORDS,
  PATIENT_WORDS,
  STAFF_QUALIFICATIONS,
  STAFF_ROLES,
  STAFF_VERBS,
];

const getProcedureAbbreviations = createLazyGetter(
  () => new Set(listProcedures().flatMap(({ abbreviations }) => abbreviations)),
);

/** A run of words that could be a person's name. */
export interface NameCandidate {
  tokens: Token[];
  first: Token;
  last: Token;
  /** The titles before `first`, nearest first. */
  titles: Token[];
  /** The first title, or `first` when there is none. */
  start: Token;
}

export function isTitle(token: Token): boolean {
  const isSurname =
    token.field?.kind === 'name' && token.next?.isCellStart && token.text.length > 4;
  const isTumorStage = token.key === 'mx' && /^[cp]?N[x0-3]$/i.test(token.previous?.text ?? '');
  if (isSurname || isTumorStage) return false;
  return COURTESY_TITLES.hasWord(token) || MEDICAL_TITLES.hasWord(token);
}

export function isInitial({ text, isCapitalized }: Token): boolean {
  return text.length === 1 && isCapitalized;
}

function isFreeWord(token: Token): boolean {
  const isLabel = token.label && (token.label.kind !== 'other' || startsField(token));
  const isValue = token.field?.kind === 'name' && !startsField(token) && token.isCapitalized;
  return token.type === 'word' && !token.identifier && (!isLabel || isValue) && !isTitle(token);
}

function isVocabularyWord(token: Token): boolean {
  return NON_NAME_VOCABULARIES.some((vocabulary) => vocabulary.hasWord(token));
}

/** Between a given name and an identifier, any word is a surname: `Ján Lekár, 550312/6148`. */
function isEnclosedSurname(token: Token): boolean {
  return (
    token.isCapitalized &&
    token.gap === ' ' &&
    isGivenName(token.previous) &&
    findAdjacentIdentifier(token, 'next', 0) !== undefined
  );
}

/** Matches the last word of `Brezinová TEP`. */
function isProcedureAfterSurname(token: Token): boolean {
  const { gap, previous, text } = token;
  const followsSurname = gap === ' ' && previous?.isCapitalized === true && !isGivenName(previous);
  return followsSurname && isUpperCase(token) && getProcedureAbbreviations().has(text);
}

function isNameWord(token: Token): boolean {
  if (!isFreeWord(token)) return false;
  if (isEnclosedSurname(token)) return true;
  if (isProcedureAfterSurname(token)) return false;
  if (isInitial(token)) return token.next?.gap.startsWith('.') === true || !isVocabularyWord(token);
  if (NAME_PARTICLES.hasWord(token) && token.next?.isCapitalized) return true;
  return token.isCapitalized && !isVocabularyWord(token);
}

/** A comma or a column gap is part of a name only after the surname: `NOVÁK, Ján`. */
function continuesName(token: Token, index: number): boolean {
  const { gap, previous } = token;
  if (index === 0 || /^[ \u00a0'’-]$/.test(gap)) return true;
  if (!previous) return false;
  if (isInitial(previous)) return /^\. ?$/.test(gap);
  if (gap === '\n') return index === 1 && isGivenName(previous) && !previous.field;
  const followsSurname = index === 1 || previous.gap === '-' || isUpperCase(previous);
  if (!followsSurname) return false;
  if (/^, ?$/.test(gap)) {
    const startsValue = previous.isCellStart || previous.gap.includes(':');
    return (
      startsValue || isGivenName(token) || isUpperCase(previous) || token.next?.isCellStart === true
    );
  }
  return index === 1 && /^[ \t|]+$/.test(gap) && isGivenName(token) && !token.field;
}

function readCapitalizedName(first: Token): Token[] {
  return takeTokens(
    first,
    MAX_NAME_TOKEN_COUNT,
    (token, index) =>
      continuesName(token, index) && isNameWord(token) && (index < 2 || !isFollowedByColon(token)),
  );
}

/** After `Name:` a short value is a name even in lower case or when it is also a common word. */
function readShortValue(first: Token): Token[] {
  const words = takeTokens(
    first,
    4,
    (token, index) => isFreeWord(token) && continuesName(token, index) && !isFollowedByColon(token),
  );
  const isName = words.every(
    (word, index) => (index < 2 && word.isCapitalized) || !isVocabularyWord(word),
  );
  return words.length <= 3 && isName && !words.every(isVocabularyWord) ? words : [];
}

/** Without capital letters, only an introduction, a given name or a typical ending shows a name. */
function readLowerCaseName(first: Token, titles: Token[]): Token[] {
  const isAnnounced = titles.length > 0 || NAMING_PHRASES.hasPhraseEndingAt(first.previous);
  const followsPatientWord = PATIENT_WORDS.hasWord(first.previous);
  if (!isAnnounced && !followsPatientWord && !isGivenName(first)) return [];
  const words = takeTokens(
    first,
    2,
    (token, index) =>
      (token.gap === ' ' || (index === 0 && !isAnnounced)) &&
      token.text.length > 2 &&
      isFreeWord(token) &&
      !isVocabularyWord(token) &&
      (isGivenName(token) || !CLINICAL_WORDS.hasWord(token)),
  );
  if (!isAnnounced && !followsPatientWord) {
    return isUnambiguousGivenName(first) || SURNAME_SHAPES.hasWord(words[1]) ? words : [];
  }
  if (words.some(isGivenName)) return words;
  return isAnnounced || SURNAME_SHAPES.hasWord(first) ? words.slice(0, 1) : [];
}

function readTitles(first: Token): Token[] {
  return takeTokens(
    first.previous,
    MAX_TITLE_COUNT,
    (token) => {
      const gap = token.next?.gap ?? '';
      const endsSentence = gap.includes('.') && HONORIFICS.hasWord(token) && token.text.length > 3;
      return /^[.,]?\s?$/.test(gap) && !endsSentence && isTitle(token);
    },
    'previous',
  );
}

function readCandidate(first: Token): NameCandidate | undefined {
  const titles = readTitles(first);
  const start = titles.at(-1) ?? first;
  const name = first.isCapitalized ? readCapitalizedName(first) : readLowerCaseName(first, titles);
  const isFormValue = start.field?.kind === 'name' && start.gap.includes(':');
  const value = isFormValue ? readShortValue(first) : [];
  const tokens = value.length > name.length ? value : name;
  const last = tokens.at(-1);
  return last && { tokens, first, last, titles, start };
}

export function findNameCandidates(tokens: Token[]): NameCandidate[] {
  const candidates: NameCandidate[] = [];
  let token = tokens[0];
  while (token) {
    const candidate = token.type === 'word' ? readCandidate(token) : undefined;
    if (candidate) candidates.push(candidate);
    token = (candidate?.last ?? token).next;
  }
  return candidates;
}
