import { isEnglishAdjective, isPossessive } from '../../morphology/adjectives';
import { isObliqueNoun } from '../../morphology/nominative';
import { skipBackward, skipForward } from '../../span';
import { hasType, isLowerCase, isUnknownWord, isUpperCase, type Token } from '../../token';
import { hasEnding, hasSpelling, isConditionHead, isProcedureHead } from '../../wordClasses';
import { findPhraseStart } from './phraseStart';
import { isDescriptor, type PhraseContext } from './phraseWords';

const MAX_PHRASE_LENGTH = 24;
const MAX_MODIFIER_COUNT = 4;

function isPhraseLink(token: Token | undefined): boolean {
  return hasType(token, 'preposition', 'conjunction', 'article') || token?.key === '+';
}

/** Returns whether the head at `index` belongs to the phrase of the head at `headIndex`. */
function isComplement(
  { tokens, language, kind }: PhraseContext,
  headIndex: number,
  index: number,
  link: Token | undefined,
): boolean {
  const [head, token] = [tokens[headIndex], tokens[index]];
  if (!head || !token) return false;
  if (!isProcedureHead(head)) return isConditionHead(token) || hasType(head, 'complication');
  // "s intubáciou repozíciu": an accusative after an instrumental is the object of the verb.
  const isObject =
    hasEnding(head, 'feminineInstrumental') && hasEnding(token, 'feminineAccusative');
  if (isProcedureHead(token)) return link !== undefined || !isObject;
  if (link) return !hasType(link, 'conjunction');
  // "Excision BCC nasal tip"
  if (language === 'en') return kind === 'scan' && hasType(head, 'compoundHead');
  // Czech nouns in "-e" and "-í" have one form for the nominative and the genitive.
  const mayBeGenitive =
    language === 'cs' && hasEnding(token, 'softNoun') && index === headIndex + 1;
  return mayBeGenitive || isObliqueNoun(token.text, language) || hasEnding(token, 'genitiveNoun');
}

/** A Slovak or Czech complement is in the genitive, so a nominative or a verb ends the phrase. */
function startsNextClause({ tokens, language }: PhraseContext, index: number): boolean {
  const [token, next] = [tokens[index], tokens[index + 1]];
  if (language === 'en' || !token || !isLowerCase(token)) return false;
  // "šesť krúžkov", but not the genitive "šiestich zubov".
  if (token.kind === 'number')
    return !token.isOrdinal && isUnknownWord(next) && !hasEnding(token, 'genitiveNumeral');
  if (!isUnknownWord(token)) return false;
  const isNominativeAdjective =
    hasEnding(token, 'nominativeAdjective') && isUnknownWord(next) && !next?.startsBlock;
  const isSerialNumber = hasSpelling(token, 'numberSign') && next?.kind === 'number';
  return isSerialNumber || hasEnding(token, 'finiteVerb') || isNominativeAdjective;
}

/** "varixy pri insuficiencii", "laparoscopy converted to laparotomy" */
function introducesRelatedHead(context: PhraseContext, headIndex: number, index: number): boolean {
  const { tokens, kind } = context;
  const isConversion = kind === 'scan' && hasType(tokens[index], 'conversion');
  if (isProcedureHead(tokens[headIndex])) return isConversion && isPhraseLink(tokens[index + 1]);
  if (!hasType(tokens[index], 'cause')) return false;
  const causeIndex = skipForward(
    tokens,
    index + 1,
    MAX_MODIFIER_COUNT,
    (token, wordIndex) => !isConditionHead(token) && isDescriptor(context, wordIndex),
  );
  return isConditionHead(tokens[causeIndex]);
}

/** English is head-final, except for the site in a terse note: "BCC nasal tip", "kyphoplasty L1". */
function startsSite({ tokens, kind }: PhraseContext, index: number): boolean {
  const [previous, token] = [tokens[index - 1], tokens[index]];
  const isCode = isUpperCase(token) && /\d/.test(token?.key ?? '');
  const isTerse = isUpperCase(previous) || (kind === 'scan' && !token?.startsLine);
  // "bleeding duodenal ulcer"
  const followsParticiple =
    hasEnding(previous, 'participle') && isEnglishAdjective(token?.key ?? '');
  return (
    followsParticiple ||
    hasType(token, 'laterality') ||
    (isTerse && (isCode || hasType(token, 'modifier')))
  );
}

/** Returns whether a side and a body part follow `index` in English, and end their clause. */
function precedesSite(context: PhraseContext, index: number): boolean {
  const { tokens, kind, language } = context;
  if (kind !== 'scan' || language !== 'en' || !hasType(tokens[index + 1], 'laterality'))
    return false;
  const end = skipForward(
    tokens,
    index + 1,
    MAX_MODIFIER_COUNT,
    (token, wordIndex) => !token.startsBlock && isDescriptor(context, wordIndex),
  );
  return tokens[end]?.kind !== 'word' || tokens[end].startsBlock;
}

/** "zubu 22 s cystektomií", "uzlin 7 a 4R" */
function isSiteNumber({ tokens, kind }: PhraseContext, index: number): boolean {
  return (
    kind === 'scan' &&
    /^\d\d?$/.test(tokens[index]?.text ?? '') &&
    hasType(tokens[index + 1], 'companion', 'conjunction')
  );
}

/** Returns whether another field starts at `index`, with no separator but its capital letter. */
function startsOtherField({ tokens, reservedIndexes }: PhraseContext, index: number): boolean {
  const [previous, token] = [tokens[index - 1], tokens[index]];
  if (hasType(token, 'start', 'end') && reservedIndexes.get(index + 1) === 'time') return true;
  if (!token || !/^\p{Lu}\p{Ll}+$/u.test(token.text) || isPossessive(token.text)) return false;
  const isCommonWord = hasType(
    token,
    'preposition',
    'genericTerm',
    'symptom',
    'complication',
    'step',
  );
  return isCommonWord && isLowerCase(previous);
}

/** The head of "stone extraction" is its second word. */
function isCompoundModifier({ tokens, language }: PhraseContext, index: number): boolean {
  return (
    language === 'en' &&
    isConditionHead(tokens[index]) &&
    hasType(tokens[index + 1], 'procedureAction')
  );
}

/** Returns the end of the noun phrase whose head is at `headIndex`. */
export function findPhraseEnd(context: PhraseContext, headIndex: number): number {
  const { tokens, language, reservedIndexes } = context;
  let end = headIndex + 1;
  let lastHeadEnd = end;
  for (let index = end; index < headIndex + MAX_PHRASE_LENGTH; index++) {
    const token = tokens[index];
    if (!token || token.startsBlock || reservedIndexes.has(index)) break;
    if (startsOtherField(context, index)) break;
    // "osteoarthritis, left knee"
    if (token.key === ',' && index === end && precedesSite(context, index)) continue;
    const isCompound = language === 'en' && tokens[index + 1]?.separator === '-';
    if ((isProcedureHead(token) && !isCompound) || isConditionHead(token)) {
      if (isProcedureHead(tokens[headIndex]) && isCompoundModifier(context, index)) continue;
      const start = findPhraseStart(context, index, lastHeadEnd);
      const link = tokens[skipBackward(tokens, start, 2, isPhraseLink)];
      if (!isComplement(context, headIndex, index, isPhraseLink(link) ? link : undefined))
        return Math.min(end, start);
      lastHeadEnd = end = index + 1;
      continue;
    }
    if (
      (isPhraseLink(token) && token.separator !== '-') ||
      introducesRelatedHead(context, headIndex, index)
    )
      continue;
    const followsFinalHead =
      language === 'en' &&
      index === lastHeadEnd &&
      token.separator !== '-' &&
      !startsSite(context, index);
    if (followsFinalHead || !(isSiteNumber(context, index) || isDescriptor(context, index))) break;
    if (index === end && startsNextClause(context, index)) break;
    // After a conjunction, only a further head or a known modifier extends the phrase.
    const followsConjunction =
      hasType(tokens[end], 'conjunction') && !hasSpelling(tokens[end], 'artery');
    if (!followsConjunction || token.types.length > 0) end = index + 1;
  }
  return end;
}
