import type { AnnotatedDocument } from '../../mentions/findMentions';
import { findSentence, skipForward, skipKey, sliceSpan, type Span } from '../../span';
import { hasType, includesType, isClauseSeparator, type Token } from '../../token';
import type { MentionKind } from '../../types';
import { isConditionHead } from '../../wordClasses';
import { findPhraseIntroducer, listPrecedingWords } from './phraseContext';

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

/** Returns whether the text gives the phrase at `span` as denied, planned or past. */
export function isNonCurrent(document: AnnotatedDocument, span: Span): boolean {
  const { tokens, labelsByIndex } = document;
  const [verb, day] = tokens.slice(skipKey(tokens, span.end, ','), span.end + 3);
  // "s/p hip arthroplasty, done yesterday"
  if (hasType(verb, 'performed') && hasType(day, 'today', 'yesterday')) return false;
  const introducer = findPhraseIntroducer(tokens, span);
  if (hasType(introducer, 'negation', 'offset') && !hasType(introducer, 'at')) return true;
  // A transcript may have no sentence boundaries.
  const words =
    document.kind === 'voice'
      ? listPrecedingWords(document, span)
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
