import { toKey } from '../lexicon/phraseList';

export type Gender = 'masculine' | 'feminine' | 'neuter';

export interface NounForm {
  key: string;
  gender: Gender;
  /** Replacing this many final characters with `nominativeEnding` gives the nominative. */
  endingLength: number;
  nominativeEnding: string;
}

const MASCULINE_ENDINGS = ['u', 'a', 'e', 'i', 'om', 'em'];

/** Singular Slovak and Czech paradigms, by the ending of the lemma. The first match applies. */
const PARADIGMS: { ending: RegExp; gender: Gender; caseEndings: string[] }[] = [
  {
    ending: /(?<=[aeu]n|[aiu]t)(?<!pat|\*pen|sten|fren)ie$/,
    gender: 'neuter',
    caseEndings: ['ia', 'iu', 'i', 'im'],
  },
  { ending: /ia$/, gender: 'feminine', caseEndings: ['ie', 'ii', 'iu', 'iou'] },
  { ending: /ka$/, gender: 'feminine', caseEndings: ['ky', 'ke', 'ce', 'ku', 'kou'] },
  { ending: /a$/, gender: 'feminine', caseEndings: ['y', 'e', 'u', 'ou'] },
  { ending: /e$/, gender: 'feminine', caseEndings: ['i'] },
  { ending: /í$/, gender: 'neuter', caseEndings: ['im'] },
  { ending: /o$/, gender: 'neuter', caseEndings: ['a', 'u', 'e', 'om', 'em'] },
  { ending: /(?<=[žť]|ěl|[eo]st)$/, gender: 'feminine', caseEndings: ['e', 'i', 'ou'] },
  { ending: /(?<=kat[eé]t)er$/, gender: 'masculine', caseEndings: ['ra', 'ru', 'ri', 'rom'] },
  { ending: /$/, gender: 'masculine', caseEndings: MASCULINE_ENDINGS },
];

/** Returns the singular forms of `lemma`, the nominative last. */
export function listNounForms(lemma: string): NounForm[] {
  const paradigm = PARADIGMS.find(({ ending }) => ending.test(lemma));
  if (!paradigm) return [];
  const stem = lemma.replace(paradigm.ending, '');
  const nominativeEnding = lemma.slice(stem.length);
  return [...paradigm.caseEndings, nominativeEnding].map((ending) => ({
    key: toKey(stem + ending),
    gender: paradigm.gender,
    endingLength: ending.length,
    nominativeEnding,
  }));
}

/** Replaces the last `endingLength` characters of `word`, in its letter case. */
export function replaceEnding(word: string, endingLength: number, ending: string): string {
  const stem = word.slice(0, word.length - endingLength);
  return stem + (word === word.toUpperCase() ? ending.toUpperCase() : ending);
}
