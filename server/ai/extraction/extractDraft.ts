import { getUnambiguousDate, parseDate, type LocalDate } from '@shared/date';
import type { CaptureKind, StructuredDraft } from '@shared/draft';
import { TEXT_LIMITS } from '@shared/entry';
import type { Locale } from '@shared/profile';
import { normalizeText } from '@shared/text';

export interface ExtractionInput {
  /** The output of `redactPatientIdentifiers`. */
  text: string;
  kind: CaptureKind;
  locale: Locale;
  referenceDate: LocalDate;
}

const LABELS = [
  ['date', /^(datum|date)( operac\w+| vykonu| of surgery)?$/],
  ['procedure', /^(operacn. )?(vykon|operacia|operace|procedure|operation)$/],
  ['diagnosis', /diagnoza|diagnosis|^dg/],
  ['operator', /^(operater|operoval|surgeon)$/],
] as const;

export function extractDraft({ text, referenceDate }: ExtractionInput): StructuredDraft {
  const draft: StructuredDraft = { confidence: {} };
  for (const line of text.split('\n')) {
    const [label = '', content = ''] = line.split(':');
    const field = LABELS.find(([, pattern]) => pattern.test(normalizeText(label)))?.[0];
    const date = parseDate(content);
    const value = field === 'date' ? date && getUnambiguousDate(date) : content.trim();
    if (!field || !value || value.includes('[')) continue;
    if (field === 'date' && value > referenceDate) continue;
    draft[field] = value.slice(0, TEXT_LIMITS.name);
    draft.confidence[field] = 0.9;
  }
  return draft;
}
