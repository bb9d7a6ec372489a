import { isGivenName, isUnambiguousGivenName } from '../parsing/inflection';
import { isCaselessText } from '../parsing/letterCase';
import { endsValue, findAdjacentIdentifier, precedesBirthData } from '../parsing/neighbours';
import { endsItem, startsItem } from '../parsing/phrases';
import {
  isFollowedByColon,
  isLowerCase,
  isTitleCase,
  isUpperCase,
  takeTokens,
  type Token,
} from '../parsing/tokens';
import { isListedIn } from '../parsing/vocabulary';
import {
  isAbbreviation,
  isInitial,
  isNonNameWord,
  isPossibleProperNoun,
  isTitle,
  isUnassignedWord,
  isUnknownWord,
  startsQualification,
} from '../parsing/wordClasses';
import { EMPTY_VALUES } from '../vocabulary/commonWords';
import { isProcedureAbbreviation } from '../vocabulary/medicalTerms';
import {
  COURTESY_TITLES,
  HONORIFICS,
  NAME_PARTICLES,
  PATIENT_WORDS,
  SHORT_NAMES,
  STAFF_LABEL_TITLES,
} from '../vocabulary/people';
import { readLowerCaseName } from './lowerCaseNames';
import { followsShortHonorific } from './nameShapes';

const MAX_NAME_TOKEN_COUNT = 8;
const MAX_SHORT_VALUE_TOKEN_COUNT = 4;
const MAX_TITLE_COUNT = 4;

/** Matches the gaps of `Oddie / Tobias` and `Tobias "Toby" Oddie`. */
const NAME_PART_SEPARATOR = /^( ?\/ ?| ["„“']|["“”'] )$/;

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

/** Any word is a surname in `Mrs Child`, `Shah-Rana` and `Ján Lekár, 550312/6148`. */
function isInSurnamePosition(token: Token): boolean {
  const { gap, isCapitalized, previous } = token;
  if (!isCapitalized || !previous) return false;
  if (gap === '-') return isTitleCase(token) && isTitleCase(previous) && isUnknownWord(previous);
  if (
    isTitleCase(token) &&
    !PATIENT_WORDS.hasWord(token) &&
    (followsShortHonorific(token) || readTitles(token).some(HONORIFICS.hasWord))
  )
    return !token.isLineStart;
  return (
    gap === ' ' && isGivenName(previous) && findAdjacentIdentifier(token, 'next', 0) !== undefined
  );
}

/** Matches the last word of `Brezinová TEP`. */
function isProcedureAfterSurname(token: Token): boolean {
  const { gap, previous } = token;
  const followsSurname = gap === ' ' && previous?.isCapitalized === true && !isGivenName(previous);
  return followsSurname && isUpperCase(token) && isProcedureAbbreviation(token);
}

/** Matches `Do` and `An` in `Do Bao An`, and the last word of `VANG, MAI`. */
function isShortName(token: Token): boolean {
  if (!token.isCapitalized || !SHORT_NAMES.hasWord(token)) return false;
  const { field, gap, previous } = token;
  const followsSurname = gap === ', ' && previous?.isLineStart && isUnknownWord(previous);
  if (field?.kind === 'name' || followsSurname) return true;
  const neighbour = gap === ' ' ? previous : token.next;
  return !isUpperCase(token) && gap !== '/' && neighbour?.isCapitalized === true;
}

/** In the value of a name label, any short word between capitalized ones is a particle. */
function isParticle(token: Token): boolean {
  const { field, identifier, next, previous, text } = token;
  if (identifier || !next?.isCapitalized) return false;
  const isInFormValue = field?.kind === 'name' && isFollowedByColon(field.last);
  const isEnclosed = previous?.isCapitalized === true && isPossibleProperNoun(next);
  return (
    NAME_PARTICLES.hasWord(token) || (isInFormValue && isEnclosed && /^[a-z]{1,3}$/.test(text))
  );
}

/** Matches `jun` in `Min-jun Park`. */
function isHyphenatedSyllable({ gap, next, text }: Token): boolean {
  return gap === '-' && text.length <= 4 && next?.gap === ' ' && next.isCapitalized;
}

function isNameWord(token: Token): boolean {
  if (isParticle(token)) return true;
  if (!isUnassignedWord(token)) return false;
  if (isInSurnamePosition(token) || isShortName(token)) return true;
  if (isProcedureAfterSurname(token)) return false;
  if (token.gap === ', ' && startsQualification(token)) return false;
  if (isInitial(token)) return token.next?.gap.startsWith('.') === true || !isNonNameWord(token);
  return (token.isCapitalized || isHyphenatedSyllable(token)) && !isNonNameWord(token);
}

/** A narrow label or column breaks a name between the given name and the surname. */
function isWrappedName(previous: Token, token: Token): boolean {
  if ((!previous.field || previous.field.kind === 'staff') && isGivenName(previous))
    return !isFollowedByColon(token);
  if (
    !previous.field &&
    token.next?.gap === ', ' &&
    isUnknownWord(token) &&
    isUnknownWord(previous)
  )
    return isTitleCase(token) && isLowerCase(token.next);
  if (!endsValue(token) || isFollowedByColon(token) || !isPossibleProperNoun(token)) return false;
  return previous.field
    ? previous.field.kind === 'name'
    : previous.isLineStart && isGivenName(token);
}

/** A comma or a column gap is part of a name only after the surname: `NOVÁK, Ján`. */
function continuesName(token: Token, index: number): boolean {
  const { gap, previous } = token;
  if (index === 0 || /^[ '^_-]$/.test(gap)) return true;
  if (!previous) return false;
  if (token.field?.kind === 'name' && NAME_PART_SEPARATOR.test(gap))
    return isPossibleProperNoun(token) && !isAbbreviation(token) && !isFollowedByColon(token);
  if (isInitial(previous)) return /^\. ?$/.test(gap);
  if (gap === '\n') {
    const lacksSurname =
      index === 1 ||
      (previous.field !== undefined && findAdjacentIdentifier(token, 'next', 0) !== undefined);
    return (
      (lacksSurname && isWrappedName(previous, token)) ||
      (isLowerCase(previous) && isParticle(previous))
    );
  }
  const hasParticle = index === 2 && isListedIn(previous.previous, SHORT_NAMES, NAME_PARTICLES);
  const followsSurname =
    index === 1 || hasParticle || previous.gap === '-' || isUpperCase(previous);
  if (!followsSurname) return false;
  if (/^, ?$/.test(gap)) {
    return (
      previous.isCellStart ||
      previous.gap.includes(':') ||
      isGivenName(token) ||
      isUpperCase(previous) ||
      token.next?.isCellStart === true
    );
  }
  return index === 1 && /^[ \t|;]+$/.test(gap) && isGivenName(token) && !token.field;
}

function readCapitalizedName(first: Token): Token[] {
  const words = takeTokens(
    first,
    MAX_NAME_TOKEN_COUNT,
    (token, index) =>
      continuesName(token, index) && isNameWord(token) && (index < 2 || !isFollowedByColon(token)),
  );
  // Merged columns join a colleague's name to the patient's: `MUDr. Hájek Blažková Ivana, nar. …`.
  const isMerged =
    first.field?.kind === 'staff' && words.length > 2 && words.slice(-1).some(precedesBirthData);
  return isMerged ? words.slice(0, -2) : words;
}

/** After `Name:` a short value is a name even in lower case, split by OCR or made of common words. */
function readShortValue(first: Token): Token[] {
  const words = takeTokens(
    first,
    MAX_SHORT_VALUE_TOKEN_COUNT + 1,
    (token, index) =>
      isUnassignedWord(token) && continuesName(token, index) && !isFollowedByColon(token),
  );
  const isName = words.every(
    (word, index) =>
      (index < 2 && word.isCapitalized) || word.text.length < 3 || !isNonNameWord(word),
  );
  const isSurname =
    words.length === 1 && first.isCapitalized && endsItem(first) && !EMPTY_VALUES.hasWord(first);
  const hasNameWord =
    isSurname ||
    words.some(
      (word) =>
        !isNonNameWord(word) && (word.isCapitalized || isUnknownWord(word) || words.length < 3),
    );
  return words.length <= MAX_SHORT_VALUE_TOKEN_COUNT && isName && hasNameWord ? words : [];
}

/** Two capitalized words before a birth number are a name, whatever they mean: `Doktor Kevin`. */
function readStickerName(first: Token): Token[] {
  const { isCapitalized, label, next } = first;
  if (!isCapitalized || next?.gap !== ' ' || !isUnambiguousGivenName(next)) return [];
  const isIntroduction =
    label?.kind === 'name' || isListedIn(first, PATIENT_WORDS, COURTESY_TITLES);
  return !isIntroduction && startsItem(first) && precedesBirthData(next) ? [first, next] : [];
}

function readTitles(first: Token): Token[] {
  return takeTokens(
    first.previous,
    MAX_TITLE_COUNT,
    (token) => {
      const gap = token.next?.gap ?? '';
      const endsSentence = gap.includes('.') && HONORIFICS.hasWord(token) && token.text.length > 3;
      // A role at the end of the line above is a label or a signature: `Named nurse`.
      const isRole =
        gap === '\n' && (STAFF_LABEL_TITLES.hasWord(token) || COURTESY_TITLES.hasWord(token.next));
      return /^[.,]?\s?$/.test(gap) && !endsSentence && !isRole && isTitle(token);
    },
    'previous',
  );
}

function readCandidate(first: Token, isCaseless: boolean): NameCandidate | undefined {
  const titles = readTitles(first);
  const start = titles.at(-1) ?? first;
  const name = first.isCapitalized
    ? readCapitalizedName(first)
    : readLowerCaseName(first, titles.length > 0, isCaseless);
  const isFormValue = start.field?.kind === 'name' && start.gap.includes(':');
  const value = isFormValue ? readShortValue(first) : readStickerName(first);
  const tokens = value.length > name.length ? value : name;
  const last = tokens.at(-1);
  return last && { tokens, first, last, titles, start };
}

export function findNameCandidates(tokens: Token[]): NameCandidate[] {
  const isCaseless = isCaselessText(tokens);
  const candidates: NameCandidate[] = [];
  let token = tokens[0];
  while (token) {
    const candidate = token.type === 'word' ? readCandidate(token, isCaseless) : undefined;
    if (candidate) candidates.push(candidate);
    token = (candidate?.last ?? token).next;
  }
  return candidates;
}
