import { createLazyGetter } from '@shared/lazy';
import { splitWords } from '@shared/text';
import { MAX_COLUMN_COUNT } from '../limits';
import { parseRole } from '../rows/parseRole';
import type { Answers } from '../types';
import type { ColumnTarget } from './mapping';
import * as vocabulary from './vocabulary';

const MAX_HEADING_LENGTH = 60;

/** Added to the rank of a heading that matches only without its qualifiers. */
export const INEXACT_RANK = 100;

export interface HeadingMatch {
  target: ColumnTarget;
  /** Lower is more certain. */
  rank: number;
}

const getIndex = createLazyGetter(() => ({
  matches: new Map(
    Object.entries(vocabulary.HEADINGS).flatMap(([target, headings]) =>
      headings
        .split(',')
        .map((heading, rank) => [splitWords(heading).join(''), { target, rank } as HeadingMatch]),
    ),
  ),
  qualifierWords: new Set(splitWords(vocabulary.QUALIFIER_WORDS)),
  procedureWords: new Set(splitWords(vocabulary.PROCEDURE_WORDS)),
  hourWords: new Set(splitWords(vocabulary.HOUR_WORDS)),
  minuteWords: new Set(splitWords(vocabulary.MINUTE_WORDS)),
  timeWords: new Set(splitWords(vocabulary.TIME_WORDS)),
}));

function splitHeading(heading: string): string[] {
  return splitWords(heading.replace(/([a-z])(?=[A-Z])/g, '$1 '));
}

function matchWords(words: string[]): HeadingMatch | null {
  const { matches, qualifierWords, procedureWords } = getIndex();
  const exactMatch = matches.get(words.join(''));
  if (exactMatch) return exactMatch;
  const nouns = words.filter((word) => !qualifierWords.has(word) && !/^\d\d?$/.test(word));
  const match =
    matches.get(nouns.join('')) ??
    matches.get(nouns.filter((word) => !procedureWords.has(word)).join(''));
  return match ? { ...match, rank: match.rank + INEXACT_RANK } : null;
}

export function isPatientHeading(heading: string): boolean {
  const words = splitHeading(heading);
  return !matchWords(words) && vocabulary.PATIENT_HEADING.test(words.join(' '));
}

/** Reads a heading by its first part, as in `Dátum / Date` and `Výkon (slovom)`. */
function matchParts(heading: string): HeadingMatch | null {
  const parts = heading.split(/[/([]/);
  if (parts.length === 1 || parts.some(isPatientHeading)) return null;
  const [match, ...otherMatches] = parts.map((part) => matchWords(splitHeading(part)));
  if (!match) return null;
  // `Date (admission)` and `Length (cm)` are other quantities.
  const isQuantity = match.target === 'date' || match.target === 'durationMin';
  if (isQuantity && otherMatches.some((other) => other?.target !== match.target)) return null;
  return { ...match, rank: match.rank + INEXACT_RANK };
}

export function matchHeading(heading: string): HeadingMatch | null {
  if (heading === '' || heading.length > MAX_HEADING_LENGTH) return null;
  if (heading.split('/').some(isPatientHeading)) return null;
  return matchWords(splitHeading(heading)) ?? matchParts(heading);
}

export function countKnownHeadings(cells: string[]): number {
  return cells.slice(0, MAX_COLUMN_COUNT).filter((cell) => matchHeading(cell) ?? parseRole(cell))
    .length;
}

export function isTimeHeading(heading: string): boolean {
  const { timeWords, qualifierWords, procedureWords } = getIndex();
  const nouns = splitHeading(heading).filter(
    (word) => !qualifierWords.has(word) && !procedureWords.has(word),
  );
  return timeWords.has(nouns.join(''));
}

export function findDurationUnit(heading: string): Answers['durationUnit'] {
  const { hourWords, minuteWords } = getIndex();
  const words = splitHeading(heading);
  const hasHours = words.some((word) => hourWords.has(word));
  const hasMinutes = words.some((word) => minuteWords.has(word) || word === 'mm');
  if (hasHours === hasMinutes) return undefined;
  return hasHours ? 'hours' : 'minutes';
}
