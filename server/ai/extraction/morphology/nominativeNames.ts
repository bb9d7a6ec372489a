import { splitCommaList } from '@shared/text';
import { toKey } from '../lexicon/phraseList';
import { IRREGULAR_SURNAMES } from '../vocabulary/surnames';

type EndingRule = [ending: RegExp, nominative: string];

/** What the title before a name says about its gender and case. */
export type NameAgreement = 'nominative' | 'obliqueMasculine' | 'obliqueFeminine' | 'unknown';

const ADJECTIVAL_RULES: EndingRule[] = [
  [/ov(?:ej|ou|ú|é)$/, 'ová'],
  [/(?<=[sc]k)(?:ej|ou|ú|é)$/, 'á'],
  [/(?:ého|ému|ým)$/, 'ý'],
  [/(?<=k)(?:eho|emu|ym)$/, 'y'],
  [/(?:ího|ímu|ím)$/, 'í'],
];
const FEMININE_SURNAME_RULES: EndingRule[] = [[/(?:ej|ou|ú|é)$/, 'á']];
const A_STEM_RULES: EndingRule[] = [[/(?:ou|[uy])$/, 'a']];
const FEMININE_GIVEN_NAME_RULES: EndingRule[] = [...A_STEM_RULES, [/(?<!i)[eě]$/, 'a']];

/** Restore the vowel that a masculine stem loses before a case ending: Němečk-em, Němeček. */
const STEM_RULES: EndingRule[] = [
  [/ňk$/, 'něk'],
  [/(?<=(?<![eo]v)ic)$/, 'a'],
  [/(?<=[eíáa][čšn]|[iouů][čš]|[aeiouáí][jžřňď]|[aeu]r|[aá]l|ous|áz)k$/, 'ek'],
  [/(?<=[mvn])c$/, 'ec'],
];

const SURNAMES_BY_STEM = new Map(
  splitCommaList(IRREGULAR_SURNAMES).map((surname) => [
    toKey(surname).replace(/[ao]$|[eo](?=[lr]$)/, ''),
    surname,
  ]),
);

function applyRules(word: string, rules: EndingRule[]): string | undefined {
  const rule = rules.find(([ending]) => ending.test(word));
  return rule && word.replace(...rule);
}

function convertMasculineNoun(word: string, caseEnding: RegExp): string | undefined {
  const stem = word.replace(caseEnding, '');
  if (stem === word || stem.length < 3) return undefined;
  return SURNAMES_BY_STEM.get(toKey(stem)) ?? applyRules(stem, STEM_RULES) ?? stem;
}

function convertNameWord(
  word: string,
  agreement: NameAgreement,
  isSurname: boolean,
): string | undefined {
  if (agreement === 'obliqueFeminine') {
    return applyRules(word, isSurname ? FEMININE_SURNAME_RULES : FEMININE_GIVEN_NAME_RULES);
  }
  if (agreement === 'unknown') return convertMasculineNoun(word, /(?:ovi|om|em)$/);
  const caseEnding = isSurname ? /(?:ovi|om|em|[ae])$/ : /(?:ovi|om|em|[ae]|(?<!o)u)$/;
  return convertMasculineNoun(word, caseEnding) ?? applyRules(word, A_STEM_RULES);
}

/** Returns the capitalized Slovak or Czech name `words` in the nominative. */
export function toNominativeName(words: string[], titleAgreement: NameAgreement): string[] {
  if (titleAgreement === 'nominative') return words;
  const isObliqueFeminine = words.some((word) => /ov(?:ej|ou|ú|é)$/.test(word));
  const agreement = isObliqueFeminine ? 'obliqueFeminine' : titleAgreement;
  const converted = words.map(
    (word, index) =>
      applyRules(word, ADJECTIVAL_RULES) ??
      convertNameWord(word, agreement, index === words.length - 1) ??
      word,
  );
  // The words of a name agree, so "Vilem Jeřábek" is in the nominative despite its first ending.
  const hasNominativeSurname = agreement === 'unknown' && converted.at(-1) === words.at(-1);
  return hasNominativeSurname ? words : converted;
}
