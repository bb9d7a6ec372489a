import { isGivenName } from '../names/inflection';
import { findMentions } from '../names/mentions';
import { findNameCandidates } from '../names/nameCandidates';
import { classifyNames } from '../names/nameRoles';
import { isAbbreviation, isPossibleProperNoun, isUnlistedWord } from '../names/nameWords';
import { hasNonPatientLabel } from '../parsing/fields';
import { isFollowedByColon, markTokens, type Token } from '../parsing/tokens';
import { PLACEHOLDERS } from '../placeholders';

function isMarkedSurname(token: Token): boolean {
  return token.identifier === 'name' && !isGivenName(token);
}

/** Matches a name of one word, which a slash, a column or a line break has cut from the rest. */
function isPartialName({ identifier, previous, next }: Token): boolean {
  return identifier === 'name' && previous?.identifier !== 'name' && next?.identifier !== 'name';
}

function isDetachedNamePart(token: Token): boolean {
  const { gap, isCapitalized, isCellStart, isStaffName, next, previous } = token;
  const isDelimited = (isCellStart || gap === '/') && (next?.isCellStart || next?.gap === '/');
  if (!isDelimited || !isCapitalized || isStaffName || isFollowedByColon(token)) return false;
  return (
    [previous, next].some((neighbor) => neighbor && isPartialName(neighbor)) &&
    isPossibleProperNoun(token) &&
    !isAbbreviation(token) &&
    !hasNonPatientLabel(token)
  );
}

/** Marks the names of the patient and relatives, their other mentions, and the rest of each. */
export function markNames(tokens: Token[]): void {
  const isPatientFound = tokens.some(({ text }) => text === PLACEHOLDERS.name);
  const candidates = findNameCandidates(tokens);
  const patientTokens = classifyNames(candidates, isPatientFound);
  markTokens(patientTokens, 'name');
  const otherTokens = tokens.filter(({ isStaffName }) => !isStaffName);
  markTokens(findMentions(otherTokens, patientTokens), 'name');
  for (const { tokens: words } of candidates) {
    if (!words.some(isMarkedSurname)) continue;
    markTokens(
      words.filter((word) => isUnlistedWord(word) && !isAbbreviation(word)),
      'name',
    );
  }
  markTokens(tokens.filter(isDetachedNamePart), 'name');
}
