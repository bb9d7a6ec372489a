import type { SqlConnection } from '@/services/types';
import { findOpenSetupStep, profileSchema, type Profile } from '@shared/profile';
import { getValue, getValues, setValues } from './keyValues';
import { createLaterTimestamp } from './records/storeRecords';

export async function getProfile(connection: SqlConnection): Promise<Profile> {
  return (await getValue(connection, 'profile')).values;
}

/** A database that was recreated after a lost key has no profile until its first sync. */
export async function isSetupRequired(connection: SqlConnection): Promise<boolean> {
  const { hasProfile, profile } = await getValues(connection, ['hasProfile', 'profile']);
  return hasProfile && findOpenSetupStep(profile.values) !== null;
}

/**
 * Stores `changes` and marks the fields that differ as pending. A field that was never set is
 * pending even when it equals its default. Rejects with a ZodError for invalid values.
 */
export async function updateProfile(
  connection: SqlConnection,
  changes: Partial<Profile>,
  now: Date = new Date(),
): Promise<Profile> {
  const stored = await getValue(connection, 'profile');
  const values = profileSchema.parse({ ...stored.values, ...changes });
  const changedAt = { ...stored.changedAt };
  const pendingFields = new Set(stored.pendingFields);
  for (const field of profileSchema.keyof().options.filter((name) => name in changes)) {
    const previousChange = changedAt[field];
    if (previousChange !== undefined && values[field] === stored.values[field]) continue;
    changedAt[field] = createLaterTimestamp(now, previousChange ? Date.parse(previousChange) : 0);
    pendingFields.add(field);
  }
  await setValues(connection, {
    profile: { values, changedAt, pendingFields: [...pendingFields] },
  });
  return values;
}
