import type { ReactNode } from 'react';
import { EmptyLogbook } from '@/components/logbook/EmptyLogbook';
import { LogbookBanners } from '@/components/logbook/LogbookBanners';
import { LogbookHeader } from '@/components/logbook/LogbookHeader';
import { SearchableEntries } from '@/components/logbook/SearchableEntries';
import { SpeedDial } from '@/components/logbook/SpeedDial';
import { EntryListSkeleton } from '@/components/logbook/EntryListSkeleton';
import { QueryView, Screen } from '@/components/ui';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useSyncStatus } from '@/hooks/useSession';
import { useToday } from '@/hooks/useToday';
import { getLogbookMetrics, listMilestones } from '@/lib/db';

export function LogbookScreen(): ReactNode {
  const today = useToday();
  const isDownloading = useSyncStatus((status) => !status.hasCompletedFirstSync);
  // Read before the metrics, so that the filter chips appear together.
  const { data: milestones = [] } = useDatabaseQuery(['milestones'], listMilestones);
  // `isDownloading` travels with the metrics, so that "No entries yet" cannot appear between the
  // end of the first sync and the read of its entries.
  const query = useDatabaseQuery(
    ['logbookMetrics', today, isDownloading],
    async (connection) => ({ ...(await getLogbookMetrics(connection, today)), isDownloading }),
    { keepsPreviousData: true },
  );
  const { entryCount = 0, currentStreak = 0 } = query.data ?? {};
  const isEmpty = entryCount === 0 && !query.data?.isDownloading;

  return (
    <Screen
      header={<LogbookHeader currentStreak={currentStreak} />}
      floatingAction={!isEmpty && !query.isError && <SpeedDial />}
      isScrollable={entryCount === 0 || query.isError}
      testID="screen-logbook"
    >
      <QueryView query={query}>
        {(metrics) => (
          <>
            {entryCount > 0 ? (
              <SearchableEntries metrics={metrics} milestones={milestones} />
            ) : (
              <LogbookBanners />
            )}
            {entryCount === 0 && (isEmpty ? <EmptyLogbook /> : <EntryListSkeleton />)}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
