import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PaywallHeading } from '@/components/paywall/PaywallHeading';
import { PlanComparison } from '@/components/paywall/PlanComparison';
import { PlanOptions, usePlanOptions } from '@/components/paywall/PlanOptions';
import {
  Banner,
  Button,
  Note,
  QueryView,
  Row,
  Screen,
  ScreenHeader,
  TextButton,
} from '@/components/ui';
import { useAllowance } from '@/hooks/billing/useAllowance';
import { usePurchase } from '@/hooks/billing/usePurchase';
import { useServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigation/routes';

const LINKED_DOCUMENTS = ['terms', 'privacy'] as const;

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactNode {
  const { reason } = route.params;
  const { t } = useTranslation();
  const query = useAllowance();
  const hasPaidPlans = useServices().config.plans.length > 0;
  const { purchasePlan, restorePurchases, failureMessage } = usePurchase();
  const options = usePlanOptions(query.data?.plan.canStartTrial ?? false);
  const [selectedId, setSelectedId] = useState<string>();
  const selectedOption = options.find(({ id }) => id === selectedId) ?? options[0];

  const footer = query.data && (
    <>
      {failureMessage && (
        <Banner
          icon={CircleAlert}
          color="error"
          title={failureMessage}
          testID="banner-purchase-failure"
        />
      )}
      {selectedOption ? (
        <Button
          label={selectedOption.actionLabel}
          onPress={() => purchasePlan(selectedOption.id)}
          testID="button-purchase"
        />
      ) : (
        <Button variant="secondary" label={t('common.close')} onPress={navigation.goBack} />
      )}
      {(reason === 'scans' || reason === 'voice') && (
        <Button
          variant="plain"
          label={t('logbook.add.manual.title')}
          onPress={() => navigation.replace('EntryForm')}
          testID="button-paywall-manual"
        />
      )}
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title="Sutura Premium" exit="close" />}
      footer={footer}
      testID="screen-paywall"
    >
      <QueryView query={query}>
        {({ resetDate }) => (
          <>
            <PaywallHeading reason={reason} resetDate={resetDate} />
            <PlanComparison />
            {selectedOption && (
              <PlanOptions
                options={options}
                selectedId={selectedOption.id}
                onSelect={setSelectedId}
              />
            )}
            <Note text={t(hasPaidPlans ? 'paywall.cancelAnyTime' : 'paywall.notOnSale')} />
            <Button
              variant="secondary"
              label={t('paywall.restore')}
              onPress={restorePurchases}
              testID="button-restore"
            />
            <Row gap="lg" justify="center" canWrap>
              {LINKED_DOCUMENTS.map((document) => (
                <TextButton
                  key={document}
                  color="textSecondary"
                  label={t(`paywall.${document}`)}
                  onPress={() => navigation.navigate('Legal', { document })}
                />
              ))}
            </Row>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
