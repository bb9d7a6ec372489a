import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RoleTag } from '@/components/entry/RoleTag';
import { AppText, ListGroup, Row, Stack } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useLocale';
import { describeEntryFields, type EntryFieldName } from '@/lib/entry';
import type { Entry } from '@shared/entry';
import { DetailRow } from './DetailRow';

const HEADING_FIELD_NAMES: EntryFieldName[] = ['procedure', 'date', 'role'];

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
          .map(({ name, label, value }) => (
            <DetailRow key={name} label={label} value={value} testID={`text-${name}`} />
          ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: SPACING.xs },
});
