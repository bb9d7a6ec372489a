import type { Locale } from '@shared/profile';
import { VOCABULARIES, listTerms } from '../lexicon/lexicon';
import { splitPhraseList, toKey } from '../lexicon/phraseList';
import { listNounForms, type Gender, type NounForm } from './declension';

const MAX_NOUN_LENGTH = 24;
const ADJECTIVE_ENDING = /(?:eho|emu|iho|imu|ej|ou|ym|om|em|im|[yaeui])$/;
const ADJECTIVE_STEM = /..(?:n|[cstz]k|[aeio]v|[aeiu]t|[iu]c|[lh]k|al|tl)$/;
const LONG_FINAL_SYLLABLE = /(?:[áéíóúýĺŕô]|i[aeu])[^aeiouyáéíóúý]*$/;
const ADJECTIVE_NOMINATIVES: Record<Gender, { long: string; short: string }> = {
  masculine: { long: 'ý', short: 'y' },
  feminine: { long: 'á', short: 'a' },
  neuter: { long: 'é', short: 'e' },
};
/** The feminine accusative, which is recognisable on a noun that the vocabulary lacks. */
const FEMININE_ACCUSATIVE: NounForm = {
  key: '*u',
  gender: 'feminine',
  endingLength: 1,
  nominativeEnding: 'a',
};

function indexNounForms(...languages: Locale[]): Map<string, NounForm> {
  const lemmas = languages.flatMap((language) => listTerms(VOCABULARIES[language].nouns ?? {}));
  return new Map(lemmas.flatMap(([lemma]) => listNounForms(lemma)).map((form) => [form.key, form]));
}

// A form that both languages have is read in the language that is listed last.
const NOUN_FORMS: Record<Locale, Map<string, NounForm>> = {
  sk: indexNounForms('cs', 'sk'),
  cs: indexNounForms('sk', 'cs'),
  en: indexNounForms(),
};

function findNounForm(word: string, language: Locale): NounForm | undefined {
  const key = toKey(word).slice(-MAX_NOUN_LENGTH);
  const patterns = [key, ...Array.from(key, (_, index) => `*${key.slice(index)}`)];
  return patterns.map((pattern) => NOUN_FORMS[language].get(pattern)).find(Boolean);
}

function replaceEnding(word: string, endingLength: number, ending: string): string {
  const stem = word.slice(0, word.length - endingLength);
  return stem + (word === word.toUpperCase() ? ending.toUpperCase() : ending);
}

function convertNoun(word: string, form: NounForm): string {
  const nominative = replaceEnding(word, form.endingLength, form.nominativeEnding);
  return toKey(nominative) === toKey(word) ? word : nominative;
}

function convertAdjective(word: string, gender: Gender, language: Locale): string {
  const ending = ADJECTIVE_ENDING.exec(toKey(word))?.[0];
  const isAdverb = /(?:[cs]ky|ě)$/.test(word);
  if (!ending || isAdverb || !isAdjective(toKey(word))) return word;
  if (ending.startsWith('i'))
    return ending === 'i' ? word : replaceEnding(word, ending.length, 'í');
  // The Slovak rhythmic law shortens an ending after a long syllable.
  const isShort = language === 'sk' && LONG_FINAL_SYLLABLE.test(word.slice(0, -ending.length));
  return replaceEnding(
    word,
    ending.length,
    ADJECTIVE_NOMINATIVES[gender][isShort ? 'short' : 'long'],
  );
}

/** Converts the first noun of `words` and its adjectives. Genitive complements stay. */
function convertNounPhrase(words: string[], language: Locale, isAccusative: boolean): string[] {
  const nounIndex = words.findIndex(
    (word) => findNounForm(word, language) ?? (/\p{Ll}/u.test(word) && !isAdjective(toKey(word))),
  );
  const noun = words[nounIndex] ?? '';
  const fallbackForm = isAccusative && /[^o]u$/.test(noun) ? FEMININE_ACCUSATIVE : undefined;
  const form = findNounForm(noun, language) ?? fallbackForm;
  // After an accusative preposition, "-y" and "-e" are plural endings.
  if (!form || (isAccusative && /[ye]$/.test(noun))) return words;
  const adjectives = words.slice(0, nounIndex);
  const nominative = convertNoun(noun, form);
  const hasObliqueAdjective = adjectives.some((word) => /(?:[uúmj]|ho)$/.test(word));
  if (nominative === noun && !hasObliqueAdjective) return words;
  return [
    ...adjectives.map((word) => convertAdjective(word, form.gender, language)),
    nominative,
    ...words.slice(nounIndex + 1),
  ];
}

/** Returns whether the word with this `key` is formed like a Slovak or Czech adjective. */
export function isAdjective(key: string): boolean {
  const stem = key.replace(ADJECTIVE_ENDING, '');
  return stem !== key && ADJECTIVE_STEM.test(stem);
}

/** Returns whether `word` is a vocabulary noun in a case other than the nominative. */
export function isObliqueNoun(word: string, language: Locale): boolean {
  const form = findNounForm(word, language);
  return form !== undefined && convertNoun(word, form) !== word;
}

/**
 * Returns `phrase` in the nominative: "totálnej endoprotéze kolena" becomes "totálna endoprotéza
 * kolena". Coordinated nouns are converted up to the first preposition.
 */
export function toNominative(phrase: string, language: Locale, isAccusative: boolean): string {
  if (language === 'en') return phrase;
  const prepositions = splitPhraseList(VOCABULARIES[language].grammar.preposition);
  let followsPreposition = false;
  return phrase
    .split(' a ')
    .map((conjunct, index) => {
      const words = conjunct.split(' ');
      const converted = followsPreposition
        ? words
        : convertNounPhrase(words, language, isAccusative && index === 0);
      followsPreposition ||= words.some((word) => prepositions.includes(word));
      return converted.join(' ');
    })
    .join(' a ');
}
