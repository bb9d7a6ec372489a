import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createDiscardDialog } from '@/components/capture/captureMessages';
import { ListGroup, ListRow } from '@/components/ui';
import { requestConfirmation } from '@/stores/dialogStore';
import type { CaptureKind } from '@shared/draft';

interface ReviewActionsProps {
  kind: CaptureKind;
  onDiscard: () => Promise<void>;
}

export function ReviewActions({ kind, onDiscard }: ReviewActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  async function confirmDiscard(): Promise<void> {
    if (!(await requestConfirmation(createDiscardDialog(t, kind)))) return;
    await onDiscard();
    navigation.goBack();
  }

  return (
    <ListGroup>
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
