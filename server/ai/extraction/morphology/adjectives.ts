import type { Locale } from '@shared/profile';
import { toKey } from '../lexicon/phraseList';
import { replaceEnding, type Gender } from './declension';

const ENDING = /(?:eho|emu|iho|imu|ej|ou|ym|om|em|im|[yaeui])$/;
/** No noun ends in these long vowels. */
const LONG_ENDING = /\p{L}{3}(?:[ýáéú]|ého)$/iu;
const STEM = /^(?:l[ae]|pra)v$|..(?:n|aci|[cstzlh]k|[aeio]v|[aeiu]t|[aiu]c|[at]l|ep)$/;
/** Stems that nouns rarely have, for words whose ending does not show that they are adjectives. */
const DISTINCTIVE_STEM = /(?:ick|sk|ov|[^aeiouy]n|[rvz]en|ovan|vaci|^(?:l[ae]|pra)v)$/;
const LATINATE_STEM = /.{3}(?:[gpt]ick|aln|arn|ozn|ivn|ann|[ak]cn|ovan)$/;
const ENGLISH_ENDING = /(?:al|ar|ic|ous|ive|ary)$/;
const MIN_MEDICAL_ADJECTIVE_LENGTH = 8;
const LONG_FINAL_SYLLABLE = /(?:[áéíóúýĺŕô]|i[aeu])[^aeiouyáéíóúý]*$/i;

const NOMINATIVE_ENDINGS: Record<Gender, { long: string; short: string }> = {
  masculine: { long: 'ý', short: 'y' },
  feminine: { long: 'á', short: 'a' },
  neuter: { long: 'é', short: 'e' },
};

/** The adjective endings that can precede each noun ending. The first match applies. */
const AGREEMENTS: [nounEnding: RegExp, adjectiveEnding: RegExp][] = [
  [/ou$/, /(?:ou|i)$/],
  [/(?:sma|um)$/, /(?:[aeiy]|ho)$/],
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
  if (LONG_ENDING.test(word)) return true;
  if (stem === key || !STEM.test(stem)) return false;
  const hasNounEnding = /[^o][aeuy]$/i.test(word) && !LONG_FINAL_SYLLABLE.test(word.slice(0, -1));
  return !hasNounEnding || DISTINCTIVE_STEM.test(stem);
}

export function isEnglishAdjective(key: string): boolean {
  return ENGLISH_ENDING.test(key);
}

/** Returns whether `key` has a suffix of medical adjectives that personal names lack. */
export function isMedicalAdjective(key: string): boolean {
  const isEnglish = /(?:[cinr]al|ular|[gpt]ic|ous|ive|ary|ted)$/.test(key);
  return (
    key.length >= MIN_MEDICAL_ADJECTIVE_LENGTH &&
    (isEnglish || (ENDING.test(key) && LATINATE_STEM.test(key.replace(ENDING, ''))))
  );
}

/** "Hartmann's", "Bakerovy", "Meckelovho" */
export function isPossessive(word: string): boolean {
  return /(?:'s|s'|ho|ov(?:[aeouyě]|ej|ou|[yý]m)|ův)$/.test(word);
}

/** Returns whether the ending of the adjective or adverb `word` suits the noun of `phrase`. */
export function agreesWithNoun(word: string, phrase: string): boolean {
  const noun = phrase.split(' ').find((candidate) => !isAdjective(candidate)) ?? '';
  const [, adjectiveEnding] = AGREEMENTS.find(([nounEnding]) => nounEnding.test(toKey(noun))) ?? [];
  const isIndeclinable = noun.length <= 4 || /^\p{Lu}{5,6}$/u.test(noun);
  return (
    (isIndeclinable ? ENDING : adjectiveEnding)?.test(toKey(word)) === true || /[cs]ky$/.test(word)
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
