import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, playSuccessHaptic } from '@/components/ui';
import { useCountUp } from '@/hooks/useCountUp';
import type { Reward } from '@/lib/db';
import { findLeadingChange } from '@/lib/entry';
import { celebrateReward, hideCelebration } from '@/stores/celebrationStore';
import { hideToast, showToast, type ToastOptions } from '@/stores/toastStore';
import { MilestoneChangeBar } from './MilestoneChangeBar';

function XpCounter({ xp }: { xp: number }): ReactNode {
  const { t } = useTranslation();
  const displayedXp = useCountUp(xp);
  return (
    <AppText
      variant="heading"
      color="warning"
      isTabular
      aria-label={t('entry.toast.xp', { xp })}
      testID="toast-xp"
    >
      {t('entry.toast.xp', { xp: displayedXp })}
    </AppText>
  );
}

/** Reports a committed save with its XP and the milestone bar that moved. */
export function showSaveFeedback(
  title: string,
  reward: Reward,
  options?: Pick<ToastOptions, 'message' | 'edge'>,
): void {
  const change = findLeadingChange(reward.milestoneChanges);
  showToast({
    title,
    ...options,
    accessory: reward.xpGained > 0 && <XpCounter xp={reward.xpGained} />,
    content: change && <MilestoneChangeBar change={change} />,
  });
  playSuccessHaptic();
  celebrateReward(reward);
}

export function hideSaveFeedback(): void {
  hideToast();
  hideCelebration();
}
