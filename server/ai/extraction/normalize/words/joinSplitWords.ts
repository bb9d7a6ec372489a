import type { Lexicon } from '../../lexicon/lexicon';
import { mergeSpans, scanSpans } from '../../span';
import { hasType, type Token } from '../../token';

const MIN_WORD_LENGTH = 6;
const ONE_WORD = /^(?:\p{L}\p{Ll}+|\p{Lu}+)$/u;

/** Returns whether `first` and `second` are the parts of one known word: "durat ion". */
function isSplitWord(first: Token, second: Token, { phrases }: Lexicon): boolean {
  const key = first.key + second.key;
  const isAdjacent = second.separator === ' ' && second.startsCell === second.startsLine;
  if (!isAdjacent || key.length < MIN_WORD_LENGTH || second.key.length === 1) return false;
  if (!ONE_WORD.test(first.text + second.text) || phrases.hasWord(second.key)) return false;
  // A stem or a suffix also matches two whole words.
  return (
    phrases.getListedTypes(key).length > 0 ||
    (!phrases.hasWord(first.key) &&
      hasType({ types: phrases.getTypes(key) }, 'procedureName', 'condition'))
  );
}

/** Joins each word that OCR split in two, or that the end of a line cuts. */
export function joinSplitWords(tokens: Token[], lexicon: Lexicon): Token[] {
  const matches = scanSpans(tokens, (start) => {
    const [first, second] = [tokens[start], tokens[start + 1]];
    if (!first || !second || !isSplitWord(first, second, lexicon)) return undefined;
    const properties = { key: first.key + second.key, text: first.text + second.text };
    return { start, end: start + 2, properties };
  });
  return mergeSpans(tokens, matches);
}
