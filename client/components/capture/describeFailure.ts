import type { TFunction } from 'i18next';
import type { Capture } from '@/lib/capture';

export function describeFailure(t: TFunction, { failureCode }: Capture): string {
  const hasOwnMessage = failureCode === 'expired' || failureCode === 'no_procedure_found';
  return t(`capture.failures.${hasOwnMessage ? failureCode : 'other'}`);
}
