import { ABBREVIATIONS, AUXILIARY_WORDS } from '../vocabulary/people';
import { readDate } from './dates';
import { continuesNumber } from './digits';
import { getLaterToken, isUnredacted, takeTokens, type Direction, type Token } from './tokens';
import { isInitial, isTitle } from './wordClasses';

const MAX_AUXILIARY_COUNT = 4;

const ITEM_SEPARATOR = /[,;:()[\]<>/•·*^=_]|\s[–—-]|[–—-]\s|\.\./;

/** A space, a hyphen, an apostrophe, or a line break that can be a wrap. */
const WORD_SEPARATOR = /^([ '–-]|\n)$/;

export function startsSentence({ gap, previous, isCellStart, isCapitalized }: Token): boolean {
  const isAbbreviated =
    previous && (isTitle(previous) || isInitial(previous) || ABBREVIATIONS.hasWord(previous));
  const isAfterStop = /[.!?;]/.test(gap) && !gap.includes(':') && !isAbbreviated;
  return isAfterStop || (isCellStart && isCapitalized && previous?.isCapitalized !== false);
}

/** Returns the nearest token of the same sentence that is not an auxiliary word. */
export function findContentWord(token: Token, direction: Direction): Token | undefined {
  return takeTokens(
    token[direction],
    MAX_AUXILIARY_COUNT + 1,
    (word) => !startsSentence(getLaterToken(word, direction)),
    direction,
  ).find((word) => !AUXILIARY_WORDS.hasWord(word));
}

/** An item is a cell, a value or a member of a list. */
export function startsItem({ gap, isCellStart, previous }: Token): boolean {
  if (!previous || isCellStart || ITEM_SEPARATOR.test(gap)) return true;
  return !isUnredacted(previous) || previous.label?.last === previous;
}

export function endsItem({ next }: Token): boolean {
  if (!next || next.type === 'end' || next.isCellStart || !isUnredacted(next)) return true;
  return ITEM_SEPARATOR.test(next.gap) || next.label?.first === next || startsSentence(next);
}

export function fillsItem(first: Token, last = first): boolean {
  return startsItem(first) && endsItem(last);
}

/** Returns at most `maxCount` words beside `token`, nearest first, up to the next punctuation. */
export function readAdjacentWords(token: Token, direction: Direction, maxCount: number): Token[] {
  const isJoinedWord = (word: Token): boolean => {
    const later = getLaterToken(word, direction);
    if (later.isLineStart && later.isCapitalized) return false;
    return word.type === 'word' && WORD_SEPARATOR.test(later.gap);
  };
  return takeTokens(token[direction], maxCount, isJoinedWord, direction);
}

/** Returns at most `maxCount` tokens of the line of `token`, nearest first, up to an identifier. */
export function readLineContext(token: Token, direction: Direction, maxCount: number): Token[] {
  return takeTokens(
    token[direction],
    maxCount,
    (other) => isUnredacted(other) && !getLaterToken(other, direction).isLineStart,
    direction,
  );
}

/** Returns the tokens from `first` to the end of its item, or none if more than `maxCount`. */
export function readItem(first: Token, maxCount: number): Token[] {
  const item = takeTokens(first, maxCount + 1, (token, index) => {
    if (index === 0 || !token.previous || continuesNumber(token)) return true;
    return !endsItem(token.previous) && !readDate(token);
  });
  return item.length <= maxCount ? item : [];
}
