import type { TFunction } from 'i18next';
import { hasApiErrorCode } from '@/lib/api';

const DESCRIBED_CODES = ['offline', 'timeout', 'rate_limited'] as const;

/** Returns what to tell the user about a failed API request. */
export function describeRequestError(t: TFunction, error: unknown): string {
  const code = DESCRIBED_CODES.find((candidate) => hasApiErrorCode(error, candidate));
  return t(`common.requestErrors.${code ?? 'other'}`);
}
