import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MilestoneBar } from '@/components/progress/MilestoneBar';
import { AppText, Row, Stack } from '@/components/ui';
import type { MilestoneChange } from '@/lib/db';
import { calculatePercentage } from '@shared/progress';
import { describeCountChange } from './describeCountChange';

export function MilestoneChangeBar({ change }: { change: MilestoneChange }): ReactNode {
  const { t } = useTranslation();
  const percentage = calculatePercentage(change.countAfter, change.targetCount);
  return (
    <Stack gap="sm">
      <Row gap="md">
        <Stack isFlexible>
          <AppText variant="label" numberOfLines={2}>
            {change.name}
          </AppText>
        </Stack>
        <AppText variant="small" color="textSecondary" isTabular>
          {describeCountChange(t, change)}
        </AppText>
      </Row>
      <MilestoneBar name={change.name} percentage={percentage} />
    </Stack>
  );
}
