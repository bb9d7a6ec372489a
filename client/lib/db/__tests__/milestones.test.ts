import { expect } from 'vitest';
import {
  awardBadges,
  deleteEntry,
  deleteMilestone,
  getAchievements,
  getEntryDetail,
  getMilestoneDetail,
  getProgressOverview,
  listBadges,
  listEntries,
  listMilestones,
  previewRules,
  setMilestoneMembership,
  setValues,
  updateMilestone,
} from '..';
import { NOW, TODAY, addEntry, addMilestone, listBadgeCodes, test } from './fixtures';

test('shows 199 of 200 as 99% with no badge, and completes at 200', async ({ connection }) => {
  const { milestone } = await addMilestone(connection, { targetCount: 200, initialCount: 198 });
  await addEntry(connection);
  expect(await getMilestoneDetail(connection, milestone.id, TODAY)).toMatchObject({
    count: 199,
    percentage: 99,
    completedAt: null,
  });
  expect(listBadgeCodes(await listBadges(connection))).toEqual(['first_entry']);

  const { reward } = await addEntry(connection);
  expect(listBadgeCodes(reward.newBadges)).toEqual(['milestone']);
  expect(await getMilestoneDetail(connection, milestone.id, TODAY)).toMatchObject({
    percentage: 100,
    status: 'completed',
    completedAt: NOW.toISOString(),
  });
});

test('gives the badge and its XP once, and keeps both after deletions', async ({ connection }) => {
  const { milestone } = await addMilestone(connection, { targetCount: 1 });
  const { entry } = await addEntry(connection);
  await deleteEntry(connection, entry.id, NOW);
  expect(await getMilestoneDetail(connection, milestone.id, TODAY)).toMatchObject({
    count: 0,
    completedAt: null,
  });
  expect((await addEntry(connection)).reward).toMatchObject({ xpGained: 10, newBadges: [] });

  await deleteMilestone(connection, milestone.id, NOW);
  expect(await getMilestoneDetail(connection, milestone.id, TODAY)).toBeNull();
  const { xp, badges } = await getAchievements(connection, TODAY);
  expect(xp).toBe(110);
  expect(badges).toHaveLength(13);
  expect(badges.slice(0, 3)).toMatchObject([
    { code: 'first_entry', earnedAt: NOW.toISOString() },
    { code: 'milestone', earnedAt: NOW.toISOString(), milestoneName: milestone.name },
    { code: 'milestones_5', earnedAt: null, count: 1, targetCount: 5 },
  ]);
});

test('awards the five-milestone badge together with the fifth milestone', async ({
  connection,
}) => {
  for (let index = 0; index < 4; index++) await addMilestone(connection, { initialCount: 2 });
  const { reward } = await addMilestone(connection, { initialCount: 2 });
  expect(listBadgeCodes(reward.newBadges)).toEqual(['milestone', 'milestones_5']);
});

test('awards no badge until a pull is complete', async ({ connection }) => {
  await setValues(connection, { isPullIncomplete: true });
  expect((await addEntry(connection)).reward).toMatchObject({ xpGained: 10, newBadges: [] });
  await setValues(connection, { isPullIncomplete: false });
  expect(listBadgeCodes(await awardBadges(connection, NOW))).toEqual(['first_entry']);
});

test('recounts after a rule change, as its preview said, keeping tags and exclusions', async ({
  connection,
}) => {
  const { milestone } = await addMilestone(connection, { targetCount: 3 });
  const { entry: falseMatch } = await addEntry(connection, {
    procedure: 'Drain after appendectomy',
  });
  const { entry: tagged } = await addEntry(connection, { procedure: 'Ileocaecal resection' });
  for (const procedure of ['APPE', 'APPE', 'Appendicostomy'])
    await addEntry(connection, { procedure });
  const milestoneId = milestone.id;
  await setMilestoneMembership(connection, {
    milestoneId,
    entryIds: [falseMatch.id],
    shouldCount: false,
  });
  await setMilestoneMembership(connection, {
    milestoneId,
    entryIds: [tagged.id],
    shouldCount: true,
  });

  const fields = { ...milestone, wholeWordKeywords: ['appe'] };
  expect(await previewRules(connection, fields)).toEqual({
    entryCount: 3,
    examples: [
      { text: 'APPE', entryCount: 2 },
      { text: 'Ileocaecal resection', entryCount: 1 },
    ],
    otherRoleCount: 0,
    excluded: { entryCount: 0, examples: [] },
  });
  expect(await updateMilestone(connection, milestone, fields, NOW)).toMatchObject({
    xpGained: 100,
    milestoneChanges: [{ countBefore: 1, countAfter: 3 }],
  });
  expect((await getEntryDetail(connection, tagged.id)).milestones).toMatchObject([
    { id: milestoneId, isManualTag: true },
  ]);
  expect((await getEntryDetail(connection, falseMatch.id)).milestones).toEqual([]);
});

test('forecasts from the last 90 days and draws the cumulative curve', async ({ connection }) => {
  const { milestone } = await addMilestone(connection, {
    targetCount: 10,
    initialCount: 5,
    dueDate: '2026-06-30',
  });
  for (const date of ['2025-12-18', '2025-12-19', '2026-02-01', '2026-02-01'])
    await addEntry(connection, { date });
  expect(await getMilestoneDetail(connection, milestone.id, TODAY)).toMatchObject({
    status: 'on_track',
    forecastDate: '2026-04-17',
    curve: [
      { date: '2025-12-17', count: 5 },
      { date: '2025-12-18', count: 6 },
      { date: '2025-12-19', count: 7 },
      { date: '2026-02-01', count: 9 },
      { date: TODAY, count: 9 },
    ],
  });
});

test('lists the most urgent milestone first and the completed last', async ({ connection }) => {
  for (const fields of [
    { initialCount: 2 },
    {},
    { dueDate: '2026-12-31' },
    { dueDate: '2026-01-01' },
  ])
    await addMilestone(connection, fields);
  const { milestones, overall } = await getProgressOverview(connection, TODAY);
  expect(milestones.map(({ status }) => status)).toEqual([
    'overdue',
    'behind',
    'no_due_date',
    'completed',
  ]);
  expect(overall).toMatchObject({ count: 2, targetCount: 8, percentage: 25 });
});

test('lists and counts the matches removed from one milestone', async ({ connection }) => {
  const { milestone } = await addMilestone(connection);
  const { milestone: otherMilestone } = await addMilestone(connection);
  const { entry } = await addEntry(connection);
  await addEntry(connection);
  const change = { milestoneId: milestone.id, entryIds: [entry.id], shouldCount: false };
  await setMilestoneMembership(connection, change, NOW);

  const { items } = await listEntries(connection, { excludedMilestoneId: milestone.id });
  expect(items.map((item) => item.entry.id)).toEqual([entry.id]);
  expect(await getMilestoneDetail(connection, milestone.id, TODAY)).toMatchObject({
    count: 1,
    excludedCount: 1,
  });
  expect(await getMilestoneDetail(connection, otherMilestone.id, TODAY)).toMatchObject({
    count: 2,
    excludedCount: 0,
  });
});

test('counts stored procedures with a NUL, an emoji or half of one', async ({ connection }) => {
  for (const character of ['\u0000', '😀', '\ud83d']) {
    await addEntry(connection, { procedure: `Left ${character} hernia repair` });
  }
  await addMilestone(connection, { keywords: ['hernia'] });

  expect(await listMilestones(connection)).toMatchObject([{ count: 3 }]);
});
