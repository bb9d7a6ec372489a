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

/** Wordings that the excluded keywords do not classify correctly. */
const KNOWN_MISCOUNTS = [
  // Counted, because the deciding word is in another item of the list.
  'CŽK, neúspěšný pokus',
  'Central line, failed',
  'Odstranění PMK a CŽK',
  'Osteosyntéza hlezna, sádrová dlaha',
  // Counted, because the deciding word also occurs in wordings that must count.
  'Krvavá repozice luxace ramene',
  'Převaz infikované tržné rány',
  'Removal of below-knee plaster cast',
  'Repozice luxované TEP kyčle',
  // Not counted, because the excluded keyword describes something else in the same item.
  'Insertion and removal of chest drain',
  'Pleurální punkce s odstraněním 800 ml výpotku',
  'Thoracentesis with removal of 1200 ml',
];

it.each(ROW_WORDINGS)(
  '$templateId, row $rowId miscounts only the known wordings',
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
    expect(miscounts).toEqual(
      wordings.filter(({ procedure }) => KNOWN_MISCOUNTS.includes(procedure)),
    );
  },
);

it('excludes no catalog name that a template row or a procedure milestone matches', () => {
  const terms = listProcedures().flatMap(listTerms).map(normalizeTerm);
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
