import { findMentions } from '../names/mentions';
import { findNameCandidates } from '../names/nameCandidates';
import { classifyNames } from '../names/nameRoles';
import { markTokens, type Token } from '../parsing/tokens';
import { PLACEHOLDERS } from '../placeholders';

/** Marks the names of the patient and relatives, then their other mentions. */
export function markNames(tokens: Token[]): void {
  const isPatientFound = tokens.some(({ text }) => text === PLACEHOLDERS.name);
  const { patientTokens, staffTokens } = classifyNames(findNameCandidates(tokens), isPatientFound);
  markTokens(patientTokens, 'name');
  const otherTokens = tokens.filter((token) => !staffTokens.has(token));
  markTokens(findMentions(otherTokens, patientTokens), 'name');
}
