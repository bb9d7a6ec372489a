import { expect } from 'vitest';
import { MILESTONE_TEMPLATES, createTemplateMilestone } from '@shared/catalog';
import { ROW_WORDINGS } from '@shared/catalog/__tests__/wordings';
import { listMilestones } from '..';
import { addEntry, addMilestone, test } from './fixtures';

test.for(ROW_WORDINGS)(
  '$templateId, row $rowId stores the labelled count, created before or after its entries',
  async ({ templateId, rowId, wordings }, { connection }) => {
    const { rows } = MILESTONE_TEMPLATES.find(({ id }) => id === templateId);
    const fields = createTemplateMilestone(
      rows.find(({ id }) => id === rowId),
      'cs',
    );
    await addMilestone(connection, fields);
    for (const { procedure } of wordings)
      await addEntry(connection, { procedure, role: fields.roles[0] });
    await addMilestone(connection, fields);

    const expectedCount = wordings.filter(({ shouldCount }) => shouldCount).length;
    const milestones = await listMilestones(connection);
    expect(milestones.map(({ count }) => count)).toEqual([expectedCount, expectedCount]);
  },
);
