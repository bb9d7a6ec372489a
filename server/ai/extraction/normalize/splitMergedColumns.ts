import { isAdjective } from '../morphology/adjectives';
import { isClinicalCategory } from '../pairs/label';
import { isClinicalWord, isIncomplete, isNarrative, namesTerm } from '../pairs/valueItems';
import { hasType, isCapitalized, isLowerCase, skipBackward, type Token } from '../token';
import type { Segment } from './segments';

const MAX_WORD_COUNT = 8;

function isAttribute(token: Token): boolean {
  return isAdjective(token.text) || /(?:al|ic|ar|ed|ous|ive|^left|^right)$/.test(token.key);
}

/** Returns the index in `words` at which the text of the column `right` begins, or 0 or less. */
function findColumnStart(words: Token[], right: Segment, isLeftClinical: boolean): number {
  const { value, category = 'other' } = right;
  const last = value.at(-1);
  if (category === 'staff' && !last)
    return words.findLastIndex(
      (word, index) => hasType(word, 'title') && !hasType(words[index - 1], 'title'),
    );
  if (!isClinicalCategory(category)) return -1;
  const capitalIndex = words.findIndex(
    (word, index) =>
      index > 0 && /^\p{Lu}\p{Ll}/u.test(word.text) && namesTerm(words.slice(index), category),
  );
  if (!last && capitalIndex > 0) return capitalIndex;
  const termIndex = words.findIndex((word) => namesTerm([word], category));
  const needsTerm = !namesTerm(value, category) || (isLeftClinical && category === 'procedure');
  if (termIndex !== -1 && needsTerm)
    return skipBackward(
      words,
      termIndex,
      words.length,
      (word) => isAttribute(word) || isIncomplete([word]),
    );
  // A name, a number or a side ends the left column's text.
  const boundary = words.findIndex((word, index) => {
    const previous = words[index - 1];
    const endsValue = isLeftClinical
      ? hasType(previous, 'laterality') && !(previous && isAttribute(previous))
      : previous?.kind === 'number' || previous?.kind === 'placeholder' || isCapitalized(previous);
    return endsValue && isLowerCase(word) && (word.key.length > 3 || isIncomplete([word]));
  });
  if (boundary !== -1 && (isIncomplete(value) || words.slice(boundary).some(isClinicalWord)))
    return boundary;
  const isUnfinished = isIncomplete(value) || (last !== undefined && isAttribute(last));
  return isUnfinished && !isLeftClinical
    ? words.findIndex(
        (word, index) =>
          index > 0 &&
          isLowerCase(word) &&
          isClinicalWord(word) &&
          !isIncomplete(words.slice(0, index)),
      )
    : -1;
}

/** Below two fields without a gap between them, splits a line that holds text of both columns. */
export function splitMergedColumns(upperRow: Segment[], lowerRow: Segment[]): Segment[] {
  const [[left, right], [line]] = [upperRow, lowerRow];
  if (
    upperRow.length !== 2 ||
    lowerRow.length !== 1 ||
    !left ||
    !right ||
    !line ||
    right.followsGap
  )
    return lowerRow;
  if (
    isNarrative(line.value.filter(({ kind }) => kind === 'word')) ||
    line.value.some(({ key }) => key === '.')
  )
    return lowerRow;
  if (
    line.value.length > MAX_WORD_COUNT ||
    (left.value.length === 0 && left.category === 'other' && right.value.length > 0)
  )
    return lowerRow;
  const leftCategory = (line.label.length > 0 ? line : left).category;
  const index =
    leftCategory === right.category && isClinicalCategory(leftCategory)
      ? -1
      : findColumnStart(line.value, right, isClinicalCategory(leftCategory));
  if (index <= 0) return lowerRow;
  return [
    { ...line, value: line.value.slice(0, index), lineLengths: [0] },
    {
      label: [],
      value: line.value
        .slice(index)
        .map((word) => ({ ...word, column: right.label[0]?.column ?? word.column })),
      lineLengths: [0],
      isInTable: false,
      followsGap: true,
    },
  ];
}
