import { useNavigation } from '@react-navigation/native';
import { usePremiumGate } from '@/hooks/billing/usePremiumGate';

/** Returns a function that opens an empty milestone form, after the Paywall at the free limit. */
export function useCreateMilestone(): () => Promise<void> {
  const navigation = useNavigation();
  const requireAllowance = usePremiumGate();
  return async function createMilestone() {
    if (await requireAllowance('milestones')) navigation.navigate('MilestoneForm');
  };
}
