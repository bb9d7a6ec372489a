import { DRAFT_FIELDS, structuredDraftSchema, type DraftValues } from '@shared/draft';
import { capitalizeText } from '@shared/text';
import { findCandidates, type ExtractionInput } from '../extraction';
import type { Candidate } from '../extraction/types';
import type { ModelValues } from './prompt';
import { containsPhrase, isSameWording, parseTextWords, type TextWord } from './wording';

const LIST_SEPARATOR = /[,;+] /;
/** Excludes the brackets of a redaction placeholder, markup and control characters. */
const PLAIN_WORDING = /^[\p{L}\p{N}][\p{L}\p{N} .,;+()/%°&'’–-]*$/u;
const DOCTOR_TITLE = /\b(?:mu|md)?dr\b/i;

function isStatedWording(wording: string, words: TextWord[]): boolean {
  return (
    PLAIN_WORDING.test(wording) &&
    /\p{L}{2}/u.test(wording) &&
    wording.split(LIST_SEPARATOR).every((item) => containsPhrase(words, item))
  );
}

/** The extractor need not know the term, but can rule it out as planned, past or denied. */
function selectClinicalTerm(
  term: string | null | undefined,
  words: TextWord[],
  candidates: Candidate<string>[] = [],
): string | undefined {
  if (!term || !isStatedWording(term, words)) return undefined;
  const mentions = candidates.filter(({ value }) => isSameWording(value, term));
  const isRuledOut = mentions.length > 0 && mentions.every(({ score }) => score === 0);
  return isRuledOut ? undefined : capitalizeText(term.trim());
}

/** A duty or a title is required, so that a patient's name that redaction missed stays out. */
function isStaffName(name: string, words: TextWord[], people: Candidate<string>[]): boolean {
  return (
    isStatedWording(name, words) &&
    people.some(
      ({ value, score }) =>
        (score > 0 || DOCTOR_TITLE.test(value)) && containsPhrase(parseTextWords(value), name),
    )
  );
}

function selectCandidateValue<Value>(
  proposedValue: Value | null | undefined,
  candidates: Candidate<Value>[] = [],
): Value | undefined {
  return candidates.find(
    ({ value, score, isUnreliable }) => value === proposedValue && score > 0 && !isUnreliable,
  )?.value;
}

/** Returns those of the model's `values` that `input.text` states and a draft may hold. */
export function selectSupportedValues(
  values: ModelValues,
  input: ExtractionInput,
): Partial<DraftValues> {
  const { operator, assistants = [] } = values;
  const words = parseTextWords(input.text);
  const candidates = findCandidates(input);
  const people = candidates.operator ?? [];
  const possibleAssistants = (candidates.assistants ?? [])
    .flatMap((candidate) => candidate.value.map((value) => ({ ...candidate, value })))
    .concat(people);
  // All or none: dropping one name would promote the next to first assistant.
  const hasAssistants =
    assistants.length > 0 &&
    assistants.every((name) => isStaffName(name, words, possibleAssistants));

  const supportedValues: Partial<DraftValues> = {
    procedure: selectClinicalTerm(values.procedure, words, candidates.procedure),
    diagnosis: selectClinicalTerm(values.diagnosis, words, candidates.diagnosis),
    operator: operator && isStaffName(operator, words, people) ? operator : undefined,
    assistants: hasAssistants ? [...new Set(assistants)] : undefined,
    date: selectCandidateValue(values.date, candidates.date),
    durationMin: selectCandidateValue(values.durationMin, candidates.durationMin),
  };
  for (const field of DRAFT_FIELDS) {
    const { success } = structuredDraftSchema.shape[field].safeParse(supportedValues[field]);
    if (!success) delete supportedValues[field];
  }
  return supportedValues;
}
