import { hasCue } from '../../lexicon/cues';
import { isMedicalAdjective, isPossessive } from '../../morphology/adjectives';
import { skipBackward, startsSentenceOrValue } from '../../span';
import {
  hasKey,
  hasType,
  isCapitalized,
  isIcdCode,
  isLowerCase,
  isUnknownWord,
  isUpperCase,
  type Token,
} from '../../token';
import type { NormalizedText, ReservedIndexes } from '../../types';
import type { TermType } from '../../vocabulary/types';
import { isConditionHead, isProcedureHead } from '../../wordClasses';

export interface PhraseContext extends NormalizedText {
  reservedIndexes: ReservedIndexes;
}

const MAX_PATIENT_NAME_LENGTH = 2;
const BOUNDARY_TYPES: TermType[] = ['stopWord', 'narrative', 'diagnosis', 'title', 'imaging'];
const DESCRIPTIVE_TYPES: TermType[] = [
  'modifier',
  'indeclinable',
  'direction',
  'laterality',
  'urgency',
];
/** Types that do not end a noun phrase when a word has no other. */
const NEUTRAL_TYPES: TermType[] = [
  'labelFiller',
  'secondary',
  'postoperative',
  'nameParticle',
  'americanUsage',
  'britishUsage',
  'ancillary',
  'pathology',
  'symptom',
  'step',
];

function isEponym(tokens: Token[], index: number): boolean {
  const [previous, next] = [tokens[index - 1], tokens[index + 1]];
  // "with Limberg rhomboid flap"
  const namesTechnique =
    hasCue(previous, 'techniqueMarker') && isUnknownWord(next) && isLowerCase(next);
  // Without a noun after it, "Kováčovej" is a woman's surname.
  const precedesNoun =
    isUnknownWord(next) || isProcedureHead(next) || hasType(next, 'modifier', 'condition');
  return (
    namesTechnique ||
    (precedesNoun && isPossessive(tokens[index]?.text ?? '')) ||
    hasType(previous, 'attribution', 'laterality', 'article') ||
    hasType(next, 'eponymHead')
  );
}

/** Returns whether the unknown word at `index` may be a patient's name that redaction missed. */
function isPossibleName(tokens: Token[], index: number): boolean {
  const token = tokens[index];
  if (!token || !isUnknownWord(token) || isMedicalAdjective(token.key)) return false;
  const nameStart = skipBackward(tokens, index, MAX_PATIENT_NAME_LENGTH - 1, isUnknownWord);
  if (hasType(tokens[nameStart - 1], 'patient')) return true;
  const startsPhrase = startsSentenceOrValue(tokens, index) || isIcdCode(tokens[index - 1]);
  const isAcronym =
    /^\p{L}{1,2}\p{Lu}\p{L}{0,2}$/u.test(token.text) && !hasCue(token, 'prefixedSurname');
  return (
    isCapitalized(token) &&
    !isUpperCase(token) &&
    !isAcronym &&
    !startsPhrase &&
    !isEponym(tokens, index)
  );
}

/** Returns whether the token at `index` can describe the head of a noun phrase. */
export function isDescriptor(
  { tokens, reservedIndexes, language }: PhraseContext,
  index: number,
): boolean {
  const [token, next] = [tokens[index], tokens[index + 1]];
  if (!token || reservedIndexes.has(index) || token.kind === 'placeholder') return false;
  // "L5/S1", "3-vessel"
  if (token.kind === 'punctuation')
    return hasKey(token, '/', '-') && token.separator === '' && next?.separator === '';
  const precedesTerm = isUnknownWord(next) || hasType(next, 'modifier');
  // "I. metatarzu" and "pravé kyčle" start with the keys of function words.
  if ((token.text === 'I.' && language !== 'en') || (hasType(token, 'laterality') && precedesTerm))
    return true;
  if (hasType(token, ...BOUNDARY_TYPES)) return false;
  if (token.separator === '-' || next?.separator === '-' || hasType(token, ...DESCRIPTIVE_TYPES))
    return true;
  const isAcronym = isUpperCase(token) && token.key.length > 1 && isLowerCase(tokens[index - 1]);
  if (isAcronym && !isProcedureHead(token) && !isConditionHead(token)) return true;
  const startsRange = next?.key === '-' && next.separator === '';
  if (token.kind === 'number') return token.separator === '' || precedesTerm || startsRange;
  return (
    token.types.every((type) => NEUTRAL_TYPES.includes(type)) && !isPossibleName(tokens, index)
  );
}
