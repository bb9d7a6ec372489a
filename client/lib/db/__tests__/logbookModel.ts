import { ROLES } from '@shared/entry';

// An in-memory reference that recounts everything from the records. It imports none of the rules
// that it checks.

const DAY_MS = 86_400_000;

export function foldText(text) {
  return text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
}

function matchesProcedure(procedure, milestone) {
  const containsKeyword = (keyword) => procedure.includes(foldText(keyword));
  return (
    !milestone.excludedKeywords.some((keyword) =>
      new RegExp(`\\b${foldText(keyword)}`).test(procedure),
    ) &&
    (milestone.matchesAnyProcedure ||
      milestone.keywords.some(containsKeyword) ||
      milestone.wholeWordKeywords.some((keyword) =>
        new RegExp(`\\b${foldText(keyword)}\\b`).test(procedure),
      ))
  );
}

export function matchesRules(entry, milestone) {
  const procedures = foldText(entry.procedure).split(',');
  return (
    milestone.roles.includes(entry.role) &&
    procedures.some((procedure) => matchesProcedure(procedure, milestone))
  );
}

export function isCounted(entry, milestone) {
  if (entry.milestoneIds.includes(milestone.id)) return true;
  return !entry.excludedMilestoneIds.includes(milestone.id) && matchesRules(entry, milestone);
}

export function countOccurrences(values) {
  const counts = {};
  for (const value of values) counts[value] = (counts[value] ?? 0) + 1;
  return counts;
}

export class LogbookModel {
  entries = new Map();
  milestones = new Map();
  /** By entry id, deleted entries included. */
  streakDates = new Map();
  completedMilestoneIds = new Set();

  setEntry(entry) {
    this.entries.set(entry.id, entry);
    if (entry.source === 'import') this.streakDates.delete(entry.id);
    else this.streakDates.set(entry.id, entry.createdLocalDate);
  }

  listMatchIds(milestone) {
    const matches = [...this.entries.values()].filter((entry) => isCounted(entry, milestone));
    return matches.map(({ id }) => id).sort();
  }

  awardBadges() {
    for (const milestone of this.milestones.values()) {
      const count = milestone.initialCount + this.listMatchIds(milestone).length;
      if (count >= milestone.targetCount) this.completedMilestoneIds.add(milestone.id);
    }
  }

  calculateXp() {
    const entryXp = [...this.entries.values()].map(({ role }) => (role === 'operator' ? 15 : 10));
    return entryXp.reduce((sum, xp) => sum + xp, 100 * this.completedMilestoneIds.size);
  }

  calculateTotals(datePrefix) {
    const entries = [...this.entries.values()].filter(({ date }) => date.startsWith(datePrefix));
    const countRole = (role) => entries.filter((entry) => entry.role === role).length;
    return {
      entryCount: entries.length,
      roleCounts: Object.fromEntries(ROLES.map((role) => [role, countRole(role)])),
      durationMin: entries.reduce((sum, entry) => sum + (entry.durationMin ?? 0), 0),
    };
  }

  calculateStreaks(today) {
    const times = new Set([...this.streakDates.values()].map(Date.parse));
    const measureStreak = (time) => (times.has(time) ? 1 + measureStreak(time - DAY_MS) : 0);
    return {
      currentStreak: measureStreak(Date.parse(today)) || measureStreak(Date.parse(today) - DAY_MS),
      bestStreak: Math.max(0, ...[...times].map(measureStreak)),
    };
  }
}
