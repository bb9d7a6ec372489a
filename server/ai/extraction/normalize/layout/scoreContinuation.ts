import { isGivenName } from '@shared/redaction';
import { hasOnlyNameTypes, isNameWord } from '../../mentions/people/personNames';
import { isAdjective } from '../../morphology/adjectives';
import { isClinicalCategory, isLabelWord, MAX_LABEL_LENGTH, namesTerm } from '../../pairs/label';
import { isListMarker } from '../../pairs/valueItems';
import {
  hasType,
  isCapitalized,
  isDateOrTime,
  isLowerCase,
  isRomanOrdinal,
  type Token,
} from '../../token';
import { isClinicalWord, isIncomplete } from '../../wordClasses';
import type { Segment } from './segments';

/** A text continues another when the scores of its cues add up to more than 0. */
const SCORES = {
  certain: 6,
  incomplete: 4,
  suppliesTerm: 3,
  endsWithModifier: 1,
  startsWithModifier: 1,
  lowerCase: 2,
  wrappedRow: 2,
  possible: 1,
  base: -1,
  foreignTerm: -1,
  fitsAbove: -2,
  sentenceEnd: -2,
  impossible: -3,
};
/** For each character of the upper line: of two cells with equal cues, the longer one wrapped. */
const LENGTH_BONUS = 0.01;
/** Bounds the scans of a cell that continues on every line. */
const MAX_VALUE_LENGTH = 60;
const MIN_COLUMN_WIDTH = 12;

function hasClinicalWord({ value }: Segment): boolean {
  return value.some(isClinicalWord);
}

/** Returns whether `upper` and `lower` together can state a name, a procedure or a diagnosis. */
export function isFieldValue(upper: Segment, lower: Segment): boolean {
  if (upper.category)
    return upper.category !== 'other' || hasClinicalWord(upper) || continuesLabel(upper, lower);
  return hasType(upper.value[0], 'title') || hasClinicalWord(upper);
}

/** "diagnóza" below "Pooperačná". */
export function continuesLabel(upper: Segment, lower: Segment): boolean {
  const words = [...lower.label, ...lower.value];
  return (
    upper.value.length === 0 &&
    upper.label.length < MAX_LABEL_LENGTH &&
    upper.partner !== 'below' &&
    isCapitalized(upper.label[0]) &&
    upper.label.at(-1)?.key !== ':' &&
    (upper.category === 'other' || lower.category !== 'timing') &&
    isLowerCase(words[0]) &&
    (words.at(-1)?.key === ':' ||
      words.every((word) => isLabelWord(word) || hasType(word, 'minuteUnit')))
  );
}

function scoreName(value: Token[], fragment: Token[]): number {
  const [first] = fragment;
  const names = value.filter((word) => !hasType(word, 'title'));
  const isName =
    first?.kind === 'placeholder' ||
    (first !== undefined &&
      isNameWord(first) &&
      hasOnlyNameTypes(first) &&
      !isLowerCase(fragment[1]));
  if (isName && names.every((name) => isGivenName(name))) return SCORES.certain;
  return isIncomplete(value) || (isName && names.length === 1 && fragment.length === 1)
    ? SCORES.possible
    : SCORES.impossible;
}

function scoreText(upper: Segment, lower: Segment, isInWrappedRow: boolean): number {
  const { value, category, lineLengths } = upper;
  const [last, [first]] = [value.at(-1), lower.value];
  if (!first || !last || hasType(first, 'title') || lower.value.some(isDateOrTime))
    return SCORES.impossible;
  if (first.kind === 'placeholder' || value[0]?.kind === 'placeholder')
    return first.kind === last.kind ? 0 : SCORES.base;
  const lacksTerm = (kind: 'procedure' | 'diagnosis'): boolean =>
    category === kind && !namesTerm(value, kind) && namesTerm(lower.value, kind);
  const lineLength = lineLengths.at(-1) ?? 0;
  const width = Math.max(MIN_COLUMN_WIDTH, ...lineLengths, ...lower.lineLengths);
  const cues: Partial<Record<keyof typeof SCORES, boolean>> = {
    base: true,
    incomplete: isIncomplete(value),
    suppliesTerm: lacksTerm('procedure') || lacksTerm('diagnosis'),
    endsWithModifier: isAdjective(last.text) || hasType(last, 'modifier', 'urgency', 'attribution'),
    startsWithModifier: hasType(first, 'modifier', 'laterality') || isRomanOrdinal(first),
    lowerCase:
      isLowerCase(first) && !first.isCropped && (category !== undefined || !isLowerCase(value[0])),
    wrappedRow: isInWrappedRow,
    foreignTerm: category === 'diagnosis' && namesTerm(lower.value, 'procedure'),
    fitsAbove: !isInWrappedRow && lineLength + first.text.replace(/ .*/, '').length < width,
    sentenceEnd: last.key === '.' || isListMarker(lower.value, 0),
  };
  const score = Object.entries(SCORES).reduce(
    (sum, [cue, weight]) => sum + (cues[cue as keyof typeof SCORES] ? weight : 0),
    0,
  );
  return score > 0 ? score + LENGTH_BONUS * lineLength : score;
}

/** Scores the evidence that `lower` is the wrapped rest of `upper`. */
export function scoreContinuation(upper: Segment, lower: Segment, isInWrappedRow: boolean): number {
  if (continuesLabel(upper, lower)) return SCORES.certain;
  if (lower.label.length > 0 || lower.partner) return 0;
  const { value, category } = upper;
  if (value.length === 0 && upper.partner === 'below' && isClinicalCategory(category))
    return SCORES.possible;
  if (value.length === 0 || value.length > MAX_VALUE_LENGTH || upper.partner === 'tableRow')
    return SCORES.impossible;
  if (
    hasType(value[0], 'title') ||
    (category === 'staff' && !hasClinicalWord(upper) && !value.some(isLowerCase))
  )
    return scoreName(value, lower.value);
  const isQuantity =
    value.length <= 2 && !/^[\p{L}[]/u.test(value[0]?.key ?? '') && !hasClinicalWord(upper);
  // A quantity wraps only inside a range: "23:25-" above "00:40".
  const isOpenRange = value.length > 1 && value.at(-1)?.key === '-';
  if (category === 'timing' || isQuantity)
    return isOpenRange ? SCORES.incomplete : SCORES.impossible;
  return scoreText(upper, lower, isInWrappedRow);
}
