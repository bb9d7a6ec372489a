import { getValues, setValues, type StoredProfile } from '@/lib/db';
import type { SqlConnection } from '@/services/types';
import type { ProfilePatch, SyncReply } from '@shared/api';
import { PROFILE_DEFAULTS, profileSchema, type Profile } from '@shared/profile';

type ProfileField = keyof Profile;

const PROFILE_FIELDS = profileSchema.keyof().options;

function pickFields<Source extends Partial<Record<ProfileField, unknown>>>(
  source: Source,
  fields: readonly ProfileField[],
): Partial<Source> {
  const entries = fields.filter((field) => field in source).map((field) => [field, source[field]]);
  return Object.fromEntries(entries);
}

export function createProfilePatch({
  values,
  changedAt,
  pendingFields,
}: StoredProfile): ProfilePatch {
  if (pendingFields.length === 0) return {};
  return { ...pickFields(values, pendingFields), changedAt: pickFields(changedAt, pendingFields) };
}

/** Returns the server's profile, with the fields edited since `sent` was read still pending. */
export function mergeProfile(
  stored: StoredProfile,
  sent: StoredProfile,
  { changedAt, ...remoteValues }: SyncReply['profile'],
): StoredProfile {
  const pendingFields = stored.pendingFields.filter(
    (field) => stored.changedAt[field] !== sent.changedAt[field],
  );
  return {
    values: { ...remoteValues, ...pickFields(stored.values, pendingFields) },
    changedAt: {
      ...stored.changedAt,
      ...changedAt,
      ...pickFields(stored.changedAt, pendingFields),
    },
    pendingFields,
  };
}

/** Returns `stored` with every field that was ever set pending. */
export function markProfilePending(stored: StoredProfile): StoredProfile {
  const pendingFields = PROFILE_FIELDS.filter(
    (field) => field in stored.changedAt || stored.values[field] !== PROFILE_DEFAULTS[field],
  );
  return { ...stored, pendingFields };
}

/**
 * Stores the profile of a sign-in reply. It has no change times and may come from a restored
 * backup, so in an existing profile it only fills empty fields; the next sync merges the rest.
 */
export async function storeSignInProfile(
  connection: SqlConnection,
  remote: Profile,
): Promise<void> {
  const { profile, hasProfile } = await getValues(connection, ['profile', 'hasProfile']);
  const fields = PROFILE_FIELDS.filter(
    (field) =>
      !profile.pendingFields.includes(field) && (!hasProfile || profile.values[field] === null),
  );
  const values = { ...profile.values, ...pickFields(remote, fields) };
  await setValues(connection, { profile: { ...profile, values }, hasProfile: true });
}
