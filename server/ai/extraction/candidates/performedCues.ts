import type { Mentions } from '../mentions/findMentions';
import { isConditionHead, isProcedureHead } from '../mentions/phraseBounds';
import type { SourceDocument } from '../pairs/findPairs';
import { isNarrative } from '../pairs/valueItems';
import {
  hasType,
  isClauseSeparator,
  skipBackward,
  sliceSpan,
  type Span,
  type Token,
} from '../token';
import type { MentionKind } from '../types';
import { findSentence } from './context';
import { findIntroducer, includesType, listPrecedingWords } from './phraseCues';

const MAX_REASON_LENGTH = 10;

/** A log entry needs no verb: "4.6. pro apendicitidu apendektomie". */
function isLogEntry(words: Token[], firstMention: MentionKind | undefined): boolean {
  const startsEntry =
    firstMention === 'date' || firstMention === 'time' || hasType(words[0], 'reason');
  return (
    startsEntry && words.some(isConditionHead) && !includesType(words, 'narrative', 'admission')
  );
}

/** Returns whether a reason separates `phrase` from its verb: "provedli pro kýlu plastiku". */
function followsVerbAndReason(tokens: Token[], phrase: Span): boolean {
  const start = skipBackward(
    tokens,
    phrase.start,
    MAX_REASON_LENGTH,
    (token) => !hasType(token, 'reason') && !isProcedureHead(token) && token.key !== '.',
  );
  const { start: sentenceStart } = findSentence(tokens, phrase);
  return (
    hasType(tokens[start - 1], 'reason') &&
    tokens.slice(sentenceStart, start).some((word) => hasType(word, 'performed'))
  );
}

/** "Fasciotomy. Surgeon Mr Cole" */
function precedesOperator(tokens: Token[], { end }: Span): boolean {
  const next = tokens[end + 1];
  return isClauseSeparator(tokens[end]) && hasType(next, 'operator') && !next?.startsLine;
}

/** Returns whether the printed sentence around `phrase` says that the procedure took place. */
export function isStatedAsPerformed(
  document: SourceDocument,
  mentions: Mentions,
  phrase: Span,
): boolean {
  const { tokens } = document;
  const sentence = findSentence(tokens, phrase);
  const words = sliceSpan(tokens, sentence);
  const following = tokens.slice(phrase.end, Math.min(sentence.end, phrase.end + 3));
  return (
    includesType(
      listPrecedingWords(document, mentions, phrase),
      'performed',
      'operator',
      'start',
      'underAnaesthesia',
    ) ||
    includesType(following, 'performed', 'underAnaesthesia') ||
    (hasType(words[0], 'today') && !isNarrative(words)) ||
    (findIntroducer(tokens, phrase)?.key === 'had' && includesType(words, 'today', 'admission')) ||
    followsVerbAndReason(tokens, phrase) ||
    precedesOperator(tokens, phrase) ||
    isLogEntry(words, mentions.reservedIndexes.get(sentence.start))
  );
}
