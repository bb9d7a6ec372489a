import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/hooks/useSession';
import type { Capture } from '@/lib/capture';
import { requestConfirmation, type DialogOptions } from '@/stores/dialogStore';
import type { CaptureKind } from '@shared/draft';

export function createDiscardDialog(t: TFunction, kind: CaptureKind): DialogOptions {
  return {
    title: t(`capture.${kind}.discardTitle`),
    message: t('capture.discard.message'),
    confirmLabel: t('common.discard'),
    cancelLabel: t('capture.discard.keep'),
    isDestructive: true,
  };
}

/** Returns a function that asks, then discards a capture. It resolves to false when kept. */
export function useDiscardCapture(): (capture: Pick<Capture, 'id' | 'kind'>) => Promise<boolean> {
  const { t } = useTranslation();
  const { captureQueue } = useSession();
  return async ({ id, kind }) => {
    const isConfirmed = await requestConfirmation(createDiscardDialog(t, kind));
    if (isConfirmed) await captureQueue.discardCapture(id);
    return isConfirmed;
  };
}
