import type { Role } from '@shared/entry';
import { hasCue } from '../../lexicon/cues';
import type { SourceDocument } from '../../pairs/findPairs';
import { sliceSpan } from '../../span';
import { hasType, isClauseSeparator, type Token } from '../../token';
import type { Candidate } from '../../types';
import { isDenial } from '../../wordClasses';
import { applyCorrections } from '../spokenCorrections';
import type { Assignment } from './duty';

const SCORES = {
  rankedAssistant: 0.94,
  stated: 0.9,
  impliedRankedAssistant: 0.84,
  implied: 0.8,
  performed: 0.72,
  indirect: 0.66,
};

type RoleEvidence = [role: Role, score: number];

/** "Did a lap chole" is the speaker's; "robili sme" and "was performed" are nobody's. */
function isSubjectlessActiveVerb(tokens: Token[], index: number): boolean {
  const previous = tokens[index - 1];
  const startsClause =
    !previous || isClauseSeparator(previous) || hasType(previous, 'today', 'yesterday', 'stopWord');
  return startsClause && hasCue(tokens[index], 'activePastVerb');
}

/** "Lateral canthotomy by me". */
function isProcedureBySpeaker(tokens: Token[], index: number): boolean {
  const [head, marker, agent] = tokens.slice(index, index + 3);
  return (
    hasType(head, 'procedureName', 'procedureAction', 'procedure') &&
    hasType(marker, 'agentMarker') &&
    hasType(agent, 'firstPerson')
  );
}

function getOwnRole(
  tokens: Token[],
  { duty, rank, speaker, start }: Assignment,
): RoleEvidence | undefined {
  const isStated = speaker === 'stated';
  const score = isStated ? SCORES.stated : SCORES.implied;
  if (duty === 'observer') return ['observer', score];
  if (duty === 'assistant') {
    if (!rank) return ['assist', score];
    return [
      rank === 1 ? 'first_assist' : 'assist',
      isStated ? SCORES.rankedAssistant : SCORES.impliedRankedAssistant,
    ];
  }
  if (duty === 'operator' && isStated) return ['operator', score];
  // "As operator" is the speaker's role, whereas a bare "operoval" lacks its subject.
  const isOperatorNoun = hasCue(tokens[start], 'operatorNoun');
  if (isOperatorNoun && !hasType(tokens[start - 1], 'nameOf')) return ['operator', SCORES.indirect];
  if (duty === 'performed' && (isStated || isSubjectlessActiveVerb(tokens, start)))
    return ['operator', SCORES.performed];
  return undefined;
}

/** Whoever is supervised or assisted is the operator. */
function getIndirectRole(tokens: Token[], { duty, start }: Assignment): RoleEvidence | undefined {
  const helpsSpeaker = sliceSpan(tokens, { start: start - 2, end: start + 2 }).some((token) =>
    hasType(token, 'firstPersonObject', 'assistedBy'),
  );
  return duty === 'supervisor' || (duty === 'assistant' && helpsSpeaker)
    ? ['operator', SCORES.indirect]
    : undefined;
}

/** Returns the speaker's role. A report has no speaker: the device matches the user's name. */
export function collectRoles(
  document: SourceDocument,
  assignments: Assignment[],
): Candidate<Role>[] {
  const { tokens, kind } = document;
  if (kind !== 'voice') return [];
  const hasOtherOperator = assignments.some(
    ({ duty, speaker, name }) =>
      !speaker && (duty === 'operator' || (duty === 'performed' && name)),
  );
  const stated = assignments.flatMap((assignment) => {
    const { start, end, speaker } = assignment;
    const evidence =
      (speaker && getOwnRole(tokens, assignment)) ?? getIndirectRole(tokens, assignment);
    return evidence && !isDenial(tokens[start - 1])
      ? [{ start, end, value: evidence[0], score: evidence[1] }]
      : [];
  });
  const unaided = tokens.flatMap((token, start): Candidate<Role>[] =>
    hasType(token, 'unaided') || isProcedureBySpeaker(tokens, start)
      ? [{ start, end: start + 1, value: 'operator', score: SCORES.indirect }]
      : [],
  );
  const candidates = [...applyCorrections(document, stated), ...unaided].filter(
    ({ score }) => score > SCORES.indirect || !hasOtherOperator,
  );
  // "I assisted Dr Mensah as first assistant" states one role, not two.
  const isFirstAssistant = candidates.some(({ value }) => value === 'first_assist');
  return candidates.filter(
    ({ value, score }) =>
      !isFirstAssistant || value !== 'assist' || score === SCORES.rankedAssistant,
  );
}
