import type { TFunction } from 'i18next';
import { VALIDATION_CODES } from '@shared/validation';

/** Translates `message` when it is a ValidationCode, and returns any other text unchanged. */
export function translateValidationCode(t: TFunction, message: string): string {
  const code = VALIDATION_CODES.find((candidate) => candidate === message);
  return code ? t(`common.validation.${code}`) : message;
}
