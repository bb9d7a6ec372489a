import { isMonthOfDate } from '../parsing/dates';
import { isNameForm, listStems } from '../parsing/inflection';
import { fillsItem } from '../parsing/phrases';
import { isUpperCase, type Token } from '../parsing/tokens';
import { listDeletions } from '../parsing/vocabulary';
import { isClinicalWord, isUnknownWord } from '../parsing/wordClasses';
import { COMMON_WORDS, WORD_SURNAMES } from '../vocabulary/commonWords';
import {
  AUXILIARY_WORDS,
  HONORIFICS,
  LAY_HONORIFICS,
  MEDICAL_TITLES,
  PERSONAL_PREDICATES,
} from '../vocabulary/people';
import { followsShortHonorific } from './nameShapes';
import { isEponymUse } from './termEvidence';

const MIN_NAME_LENGTH = 3;
const MIN_AFFIX_LENGTH = 4;
const MIN_FUZZY_LENGTH = 5;
const MAX_FUZZY_LENGTH = 24;

/** The look-up keys for other spellings of the words of the known identifiers. */
interface NameIndex {
  keys: Set<string>;
  stems: Set<string>;
  deletions: Set<string>;
  affixes: Set<string>;
  fingerprints: Set<string>;
}

function listFuzzyKeys(key: string): string[] {
  return key.length >= MIN_FUZZY_LENGTH && key.length <= MAX_FUZZY_LENGTH
    ? listDeletions(key)
    : [key];
}

/** Returns the beginnings and the ends of `key` that have at least `minLength` characters. */
function listAffixes(key: string, minLength: number): string[] {
  const affixes: string[] = [];
  for (let length = minLength; length < Math.min(key.length, MAX_FUZZY_LENGTH); length++) {
    affixes.push(key.slice(0, length), key.slice(-length));
  }
  return affixes;
}

/** Returns what two damaged letters inside a word leave intact: its ends and its length. */
function createFingerprint(key: string): string {
  return `${key.slice(0, 2)}${key.length}${key.slice(key.endsWith('ova') ? -5 : -2)}`;
}

function createNameIndex(nameTokens: Token[]): NameIndex {
  const keys = [...new Set(nameTokens.map(({ key }) => key))].filter(
    (key) => key.length >= MIN_NAME_LENGTH,
  );
  return {
    keys: new Set(keys),
    stems: new Set(keys.flatMap(listStems)),
    deletions: new Set(keys.flatMap(listFuzzyKeys)),
    fingerprints: new Set(keys.map(createFingerprint)),
    affixes: new Set(keys.flatMap((key) => listAffixes(key, MIN_AFFIX_LENGTH))),
  };
}

function isMisreadName(key: string, index: NameIndex): boolean {
  return listFuzzyKeys(key).some((deletion) => index.deletions.has(deletion));
}

/** Matches a misread name, a shortened one such as `Seun`, and a joined one such as `jnovak77`. */
function resemblesName(token: Token, index: NameIndex): boolean {
  const { isCapitalized, nameRole, next, previous } = token;
  const isProtected = nameRole === 'probableStaff' && !HONORIFICS.hasWord(previous);
  const isInProse = !isCapitalized && token.gap === ' ' && next?.rawGap === ' ';
  if (isProtected || (isInProse && !index.affixes.has(token.key)) || !isUnknownWord(token))
    return false;
  const key = token.key.replace(/\d+$/, '');
  const isShortened = index.affixes.has(key);
  if (!isCapitalized && !isDelimited(token) && next?.rawGap !== '')
    return isShortened && isMisreadName(key, index);
  return (
    isMisreadName(key, index) ||
    listAffixes(key, MIN_FUZZY_LENGTH).some((affix) => index.stems.has(affix)) ||
    (isCapitalized && (isShortened || index.fingerprints.has(createFingerprint(key))))
  );
}

/** Matches the first part of a name that OCR has split: `Hrn čiar`. */
function startsSplitName(token: Token | undefined, index: NameIndex): boolean {
  const next = token?.next;
  if (!token || next?.type !== 'word' || !/^([ |!.'-]|-\s+)$/.test(next.gap)) return false;
  if (!token.isCapitalized || isNameForm(token.key, index.stems)) return false;
  const key = token.key + next.key;
  return index.keys.has(key) || (/[|!]/.test(next.gap) && isMisreadName(key, index));
}

function isDelimited(token: Token): boolean {
  return fillsItem(token) || token.gap === '_' || token.next?.gap === '_';
}

/** Tells `Malá panva` and `Hartmann's procedure` from Mrs Malá and Mr Hartmann. */
function isOrdinaryUse(token: Token): boolean {
  if (HONORIFICS.hasWord(token.previous) || followsShortHonorific(token)) return false;
  if (token.label || COMMON_WORDS.hasWord(token)) return true;
  if (isMonthOfDate(token) || isEponymUse(token, token)) return true;
  const isCapitalizedByPosition =
    !/^(,| [–-])? $/.test(token.gap) || token.previous?.type !== 'word' || isUpperCase(token);
  if (token.isCapitalized && !isCapitalizedByPosition) return false;
  const modifiesNextWord =
    (WORD_SURNAMES.hasWord(token) || isClinicalWord(token)) &&
    token.next?.gap === ' ' &&
    token.next.type === 'word' &&
    !AUXILIARY_WORDS.hasWord(token.next) &&
    !PERSONAL_PREDICATES.hasWord(token.next);
  return modifiesNextWord || (token.field?.kind === 'clinical' && !isUnknownWord(token));
}

/**
 * Returns the members of `tokens` that repeat one of `nameTokens`. A colleague keeps a surname or
 * a given name that the patient shares, unless the patient has a medical title too.
 */
export function findMentions(tokens: Token[], nameTokens: Token[]): Token[] {
  const index = createNameIndex(nameTokens);
  if (index.keys.size === 0) return [];
  const isCaseSignificant = nameTokens.some(({ text }) => text !== text.toLowerCase());

  const titledKeys = new Set(
    nameTokens
      .filter(({ previous }) => [previous, previous?.previous].some(MEDICAL_TITLES.hasWord))
      .map(({ key }) => key),
  );

  const isInflectedName = (token: Token | undefined): boolean =>
    token?.type === 'word' &&
    isNameForm(token.key, index.stems) &&
    (token.isCapitalized ||
      !isCaseSignificant ||
      isDelimited(token) ||
      (index.keys.has(token.key) && isUnknownWord(token) && !WORD_SURNAMES.hasWord(token)));

  const endsFullName = (token: Token | undefined): boolean =>
    token?.isCellStart === false && isInflectedName(token) && isInflectedName(token.previous);

  return tokens.filter((token) => {
    if (token.type !== 'word' || token.identifier) return false;
    const fullNameEnd = [token, token.next].find(endsFullName);
    if (fullNameEnd && !MEDICAL_TITLES.hasWord(fullNameEnd.previous?.previous)) return true;
    if (token.nameRole === 'staff' && !LAY_HONORIFICS.hasWord(token.previous))
      return titledKeys.has(token.key) && token.field?.kind !== 'staff';
    if (startsSplitName(token, index) || startsSplitName(token.previous, index)) return true;
    return (isInflectedName(token) || resemblesName(token, index)) && !isOrdinaryUse(token);
  });
}
