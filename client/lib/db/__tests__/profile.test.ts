import { expect } from 'vitest';
import { PROFILE_DEFAULTS } from '@shared/profile';
import { getProfile, getValue, setValues, updateProfile } from '..';
import { NOW, test } from './fixtures';

test('marks changed and newly set fields as pending, later than their last change', async ({
  connection,
}) => {
  const futureTimestamp = '2030-01-01T00:00:00.000Z';
  const values = { ...PROFILE_DEFAULTS, stage: 'trainee', workplace: 'Brno' };
  const changedAt = { stage: futureTimestamp, workplace: futureTimestamp };
  await setValues(connection, { profile: { values, changedAt, pendingFields: [] } });
  await updateProfile(
    connection,
    { stage: 'trainee', workplace: ' Košice ', defaultRole: 'assist' },
    NOW,
  );
  expect(await getValue(connection, 'profile')).toEqual({
    values: { ...values, workplace: 'Košice' },
    changedAt: {
      stage: futureTimestamp,
      workplace: '2030-01-01T00:00:00.001Z',
      defaultRole: NOW.toISOString(),
    },
    pendingFields: ['workplace', 'defaultRole'],
  });
});

test('rejects an invalid profile value', async ({ connection }) => {
  await expect(updateProfile(connection, { displayName: 'x'.repeat(121) })).rejects.toThrow(
    'too_long',
  );
  expect(await getProfile(connection)).toEqual(PROFILE_DEFAULTS);
});
