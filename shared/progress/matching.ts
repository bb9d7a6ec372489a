import type { EntryFields, Role } from '@shared/entry';
import type { MilestoneRules } from '@shared/milestone';
import { normalizeText, splitWords } from '@shared/text';
import {
  findOccurrences,
  parseExcludedKeyword,
  type ExcludedPattern,
} from './exclusions/findOccurrences';
import { removeExcludedClauses } from './exclusions/removeExcludedClauses';

export type MilestoneTags = Pick<EntryFields, 'milestoneIds' | 'excludedMilestoneIds'>;
export type MatchableEntry = Pick<EntryFields, 'procedure' | 'role'> & Partial<MilestoneTags>;
export type MatchableMilestone = Pick<MilestoneRules, 'keywords' | 'roles'> &
  Partial<MilestoneRules & { id: string }>;

/** An entry in the form in which both kinds of keyword match by substring search. */
export interface NormalizedEntry extends MilestoneTags {
  role: Role;
  procedureKey: string;
  /** The procedure's words, with a space before and after each. */
  procedureWords: string;
}

export interface NormalizedRules {
  milestoneId: string | null;
  roles: Role[];
  matchesAnyProcedure: boolean;
  /** Substrings of `procedureKey`. */
  keyPatterns: string[];
  /** Substrings of `procedureWords`. */
  wordPatterns: string[];
  excludedPatterns: ExcludedPattern[];
}

function delimitWords(text: string): string {
  return ` ${splitWords(text).join(' ')} `;
}

function isNonBlank(pattern: string): boolean {
  return pattern.trim() !== '';
}

export function normalizeEntry(entry: MatchableEntry): NormalizedEntry {
  return {
    role: entry.role,
    procedureKey: normalizeText(entry.procedure),
    procedureWords: delimitWords(entry.procedure),
    milestoneIds: entry.milestoneIds ?? [],
    excludedMilestoneIds: entry.excludedMilestoneIds ?? [],
  };
}

export function normalizeRules(milestone: MatchableMilestone): NormalizedRules {
  return {
    milestoneId: milestone.id ?? null,
    roles: milestone.roles,
    matchesAnyProcedure: milestone.matchesAnyProcedure ?? false,
    keyPatterns: milestone.keywords.map(normalizeText).filter(isNonBlank),
    wordPatterns: (milestone.wholeWordKeywords ?? []).map(delimitWords).filter(isNonBlank),
    excludedPatterns: (milestone.excludedKeywords ?? [])
      .map(parseExcludedKeyword)
      .filter(({ text }) => isNonBlank(text)),
  };
}

function matchesKeywords(key: string, words: string, rules: NormalizedRules): boolean {
  return (
    rules.matchesAnyProcedure ||
    rules.keyPatterns.some((pattern) => key.includes(pattern)) ||
    rules.wordPatterns.some((pattern) => words.includes(pattern))
  );
}

/** Returns whether `procedureKey` has an excluded keyword and lists no other matching procedure. */
function isProcedureExcluded(procedureKey: string, rules: NormalizedRules): boolean {
  if (rules.excludedPatterns.length === 0) return false;
  const keywords = [...rules.keyPatterns, ...rules.wordPatterns];
  const occurrences = findOccurrences(procedureKey, rules.excludedPatterns, keywords);
  return (
    occurrences.length > 0 &&
    !removeExcludedClauses(procedureKey, occurrences).some((text) =>
      matchesKeywords(text, delimitWords(text), rules),
    )
  );
}

/** Applies the keywords and the excluded keywords of `rules`, without roles or manual tags. */
export function matchesProcedureKey(
  procedureKey: string,
  rules: NormalizedRules,
  procedureWords = delimitWords(procedureKey),
): boolean {
  return (
    matchesKeywords(procedureKey, procedureWords, rules) &&
    !isProcedureExcluded(procedureKey, rules)
  );
}

/** `matchesMilestone` for callers that normalize once and compare many pairs. */
export function matchesNormalizedRules(entry: NormalizedEntry, rules: NormalizedRules): boolean {
  if (rules.milestoneId !== null) {
    if (entry.milestoneIds.includes(rules.milestoneId)) return true;
    if (entry.excludedMilestoneIds.includes(rules.milestoneId)) return false;
  }
  return (
    rules.roles.includes(entry.role) &&
    matchesProcedureKey(entry.procedureKey, rules, entry.procedureWords)
  );
}

/** Returns whether `entry` counts toward `milestone`, by a manual tag or by its rules. */
export function matchesMilestone(entry: MatchableEntry, milestone: MatchableMilestone): boolean {
  return matchesNormalizedRules(normalizeEntry(entry), normalizeRules(milestone));
}

/**
 * Returns the tags with which `matchesMilestone(entry, milestone)` equals `shouldCount`. A tag or
 * an exclusion is present only where the rules give the opposite result.
 */
export function calculateMilestoneTags(
  entry: MatchableEntry,
  milestone: MatchableMilestone & { id: string },
  shouldCount: boolean,
): MilestoneTags {
  const matchesRules = matchesMilestone(
    { procedure: entry.procedure, role: entry.role },
    milestone,
  );
  const milestoneIds = (entry.milestoneIds ?? []).filter((id) => id !== milestone.id);
  const excludedMilestoneIds = (entry.excludedMilestoneIds ?? []).filter(
    (id) => id !== milestone.id,
  );
  if (shouldCount && !matchesRules) milestoneIds.push(milestone.id);
  if (!shouldCount && matchesRules) excludedMilestoneIds.push(milestone.id);
  return { milestoneIds, excludedMilestoneIds };
}
