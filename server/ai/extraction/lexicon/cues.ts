import { splitCommaList } from '@shared/text';
import type { Token } from '../token';
import type { Cues } from '../vocabulary/cueTypes';
import { VOCABULARIES } from './lexicon';
import { splitKeys } from './phraseList';

type CueType = keyof Cues;
type Word = Pick<Token, 'key'> | undefined;

const CUE_TABLES = Object.values(VOCABULARIES).map(({ cues }) => cues);
const CUE_TYPES = new Set(CUE_TABLES.flatMap(Object.keys) as CueType[]);

function compilePattern(type: CueType): RegExp {
  const phrases = CUE_TABLES.flatMap((cues) => cues[type] ?? []).flatMap(splitCommaList);
  const sources = phrases.map((phrase) => `(?:${splitKeys(phrase).join(') (?:')})`);
  return new RegExp(`^(?:${sources.join('|').replaceAll('*', '\\S*')})$`);
}

const PATTERNS = new Map(Array.from(CUE_TYPES, (type) => [type, compilePattern(type)]));

/** Returns whether the whole of `token` is a cue of one of `types`, in any language. */
export function hasCue(token: Word, ...types: CueType[]): boolean {
  return token !== undefined && types.some((type) => PATTERNS.get(type)?.test(token.key));
}

export function includesCue(words: Token[], type: CueType): boolean {
  return words.some((word) => hasCue(word, type));
}

/** Like `hasCue`, but also matches one word of a phrase: "som" in "držal som háky". */
export function containsCueWord(token: Word, type: CueType): boolean {
  return token?.key.split(' ').some((key) => hasCue({ key }, type)) ?? false;
}
