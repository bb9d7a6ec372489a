import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryList } from '@/components/entry/EntryList';
import { Screen, ScreenHeader, StatusView } from '@/components/ui';
import { usePeriodFormatters } from '@/hooks/progress/usePeriodFormatters';
import { getPeriodDates } from '@/lib/progress/periods';
import type { ScreenProps } from '@/navigation/routes';
import { capitalizeText } from '@shared/text';

export function PeriodEntriesScreen({ route }: ScreenProps<'PeriodEntries'>): ReactNode {
  const { t } = useTranslation();
  const { formatPeriod } = usePeriodFormatters();
  const { period } = route.params;
  return (
    <Screen
      header={<ScreenHeader title={capitalizeText(formatPeriod(period))} />}
      isScrollable={false}
      testID="screen-period-entries"
    >
      <EntryList
        filter={getPeriodDates(period)}
        emptyState={
          <StatusView
            icon={CalendarX}
            title={t('progress.timeline.noEntries')}
            message={t('progress.timeline.chooseAnother')}
            testID="state-no-entries"
          />
        }
      />
    </Screen>
  );
}
