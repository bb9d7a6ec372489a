import type { PhraseMention } from '../../mentions/clinical/findPhrases';
import type { AnnotatedDocument } from '../../mentions/findMentions';
import { findSentence, skipBackward, type Span } from '../../span';
import { hasType, isClauseSeparator, type Token } from '../../token';
import type { Candidate } from '../../types';

const MAX_CUE_DISTANCE = 6;

/** Returns the word that introduces `span`, past articles and hedges: "for a nice big ...". */
export function findPhraseIntroducer(tokens: Token[], span: Span): Token | undefined {
  const isSkipped = (token: Token): boolean =>
    token.key === ':' ||
    (hasType(token, 'article', 'stopWord', 'copula') && !hasType(token, 'presentation'));
  return tokens[skipBackward(tokens, span.start, 3, isSkipped) - 1];
}

/** Returns the words before `span` in its clause, back to the preceding procedure or condition. */
export function listPrecedingWords(
  { tokens, reservedIndexes }: AnnotatedDocument,
  span: Span,
): Token[] {
  const maxCount = Math.min(MAX_CUE_DISTANCE, span.start - findSentence(tokens, span).start);
  const start = skipBackward(
    tokens,
    span.start,
    maxCount,
    (token, index) => !isClauseSeparator(token) && reservedIndexes.get(index) !== 'phrase',
  );
  return tokens.slice(start, span.start);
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
