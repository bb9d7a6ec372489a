import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/hooks/useLocale';
import { isYearPeriod } from '@/lib/progress/periods';
import { ROLES } from '@shared/entry';
import type { EntryTotals } from '@shared/progress';

interface PeriodFormatters {
  /** "January 2027" or "2027" */
  formatPeriod: (period: string) => string;
  /** "22 entries · 18.5 h" */
  formatTotals: (totals: EntryTotals) => string;
  /** "Operator 12 · Assist 10" */
  formatRoleCounts: (totals: EntryTotals) => string;
}

export function usePeriodFormatters(): PeriodFormatters {
  const { t } = useTranslation();
  const { formatMonth, formatNumber, formatDuration } = useFormatters();
  return {
    formatPeriod: (period) => (isYearPeriod(period) ? period : formatMonth(period)),
    formatTotals({ entryCount, durationMin }) {
      const entries = t('common.entryCount', { count: entryCount });
      if (durationMin === 0) return entries;
      const hours = durationMin / 60;
      const duration = hours < 1 ? formatDuration(durationMin) : `${formatNumber(hours)} h`;
      return `${entries} · ${duration}`;
    },
    formatRoleCounts: ({ roleCounts }) =>
      ROLES.filter((role) => roleCounts[role] > 0)
        .map((role) => `${t(`common.roles.${role}`)}\u00A0${formatNumber(roleCounts[role])}`)
        .join(' · '),
  };
}
