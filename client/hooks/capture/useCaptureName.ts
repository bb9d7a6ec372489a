import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useToday';
import type { Capture } from '@/lib/capture';
import { toLocalDate } from '@shared/date';

/** Returns a function that names a capture by its kind and time, such as "Scanned at 10:42". */
export function useCaptureName(): (capture: Capture) => string {
  const { t } = useTranslation();
  const { formatDayAndMonth, formatTime } = useFormatters();
  const today = useToday();
  return ({ kind, createdAt }) => {
    const date = toLocalDate(new Date(createdAt));
    const time = formatTime(createdAt);
    if (date === today) return t(`capture.${kind}.name`, { time });
    return t(`capture.${kind}.datedName`, { date: formatDayAndMonth(date), time });
  };
}
