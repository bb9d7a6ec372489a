import { capitalizeText } from '@shared/text';
import { hasType, isUpperCase, isSentenceStart, joinTokens, skipBackward } from '../token';
import type { PhraseMention } from './clinicalPhrases';
import { isDescriptor, type PhraseContext } from './phraseBounds';

const MAX_NAME_LENGTH = 5;

/**
 * Returns the phrases outside the vocabulary that start a sentence and have one of `conditions`
 * as their reason: "Dual chamber pacemaker for heart block".
 */
export function findUnknownProcedures(
  context: PhraseContext,
  conditions: PhraseMention[],
): PhraseMention[] {
  const { tokens } = context;
  return conditions.flatMap((condition) => {
    const end = skipBackward(tokens, condition.start, 1, (token) => hasType(token, 'article')) - 1;
    if (!hasType(tokens[end], 'reason')) return [];
    const start = skipBackward(tokens, end, MAX_NAME_LENGTH, (_, index) =>
      isDescriptor(context, index, undefined),
    );
    const words = tokens.slice(start, end);
    const startsClause =
      isSentenceStart(tokens, start) || hasType(tokens[start - 1], 'today', 'yesterday');
    const hasTerm = words.some((word) => hasType(word, 'modifier') || isUpperCase(word));
    return startsClause && hasTerm
      ? [{ start, end, wording: capitalizeText(joinTokens(words)) }]
      : [];
  });
}
