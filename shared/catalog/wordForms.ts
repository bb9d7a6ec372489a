import { capitalizeText } from '@shared/text';

const AMERICAN_SPELLINGS: Record<string, string> = {
  anaesth: 'anesth',
  caec: 'cec',
  caesar: 'cesar',
  gynaec: 'gynec',
  haem: 'hem',
  isation: 'ization',
  labour: 'labor',
  naevus: 'nevus',
  oesoph: 'esoph',
  tumour: 'tumor',
};
const BRITISH_SPELLING = new RegExp(Object.keys(AMERICAN_SPELLINGS).join('|'), 'gi');

const INFLECTIONAL_ENDING = /(?:iou|ies|iae|i[aeiuí]|ou|[aeiouyáéíúýěů]|is|s)$/i;
const MIN_STEM_LENGTH = 4;

/** Endings of the noun classes that procedure names belong to; the first matching row applies. */
const DECLENSIONS = [
  { pattern: /ctomia$/, endings: ['ctomia'] },
  { pattern: /i[ae]$/, endings: ['ia', 'ie', 'ii', 'iu'] },
  { pattern: /a$/, endings: ['a', 'y', 'e', 'u', 'ou'] },
  { pattern: /y$/, endings: ['y', 'ies', 'ia'] },
];

const MAX_ABBREVIATION_LENGTH = 6;
const MAX_LOWERCASE_ABBREVIATION_LENGTH = 3;

export function toAmericanSpelling(name: string): string {
  const respelled = name.replace(
    BRITISH_SPELLING,
    (match) => AMERICAN_SPELLINGS[match.toLowerCase()] ?? match,
  );
  return capitalizeText(respelled);
}

/** Returns `word` without its Slovak, Czech, English or Latin ending, unless too little remains. */
export function removeEnding(word: string): string {
  const stem = word.replace(INFLECTIONAL_ENDING, '');
  return stem.length >= MIN_STEM_LENGTH ? stem : word;
}

/** Returns `name` with each ending that its last word can take. */
export function listInflectedForms(name: string): string[] {
  const declension = DECLENSIONS.find(({ pattern }) => pattern.test(name));
  return declension?.endings.map((ending) => name.replace(declension.pattern, ending)) ?? [name];
}

/** Returns whether `word` is short and has several capitals (`LCHE`, `dPCI`), or is very short. */
export function hasAbbreviationShape(word: string): boolean {
  const length = word.match(/[\p{L}\p{N}]/gu)?.length ?? 0;
  const capitalCount = word.match(/\p{Lu}/gu)?.length ?? 0;
  const maxLength = capitalCount >= 2 ? MAX_ABBREVIATION_LENGTH : MAX_LOWERCASE_ABBREVIATION_LENGTH;
  return length > 0 && length <= maxLength;
}
