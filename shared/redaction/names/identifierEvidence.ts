import { readDate } from '../parsing/dates';
import {
  endsValue,
  findAdjacentIdentifier,
  isLabelOfNumber,
  precedesBirthData,
} from '../parsing/neighbours';
import { startsSentence } from '../parsing/phrases';
import {
  isFollowedByColon,
  isTitleCase,
  readTokens,
  takeTokens,
  type Token,
} from '../parsing/tokens';
import {
  isAbbreviation,
  isPossibleProperNoun,
  isTitle,
  isUnknownFullWord,
  isUnknownWord,
} from '../parsing/wordClasses';
import { NAME_PART_LABELS } from '../vocabulary/labels';
import { ORDINARY_WORDS } from '../vocabulary/ordinaryWords';
import { PATIENT_WORDS } from '../vocabulary/people';
import type { NameCandidate } from './nameCandidates';
import { hasNameShape, isFullName, isPlausibleFullName } from './nameShapes';
import { followsStaffCue } from './staffEvidence';

const MAX_OWNER_DISTANCE = 12;

export function isPersonalIdentifier(token: Token | undefined): boolean {
  return token?.identifier === 'id' || token?.identifier === 'birthDate';
}

/** A phone number or an address is weaker evidence than the others: a letterhead has them too. */
export function precedesIdentifier(name: NameCandidate): boolean {
  const { start, last, tokens, titles } = name;
  if (isFollowedByColon(last) || isLabelOfNumber(last)) return false;
  const neighbour = findAdjacentIdentifier(last, 'next', 0);
  const date = last.next?.isLineStart === false ? readDate(last.next) : undefined;
  const isPersonal = isPersonalIdentifier(neighbour) || (date !== undefined && date.year < 2000);
  const hasBirthYear = last.next?.isCellStart === false && /^19[2-9]\d$/.test(last.next.text);
  if (hasBirthYear && tokens.length > 1 && start.isCellStart && tokens.every(isUnknownWord))
    return true;
  const precedesNamePart =
    !last.next?.isLineStart && NAME_PART_LABELS.hasPhraseStartingAt(last.next);
  if (precedesNamePart && isUnknownFullWord(last)) return true;
  if (hasNameShape(name) || titles.length > 0) return isPersonal || neighbour !== undefined;
  if (!isPersonal) return false;
  const isSeparateWord =
    isUnknownFullWord(last) && (last.next?.gap !== ' ' || !last.next.identifier);
  if (tokens.length > 1 || isSeparateWord) return true;
  return start.isCellStart && start.text.length > 3 && !ORDINARY_WORDS.hasWord(start);
}

/** Matches a sticker in the field of another label, as when OCR has joined or shifted columns. */
export function startsMisplacedSticker(name: NameCandidate): boolean {
  const { first, last, titles, tokens } = name;
  if (titles.length > 0 || tokens.length < 2) return false;
  const { field, isLineStart, previous } = first;
  const followsLabel = field !== undefined && previous?.label === field;
  if (!isLineStart && (followsLabel || followsStaffCue(name))) return false;
  const isName =
    field?.kind === 'clinical' && !precedesBirthData(last)
      ? isFullName(name) && tokens.every(isPossibleProperNoun)
      : tokens.some(isUnknownWord);
  const canWrap = isLineStart && hasNameShape(name) && !previous?.nameRole && !isTitle(previous);
  return isName && isPersonalIdentifier(findAdjacentIdentifier(last, 'next', canWrap ? 1 : 0));
}

/** Matches a name after an identifier, or alone in its cell on the line above or below one. */
export function isNearIdentifier(name: NameCandidate): boolean {
  const { start, last, tokens } = name;
  const fillsCell =
    start.isCellStart && (tokens.length > 1 ? endsValue(last) : last.next?.gap !== ' ');
  const isName =
    tokens.length > 1 ||
    (fillsCell &&
      (hasNameShape(name) ||
        (isPossibleProperNoun(last) && last.text.length > 3 && !isAbbreviation(last))));
  if (!isName || isFollowedByColon(last)) return false;
  const maxLineBreakCount = fillsCell ? 1 : 0;
  return (
    isPersonalIdentifier(findAdjacentIdentifier(last, 'next', maxLineBreakCount)) ||
    isPersonalIdentifier(findAdjacentIdentifier(start, 'previous', maxLineBreakCount))
  );
}

/** Matches the person named last before a date of birth in one sentence, even a doctor. */
export function isSubjectOfBirthDate(name: NameCandidate): boolean {
  const { first, last, titles } = name;
  if (first.field?.kind === 'staff' || !/^(,| \()/.test(last.next?.gap ?? '')) return false;
  const details = takeTokens(
    last.next,
    MAX_OWNER_DISTANCE,
    (token) =>
      token.identifier !== undefined ||
      !(startsSentence(token) || isTitleCase(token) || PATIENT_WORDS.hasWord(token)),
  );
  return (
    (titles.length > 0 || isFullName(name)) &&
    details.some(({ identifier }) => identifier === 'birthDate')
  );
}

/** Matches a full name within a few tokens of a personal identifier, on any line. */
export function isInPatientBlock(name: NameCandidate): boolean {
  const context = [
    ...readTokens(name.start.previous, MAX_OWNER_DISTANCE, 'previous'),
    ...readTokens(name.last.next, MAX_OWNER_DISTANCE),
  ];
  return isPlausibleFullName(name) && context.some(isPersonalIdentifier);
}
