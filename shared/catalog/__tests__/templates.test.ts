import { describe, expect, it } from 'vitest';
import { ROLES } from '@shared/entry';
import { milestoneFieldsSchema } from '@shared/milestone';
import { LOCALES } from '@shared/profile';
import { matchesMilestone } from '@shared/progress';
import { MILESTONE_TEMPLATES, createTemplateMilestone } from '..';
import { TEMPLATE_EXAMPLES } from './templateExamples';

const EXPECTED_ROLES = { operator: ['operator'], assistant: ['first_assist', 'assist'] };

describe.each(Object.entries(TEMPLATE_EXAMPLES))('template %s', (templateId, table) => {
  const template = MILESTONE_TEMPLATES.find(({ id }) => id === templateId);
  const examples = table
    .trim()
    .split('\n')
    .map((line) => line.split(' | '));

  it('has the rows and target counts of the decree, and cites it', () => {
    expect(template.rows.map(({ id, targetCount }) => [id, targetCount])).toEqual(
      examples.map(([id, targetCount]) => [id, Number(targetCount)]),
    );
    for (const locale of LOCALES) expect(template.source[locale]).toContain('397/2020');
  });

  it.each(LOCALES)('gives valid milestone fields in %s', (locale) => {
    for (const row of template.rows) {
      const fields = milestoneFieldsSchema.parse(createTemplateMilestone(row, locale));
      expect(fields).toMatchObject({ name: row.names[locale], targetCount: row.targetCount });
    }
  });

  it.each(examples)(
    'row %s counts only its procedures and roles',
    (rowId, _, roleKind, included, excluded) => {
      const milestone = createTemplateMilestone(
        template.rows.find(({ id }) => id === rowId),
        'cs',
      );
      const listCountedRoles = (procedure) =>
        ROLES.filter((role) => matchesMilestone({ procedure, role }, milestone));

      for (const procedure of included.split('; ')) {
        expect.soft(listCountedRoles(procedure), procedure).toEqual(EXPECTED_ROLES[roleKind]);
      }
      for (const procedure of excluded.split('; ')) {
        expect.soft(listCountedRoles(procedure), procedure).toEqual([]);
      }
    },
  );
});
