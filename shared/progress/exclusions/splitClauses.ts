import type { Occurrence, TextRange } from './findOccurrences';
import { HISTORY_KEYWORDS } from './vocabulary';

/** How a clause relates to the text before it. */
export type Link = 'comma' | 'sequence' | 'conjunction' | 'remark' | 'history' | 'circumstance';

/** The range leaves out the `separator` that introduces the clause. */
export interface Clause extends TextRange {
  link: Link;
  separator: string;
  text: string;
  /** The occurrences that start in the clause or in its `separator`. */
  occurrences: Occurrence[];
}

type Boundary = TextRange & { link: Link };

const HISTORY_ALTERNATIVES = HISTORY_KEYWORDS.join('|').replaceAll('.', '\\.');

const SEPARATORS: [Link, RegExp][] = [
  ['comma', /(?<!\d),|,(?!\d)/],
  ['sequence', /;|->|→| (?:with|s|se|so)(?= )/],
  ['sequence', /\b(?:then|followed by|(?:converted|proceeded) to|pote|potom|nasledne)\b/],
  // A full stop after a word that is too long for an abbreviation.
  ['sequence', /\.(?= )(?<=[a-z]{7}\.)/],
  ['conjunction', /\+| (?:and|et|&)(?= )/],
  // The Czech and Slovak conjunction, but not the English article.
  [
    'conjunction',
    / a(?= )(?<!\b(?:of|for|from|with|at|in|on|to|via|after|under|using|removing|removed) a)/,
  ],
  ['remark', /[():–—]| -|- /],
  ['history', new RegExp(`\\b(?:${HISTORY_ALTERNATIVES}|previous|predchozi\\w*)\\b`)],
  ['circumstance', /\b(?:for|due to|because|before|awaiting|via|pro|pre|kv[ou]li|pred|pres|cez) /],
  // "Post" as a prefix governs one word: "post-TURBT cystoscopy".
  ['circumstance', / (?<=\bpost[-.]\w* |^post \w+ )/],
];

const SEPARATOR_SCANNER = new RegExp(
  SEPARATORS.map(([, { source }]) => `(${source})`).join('|'),
  'g',
);

/** Returns whether `link` can introduce another procedure. */
export function isListLink(link: Link): boolean {
  return link === 'comma' || link === 'sequence' || link === 'conjunction';
}

function findBoundaries(procedureKey: string, occurrences: Occurrence[]): Boundary[] {
  const boundaries: Boundary[] = [{ start: 0, end: 0, link: 'sequence' }];
  let closingParenthesisIndex = -1;
  for (const match of procedureKey.matchAll(SEPARATOR_SCANNER)) {
    const { 0: separator, index } = match;
    if (separator === '(') closingParenthesisIndex = procedureKey.indexOf(')', index);
    const link = SEPARATORS.find((_, groupIndex) => match[groupIndex + 1] !== undefined)?.[0];
    if (!link || occurrences.some(({ start, end }) => start < index && index < end)) continue;
    boundaries.push({
      start: index,
      end: index + separator.length,
      link: index < closingParenthesisIndex && isListLink(link) ? 'remark' : link,
    });
  }
  return boundaries;
}

/** Splits `procedureKey` at each separator that is not inside one of `occurrences`. */
export function splitClauses(procedureKey: string, occurrences: Occurrence[]): Clause[] {
  return findBoundaries(procedureKey, occurrences).map((boundary, index, boundaries) => {
    const end = boundaries[index + 1]?.start ?? procedureKey.length;
    return {
      start: boundary.end,
      end,
      link: boundary.link,
      separator: procedureKey.slice(boundary.start, boundary.end).trim(),
      text: procedureKey.slice(boundary.end, end),
      occurrences: occurrences.filter(({ start }) => boundary.start <= start && start < end),
    };
  });
}
