import { isLabelWord } from '../pairs/label';
import { hasType, isCapitalized, skipBackward, type Token } from '../token';
import type { TermType } from '../vocabulary/types';

const MAX_LABEL_LENGTH = 4;
const FIELD_TYPES: TermType[] = [
  'date',
  'time',
  'duration',
  'start',
  'end',
  'procedure',
  'diagnosis',
  'indication',
  'secondary',
  'operator',
  'doctor',
  'assistant',
  'anaesthetist',
  'otherStaff',
];

/** Replaces each period or semicolon that OCR read for the colon of a label. */
export function restoreColons(tokens: Token[]): Token[] {
  return tokens.map((token, index) => {
    if (token.key !== '.' && token.key !== ';') return token;
    const start = skipBackward(
      tokens,
      index,
      MAX_LABEL_LENGTH,
      (word, wordIndex) => isLabelWord(word) && !tokens[wordIndex + 1]?.startsCell,
    );
    const words = tokens.slice(start, index);
    // "Sutúra." and "Procedure completed." are sentences, unless a time follows.
    const isSentence =
      hasType(words.at(-1), 'start', 'end') && tokens[index + 1]?.kind !== 'number';
    const isLabel =
      words[0]?.startsBlock === true &&
      isCapitalized(words[0]) &&
      !isSentence &&
      words.some((word) => hasType(word, ...FIELD_TYPES));
    return isLabel ? { ...token, key: ':', text: ':' } : token;
  });
}
