import type { TFunction } from 'i18next';
import type { Capture } from '@/lib/capture';
import type { DialogOptions } from '@/stores/dialogStore';
import type { CaptureKind } from '@shared/draft';

export function describeFailure(t: TFunction, { failureCode }: Capture): string {
  const hasOwnMessage = failureCode === 'expired' || failureCode === 'no_procedure_found';
  return t(`capture.failures.${hasOwnMessage ? failureCode : 'other'}`);
}

export function createDiscardDialog(t: TFunction, kind: CaptureKind): DialogOptions {
  return {
    title: t(`capture.${kind}.discardTitle`),
    message: t('capture.discard.message'),
    confirmLabel: t('common.discard'),
    cancelLabel: t('capture.discard.keep'),
    isDestructive: true,
  };
}
