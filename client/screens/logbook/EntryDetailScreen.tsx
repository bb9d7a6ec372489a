import CopyPlus from 'lucide-react-native/icons/copy-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UnavailableEntryScreen } from '@/components/entry/UnavailableEntryScreen';
import { EntryMilestones } from '@/components/entryDetail/EntryMilestones';
import { EntryRecordInfo } from '@/components/entryDetail/EntryRecordInfo';
import { EntrySummary } from '@/components/entryDetail/EntrySummary';
import { SyncProblemBanner } from '@/components/entryDetail/SyncProblemBanner';
import { Button, Screen, ScreenHeader, TextButton } from '@/components/ui';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { getEntryDetail } from '@/lib/db';
import type { ScreenProps } from '@/navigation/routes';

const TEST_ID = 'screen-entry-detail';

export function EntryDetailScreen({ navigation, route }: ScreenProps<'EntryDetail'>): ReactNode {
  const { t } = useTranslation();
  const { entryId } = route.params;
  const query = useDatabaseQuery(['entryDetail', entryId], (connection) =>
    getEntryDetail(connection, entryId),
  );
  const detail = query.isError ? null : query.data;
  const editButton = detail && (
    <TextButton
      label={t('common.edit')}
      onPress={() => navigation.navigate('EntryForm', { entryId })}
      testID="button-edit-entry"
    />
  );
  const header = <ScreenHeader title={t('entry.detail.title')} action={editButton} />;

  if (!detail) {
    return (
      <UnavailableEntryScreen query={query} header={header} section="detail" testID={TEST_ID} />
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <Button
          icon={CopyPlus}
          label={t('entry.detail.logAgain')}
          onPress={() => navigation.navigate('EntryForm', { copiedEntryId: entryId })}
          testID="button-log-again"
        />
      }
      testID={TEST_ID}
    >
      <SyncProblemBanner detail={detail} />
      <EntrySummary entry={detail.entry} />
      <EntryMilestones milestones={detail.milestones} />
      <EntryRecordInfo detail={detail} />
    </Screen>
  );
}
