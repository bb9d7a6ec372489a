import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { insertCapture } from '@/lib/capture/captureRepository';
import { updateProfile } from '@/lib/db';
import { TODAY } from '@/lib/db/__tests__/fixtures';
import { i18n } from '@/lib/i18n';
import { describeUnsyncedData } from '@/lib/i18n/describeUnsyncedData';
import { setUpServer } from '@/lib/sync/__tests__/serverFixtures';
import { createEmail } from '@dev/testing/testAccounts';
import { HOUR_MS } from '@shared/date';
import { TestApp } from './TestApp';

const server = setUpServer();

it('counts a profile change and a conflict resolution until they are synced', async () => {
  const app = await TestApp.createSignedIn(server);
  app.setOnline(false);
  await app.state.database.write('local', async (connection) => {
    await updateProfile(connection, { workplace: 'UNB', locale: 'cs' });
    await connection.runStatement(
      `INSERT INTO conflicts (id, record_type, record_id, resolved_at, is_pending)
       VALUES (?, 'entry', ?, ?, 1)`,
      [randomUUID(), randomUUID(), new Date().toISOString()],
    );
  });
  const offlineCounts = await app.manager.countUnsyncedData();
  app.setOnline(true);
  await app.runSync();
  const syncedCounts = await app.manager.countUnsyncedData();

  const t = i18n.getFixedT('en');
  expect(offlineCounts).toMatchObject({ profileFieldCount: 1, resolutionCount: 1 });
  expect(describeUnsyncedData(t, offlineCounts)).toMatch(/conflicting versions\n.*your profile/);
  expect(describeUnsyncedData(t, syncedCounts)).toBe('');
});

it('erases a capture after 24 hours while the session is expired', async () => {
  const app = await TestApp.createSignedIn(server);
  const { database } = app.state;
  await app.expireSession();
  for (const ageHours of [1, 25]) {
    const createdAt = new Date(Date.now() - ageHours * HOUR_MS).toISOString();
    const capture = { id: randomUUID(), locale: 'sk', referenceDate: TODAY, createdAt };
    await database.write('captures', (connection) =>
      insertCapture(connection, capture, { kind: 'scan', redactedText: 'Apendektómia' }),
    );
  }
  await app.launchProcess();
  await app.signIn(createEmail());

  expect(app.confirmErasure.mock.calls[0][0]).toMatchObject({ captureCount: 1 });
});
