import type { Candidate } from '../../types';
import type { Assignment } from './duty';

const SCORE = 0.85;
const MAX_ASSISTANT_COUNT = 8;

/** Returns one candidate: the named assistants by rank, then in the order of the text. */
export function collectAssistants(assignments: Assignment[]): Candidate<string[]>[] {
  const assistants = assignments
    .filter(({ duty, name }) => duty === 'assistant' && name)
    .toSorted((first, second) => (first.rank ?? 1) - (second.rank ?? 1));
  const [first] = assistants;
  if (!first) return [];
  const names = new Set(
    assistants.filter(({ source }) => source === first.source).flatMap(({ name }) => name ?? []),
  );
  return [
    {
      start: first.start,
      end: first.end,
      value: [...names].slice(0, MAX_ASSISTANT_COUNT),
      score: SCORE,
    },
  ];
}
