import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, PressableCard, Row, SectionHeader, Stack } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useBadgeStatus } from '@/hooks/progress/useBadgeStatus';
import { useIsCompact } from '@/hooks/useIsCompact';
import { getBadgeKey, type BadgeProgress } from '@shared/progress';
import { BadgeHexagon } from './BadgeHexagon';
import { BadgeSheet } from './BadgeSheet';
import { describeBadge } from './describeBadge';

function BadgeTile({ badge, onPress }: { badge: BadgeProgress; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { icon, name } = describeBadge(t, badge);
  const { shortText, fullText } = useBadgeStatus(badge);
  const isEarned = badge.earnedAt !== null;
  return (
    <PressableCard
      label={`${name}, ${fullText}`}
      onPress={onPress}
      style={styles.tile}
      testID={isEarned ? 'badge-earned' : 'badge-locked'}
    >
      <BadgeHexagon icon={icon} isEarned={isEarned} />
      <Stack style={styles.text}>
        <AppText variant="captionStrong" isCentered numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption" color="textSecondary" isCentered>
          {shortText}
        </AppText>
      </Stack>
    </PressableCard>
  );
}

export function BadgeGrid({ badges }: { badges: BadgeProgress[] }): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const [openKey, setOpenKey] = useState<string | null>(null);
  const openBadge = badges.find((badge) => getBadgeKey(badge) === openKey);
  const earnedCount = badges.filter(({ earnedAt }) => earnedAt !== null).length;
  return (
    <>
      <SectionHeader
        title={t('achievements.badgesTitle', { earnedCount, totalCount: badges.length })}
      />
      <Row align="stretch" canWrap style={styles.grid}>
        {badges.map((badge) => (
          <View key={getBadgeKey(badge)} style={[styles.cell, isCompact && styles.wideCell]}>
            <BadgeTile badge={badge} onPress={() => setOpenKey(getBadgeKey(badge))} />
          </View>
        ))}
      </Row>
      {openBadge && <BadgeSheet badge={openBadge} onClose={() => setOpenKey(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -SPACING.xs },
  cell: { width: '33.3%', padding: SPACING.xs },
  wideCell: { width: '50%' },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  text: { alignSelf: 'stretch', gap: 2 },
});
