import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Row } from '@/components/ui';
import { SPACING, type ColorName } from '@/constants/theme';

interface DetailRowProps {
  label: string;
  value: string | null;
  color?: ColorName;
  testID?: string;
}

/** A short value shares the line of its label, and a long one wraps below it. */
export function DetailRow({ label, value, color, testID }: DetailRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row justify="space-between" canWrap style={styles.row}>
      <AppText variant="small" color="textSecondary">
        {label}
      </AppText>
      <AppText
        variant={value ? 'body' : 'small'}
        color={value ? color : 'textSecondary'}
        selectable
        style={styles.value}
        testID={testID}
      >
        {value ?? t('entry.detail.emptyValue')}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  value: { flexShrink: 1 },
});
