import { isGivenName } from '../names/inflection';
import { findMentions } from '../names/mentions';
import { findNameCandidates } from '../names/nameCandidates';
import { classifyNames } from '../names/nameRoles';
import { isAbbreviation, isUnlistedWord } from '../names/nameWords';
import { markTokens, type Token } from '../parsing/tokens';
import { PLACEHOLDERS } from '../placeholders';

function isMarkedSurname(token: Token): boolean {
  return token.identifier === 'name' && !isGivenName(token);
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
}
