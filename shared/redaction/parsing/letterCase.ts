import { ADDRESS_CONNECTORS, STREET_SUFFIXES } from '../vocabulary/addresses';
import { hasNonPatientLabel } from './fields';
import { endsValue, findAdjacentIdentifier } from './neighbours';
import { takeTokens, type Token } from './tokens';
import { isPossibleProperNoun, isTitle } from './wordClasses';

const MAX_WORD_COUNT = 4;

/** Some transcribers capitalize nothing but abbreviations and the first word of a sentence. */
export function isCaselessText(tokens: Token[]): boolean {
  return !tokens.some(({ gap, text }) => /^:? $/.test(gap) && /^\p{Lu}\p{Ll}/u.test(text));
}

function isHouseNumber(token: Token | undefined): boolean {
  return /^\d{1,3}[a-e]?$/.test(token?.text ?? '') && !token?.identifier;
}

function startsValue({ isCellStart, gap, previous }: Token): boolean {
  if (isCellStart || !previous || /[,:(]/.test(gap)) return true;
  return previous.label !== undefined || isTitle(previous);
}

function readWords(first: Token): Token[] {
  return takeTokens(
    first,
    MAX_WORD_COUNT,
    (token, index) =>
      (index === 0 || /^[ -]$/.test(token.gap) || (index === 1 && token.gap === ', ')) &&
      (isPossibleProperNoun(token) ||
        (index === 0 ? ADDRESS_CONNECTORS : STREET_SUFFIXES).hasWord(token)),
  );
}

function readProperNoun(first: Token): Token[] {
  const followsHouseNumber = first.gap === ' ' && isHouseNumber(first.previous);
  if (hasNonPatientLabel(first) || !(followsHouseNumber || startsValue(first))) return [];
  const words = readWords(first);
  const last = words.at(-1);
  if (!last || !(endsValue(last) || last.next?.identifier)) return [];
  if (followsHouseNumber && STREET_SUFFIXES.hasWord(last)) return words;
  const isName =
    (first.field?.kind === 'name' && (first.isCellStart || first.gap.includes(':'))) ||
    (words.length > 1 && findAdjacentIdentifier(last, 'next', 0) !== undefined);
  const isStreet =
    isHouseNumber(last.next) &&
    (first.previous?.identifier !== undefined || first.field?.kind === 'address');
  return isName || isStreet ? words : [];
}

/** In caseless text, sets `Token.isCapitalized` where a name or a street must stand. */
export function restoreLetterCase(tokens: Token[]): void {
  if (!isCaselessText(tokens)) return;
  for (const word of tokens.flatMap(readProperNoun)) word.isCapitalized = true;
}
