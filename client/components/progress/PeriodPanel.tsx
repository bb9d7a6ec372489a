import { useNavigation } from '@react-navigation/native';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import List from 'lucide-react-native/icons/list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Divider, IconButton, Row, Stack, TextButton } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { usePeriodFormatters } from '@/hooks/progress/usePeriodFormatters';
import { isYearPeriod } from '@/lib/progress/periods';
import { ROLES } from '@shared/entry';
import type { TimelineBucket } from '@shared/progress';
import { RoleLegend } from './RoleLegend';

const STEPS = {
  previous: { icon: ChevronLeft, offset: -1 },
  next: { icon: ChevronRight, offset: 1 },
};

interface PeriodPanelProps {
  /** The selected one of `buckets`. */
  bucket: TimelineBucket;
  buckets: TimelineBucket[];
  onSelectPeriod: (period: string) => void;
  onShowMonths: (year: string) => void;
}

/** The numbers of the selected bar. Its arrows reach bars that are too thin to tap reliably. */
export function PeriodPanel({
  bucket,
  buckets,
  onSelectPeriod,
  onShowMonths,
}: PeriodPanelProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPeriod, formatTotals } = usePeriodFormatters();
  const { period, entryCount, roleCounts } = bucket;

  function renderStepButton(direction: keyof typeof STEPS): ReactNode {
    const { icon, offset } = STEPS[direction];
    const adjacentBucket = buckets[buckets.indexOf(bucket) + offset];
    return (
      <IconButton
        icon={icon}
        iconSize={20}
        isFilled
        label={t(`progress.timeline.${direction}`)}
        isDisabled={!adjacentBucket}
        onPress={() => adjacentBucket && onSelectPeriod(adjacentBucket.period)}
        testID={`button-${direction}-period`}
      />
    );
  }

  return (
    <Stack gap="sm" testID="panel-period">
      <Divider />
      <Row gap="xs">
        {renderStepButton('previous')}
        <Stack isFlexible accessible aria-live="polite">
          <AppText variant="bodyStrong" isCentered>
            {formatPeriod(period)}
          </AppText>
          <AppText variant="small" color="textSecondary" isCentered>
            {formatTotals(bucket)}
          </AppText>
        </Stack>
        {renderStepButton('next')}
      </Row>
      {entryCount > 0 && (
        <Stack>
          <RoleLegend
            roles={ROLES.filter((role) => roleCounts[role] > 0)}
            roleCounts={roleCounts}
          />
          <Row justify="space-evenly" canWrap style={styles.actions}>
            {isYearPeriod(period) && (
              <TextButton
                icon={ChartNoAxesColumn}
                label={t('progress.timeline.showMonths')}
                onPress={() => onShowMonths(period)}
                testID="button-show-months"
              />
            )}
            <TextButton
              icon={List}
              label={t('progress.timeline.showEntries')}
              onPress={() => navigation.navigate('PeriodEntries', { period })}
              testID="button-show-period-entries"
            />
          </Row>
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Offsets the height of the touch targets.
  actions: { columnGap: SPACING.md, marginBottom: -SPACING.md },
});
