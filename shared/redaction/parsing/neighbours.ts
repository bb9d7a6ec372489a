import { hasBirthNumber } from '../birthNumber';
import { AGE_UNITS, DEMOGRAPHIC_WORDS } from '../vocabulary/numbers';
import { COURTESY_TITLES } from '../vocabulary/people';
import { startsItem } from './phrases';
import {
  hasDigit,
  isPatientLabel,
  joinTokens,
  takeTokens,
  type Direction,
  type Token,
} from './tokens';
import { isListedIn } from './vocabulary';
import { isNameShaped } from './wordClasses';

const MAX_FILLER_COUNT = 7;

/** Matches a label that no table lists, in `evid. 4471` and `Ident: 4471`. */
export function isLabelOfNumber(token: Token): boolean {
  const { next } = token;
  return (
    next !== undefined &&
    /^[.:]{1,2} $/.test(next.gap) &&
    (hasDigit(next) || next.identifier === 'id') &&
    startsItem(token) &&
    !isNameShaped(token)
  );
}

/** What stands between the identifiers on a patient's sticker: labels, sex, age, year, titles. */
function isFiller(token: Token): boolean {
  if (token.identifier) return false;
  if (token.type === 'number') return token.text.length <= 3 || /^19\d\d$/.test(token.text);
  return (
    isPatientLabel(token.label) ||
    isLabelOfNumber(token) ||
    isListedIn(token, DEMOGRAPHIC_WORDS, AGE_UNITS, COURTESY_TITLES)
  );
}

/** Returns true when only a label, or a sticker's age, sex or insurer, can follow in the cell. */
export function endsValue({ next }: Token): boolean {
  return next?.gap !== ' ' || (next.label !== undefined && next.isCapitalized) || isFiller(next);
}

/** Returns the marked token next to `token`, at most `maxLineBreakCount` lines away. */
export function findAdjacentIdentifier(
  token: Token,
  direction: Direction,
  maxLineBreakCount: number,
): Token | undefined {
  const fillers = takeTokens(token[direction], MAX_FILLER_COUNT, isFiller, direction);
  const neighbour = (fillers.at(-1) ?? token)[direction];
  if (!neighbour?.identifier) return undefined;
  const lineStarts = [...fillers, direction === 'next' ? neighbour : token].filter(
    ({ isLineStart }) => isLineStart,
  );
  return lineStarts.length <= maxLineBreakCount ? neighbour : undefined;
}

/** Returns the identifier that starts the cell at `cellStart`, after a label or a filler. */
export function findCellIdentifier(cellStart: Token | undefined): Token | undefined {
  if (!cellStart || cellStart.identifier) return cellStart;
  return isFiller(cellStart) ? findAdjacentIdentifier(cellStart, 'next', 0) : undefined;
}

/** Returns the identifiers before, after, above and below the tokens from `first` to `last`. */
export function findSurroundingIdentifiers(first: Token, last: Token): Token[] {
  return [
    findAdjacentIdentifier(first, 'previous', 1),
    findAdjacentIdentifier(last, 'next', 0),
    findCellIdentifier(first.above),
    findCellIdentifier(first.below),
  ].filter((token) => token !== undefined);
}

/** A date of birth or a birth number, unlike other numbers, never follows a colleague's name. */
export function precedesBirthData(token: Token): boolean {
  const neighbour = findAdjacentIdentifier(token, 'next', 0);
  const parts = takeTokens(neighbour, 2, ({ identifier }) => identifier === 'id');
  return neighbour?.identifier === 'birthDate' || hasBirthNumber(joinTokens(parts));
}
