import { describe, expect, it } from 'vitest';
import { calculateMilestoneTags, matchesMilestone } from '..';

describe('matchesMilestone', () => {
  it.each([
    ['Laparoskopická APENDEKTÓMIA', 'operator', true],
    ['apendekto\u0301mia', 'operator', true],
    ['Drenáž\u00a0 hrudníka', 'operator', true],
    ['Apendektómia', 'assist', false],
    ['Cholecystektómia', 'operator', false],
  ])('needs only keywords and roles: %s as %s is %s', (procedure, role, expected) => {
    const milestone = { keywords: ['apendektom', 'DRENAZ HRUDNÍKA'], roles: ['operator'] };
    expect(matchesMilestone({ procedure, role }, milestone)).toBe(expected);
  });

  it.each([
    ['OS', true],
    ['Repozice+OS (dlaha)', true],
    ['Laparoskopie', false],
    ['Osteotomie', false],
    ['TUR P', true],
    ['TUR prostaty', false],
  ])('matches a whole-word keyword at word boundaries: %s is %s', (procedure, expected) => {
    const milestone = { keywords: [], wholeWordKeywords: ['os', 'TUR-P'], roles: ['assist'] };
    expect(matchesMilestone({ procedure, role: 'assist' }, milestone)).toBe(expected);
  });

  it.each([[[]], [[' ']], [['\u200b']], [['.*']]])(
    'matches nothing with keywords %j',
    (keywords) => {
      const milestone = { keywords, wholeWordKeywords: keywords, roles: ['assist'] };
      expect(matchesMilestone({ procedure: 'Chest drain', role: 'assist' }, milestone)).toBe(false);
    },
  );

  it('still checks the role with matchesAnyProcedure', () => {
    const milestone = { keywords: [], matchesAnyProcedure: true, roles: ['operator'] };
    expect(matchesMilestone({ procedure: 'Suture', role: 'operator' }, milestone)).toBe(true);
    expect(matchesMilestone({ procedure: 'Suture', role: 'assist' }, milestone)).toBe(false);
  });

  it('counts a tag whatever the role, and drops an excluded match', () => {
    const milestone = { id: 'm', keywords: ['hernia'], roles: ['operator'] };
    const tagged = { procedure: 'Suture', role: 'observer', milestoneIds: ['m'] };
    const excluded = { procedure: 'Hernia', role: 'operator', excludedMilestoneIds: ['m'] };
    expect(matchesMilestone(tagged, milestone)).toBe(true);
    expect(matchesMilestone(excluded, milestone)).toBe(false);
  });
});

describe('calculateMilestoneTags', () => {
  it.each([
    ['Hernia', true, ['other'], []],
    ['Hernia', false, ['other'], ['m']],
    ['Suture', true, ['other', 'm'], []],
    ['Suture', false, ['other'], []],
  ])('%s with shouldCount %s', (procedure, shouldCount, milestoneIds, excludedMilestoneIds) => {
    const milestone = { id: 'm', keywords: ['hernia'], roles: ['operator'] };
    const entry = {
      procedure,
      role: 'operator',
      milestoneIds: ['m', 'other'],
      excludedMilestoneIds: ['m'],
    };
    expect(calculateMilestoneTags(entry, milestone, shouldCount)).toEqual({
      milestoneIds,
      excludedMilestoneIds,
    });
  });
});
