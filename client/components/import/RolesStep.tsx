import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Note, OptionSheet, Stack } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { assignRole, listUnansweredRoles, type RoleChoice } from '@/lib/import';
import { EditorFrame } from './ImportFrame';
import { RoleValueCard, useRoleOptions } from './RoleValueCard';
import type { StepProps } from './stepProps';

export function RolesStep({
  onClose,
  ...stepProps
}: StepProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const options = useRoleOptions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { plan, settings, onChangeSettings } = stepProps;
  const unansweredValues = listUnansweredRoles(settings, plan.roleValues);
  return (
    <EditorFrame title={t('dataImport.roles.title')} onClose={onClose} isScrollable={false}>
      <FlashList
        data={plan.roleValues}
        extraData={settings}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => (
          <Stack style={styles.item}>
            <RoleValueCard value={item} {...stepProps} />
          </Stack>
        )}
        ListHeaderComponent={
          <Stack gap="md" style={styles.item}>
            <Note text={t('dataImport.roles.hint')} />
            {unansweredValues.length > 1 && (
              <Button
                variant="secondary"
                label={t('dataImport.roles.assignRemaining')}
                onPress={() => setIsSheetOpen(true)}
                testID="button-assign-remaining-roles"
              />
            )}
          </Stack>
        }
      />
      {isSheetOpen && (
        <OptionSheet<RoleChoice | null>
          title={t('dataImport.roles.assignRemaining')}
          options={options}
          selectedValue={null}
          onSelect={(choice) =>
            choice && onChangeSettings(assignRole(settings, unansweredValues, choice))
          }
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </EditorFrame>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
