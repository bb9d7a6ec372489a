import fc from 'fast-check';
import { ENTRY_DEFAULTS, ENTRY_SOURCES, ROLES } from '@shared/entry';
import * as db from '..';
import { rebuildDerivedTables } from '../derived/rebuild';
import { createMilestoneFields } from './fixtures';
import { isCounted, matchesRules } from './logbookModel';

// The pools are small, so that operations often hit the same record, month and term.

function createIdArbitrary(prefix, max) {
  return fc.nat({ max }).map((index) => `${prefix}0000000-0000-4000-8000-00000000000${index}`);
}

const entryId = createIdArbitrary('e', 7);
const milestoneId = createIdArbitrary('a', 2);
const milestoneIds = fc.uniqueArray(milestoneId, { maxLength: 1 });
const keywords = fc.subarray(['apendektóm', 'OS', 'HERNIA', '%'], { maxLength: 2 });

const newEntry = fc.record({
  id: entryId,
  source: fc.constantFrom(...ENTRY_SOURCES),
  fields: fc
    .record({
      date: fc.constantFrom('2024-12-31', '2026-01-31', '2026-02-01', '2026-02-02'),
      procedure: fc.constantFrom(
        'Apendektómia',
        'APENDEKTOMIA',
        'Laparoskopie',
        'OS, hernia',
        'Herniae 20%',
        'Revízia OS',
        'Revize OS, apendektomie',
      ),
      role: fc.constantFrom(...ROLES),
      setting: fc.constantFrom(null, 'Sála 1', 'sala 1', 'JIS'),
      durationMin: fc.option(fc.integer({ min: 1, max: 1440 })),
      milestoneIds,
      excludedMilestoneIds: milestoneIds,
    })
    .map((fields) => ({ ...ENTRY_DEFAULTS, ...fields })),
});

const newMilestone = fc.record({
  id: milestoneId,
  fields: fc
    .record({
      keywords,
      wholeWordKeywords: keywords,
      excludedKeywords: fc.subarray(['REVÍZ', 'hernia', 'tomia']),
      matchesAnyProcedure: fc.constantFrom(false, false, true),
      roles: fc.subarray([...ROLES], { minLength: 1 }),
      targetCount: fc.integer({ min: 1, max: 6 }),
      initialCount: fc.nat({ max: 1 }),
    })
    .map(createMilestoneFields),
});

async function pullRecords(connection, table, versions) {
  const records = versions.map((version) => ({ deletedAt: null, ...version, revision: 1 }));
  await db.storeRemoteRecords(connection, { [table]: records });
  await db.awardBadges(connection);
}

/** Each operation applies one change to the database and to the model. */
export const OPERATIONS = {
  async createEntry(connection, model, { entry, now }) {
    await db.createEntry(connection, entry, now);
    model.setEntry(db.buildEntry(entry, now));
  },
  async updateEntry(connection, model, { entry, now }) {
    const original = model.entries.get(entry.id) ?? db.buildEntry(entry, now);
    await db.updateEntry(connection, original, entry.fields, now);
    model.setEntry({ ...original, ...entry.fields });
  },
  async deleteEntry(connection, model, { entry, now }) {
    await db.deleteEntry(connection, entry.id, now);
    model.entries.delete(entry.id);
  },
  async saveMilestone(connection, model, { milestone, now }) {
    const [original] = await db.getLiveRecords(connection, 'milestones', [milestone.id]);
    if (original) await db.updateMilestone(connection, original, milestone.fields, now);
    else await db.createMilestones(connection, [milestone], now);
    model.milestones.set(milestone.id, { id: milestone.id, ...milestone.fields });
  },
  async deleteMilestone(connection, model, { milestone, now }) {
    await db.deleteMilestone(connection, milestone.id, now);
    model.milestones.delete(milestone.id);
  },
  async setMembership(
    connection,
    model,
    { entry: { id }, milestone: { id: milestoneId }, shouldCount, now },
  ) {
    await db.setMilestoneMembership(connection, { milestoneId, entryIds: [id], shouldCount }, now);
    const [entry, milestone] = [model.entries.get(id), model.milestones.get(milestoneId)];
    if (!entry || !milestone || isCounted(entry, milestone) === shouldCount) return;
    const isOverride = matchesRules(entry, milestone) !== shouldCount;
    const updateIds = (ids, shouldInclude) =>
      ids.filter((other) => other !== milestoneId).concat(shouldInclude ? [milestoneId] : []);
    model.setEntry({
      ...entry,
      milestoneIds: updateIds(entry.milestoneIds, isOverride && shouldCount),
      excludedMilestoneIds: updateIds(entry.excludedMilestoneIds, isOverride && !shouldCount),
    });
  },
  async pullEntries(connection, model, { batch }) {
    await pullRecords(connection, 'entries', batch);
    for (const entry of batch) model.setEntry(entry);
  },
  async pullTombstones(connection, model, { batch, now }) {
    await pullRecords(
      connection,
      'entries',
      batch.map((entry) => db.createTombstone(entry, now)),
    );
    for (const entry of batch) {
      model.setEntry(entry);
      model.entries.delete(entry.id);
    }
  },
  async pullMilestone(connection, model, { milestone: { id, fields }, now }) {
    const milestone = { id, ...fields, createdAt: now.toISOString(), updatedAt: now.toISOString() };
    await pullRecords(connection, 'milestones', [milestone]);
    model.milestones.set(id, milestone);
  },
  async finishImport(connection, model, { batch }) {
    await db.importRecords(connection, { entries: batch });
    await db.finishImport(connection);
    for (const entry of batch.filter(({ id }) => !model.entries.has(id))) model.setEntry(entry);
  },
  async undoImport(connection, _model, { batch }) {
    await db.importRecords(connection, { entries: batch });
    await db.undoImport(connection);
  },
  rebuildDerivedTables,
};

const now = fc.integer({ min: 12, max: 18 }).map((day) => new Date(`2026-03-${day}T12:00`));

export const stepArbitrary = fc.record({
  operationName: fc.constantFrom(...Object.keys(OPERATIONS)),
  entry: newEntry,
  batch: fc.array(
    fc.tuple(newEntry, now).map((args) => db.buildEntry(...args)),
    { maxLength: 3 },
  ),
  milestone: newMilestone,
  shouldCount: fc.boolean(),
  now,
});
