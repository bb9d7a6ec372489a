import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessoryRow, AppText, Stack } from '@/components/ui';
import type { MilestoneChange } from '@/lib/db';
import { calculatePercentage } from '@shared/progress';
import { describeCountChange } from './describeCountChange';
import { MilestoneBar } from './MilestoneBar';

export function MilestoneChangeBar({ change }: { change: MilestoneChange }): ReactNode {
  const { t } = useTranslation();
  const percentage = calculatePercentage(change.countAfter, change.targetCount);
  return (
    <Stack gap="sm">
      <AccessoryRow
        accessory={
          <AppText variant="small" color="textSecondary" isTabular>
            {describeCountChange(t, change)}
          </AppText>
        }
      >
        <AppText variant="label" numberOfLines={2}>
          {change.name}
        </AppText>
      </AccessoryRow>
      <MilestoneBar name={change.name} percentage={percentage} />
    </Stack>
  );
}
