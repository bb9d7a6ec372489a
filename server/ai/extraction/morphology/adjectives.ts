import type { Locale } from '@shared/profile';
import { toKey } from '../lexicon/phraseList';
import { replaceEnding, type Gender } from './declension';

const ENDING = /(?:eho|emu|iho|imu|ej|ou|ym|om|em|im|[yaeui])$/;
const STEM = /^lav$|..(?:n|aci|[cstzlh]k|[aeio]v|[aeiu]t|[aiu]c|[at]l|ep)$/;
/** Stems that nouns rarely have, for words whose ending does not show that they are adjectives. */
const DISTINCTIVE_STEM = /(?:ick|sk|ov|[^aeiouy]n|[rvz]en|ovan)$/;
const LONG_FINAL_SYLLABLE = /(?:[áéíóúýĺŕô]|i[aeu])[^aeiouyáéíóúý]*$/i;

const NOMINATIVE_ENDINGS: Record<Gender, { long: string; short: string }> = {
  masculine: { long: 'ý', short: 'y' },
  feminine: { long: 'á', short: 'a' },
  neuter: { long: 'é', short: 'e' },
};

/** The adjective endings that can precede each noun ending. The first match applies. */
const AGREEMENTS: [nounEnding: RegExp, adjectiveEnding: RegExp][] = [
  [/ou$/, /(?:ou|i)$/],
  [/a$/, /(?:[ai]|ho)$/],
  [/u$/, /(?:[uim]|ho)$/],
  [/e$/, /[aeijm]$/],
  [/i$/, /(?:[eijm]|ou|ho|mu)$/],
  [/o$/, /[ei]$/],
  [/y$/, /[eij]$/],
  [/$/, /[yiaum]$/],
];

/** Returns whether `word` is formed like a Slovak or Czech adjective. */
export function isAdjective(word: string): boolean {
  const key = toKey(word);
  const stem = key.replace(ENDING, '');
  if (stem === key || !STEM.test(stem)) return false;
  const hasNounEnding = /[^o][aeuy]$/i.test(word) && !LONG_FINAL_SYLLABLE.test(word.slice(0, -1));
  return !hasNounEnding || DISTINCTIVE_STEM.test(stem);
}

/** Returns whether `word` is an adjective or adverb that can describe the following `phrase`. */
export function canModify(word: string, phrase: string): boolean {
  const noun = toKey(phrase.split(' ').find((candidate) => !isAdjective(candidate)) ?? '');
  const [, adjectiveEnding] = AGREEMENTS.find(([nounEnding]) => nounEnding.test(noun)) ?? [];
  const isIndeclinable = noun.length <= 4;
  return (
    isAdjective(word) &&
    (isIndeclinable || /[cs]ky$/.test(word) || adjectiveEnding?.test(toKey(word)) === true)
  );
}

export function toNominativeAdjective(word: string, gender: Gender, language: Locale): string {
  const ending = ENDING.exec(toKey(word))?.[0];
  const isAdverb = /(?:[cs]ky|ě)$/.test(word);
  if (!ending || ending === 'i' || isAdverb || !isAdjective(word)) return word;
  if (ending.startsWith('i')) return replaceEnding(word, ending.length, 'í');
  // The Slovak rhythmic law shortens an ending after a long syllable.
  const stem = word.slice(0, -ending.length);
  const isPossessive = gender === 'feminine' && /^\p{Lu}.*ovu$/u.test(word);
  const isShort = isPossessive || (language === 'sk' && LONG_FINAL_SYLLABLE.test(stem));
  return replaceEnding(word, ending.length, NOMINATIVE_ENDINGS[gender][isShort ? 'short' : 'long']);
}
