import { splitWords } from '@shared/text';

/** Slovak and Czech case endings, after a stem of at least three characters. */
const CASE_ENDING = /(?<=\p{L}{3})(?:ami|ach|ych|eho|emu|ymi|ovi|ou|om|em|ej|ym|im|[aeiouy])$/u;
const NEGATIONS = new Set(['no', 'not', 'without', 'bez', 'neni', 'nebol', 'nebyl']);
const NEGATION_SCOPE_WORD_COUNT = 3;
/** A wording may leave out a code, a list number or a filler between two of its words. */
const MAX_SKIPPED_WORD_COUNT = 2;

export interface TextWord {
  stem: string;
  /** The word closely follows a negation in its clause, as in "no signs of appendicitis". */
  isNegated: boolean;
}

function splitStems(text: string): string[] {
  return splitWords(text).map((word) => word.replace(CASE_ENDING, ''));
}

export function parseTextWords(text: string): TextWord[] {
  return text.split(/[.,;:\n]/).flatMap((clause) =>
    splitStems(clause).map((stem, index, stems) => ({
      stem,
      isNegated: stems
        .slice(Math.max(0, index - NEGATION_SCOPE_WORD_COUNT), index)
        .some((precedingStem) => NEGATIONS.has(precedingStem)),
    })),
  );
}

function continuesWith(words: TextWord[], startIndex: number, stems: string[]): boolean {
  let index = startIndex;
  return stems.every((stem) => {
    const nextWords = words.slice(index, index + MAX_SKIPPED_WORD_COUNT + 1);
    const offset = nextWords.findIndex((word) => word.stem === stem);
    index += offset + 1;
    return offset !== -1;
  });
}

/** Returns whether `words` contain `phrase`, in any inflection and not negated. */
export function containsPhrase(words: TextWord[], phrase: string): boolean {
  const [firstStem, ...otherStems] = splitStems(phrase);
  return words.some(
    ({ stem, isNegated }, index) =>
      stem === firstStem && !isNegated && continuesWith(words, index + 1, otherStems),
  );
}

/** Returns whether more than half of the shorter wording's words occur in the longer one. */
export function isSameWording(first: string, second: string): boolean {
  const firstStems = new Set(splitStems(first));
  const secondStems = new Set(splitStems(second));
  const commonCount = [...firstStems].filter((stem) => secondStems.has(stem)).length;
  return commonCount > Math.min(firstStems.size, secondStems.size) / 2;
}
