import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, StatusView } from '@/components/ui';

export function EmptyMilestones({ onCreate }: { onCreate: () => unknown }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <StatusView
        icon={Target}
        title={t('progress.empty.title')}
        message={t('progress.empty.message')}
        testID="state-empty-milestones"
      >
        <Button
          icon={Plus}
          label={t('progress.empty.action')}
          onPress={onCreate}
          testID="button-new-milestone"
        />
      </StatusView>
    </Card>
  );
}
