import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyMilestones } from '@/components/progress/EmptyMilestones';
import { LevelButton } from '@/components/progress/LevelButton';
import { MilestoneList } from '@/components/progress/MilestoneList';
import { OverallCard } from '@/components/progress/OverallCard';
import { FrequentProcedures, RoleTotals, YearTotals } from '@/components/progress/Statistics';
import { TimelineCard } from '@/components/progress/TimelineCard';
import { SyncBanners } from '@/components/sync/SyncBanners';
import { QueryView, Screen, TabHeader } from '@/components/ui';
import { useCreateMilestone } from '@/hooks/milestone/useCreateMilestone';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useSyncStatus } from '@/hooks/useSession';
import { useToday } from '@/hooks/useToday';
import { getProgressOverview, type ProgressOverview } from '@/lib/db';

function ProgressSections({ overview }: { overview: ProgressOverview }): ReactNode {
  const createMilestone = useCreateMilestone();
  const isDownloading = useSyncStatus((status) => !status.hasCompletedFirstSync);
  const hasMilestones = overview.milestones.length > 0;
  return (
    <>
      {isDownloading && <SyncBanners />}
      {!isDownloading && !hasMilestones && <EmptyMilestones onCreate={createMilestone} />}
      {hasMilestones && <OverallCard overview={overview} />}
      <TimelineCard timeline={overview} />
      {hasMilestones && (
        <MilestoneList milestones={overview.milestones} onCreate={createMilestone} />
      )}
      {overview.totals.entryCount > 0 && (
        <>
          <RoleTotals totals={overview.totals} />
          <FrequentProcedures procedures={overview.frequentProcedures} />
          <YearTotals years={overview.years} />
        </>
      )}
    </>
  );
}

export function ProgressScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const query = useDatabaseQuery(
    ['progressOverview', today],
    (connection) => getProgressOverview(connection, today),
    { keepsPreviousData: true },
  );
  const levelButton = query.data && <LevelButton level={query.data.level} />;
  return (
    <Screen
      header={<TabHeader title={t('common.tabs.progress')} accessory={levelButton} />}
      testID="screen-progress"
    >
      <QueryView query={query}>{(overview) => <ProgressSections overview={overview} />}</QueryView>
    </Screen>
  );
}
