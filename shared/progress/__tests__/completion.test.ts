import { expect, it } from 'vitest';
import { calculateOverallProgress, calculatePercentage } from '..';

it.each([
  [0, 10, 0],
  [2, 3, 67],
  [29, 200, 15],
  [199, 200, 99],
  [9999, 10_000, 99],
  [200, 200, 100],
  [250, 200, 100],
])('%i of %i is %i percent', (count, targetCount, expected) => {
  expect(calculatePercentage(count, targetCount)).toBe(expected);
});

it('caps each milestone at its target in the overall progress', () => {
  const milestones = [
    { count: 18, targetCount: 25 },
    { count: 12, targetCount: 30 },
    { count: 90, targetCount: 10 },
  ];
  expect(calculateOverallProgress(milestones)).toEqual({
    count: 40,
    targetCount: 65,
    percentage: 62,
    completedMilestoneCount: 1,
    milestoneCount: 3,
  });
  expect(calculateOverallProgress([]).percentage).toBe(0);
});
