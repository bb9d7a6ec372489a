import type { LocalDate } from '@shared/date';
import type { CaptureKind } from '@shared/draft';
import type { Locale } from '@shared/profile';
import type { Span } from './span';
import type { Token } from './token';

export interface ExtractionInput {
  /** The output of `redactPatientIdentifiers`. */
  text: string;
  kind: CaptureKind;
  /** The app's language, used only when the language of `text` cannot be detected. */
  locale: Locale;
  referenceDate: LocalDate;
}

export interface NormalizedText {
  tokens: Token[];
  kind: CaptureKind;
  language: Locale;
  referenceDate: LocalDate;
}

export type MentionKind = 'date' | 'time' | 'duration' | 'label' | 'person' | 'phrase';

/** The token indexes that are already a part of a mention. */
export type ReservedIndexes = Map<number, MentionKind>;

/** A possible value of a draft field, with the tokens that state it. */
export interface Candidate<Value> extends Span {
  value: Value;
  /** The strength of the evidence that these tokens state the field, from 0 to 1. */
  score: number;
  /** The value is ambiguous or implausible. If the candidate ranks first, the field stays empty. */
  isUnreliable?: boolean;
}
