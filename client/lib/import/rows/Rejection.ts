import type { ZodError } from 'zod';
import { removeBirthNumbers } from '@shared/redaction';
import type { RejectionCode } from '../types';

const MAX_VALUE_LENGTH = 80;

const CODES_BY_VALIDATION_CODE: Record<string, RejectionCode> = {
  required: 'missing_procedure',
  too_long: 'too_long',
  invalid_date: 'invalid_date',
  date_in_future: 'date_in_future',
  date_too_early: 'date_too_early',
  invalid_duration: 'invalid_duration',
};

/** Why a row cannot be imported. A field reader returns it in place of a value. */
export class Rejection {
  readonly code: RejectionCode;
  readonly value: string;
  readonly needsAnswer: boolean;

  constructor(code: RejectionCode, value = '', { needsAnswer = false } = {}) {
    this.code = code;
    this.value = removeBirthNumbers(value).slice(0, MAX_VALUE_LENGTH);
    this.needsAnswer = needsAnswer;
  }
}

/** Describes the first issue of an entry that was parsed with `reportInput`. */
export function createValidationRejection({ issues: [issue] }: ZodError): Rejection {
  const code = CODES_BY_VALIDATION_CODE[issue?.message ?? ''] ?? 'invalid_entry';
  const isPrintable = typeof issue?.input === 'string' || typeof issue?.input === 'number';
  return new Rejection(code, isPrintable ? String(issue.input) : '');
}
