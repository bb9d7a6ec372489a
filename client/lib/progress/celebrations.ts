import type { Reward } from '@/lib/db';
import { MILESTONE_BADGE_CODE, type AwardedBadge } from '@shared/progress';

export type Celebration =
  { type: 'milestone' | 'badge'; badge: AwardedBadge } | { type: 'level'; level: number };

/** Returns completed milestones first, then a new level, then the other new badges. */
export function listCelebrations({ newBadges, levelBefore, levelAfter }: Reward): Celebration[] {
  const milestoneBadges = newBadges.filter(({ code }) => code === MILESTONE_BADGE_CODE);
  const fixedBadges = newBadges.filter(({ code }) => code !== MILESTONE_BADGE_CODE);
  return [
    ...milestoneBadges.map((badge) => ({ type: 'milestone', badge }) as const),
    ...(levelAfter > levelBefore ? [{ type: 'level', level: levelAfter } as const] : []),
    ...fixedBadges.map((badge) => ({ type: 'badge', badge }) as const),
  ];
}
