import { expect, it } from 'vitest';
import { updateEntry } from '@/lib/db';
import { addEntry, addMilestone, test } from '@/lib/db/__tests__/fixtures';
import { findLeadingChange, listMilestoneCandidates, previewMilestones } from '..';

test('the preview of an edit equals the counts that saving it gives', async ({ connection }) => {
  const addNamedMilestone = async (name, rules) =>
    (await addMilestone(connection, { name, targetCount: 25, ...rules })).milestone.id;
  await addNamedMilestone('A: unchanged', { initialCount: 17 });
  await addNamedMilestone('B: matches the new role', { roles: ['operator'] });
  const excludedId = await addNamedMilestone('C: excluded', {});
  const taggedId = await addNamedMilestone('D: tagged', { keywords: [] });
  const { entry } = await addEntry(connection);
  const fields = {
    ...entry,
    role: 'operator',
    milestoneIds: [taggedId],
    excludedMilestoneIds: [excludedId],
  };

  const previews = previewMilestones(await listMilestoneCandidates(connection, entry.id), fields);
  const { milestoneChanges } = await updateEntry(connection, entry, fields);

  expect(previews).toMatchObject([{ countBefore: 18, countAfter: 18 }, ...milestoneChanges]);
  expect(previews.filter(({ isExcluded }) => isExcluded)).toMatchObject([{ id: excludedId }]);
});

it('leads with the open milestone that is closest to its target', () => {
  const changes = [
    { name: 'already complete', countBefore: 30, countAfter: 31, targetCount: 10 },
    { name: 'distant', countBefore: 99, countAfter: 100, targetCount: 500 },
    { name: 'decreased', countBefore: 24, countAfter: 23, targetCount: 25 },
    { name: 'closest', countBefore: 17, countAfter: 18, targetCount: 25 },
  ];
  expect(findLeadingChange(changes).name).toBe('closest');
});
