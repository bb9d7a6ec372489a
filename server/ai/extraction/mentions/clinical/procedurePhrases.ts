import { capitalizeText } from '@shared/text';
import { isPossessive } from '../../morphology/adjectives';
import { findIndexBefore, skipBackward, startsSentenceOrValue } from '../../span';
import {
  hasType,
  includesType,
  isCapitalized,
  isUnknownWord,
  isUpperCase,
  joinTokens,
  type Token,
} from '../../token';
import { hasEnding, isConditionHead, isProcedureHead } from '../../wordClasses';
import { findPhrases, type PhraseMention } from './findPhrases';
import { findPhraseStart } from './phraseStart';
import { isDescriptor, type PhraseContext } from './phraseWords';

const MAX_NAME_LENGTH = 5;

/** "Removal" and "the whole operation" name no procedure; "removal of metalwork" does. */
function isSpecificProcedure(words: Token[]): boolean {
  if (includesType(words, 'procedureName', 'anaestheticProcedure')) return true;
  const complements = words.filter((word) => !isProcedureHead(word));
  if (words.some((word) => hasType(word, 'procedureAction') && !hasType(word, 'procedure')))
    return complements.length > 0;
  // "a Nesbit procedure", "Hartmannova operácia"
  const isEponym = (word: Token): boolean =>
    isUnknownWord(word) &&
    isCapitalized(word) &&
    !isUpperCase(word) &&
    (!word.startsCell || isPossessive(word.text));
  return complements.some((word) => hasType(word, 'modifier', 'condition') || isEponym(word));
}

/** "epidural haematoma", "shunt infection", "pacing wire insertion" */
function isEnglishModifier(tokens: Token[], index: number): boolean {
  const [token, next] = [tokens[index], tokens[index + 1]];
  if (!token || next?.kind !== 'word' || next.startsBlock) return false;
  const isNoun =
    token.key.includes(' ') ||
    hasEnding(token, 'procedureNoun') ||
    hasType(token, 'procedureAction');
  const isParticiple =
    hasEnding(token, 'attributiveNoun') &&
    isProcedureHead(tokens[index + 2]) &&
    !hasType(next, 'conjunction', 'preposition');
  return isParticiple || hasType(next, 'complication') || (!isNoun && isConditionHead(next));
}

/** Returns whether a complication governs the head at `index`: "luxace TEP", "leak anastomózy". */
function followsComplication(context: PhraseContext, index: number): boolean {
  const start = findPhraseStart(context, index, 0);
  return (
    context.kind === 'scan' &&
    !context.tokens[start]?.startsCell &&
    hasType(context.tokens[start - 1], 'complication')
  );
}

function namesProcedure(context: PhraseContext, index: number): boolean {
  const { tokens, language } = context;
  if (!isProcedureHead(tokens[index])) return false;
  return language === 'en'
    ? !isEnglishModifier(tokens, index)
    : !followsComplication(context, index);
}

export function findProcedurePhrases(context: PhraseContext): PhraseMention[] {
  return findPhrases(context, (index) => namesProcedure(context, index)).filter((phrase) =>
    isSpecificProcedure(phrase.words),
  );
}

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
    const end = findIndexBefore(tokens, condition.start, 'article');
    if (!hasType(tokens[end], 'reason')) return [];
    const start = skipBackward(tokens, end, MAX_NAME_LENGTH, (_, index) =>
      isDescriptor(context, index),
    );
    const words = tokens.slice(start, end);
    const startsClause =
      startsSentenceOrValue(tokens, start) || hasType(tokens[start - 1], 'today', 'yesterday');
    const hasTerm = words.some((word) => hasType(word, 'modifier') || isUpperCase(word));
    return startsClause && hasTerm
      ? [{ start, end, words, wording: capitalizeText(joinTokens(words)) }]
      : [];
  });
}
