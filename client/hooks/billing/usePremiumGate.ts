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

  /** Resolves to whether a local write, such as a purchase, happened while it was open. */
  function showPaywall(reason: GatedFeature): Promise<boolean> {
    return new Promise((resolve) => {
      let hasLocalWrite = false;
      const unsubscribe = database.subscribe((topic) => {
        if (topic === 'local') hasLocalWrite = true;
      });
      const removeListener = navigation.addListener('focus', () => {
        removeListener();
        unsubscribe();
        resolve(hasLocalWrite);
      });
      navigation.navigate('Paywall', { reason });
    });
  }

  return async function requireAllowance(feature) {
    if (await isAllowed(feature)) return true;
    // The calling control ignores presses until this settles, so a dismissal waits for no read.
    return (await showPaywall(feature)) && isAllowed(feature);
  };
}
