import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/hooks/useLocale';
import type { BadgeProgress } from '@shared/progress';

/** Returns a badge's date or progress: `shortText` for the grid, `fullText` with its state. */
export function useBadgeStatus({ earnedAt, count, targetCount }: BadgeProgress): {
  shortText: string;
  fullText: string;
} {
  const { t } = useTranslation();
  const { formatTimestampDate } = useFormatters();
  if (earnedAt !== null) {
    const date = formatTimestampDate(earnedAt);
    return { shortText: date, fullText: t('achievements.earned', { date }) };
  }
  const lockedText = t('achievements.locked');
  if (targetCount === 1) return { shortText: lockedText, fullText: lockedText };
  const progressText = t('progress.countOfTarget', { value: count, targetCount });
  return { shortText: progressText, fullText: `${lockedText} · ${progressText}` };
}
