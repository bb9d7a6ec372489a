import { useEffect, type ReactNode } from 'react';
import { FloatingLayer, Stack } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { hideCelebration, useCelebrationStore } from '@/stores/celebrationStore';
import { useToastStore } from '@/stores/toastStore';
import { CelebrationCard } from './CelebrationCard';

/**
 * Renders the result of `celebrateReward` over `children`, stacked with the toast. A touch
 * passes through the card and also dismisses it.
 */
export function CelebrationHost({ children }: { children: ReactNode }): ReactNode {
  const { celebrations, sequenceNumber } = useCelebrationStore();
  const { toast, height: toastHeight } = useToastStore();
  const [celebration, ...otherCelebrations] = celebrations;
  // The store outlives the session, and the next account must not see this one's milestone.
  useEffect(() => hideCelebration, []);
  return (
    <Stack isFlexible onTouchStart={hideCelebration}>
      {children}
      {celebration && (
        <FloatingLayer edge={toast?.edge} offset={toast ? toastHeight + SPACING.sm : 0}>
          <CelebrationCard
            key={sequenceNumber}
            celebration={celebration}
            otherCelebrations={otherCelebrations}
          />
        </FloatingLayer>
      )}
    </Stack>
  );
}
