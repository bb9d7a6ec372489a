import type { StructuredDraft } from '@shared/draft';
import { collectCandidates, type FieldCandidates } from './candidates/collectCandidates';
import { normalizeInput } from './normalize/normalizeInput';
import { findPairs } from './pairs/findPairs';
import { rankCandidates } from './rankCandidates';
import type { ExtractionInput } from './types';

/** Returns every value that the text may state for each field. A score of 0 rules a value out. */
export function findCandidates(input: ExtractionInput): FieldCandidates {
  return collectCandidates(findPairs(normalizeInput(input)));
}

/** Returns the draft that a report or a transcript states, in time linear in its length. */
export function extractDraft(input: ExtractionInput): StructuredDraft {
  return rankCandidates(findCandidates(input));
}
