import type { PhraseMention } from '../mentions/clinicalPhrases';
import type { Mentions } from '../mentions/findMentions';
import type { SourceDocument } from '../pairs/findPairs';
import {
  hasType,
  isClauseSeparator,
  skipBackward,
  skipForward,
  type Span,
  type Token,
} from '../token';
import type { Candidate } from '../types';
import type { TermType } from '../vocabulary/types';
import { findSentence } from './context';

const MAX_CUE_DISTANCE = 6;

/** Returns the word that introduces `span`, past articles and hedges: "for a nice big ...". */
export function findIntroducer(tokens: Token[], span: Span): Token | undefined {
  const isSkipped = (token: Token): boolean =>
    token.key === ':' ||
    (hasType(token, 'article', 'stopWord', 'copula') && !hasType(token, 'presentation'));
  return tokens[skipBackward(tokens, span.start, 3, isSkipped) - 1];
}

/** Returns the words before `span` in its clause, back to the preceding procedure or condition. */
export function listPrecedingWords(
  { tokens }: SourceDocument,
  mentions: Mentions,
  span: Span,
): Token[] {
  const maxCount = Math.min(MAX_CUE_DISTANCE, span.start - findSentence(tokens, span).start);
  const start = skipBackward(
    tokens,
    span.start,
    maxCount,
    (token, index) => !isClauseSeparator(token) && mentions.reservedIndexes.get(index) !== 'phrase',
  );
  return tokens.slice(start, span.start);
}

/** Returns whether the text gives the phrase at `span` as denied, planned or past. */
export function isNonCurrent(document: SourceDocument, mentions: Mentions, span: Span): boolean {
  const { tokens, labelsByIndex } = document;
  const [verb, day] = tokens.slice(
    skipForward(tokens, span.end, 1, ({ key }) => key === ','),
    span.end + 3,
  );
  // "s/p hip arthroplasty, done yesterday"
  if (hasType(verb, 'performed') && hasType(day, 'today', 'yesterday')) return false;
  const introducer = findIntroducer(tokens, span);
  if (hasType(introducer, 'negation', 'offset') && !hasType(introducer, 'at')) return true;
  // A transcript may have no sentence boundaries.
  const words =
    document.kind === 'voice'
      ? listPrecedingWords(document, mentions, span)
      : tokens.slice(findSentence(tokens, span).start, span.start);
  const label = labelsByIndex.get(span.start)?.label;
  if (document.kind === 'scan' && (hasType(words[0], 'past') || hasType(label, 'planned', 'past')))
    return true;
  const cue = words.findLast(
    (word, index) =>
      // "Měl být včera Whipple" dates the plan.
      (hasType(word, 'today', 'yesterday') && !hasType(words[index - 1], 'planned')) ||
      hasType(
        word,
        'planned',
        'past',
        'performed',
        'conversion',
        'outcome',
        'operator',
        'assistant',
      ),
  );
  // "v minulosti podstúpila"
  if (hasType(cue, 'planned', 'past') || (cue && hasType(words[words.indexOf(cue) - 1], 'past')))
    return true;
  const nextIndex = skipForward(
    tokens,
    span.end,
    2,
    (token) =>
      token.key === '(' ||
      hasType(token, 'preposition', 'copula', 'firstPersonAuxiliary', 'pluralAuxiliary'),
  );
  if (tokens[nextIndex]?.startsLine) return false;
  // "PEG 2/25"
  const isYear =
    /^(?:(?:19|20)\d\d|\d\d?\/(?:20)?[12]\d)$/.test(tokens[nextIndex]?.key ?? '') &&
    (document.language !== 'en' || !tokens[nextIndex]?.key.includes('/'));
  return isYear || hasType(tokens[nextIndex], 'otherOccasion');
}

export function includesType(words: Token[], ...types: TermType[]): boolean {
  return words.some((word) => hasType(word, ...types));
}

export function isGenericPhrase({ words }: PhraseMention): boolean {
  return words.every((word) => hasType(word, 'genericTerm'));
}

export function toCandidate(
  { start, end, wording }: PhraseMention,
  score: number,
): Candidate<string> {
  return { start, end, value: wording, score };
}
