import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListGroup, ListRow, SectionHeader, Stack } from '@/components/ui';
import { ROLE_COLORS } from '@/constants/theme';
import { usePeriodFormatters } from '@/hooks/progress/usePeriodFormatters';
import { useFormatters } from '@/hooks/useLocale';
import type { TermCount } from '@/lib/db';
import { ROLES } from '@shared/entry';
import type { EntryTotals, TimelineBucket } from '@shared/progress';
import { Collapsible } from './Collapsible';
import { CountBar } from './CountBar';
import { MetricTiles } from './MetricTiles';

const COLLAPSED_ROW_COUNT = 5;

export function RoleTotals({ totals }: { totals: EntryTotals }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { entryCount, durationMin, roleCounts } = totals;
  return (
    <>
      <SectionHeader title={t('progress.statistics.totals')} />
      <MetricTiles
        color="accent"
        metrics={[
          {
            icon: Layers,
            value: formatNumber(entryCount),
            label: t('progress.statistics.entries'),
            testID: 'metric-entries',
          },
          {
            icon: Clock,
            value: formatNumber(durationMin / 60),
            label: t('progress.statistics.hours'),
            testID: 'metric-hours',
          },
        ]}
      />
      <Card testID="card-role-totals">
        <Stack gap="md">
          {ROLES.map((role) => (
            <CountBar
              key={role}
              label={t(`common.roles.${role}`)}
              count={roleCounts[role]}
              maxCount={entryCount}
              color={ROLE_COLORS[role]}
              showsPercentage
            />
          ))}
        </Stack>
      </Card>
    </>
  );
}

export function FrequentProcedures({ procedures }: { procedures: TermCount[] }): ReactNode {
  const { t } = useTranslation();
  const maxCount = Math.max(...procedures.map(({ entryCount }) => entryCount));
  return (
    <>
      <SectionHeader title={t('progress.statistics.frequentProcedures')} />
      <Collapsible
        items={procedures}
        collapsedCount={COLLAPSED_ROW_COUNT}
        testID="button-expand-procedures"
      >
        {(visibleProcedures) => (
          <Card testID="card-frequent-procedures">
            <Stack gap="md">
              {visibleProcedures.map(({ text, entryCount }) => (
                <CountBar key={text} label={text} count={entryCount} maxCount={maxCount} />
              ))}
            </Stack>
          </Card>
        )}
      </Collapsible>
    </>
  );
}

export function YearTotals({ years }: { years: TimelineBucket[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTotals, formatRoleCounts } = usePeriodFormatters();
  return (
    <>
      <SectionHeader title={t('progress.statistics.byYear')} />
      <Collapsible
        items={[...years].reverse()}
        collapsedCount={COLLAPSED_ROW_COUNT}
        testID="button-expand-years"
      >
        {(visibleYears) => (
          <ListGroup>
            {visibleYears.map((year) => (
              <ListRow
                key={year.period}
                label={year.period}
                value={formatTotals(year)}
                description={formatRoleCounts(year)}
                onPress={() => navigation.navigate('PeriodEntries', { period: year.period })}
                testID="row-year"
              />
            ))}
          </ListGroup>
        )}
      </Collapsible>
    </>
  );
}
