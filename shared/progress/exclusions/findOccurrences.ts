import { normalizeText } from '@shared/text';
import { FAILURE_WORD, HISTORY_KEYWORDS } from './vocabulary';

/** An excluded keyword up to this length matches only as a whole word: `ex` is not in "excize". */
const MAX_WHOLE_WORD_LENGTH = 3;

const ENTRY_SCOPE_PREFIX = /^! ?/;
const WORD_CHARACTER = /[\p{L}\p{N}]/u;

const VOLUME = String.raw`\d[\d.,]* ?(?:ml|mls|l|cc|lit[er]\w*)\b`;

/** Phrases that describe a fluid, an old implant or image guidance, and not the procedure. */
const UNRELATED_PHRASE = new RegExp(
  [
    String.raw`\b(?:remov|odstran)\w* (?:of |cca |approx\.? )*${VOLUME}`,
    String.raw`\b${VOLUME}(?: \w+){0,3} (?:removed|odstranen[oey]\w*)`,
    String.raw`\bof (?:a )?failed`,
    String.raw`\b(?:pod|za) (?:uz|usg|rtg)\b|\b(?:uz|usg|rtg)[ -](?:navig|asist|rizen|riaden|veden)`,
    String.raw`\bscan[ -]guid`,
  ].join('|'),
  'g',
);

/** A normalized member of `excludedKeywords`. */
export interface ExcludedPattern {
  text: string;
  isWholeWord: boolean;
  /** True for a keyword that starts with `!`. */
  cancelsEntry: boolean;
}

/** `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export interface Occurrence extends TextRange {
  cancelsEntry: boolean;
  isFailure: boolean;
}

export function parseExcludedKeyword(keyword: string): ExcludedPattern {
  const key = normalizeText(keyword);
  const text = key.replace(ENTRY_SCOPE_PREFIX, '');
  return {
    text,
    isWholeWord: text.length <= MAX_WHOLE_WORD_LENGTH || HISTORY_KEYWORDS.includes(text),
    cancelsEntry: text !== key,
  };
}

function findRanges(text: string, substring: string): TextRange[] {
  const ranges: TextRange[] = [];
  for (let start = text.indexOf(substring); start >= 0; start = text.indexOf(substring, start + 1))
    ranges.push({ start, end: start + substring.length });
  return ranges;
}

function isInsideWord(text: string, index: number): boolean {
  return WORD_CHARACTER.test(text.charAt(index - 1)) && WORD_CHARACTER.test(text.charAt(index));
}

function isStrictlyInside(inner: TextRange, outer: TextRange): boolean {
  return (
    outer.start <= inner.start &&
    inner.end <= outer.end &&
    inner.end - inner.start < outer.end - outer.start
  );
}

/** Returns the ranges of the unrelated phrases, and of those `keywords` that have several words. */
function findExemptRanges(procedureKey: string, keywords: readonly string[]): TextRange[] {
  // A whole-word keyword has a space in place of each hyphen: "ex fix".
  return [procedureKey, procedureKey.replaceAll('-', ' ')].flatMap((text) =>
    [...keywords.map((keyword) => keyword.trim()), ...(text.match(UNRELATED_PHRASE) ?? [])]
      .filter((phrase) => text.includes(phrase) && phrase.includes(' '))
      .flatMap((phrase) => findRanges(text, phrase)),
  );
}

/**
 * Returns each occurrence of the non-empty `patterns` at the start of a word, except those inside
 * a longer phrase of `keywords`: "removal" does not occur in "manual removal of placenta".
 */
export function findOccurrences(
  procedureKey: string,
  patterns: readonly ExcludedPattern[],
  keywords: readonly string[],
): Occurrence[] {
  const occurrences = patterns
    .filter(({ text }) => procedureKey.includes(text))
    .flatMap(({ text, isWholeWord, cancelsEntry }) =>
      findRanges(procedureKey, text)
        .filter(({ start }) => !isInsideWord(procedureKey, start))
        .filter(({ end }) => !isWholeWord || !isInsideWord(procedureKey, end))
        .map((range) => ({ ...range, cancelsEntry, isFailure: FAILURE_WORD.test(text) })),
    );
  if (occurrences.length === 0) return occurrences;
  const exemptRanges = findExemptRanges(procedureKey, keywords);
  return occurrences.filter(
    (inner) => !exemptRanges.some((outer) => isStrictlyInside(inner, outer)),
  );
}
