import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import type { ColorName } from '@/constants/theme';
import { useFormatters } from '@/hooks/useLocale';
import type { MilestoneProgress } from '@/lib/db';
import { toYearMonth } from '@shared/date';
import type { MilestoneStatus } from '@shared/progress';

export interface StatusDescription {
  icon: LucideIcon;
  color: ColorName;
  label: string;
}

const STATUS_STYLES: Record<MilestoneStatus, Omit<StatusDescription, 'label'>> = {
  overdue: { icon: CalendarX, color: 'error' },
  behind: { icon: CalendarClock, color: 'warning' },
  on_track: { icon: CalendarCheck, color: 'success' },
  no_due_date: { icon: Target, color: 'textSecondary' },
  completed: { icon: CircleCheck, color: 'success' },
};

export function useMilestoneStatus(milestone: MilestoneProgress): StatusDescription {
  const { t } = useTranslation();
  const { formatDate, formatMonth, formatTimestampDate } = useFormatters();
  const { status, dueDate, completedAt, remainingCount, requiredMonthlyCount } = milestone;

  function getLabel(): string {
    if (completedAt)
      return t('progress.status.completedOn', { date: formatTimestampDate(completedAt) });
    if (status === 'completed') return t('progress.status.completed');
    if (dueDate === null) return t('progress.status.remaining', { remainingCount });
    const date = formatDate(dueDate);
    if (status === 'overdue') return t('progress.status.overdue', { date });
    if (status === 'on_track') {
      return t('progress.status.onTrack', { month: formatMonth(toYearMonth(dueDate)) });
    }
    return requiredMonthlyCount !== null && requiredMonthlyCount < remainingCount
      ? t('progress.status.needsMonthly', { requiredMonthlyCount })
      : t('progress.status.needsByDate', { remainingCount, date });
  }

  return { ...STATUS_STYLES[status], label: getLabel() };
}
