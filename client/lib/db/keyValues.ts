import type { SqlConnection } from '@/services/types';
import { FREE_ENTITLEMENT, type Entitlement, type Usage } from '@shared/billing';
import { PROFILE_DEFAULTS, type Profile, type User } from '@shared/profile';
import { createInCondition, runBatch } from './sql';

export type Account = Omit<User, keyof Profile>;

export interface StoredProfile {
  values: Profile;
  /** The time of each field's last change, on any device. */
  changedAt: Partial<Record<keyof Profile, string>>;
  /** The fields whose last change the server has not confirmed. */
  pendingFields: (keyof Profile)[];
}

export interface KeyValues {
  deviceId: string;
  /** The account that owns this database. */
  account: Account | null;
  cursor: number;
  syncEpoch: string | null;
  /** True while the server has records that this device has not pulled. No badge is awarded. */
  isPullIncomplete: boolean;
  lastSyncedAt: string | null;
  profile: StoredProfile;
  /** False while `profile` holds defaults and not the account's values. */
  hasProfile: boolean;
  entitlement: Entitlement;
  usage: Usage | null;
  /** The autosaves of unfinished entry forms. Their reader validates them. */
  formAutosave: unknown;
}

// `deviceId` has no default, because the first migration stores it.
const DEFAULT_VALUES: Omit<KeyValues, 'deviceId'> = {
  account: null,
  cursor: 0,
  syncEpoch: null,
  isPullIncomplete: false,
  lastSyncedAt: null,
  profile: { values: PROFILE_DEFAULTS, changedAt: {}, pendingFields: [] },
  hasProfile: false,
  entitlement: FREE_ENTITLEMENT,
  usage: null,
  formAutosave: null,
};

export async function getValues<Key extends keyof KeyValues>(
  connection: SqlConnection,
  keys: readonly Key[],
): Promise<Pick<KeyValues, Key>> {
  const condition = createInCondition('key_values.key', keys);
  const rows = await connection.queryRows<{ key: Key; value: string }>(
    `SELECT key, value FROM key_values WHERE ${condition.sql}`,
    condition.parameters,
  );
  const defaults: Partial<KeyValues> = DEFAULT_VALUES;
  return Object.fromEntries([
    ...keys.map((key) => [key, defaults[key]]),
    ...rows.map(({ key, value }) => [key, JSON.parse(value)]),
  ]) as Pick<KeyValues, Key>;
}

export async function getValue<Key extends keyof KeyValues>(
  connection: SqlConnection,
  key: Key,
): Promise<KeyValues[Key]> {
  return (await getValues(connection, [key]))[key];
}

export async function setValues(
  connection: SqlConnection,
  values: Partial<Omit<KeyValues, 'deviceId'>>,
): Promise<void> {
  await runBatch(
    connection,
    'REPLACE INTO key_values (key, value) SELECT value ->> 0, value -> 1 FROM json_each(?)',
    Object.entries(values).filter(([, value]) => value !== undefined),
  );
}
