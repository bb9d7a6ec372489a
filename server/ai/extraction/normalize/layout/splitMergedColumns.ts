import { hasCue } from '../../lexicon/cues';
import { isAdjective, isEnglishAdjective } from '../../morphology/adjectives';
import { isClinicalCategory, namesTerm } from '../../pairs/label';
import { skipBackward } from '../../span';
import { hasType, isLowerCase, type Token } from '../../token';
import { isConnective } from '../../wordClasses';
import type { Segment } from './segments';

const MAX_WORD_COUNT = 8;
const MAX_UNIT_LENGTH = 3;

function isAttribute(token: Token): boolean {
  return isAdjective(token.text) || isEnglishAdjective(token.key) || hasCue(token, 'leadingSide');
}

/** A side ends a Slovak or Czech clinical phrase. A name or a number ends any other value. */
function endsValue(token: Token, isClinical: boolean): boolean {
  if (isClinical) return hasType(token, 'laterality') && !isAttribute(token);
  return token.kind !== 'punctuation' && !isLowerCase(token);
}

/** Returns the index in `words` at which the text of the column `right` begins, or 0 or less. */
function findColumnStart(words: Token[], right: Segment, isLeftClinical: boolean): number {
  const { value, category = 'other' } = right;
  if (!isClinicalCategory(category)) return -1;
  const termIndex = words.findIndex((word) => namesTerm([word], category));
  const ownsTerm = !namesTerm(value, category) || (isLeftClinical && category === 'procedure');
  if (termIndex !== -1 && ownsTerm)
    return skipBackward(
      words,
      termIndex,
      termIndex,
      (word) => isAttribute(word) || isConnective(word),
    );
  return words.findIndex((word, index) => {
    const previous = words[index - 1];
    const isUnit = word.key.length <= MAX_UNIT_LENGTH && !isConnective(word);
    return previous && endsValue(previous, isLeftClinical) && isLowerCase(word) && !isUnit;
  });
}

/** Below two fields without a gap between them, splits a line that holds text of both columns. */
export function splitMergedColumns(upperRow: Segment[], lowerRow: Segment[]): Segment[] {
  const [[left, right, third], [line, second]] = [upperRow, lowerRow];
  if (!left || !right || !line || third || second || right.followsGap) return lowerRow;
  const words = line.value;
  const isSentence = words.some((word) => word.key === '.' || hasType(word, 'narrative'));
  if (words.length > MAX_WORD_COUNT || isSentence) return lowerRow;
  const { category } = line.label.length > 0 ? line : left;
  const index = findColumnStart(words, right, isClinicalCategory(category));
  if (index <= 0 || (category === right.category && right.value.length > 0)) return lowerRow;
  const column = right.label[0]?.column ?? 0;
  const value = words.slice(index).map((word) => ({ ...word, column }));
  return [
    { ...line, value: words.slice(0, index), lineLengths: [0] },
    { label: [], value, lineLengths: [0], isInTable: false, followsGap: true },
  ];
}
