import {
  hasOpenParenthesis,
  hasType,
  indexSpans,
  isCapitalized,
  isLowerCase,
  isUnknownWord,
  isUpperCase,
  scanSpans,
  skipBackward,
  skipForward,
  sliceSpan,
  type Token,
} from '../token';
import {
  createLabel,
  isClinicalCategory,
  isLabelKeyword,
  isLabelWord,
  skipQualifier,
  type Label,
} from './label';
import { isClinicalWord, isNarrative, namesTerm } from './valueItems';

const MAX_LABEL_LENGTH = 7;
const MAX_DESCRIPTIVE_LENGTH = 4;
const MAX_REMARK_LENGTH = 6;
const MAX_LINE_LENGTH = 24;
const MAX_UNKNOWN_LABEL_LENGTH = 3;

/** "1. asistent", "II. asistence", "Assistant 2". */
function isRank(token: Token): boolean {
  return (token.value !== undefined && token.value <= 3) || /^i{1,3}$/.test(token.key);
}

function isLabelPart(token: Token): boolean {
  const isOrdinalRank = isRank(token) && (token.isOrdinal === true || token.kind === 'word');
  return (
    isLabelWord(token) || isOrdinalRank || ['/', '&'].includes(token.key) || token.separator === '-'
  );
}

/** Like `skipBackward`, but stops at the start of the cell. */
function skipBackwardInCell(
  tokens: Token[],
  end: number,
  matches: (token: Token) => boolean,
): number {
  return skipBackward(
    tokens,
    end,
    MAX_LABEL_LENGTH,
    (token, index) => !tokens[index + 1]?.startsCell && matches(token),
  );
}

/** Returns the index of the "(" of a remark that ends at `end`, or else `end`. */
function skipRemarkBackward(tokens: Token[], end: number): number {
  if (tokens[end - 1]?.key !== ')') return end;
  const start = skipBackward(tokens, end, MAX_REMARK_LENGTH, (token) => token.key !== '(') - 1;
  return tokens[start]?.key === '(' ? start : end;
}

/** Returns the start of a label that follows the value of another one without a column gap. */
function findEmbeddedLabelStart(tokens: Token[], end: number): number {
  const knownStart = skipBackwardInCell(
    tokens,
    end,
    (token) =>
      isLabelPart(token) && (isRank(token) || !isUnknownWord(token) || token === tokens[end - 1]),
  );
  const capitalOffset = tokens.slice(knownStart, end).findIndex((token) => !isLowerCase(token));
  if (capitalOffset !== -1) return knownStart + capitalOffset;
  const start = skipBackward(tokens, end, MAX_UNKNOWN_LABEL_LENGTH - 1, isLowerCase) - 1;
  const isValue = tokens[start - 1]?.key === ':' || hasType(tokens[start - 1], 'title');
  if (knownStart === end && isCapitalized(tokens[start]) && !isValue) return start;
  return Math.min(knownStart, end - 1);
}

/** "Malá" below "MUDr." or "MUDr. Eva". */
function isWrappedSurname(tokens: Token[], index: number): boolean {
  // An English label can have two capitalized words, but no accents.
  const followsGivenName =
    hasType(tokens[index - 2], 'title') && /\P{ASCII}/u.test(tokens[index]?.text ?? '');
  return isUnknownWord(tokens[index]) && (followsGivenName || hasType(tokens[index - 1], 'title'));
}

function parseLabelBeforeColon(
  tokens: Token[],
  colonIndex: number,
  minStart: number,
): Label | undefined {
  if (tokens[colonIndex]?.key !== ':' || tokens[colonIndex].startsLine) return undefined;
  // A colon inside a remark: "(h:mm)".
  if (
    tokens[colonIndex + 1]?.separator === '' &&
    (tokens[colonIndex + 2]?.key === ')' || tokens[colonIndex + 1]?.key === 'mm')
  )
    return undefined;
  const end = skipRemarkBackward(tokens, colonIndex);
  const runStart = skipBackwardInCell(
    tokens,
    end,
    (token) =>
      isLabelPart(token) ||
      isRank(token) ||
      (/^\p{L}/u.test(token.text) && !hasType(token, 'title')),
  );
  if (runStart === end) return undefined;
  const [first, preceding] = [tokens[runStart], tokens[runStart - 1]?.key];
  // The wrapped value of the left column precedes the label in "z bukální sliznice Tel.:".
  const followsWrappedValue =
    (isLowerCase(first) || isWrappedSurname(tokens, runStart)) &&
    tokens.slice(runStart + 1, end).some(({ text }) => /^\p{Lu}\p{Ll}/u.test(text));
  const startsSegment =
    first?.startsLine ||
    (first?.startsCell && preceding !== ':') ||
    preceding === '.' ||
    (preceding === ',' && isUpperCase(first) && !isUpperCase(tokens[runStart - 2]));
  const start =
    startsSegment && !followsWrappedValue ? runStart : findEmbeddedLabelStart(tokens, end);
  return createLabel(
    tokens,
    { start: Math.max(start, runStart, minStart), end: colonIndex + 1 },
    true,
  );
}

/** Returns whether `next` can start the value of a `label` that has no delimiter. */
function startsValue(label: Label, first: Token, next: Token, hasCapitals: boolean): boolean {
  if (next.kind === 'number' || next.kind === 'placeholder')
    return !hasType(first, 'procedureName');
  if (hasType(next, 'title')) return true;
  const isClinical = label.category === 'procedure' || label.category === 'diagnosis';
  // A field of a one-line record: "datum 24.6.26; vykon fenestracia cysty".
  const isRecordField = !first.startsLine && (isLowerCase(first) || isClinical);
  if (next.kind !== 'word' || !(first.startsLine || isRecordField) || hasType(label, 'method'))
    return false;
  if (hasType(next, 'narrative', 'stopWord', 'preposition', 'negation')) return false;
  if (label.category === 'staff')
    return isCapitalized(next) && hasType(label, 'operator', 'assistant', 'doctor', 'agentMarker');
  const isMarked = isCapitalized(first) || first.text.endsWith('.') || isCapitalized(next);
  return isClinical && (isMarked || !hasCapitals || isRecordField);
}

/** Returns whether the token at `index` continues a label that has no colon. */
function continuesLabel(tokens: Token[], index: number): boolean {
  const [token, next] = [tokens[index], tokens[index + 1]];
  if (!token || token.startsCell) return false;
  // The last word of "Date of block" or "Datum implantace" need not be a label word.
  const endsDateLabel =
    token.kind === 'word' &&
    (tokens[index - 1]?.key === 'of' || hasType(tokens[index - 1], 'date')) &&
    !next?.startsLine;
  if (!next || next.startsCell)
    return (
      endsDateLabel ||
      isLabelPart(token) ||
      isRank(token) ||
      hasType(token, 'from', 'until', 'minuteUnit')
    );
  // In "Výkon Operačná hysteroskopia", the value starts with a label word.
  const isValueStart = isCapitalized(token) && isLowerCase(next) && !isLabelWord(next);
  return (
    (isLabelPart(token) && !isValueStart) || (hasType(token, 'from') && hasType(next, 'until'))
  );
}

/** Returns the index after the ")" of a remark that begins at `start`, or else `start`. */
function skipRemarkForward(tokens: Token[], start: number): number {
  if (tokens[start]?.key !== '(') return start;
  const end = skipForward(
    tokens,
    start,
    MAX_REMARK_LENGTH,
    (token) => token.key !== ')' && !token.startsCell,
  );
  return tokens[end]?.key === ')' ? end + 1 : start;
}

/** "Od", "Do", "By", "For" and "Min." are labels only when they fill a cell. */
function isPrepositionLabel(tokens: Token[], index: number): boolean {
  const token = tokens[index];
  return (
    (hasType(token, 'from') ||
      (hasType(token, 'until') && hasType(tokens[index - 1], 'from')) ||
      (hasType(token, 'until', 'agentMarker', 'reason', 'minuteUnit') &&
        (isCapitalized(token) ||
          (isLowerCase(tokens[index - 1]) &&
            tokens[index - 1]?.startsCell === true &&
            isLabelWord(tokens[index - 1]) &&
            !token?.startsLine)))) &&
    token?.startsCell === true &&
    tokens[skipForward(tokens, index + 1, 1, ({ key }) => key === '.')]?.startsCell === true
  );
}

/** Returns whether the line above `start` leaves a sentence open. A note in lower case has none. */
function continuesSentence(tokens: Token[], start: number): boolean {
  const lineStart =
    skipBackward(tokens, start, MAX_LINE_LENGTH, ({ startsLine }) => !startsLine) - 1;
  const line = sliceSpan(tokens, { start: lineStart, end: start });
  return (
    hasType(tokens[start + 1], 'agentMarker') ||
    hasOpenParenthesis(line) ||
    (line.at(-1)?.key !== '.' &&
      (isNarrative(line.filter(({ kind }) => kind === 'word')) ||
        line.some((token, index) => token.key === '.' && isCapitalized(line[index + 1]))))
  );
}

/** A cell with a keyword among unknown words is a label if a value suits it: "Reason for sampling". */
function parseDescriptiveLabel(tokens: Token[], start: number): Label | undefined {
  if (!tokens[start]?.startsBlock || !isCapitalized(tokens[start])) return undefined;
  const end = skipForward(
    tokens,
    start + 1,
    MAX_DESCRIPTIVE_LENGTH,
    ({ startsCell }) => !startsCell,
  );
  const words = tokens.slice(start, end);
  const isPlain = words.every(
    (word) =>
      word.key === '/' || (word.kind === 'word' && (isLabelKeyword(word) || !isClinicalWord(word))),
  );
  if (!isPlain || !tokens[end]?.startsCell || (tokens[end].startsLine && isLowerCase(tokens[end])))
    return undefined;
  const label = createLabel(tokens, { start, end }, true);
  // A bilingual heading: "Máinlia / Surgeon".
  const translation = words.slice(words.findIndex(({ key }) => key === '/'));
  if (
    translation.length > 1 &&
    translation.every(isLabelPart) &&
    !words.slice(0, -translation.length).some(isLabelKeyword)
  )
    return { ...label, hasUnknownWord: false };
  const category = hasType(label, 'complaint') ? 'diagnosis' : label.category;
  const lineEnd = skipForward(tokens, end, MAX_LABEL_LENGTH, ({ startsLine }) => !startsLine);
  const hasValueAt = (valueStart: number): boolean => {
    const valueEnd = skipForward(
      tokens,
      valueStart + 1,
      MAX_LABEL_LENGTH,
      ({ startsCell }) => !startsCell,
    );
    const value = tokens.slice(valueStart, valueEnd);
    return (
      !isLabelKeyword(value[0] ?? label) &&
      !(value[0]?.startsLine && isLowerCase(value[0])) &&
      !isNarrative(value) &&
      namesTerm(value, category)
    );
  };
  return label.hasUnknownWord && isClinicalCategory(category) && [end, lineEnd].some(hasValueAt)
    ? label
    : undefined;
}

function parseLabelWithoutColon(tokens: Token[], start: number): Label | undefined {
  if (isPrepositionLabel(tokens, start))
    return createLabel(
      tokens,
      { start, end: skipForward(tokens, start + 1, 1, ({ key }) => key === '.') },
      true,
    );
  const first = tokens[start];
  if (!first?.startsCell || !isLabelPart(first)) return undefined;
  if (tokens[start - 1]?.key === ':' && !first.startsLine) return undefined;
  const wordsEnd = skipForward(tokens, start + 1, MAX_LABEL_LENGTH, (_, index) =>
    continuesLabel(tokens, index),
  );
  if (!tokens.slice(start, wordsEnd).some(isLabelKeyword)) return undefined;
  const end = skipRemarkForward(
    tokens,
    isCapitalized(first) ? skipQualifier(tokens, wordsEnd) : wordsEnd,
  );

  const next = tokens[end];
  if (!next || next.startsCell) {
    const isWrappedWord = first.startsLine && isLowerCase(first) && next?.startsLine !== false;
    return isWrappedWord ? undefined : createLabel(tokens, { start, end }, true);
  }
  if (['-', ';', '='].includes(next.key)) return createLabel(tokens, { start, end: end + 1 }, true);
  if (isLowerCase(first) && first.followsFullLine && continuesSentence(tokens, start))
    return undefined;
  const label = createLabel(tokens, { start, end }, false);
  return startsValue(label, first, next, !isLowerCase(tokens[0])) ? label : undefined;
}

/** Returns the labels of a printed document, in reading order. */
export function findLabels(tokens: Token[]): Label[] {
  const colonLabels = scanSpans(tokens, (index, previousEnd) =>
    parseLabelBeforeColon(tokens, index, previousEnd),
  );
  const colonLabelsByIndex = indexSpans(colonLabels);
  return scanSpans(tokens, (index, previousEnd) => {
    const colonLabel = colonLabelsByIndex.get(index);
    // "Bronchoscopy with:" below the heading "Procedure" is its value.
    const followsLabel = index > 0 && (colonLabel?.start ?? index) === previousEnd;
    if (colonLabel) {
      const introducesList =
        hasType(tokens[colonLabel.end - 2], 'preposition', 'agentMarker') &&
        hasType(colonLabel, 'procedureName');
      return followsLabel && introducesList ? undefined : colonLabel;
    }
    const label = parseDescriptiveLabel(tokens, index) ?? parseLabelWithoutColon(tokens, index);
    if (!label || colonLabelsByIndex.has(label.end - 1)) return undefined;
    // So is "Operácia prietrže" below the heading "Výkon".
    const isValue = followsLabel && !label.isDelimited && label.category === 'procedure';
    return isValue ? undefined : label;
  });
}
