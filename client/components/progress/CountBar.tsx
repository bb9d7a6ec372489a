import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, ProgressBar, Row, Stack } from '@/components/ui';
import type { ColorName } from '@/constants/theme';
import { useFormatters } from '@/hooks/useLocale';
import { calculatePercentage } from '@shared/progress';

interface CountBarProps {
  label: string;
  count: number;
  /** The count of a full bar. */
  maxCount: number;
  color?: ColorName;
  showsPercentage?: boolean;
}

/** One row of a horizontal bar chart. */
export function CountBar({
  label,
  count,
  maxCount,
  color,
  showsPercentage,
}: CountBarProps): ReactNode {
  const { formatNumber, formatPercentage } = useFormatters();
  const percentage = calculatePercentage(count, maxCount);
  return (
    <Stack gap="xs" accessible>
      <Row gap="md" align="flex-end">
        <Stack isFlexible>
          <AppText variant="label" numberOfLines={2}>
            {label}
          </AppText>
        </Stack>
        <AppText variant="small" color="textSecondary" isTabular>
          <AppText variant="smallStrong">{formatNumber(count)}</AppText>
          {showsPercentage && ` · ${formatPercentage(percentage)}`}
        </AppText>
      </Row>
      <View aria-hidden>
        <ProgressBar label={label} percentage={percentage} color={color} />
      </View>
    </Stack>
  );
}
