import { describe, expect, it } from 'vitest';
import { entrySchema } from '@shared/entry';
import { milestoneSchema } from '@shared/milestone';
import { LOCALES } from '@shared/profile';
import { matchesMilestone } from '@shared/progress';
import { generateEntries, generateMilestones } from '..';

const OPTIONS = { count: 40, seed: 7, endDate: '2026-11-03', monthCount: 24, locale: 'cs' };

describe.each([
  ['generateEntries', generateEntries, entrySchema],
  ['generateMilestones', generateMilestones, milestoneSchema],
])('%s', (_, generateRecords, schema) => {
  it.each(LOCALES)('returns count valid records in %s', (locale) => {
    const records = generateRecords({ ...OPTIONS, locale });
    expect(records).toHaveLength(OPTIONS.count);
    expect(records.map((record) => schema.parse(record))).toEqual(records);
  });

  it('depends only on its options', () => {
    expect(generateRecords(OPTIONS)).toEqual(generateRecords(OPTIONS));
    expect(generateRecords({ ...OPTIONS, seed: 8 })).not.toEqual(generateRecords(OPTIONS));
  });
});

describe('a logbook of 20,000 entries', () => {
  const entries = generateEntries({ ...OPTIONS, count: 20_000 });
  const milestones = generateMilestones(OPTIONS);

  it('has distinct ids and thousands of wordings', () => {
    expect(new Set([...entries, ...milestones].map(({ id }) => id)).size).toBe(20_040);
    expect(new Set(entries.map(({ procedure }) => procedure)).size).toBeGreaterThan(3000);
  });

  it('spans monthCount months up to endDate', () => {
    expect(entries[0].date).toMatch(/^2024-11/);
    expect(entries.at(-1).date).toBe(OPTIONS.endDate);
  });

  it('has a match for each milestone', () => {
    for (const milestone of milestones) {
      expect(
        entries.findLast((entry) => matchesMilestone(entry, milestone)),
        milestone.name,
      ).toBeDefined();
    }
  });
});

it('refuses more than 40 milestones', () => {
  expect(() => generateMilestones({ ...OPTIONS, count: 41 })).toThrow('at most 40');
});
