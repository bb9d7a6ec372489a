import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, SectionHeader } from '@/components/ui';
import type { ColorName } from '@/constants/theme';
import { useDeleteEntry } from '@/hooks/entry/useDeleteEntry';
import { useFormatters } from '@/hooks/useLocale';
import type { EntryDetail, SyncState } from '@/lib/db';
import { DetailRow } from './DetailRow';

const SYNC_STATE_COLORS: Record<SyncState, ColorName> = {
  synced: 'success',
  pending: 'text',
  conflict: 'warning',
  rejected: 'error',
};

export function EntryRecordInfo({ detail }: { detail: EntryDetail }): ReactNode {
  const { t } = useTranslation();
  const { formatTimestampDate, formatTime } = useFormatters();
  const { entry, syncState } = detail;
  const confirmDelete = useDeleteEntry(entry.id);
  return (
    <>
      <SectionHeader title={t('entry.detail.record')} />
      <ListGroup>
        <DetailRow
          label={t('entry.detail.source')}
          value={t(`entry.detail.sources.${entry.source}`)}
          testID="text-source"
        />
        <DetailRow
          label={t('entry.detail.added')}
          value={`${formatTimestampDate(entry.createdAt)}, ${formatTime(entry.createdAt)}`}
        />
        <DetailRow
          label={t('entry.detail.sync')}
          value={t(`entry.detail.syncStates.${syncState}`)}
          color={SYNC_STATE_COLORS[syncState]}
          testID="text-sync-state"
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={Trash}
          label={t('entry.detail.delete')}
          isDestructive
          accessory={false}
          onPress={confirmDelete}
          testID="button-delete-entry"
        />
      </ListGroup>
    </>
  );
}
