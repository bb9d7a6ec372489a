import { hasCue } from '../../../lexicon/cues';
import { hasOnlyNameTypes } from '../../../mentions/people/personNames';
import { skipForward, type Span } from '../../../span';
import { hasKey, hasType, isCapitalized, isClauseSeparator, type Token } from '../../../token';
import { getDuty, getRank, type Duty } from '../duty';
import { isListSeparator } from './staffLists';

const MAX_BARE_NAME_LENGTH = 3;
const MAX_COMPLEMENT_DISTANCE = 5;
const SENTENCE_DUTIES: (Duty | undefined)[] = [
  'operator',
  'performed',
  'assistant',
  'observer',
  'supervisor',
  'anaesthetist',
  'otherStaff',
  'documentEvent',
];

export function isDutyWord(token: Token | undefined): boolean {
  return SENTENCE_DUTIES.includes(getDuty(token));
}

export function isDutyLink(token: Token): boolean {
  return (
    hasType(token, 'copula') ||
    (token.isOrdinal === true && getRank(token) !== undefined) ||
    hasKey(token, ':', '-', '(')
  );
}

/** Matches a pronoun that can follow its duty: "surgeon me", "operatér ja", but not "I". */
export function isTrailingFirstPerson(token: Token | undefined): boolean {
  return hasType(token, 'firstPerson') && !hasCue(token, 'subjectPronoun');
}

/** Matches each token of ", PhD." in "MUDr. Vlk, PhD. (operatér)". */
export function isDegreePart(tokens: Token[], index: number): boolean {
  const key = tokens[index]?.key;
  if (key === ',') return hasType(tokens[index + 1], 'degree');
  return hasType(tokens[key === '.' ? index - 1 : index], 'degree');
}

/** Returns whether the duty at `cueIndex` annotates the word before it: "Vlk (operatér)". */
export function isApposition(tokens: Token[], cueIndex: number): boolean {
  const next = tokens[cueIndex + 1];
  const endsClause = !next || next.startsCell || next.key === ')' || isClauseSeparator(next);
  return hasKey(tokens[cueIndex - 1], '(', '-') && !tokens[cueIndex - 1]?.startsLine && endsClause;
}

/** "Hargreaves did a resection" has an agent, whereas "Hargreaves did well" has a patient. */
export function isActiveWithObject(tokens: Token[], cueIndex: number): boolean {
  return hasType(tokens[cueIndex], 'transitiveVerb') && hasType(tokens[cueIndex + 1], 'article');
}

/** Returns the index of the first content word after `index`: "asistenciu" in "robil som prvú asistenciu". */
export function findComplementIndex(tokens: Token[], index: number): number {
  return skipForward(
    tokens,
    index + 1,
    MAX_COMPLEMENT_DISTANCE,
    (token) => isDutyLink(token) || hasType(token, 'firstPersonAuxiliary'),
  );
}

export function isBareNameWord(token: Token): boolean {
  return isCapitalized(token) && hasOnlyNameTypes(token);
}

/** Returns the end of the name without a title that begins at `start`, or else `start`. */
export function skipBareName(tokens: Token[], start: number): number {
  return skipForward(tokens, start, MAX_BARE_NAME_LENGTH, isBareNameWord);
}

/**
 * Returns the name at `start` if other staff follow it on its line. The "op." before such a name
 * abbreviates the operator, not the operation: "op. Vlk, as. Malá".
 */
export function findFirstTeamMember(tokens: Token[], start: number): Span | undefined {
  const end = skipBareName(tokens, start);
  const next = tokens[skipForward(tokens, end, 1, isListSeparator)];
  const precedesStaff =
    hasType(next, 'assistant', 'otherStaff') && !next?.startsLine && next?.separator !== '-';
  return end > start && precedesStaff ? { start, end } : undefined;
}
