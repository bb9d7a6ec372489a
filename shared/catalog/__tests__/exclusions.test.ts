import { expect, it } from 'vitest';
import { matchesMilestone, matchesNormalizedRules, normalizeRules } from '@shared/progress';
import {
  MILESTONE_TEMPLATES,
  createProcedureMilestone,
  createTemplateMilestone,
  listProcedures,
} from '..';
import { EXCLUSION_LISTS } from '../keywords/exclusionLists';
import { normalizeTerm } from '../keywords/keywordSets';
import { listTerms } from '../procedures';
import { ROW_WORDINGS } from './wordings';

it.each(ROW_WORDINGS)(
  '$templateId, row $rowId counts each wording as labelled',
  ({ templateId, rowId, wordings }) => {
    const { rows } = MILESTONE_TEMPLATES.find(({ id }) => id === templateId);
    const milestone = createTemplateMilestone(
      rows.find(({ id }) => id === rowId),
      'cs',
    );
    const miscounts = wordings.filter(
      ({ procedure, shouldCount }) =>
        matchesMilestone({ procedure, role: milestone.roles[0] }, milestone) !== shouldCount,
    );
    expect(miscounts).toEqual([]);
  },
);

it('excludes no catalog name that a template row or a procedure milestone matches', () => {
  // The stent row's keywords name the device, so it matches the removal and must exclude it.
  const terms = listProcedures()
    .filter(({ id }) => id !== 'ureteric_stent_removal')
    .flatMap(listTerms)
    .map(normalizeTerm);
  const milestones = [
    ...MILESTONE_TEMPLATES.flatMap(({ rows }) =>
      rows.map((row) => createTemplateMilestone(row, 'en')),
    ),
    ...Object.keys(EXCLUSION_LISTS).map((id) => createProcedureMilestone(id, 'en')),
  ];
  for (const milestone of milestones) {
    const rules = normalizeRules({ ...milestone, roles: ['operator'] });
    const rulesWithoutExclusions = { ...rules, excludedPatterns: [] };
    const excludedTerms = terms.filter(
      (term) =>
        matchesNormalizedRules(term, rulesWithoutExclusions) &&
        !matchesNormalizedRules(term, rules),
    );
    expect(excludedTerms, milestone.name).toEqual([]);
  }
});

it('gives the milestone of a catalog procedure its exclusions', () => {
  const milestone = {
    ...createProcedureMilestone('chest_drain_insertion', 'sk'),
    roles: ['assist'],
  };
  expect(matchesMilestone({ procedure: 'Chest drain', role: 'assist' }, milestone)).toBe(true);
  expect(matchesMilestone({ procedure: 'Chest drain removal', role: 'assist' }, milestone)).toBe(
    false,
  );
});
