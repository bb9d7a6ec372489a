export const XP_REWARDS = { entry: 10, operatorBonus: 5, milestone: 100 };
const LEVEL_XP_FACTOR = 50;

export interface XpCounts {
  /** Live entries. */
  entryCount: number;
  /** Live entries with the role `operator`. */
  operatorCount: number;
  milestoneBadgeCount: number;
}

export interface LevelProgress {
  xp: number;
  level: number;
  xpToNextLevel: number;
  /** The completed part of the current level, from 0 to below 1. */
  levelFraction: number;
}

export function calculateXp(counts: XpCounts): number {
  return (
    counts.entryCount * XP_REWARDS.entry +
    counts.operatorCount * XP_REWARDS.operatorBonus +
    counts.milestoneBadgeCount * XP_REWARDS.milestone
  );
}

export function calculateLevel(xp: number): number {
  return Math.floor(Math.sqrt(xp / LEVEL_XP_FACTOR)) + 1;
}

export function calculateLevelProgress(xp: number): LevelProgress {
  const level = calculateLevel(xp);
  const startXp = LEVEL_XP_FACTOR * (level - 1) ** 2;
  const endXp = LEVEL_XP_FACTOR * level ** 2;
  return {
    xp,
    level,
    xpToNextLevel: endXp - xp,
    levelFraction: (xp - startXp) / (endXp - startXp),
  };
}
