import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MilestoneEntries } from '@/components/progress/detail/MilestoneEntries';
import { MilestoneQueryView } from '@/components/progress/detail/MilestoneQueryView';
import { Screen, ScreenHeader, TextButton } from '@/components/ui';
import { useMilestoneDetail } from '@/hooks/progress/useMilestoneDetail';
import type { ScreenProps } from '@/navigation/routes';

export function MilestoneDetailScreen({
  route,
  navigation,
}: ScreenProps<'MilestoneDetail'>): ReactNode {
  const { t } = useTranslation();
  const { milestoneId } = route.params;
  const query = useMilestoneDetail(milestoneId);
  const hasMilestone = query.isSuccess && query.data !== null;
  const editButton = hasMilestone && (
    <TextButton
      label={t('common.edit')}
      onPress={() => navigation.navigate('MilestoneForm', { milestoneId })}
      testID="button-edit-milestone"
    />
  );
  return (
    <Screen
      header={<ScreenHeader title={t('progress.detail.title')} action={editButton} />}
      isScrollable={!hasMilestone}
      testID="screen-milestone-detail"
    >
      <MilestoneQueryView query={query}>
        {(milestone) => <MilestoneEntries milestone={milestone} />}
      </MilestoneQueryView>
    </Screen>
  );
}
