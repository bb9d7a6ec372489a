import type { Entry } from '@shared/entry';
import type { Milestone } from '@shared/milestone';
import {
  calculateStreakDays,
  findNewBadges,
  listBadgeProgress,
  matchesNormalizedRules,
  normalizeEntry,
  normalizeRules,
  type Badge,
  type BadgeStatistics,
} from '@shared/progress';

/** Returns the badges that saving `entries` in order earns, each dated by the entry that earns it. */
export function replayBadges(entries: Entry[], milestones: Milestone[]): Badge[] {
  const streakDays = calculateStreakDays(entries.map(({ createdLocalDate }) => createdLocalDate));
  const streakLengths = new Map(streakDays.map(({ date, streakLength }) => [date, streakLength]));
  const counters = milestones.map((milestone) => ({
    ...milestone,
    count: milestone.initialCount,
    rules: normalizeRules(milestone),
  }));
  const statistics: BadgeStatistics = {
    entryCount: 0,
    operatorCount: 0,
    scanCount: 0,
    voiceCount: 0,
    bestStreak: 0,
    milestoneBadgeCount: 0,
  };
  const badges: Badge[] = [];

  for (const entry of entries) {
    const normalizedEntry = normalizeEntry(entry);
    for (const counter of counters) {
      counter.count += Number(matchesNormalizedRules(normalizedEntry, counter.rules));
    }
    statistics.entryCount += 1;
    statistics.operatorCount += Number(entry.role === 'operator');
    statistics.scanCount += Number(entry.source === 'scan');
    statistics.voiceCount += Number(entry.source === 'voice');
    const streakLength = streakLengths.get(entry.createdLocalDate) ?? 0;
    statistics.bestStreak = Math.max(statistics.bestStreak, streakLength);
    statistics.milestoneBadgeCount = counters.filter(
      ({ count, targetCount }) => count >= targetCount,
    ).length;
    const badgeProgress = listBadgeProgress(statistics, counters, badges);
    badges.push(...findNewBadges(badgeProgress, new Date(entry.createdAt)));
  }
  return badges;
}
