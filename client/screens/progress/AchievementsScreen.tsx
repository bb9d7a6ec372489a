import Star from 'lucide-react-native/icons/star';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BadgeGrid } from '@/components/achievements/BadgeGrid';
import { LevelCard } from '@/components/achievements/LevelCard';
import { MetricTiles } from '@/components/progress/MetricTiles';
import { Note, QueryView, Screen, ScreenHeader } from '@/components/ui';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useToday } from '@/hooks/useToday';
import { getAchievements } from '@/lib/db';
import { XP_REWARDS } from '@shared/progress';

const STREAK_METRICS = [
  { name: 'currentStreak', icon: Zap, testID: 'metric-current-streak' },
  { name: 'bestStreak', icon: Star, testID: 'metric-best-streak' },
] as const;

export function AchievementsScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const query = useDatabaseQuery(['achievements', today], (connection) =>
    getAchievements(connection, today),
  );
  return (
    <Screen header={<ScreenHeader title={t('achievements.title')} />} testID="screen-achievements">
      <QueryView query={query}>
        {(achievements) => (
          <>
            <LevelCard progress={achievements} />
            <MetricTiles
              color="warning"
              metrics={STREAK_METRICS.map(({ name, ...metric }) => ({
                ...metric,
                value: t('common.dayCount', { count: achievements[name] }),
                label: t(`achievements.${name}`),
              }))}
            />
            <BadgeGrid badges={achievements.badges} />
            <Note text={t('achievements.xpRules', XP_REWARDS)} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
