import { createLazyGetter } from '@shared/lazy';
import { WORD_SURNAMES } from '../vocabulary/commonWords';
import { EPONYMS } from '../vocabulary/eponyms';
import { ENGLISH_GIVEN_NAMES, SLAVIC_GIVEN_NAMES } from '../vocabulary/givenNames';
import type { Token } from './tokens';
import { createVocabulary, isListedIn, parseKeys } from './vocabulary';

const NOUN_ENDINGS = ['', ...parseKeys('a, e, i, o, u, y, ou, om, em, ovi')];
const SURNAME_ENDINGS = [
  ...NOUN_ENDINGS,
  ...parseKeys('ého, ému, ým, ej, ho, mu, m, ov, ův, ová, ovej, ové, ovú, ovou, ovo, ovho, ovy, s'),
  ...parseKeys('ových, ovým, ovými, ovom, ovci, ovcov, ovcom, in, ina, ino, iny, inej, inou'),
];

const DIMINUTIVE_ENDINGS = parseKeys('ka, ko, ku, ky, ke, kom, kem, kou, kovi');
const MIN_DIMINUTIVE_BASE_LENGTH = 5;
const MAX_ENDING_LENGTH = 5;

/** Returns `key` without its ending, and without the vowel that drops out in Pavel, Pavla. */
export function listStems(key: string): string[] {
  const stem = key.replace(
    /(?<=...)(ov(a|ej|e|u|ou|i)|eho|emu|(?<=[iy])(ho|mu|m)|ej|ou|[aeouy])$/,
    '',
  );
  return [key, stem, stem.replace(/(?<=..)[eo]([ckir])$/, '$1')];
}

function hasStemAndEnding(key: string, stems: Set<string>, endings: string[]): boolean {
  for (let length = Math.max(1, key.length - MAX_ENDING_LENGTH); length <= key.length; length++) {
    if (stems.has(key.slice(0, length)) && endings.includes(key.slice(length))) return true;
  }
  return false;
}

/** Returns true when `key` is a Slovak or Czech case form of a name with one of `stems`. */
export function isNameForm(key: string, stems: Set<string>): boolean {
  return hasStemAndEnding(key, stems, SURNAME_ENDINGS);
}

const getGivenNameIndex = createLazyGetter(() => {
  const slavicKeys = parseKeys(SLAVIC_GIVEN_NAMES);
  const diminutiveBases = slavicKeys.filter((key) => key.length >= MIN_DIMINUTIVE_BASE_LENGTH);
  return {
    englishKeys: new Set(parseKeys(ENGLISH_GIVEN_NAMES)),
    stems: new Set(slavicKeys.flatMap(listStems)),
    diminutiveStems: new Set(diminutiveBases.flatMap(listStems)),
  };
});

const NOMINATIVE_GIVEN_NAMES = createVocabulary(ENGLISH_GIVEN_NAMES, SLAVIC_GIVEN_NAMES);

/** Returns true for a given name that is unlikely to be anything else, even in lower case. */
export function isUnambiguousGivenName(token: Token): boolean {
  return (
    token.text.length > 3 &&
    NOMINATIVE_GIVEN_NAMES.hasWord(token) &&
    !isListedIn(token, WORD_SURNAMES, EPONYMS)
  );
}

export function isGivenName(token: Pick<Token, 'key'> | undefined): boolean {
  if (!token) return false;
  const { englishKeys, stems, diminutiveStems } = getGivenNameIndex();
  return (
    englishKeys.has(token.key) ||
    hasStemAndEnding(token.key, stems, NOUN_ENDINGS) ||
    hasStemAndEnding(token.key, diminutiveStems, DIMINUTIVE_ENDINGS)
  );
}
