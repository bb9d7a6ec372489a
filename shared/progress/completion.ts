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
  const count = milestones.reduce((sum, item) => sum + Math.min(item.count, item.targetCount), 0);
  const targetCount = milestones.reduce((sum, item) => sum + item.targetCount, 0);
  return {
    count,
    targetCount,
    percentage: targetCount === 0 ? 0 : calculatePercentage(count, targetCount),
    completedMilestoneCount: milestones.filter((item) => item.count >= item.targetCount).length,
    milestoneCount: milestones.length,
  };
}
