import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, ProgressBar, Row, Stack } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useColors';
import type { LevelProgress } from '@shared/progress';

export function LevelCard({ progress }: { progress: LevelProgress }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { level, xp, xpToNextLevel, levelFraction } = progress;
  const levelName = t('achievements.level', { level });
  return (
    <Card style={styles.card} testID="card-level">
      <Row gap="lg">
        <Stack aria-hidden align="center" justify="center" style={styles.ring}>
          <AppText variant="title" isTabular allowFontScaling={false}>
            {level}
          </AppText>
        </Stack>
        <Stack isFlexible>
          <AppText variant="heading">{levelName}</AppText>
          <AppText variant="small" color="textSecondary" testID="text-xp">
            {t('achievements.xpSummary', { xp, remainingXp: xpToNextLevel, nextLevel: level + 1 })}
          </AppText>
        </Stack>
      </Row>
      <ProgressBar label={levelName} percentage={levelFraction * 100} color="warning" />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.md },
  ring: {
    width: 60,
    height: 60,
    borderRadius: RADIUS.full,
    borderWidth: 3,
    borderColor: colors.warning,
  },
}));
