import { listProcedures } from '@shared/catalog';
import type { Locale } from '@shared/profile';
import { splitCommaList } from '@shared/text';
import { listNounForms } from '../morphology/declension';
import { cs } from '../vocabulary/cs';
import { en } from '../vocabulary/en';
import { latinAbbreviations, latinTerms } from '../vocabulary/latin';
import { sk } from '../vocabulary/sk';
import type { TermTable, TermType, Vocabulary } from '../vocabulary/types';
import { indexNumberWords, type NumberWord } from './numberWords';
import { splitKeys, toKey } from './phraseList';
import { PhraseTrie } from './PhraseTrie';

/** The vocabulary tables and the catalog, compiled for look-up. */
export interface Lexicon {
  phrases: PhraseTrie;
  /** The label words that are spelled out in full, for correcting OCR damage. */
  labelWords: Map<string, TermType[]>;
  numberWords: Map<string, NumberWord>;
  abbreviations: Set<string>;
  procedureAcronyms: Set<string>;
  actions: Action[];
}

interface Action {
  noun: string;
  /** The beginnings of the keys of its verbs. */
  stems: string[];
  needsObject: boolean;
}

export const VOCABULARIES: Record<Locale, Vocabulary> = { sk, cs, en };

const MIN_INFLECTED_WORD_LENGTH = 5;
/** A term of each key's type also has the value's. */
const SUPERTYPES: Partial<Record<TermType, TermType>> = {
  arrival: 'otherEvent',
  departure: 'otherEvent',
  sameDayEvent: 'otherEvent',
  printEvent: 'documentEvent',
  nonMedicalTitle: 'title',
  medicalDegree: 'degree',
  nonMedicalDegree: 'degree',
  closing: 'letter',
};

export function listTerms(table: TermTable): [phrase: string, type: TermType][] {
  return Object.entries(table).flatMap(([type, list]) =>
    splitCommaList(list).map((phrase): [string, TermType] => [phrase, type as TermType]),
  );
}

/** Returns a phrase that matches the Slovak or Czech `name` in any case. */
function toInflectedPhrase(name: string): string {
  return splitKeys(name)
    .map((key) => (key.length < MIN_INFLECTED_WORD_LENGTH ? key : key.replace(/[aeiy]$/, '*')))
    .join(' ');
}

function addCatalog(phrases: PhraseTrie): void {
  for (const { names, synonyms, abbreviations } of listProcedures()) {
    const inflectedNames = [names.sk, names.cs].flatMap((name) =>
      name.includes(' ') ? toInflectedPhrase(name) : listNounForms(name).map(({ key }) => key),
    );
    const compounds = abbreviations.filter((abbreviation) => /[ -]/.test(abbreviation));
    for (const name of [names.en, ...inflectedNames, ...synonyms, ...compounds]) {
      phrases.addPhrase(name, 'procedureName');
    }
  }
}

function createVerbTable({ verbs }: Vocabulary): TermTable {
  const list = Object.values({ ...verbs.withObject, ...verbs.withOptionalObject }).join();
  return { actionVerb: list, performed: list };
}

function listActions({ verbs }: Vocabulary): Action[] {
  return Object.entries({ ...verbs.withObject, ...verbs.withOptionalObject }).map(
    ([noun, list]) => ({
      noun,
      stems: splitCommaList(list).map((verb) => toKey(verb).replace(/[* ].*/, '')),
      needsObject: noun in verbs.withObject,
    }),
  );
}

/** Grammar and nouns come from `ownVocabularies`; labels and medical terms also from English. */
function createLexicon(ownVocabularies: Vocabulary[]): Omit<Lexicon, 'actions'> {
  const vocabularies = [...new Set([...ownVocabularies, en])];
  // The English verb "do" is a Slovak and Czech preposition.
  const prepositions = ownVocabularies.flatMap(({ grammar }) =>
    splitCommaList(grammar.preposition),
  );
  const labelTerms = vocabularies
    .flatMap(({ labels }) => listTerms(labels))
    .filter(([phrase, type]) => type !== 'performed' || !prepositions.includes(phrase));
  const nounTerms = ownVocabularies.flatMap(({ nouns }) => listTerms(nouns ?? {}));
  const otherTerms = [
    ...ownVocabularies.map(({ grammar }) => grammar),
    ...vocabularies.map(({ medical }) => medical),
    ...ownVocabularies.map(createVerbTable),
    latinTerms,
  ].flatMap(listTerms);

  const phrases = new PhraseTrie();
  addCatalog(phrases);
  for (const [phrase, type] of [...labelTerms, ...otherTerms]) {
    phrases.addPhrase(phrase, type);
    if (SUPERTYPES[type]) phrases.addPhrase(phrase, SUPERTYPES[type]);
  }
  for (const [lemma, type] of nounTerms) {
    for (const { key } of listNounForms(lemma)) phrases.addPhrase(key, type);
  }

  const labelWords = new Map<string, TermType[]>();
  for (const [phrase, type] of labelTerms) {
    const key = toKey(phrase);
    if (/^[a-z]+$/.test(key))
      labelWords.set(key, [...(labelWords.get(key) ?? []), SUPERTYPES[type] ?? type]);
  }

  const abbreviations = [latinAbbreviations, ...vocabularies.map((table) => table.abbreviations)];
  const acronyms = listProcedures().flatMap((procedure) =>
    procedure.abbreviations.filter((name) => !procedure.ambiguousAbbreviations.includes(name)),
  );
  return {
    phrases,
    labelWords,
    numberWords: indexNumberWords(ownVocabularies.map(({ numbers }) => numbers)),
    abbreviations: new Set(abbreviations.flatMap(splitCommaList).map(toKey)),
    procedureAcronyms: new Set(acronyms.map(toKey)),
  };
}

// Slovak and Czech share one lexicon, because doctors and speech models mix the two.
const SLAVIC_LEXICON = createLexicon([sk, cs]);

export const LEXICONS: Record<Locale, Lexicon> = {
  sk: { ...SLAVIC_LEXICON, actions: listActions(sk) },
  cs: { ...SLAVIC_LEXICON, actions: listActions(cs) },
  en: { ...createLexicon([en]), actions: listActions(en) },
};
