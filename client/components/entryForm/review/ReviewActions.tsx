import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createDiscardDialog } from '@/components/capture/captureMessages';
import { ListGroup, ListRow } from '@/components/ui';
import { useAllowance } from '@/hooks/billing/useAllowance';
import { requestConfirmation } from '@/stores/dialogStore';
import { FREE_LIMITS, USAGE_KEY_BY_KIND } from '@shared/billing';
import type { CaptureKind } from '@shared/draft';

interface ReviewActionsProps {
  kind: CaptureKind;
  onDiscard: () => Promise<void>;
}

export function ReviewActions({ kind, onDiscard }: ReviewActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: allowance } = useAllowance();
  const limitName = USAGE_KEY_BY_KIND[kind];

  async function confirmDiscard(): Promise<void> {
    if (!(await requestConfirmation(createDiscardDialog(t, kind)))) return;
    await onDiscard();
    navigation.goBack();
  }

  return (
    <ListGroup testID={`actions-${kind}-draft`}>
      {allowance?.isPremium === false && (
        <ListRow
          icon={Sparkles}
          label={t('capture.seePremium')}
          description={t(`capture.${kind}.remaining`, {
            remaining: allowance[limitName].remainingCount,
            limit: FREE_LIMITS[limitName],
          })}
          onPress={() => navigation.navigate('Paywall', { reason: 'upgrade' })}
          testID="button-review-premium"
        />
      )}
      <ListRow
        icon={Trash}
        label={t('entry.review.discard')}
        isDestructive
        accessory={false}
        onPress={confirmDiscard}
        testID="button-discard-draft"
      />
    </ListGroup>
  );
}
