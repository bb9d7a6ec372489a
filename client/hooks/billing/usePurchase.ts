import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import { hasApiErrorCode } from '@/lib/api';
import { setValues } from '@/lib/db';
import { describeRequestError } from '@/lib/i18n/describeRequestError';
import { PurchaseRefusedError } from '@/services/billing';
import { showToast } from '@/stores/toastStore';
import { isPremiumActive, type Entitlement } from '@shared/billing';

export interface Purchase {
  purchasePlan: (planId: string) => Promise<void>;
  restorePurchases: () => Promise<void>;
  /** Why the last attempt did not give Premium. */
  failureMessage: string | null;
}

/** Buys or restores Premium, caches the entitlement, and closes the Paywall on success. */
export function usePurchase(): Purchase {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { billingService } = useServices();
  const { database, syncEngine } = useSession();
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  async function applyEntitlement(entitlement: Entitlement): Promise<void> {
    await database.write('local', (connection) => setValues(connection, { entitlement }));
    if (!isPremiumActive(entitlement, new Date())) {
      setFailureMessage(t('paywall.failures.noSubscription'));
      return;
    }
    showToast({ title: t('paywall.activated') });
    if (navigation.isFocused()) navigation.goBack();
  }

  function reportFailure(error: unknown): void {
    if (hasApiErrorCode(error, 'trial_already_used')) {
      // The trial was started on another device, so the cached entitlement is outdated.
      void syncEngine.requestSync();
      setFailureMessage(t('paywall.failures.trialUsed'));
    } else if (error instanceof PurchaseRefusedError) {
      setFailureMessage(t('paywall.failures.refused'));
    } else {
      setFailureMessage(describeRequestError(t, error));
    }
  }

  function awaitEntitlement(request: Promise<Entitlement>): Promise<void> {
    setFailureMessage(null);
    return request.then(applyEntitlement, reportFailure);
  }

  return {
    purchasePlan: (planId) => awaitEntitlement(billingService.purchase(planId)),
    restorePurchases: () => awaitEntitlement(billingService.restore()),
    failureMessage,
  };
}
