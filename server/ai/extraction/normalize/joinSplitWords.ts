import type { Lexicon } from '../lexicon/lexicon';
import { mergeSpans, scanSpans } from '../span';
import { getEndColumn, hasType, type Token } from '../token';

const MIN_WORD_LENGTH = 6;
/** No word starts like this, unless the vocabulary lists it. */
const WORD_ENDING = /^(?:[a-z]{1,2}|eho|ion|ing|n[cdkt].*)$/;

/** Returns the tokens at `index` and after it if their letters and case can form one word. */
function getWordParts(tokens: Token[], index: number): [Token, Token] | undefined {
  const [first, second] = [tokens[index], tokens[index + 1]];
  if (
    first?.kind !== 'word' ||
    second?.separator !== ' ' ||
    second.startsCell !== second.startsLine
  )
    return undefined;
  return /^(?:\p{L}\p{Ll}+|\p{Lu}+)$/u.test(first.text + second.text) ? [first, second] : undefined;
}

/** Returns whether a known word is split after the token at `index`: "durat ion". */
function isSplitWord(tokens: Token[], index: number, { phrases }: Lexicon): boolean {
  const [first, second] = getWordParts(tokens, index) ?? [];
  if (!first || !second) return false;
  const key = first.key + second.key;

  if (key.length < MIN_WORD_LENGTH || second.key.length === 1 || phrases.hasWord(second.key))
    return false;
  // A stem or a suffix also matches two whole words.
  return (
    phrases.getListedTypes(key).length > 0 ||
    (!phrases.hasWord(first.key) &&
      hasType({ types: phrases.getTypes(key) }, 'procedureName', 'condition'))
  );
}

/** Returns the width at which a printout cuts its lines, if it cuts words too. */
function findCutColumn(tokens: Token[], lexicon: Lexicon): number | undefined {
  const lineEnds = tokens.flatMap((token, index) =>
    tokens[index + 1]?.startsLine ? [{ index, column: getEndColumn(token) }] : [],
  );
  const width = lineEnds.reduce((max, { column }) => Math.max(max, column), 0);
  const cut = lineEnds.find(({ index, column }) => {
    const rest = getWordParts(tokens, index)?.[1].key ?? '';
    const isEnding = column === width && WORD_ENDING.test(rest) && !lexicon.phrases.hasWord(rest);
    return isEnding || isSplitWord(tokens, index, lexicon);
  });
  return lineEnds.some((end) => end !== cut && end.column === cut?.column)
    ? cut?.column
    : undefined;
}

/** Joins each word that OCR split in two, or that the end of a line cuts. */
export function joinSplitWords(tokens: Token[], lexicon: Lexicon): Token[] {
  const cutColumn = findCutColumn(tokens, lexicon);
  const isWholeWord = ({ key }: Token): boolean => key.length > 1 && lexicon.phrases.hasWord(key);
  const matches = scanSpans(tokens, (start) => {
    const parts = getWordParts(tokens, start);
    if (!parts) return undefined;
    const [first, second] = parts;
    const isCut =
      second.column === 0 && getEndColumn(first) === cutColumn && !parts.every(isWholeWord);
    const properties = { key: first.key + second.key, text: first.text + second.text };
    return isCut || isSplitWord(tokens, start, lexicon)
      ? { start, end: start + 2, properties }
      : undefined;
  });
  return mergeSpans(tokens, matches);
}
