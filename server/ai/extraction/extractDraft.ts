import type { StructuredDraft } from '@shared/draft';
import { collectCandidates } from './candidates/collectCandidates';
import type { FieldCandidates } from './candidates/types';
import { findMentions } from './mentions/findMentions';
import { applySourceCase } from './normalize/letterCase/upperCaseText';
import { normalizeInput } from './normalize/normalizeInput';
import { findPairs } from './pairs/findPairs';
import { rankCandidates } from './rankCandidates';
import type { ExtractionInput } from './types';

/** Returns every value that the text may state for each field. A score of 0 rules a value out. */
export function findCandidates(input: ExtractionInput): FieldCandidates {
  return collectCandidates(findMentions(findPairs(normalizeInput(input))));
}

/** Returns the draft that a report or a transcript states, in time linear in its length. */
export function extractDraft(input: ExtractionInput): StructuredDraft {
  return applySourceCase(rankCandidates(findCandidates(input)), input.text);
}
