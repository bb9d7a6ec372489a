import type { Badge } from './progressSchema';
import type { XpCounts } from './xp';

export interface BadgeStatistics extends XpCounts {
  scanCount: number;
  voiceCount: number;
  bestStreak: number;
}

/** The code of the badge that each completed milestone gives. */
export const MILESTONE_BADGE_CODE = 'milestone';

const FIXED_BADGES = [
  { code: 'first_entry', statistic: 'entryCount', targetCount: 1 },
  { code: 'first_operator', statistic: 'operatorCount', targetCount: 1 },
  { code: 'first_scan', statistic: 'scanCount', targetCount: 1 },
  { code: 'first_voice', statistic: 'voiceCount', targetCount: 1 },
  { code: 'entries_100', statistic: 'entryCount', targetCount: 100 },
  { code: 'entries_250', statistic: 'entryCount', targetCount: 250 },
  { code: 'entries_500', statistic: 'entryCount', targetCount: 500 },
  { code: 'entries_1000', statistic: 'entryCount', targetCount: 1000 },
  { code: 'operator_100', statistic: 'operatorCount', targetCount: 100 },
  { code: 'streak_7', statistic: 'bestStreak', targetCount: 7 },
  { code: 'streak_30', statistic: 'bestStreak', targetCount: 30 },
  { code: 'milestones_5', statistic: 'milestoneBadgeCount', targetCount: 5 },
] as const satisfies { code: string; statistic: keyof BadgeStatistics; targetCount: number }[];

export type BadgeCode = (typeof FIXED_BADGES)[number]['code'] | typeof MILESTONE_BADGE_CODE;

export interface MilestoneCount {
  id: string;
  name: string;
  /** `initialCount` plus the matching entries. */
  count: number;
  targetCount: number;
}

/** A badge in the grid. It is locked while `earnedAt` is null. */
export interface BadgeProgress extends Omit<Badge, 'earnedAt'> {
  code: BadgeCode;
  earnedAt: string | null;
  /** At most `targetCount`. */
  count: number;
  targetCount: number;
}

/** A badge that this app awarded. The `code` of a synced `Badge` can come from a newer app. */
export type AwardedBadge = Badge & { code: BadgeCode };

type BadgeRequirement = Omit<BadgeProgress, 'earnedAt'>;

export function getBadgeKey({ code, milestoneId }: Pick<Badge, 'code' | 'milestoneId'>): string {
  return `${code}/${milestoneId}`;
}

function listRequirements(
  statistics: BadgeStatistics,
  milestones: readonly MilestoneCount[],
): BadgeRequirement[] {
  return [
    ...FIXED_BADGES.map(({ code, statistic, targetCount }) => ({
      code,
      milestoneId: null,
      milestoneName: null,
      count: statistics[statistic],
      targetCount,
    })),
    ...milestones.map<BadgeRequirement>(({ id, name, count, targetCount }) => ({
      code: MILESTONE_BADGE_CODE,
      milestoneId: id,
      milestoneName: name,
      count,
      targetCount,
    })),
  ];
}

/** Returns the milestones that exist only in their badge. */
function listDeletedMilestones(
  milestones: readonly MilestoneCount[],
  earnedBadges: readonly Badge[],
): MilestoneCount[] {
  const liveIds = new Set(milestones.map(({ id }) => id));
  return earnedBadges.flatMap(({ code, milestoneId: id, milestoneName }) =>
    code === MILESTONE_BADGE_CODE && id !== null && !liveIds.has(id)
      ? [{ id, name: milestoneName ?? '', count: 1, targetCount: 1 }]
      : [],
  );
}

function compareBadges(left: BadgeProgress, right: BadgeProgress): number {
  if (left.earnedAt && right.earnedAt)
    return Date.parse(left.earnedAt) - Date.parse(right.earnedAt);
  if (left.earnedAt || right.earnedAt) return left.earnedAt ? -1 : 1;
  return right.count / right.targetCount - left.count / left.targetCount;
}

/**
 * Returns the earned badges, oldest first, then the locked ones, most advanced first. An earned
 * badge whose code only a newer app knows is omitted.
 */
export function listBadgeProgress(
  statistics: BadgeStatistics,
  milestones: readonly MilestoneCount[],
  earnedBadges: readonly Badge[],
): BadgeProgress[] {
  const earnedTimes = new Map(earnedBadges.map((badge) => [getBadgeKey(badge), badge.earnedAt]));
  const allMilestones = [...milestones, ...listDeletedMilestones(milestones, earnedBadges)];
  return listRequirements(statistics, allMilestones)
    .map((requirement) => ({
      ...requirement,
      count: Math.min(requirement.count, requirement.targetCount),
      earnedAt: earnedTimes.get(getBadgeKey(requirement)) ?? null,
    }))
    .sort(compareBadges);
}

/** Returns the locked `badges` whose target is reached, as earned at `now`. */
export function findNewBadges(badges: readonly BadgeProgress[], now: Date): AwardedBadge[] {
  return badges
    .filter(({ earnedAt, count, targetCount }) => earnedAt === null && count >= targetCount)
    .map(({ code, milestoneId, milestoneName }) => ({
      code,
      milestoneId,
      milestoneName,
      earnedAt: now.toISOString(),
    }));
}
