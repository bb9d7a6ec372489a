import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '@/components/ui';
import { useServices } from '@/hooks/useServices';

/** Opens the store's page on which a subscription is cancelled. */
export function StoreLink(): ReactNode {
  const { t } = useTranslation();
  const { billingService, systemLinks } = useServices();
  return (
    <TextButton
      role="link"
      icon={ExternalLink}
      label={t('paywall.manage')}
      onPress={() => systemLinks.openUrl(billingService.manageUrl())}
      testID="button-manage-subscription"
    />
  );
}
