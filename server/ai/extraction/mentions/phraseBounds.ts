import { canModify } from '../morphology/adjectives';
import { isObliqueNoun } from '../morphology/nominative';
import { isIcdCode } from '../pairs/valueItems';
import {
  hasType,
  isCapitalized,
  isLowerCase,
  isSentenceStart,
  isUnknownWord,
  isUpperCase,
  skipBackward,
  skipForward,
  type Token,
} from '../token';
import type { NormalizedText, ReservedIndexes } from '../types';
import type { TermType } from '../vocabulary/types';

export interface PhraseContext extends NormalizedText {
  reservedIndexes: ReservedIndexes;
}

const MAX_PREMODIFIER_COUNT = 7;
const MAX_PHRASE_LENGTH = 24;
const MAX_PATIENT_NAME_LENGTH = 2;
const MAX_MODIFIER_NUMBER = 12;
const POSSESSIVE_ENDING = /(?:'s|ho|ov[aoue]j?u?|ův)$/;
const DESCRIPTIVE_TYPES: TermType[] = ['modifier', 'direction', 'laterality', 'urgency'];
/** Types that do not end a noun phrase when a word has no other. */
const NEUTRAL_TYPES: TermType[] = [
  'labelFiller',
  'secondary',
  'postoperative',
  'nameParticle',
  'americanUsage',
  'britishUsage',
  'ancillary',
];

export function isProcedureHead(token: Token | undefined): boolean {
  return (
    hasType(token, 'procedureName', 'procedureAction', 'anaestheticProcedure') &&
    !hasType(token, 'stopWord')
  );
}

export function isConditionHead(token: Token | undefined): boolean {
  return hasType(token, 'condition');
}

/** Returns whether the unknown word at `index` may be a patient's name that redaction missed. */
function isPossibleName(
  { tokens }: PhraseContext,
  index: number,
  head: Token | undefined,
): boolean {
  const token = tokens[index];
  if (!token || !isUnknownWord(token)) return false;
  const nameStart = skipBackward(tokens, index, MAX_PATIENT_NAME_LENGTH - 1, isUnknownWord);
  const isDescriptive = /(?:ic|al|ed|ous|ive|ick\w+|[ln]n[aeiuy])$/.test(token.key);
  if (hasType(tokens[nameStart - 1], 'patient') && !isDescriptive) return true;
  if (!isCapitalized(token) || isUpperCase(token) || isSentenceStart(tokens, index)) return false;
  const isTitleCase =
    head !== undefined && isCapitalized(head) && !isUpperCase(head) && !head.startsLine;
  const isEponym =
    POSSESSIVE_ENDING.test(token.text) ||
    hasType(tokens[index - 1], 'attribution', 'laterality', 'article') ||
    (tokens[index - 1]?.key === 'with' &&
      isUnknownWord(tokens[index + 1]) &&
      isLowerCase(tokens[index + 1])) ||
    hasType(tokens[index + 1], 'eponymHead');
  return (
    !isEponym &&
    !isIcdCode(tokens[index - 1]) &&
    !(isTitleCase && isCapitalized(tokens[index - 1]) && isCapitalized(tokens[index + 1]))
  );
}

/** Returns whether the token at `index` can describe the `head` of a noun phrase. */
export function isDescriptor(
  context: PhraseContext,
  index: number,
  head: Token | undefined,
): boolean {
  const { tokens, reservedIndexes } = context;
  const [token, next] = [tokens[index], tokens[index + 1]];
  if (!token || reservedIndexes.has(index) || token.kind === 'placeholder') return false;
  // "L5/S1", "3-vessel"
  if (token.kind === 'punctuation')
    return ['/', '-'].includes(token.key) && token.separator === '' && next?.separator === '';
  // The ordinal of "I. metatarzu" has the key of a conjunction.
  if (token.text === 'I.' && context.language !== 'en') return true;
  if (hasType(token, 'stopWord', 'narrative', 'diagnosis', 'title', 'imaging')) return false;
  if (token.separator === '-' || next?.separator === '-' || hasType(token, ...DESCRIPTIVE_TYPES))
    return true;
  const isAcronym = isUpperCase(token) && token.key.length > 1 && isLowerCase(tokens[index - 1]);
  if (isAcronym && !isProcedureHead(token) && !isConditionHead(token)) return true;
  if (token.kind === 'number')
    return token.separator === '' || isUnknownWord(next) || hasType(next, 'modifier');
  return (
    token.types.every((type) => NEUTRAL_TYPES.includes(type)) &&
    !isPossibleName(context, index, head)
  );
}

function isPremodifier(context: PhraseContext, index: number, head: Token | undefined): boolean {
  const { tokens, language, reservedIndexes } = context;
  const [token, next] = [tokens[index], tokens[index + 1]];
  if (!token || reservedIndexes.has(index) || next?.startsBlock) return false;
  // "my twelfth phaco", "pressure fifty two lateral canthotomy"
  const isMeasurement = isLowerCase(token) && (token.value ?? 0) > MAX_MODIFIER_NUMBER;
  if (
    token.kind === 'number' &&
    (language !== 'en' || next === head || isMeasurement || hasType(tokens[index - 1], 'stopWord'))
  )
    return false;
  if (language === 'en') {
    // "anterior and lateral fasciotomies"
    if (hasType(token, 'conjunction'))
      return [tokens[index - 1], next].every(
        (word) =>
          hasType(word, 'direction') ||
          (isUnknownWord(word) && /(?:al|ar|ic|ous)$/.test(word?.key ?? '')),
      );
    // "hernia repair", but not "appendicitis appendectomy".
    if (isConditionHead(token))
      return (
        hasType(next, 'procedureAction', 'condition') ||
        /^(?:excision|resection|biopsy|mesh)$/.test(next?.key ?? '')
      );
    // "pacing wire insertion", "EUS-guided biopsy"
    if (isProcedureHead(token) && /(?:ing|al)$/.test(token.key)) return true;
    if (token.separator === '-' || next?.separator === '-') return true;
    return isDescriptor(context, index, head);
  }
  // A loanword is not declined: "tarzálna strip plastika".
  const isLoanword =
    isUnknownWord(token) && /[^aeiouyjm]$/.test(token.key) && isProcedureHead(next);
  const isAdjectival =
    (isLoanword && (isCapitalized(token) || hasType(tokens[index - 1], 'performed'))) ||
    canModify((isLoanword ? tokens[index - 1] : token)?.text ?? '', head?.text ?? '') ||
    (isCapitalized(token) && POSSESSIVE_ENDING.test(token.text)) ||
    isUpperCase(token) ||
    (hasType(token, 'laterality') && !/^v|^na/.test(token.key) && !token.text.includes('.')) ||
    next?.separator === '-' ||
    /^(?:lap|lsk|ask)$/.test(token.key);
  return isAdjectival && isDescriptor(context, index, head);
}

/** Returns the start of the noun phrase whose head is at `headIndex`. */
export function findPhraseStart(
  context: PhraseContext,
  headIndex: number,
  minStart: number,
): number {
  const maxCount = Math.min(MAX_PREMODIFIER_COUNT, headIndex - minStart);
  return skipBackward(context.tokens, headIndex, maxCount, (_, index) =>
    isPremodifier(context, index, context.tokens[headIndex]),
  );
}

function isLink(token: Token): boolean {
  return hasType(token, 'preposition', 'conjunction', 'article') || token.key === '+';
}

/** Returns whether the head at `index` belongs to the phrase of the head at `headIndex`. */
function isComplement(
  { tokens, language }: PhraseContext,
  headIndex: number,
  index: number,
  link: Token | undefined,
): boolean {
  const [head, token] = [tokens[headIndex], tokens[index]];
  if (!isProcedureHead(head)) return isConditionHead(token);
  // "s intubáciou repozíciu": an accusative after an instrumental is the object of the verb.
  if (isProcedureHead(token))
    return link !== undefined || !(head?.key.endsWith('ou') && /[^o]u\b/.test(token?.key ?? ''));
  if (link) return !hasType(link, 'conjunction');
  // Czech nouns in "-e" and "-í" have one form for the nominative and the genitive.
  const mayBeGenitive =
    language === 'cs' &&
    /[ei]$/.test(token?.key ?? '') &&
    index === headIndex + 1 &&
    !/tomi|skopi| /.test(head?.key ?? '');
  return (
    mayBeGenitive ||
    isObliqueNoun(token?.text ?? '', language) ||
    (language !== 'en' && /(?:ov|ů|ho \S+)$/.test(token?.text ?? ''))
  );
}

/** A Slovak or Czech complement is in the genitive, so a nominative or a verb ends the phrase. */
function startsNextClause({ tokens, language, kind }: PhraseContext, index: number): boolean {
  const [token, next] = [tokens[index], tokens[index + 1]];
  if (language === 'en' || !token || !isLowerCase(token)) return false;
  // "šesť krúžkov", but not the genitive "šiestich zubov".
  if (token.kind === 'number')
    return !token.isOrdinal && isUnknownWord(next) && !/(?:ch|ou|i|ho|ej|ne|yr)$/.test(token.key);
  if (!isUnknownWord(token)) return false;
  const isVerb = /\p{L}{2}[ai]l[io]?$/u.test(token.text);
  const isNominativeAdjective =
    /[áý]$/.test(token.text) && isUnknownWord(next) && !next?.startsBlock;
  // A genitive plural may end in a consonant too: "žlčových ciest".
  const isUninflected =
    kind === 'voice' && /.{3}[bdgkprt]$/.test(token.text) && !tokens[index - 1]?.key.endsWith('ch');
  const isSerialNumber = /^[cč]\.$/.test(token.text) && next?.kind === 'number';
  return isSerialNumber || isVerb || isNominativeAdjective || isUninflected;
}

/** "varixy pri insuficiencii", "kidney injury due to rhabdomyolysis". */
function introducesCause(tokens: Token[], headIndex: number, index: number): boolean {
  const causeIndex = skipForward(
    tokens,
    index + 1,
    2,
    (token) => isUnknownWord(token) || hasType(token, 'modifier'),
  );
  return (
    isConditionHead(tokens[headIndex]) &&
    hasType(tokens[index], 'cause') &&
    isConditionHead(tokens[causeIndex])
  );
}

/** Returns the end of the noun phrase whose head is at `headIndex`. */
export function findPhraseEnd(context: PhraseContext, headIndex: number): number {
  const { tokens, language, reservedIndexes } = context;
  let end = headIndex + 1;
  let lastHeadEnd = end;
  // English is head-final: after a head, only a link opens further description.
  let acceptsDescriptor = language !== 'en';
  for (let index = end; index < headIndex + MAX_PHRASE_LENGTH; index++) {
    const token = tokens[index];
    if (!token || token.startsBlock || reservedIndexes.has(index)) break;
    if (hasType(token, 'start', 'end') && reservedIndexes.get(index + 1) === 'time') break;
    const isCompound = language === 'en' && tokens[index + 1]?.separator === '-';
    if ((isProcedureHead(token) && !isCompound) || isConditionHead(token)) {
      const start = findPhraseStart(context, index, lastHeadEnd);
      const link = tokens[skipBackward(tokens, start, 2, isLink)];
      if (!isComplement(context, headIndex, index, link && isLink(link) ? link : undefined))
        return Math.min(end, start);
      lastHeadEnd = end = index + 1;
      acceptsDescriptor = language !== 'en';
    } else if (
      (isLink(token) && token.separator !== '-') ||
      introducesCause(tokens, headIndex, index)
    ) {
      acceptsDescriptor = true;
    } else if (
      (acceptsDescriptor ||
        hasType(token, 'laterality') ||
        (isUpperCase(tokens[index - 1]) && hasType(token, 'modifier'))) &&
      isDescriptor(context, index, tokens[headIndex])
    ) {
      if (index === end && startsNextClause(context, index)) break;
      acceptsDescriptor = true;
      // After a conjunction, only a further head or a known modifier extends the phrase.
      if (
        !hasType(tokens[end], 'conjunction') ||
        token.types.length > 0 ||
        tokens[end]?.text === 'a.'
      )
        end = index + 1;
    } else break;
  }
  return end;
}
