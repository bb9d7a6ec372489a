import { describe, expect, it } from 'vitest';
import { addDays } from '@shared/date';
import { entrySchema } from '@shared/entry';
import { milestoneSchema } from '@shared/milestone';
import { TERMS_VERSION, profileSchema } from '@shared/profile';
import {
  badgeSchema,
  calculateForecast,
  calculateStreaks,
  getPacePeriod,
  matchesMilestone,
} from '@shared/progress';
import { createDemoLogbook } from '..';

function listIds({ entries, milestones }) {
  return [...entries, ...milestones].map(({ id }) => id);
}

function countOperatorEntries(entries) {
  return entries.filter(({ role }) => role === 'operator').length;
}

// The entries' offsets from today depend only on its weekday, so one week covers every date.
const WEEK = Array.from({ length: 7 }, (_, index) => addDays('2028-02-26', index));
const REFERENCE_IDS = listIds(createDemoLogbook('2026-01-01'));

describe.each(WEEK)('createDemoLogbook(%s)', (today) => {
  const logbook = createDemoLogbook(today);
  const { profile, entries, milestones, badges } = logbook;
  const listMatches = (milestone) => entries.filter((entry) => matchesMilestone(entry, milestone));

  it('returns valid records with stable ids', () => {
    expect(profileSchema.parse(profile).termsVersion).toBe(TERMS_VERSION);
    expect(entrySchema.array().parse(entries)).toEqual(entries);
    expect(milestoneSchema.array().parse(milestones)).toEqual(milestones);
    expect(badgeSchema.array().parse(badges)).toEqual(badges);
    expect([...new Set(listIds(logbook))]).toEqual(REFERENCE_IDS);
  });

  it('ends today on a six-day streak, with no timestamp that can be in the future', () => {
    const streaks = calculateStreaks(
      entries.map(({ createdLocalDate }) => createdLocalDate),
      today,
    );
    expect(streaks.currentStreak).toBe(6);
    expect(entries.at(-1).date).toBe(today);
    expect(Date.parse(entries.at(-1).updatedAt)).toBeLessThan(Date.parse(`${today}T00:00+14:00`));
  });

  it('has a growing operator share', () => {
    expect(countOperatorEntries(entries.slice(-80))).toBeGreaterThan(
      2 * countOperatorEntries(entries.slice(0, 80)),
    );
  });

  it('has milestones that are on track, behind, completed and without a due date', () => {
    const { startDate, dayCount } = getPacePeriod(entries[0].date, today);
    const statuses = milestones.map((milestone) => {
      const matches = listMatches(milestone);
      const entryCount = matches.filter(({ date }) => date >= startDate).length;
      return calculateForecast(
        { ...milestone, count: matches.length },
        { entryCount, dayCount },
        today,
      ).status;
    });
    expect(new Set(statuses)).toEqual(new Set(['on_track', 'behind', 'completed', 'no_due_date']));
  });

  it('dates each badge by the entry that earned it', () => {
    const getEarnedAt = (code) => badges.find((badge) => badge.code === code)?.earnedAt;
    expect(getEarnedAt('entries_100')).toBe(entries[99].createdAt);
    expect(getEarnedAt('first_voice')).toBe(
      entries.find(({ source }) => source === 'voice').createdAt,
    );
    expect(getEarnedAt('streak_7')).toBeDefined();
    expect(getEarnedAt('entries_250')).toBeUndefined();
    for (const milestone of milestones) {
      const completingEntry = listMatches(milestone)[milestone.targetCount - 1];
      expect(milestone.completedAt).toBe(completingEntry?.createdAt ?? null);
    }
  });
});
