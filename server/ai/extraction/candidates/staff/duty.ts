import type { PersonName } from '../../mentions/people/personNames';
import type { Span } from '../../span';
import { hasType, type Token } from '../../token';
import type { TermType } from '../../vocabulary/types';
import type { ProcedureDocument } from '../types';

/** In order of precedence: an "assistant surgeon" assists, and a "nurse assisting" is other staff. */
const DUTIES = [
  'otherStaff',
  'supervisor',
  'observer',
  'assistedBy',
  'anaesthetist',
  'assistant',
  'operator',
  'performed',
  'team',
  'seniorDoctor',
  'doctor',
  'signature',
  'documentEvent',
] as const satisfies TermType[];

export type Duty = Exclude<(typeof DUTIES)[number], 'assistedBy'> | 'examiner';

/** A statement that someone had a duty in the procedure. */
export interface Assignment extends Span, Partial<PersonName> {
  duty: Duty;
  /** 1 for the first assistant or surgeon, 2 for the second. */
  rank?: number;
  source: 'label' | 'sentence';
  /** Set when the duty is the speaker's. It is implied when the sentence has no subject. */
  speaker?: 'stated' | 'implied';
}

/** The input of the rules that select the operator. */
export interface StaffDocument extends ProcedureDocument {
  assignments: Assignment[];
  /** The sentence in which `procedure` starts. */
  procedureSentence: Span | undefined;
}

export function isNamed(assignment: Assignment): assignment is Assignment & PersonName {
  return Boolean(assignment.name);
}

export function getDuty(subject: Pick<Token, 'types'> | undefined): Duty | undefined {
  const duty = DUTIES.find((type) => hasType(subject, type));
  return duty === 'assistedBy' ? 'assistant' : duty;
}

export function getRank(token: Token | undefined): number | undefined {
  const rank = /^I{1,3}\.$/.test(token?.text ?? '') ? token?.key.length : token?.value;
  return rank !== undefined && [1, 2, 3].includes(rank) ? rank : undefined;
}
