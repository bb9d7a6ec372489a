import { getToday, type LocalDate } from '@shared/date';
import { useClockValue } from './useClockValue';

/** Returns the device's calendar day, and re-renders after midnight or a time zone change. */
export function useToday(): LocalDate {
  return useClockValue(getToday);
}
