import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import {
  createMilestone,
  getTimestamp,
  setUpServer,
  signInTwoDevices,
} from '@server/__tests__/testClient';
import { createAccountCipher } from '@server/crypto/accountCipher';
import { accounts, records } from '@server/db/schema';
import { decryptRecord, encryptRecord } from '../storedRecords';

const server = setUpServer();

/** Rewrites the account's milestones and conflict copies without `fieldName`. */
async function removeStoredField(accountId, fieldName) {
  const { database, keyring } = server.dependencies;
  const [account] = await database.select().from(accounts).where(eq(accounts.id, accountId));
  const cipher = createAccountCipher(keyring.masterKeys, account);
  for (const row of await database.select().from(records).where(eq(records.accountId, accountId))) {
    const record = decryptRecord(cipher, row);
    Reflect.deleteProperty(record.value.current ?? record.value.record, fieldName);
    await database.update(records).set(encryptRecord(cipher, record)).where(eq(records.id, row.id));
  }
}

it('completes a milestone stored without excludedKeywords, and sees no conflict in that', async () => {
  const { phone, tablet } = await signInTwoDevices(server);
  const milestone = createMilestone({ updatedAt: getTimestamp(2) });
  await phone.sync({ milestones: [milestone] });
  await tablet.sync({ milestones: [{ ...milestone, targetCount: 5, updatedAt: getTimestamp(1) }] });
  await removeStoredField(phone.user.id, 'excludedKeywords');

  const expected = {
    milestones: [{ targetCount: 20, excludedKeywords: [] }],
    conflicts: [{ record: { targetCount: 5, excludedKeywords: [] } }],
  };
  expect((await phone.http.get('/export')).body).toMatchObject(expected);
  expect((await phone.postSync()).body).toMatchObject(expected);

  const staleWrite = { ...milestone, excludedKeywords: [], updatedAt: getTimestamp(3) };
  expect((await tablet.postSync({ milestones: [staleWrite] })).body).toMatchObject(expected);
});
