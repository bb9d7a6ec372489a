import type { AnnotatedDocument } from '../../mentions/findMentions';
import { YEAR } from '../../mentions/timing/findDates';
import type { SourceDocument } from '../../pairs/findPairs';
import { findSentence, skipForward, skipKey, sliceSpan, type Span } from '../../span';
import { hasType, includesType, isClauseSeparator, type Token } from '../../token';
import type { MentionKind } from '../../types';
import type { TermType } from '../../vocabulary/types';
import { isConditionHead } from '../../wordClasses';
import { findPhraseIntroducer, listPrecedingWords } from './phraseContext';

const CURRENT_TYPES: TermType[] = ['performed', 'conversion', 'outcome', 'operator', 'assistant'];
const MONTH_AND_YEAR = /^\d\d?\/(?:20)?[12]\d$/;

/** A log entry needs no verb: "4.6. pro apendicitidu apendektomie". */
function isLogEntry(words: Token[], firstMention: MentionKind | undefined): boolean {
  const startsLogEntry =
    firstMention === 'date' || firstMention === 'time' || hasType(words[0], 'reason');
  return (
    startsLogEntry && words.some(isConditionHead) && !includesType(words, 'narrative', 'admission')
  );
}

/** "Fasciotomy. Surgeon Mr Cole" */
function precedesOperator(tokens: Token[], { end }: Span): boolean {
  const next = tokens[end + 1];
  return isClauseSeparator(tokens[end]) && hasType(next, 'operator') && !next?.startsLine;
}

/** Returns whether the printed sentence around `phrase` says that the procedure took place. */
export function isStatedAsPerformed(document: AnnotatedDocument, phrase: Span): boolean {
  const { tokens } = document;
  const sentence = findSentence(tokens, phrase);
  const words = sliceSpan(tokens, sentence);
  const following = tokens.slice(phrase.end, Math.min(sentence.end, phrase.end + 3));
  return (
    includesType(
      listPrecedingWords(document, phrase),
      'performed',
      'operator',
      'start',
      'underAnaesthesia',
    ) ||
    includesType(following, 'performed', 'underAnaesthesia') ||
    precedesOperator(tokens, phrase) ||
    isLogEntry(words, document.reservedIndexes.get(sentence.start))
  );
}

/** Returns whether the last of `words` that dates a procedure marks it as planned or past. */
function endsWithOtherOccasion(words: Token[]): boolean {
  const cueIndex = words.findLastIndex(
    (word, index) =>
      // "Měl být včera Whipple" dates the plan.
      (hasType(word, 'today', 'yesterday') && !hasType(words[index - 1], 'planned')) ||
      hasType(word, 'planned', 'past', ...CURRENT_TYPES),
  );
  return hasType(words[cueIndex], 'planned', 'past') || hasType(words[cueIndex - 1], 'past');
}

/** "next week", "was cancelled", "(2019)", "PEG 2/25". */
function precedesOtherOccasion({ tokens, language }: SourceDocument, { end }: Span): boolean {
  const isSkipped = (token: Token): boolean =>
    token.key === '(' ||
    hasType(token, 'preposition', 'copula', 'firstPersonAuxiliary', 'pluralAuxiliary');
  const next = tokens[skipForward(tokens, end, 2, isSkipped)];
  if (!next || next.startsLine) return false;
  const isPastDate = YEAR.test(next.key) || (language !== 'en' && MONTH_AND_YEAR.test(next.key));
  return isPastDate || hasType(next, 'otherOccasion');
}

/** Returns whether the text gives the phrase at `span` as denied, planned or past. */
export function isNonCurrent(document: AnnotatedDocument, span: Span): boolean {
  const { tokens, kind, labelsByIndex } = document;
  const [verb, day] = tokens.slice(skipKey(tokens, span.end, ','), span.end + 3);
  // "s/p hip arthroplasty, done yesterday"
  if (hasType(verb, 'performed') && hasType(day, 'today', 'yesterday')) return false;
  const introducer = findPhraseIntroducer(tokens, span);
  if (hasType(introducer, 'negation', 'offset') && !hasType(introducer, 'at')) return true;
  if (hasType(labelsByIndex.get(span.start)?.label, 'planned', 'past')) return true;
  // A transcript may have no sentence boundaries.
  const words =
    kind === 'voice'
      ? listPrecedingWords(document, span)
      : tokens.slice(findSentence(tokens, span).start, span.start);
  if (kind === 'scan' && hasType(words[0], 'past')) return true;
  return endsWithOtherOccasion(words) || precedesOtherOccasion(document, span);
}
