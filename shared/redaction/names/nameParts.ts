import { hasNonPatientLabel } from '../parsing/fields';
import { isGivenName } from '../parsing/inflection';
import { findAdjacentIdentifier } from '../parsing/neighbours';
import { endsItem, startsItem } from '../parsing/phrases';
import {
  getLaterToken,
  isFollowedByColon,
  isTitleCase,
  markTokens,
  takeTokens,
  type Direction,
  type Token,
} from '../parsing/tokens';
import { isAbbreviation, isTitle, isUnknownWord, isUnlistedWord } from '../parsing/wordClasses';
import { WORD_SURNAMES } from '../vocabulary/commonWords';
import { EPONYM_NOUNS } from '../vocabulary/eponyms';
import { isProcedureAbbreviation } from '../vocabulary/medicalTerms';
import { DEMOGRAPHIC_WORDS } from '../vocabulary/numbers';
import { HONORIFICS, NAME_PARTICLES, PATIENT_WORDS, STAFF_ROLES } from '../vocabulary/people';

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
  return (
    !isTitle(token) &&
    !isProcedureAbbreviation(token) &&
    (!token.label || WORD_SURNAMES.hasWord(token)) &&
    ![PATIENT_WORDS, STAFF_ROLES, DEMOGRAPHIC_WORDS, EPONYM_NOUNS].some((words) =>
      words.hasWord(token),
    )
  );
}

/** Matches a particle such as `van`, and the piece of a word that OCR has split off. */
function isLowerCasePart(token: Token, direction: Direction, neighbour: Token): boolean {
  if (!neighbour.isCapitalized && !NAME_PARTICLES.hasWord(neighbour)) return false;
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
    (!isAbbreviation(token) || direction === 'previous')
  );
}

function isNamePart(token: Token, direction: Direction): boolean {
  const name = readMarkedName(token, direction);
  const [neighbour] = name;
  if (!neighbour || name.length === MAX_NAME_WORD_COUNT || !canJoinName(token)) return false;
  const { gap } = getLaterToken(token, direction);
  const isJoined = /^([ '’-]|-\s+)$/.test(gap);
  if (!token.isCapitalized) return isJoined && isLowerCasePart(token, direction, neighbour);
  const isNameLike = isGivenName(token)
    ? isUnlistedWord(token)
    : isUnknownWord(token) && !isAbbreviation(token);
  if (isJoined && (isNameLike || gap === '-')) return true;
  if (hasNonPatientLabel(token)) return false;
  if (name.length > 1) return false;
  if (isJoined || /^( ?, ?|[/^])$/.test(gap)) {
    if (completesFullName(token, direction, neighbour)) return true;
  }
  if (isJoined)
    return direction === 'next' && isTitleCase(token) && isGivenName(neighbour) && !token.label;
  // A separator, a column or a line break has cut the name in two.
  const isOuterEnd = direction === 'next' ? endsItem(token) : startsItem(token);
  return (
    isNameLike &&
    !/[.:]/.test(gap) &&
    (isOuterEnd || /^\s+$/.test(gap)) &&
    token.nameRole !== 'term' &&
    (token.nameRole !== 'doubtful' || isOuterEnd)
  );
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
