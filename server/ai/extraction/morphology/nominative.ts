import type { Locale } from '@shared/profile';
import { splitCommaList } from '@shared/text';
import { listTerms, VOCABULARIES } from '../lexicon/lexicon';
import { toKey } from '../lexicon/phraseList';
import { isAdjective, toNominativeAdjective } from './adjectives';
import { listNounForms, replaceEnding, type NounForm } from './declension';

/** The case that the word before a phrase requires of it. */
export type GovernedCase = 'accusative' | 'oblique' | 'unknown';

const MAX_NOUN_LENGTH = 24;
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

function convertNoun(word: string, form: NounForm): string {
  const nominative = replaceEnding(word, form.endingLength, form.nominativeEnding);
  return toKey(nominative) === toKey(word) ? word : nominative;
}

/** Converts the first noun of `words` and its adjectives. Genitive complements stay. */
function convertNounPhrase(
  words: string[],
  language: Locale,
  governedCase: GovernedCase,
): string[] {
  const hasLowerCase = /\p{Ll}/u.test(words.join());
  const isAcronym = (word: string): boolean => hasLowerCase && /^\p{Lu}{2,5}$/u.test(word);
  const nounIndex = words.findIndex(
    (word) => findNounForm(word, language) ?? !(isAcronym(word) || isAdjective(word)),
  );
  const noun = words[nounIndex] ?? '';
  const fallbackForm =
    governedCase === 'accusative' && /[^o]u$/.test(noun) ? FEMININE_ACCUSATIVE : undefined;
  const form = findNounForm(noun, language) ?? fallbackForm;
  if (!form) return words;
  const adjectives = words.slice(0, nounIndex);
  const nominative = convertNoun(noun, form);
  const isOblique =
    governedCase === 'oblique' || adjectives.some((word) => /(?:[uúmj]|ho)$/i.test(word));
  // Elsewhere, "-y" and "-e" are the endings of a plural.
  if (!isOblique && (nominative === noun || /[ye]$/i.test(noun))) return words;
  return [
    ...adjectives.map((word) =>
      word.replace(/[^-]+/g, (part) => toNominativeAdjective(part, form.gender, language)),
    ),
    nominative,
    ...words.slice(nounIndex + 1),
  ];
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
export function toNominative(phrase: string, language: Locale, governedCase: GovernedCase): string {
  if (language === 'en') return phrase;
  const { grammar } = VOCABULARIES[language];
  const [conjunction] = splitCommaList(grammar.conjunction);
  const prepositions = splitCommaList(grammar.preposition);
  let followsPreposition = false;
  return phrase
    .split(` ${conjunction} `)
    .map((conjunct, index) => {
      const words = conjunct.split(' ');
      const converted = followsPreposition
        ? words
        : convertNounPhrase(words, language, index === 0 ? governedCase : 'unknown');
      followsPreposition ||= words.some((word) => prepositions.includes(word));
      return converted.join(' ');
    })
    .join(` ${conjunction} `);
}
