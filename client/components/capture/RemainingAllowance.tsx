import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui';
import { useAllowance } from '@/hooks/billing/useAllowance';
import { FREE_LIMITS, USAGE_KEY_BY_KIND } from '@shared/billing';
import type { CaptureKind } from '@shared/draft';

/** Renders nothing with Premium. */
export function RemainingAllowance({ kind }: { kind: CaptureKind }): ReactNode {
  const { t } = useTranslation();
  const allowance = useAllowance().data;
  if (!allowance || allowance.isPremium) return null;
  const key = USAGE_KEY_BY_KIND[kind];
  return (
    <AppText variant="caption" color="textSecondary" isCentered isTabular>
      {t(`capture.${kind}.remaining`, {
        remaining: allowance[key].remainingCount,
        limit: FREE_LIMITS[key],
      })}
    </AppText>
  );
}
