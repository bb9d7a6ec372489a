import { parseMonthName } from '@shared/date';
import { isBareLabel } from './separateColumns';

/** "4.", "(4)", "04", "B4" or "5.4", with the first word after it. */
const FIELD_NUMBER =
  /(?<!\S)([([]?)([A-HQ]|\d\.|)(\d\d?)([.)\]] {0,3}| {1,3})(?=(\p{L}[\p{L}-]{1,24}))/gu;
const MIN_NUMBERED_LABEL_COUNT = 4;
const MIN_CUE_COUNT = 3;
/** Redaction may have removed a number. */
const MAX_STEP = 2;

interface FieldNumber {
  index: number;
  /** The same for all numbers of one series. */
  format: string;
  section: string;
  value: number;
  word: string;
}

function parseFieldNumber(match: RegExpExecArray): FieldNumber {
  const [, opening, section = '', digits, closing = '', word = ''] = match;
  const format = `${opening}${section.length}${closing.trim()}`;
  return { index: match.index, format, section, value: Number(digits), word };
}

function getKey({ format, section, value }: FieldNumber, step = 0): string {
  return `${format} ${section}${value + step}`;
}

/** Returns the numbers of each series that precedes enough labels. */
function findFieldNumbers(text: string): FieldNumber[] {
  const numbers = Array.from(text.matchAll(FIELD_NUMBER), parseFieldNumber);
  const keysByFormat: Record<string, Set<string>> = {};
  for (const number of numbers.filter(({ word }) => isBareLabel(word)))
    (keysByFormat[number.format] ??= new Set()).add(getKey(number));
  return numbers
    .filter(({ format }) => (keysByFormat[format]?.size ?? 0) >= MIN_NUMBERED_LABEL_COUNT)
    .filter(({ word }) => parseMonthName(word.toLowerCase()) === null);
}

/** Removes the numbers of a form's fields, so that each label starts its cell: "4. Operation". */
export function removeFieldNumbers(text: string): string {
  const numbers = findFieldNumbers(text);
  const keys = new Set(numbers.map((number) => getKey(number)));
  const replacements = new Map<number, string>();
  let previousValue = 0;
  for (const number of numbers) {
    const { index, value, word } = number;
    const preceding = text.slice(Math.max(0, index - 2), index);
    const startsCell = /(?:^|\n ?| {2})$/.test(preceding);
    const hasNeighbours = [-1, 1].map((step) => keys.has(getKey(number, step)));
    const cues = [isBareLabel(word), /^\p{Lu}/u.test(word), startsCell, ...hasNeighbours];
    const isListItem = preceding === ': ' && !isBareLabel(word);
    if (isListItem || cues.filter(Boolean).length < MIN_CUE_COUNT) continue;
    const isInSecondColumn = value - previousValue > MAX_STEP;
    replacements.set(index, startsCell || isInSecondColumn ? '' : '\n');
    previousValue = value;
  }
  return text.replace(
    FIELD_NUMBER,
    (match, ...args) => replacements.get(Number(args.at(-2))) ?? match,
  );
}
