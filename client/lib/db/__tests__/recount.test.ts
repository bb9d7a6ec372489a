import fc from 'fast-check';
import { expect, it } from 'vitest';
import { openTestDatabase } from '@dev/testing/sqlcipher';
import {
  countEntries,
  getProgress,
  getProgressOverview,
  listEntries,
  listFrequentTerms,
  listMilestones,
  previewRules,
} from '..';
import { TODAY } from './fixtures';
import { LogbookModel, countOccurrences, foldText } from './logbookModel';
import { OPERATIONS, stepArbitrary } from './logbookOperations';

async function expectEntries(connection, model) {
  const { items } = await listEntries(connection);
  const entries = [...model.entries.values()];
  expect(items).toHaveLength(entries.length);
  for (const { entry } of items) {
    expect(entry).toEqual({ ...model.entries.get(entry.id), updatedAt: expect.any(String) });
  }
  expect((await countEntries(connection)).countsByMonth).toEqual(
    countOccurrences(entries.map(({ date }) => date.slice(0, 7))),
  );
  for (const field of ['procedure', 'setting']) {
    const terms = await listFrequentTerms(connection, field, '', 100);
    expect(Object.fromEntries(terms.map((term) => [foldText(term.text), term.entryCount]))).toEqual(
      countOccurrences(entries.flatMap((entry) => entry[field] ?? []).map(foldText)),
    );
  }
}

async function expectMilestones(connection, model) {
  const milestones = await listMilestones(connection);
  expect(milestones).toHaveLength(model.milestones.size);
  for (const { id, count } of milestones) {
    const expected = model.milestones.get(id);
    const expectedIds = model.listMatchIds(expected);
    const { items } = await listEntries(connection, { milestoneId: id });
    expect(items.map(({ entry }) => entry.id).sort()).toEqual(expectedIds);
    expect(count).toBe(expected.initialCount + expectedIds.length);
    expect((await previewRules(connection, expected)).entryCount).toBe(expectedIds.length);
  }
}

async function expectProgress(connection, model) {
  const { months, years, totals } = await getProgressOverview(connection, TODAY);
  const buckets = [...months, ...years];
  expect(buckets).toEqual(
    buckets.map(({ period }) => ({ period, ...model.calculateTotals(period) })),
  );
  expect(totals).toEqual(model.calculateTotals(''));
  expect(await getProgress(connection, TODAY)).toMatchObject({
    xp: model.calculateXp(),
    ...model.calculateStreaks(TODAY),
  });
}

it('keeps stored counts, aggregates and XP equal to a recount after any operations', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 50, size: 'max' });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const database = await openTestDatabase();
    const model = new LogbookModel();
    try {
      for (const step of steps) {
        await database.write('local', (connection) =>
          OPERATIONS[step.operationName](connection, model, step),
        );
        model.awardBadges();
        for (const expectState of [expectEntries, expectMilestones, expectProgress]) {
          await database.read((connection) => expectState(connection, model));
        }
      }
    } finally {
      await database.close();
    }
  });
  await fc.assert(property, { seed: 20260318, numRuns: 30 });
});
