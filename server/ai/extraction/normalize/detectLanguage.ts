import type { Locale } from '@shared/profile';
import { splitWords } from '@shared/text';
import { VOCABULARIES } from '../lexicon/lexicon';

const SAMPLE_LENGTH = 4000;
const MIN_WORD_LENGTH = 2;
const MIN_MIXED_SHARE = 0.5;
const LANGUAGES = Object.keys(VOCABULARIES) as Locale[];

/** Letters and word endings that are typical of each language. */
const SPELLING_PATTERNS: Record<Locale, RegExp> = {
  sk: /[áíýéčšž]\p{L}*|[ľĺŕôä]|[óá][mc]i|i(?:u|ou)\b/giu,
  cs: /[áíýéčšž]\p{L}*|[řěů]|(?:tom|skop)i[ei]\b/giu,
  en: /(?:tomy|scopy|plasty|tion|ing|ed)\b/gi,
};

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
    (sample.match(SPELLING_PATTERNS[language])?.length ?? 0) / 2;
  // The Slovak and Czech lexicon also has the English labels that a device prints.
  if (
    defaultLanguage !== 'en' &&
    countEvidence(defaultLanguage) > MIN_MIXED_SHARE * countEvidence('en')
  ) {
    const otherLanguage = defaultLanguage === 'sk' ? 'cs' : 'sk';
    return countEvidence(otherLanguage) > countEvidence(defaultLanguage)
      ? otherLanguage
      : defaultLanguage;
  }
  return LANGUAGES.reduce(
    (best, language) => (countEvidence(language) > countEvidence(best) ? language : best),
    defaultLanguage,
  );
}
