import {
  agreesWithNoun,
  isAdjective,
  isEnglishAdjective,
  isMedicalAdjective,
  isPossessive,
} from '../../morphology/adjectives';
import { skipBackward } from '../../span';
import {
  hasType,
  isCapitalized,
  isLowerCase,
  isUnknownWord,
  isUpperCase,
  type Token,
} from '../../token';
import { hasEnding, isConditionHead, isProcedureHead } from '../../wordClasses';
import { isDescriptor, type PhraseContext } from './phraseWords';

const MAX_PREMODIFIER_COUNT = 7;
const MAX_MODIFIER_NUMBER = 12;

function isEnglishPremodifier(context: PhraseContext, index: number, head: Token): boolean {
  const [previous, token, next] = [-1, 0, 1].map((offset) => context.tokens[index + offset]);
  // "my twelfth phaco", "pressure fifty two lateral canthotomy"
  const isMeasurement = isLowerCase(token) && (token?.value ?? 0) > MAX_MODIFIER_NUMBER;
  const isCount = (next === head && previous?.key !== '/') || hasType(previous, 'stopWord');
  if (token?.kind === 'number' && (isMeasurement || isCount || token.text.endsWith('.')))
    return false;
  // "hernia repair", but not "appendicitis appendectomy".
  if (isConditionHead(token) && hasType(next, 'procedureAction', 'condition', 'compoundHead'))
    return true;
  // "pacing wire insertion", "shunt infection"
  const isAttribute = hasEnding(token, 'attributiveNoun') || hasType(next, 'complication');
  return (isProcedureHead(token) && isAttribute) || isDescriptor(context, index);
}

function isSlavicPremodifier(context: PhraseContext, index: number, head: Token): boolean {
  const [token, next] = [context.tokens[index], context.tokens[index + 1]];
  if (!token || token.kind === 'number' || !isDescriptor(context, index)) return false;
  return (
    (isAdjective(token.text) && agreesWithNoun(token.text, head.text)) ||
    (isCapitalized(token) && isPossessive(token.text)) ||
    (hasType(token, 'laterality') && isAdjective(token.text)) ||
    isUpperCase(token) ||
    next?.separator === '-' ||
    hasType(token, 'indeclinable')
  );
}

/** "anterior and lateral fasciotomies" */
function joinsAdjectives({ tokens, language }: PhraseContext, index: number): boolean {
  const [previous, next] = [tokens[index - 1], tokens[index + 1]];
  if (!previous || !next || !hasType(tokens[index], 'conjunction')) return false;
  return [previous, next].every((word) =>
    language === 'en'
      ? hasType(word, 'direction') || (isUnknownWord(word) && isEnglishAdjective(word.key))
      : isUnknownWord(word) && isAdjective(word.text) && isMedicalAdjective(previous.key),
  );
}

/** Returns the start of the noun phrase whose head is at `headIndex`, `minStart` or later. */
export function findPhraseStart(
  context: PhraseContext,
  headIndex: number,
  minStart: number,
): number {
  const { tokens, language, reservedIndexes } = context;
  const head = tokens[headIndex];
  if (!head) return headIndex;
  const isPremodifier = language === 'en' ? isEnglishPremodifier : isSlavicPremodifier;
  const maxCount = Math.min(MAX_PREMODIFIER_COUNT, headIndex - minStart);
  return skipBackward(
    tokens,
    headIndex,
    maxCount,
    (_, index) =>
      !reservedIndexes.has(index) &&
      !tokens[index + 1]?.startsBlock &&
      (joinsAdjectives(context, index) || isPremodifier(context, index, head)),
  );
}
