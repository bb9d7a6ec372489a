import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '@/components/ui';
import { translateValidationCode } from '@/lib/i18n/translateValidationCode';
import type { RecordConflict, RejectedRecord } from '@/lib/sync';
import { SYNC_MARKS } from './SyncMark';

/** Returns an entry's procedure, a milestone's name, or an empty string for a tombstone. */
function getRecordTitle(record: RecordConflict['current']): string {
  if ('procedure' in record) return record.procedure;
  return 'name' in record ? record.name : '';
}

interface SyncProblemListProps {
  conflicts: RecordConflict[];
  rejectedRecords: RejectedRecord[];
}

/** A conflict opens the choice of version; a rejected record opens its form. */
export function SyncProblemList({ conflicts, rejectedRecords }: SyncProblemListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openForm({ recordType, record }: RejectedRecord): void {
    if (recordType === 'entry') navigation.navigate('EntryForm', { entryId: record.id });
    else navigation.navigate('MilestoneForm', { milestoneId: record.id });
  }

  return (
    <ListGroup>
      {conflicts.map(({ id, current, other }) => (
        <ListRow
          key={id}
          icon={SYNC_MARKS.conflict.icon}
          iconColor={SYNC_MARKS.conflict.color}
          label={getRecordTitle(current) || getRecordTitle(other)}
          description={t('sync.marks.conflict')}
          onPress={() => navigation.navigate('Conflict', { conflictId: id })}
          testID="row-conflict"
        />
      ))}
      {rejectedRecords.map((rejected) => (
        <ListRow
          key={rejected.record.id}
          icon={SYNC_MARKS.rejected.icon}
          iconColor={SYNC_MARKS.rejected.color}
          label={getRecordTitle(rejected.record)}
          description={translateValidationCode(t, rejected.reason)}
          onPress={() => openForm(rejected)}
          testID="row-rejected"
        />
      ))}
    </ListGroup>
  );
}
