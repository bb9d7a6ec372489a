import { expect, it } from 'vitest';
import { listCelebrations } from '../celebrations';

const REWARD = { xpGained: 10, levelBefore: 2, levelAfter: 2, milestoneChanges: [], newBadges: [] };

it('lists nothing for an ordinary save or a lost level', () => {
  expect(listCelebrations(REWARD)).toEqual([]);
  expect(listCelebrations({ ...REWARD, xpGained: -10, levelAfter: 1 })).toEqual([]);
});

it('lists a completed milestone before a new level and other badges', () => {
  const newBadges = [{ code: 'first_entry' }, { code: 'milestone' }];
  expect(listCelebrations({ ...REWARD, levelAfter: 4, newBadges })).toEqual([
    { type: 'milestone', badge: { code: 'milestone' } },
    { type: 'level', level: 4 },
    { type: 'badge', badge: { code: 'first_entry' } },
  ]);
});
