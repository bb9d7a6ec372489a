import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RoleTag } from '@/components/entry/RoleTag';
import { AppText, Row, Stack } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useLocale';
import type { AcceptedRow, RejectedRow } from '@/lib/import';

interface NumberedRowProps {
  rowNumber: number;
  children: ReactNode;
  testID: string;
}

function NumberedRow({ rowNumber, children, testID }: NumberedRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="md" accessible style={styles.row} testID={testID}>
      <Stack align="center" style={styles.number}>
        <AppText variant="caption" color="textSecondary">
          {t('dataImport.row')}
        </AppText>
        <AppText variant="bodyStrong" isTabular>
          {rowNumber}
        </AppText>
      </Stack>
      <Stack isFlexible gap="xs">
        {children}
      </Stack>
    </Row>
  );
}

function Details({ parts }: { parts: (string | null | undefined)[] }): ReactNode {
  const text = parts.filter(Boolean).join(' · ').replace(/\s+/g, ' ');
  return text ? (
    <AppText variant="small" color="textSecondary" numberOfLines={2}>
      {text}
    </AppText>
  ) : null;
}

export function AcceptedRowView({ row: { location, entry } }: { row: AcceptedRow }): ReactNode {
  const { formatDate, formatDuration } = useFormatters();
  const { durationMin, diagnosis, operatorName, supervisorName, setting, notes } = entry;
  return (
    <NumberedRow rowNumber={location.rowNumber} testID="row-accepted">
      <AppText variant="bodyStrong" numberOfLines={2}>
        {entry.procedure}
      </AppText>
      <Row canWrap style={styles.details}>
        <RoleTag role={entry.role} />
        <Details
          parts={[formatDate(entry.date), durationMin ? formatDuration(durationMin) : null]}
        />
      </Row>
      <Details parts={[diagnosis, operatorName, supervisorName, setting, notes]} />
    </NumberedRow>
  );
}

export function RejectedRowView({ row }: { row: RejectedRow }): ReactNode {
  const { t } = useTranslation();
  const { rowNumber, sheetName, code, value } = row;
  return (
    <NumberedRow rowNumber={rowNumber} testID="row-rejected">
      <AppText variant="smallStrong" color="warning">
        {t(`dataImport.rejections.${code}`)}
      </AppText>
      <Details parts={[value, sheetName && t('dataImport.sheets.name', { name: sheetName })]} />
    </NumberedRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: 10 },
  number: { minWidth: 40 },
  details: { columnGap: SPACING.sm },
});
