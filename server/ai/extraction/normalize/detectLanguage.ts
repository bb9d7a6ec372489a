import type { Locale } from '@shared/profile';
import { splitWords } from '@shared/text';
import { VOCABULARIES } from '../lexicon/lexicon';
import { LANGUAGE_PATTERNS } from '../vocabulary/spellings';

const SAMPLE_LENGTH = 4000;
const MIN_WORD_LENGTH = 2;
const MIN_MIXED_SHARE = 0.5;
const LANGUAGES = Object.keys(VOCABULARIES) as Locale[];

const KNOWN_WORDS = new Map(
  LANGUAGES.map((language) => {
    const { labels, grammar, numbers, nouns } = VOCABULARIES[language];
    const lists = [labels, grammar, numbers.cardinals, nouns ?? {}].flatMap(Object.values);
    return [language, new Set(splitWords(lists.join(' ')))];
  }),
);

/** Returns the language of `text`, or `defaultLanguage` when no other has more evidence. */
export function detectLanguage(text: string, defaultLanguage: Locale): Locale {
  const sample = text.slice(0, SAMPLE_LENGTH).replace(/\[[A-Z]+\]/g, '');
  const words = splitWords(sample).filter((word) => word.length >= MIN_WORD_LENGTH);
  const countEvidence = (language: Locale): number =>
    words.filter((word) => KNOWN_WORDS.get(language)?.has(word)).length +
    (sample.match(LANGUAGE_PATTERNS[language])?.length ?? 0) / 2;
  // The Slovak and Czech lexicon also has the English labels that a device prints.
  const excludesEnglish =
    defaultLanguage !== 'en' &&
    countEvidence(defaultLanguage) > MIN_MIXED_SHARE * countEvidence('en');
  return LANGUAGES.filter((language) => language !== 'en' || !excludesEnglish).reduce(
    (best, language) => (countEvidence(language) > countEvidence(best) ? language : best),
    defaultLanguage,
  );
}
