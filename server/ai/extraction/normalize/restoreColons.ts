import { capitalizeText } from '@shared/text';
import { FIELD_TYPES, isLabelWord } from '../pairs/label';
import { indexSpans, scanSpans, skipBackward } from '../span';
import { hasType, isCapitalized, isLowerCase, MID_LINE, type Token } from '../token';

const MAX_LABEL_LENGTH = 4;
const MAX_DICTATED_VALUE_LENGTH = 14;

export function createColon(label: Token): Token {
  return {
    ...label,
    ...MID_LINE,
    kind: 'punctuation',
    text: ':',
    key: ':',
    separator: '',
    types: [],
  };
}

/** Adds the colons that speech recognition omits: "postop diagnosis hernia procedure mesh repair". */
export function restoreDictatedColons(tokens: Token[]): Token[] {
  let lastLabelIndex = -Infinity;
  const labels = scanSpans(tokens, (start) => {
    const isDiagnosis =
      hasType(tokens[start], 'preoperative', 'postoperative') &&
      hasType(tokens[start + 1], 'diagnosis');
    const isNextLabel =
      hasType(tokens[start], 'dictatedLabel') &&
      start - lastLabelIndex <= MAX_DICTATED_VALUE_LENGTH;
    const end = start + (isDiagnosis ? 2 : 1);
    const next = tokens[end];
    const isInSentence =
      hasType(tokens[start - 1], 'article', 'preposition', 'companion') ||
      (hasType(next, 'narrative', 'preposition') && !hasType(tokens[start], 'assistant'));
    const lacksDelimiter = next?.kind === 'word' && (next.startsLine || !next.startsCell);
    if (
      !(isDiagnosis || isNextLabel) ||
      !tokens.slice(start, end).every(isLowerCase) ||
      isInSentence ||
      !lacksDelimiter
    )
      return undefined;
    lastLabelIndex = start;
    return { start, end };
  });
  const labelsByIndex = indexSpans(labels);
  return tokens.flatMap((token, index) => {
    const label = labelsByIndex.get(index);
    const word = label?.start === index ? { ...token, text: capitalizeText(token.text) } : token;
    return label?.end === index + 1 ? [word, createColon(word)] : [word];
  });
}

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
