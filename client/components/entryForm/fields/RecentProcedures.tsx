import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native';
import { RoleTag } from '@/components/entry/RoleTag';
import { AppText, Chip, ChipGroup, Row } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useIsCompact } from '@/hooks/useIsCompact';
import { listRecentProcedures, type RecentProcedure } from '@/lib/db';
import type { EntryFormValues } from '@/lib/entry';

/** Chips that fill in the procedure and the role with one tap, while the procedure is empty. */
export function RecentProcedures(): ReactNode {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<EntryFormValues>();
  const isEmpty = useWatch({ control, name: 'procedure', compute: (text) => text === '' });
  const { fontScale } = useWindowDimensions();
  const chipCount = useIsCompact() ? 3 : 4;
  const { data: recentProcedures = [] } = useDatabaseQuery(
    ['recentProcedures', chipCount],
    (connection) => listRecentProcedures(connection, chipCount),
  );

  function selectProcedure({ procedure, role }: RecentProcedure): void {
    setValue('procedure', procedure, { shouldDirty: true, shouldValidate: true });
    setValue('role', role, { shouldDirty: true });
    Keyboard.dismiss();
  }

  if (!isEmpty || recentProcedures.length === 0) return null;
  return (
    <ChipGroup role="group" aria-label={t('entry.form.recent')} style={styles.group}>
      {recentProcedures.map(({ procedure, role }) => (
        <Chip
          key={`${role} ${procedure}`}
          label={`${procedure}, ${t(`common.roles.${role}`)}`}
          onPress={() => selectProcedure({ procedure, role })}
          testID="button-recent-procedure"
        >
          <Row gap="xs" canWrap={fontScale > 1} style={styles.chipContent}>
            <AppText variant="label" numberOfLines={2} style={styles.procedure}>
              {procedure}
            </AppText>

            <RoleTag role={role} />
          </Row>
        </Chip>
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  group: { marginTop: -SPACING.sm, marginBottom: -SPACING.xs },
  procedure: { flexShrink: 1, minWidth: 0 },
  chipContent: { flexShrink: 1, columnGap: SPACING.sm, marginRight: -SPACING.xs },
});
