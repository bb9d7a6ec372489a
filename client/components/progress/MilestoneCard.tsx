import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SyncMark } from '@/components/sync/SyncMark';
import { AccessoryRow, AppText, PressableCard, Row, Tag } from '@/components/ui';
import { useMilestoneStatus } from '@/hooks/progress/useMilestoneStatus';
import { useFormatters } from '@/hooks/useLocale';
import type { MilestoneProgress } from '@/lib/db';
import { MilestoneBar } from './MilestoneBar';

export function MilestoneCard({ milestone }: { milestone: MilestoneProgress }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber, formatPercentage } = useFormatters();
  const status = useMilestoneStatus(milestone);
  const { id, name, count, targetCount, percentage, syncState } = milestone;
  const typeName = t(`common.milestoneTypes.${milestone.type}`);
  const labelParts = [
    name,
    formatPercentage(percentage),
    t('progress.countOfTarget', { value: count, targetCount }),
    typeName,
    status.label,
    syncState !== 'synced' && t(`sync.marks.${syncState}`),
  ];
  return (
    <PressableCard
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('MilestoneDetail', { milestoneId: id })}
      style={styles.card}
      testID="card-milestone"
    >
      <AccessoryRow
        accessory={
          <Row gap="sm">
            <SyncMark syncState={syncState} />
            <AppText variant="heading" isTabular>
              {formatPercentage(percentage)}
            </AppText>
          </Row>
        }
      >
        <AppText variant="bodyStrong" numberOfLines={3}>
          {name}
        </AppText>
      </AccessoryRow>
      <MilestoneBar name={name} percentage={percentage} />
      <Row gap="xs" justify="space-between" canWrap>
        <AppText variant="small" color="textSecondary" isTabular>
          <AppText variant="smallStrong">{formatNumber(count)}</AppText>
          {` / ${formatNumber(targetCount)} · ${typeName}`}
        </AppText>
        <Tag label={status.label} color={status.color} />
      </Row>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 14 },
});
