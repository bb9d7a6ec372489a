import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressRing } from '@/components/charts/ProgressRing';
import { AppText, Card, Row, Stack, Tag } from '@/components/ui';
import type { ProgressOverview } from '@/lib/db';

export function OverallCard({ overview }: { overview: ProgressOverview }): ReactNode {
  const { t } = useTranslation();
  const { count, targetCount, percentage, completedMilestoneCount, milestoneCount } =
    overview.overall;
  const urgentCount = overview.milestones.filter(
    ({ status }) => status === 'overdue' || status === 'behind',
  ).length;
  return (
    <Card testID="card-overall">
      <Row gap="lg">
        <ProgressRing label={t('progress.overall.label')} percentage={percentage} />
        <Stack isFlexible gap="xs" align="flex-start">
          <AppText variant="heading">
            {t('progress.overall.required', { value: count, targetCount })}
          </AppText>
          <AppText variant="small" color="textSecondary">
            {t('progress.overall.completed', { completedMilestoneCount, count: milestoneCount })}
          </AppText>
          {urgentCount > 0 && (
            <Tag color="warning" label={t('progress.overall.urgent', { count: urgentCount })} />
          )}
        </Stack>
      </Row>
    </Card>
  );
}
