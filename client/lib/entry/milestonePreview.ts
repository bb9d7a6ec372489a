import {
  getLiveRecords,
  listMilestones,
  type CountedMilestone,
  type MilestoneChange,
} from '@/lib/db';
import type { SqlConnection } from '@/services/types';
import {
  matchesNormalizedRules,
  normalizeEntry,
  normalizeRules,
  type MatchableEntry,
  type NormalizedRules,
} from '@shared/progress';

/** A milestone as stored, with its rules normalized once for matching on every keystroke. */
export interface MilestoneCandidate extends CountedMilestone {
  rules: NormalizedRules;
  /** Whether `count` includes the stored version of the form's entry. */
  includesEntry: boolean;
}

export interface MilestonePreview extends MilestoneCandidate, MilestoneChange {
  isCounted: boolean;
  /** True when the rules match but the user has removed the match. */
  isExcluded: boolean;
}

export async function listMilestoneCandidates(
  connection: SqlConnection,
  entryId: string,
): Promise<MilestoneCandidate[]> {
  const [storedEntry] = (await getLiveRecords(connection, 'entries', [entryId])).map(
    normalizeEntry,
  );
  return (await listMilestones(connection)).map((milestone) => {
    const rules = normalizeRules(milestone);
    const includesEntry = storedEntry !== undefined && matchesNormalizedRules(storedEntry, rules);
    return { ...milestone, rules, includesEntry };
  });
}

/** Returns the effect that saving `entry` would have on each of `candidates`. */
export function previewMilestones(
  candidates: readonly MilestoneCandidate[],
  entry: MatchableEntry,
): MilestonePreview[] {
  const normalizedEntry = normalizeEntry(entry);
  const entryWithoutExclusions = { ...normalizedEntry, excludedMilestoneIds: [] };
  return candidates.map((candidate) => {
    const { rules, count, includesEntry } = candidate;
    const isCounted = matchesNormalizedRules(normalizedEntry, rules);
    return {
      ...candidate,
      isCounted,
      isExcluded: !isCounted && matchesNormalizedRules(entryWithoutExclusions, rules),
      countBefore: count,
      countAfter: count - Number(includesEntry) + Number(isCounted),
    };
  });
}

/** Returns the increase closest to its target. Milestones that were already complete rank last. */
export function findLeadingChange(
  changes: readonly MilestoneChange[],
): MilestoneChange | undefined {
  const getRank = ({ countBefore, countAfter, targetCount }: MilestoneChange): number =>
    countBefore < targetCount ? countAfter / targetCount : 0;
  return changes
    .filter(({ countBefore, countAfter }) => countAfter > countBefore)
    .sort((left, right) => getRank(right) - getRank(left))[0];
}
