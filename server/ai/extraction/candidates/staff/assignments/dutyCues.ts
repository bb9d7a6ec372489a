import { hasType, isClauseSeparator, type Token } from '../../../token';
import { getDuty, getRank, type Duty } from '../duty';

const SPOKEN_DUTIES: (Duty | undefined)[] = [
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
  return SPOKEN_DUTIES.includes(getDuty(token));
}

export function isLink(token: Token): boolean {
  return (
    hasType(token, 'copula') ||
    (token.isOrdinal === true && getRank(token) !== undefined) ||
    [':', '-', '('].includes(token.key)
  );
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
  return (
    ['(', '-'].includes(tokens[cueIndex - 1]?.key ?? '') &&
    !tokens[cueIndex - 1]?.startsLine &&
    endsClause
  );
}

/** "Hargreaves did a resection" has an agent, whereas "Hargreaves did well" has a patient. */
export function isActiveWithObject(tokens: Token[], cueIndex: number): boolean {
  return hasType(tokens[cueIndex], 'transitiveVerb') && hasType(tokens[cueIndex + 1], 'article');
}
