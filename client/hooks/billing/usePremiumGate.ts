import { useNavigation } from '@react-navigation/native';
import { useSession } from '@/hooks/useSession';
import { getAllowance, type LimitName } from '@/lib/billing';

type GatedFeature = LimitName | 'export';

/**
 * Returns `requireAllowance`, which resolves to whether `feature` may be used. At a limit it opens
 * the Paywall first and answers once the calling screen is focused again.
 */
export function usePremiumGate(): (feature: GatedFeature) => Promise<boolean> {
  const navigation = useNavigation();
  const { database } = useSession();

  async function isAllowed(feature: GatedFeature): Promise<boolean> {
    const allowance = await database.read(getAllowance);
    return feature === 'export' ? allowance.isPremium : allowance[feature].remainingCount > 0;
  }

  function showPaywall(reason: GatedFeature): Promise<void> {
    return new Promise((resolve) => {
      const removeListener = navigation.addListener('focus', () => {
        removeListener();
        resolve();
      });
      navigation.navigate('Paywall', { reason });
    });
  }

  return async function requireAllowance(feature) {
    if (await isAllowed(feature)) return true;
    await showPaywall(feature);
    return isAllowed(feature);
  };
}
