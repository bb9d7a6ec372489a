import {
  DRAFT_FIELDS,
  isSuccessfulDraft,
  MIN_CONFIDENCE,
  structuredDraftSchema,
  type DraftField,
  type StructuredDraft,
} from '@shared/draft';
import type { FieldCandidates } from './candidates/types';
import type { Candidate } from './types';

const UNRELIABLE_CONFIDENCE = 0.4;

/** Two values of these fields contradict each other; two wordings or names may be one thing. */
const EXACT_FIELDS: DraftField[] = ['date', 'durationMin', 'role'];

/** Returns the first of the candidates with the highest score. */
export function selectBest<Item extends Candidate<unknown>>(candidates: Item[]): Item | undefined {
  return candidates.reduce<Item | undefined>(
    (best, candidate) => (candidate.score > (best?.score ?? 0) ? candidate : best),
    undefined,
  );
}

/** Returns the best candidate if its score is enough to fill a field. */
export function selectConfident<Item extends Candidate<unknown>>(
  candidates: Item[],
): Item | undefined {
  return selectBest(candidates.filter(({ score }) => score >= MIN_CONFIDENCE));
}

function calculateConfidence(
  field: DraftField,
  best: Candidate<unknown>,
  candidates: Candidate<unknown>[],
): number {
  const isContradicted =
    EXACT_FIELDS.includes(field) &&
    candidates.some(
      ({ score, value, isUnreliable }) =>
        score === best.score && value !== best.value && !isUnreliable,
    );
  const isValid =
    best.value !== '' && structuredDraftSchema.shape[field].safeParse(best.value).success;
  const isReliable = isValid && !isContradicted && !best.isUnreliable;
  return (
    Math.round(100 * (isReliable ? best.score : Math.min(best.score, UNRELIABLE_CONFIDENCE))) / 100
  );
}

/** Fills each field whose best candidate is reliable. An unsuccessful draft has no values. */
export function rankCandidates(fieldCandidates: FieldCandidates): StructuredDraft {
  const draft: StructuredDraft = { confidence: {} };
  for (const field of DRAFT_FIELDS) {
    const candidates: Candidate<unknown>[] = fieldCandidates[field] ?? [];
    const best = selectBest(candidates);
    if (!best) continue;
    const confidence = calculateConfidence(field, best, candidates);
    draft.confidence[field] = confidence;
    if (confidence >= MIN_CONFIDENCE) Object.assign(draft, { [field]: best.value });
  }
  return isSuccessfulDraft(draft) ? draft : { confidence: {} };
}
