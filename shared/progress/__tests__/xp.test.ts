import { expect, it } from 'vitest';
import { calculateLevel, calculateLevelProgress } from '..';

it.each([
  [0, 1],
  [49, 1],
  [50, 2],
  [199, 2],
  [200, 3],
  [3200, 9],
])('%i XP is level %i', (xp, expected) => {
  expect(calculateLevel(xp)).toBe(expected);
});

it('measures the progress within the level', () => {
  expect(calculateLevelProgress(2810)).toEqual({
    xp: 2810,
    level: 8,
    xpToNextLevel: 390,
    levelFraction: 0.48,
  });
});
