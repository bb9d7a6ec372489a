import { createVocabulary } from '../parsing/vocabulary';

/** Nouns that occur in addresses only. */
export const STREET_NOUNS = createVocabulary(`
  ul., ulica, ulice, ulici, námestie, náměstí, trieda, třída, tř., nábrežie, nábřeží, nábr.,
  sídlisko, sídliště, sídl., štvrť, čtvrť, osada, ubytovňa, utca, čp., SNP, flat, apt, apartment,
  vul., alej, aleja, calle, avenida, heol, ffordd, bóthar, *strasse, *gasse`);

/** Ordinary English words that end the name of a street. */
export const STREET_SUFFIXES = createVocabulary(`
  street, st, road, rd, avenue, ave, lane, ln, drive, close, way, court, ct, place, crescent,
  terrace, gardens, grove, row, walk, square, hill, park, mews, rise, view, green, parade,
  boulevard, blvd, highway, parkway, circle, trail, cottage, cottages, wharf, quay, estate, house,
  farm, site, tce, cres, gdns, cross, croft, wynd, brae, loop, lodge, mount, manor, mills, yard`);

const PREPOSITION_TABLE = 'nad, pod, pri, na, u, v, ve, k, ke, ku, za';

export const STREET_PREPOSITIONS = createVocabulary(PREPOSITION_TABLE);

/** Short words inside the names of streets and towns. */
export const ADDRESS_CONNECTORS = createVocabulary(
  PREPOSITION_TABLE,
  "č., p., n., sv., nám., upon, on, the, 's, y, yr, an, del",
);

/** Words in the names of towns that are also medical terms or labels. */
export const LOCALITY_QUALIFIERS = createVocabulary(`
  veľk*, malá, malé, malý, horn*, doln*, nová, nové, nový, mesto, great, little, upper, lower,
  care, nursing, home, wells`);

/** Phrases that introduce the town of the person just named. */
export const ORIGIN_PHRASES = createVocabulary(`
  z, zo, ze, býva v, býva vo, bydlí v, bydlí ve, from, lives in, v obci, z obce, žije v, okr., okres,
  DSS, Co., county, resident of, lives near`);

export const LOCATION_PREPOSITIONS = createVocabulary('v, vo, ve, in, of');

/** Phrases before an English address in a sentence. */
export const HOUSE_NUMBER_PREFIXES = createVocabulary('at, to, from, address as');
