import { useNavigation } from '@react-navigation/native';
import { usePremiumGate } from '@/hooks/billing/usePremiumGate';
import { USAGE_KEY_BY_KIND } from '@shared/billing';
import type { CaptureKind } from '@shared/draft';

const ROUTE_BY_KIND = { scan: 'Scan', voice: 'Dictate' } as const;

/** Returns a function that opens Scan or Dictate, after the Paywall when the limit is reached. */
export function useStartCapture(): (kind: CaptureKind) => Promise<void> {
  const navigation = useNavigation();
  const requireAllowance = usePremiumGate();
  return async (kind) => {
    if (await requireAllowance(USAGE_KEY_BY_KIND[kind])) navigation.navigate(ROUTE_BY_KIND[kind]);
  };
}
