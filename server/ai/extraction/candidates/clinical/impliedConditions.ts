import { createPhrase, type PhraseMention } from '../../mentions/clinical/findPhrases';
import { isConditionHead, isProcedureHead } from '../../mentions/clinical/phraseWords';
import type { Mentions } from '../../mentions/findMentions';
import type { SourceDocument } from '../../pairs/findPairs';
import { scanSpans, skipForward, sliceSpan } from '../../span';
import { hasType, isLowerCase, isUnknownWord, isUpperCase, type Token } from '../../token';

const MAX_UNKNOWN_NAME_LENGTH = 4;
const MIN_UNKNOWN_TERM_LENGTH = 6;

export function isDiagnosisCue(token: Token | undefined): boolean {
  return hasType(token, 'diagnosis', 'indication', 'conclusion');
}

/** Returns the phrases outside the vocabulary that follow "diagnosis", or a procedure and "for". */
export function findUnknownConditions(
  document: SourceDocument,
  mentions: Mentions,
): PhraseMention[] {
  const { tokens, language } = document;
  const { reservedIndexes } = mentions;
  const procedureEnds = new Set(mentions.procedures.map(({ end }) => end));
  return scanSpans(tokens, (cueIndex) => {
    const isReason = hasType(tokens[cueIndex], 'reason') && procedureEnds.has(cueIndex);
    if (
      !isReason &&
      !(
        document.kind === 'voice' &&
        (isDiagnosisCue(tokens[cueIndex]) || hasType(tokens[cueIndex], 'suspicion'))
      )
    )
      return undefined;
    const start = skipForward(
      tokens,
      cueIndex + 1,
      2,
      (token) => [':', ','].includes(token.key) || hasType(token, 'copula', 'suspicion'),
    );
    const end = skipForward(
      tokens,
      start,
      MAX_UNKNOWN_NAME_LENGTH,
      (token, index) =>
        !reservedIndexes.has(index) &&
        (isLowerCase(token) || isUpperCase(token) || !isReason) &&
        (isUnknownWord(token) || hasType(token, 'modifier', 'laterality', 'urgency')),
    );
    const hasTerm = tokens
      .slice(start, end)
      .some(
        (token) =>
          isUnknownWord(token) &&
          (!isReason || isUpperCase(token) || token.key.length >= MIN_UNKNOWN_TERM_LENGTH),
      );
    return hasTerm && !isConditionHead(tokens[end])
      ? createPhrase({ ...document, reservedIndexes }, language === 'en' ? end - 1 : start, start)
      : undefined;
  });
}

/** Returns the described conditions inside spoken procedures: "drainage of a perianal abscess". */
export function findTreatedConditions(
  document: SourceDocument,
  mentions: Mentions,
): PhraseMention[] {
  if (document.kind !== 'voice') return [];
  return mentions.procedures.flatMap((procedure) => {
    const tokens = sliceSpan(document.tokens, procedure);
    const headIndex = tokens.findIndex(isConditionHead);
    const procedureIndex = tokens.findLastIndex(isProcedureHead);
    if (headIndex <= procedureIndex) return [];
    const phrase = createPhrase(
      { ...document, tokens, reservedIndexes: new Map() },
      headIndex,
      procedureIndex + 1,
    );
    return phrase.start < headIndex ? [{ ...procedure, wording: phrase.wording }] : [];
  });
}
