import type { PhraseMention } from '../mentions/clinicalPhrases';
import type { Mentions } from '../mentions/findMentions';
import type { SourceDocument } from '../pairs/findPairs';
import {
  hasType,
  isClauseSeparator,
  isNumericDate,
  skipBackward,
  skipForward,
  type Span,
  type Token,
} from '../token';
import type { Candidate } from '../types';
import { findSentence } from './context';

const MAX_CUE_DISTANCE = 6;
const MAX_LOG_LINE_LENGTH = 40;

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
  const isYear = /^(?:19|20)\d\d$/.test(tokens[nextIndex]?.key ?? '');
  return isYear || hasType(tokens[nextIndex], 'otherOccasion');
}

/** Returns whether the whole text is one line of a log, which is read like a dictation. */
export function isLogLine({ tokens, lines }: SourceDocument): boolean {
  return (
    lines.length === 1 &&
    tokens.length <= MAX_LOG_LINE_LENGTH &&
    tokens.slice(0, 2).some(isNumericDate)
  );
}

export function isGenericPhrase(tokens: Token[], { start, end }: Span): boolean {
  return end - start === 1 && hasType(tokens[start], 'genericTerm');
}

export function toCandidate(
  { start, end, wording }: PhraseMention,
  score: number,
): Candidate<string> {
  return { start, end, value: wording, score };
}
