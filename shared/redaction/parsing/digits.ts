import { UNITS } from '../vocabulary/numbers';
import { countDigits, isUnredacted, takeTokens, type Token } from './tokens';

const MAX_GROUP_COUNT = 12;

/** Returns true for a number that starts a clock time or has a unit: `9:20`, `45 minút`. */
export function isQuantity({ next, text }: Token): boolean {
  if (!next || next.isCellStart || countDigits(text) > 3) return false;
  return (next.gap === ':' && next.type === 'number') || UNITS.hasWord(next);
}

/** Returns true for a later part of a date, a time or a code. */
export function continuesNumber({ gap, previous }: Token): boolean {
  return /^[.:/–-]$/.test(gap) && previous?.type === 'number';
}

/** Reads the digit groups of one number, such as `999 418 2207` or `2026/04417`. */
export function readDigitGroups(first: Token | undefined, canWrap = false): Token[] {
  return takeTokens(first, MAX_GROUP_COUNT, (token, index) => {
    const isNumeric = token.type === 'number' || /^(?=.*\d)[\dOolISBZ]+$/.test(token.text);
    if (!isNumeric || !isUnredacted(token) || token.isTemporal) return false;
    if (index === 0 || /^(\s?\/\s{0,40}|[.–-]|\)| \()$/.test(token.gap)) return true;
    const startsDate = token.text.length <= 2 && /^[./] ?$/.test(token.next?.gap ?? '');
    return (
      (/^(\)? |\)\n)$/.test(token.gap) ||
        (canWrap && token.gap === '\n' && token.text.length <= 4)) &&
      !isQuantity(token) &&
      !(startsDate && token.next?.type === 'number' && token.next.text.length <= 2)
    );
  });
}

/** Reads digit groups with their optional letter prefix, as in `CH-308845` or `RXK 204466`. */
export function readCode(first: Token, minDigitCount: number, canWrap = false): Token[] {
  const isPrefix = first.type === 'word' && /^([A-Z]{1,4}|[a-z]|\w*\d\w*)$/.test(first.text);
  const groups =
    isPrefix && first.next?.isCellStart
      ? []
      : readDigitGroups(isPrefix ? first.next : first, canWrap);
  const code = isPrefix ? [first, ...groups] : groups;
  const digitCount = code.reduce((sum, { text }) => sum + countDigits(text), 0);
  return digitCount >= minDigitCount ? code : [];
}
