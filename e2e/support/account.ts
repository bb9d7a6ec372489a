import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import type { ApiClient } from '@/lib/api';
import type { EntitlementState } from '@dev/server/devEntitlement';
import { createEmail, createTestApiClient } from '@dev/testing/testAccounts';
import type { TestServer } from '@dev/testing/testServer';
import { monthlyUsage } from '@server/db/schema';
import { MAX_SYNC_RECORD_COUNT, type SyncRequest } from '@shared/api';
import { getUsageMonth } from '@shared/billing';
import { splitIntoBatches } from '@shared/collections';
import { getToday } from '@shared/date';
import { ENTRY_DEFAULTS, ROLES, type Entry } from '@shared/entry';
import { MILESTONE_DEFAULTS, type Milestone } from '@shared/milestone';
import { TERMS_VERSION, type Profile } from '@shared/profile';
import type { Badge } from '@shared/progress';

interface AiSettings {
  mode?: 'normal' | 'fixed' | 'slow' | 'unavailable';
  transcript?: string | null;
  delayMs?: number;
}

export interface AccountSeed {
  /** Overrides fields of a finished Setup. Null leaves Setup to be done. */
  profile?: Partial<Profile> | null;
  entries?: Partial<Entry>[];
  milestones?: Partial<Milestone>[];
  badges?: Badge[];
  entitlement?: EntitlementState;
  /** The drafts already made this month. */
  usage?: { scans?: number; voice?: number };
}

export interface Account {
  email: string;
  /** The API as this account, outside the browser. `exportData` shows what the server holds. */
  api: ApiClient;
  /** The seeded records, complete. */
  entries: Entry[];
  milestones: Milestone[];
  /** An open app learns of the change at its next sync. */
  setEntitlement(state: EntitlementState): Promise<unknown>;
  setAi(settings: AiSettings): Promise<unknown>;
}

function createEntry(fields: Partial<Entry>, now: string): Entry {
  return {
    ...ENTRY_DEFAULTS,
    id: randomUUID(),
    date: getToday(),
    procedure: 'Appendectomy',
    role: 'assist',
    source: 'manual',
    createdLocalDate: fields.date ?? getToday(),
    createdAt: now,
    updatedAt: now,
    ...fields,
  };
}

function createMilestone(fields: Partial<Milestone>, now: string): Milestone {
  return {
    ...MILESTONE_DEFAULTS,
    id: randomUUID(),
    name: 'Appendectomies',
    type: 'curriculum',
    targetCount: 10,
    roles: [...ROLES],
    createdAt: now,
    updatedAt: now,
    ...fields,
  };
}

function splitIntoWriteBatches<Item>(records: Item[]) {
  const writes = records.map((record) => ({ ...record, baseRevision: 0 }));
  return splitIntoBatches(writes, MAX_SYNC_RECORD_COUNT);
}

async function seedRecords(account: Account, { profile, badges }: AccountSeed, now: string) {
  const finishedSetup: Partial<Profile> = {
    specialty: 'general_surgery',
    stage: 'trainee',
    termsAcceptedAt: now,
    termsVersion: TERMS_VERSION,
  };
  const requests: Partial<SyncRequest>[] = [
    ...splitIntoWriteBatches(account.milestones).map((milestones) => ({ milestones })),
    ...splitIntoWriteBatches(account.entries).map((entries) => ({ entries })),
    { badges, profile: profile === null ? {} : { ...finishedSetup, ...profile } },
  ];
  const deviceId = randomUUID();
  let cursor = 0;
  for (const request of requests) {
    const reply = await account.api.syncRecords({ ...request, deviceId, cursor });
    expect(reply.rejected, 'rejected seed records').toEqual([]);
    cursor = reply.cursor;
  }
}

export async function createSeededAccount(server: TestServer, seed: AccountSeed) {
  const { user, ...tokens } = await server.signIn(createEmail());
  const api = createTestApiClient(server.url, tokens);
  const now = new Date().toISOString();
  const account: Account = {
    email: user.email,
    api,
    entries: (seed.entries ?? []).map((fields) => createEntry(fields, now)),
    milestones: (seed.milestones ?? []).map((fields) => createMilestone(fields, now)),
    setEntitlement: (state) => api.requestApi('PUT', '/dev/entitlement', { state }),
    setAi: (settings) => api.requestApi('PUT', '/dev/ai', settings),
  };
  await seedRecords(account, seed, now);
  if (seed.entitlement) await account.setEntitlement(seed.entitlement);
  if (seed.usage) {
    const usageRow = { ...seed.usage, accountId: user.id, month: getUsageMonth(new Date()) };
    await server.dependencies.database.insert(monthlyUsage).values(usageRow);
  }
  return account;
}
