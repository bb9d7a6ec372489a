import { calculateSum } from '@shared/statistics';

export interface OverallProgress {
  count: number;
  targetCount: number;
  percentage: number;
  completedMilestoneCount: number;
  milestoneCount: number;
}

/** Stops at 99 while `count` is below `targetCount`: rounding alone would give 199 of 200 as 100. */
export function calculatePercentage(count: number, targetCount: number): number {
  return count >= targetCount ? 100 : Math.min(99, Math.round((count * 100) / targetCount));
}

/** A count above its milestone's target does not compensate for another milestone. */
export function calculateOverallProgress(
  milestones: readonly { count: number; targetCount: number }[],
): OverallProgress {
  const count = calculateSum(milestones, (item) => Math.min(item.count, item.targetCount));
  const targetCount = calculateSum(milestones, (item) => item.targetCount);
  return {
    count,
    targetCount,
    percentage: targetCount === 0 ? 0 : calculatePercentage(count, targetCount),
    completedMilestoneCount: milestones.filter((item) => item.count >= item.targetCount).length,
    milestoneCount: milestones.length,
  };
}
