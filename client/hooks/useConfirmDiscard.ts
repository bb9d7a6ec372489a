import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { requestConfirmation, type DialogOptions } from '@/stores/dialogStore';

/**
 * Asks before the screen is left (by button, gesture or Android's back) while `hasChanges`.
 * Call the returned `allowLeaving` before navigating away after a save.
 */
export function useConfirmDiscard(
  hasChanges: boolean,
  onDiscard?: () => unknown,
  dialogOverrides?: Partial<DialogOptions>,
): { allowLeaving: () => void } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (!isLeavingAllowedRef.current) {
      const isConfirmed = await requestConfirmation({
        title: t('common.discardChanges.title'),
        message: t('common.discardChanges.message'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.discardChanges.keepEditing'),
        isDestructive: true,
        ...dialogOverrides,
      });
      if (!isConfirmed) return;
      await onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return {
    allowLeaving: () => {
      isLeavingAllowedRef.current = true;
    },
  };
}
