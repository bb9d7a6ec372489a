import { AGE_UNITS, DEMOGRAPHIC_WORDS } from '../vocabulary/numbers';
import { COURTESY_TITLES } from '../vocabulary/people';
import { takeTokens, type Token } from './tokens';

const MAX_FILLER_COUNT = 7;

/** What stands between the identifiers on a patient's sticker: labels, sex, age, year, titles. */
function isFiller(token: Token): boolean {
  if (token.identifier) return false;
  if (token.type === 'number') return token.text.length <= 3 || /^19\d\d$/.test(token.text);
  return (
    ['id', 'birthDate', 'address', 'phone'].includes(token.label?.kind ?? '') ||
    [DEMOGRAPHIC_WORDS, AGE_UNITS, COURTESY_TITLES].some((words) => words.hasWord(token))
  );
}

/** Returns true when only a label, or a sticker's age, sex or insurer, can follow in the cell. */
export function endsValue({ next }: Token): boolean {
  return next?.gap !== ' ' || (next.label !== undefined && next.isCapitalized) || isFiller(next);
}

/** Returns the marked token next to `token`, at most `maxLineBreakCount` lines away. */
export function findAdjacentIdentifier(
  token: Token,
  direction: 'next' | 'previous',
  maxLineBreakCount: number,
): Token | undefined {
  const fillers = takeTokens(token[direction], MAX_FILLER_COUNT, isFiller, direction);
  const neighbor = (fillers.at(-1) ?? token)[direction];
  if (!neighbor?.identifier) return undefined;
  const lineStarts = [...fillers, direction === 'next' ? neighbor : token].filter(
    ({ isLineStart }) => isLineStart,
  );
  return lineStarts.length <= maxLineBreakCount ? neighbor : undefined;
}
