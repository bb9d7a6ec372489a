import { skipForward } from '../span';
import { hasType, isCapitalized, isLowerCase, type Token } from '../token';
import {
  createLabel,
  isClinicalCategory,
  isLabelKeyword,
  isLabelPart,
  MAX_LABEL_LENGTH,
  type Label,
} from './label';
import { isClinicalWord, isNarrative, namesTerm } from './valueItems';

const MAX_WORD_COUNT = 5;

function readCell(tokens: Token[], start: number): Token[] {
  const end = skipForward(tokens, start + 1, MAX_LABEL_LENGTH, ({ startsCell }) => !startsCell);
  return tokens.slice(start, end);
}

function isNeutralWord(word: Token): boolean {
  return word.kind === 'word' ? isLabelKeyword(word) || !isClinicalWord(word) : word.key === '/';
}

/** "Máinlia / Surgeon" */
function isBilingual(words: Token[]): boolean {
  const index = words.findIndex(({ key }) => key === '/');
  const [foreign, known] = [words.slice(0, index), words.slice(index)];
  return known.length > 1 && known.every(isLabelPart) && !foreign.some(isLabelKeyword);
}

function isWrappedText(token: Token | undefined): boolean {
  return token?.startsLine === true && isLowerCase(token);
}

/** A cell with a keyword among unknown words is a label if a value suits it: "Reason for sampling". */
export function parseDescriptiveLabel(tokens: Token[], start: number): Label | undefined {
  if (!tokens[start]?.startsBlock || !isCapitalized(tokens[start])) return undefined;
  const words = readCell(tokens, start);
  const end = start + words.length;
  if (words.length > MAX_WORD_COUNT || !words.every(isNeutralWord) || isWrappedText(tokens[end]))
    return undefined;
  const label = createLabel(tokens, { start, end }, true);
  if (isBilingual(words)) return { ...label, hasUnknownWord: false };
  const category = hasType(label, 'complaint') ? 'diagnosis' : label.category;
  const lineEnd = skipForward(tokens, end, MAX_LABEL_LENGTH, ({ startsLine }) => !startsLine);
  const hasValue = [end, lineEnd]
    .map((index) => readCell(tokens, index))
    .filter(([first]) => first && !isLabelKeyword(first) && !isWrappedText(first))
    .some((value) => !isNarrative(value) && namesTerm(value, category));
  return label.hasUnknownWord && isClinicalCategory(category) && hasValue ? label : undefined;
}
