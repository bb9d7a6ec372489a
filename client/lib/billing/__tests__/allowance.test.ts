import { expect, it, onTestFinished } from 'vitest';
import { setValues } from '@/lib/db';
import { openTestDatabase } from '@dev/testing/sqlcipher';
import { FREE_ENTITLEMENT } from '@shared/billing';
import { getAllowance } from '../allowance';

const TRIAL_END = '2026-12-20T10:00:00.000Z';
const TRIAL = { premium: true, trialEndsAt: TRIAL_END, expiresAt: TRIAL_END, source: 'trial' };

async function readAllowance(entitlement, now) {
  const database = await openTestDatabase();
  onTestFinished(() => database.close());
  await database.write('internal', async (connection) => {
    await setValues(connection, { entitlement, usage: { month: '2026-12', scans: 9, voice: 12 } });
    await connection.runStatement(
      `INSERT INTO captures (id, kind, status, locale, reference_date, created_at)
       VALUES ('capture', 'scan', 'queued', 'en', '2026-12-10', ?)`,
      [now],
    );
  });
  return database.read((connection) => getAllowance(connection, new Date(now)));
}

it('counts queued captures toward the free limit', async () => {
  expect(await readAllowance(FREE_ENTITLEMENT, '2026-12-10T10:00:00Z')).toMatchObject({
    plan: { state: 'free', canStartTrial: true },
    resetDate: '2027-01-01',
    scans: { usedCount: 10, remainingCount: 0 },
    voice: { usedCount: 12, remainingCount: 0 },
    milestones: { usedCount: 0, remainingCount: 3 },
  });
});

it('resets the cached usage in a new month without the server', async () => {
  expect(await readAllowance(FREE_ENTITLEMENT, '2027-01-01T00:00:00Z')).toMatchObject({
    scans: { remainingCount: 9 },
    voice: { remainingCount: 10 },
  });
});

it.each([
  ['2026-12-06T09:59:58Z', 'trial', 14, Infinity],
  ['2026-12-20T09:00:00Z', 'trial', 1, Infinity],
  [TRIAL_END, 'expired', 0, 0],
])(
  'at %s a cached trial is in the state %s',
  async (now, state, remainingTrialDayCount, remainingCount) => {
    expect(await readAllowance(TRIAL, now)).toMatchObject({
      plan: { state, remainingTrialDayCount, canStartTrial: false },
      scans: { remainingCount },
    });
  },
);
