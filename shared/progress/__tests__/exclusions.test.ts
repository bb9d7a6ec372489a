import { describe, expect, it } from 'vitest';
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
  ['Drain removal & chest drain', true],
  ['Odstranění drénu, CŽK, extrakce stehů', true],
  ['Chest drain removal, wound suture', false],
  ['Chest drain removal, and odstranění CŽK', false],
  ['Removal of a chest drain', false],
  ['Extrakce 3,5 mm šroubu po osteosyntéze', false],
  ['Odstranění vstupů (PMK, CŽK)', false],
  ['Odstranění vstupů (PMK), CŽK', true],
  ['Chest drain with removal of sutures', true],
  ['Chest, removal, drain', false],
])('cancels only the listed procedure that has the keyword: %s is %s', (procedure, expected) => {
  const rules = {
    keywords: ['chest drain', 'osteosynt'],
    wholeWordKeywords: ['CŽK'],
    excludedKeywords: ['removal', 'EXTRAKC', 'odstranění'],
  };
  expect(matchesProcedure(procedure, rules)).toBe(expected);
});

describe.each([
  {
    rule: 'a word on its own describes the procedure before it',
    counted: ['CVC, failed arterial line', 'CVC insertion, flush', 'Right CVC (failed left)'],
    excluded: ['CVC, failed', 'CVC, right IJ, failed x2', 'CVC insertion (failed)', 'CVC, flush'],
  },
  {
    rule: 'listed devices share an action',
    counted: ['Removal of drain and new CVC', 'Failed PICC and CVC', 'CVC + drain removal'],
    excluded: ['Removal of drain, NGT and CVC', 'Removal of drain+CVC', 'CVC and drain removal'],
  },
  {
    rule: 'listed actions share a device',
    counted: ['Insertion and removal of CVC', 'CVC removal and reinsertion'],
    excluded: ['Flush and removal of CVC', 'CVC removal and failed reinsertion'],
  },
  {
    rule: 'an earlier event or a reason is judged separately',
    counted: ['CVC after failed PICC', 'CVC for failed access', 'Post-arrest CVC', 'Posterior CVC'],
    excluded: ['X-ray post CVC', 'Post-CVC X-ray', 'CVC for TPN failed', 'Removal for CVC sepsis'],
  },
  {
    rule: 'a word about a fluid or an old device is ignored',
    counted: ['CVC - removal of 20 ml', 'Exchange of failed CVC'],
    excluded: ['CVC - removal of 2 lines'],
  },
])('$rule', ({ counted, excluded }) => {
  const rules = { keywords: ['CVC'], excludedKeywords: ['removal', 'failed', 'flush', 'post'] };
  it.each(counted)('counts %s', (procedure) => {
    expect(matchesProcedure(procedure, rules)).toBe(true);
  });
  it.each(excluded)('excludes %s, but only with excludedKeywords', (procedure) => {
    expect(matchesProcedure(procedure, rules)).toBe(false);
    expect(matchesProcedure(procedure, { keywords: rules.keywords })).toBe(true);
  });
});

it.each(['LCHE, gastroskopie', 'Gastroskopie a CŽK'])(
  'does not extend an excluded procedure to its neighbour: %s',
  (procedure) => {
    const rules = { matchesAnyProcedure: true, excludedKeywords: ['gastroskop'] };
    expect(matchesProcedure(procedure, rules)).toBe(true);
  },
);

it('matches an excluded keyword only at the start of a word', () => {
  const rules = { keywords: ['repozice'], excludedKeywords: ['krvav'] };
  expect(matchesProcedure('Krvavá repozice', rules)).toBe(false);
  expect(matchesProcedure('Nekrvavá repozice', rules)).toBe(true);
});

it('ignores an excluded keyword inside a longer keyword', () => {
  const rules = { wholeWordKeywords: ['ex-fix'], excludedKeywords: ['ex'] };
  expect(matchesProcedure('Ex-fix', rules)).toBe(true);
  expect(matchesProcedure('Ex-fix ex', rules)).toBe(false);
});

it.each([
  ['ORIF ankle, cast', '!ORIF', false],
  ['Cast (with ORIF)', '! ORIF', false],
  ['ORIF ankle, cast', 'ORIF', true],
  ['Cast, awaiting ORIF', '!ORIF', true],
  ['Cast!', '!', true],
])(
  'cancels the entry only with an exclamation mark: %s with %s is %s',
  (procedure, keyword, expected) => {
    expect(matchesProcedure(procedure, { keywords: ['cast'], excludedKeywords: [keyword] })).toBe(
      expected,
    );
  },
);

it('lets both kinds of keyword span a separator', () => {
  const rules = { keywords: ['incision and drainage'], excludedKeywords: ['removal'] };
  expect(matchesProcedure('Nail removal, incision and drainage', rules)).toBe(true);
  expect(matchesProcedure('Incision and drainage tube removal', rules)).toBe(false);

  const spanningRules = { keywords: ['abscess'], excludedKeywords: ['incision and drainage'] };
  expect(matchesProcedure('Abscess incision and drainage', spanningRules)).toBe(false);
  expect(matchesProcedure('Incision and drainage of abscess', spanningRules)).toBe(false);
});

it.each([
  ['Repozice při OS', false],
  ['Repozice (os)', false],
  ['Repozice kosti', true],
  ['Repozice kosti při OS', false],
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
