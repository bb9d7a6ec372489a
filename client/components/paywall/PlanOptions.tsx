import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, OptionRow } from '@/components/ui';
import { useFormatters } from '@/hooks/useLocale';
import { useServices } from '@/hooks/useServices';
import { TRIAL_PLAN_ID } from '@/services/billing';
import { TRIAL_DAY_COUNT } from '@shared/billing';

export interface PlanOption {
  id: string;
  label: string;
  value: string;
  description: string;
  /** The label of the button that buys it. */
  actionLabel: string;
}

/** Returns what can be chosen: the trial while it is unused, then the configured plans. */
export function usePlanOptions(canStartTrial: boolean): PlanOption[] {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const paidOptions = useServices().config.plans.map(({ id, period, priceCents, currency }) => {
    const value = t(`paywall.plans.${period}.price`, { price: formatPrice(priceCents, currency) });
    return {
      id,
      label: t(`paywall.plans.${period}.title`),
      value,
      description:
        period === 'year'
          ? t('paywall.plans.year.description', { price: formatPrice(priceCents / 12, currency) })
          : '',
      actionLabel: t('paywall.subscribe', { price: value }),
    };
  });
  const trialOption = {
    id: TRIAL_PLAN_ID,
    label: t('paywall.trial.title', { dayCount: TRIAL_DAY_COUNT }),
    value: t('paywall.free'),
    description: t('paywall.trial.description'),
    actionLabel: t('paywall.trial.action'),
  };
  return canStartTrial ? [trialOption, ...paidOptions] : paidOptions;
}

interface PlanOptionsProps {
  options: PlanOption[];
  selectedId: string;
  onSelect: (id: string) => void;
}

export function PlanOptions({ options, selectedId, onSelect }: PlanOptionsProps): ReactNode {
  return (
    <ListGroup role="radiogroup" aria-label="Premium">
      {options.map(({ id, label, value, description }) => (
        <OptionRow
          key={id}
          role="radio"
          label={label}
          value={value}
          description={description}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
          testID={`option-${id}`}
        />
      ))}
    </ListGroup>
  );
}
