import { createLazyGetter } from '@shared/lazy';
import { WORD_SURNAMES } from '../vocabulary/commonWords';
import { EPONYMS } from '../vocabulary/eponyms';
import { ENGLISH_GIVEN_NAMES, SLAVIC_GIVEN_NAMES } from '../vocabulary/givenNames';
import type { Token } from './tokens';
import { createVocabulary, parseKeys } from './vocabulary';

const NOUN_ENDINGS = ['', ...parseKeys('a, e, i, o, u, y, ou, om, em, ovi')];
const SURNAME_ENDINGS = [
  ...NOUN_ENDINGS,
  ...parseKeys('ého, ému, ým, ej, ho, mu, m, ov, ův, ová, ovej, ové, ovú, ovou, ovo, ovho, ovy, s'),
  ...parseKeys('ových, ovým, ovými, ovom, ovci, ovcov, ovcom, in, ina, ino, iny, inej, inou'),
];

const DIMINUTIVE_ENDINGS = parseKeys('ka, ko, ku, ky, ke, kom, kem, kou, kovi');
const MIN_DIMINUTIVE_BASE_LENGTH = 5;

/** Returns `key` without its ending, and without the vowel that drops out in Pavel, Pavla. */
export function listStems(key: string): string[] {
  const stem = key.replace(
    /(?<=...)(ov(a|ej|e|u|ou|i)|eho|emu|(?<=[iy])(ho|mu|m)|ej|ou|[aeouy])$/,
    '',
  );
  return [key, stem, stem.replace(/(?<=..)[eo]([ckir])$/, '$1')];
}

function listForms(key: string, endings: string[]): string[] {
  return listStems(key).flatMap((stem) => endings.map((ending) => stem + ending));
}

/** Returns the keys of the Slovak and Czech case forms of a name, among some impossible ones. */
export function listNameForms(key: string): string[] {
  return listForms(key, SURNAME_ENDINGS);
}

const getGivenNameForms = createLazyGetter(
  () =>
    new Set([
      ...parseKeys(ENGLISH_GIVEN_NAMES),
      ...parseKeys(SLAVIC_GIVEN_NAMES).flatMap((key) => listForms(key, NOUN_ENDINGS)),
      ...parseKeys(SLAVIC_GIVEN_NAMES)
        .filter((key) => key.length >= MIN_DIMINUTIVE_BASE_LENGTH)
        .flatMap((key) => listForms(key, DIMINUTIVE_ENDINGS)),
    ]),
);

const NOMINATIVE_GIVEN_NAMES = createVocabulary(ENGLISH_GIVEN_NAMES, SLAVIC_GIVEN_NAMES);

/** Returns true for a given name that is unlikely to be anything else, even in lower case. */
export function isUnambiguousGivenName(token: Token): boolean {
  return (
    token.text.length > 3 &&
    NOMINATIVE_GIVEN_NAMES.hasWord(token) &&
    !WORD_SURNAMES.hasWord(token) &&
    !EPONYMS.hasWord(token)
  );
}

export function isGivenName(token: Pick<Token, 'key'> | undefined): boolean {
  return token !== undefined && getGivenNameForms().has(token.key);
}
