import { listProcedures } from '@shared/catalog';
import { removeEnding } from '@shared/catalog/wordForms';
import { createLazyGetter } from '@shared/lazy';
import { normalizeText, splitWords } from '@shared/text';

const DATE =
  /\b(\d{1,4}([./-]) *\d\d?\2 *\d\d|\d\d?\.? +\p{L}{3,} +20\d\d|\p{L}{3,} \d\d?, 20\d\d)/u;
const LABELLED_PROCEDURE = /(vykon|zakrok|operacia|operace|operation|procedure): ?[a-z]{3}/;
const SENTENCE = /( \p{Ll}+,?){2} \p{Ll}{3,}\./u;
const TITLED_NAME = /\b(MUDr|MDDr|Dr|Mr|Mrs|Ms|Miss|Prof)\b\.? *\p{Lu}|\p{Ll}, (MD|DO)\b/u;

/** Nouns of the catalog that also occur in headings and labels. */
const GENERIC_NOUN = /^(opera|procedur|surger|vykon|an(a?est))/;
const MIN_STEM_LENGTH = 4;

/** The head noun ends an English name. In Slovak and Czech, it or its adjective comes first. */
const getProcedureStems = createLazyGetter(
  () =>
    new Set(
      listProcedures()
        .flatMap(({ names, abbreviations }) => [
          ...[names.en, ...abbreviations].flatMap((name) => splitWords(name).slice(-1)),
          ...[names.sk, names.cs].flatMap((name) => splitWords(name).slice(0, 1)),
        ])
        .filter((word) => word.length >= MIN_STEM_LENGTH && !GENERIC_NOUN.test(word))
        .map(removeEnding),
    ),
);

export function hasProcedure(text: string): boolean {
  return (
    text.split('\n').some((row) => LABELLED_PROCEDURE.test(normalizeText(row))) ||
    splitWords(text).some((word) => getProcedureStems().has(removeEnding(word)))
  );
}

export function hasDate(text: string): boolean {
  return DATE.test(text);
}

export function hasSentence(text: string): boolean {
  return SENTENCE.test(text);
}

export function hasDoctorName(text: string): boolean {
  return TITLED_NAME.test(text);
}
