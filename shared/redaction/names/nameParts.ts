import { hasNonPatientLabel } from '../parsing/fields';
import { isGivenName } from '../parsing/inflection';
import { findAdjacentIdentifier } from '../parsing/neighbours';
import { endsItem, fillsItem, startsItem } from '../parsing/phrases';
import {
  getLaterToken,
  isFollowedByColon,
  isLowerCase,
  isTitleCase,
  isUpperCase,
  markTokens,
  takeTokens,
  type Direction,
  type Token,
} from '../parsing/tokens';
import { isListedIn } from '../parsing/vocabulary';
import {
  isAbbreviation,
  isNonNameWord,
  isTitle,
  isUnknownFullWord,
  isUnknownWord,
  isUnlistedWord,
} from '../parsing/wordClasses';
import { WORD_SURNAMES } from '../vocabulary/commonWords';
import { EPONYMS, EPONYM_NOUNS } from '../vocabulary/eponyms';
import { isProcedureAbbreviation } from '../vocabulary/medicalTerms';
import { DEMOGRAPHIC_WORDS } from '../vocabulary/numbers';
import { HONORIFICS, NAME_PARTICLES, PATIENT_WORDS, STAFF_ROLES } from '../vocabulary/people';
import { isPossibleLowerCaseName } from './lowerCaseNames';

const MAX_NAME_WORD_COUNT = 6;
const MAX_FRAGMENT_LENGTH = 5;

/** Returns the marked words of the name that `token` follows in `direction`, nearest first. */
function readMarkedName(token: Token, direction: Direction): Token[] {
  const opposite = direction === 'next' ? 'previous' : 'next';
  return takeTokens(
    token[opposite],
    MAX_NAME_WORD_COUNT,
    ({ identifier }) => identifier === 'name',
    opposite,
  );
}

function canJoinName(token: Token): boolean {
  if (token.type !== 'word' || token.identifier || token.nameRole === 'staff') return false;
  if (isFollowedByColon(token) || (token.label && token.label.first !== token.label.last))
    return false;
  // Before a name these words introduce it, whereas after a given name they are a surname.
  const isIntroduction = token.label !== undefined || PATIENT_WORDS.hasWord(token);
  const isSurname =
    WORD_SURNAMES.hasWord(token) ||
    (token.gap === ' ' && isGivenName(token.previous) && endsItem(token));
  return (
    !isTitle(token) &&
    !isProcedureAbbreviation(token) &&
    (!isIntroduction || isSurname) &&
    !isListedIn(token, STAFF_ROLES, DEMOGRAPHIC_WORDS, EPONYM_NOUNS)
  );
}

/** Matches a particle such as `van`, and the piece of a word that OCR has split off. */
function isLowerCasePart(token: Token, direction: Direction, neighbour: Token): boolean {
  if (!neighbour.isCapitalized && !NAME_PARTICLES.hasWord(neighbour)) {
    return direction === 'previous' && !isGivenName(neighbour) && isPossibleLowerCaseName(token);
  }
  const { next, text } = token;
  if (NAME_PARTICLES.hasWord(token)) {
    return direction === 'previous' || next?.isCapitalized === true || NAME_PARTICLES.hasWord(next);
  }
  const isEnclosed =
    next?.gap === ' ' ? isTitleCase(next) && isUnknownWord(next) : /^,?\s/.test(next?.gap ?? '');
  return (
    direction === 'next' &&
    isEnclosed &&
    text.length <= MAX_FRAGMENT_LENGTH &&
    isUnknownWord(token) &&
    !HONORIFICS.hasWord(neighbour.previous)
  );
}

/** A form or a sticker gives a full name, so any word completes a single one: `Mladý Alana, …`. */
function completesFullName(token: Token, direction: Direction, neighbour: Token): boolean {
  const [first, last] = direction === 'next' ? [neighbour, token] : [token, neighbour];
  const isOnSticker = findAdjacentIdentifier(last, 'next', 1) !== undefined;
  return (
    (isOnSticker || token.field?.kind === 'name') &&
    (direction === 'next' ? endsItem(last) : startsItem(first)) &&
    (!isAbbreviation(token) ||
      direction === 'previous' ||
      (isUpperCase(neighbour) && isUnknownWord(token)))
  );
}

function isProbableName(token: Token): boolean {
  return isGivenName(token) ? isUnlistedWord(token) : isUnknownFullWord(token);
}

/** Matches the half of a name that a separator, a column or a line break has cut off. */
function isDetachedPart(token: Token, direction: Direction): boolean {
  const { gap } = getLaterToken(token, direction);
  const startsWrappedCell = !token.isLineStart && isLowerCase(token.below);
  if (/[.:]/.test(gap) || token.nameRole === 'term' || startsWrappedCell) return false;
  const isOuterEnd = direction === 'next' ? endsItem(token) : startsItem(token);
  if (isProbableName(token))
    return isOuterEnd || (/^\s+$/.test(gap) && token.nameRole !== 'doubtful');
  const isListedSurname = isListedIn(token, EPONYMS, WORD_SURNAMES) && !token.label;
  return isListedSurname && /^(\s+|[/^])$/.test(gap) && fillsItem(token);
}

function isNamePart(token: Token, direction: Direction): boolean {
  const name = readMarkedName(token, direction);
  const [neighbour] = name;
  if (!neighbour || name.length === MAX_NAME_WORD_COUNT || !canJoinName(token)) return false;
  const { gap } = getLaterToken(token, direction);
  const isJoined = /^([ '-]|-\s+)$/.test(gap);
  if (!token.isCapitalized) return isJoined && isLowerCasePart(token, direction, neighbour);
  if (isJoined && (isProbableName(token) || gap === '-')) return true;
  const isComplete = name.filter((word) => !isNonNameWord(word)).length > 1;
  if (isComplete || hasNonPatientLabel(token)) return false;
  const isListed = isJoined || /^(, ?|[/^])$/.test(gap);
  if (isListed && completesFullName(token, direction, neighbour)) return true;
  if (!isJoined) return isDetachedPart(token, direction);
  return direction === 'next' && isTitleCase(token) && isGivenName(neighbour) && !token.label;
}

/** Extends each marked name over the words beside it that belong to it. */
export function markNameParts(tokens: Token[]): void {
  for (const token of tokens) {
    if (isNamePart(token, 'next')) markTokens([token], 'name');
  }
  for (const token of [...tokens].reverse()) {
    if (isNamePart(token, 'previous')) markTokens([token], 'name');
  }
}
