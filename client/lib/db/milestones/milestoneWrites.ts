import type { SqlConnection } from '@/services/types';
import {
  milestoneFieldsSchema,
  milestoneSchema,
  type Milestone,
  type MilestoneFields,
} from '@shared/milestone';
import { calculateMilestoneTags, matchesMilestone } from '@shared/progress';
import { storeWithReward, type Reward } from '../progress/reward';
import { mergeEdit } from '../records/mergeEdit';
import { getLiveRecords } from '../records/readRecords';
import { createTombstone } from '../records/recordTypes';
import { storeLocalRecords } from '../records/storeRecords';

export interface NewMilestone {
  /** Created once per form, so that a repeated save stores one milestone. */
  id: string;
  fields: MilestoneFields;
}

/** Rejects with a ZodError for invalid fields. The caller enforces the free tier's limit. */
export async function createMilestones(
  connection: SqlConnection,
  newMilestones: readonly NewMilestone[],
  now: Date = new Date(),
): Promise<Reward> {
  const createdAt = now.toISOString();
  const milestones = newMilestones.map(({ id, fields }) =>
    milestoneSchema.parse({ ...fields, id, completedAt: null, createdAt, updatedAt: createdAt }),
  );
  return storeWithReward(connection, { milestones }, now);
}

/** `original` is the milestone as the form loaded it; see `mergeEdit`. */
export async function updateMilestone(
  connection: SqlConnection,
  original: Milestone,
  fields: MilestoneFields,
  now: Date = new Date(),
): Promise<Reward> {
  const validFields = milestoneFieldsSchema.parse(fields);
  const milestone = await mergeEdit(connection, 'milestones', original, validFields);
  const milestones = milestone ? [milestoneSchema.parse(milestone)] : [];
  return storeWithReward(connection, { milestones }, now);
}

/** The milestone's entries, badge and XP stay. */
export async function deleteMilestone(
  connection: SqlConnection,
  milestoneId: string,
  now: Date = new Date(),
): Promise<void> {
  const milestones = await getLiveRecords(connection, 'milestones', [milestoneId]);
  const tombstones = milestones.map((milestone) => createTombstone(milestone, now));
  await storeLocalRecords(connection, { milestones: tombstones }, now);
}

/**
 * Makes the entries count toward the milestone, or stop counting, by adding or removing a manual
 * tag or an exclusion. Deleted entries and a deleted milestone are skipped.
 */
export async function setMilestoneMembership(
  connection: SqlConnection,
  change: { milestoneId: string; entryIds: readonly string[]; shouldCount: boolean },
  now: Date = new Date(),
): Promise<Reward> {
  const { milestoneId, entryIds, shouldCount } = change;
  const [milestone] = await getLiveRecords(connection, 'milestones', [milestoneId]);
  if (milestone === undefined) return storeWithReward(connection, {}, now);
  const entries = (await getLiveRecords(connection, 'entries', entryIds))
    .filter((entry) => matchesMilestone(entry, milestone) !== shouldCount)
    .map((entry) => ({ ...entry, ...calculateMilestoneTags(entry, milestone, shouldCount) }));
  return storeWithReward(connection, { entries }, now);
}
