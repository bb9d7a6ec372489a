import { createVocabulary } from '../parsing/vocabulary';

const SEPARATOR_TABLE = 'lomeno, lomené, lomka, lomítko, pomlčka, slash, dash';

export const SPOKEN_SEPARATORS = createVocabulary(SEPARATOR_TABLE);

/** Cardinal and ordinal numbers. Their values do not matter here. */
export const NUMBER_WORDS = createVocabulary(
  SEPARATOR_TABLE,
  `nula, jeden*, jedna*, dva*, dve, dvesto*, tri, trin*, trid*, tric*, trist*, štyri*, štrn*, štvrt*,
  päť, pätn*, päťd*, päťs*, piat*, šesť*, šiest*, sedem*, siedm*, osem*, ôsm*, deväť*, deviat*,
  desať*, desiat*, sto, set, tisíc*, prvého, druhého, tretieho,
  čtyři*, čtrn*, čtvrt*, pět, pátého, padesát*, šedesát*, sedm*, devět*, devadesát*, deset, prvního, třetího,
  zero, oh, double, one, two, three, four*, five, six*, seven*, eight*, nine*, ten, tenth, eleven*,
  twelve, twelfth, thirt*, fift*, twent*, forty, hundred, thousand, first, second, third, ninth`,
);

export const UNITS = createVocabulary(`
  min, mins, minút*, hod, hodin*, hour*, hrs, ml, mg, kg, mm, cm, mmHg, IU, Fr, Gy, ks, Kč, atm, mcg, rok, roky, rokov, roků, let, year*`);

const AGE_ADJECTIVE_TABLE = `*ročný, *ročná, *ročného, *ročnej, *ročnú, *letý, *letá, *letého,
  *leté, *letou`;

export const AGE_ADJECTIVES = createVocabulary(AGE_ADJECTIVE_TABLE);

export const AGE_UNITS = createVocabulary(
  AGE_ADJECTIVE_TABLE,
  'r., rok, roky, rokov, roků, let, y, yo, yr, yrs, year, years, old',
);

/** Sex, age and filler words that are printed between a patient's identifiers. */
export const DEMOGRAPHIC_WORDS = createVocabulary(`
  muž, žena, M, Ž, F, vek, pohlavie, pohlaví, č., male, female, sex, age, aged, no, of`);

export const NUMBER_NOUNS = createVocabulary('č., číslo, no, nr, num, number');

/** Words between a label and its value: "NHS number is …", "born on the …". */
export const LABEL_SUFFIXES = createVocabulary(`
  je, má, dňa, dne, v, roku, roce, pacienta, pacientky, dieťaťa, dítěte, matky, vek,
  is, was, on, in, the, age`);

export const DATE_CONNECTORS = createVocabulary('of, the, and, roku');

export const DATE_PREPOSITIONS = createVocabulary(
  'dňa, dne, od, do, z, zo, ze, on, since, from, until',
);

export const FUTURE_DATE_CUES = createVocabulary(`
  kontrol*, ďalš*, platn*, exsp*, expir*, exp., výmena, výměna, do, next, due, until, valid, review,
  repeat, recall, use by, surveillance`);

/** The number after one of these belongs to a procedure, a company or a doctor. */
export const IMPERSONAL_NUMBER_LABELS = createVocabulary(
  'CPT, IČO, IČP, IČZ, DIČ, PZS, GMC, MCRN, NPI',
);
