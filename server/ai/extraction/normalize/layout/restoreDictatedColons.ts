import { capitalizeText } from '@shared/text';
import { indexSpans, scanSpans } from '../../span';
import { hasType, isLowerCase, MID_LINE, type Token } from '../../token';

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
