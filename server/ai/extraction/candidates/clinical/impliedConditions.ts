import { createPhrase, type PhraseMention } from '../../mentions/clinical/findPhrases';
import type { AnnotatedDocument } from '../../mentions/findMentions';
import { DIAGNOSIS_LABEL_TYPES } from '../../pairs/label';
import { scanSpans, skipForward, sliceSpan } from '../../span';
import { hasKey, hasType, isLowerCase, isUnknownWord, isUpperCase } from '../../token';
import { isConditionHead, isProcedureHead } from '../../wordClasses';

const MAX_UNKNOWN_NAME_LENGTH = 4;
const MIN_UNKNOWN_TERM_LENGTH = 6;

/** Returns the phrases outside the vocabulary that follow "diagnosis", or a procedure and "for". */
export function findUnknownConditions(document: AnnotatedDocument): PhraseMention[] {
  const { tokens, kind, language, reservedIndexes } = document;
  const procedureEnds = new Set(document.procedures.map(({ end }) => end));
  return scanSpans(tokens, (cueIndex) => {
    const isReason = hasType(tokens[cueIndex], 'reason') && procedureEnds.has(cueIndex);
    const isSpokenCue =
      kind === 'voice' && hasType(tokens[cueIndex], 'suspicion', ...DIAGNOSIS_LABEL_TYPES);
    if (!isReason && !isSpokenCue) return undefined;
    const start = skipForward(
      tokens,
      cueIndex + 1,
      2,
      (token) => hasKey(token, ':', ',') || hasType(token, 'copula', 'suspicion'),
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
      ? createPhrase(document, language === 'en' ? end - 1 : start, start)
      : undefined;
  });
}

/** Returns the described conditions inside spoken procedures: "drainage of a perianal abscess". */
export function findTreatedConditions(document: AnnotatedDocument): PhraseMention[] {
  if (document.kind !== 'voice') return [];
  return document.procedures.flatMap((procedure) => {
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
