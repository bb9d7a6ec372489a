import {
  ADDRESS_CONNECTORS,
  LOCALITY_QUALIFIERS,
  STREET_PREPOSITIONS,
  STREET_SUFFIXES,
} from '../vocabulary/addresses';
import { WORD_SURNAMES } from '../vocabulary/commonWords';
import { EPONYMS } from '../vocabulary/eponyms';
import { CLINICAL_WORDS } from '../vocabulary/medicalTerms';
import { NAMING_PHRASES } from '../vocabulary/people';
import { isQuantity } from './digits';
import { hasNonPatientLabel } from './fields';
import { isGivenName } from './inflection';
import { readItem, startsItem } from './phrases';
import { isUnredacted, type Token } from './tokens';
import { isListedIn } from './vocabulary';
import {
  isClinicalWord,
  isNonNameWord,
  isTitle,
  isUnassignedWord,
  isUnknownWord,
} from './wordClasses';

const MAX_ITEM_TOKEN_COUNT = 5;
const MAX_DISTANCE = 8;

/** A caseless text can have one capitalized word in this many, as in its letterhead. */
const MIN_TOKENS_PER_CAPITAL = 60;

/** Some transcribers capitalize nothing but abbreviations and the first word of a sentence. */
export function isCaselessText(tokens: Token[]): boolean {
  const words = tokens.filter(({ gap, text }) => /^:? $/.test(gap) && /^\p{Lu}\p{Ll}/u.test(text));
  return words.length * MIN_TOKENS_PER_CAPITAL <= tokens.length;
}

function canBeInProperNoun(token: Token): boolean {
  if (token.type === 'number') return !isQuantity(token);
  return (
    (isUnassignedWord(token) && !isNonNameWord(token) && !CLINICAL_WORDS.hasWord(token)) ||
    token.text.length <= 2 ||
    isListedIn(
      token,
      ADDRESS_CONNECTORS,
      STREET_SUFFIXES,
      LOCALITY_QUALIFIERS,
      WORD_SURNAMES,
      EPONYMS,
    )
  );
}

/** Reads a short item in the value of a name or an address, or among the identifiers. */
function readProperNoun(first: Token, isAmongIdentifiers: boolean): Token[] {
  if (!startsItem(first) && !isTitle(first.previous)) return [];
  if (!isUnredacted(first) || hasNonPatientLabel(first)) return [];
  const item = readItem(first, MAX_ITEM_TOKEN_COUNT);
  if (
    !item.every(canBeInProperNoun) ||
    item.filter(isClinicalWord).length > Number(item.some(isGivenName)) ||
    NAMING_PHRASES.hasPhraseStartingAt(first)
  )
    return [];
  const isStreet = item.length > 1 && STREET_SUFFIXES.hasWord(item.at(-1));
  if (isStreet && first.type === 'number') return item;
  const isValue = first.field?.kind === 'name' || first.field?.kind === 'address';
  const isProperNoun = isStreet || item.some(isUnknownWord) || item.at(-1)?.type === 'number';
  const isLabel = item.length === 1 && /^\.?:? $/.test(first.next?.gap ?? '') && !first.next?.label;
  const isInPosition = isValue || (isAmongIdentifiers && !isLabel);
  return isInPosition && isProperNoun && !STREET_PREPOSITIONS.hasWord(item.at(-1)) ? item : [];
}

/** In caseless text, sets `Token.isCapitalized` where a name, a street or a town can stand. */
export function restoreLetterCase(tokens: Token[]): void {
  if (!isCaselessText(tokens)) return;
  const words = tokens.flatMap((token, index) => {
    const context = tokens.slice(Math.max(0, index - MAX_DISTANCE), index + MAX_DISTANCE);
    const isAmongIdentifiers = context.some(({ identifier }) => identifier);
    return readProperNoun(token, isAmongIdentifiers);
  });
  for (const word of words) word.isCapitalized = word.type === 'word';
}
