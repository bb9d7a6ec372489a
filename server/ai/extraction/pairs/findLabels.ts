import { findLineStart, indexSpans, scanSpans, skipForward, skipKey, sliceSpan } from '../span';
import { hasKey, hasType, isCapitalized, isLowerCase, type Token } from '../token';
import { isClinicalWord, isNarrative } from '../wordClasses';
import { parseLabelBeforeColon } from './colonLabels';
import {
  createLabel,
  isClinicalCategory,
  isLabelKeyword,
  isLabelPart,
  isLabelWord,
  isRank,
  MAX_LABEL_LENGTH,
  MAX_REMARK_LENGTH,
  skipQualifier,
  type Label,
} from './label';

const MAX_LINE_LENGTH = 24;
const MAX_BILINGUAL_LABEL_LENGTH = 5;

/** Returns whether `next` can start the value of a `label` that has no delimiter. */
function startsValue(label: Label, first: Token, next: Token): boolean {
  if (next.kind === 'number' || next.kind === 'placeholder')
    return !hasType(first, 'procedureName');
  if (hasType(next, 'title')) return true;
  const isClinical = isClinicalCategory(label.category);
  // A field of a one-line record: "datum 24.6.26; vykon fenestracia cysty".
  const isRecordField = !first.startsLine && (isLowerCase(first) || isClinical);
  if (next.kind !== 'word' || !(first.startsLine || isRecordField)) return false;
  if (hasType(next, 'narrative', 'stopWord', 'preposition', 'negation')) return false;
  if (label.category === 'staff')
    return isCapitalized(next) && hasType(label, 'operator', 'assistant', 'doctor', 'agentMarker');
  return isClinical;
}

/** Returns whether the token at `index` continues a label that has no colon. */
function extendsLabel(tokens: Token[], index: number): boolean {
  const [token, next] = [tokens[index], tokens[index + 1]];
  if (!token || token.startsCell) return false;
  if (!next || next.startsCell)
    return isLabelPart(token) || isRank(token) || hasType(token, 'from', 'until', 'minuteUnit');
  // In "Výkon Operačná hysteroskopia", the value starts with a label word.
  const isValueStart = isCapitalized(token) && isLowerCase(next) && !isLabelWord(next);
  return isLabelPart(token) && !isValueStart;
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
  const [previous, token] = [tokens[index - 1], tokens[index]];
  const end = skipKey(tokens, index + 1, '.');
  if (!token?.startsCell || !tokens[end]?.startsCell) return false;
  const followsHeading =
    !token.startsLine &&
    previous?.startsCell === true &&
    (isLabelWord(previous) || hasType(previous, 'from', 'until'));
  const isAmbiguous = hasType(token, 'until', 'agentMarker', 'reason', 'minuteUnit');
  return hasType(token, 'from') || (isAmbiguous && (isCapitalized(token) || followsHeading));
}

/** Returns whether the line above `start` leaves a sentence open. A note in lower case has none. */
function continuesSentence(tokens: Token[], start: number): boolean {
  const line = sliceSpan(tokens, {
    start: findLineStart(tokens, start - 1, MAX_LINE_LENGTH),
    end: start,
  });
  return (
    line.at(-1)?.key !== '.' &&
    (isNarrative(line.filter(({ kind }) => kind === 'word')) ||
      line.some((token, index) => token.key === '.' && isCapitalized(line[index + 1])))
  );
}

function parseLabelWithoutColon(tokens: Token[], start: number): Label | undefined {
  if (isPrepositionLabel(tokens, start))
    return createLabel(tokens, { start, end: skipKey(tokens, start + 1, '.') }, true);
  const first = tokens[start];
  if (!first?.startsCell || !isLabelPart(first)) return undefined;
  if (tokens[start - 1]?.key === ':' && !first.startsLine) return undefined;
  const wordsEnd = skipForward(tokens, start + 1, MAX_LABEL_LENGTH, (_, index) =>
    extendsLabel(tokens, index),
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
  if (hasKey(next, '-', ';', '=')) return createLabel(tokens, { start, end: end + 1 }, true);
  if (isLowerCase(first) && first.followsFullLine && continuesSentence(tokens, start))
    return undefined;
  const label = createLabel(tokens, { start, end }, false);
  return startsValue(label, first, next) ? label : undefined;
}

/** Parses a cell that has a known label after one in another language: "Máinlia / Surgeon". */
function parseBilingualLabel(tokens: Token[], start: number): Label | undefined {
  if (!tokens[start]?.startsBlock || !isCapitalized(tokens[start])) return undefined;
  const end = skipForward(tokens, start + 1, MAX_LABEL_LENGTH, ({ startsCell }) => !startsCell);
  const words = tokens.slice(start, end);
  const slashIndex = words.findIndex(({ key }) => key === '/');
  const [foreign, known] = [words.slice(0, slashIndex), words.slice(slashIndex)];
  const isBilingual =
    known.length > 1 &&
    words.length <= MAX_BILINGUAL_LABEL_LENGTH &&
    known.every(isLabelPart) &&
    foreign.every((word) => word.kind === 'word' && !isLabelKeyword(word) && !isClinicalWord(word));
  return isBilingual
    ? { ...createLabel(tokens, { start, end }, true), hasUnknownWord: false }
    : undefined;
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
    const label = parseBilingualLabel(tokens, index) ?? parseLabelWithoutColon(tokens, index);
    if (!label || colonLabelsByIndex.has(label.end - 1)) return undefined;
    // So is "Operácia prietrže" below the heading "Výkon".
    const isValue = followsLabel && !label.isDelimited && label.category === 'procedure';
    return isValue ? undefined : label;
  });
}
