import { createVocabulary } from '../parsing/vocabulary';

export const STREET_PREFIXES = createVocabulary(`
  ul., ulica, ulice, ulici, námestie, náměstí, trieda, třída, nábrežie, nábřeží, sídlisko,
  sídliště, flat, apt, apartment`);

export const STREET_SUFFIXES = createVocabulary(`
  street, st, road, rd, avenue, ave, lane, ln, drive, close, way, court, ct, place, crescent,
  terrace, gardens, grove, row, walk, square, hill, park, mews, rise, view, green, parade,
  boulevard, blvd, highway, parkway, circle, trail, cottages, wharf`);

/** Short words inside the names of streets and towns. */
export const ADDRESS_CONNECTORS = createVocabulary(`
  nad, pod, pri, na, u, v, ve, k, ke, za, č., p., sv., nám., upon, on, the`);
