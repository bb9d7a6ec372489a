import { expect, it } from 'vitest';
import { calculateMilestoneTags, matchesMilestone } from '..';

function matchesProcedure(procedure, rules) {
  return matchesMilestone(
    { procedure, role: 'operator' },
    { keywords: [], roles: ['operator'], ...rules },
  );
}

it.each([
  ['Chest drain', true],
  ['Chest drain REMOVAL', false],
  ['Odstraneni CŽK', false],
  ['Extrakcia osteosyntetického materiálu', false],
  ['Extrakce kovu po osteosyntéze', false],
  ['Chest drain removal; chest drain insertion', true],
  ['Chest drain insertion and removal of sutures', true],
  ['Extrakce kovu a reosteosyntéza', true],
  ['Extrakce kovu,reosteosyntéza', true],
  ['Extrakce kovu et reosteosyntéza', true],
  ['Odstranění PMK+CŽK', true],
  ['Drain removal & chest drain', true],
  ['Odstranění drénu, CŽK, extrakce stehů', true],
  ['Chest drain removal, wound suture', false],
  ['Chest drain removal, and odstranění CŽK', false],
  ['Removal of a chest drain', false],
  ['Extrakce 3,5 mm šroubu po osteosyntéze', false],
  ['Odstranění vstupů (PMK, CŽK)', false],
  ['Odstranění vstupů (PMK), CŽK', true],
  ['Chest drain with removal', false],
  ['Chest, removal, drain', false],
])('cancels only the listed procedure that has the keyword: %s is %s', (procedure, expected) => {
  const rules = {
    keywords: ['chest drain', 'osteosynt'],
    wholeWordKeywords: ['CŽK'],
    excludedKeywords: ['removal', 'EXTRAKC', 'odstranění'],
  };
  expect(matchesProcedure(procedure, rules)).toBe(expected);
});

it('lets both kinds of keyword span a separator', () => {
  const rules = { keywords: ['incision and drainage'], excludedKeywords: ['removal'] };
  expect(matchesProcedure('Nail removal, incision and drainage', rules)).toBe(true);
  expect(matchesProcedure('Incision and drainage tube removal', rules)).toBe(false);

  const spanningRules = { keywords: ['abscess'], excludedKeywords: ['and drainage'] };
  expect(matchesProcedure('Abscess incision and drainage', spanningRules)).toBe(false);
  expect(matchesProcedure('Incision and drainage of abscess', spanningRules)).toBe(false);
});

it.each([
  ['Repozice s OS', false],
  ['Repozice (os)', false],
  ['Repozice kosti', true],
  ['Repozice kosti s OS', false],
])(
  'matches a keyword of up to three characters as a whole word: %s is %s',
  (procedure, expected) => {
    const rules = { keywords: ['repozice'], excludedKeywords: ['OS'] };
    expect(matchesProcedure(procedure, rules)).toBe(expected);
  },
);

it.each([
  ['Sutura', true],
  ['Převaz', false],
  ['Převaz, převaz; ', false],
  ['Převaz a nekrektomie', true],
])('applies to matchesAnyProcedure: %s is %s', (procedure, expected) => {
  const rules = { matchesAnyProcedure: true, excludedKeywords: ['prevaz'] };
  expect(matchesProcedure(procedure, rules)).toBe(expected);
});

it.each([[undefined], [[]], [['', ' ', '\u200b']], [['.*']]])(
  'excludes nothing with excludedKeywords %j',
  (excludedKeywords) => {
    expect(matchesProcedure('Chest drain', { keywords: ['drain'], excludedKeywords })).toBe(true);
  },
);

it('counts an excluded procedure once it is tagged', () => {
  const milestone = {
    id: 'm',
    keywords: ['drain'],
    excludedKeywords: ['removal'],
    roles: ['operator'],
  };
  const entry = { procedure: 'Drain removal', role: 'operator' };
  const tags = calculateMilestoneTags(entry, milestone, true);
  expect(tags.milestoneIds).toEqual(['m']);
  expect(matchesMilestone({ ...entry, ...tags }, milestone)).toBe(true);
});
