import type { DraftValues } from '@shared/draft';
import { TEXT_LIMITS, createEntryDateSchema, durationSchema } from '@shared/entry';
import { capitalizeText } from '@shared/text';
import type { ExtractionInput } from '../extraction';
import type { ModelValues } from './prompt';
import { findStatedDates, findStatedDurations } from './statedValues';
import { findPhraseIndexes, parseTextWords, splitStems, type TextWord } from './wording';

const LIST_SEPARATOR = /[,;+] /;
/** Excludes the brackets of a redaction placeholder, markup and control characters. */
const PLAIN_WORDING = /^[\p{L}\p{N}][\p{L}\p{N} .,;:+()/%°&'’–-]*$/u;

const OPERATOR_CUE =
  /^(?:operat[eo]r|operoval|operujic|operat(?:ed|ing)$|surgeon|perform|provedl|vykonal|robil|delal|asistoval|assisted)/;
const ASSISTANT_CUE = /^ass?ist/;
/** How far from a name its label or verb may stand, a table heading in the row above included. */
const CUE_DISTANCE_WORD_COUNT = 8;

function isStatedWording(wording: string, maxLength: number, words: TextWord[]): boolean {
  return (
    wording.length <= maxLength &&
    PLAIN_WORDING.test(wording) &&
    /\p{L}{2}/u.test(wording) &&
    wording.split(LIST_SEPARATOR).every((item) => findPhraseIndexes(words, item).length > 0)
  );
}

/** The cue keeps out a name that stands elsewhere, such as a patient's that redaction missed. */
function isStatedStaffName(name: string, cue: RegExp, words: TextWord[]): boolean {
  return (
    isStatedWording(name, TEXT_LIMITS.name, words) &&
    !splitStems(name).some((stem) => cue.test(stem)) &&
    findPhraseIndexes(words, name).some((index) =>
      words
        .slice(Math.max(0, index - CUE_DISTANCE_WORD_COUNT), index + CUE_DISTANCE_WORD_COUNT)
        .some(({ stem }) => cue.test(stem)),
    )
  );
}

/** Returns those of the model's `values` that `input.text` states and a draft may hold. */
export function selectSupportedValues(
  values: ModelValues,
  { text, referenceDate }: ExtractionInput,
): Partial<DraftValues> {
  const { date, operator, assistants = [], durationMin } = values;
  const words = parseTextWords(text);
  const supportedValues: Partial<DraftValues> = {};

  for (const field of ['procedure', 'diagnosis'] as const) {
    const wording = values[field]?.trim();
    if (wording && isStatedWording(wording, TEXT_LIMITS[field], words)) {
      supportedValues[field] = capitalizeText(wording);
    }
  }
  if (operator && isStatedStaffName(operator, OPERATOR_CUE, words)) {
    supportedValues.operator = operator;
  }
  // All or none: dropping one name would promote the next to first assistant.
  if (
    assistants.length > 0 &&
    assistants.every((name) => isStatedStaffName(name, ASSISTANT_CUE, words))
  ) {
    supportedValues.assistants = assistants;
  }
  if (date && findStatedDates(text).includes(date)) {
    supportedValues.date = createEntryDateSchema(() => referenceDate).safeParse(date).data;
  }
  if (durationMin && findStatedDurations(text).includes(durationMin)) {
    supportedValues.durationMin = durationSchema.safeParse(durationMin).data;
  }
  return supportedValues;
}
