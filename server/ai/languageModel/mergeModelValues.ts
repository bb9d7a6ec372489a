import {
  DRAFT_FIELDS,
  MIN_CONFIDENCE,
  isSuccessfulDraft,
  type DraftField,
  type DraftValues,
  type StructuredDraft,
} from '@shared/draft';
import { isSameWording } from './wording';

type FieldValue = DraftValues[DraftField];

const MODEL_ONLY_CONFIDENCE = 0.7;
/** Empties a value with weak evidence, and leaves one that stood under an exact label. */
const DISAGREEMENT_PENALTY = 0.2;

function isSameValue(field: DraftField, first: FieldValue, second: FieldValue): boolean {
  if (field === 'date' || field === 'durationMin') return first === second;
  return isSameWording(String(first), String(second));
}

function repeatsWording(value: FieldValue, otherValues: (string | undefined)[]): boolean {
  return otherValues.some((other) => other !== undefined && isSameWording(String(value), other));
}

/** Returns whether `value` may fill `field`, which is empty in `draft`. */
function canFillField(draft: StructuredDraft, field: DraftField, value: FieldValue): boolean {
  switch (field) {
    case 'procedure':
    case 'diagnosis':
      return !repeatsWording(value, [draft.procedure, draft.diagnosis]);
    case 'operator':
      return draft.role !== 'operator' && !repeatsWording(value, draft.assistants ?? []);
    case 'assistants':
      return !repeatsWording(value, [draft.operator]);
    default:
      return true;
  }
}

function setField(
  draft: StructuredDraft,
  field: DraftField,
  value: FieldValue,
  exactConfidence: number,
): StructuredDraft {
  const confidence = Math.round(exactConfidence * 100) / 100;
  const result = {
    ...draft,
    [field]: value,
    confidence: { ...draft.confidence, [field]: confidence },
  };
  if (confidence < MIN_CONFIDENCE) delete result[field];
  return result;
}

function mergeField(
  draft: StructuredDraft,
  field: DraftField,
  modelValue: FieldValue | undefined,
): StructuredDraft {
  if (modelValue === undefined) return draft;
  const builtInValue = draft[field];
  if (builtInValue === undefined) {
    return canFillField(draft, field, modelValue)
      ? setField(draft, field, modelValue, MODEL_ONLY_CONFIDENCE)
      : draft;
  }
  const confidence = draft.confidence[field] ?? MIN_CONFIDENCE;
  if (isSameValue(field, builtInValue, modelValue)) {
    return setField(draft, field, builtInValue, (1 + confidence) / 2);
  }
  const loweredDraft = setField(draft, field, builtInValue, confidence - DISAGREEMENT_PENALTY);
  // The app deletes a capture whose draft is unsuccessful, which a disagreement does not justify.
  return isSuccessfulDraft(loweredDraft)
    ? loweredDraft
    : setField(draft, field, builtInValue, MIN_CONFIDENCE);
}

/**
 * `modelValues` fill the empty fields of `builtInDraft`, and raise or lower the confidence of the
 * filled ones. They never replace a value.
 */
export function mergeModelValues(
  builtInDraft: StructuredDraft,
  modelValues: Partial<DraftValues>,
): StructuredDraft {
  return DRAFT_FIELDS.reduce(
    (draft, field) => mergeField(draft, field, modelValues[field]),
    builtInDraft,
  );
}
