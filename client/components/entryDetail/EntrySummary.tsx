import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RoleTag } from '@/components/entry/RoleTag';
import { AppText, ListGroup, Row, Stack } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useLocale';
import { describeEntryFields, type EntryFieldName, type FieldDescription } from '@/lib/entry';
import type { Entry } from '@shared/entry';

const HEADING_FIELD_NAMES: EntryFieldName[] = ['procedure', 'date', 'role'];

/** A short value shares the line of its label, and a long one wraps below it. */
function FieldRow({ name, label, value }: FieldDescription): ReactNode {
  const { t } = useTranslation();
  return (
    <Row justify="space-between" canWrap style={styles.row}>
      <AppText variant="small" color="textSecondary">
        {label}
      </AppText>
      <AppText
        variant={value ? 'body' : 'small'}
        color={value ? 'text' : 'textSecondary'}
        selectable
        style={styles.value}
        testID={`text-${name}`}
      >
        {value ?? t('entry.detail.emptyValue')}
      </AppText>
    </Row>
  );
}

export function EntrySummary({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return (
    <>
      <Stack gap="sm" style={styles.heading}>
        <AppText role="heading" variant="title" selectable testID="text-procedure">
          {entry.procedure}
        </AppText>
        <Row gap="sm" canWrap>
          <RoleTag role={entry.role} />
          <AppText color="textSecondary" testID="text-date">
            {formatters.formatLongDate(entry.date)}
          </AppText>
        </Row>
      </Stack>
      <ListGroup>
        {describeEntryFields(t, formatters, entry)
          .filter(({ name }) => !HEADING_FIELD_NAMES.includes(name))
          .map((field) => (
            <FieldRow key={field.name} {...field} />
          ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: SPACING.xs },
  row: { columnGap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  value: { flexShrink: 1 },
});
