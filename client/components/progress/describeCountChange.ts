import type { TFunction } from 'i18next';
import type { MilestoneChange } from '@/lib/db';

/** Returns "17 → 18 of 25", or "18 of 25" when the count is unchanged. */
export function describeCountChange(
  t: TFunction,
  { countBefore, countAfter, targetCount }: MilestoneChange,
): string {
  return countBefore === countAfter
    ? t('entry.milestones.count', { countAfter, targetCount })
    : t('entry.milestones.change', { countBefore, countAfter, targetCount });
}
