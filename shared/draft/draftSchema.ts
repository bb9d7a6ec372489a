import { z } from 'zod';
import { TEXT_LIMITS, durationSchema, roleSchema } from '@shared/entry';
import { localDateSchema } from '@shared/validation';

export type CaptureKind = 'scan' | 'voice';

/** A field below this confidence is omitted from a draft; its number stays in `confidence`. */
export const MIN_CONFIDENCE = 0.6;

const draftValuesSchema = z.object({
  date: localDateSchema,
  procedure: z.string().max(TEXT_LIMITS.procedure),
  diagnosis: z.string().max(TEXT_LIMITS.diagnosis),
  operator: z.string().max(TEXT_LIMITS.name),
  /** In the order of the report: the first is the first assistant. */
  assistants: z.array(z.string().max(TEXT_LIMITS.name)),
  durationMin: durationSchema,
  role: roleSchema,
});
export type DraftValues = z.infer<typeof draftValuesSchema>;
export type DraftField = keyof DraftValues;
export const DRAFT_FIELDS: DraftField[] = draftValuesSchema.keyof().options;

export const structuredDraftSchema = draftValuesSchema
  .partial()
  .extend({ confidence: z.record(z.string(), z.number().min(0).max(1)) });
export type StructuredDraft = z.infer<typeof structuredDraftSchema>;

/** Only a successful draft is returned to the app and counted as usage. */
export function isSuccessfulDraft(draft: StructuredDraft): boolean {
  return draft.procedure !== undefined || draft.diagnosis !== undefined;
}
