import { StackActions, useNavigation } from '@react-navigation/native';
import Scale from 'lucide-react-native/icons/scale';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import {
  AppText,
  Banner,
  Button,
  ListGroup,
  Note,
  OptionRow,
  Screen,
  ScreenHeader,
  SectionHeader,
  Stack,
  TextButton,
} from '@/components/ui';
import { useFormatters, useLocale } from '@/hooks/useLocale';
import { useSession } from '@/hooks/useSession';
import { createMilestones } from '@/lib/db';
import { celebrateReward } from '@/stores/celebrationStore';
import { showToast } from '@/stores/toastStore';
import { createTemplateMilestone, type MilestoneTemplate, type TemplateRow } from '@shared/catalog';
import type { LocalDate } from '@shared/date';
import { DueDateField } from './DueDateField';

interface TemplatePickerProps {
  template: MilestoneTemplate;
  /** The names of the user's milestones. A row with one of them is already added. */
  existingNames: string[];
  /** How many more milestones the plan allows. */
  remainingCount: number;
}

export function TemplatePicker({
  template,
  existingNames,
  remainingCount,
}: TemplatePickerProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locale = useLocale();
  const { formatDate } = useFormatters();
  const { database } = useSession();
  const [selectedRows, setSelectedRows] = useState<TemplateRow[]>([]);
  const [dueDate, setDueDate] = useState<LocalDate | null>(null);
  const availableRows = template.rows.filter(
    ({ names }) => !Object.values(names).some((name) => existingNames.includes(name)),
  );
  const hasSelection = selectedRows.length > 0;

  function selectRows(rows: TemplateRow[]): void {
    if (rows.length <= Math.max(remainingCount, selectedRows.length)) setSelectedRows(rows);
    else navigation.navigate('Paywall', { reason: 'milestones' });
  }

  async function addMilestones(): Promise<void> {
    // After a save the screen is no longer focused, so a second press adds nothing.
    if (!navigation.isFocused()) return;
    const milestones = selectedRows.map((row) => ({
      id: createUuid(),
      fields: { ...createTemplateMilestone(row, locale), dueDate },
    }));
    const reward = await database.write('local', (connection) =>
      createMilestones(connection, milestones),
    );
    navigation.dispatch(StackActions.popToTop());
    showToast({ title: t('milestone.templates.added', { count: milestones.length }) });
    celebrateReward(reward);
  }

  const footer = (
    <Button
      label={
        hasSelection
          ? t('milestone.templates.add', { count: selectedRows.length })
          : t('milestone.templates.choose')
      }
      isDisabled={!hasSelection}
      onPress={addMilestones}
      testID="button-add-template-rows"
    />
  );
  return (
    <Screen
      header={<ScreenHeader title={t('milestone.templates.title')} />}
      footer={footer}
      testID="screen-milestone-template"
    >
      <Stack gap="xs">
        <AppText role="heading" variant="title">
          {template.names[locale]}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {t('milestone.templates.source', {
            source: template.source[locale],
            date: formatDate(template.sourceDate),
          })}
        </AppText>
      </Stack>
      <Banner
        icon={Scale}
        color="warning"
        title={t('milestone.templates.check.title')}
        message={t('milestone.templates.check.message')}
      />
      <DueDateField value={dueDate} onChange={setDueDate} />
      <SectionHeader
        title={t('milestone.templates.rowCount', { count: template.rows.length })}
        action={
          <TextButton
            label={t(
              hasSelection ? 'milestone.templates.selectNone' : 'milestone.templates.selectAll',
            )}
            onPress={() => selectRows(hasSelection ? [] : availableRows)}
            testID="button-select-all"
          />
        }
      />
      {Number.isFinite(remainingCount) && (
        <Note text={t('milestone.templates.freeLimit', { remainingCount })} />
      )}
      <ListGroup>
        {template.rows.map((row) => {
          const isAdded = !availableRows.includes(row);
          const roleNames = row.roles.map((role) => t(`common.roles.${role}`)).join(', ');
          return (
            <OptionRow
              key={row.id}
              role="checkbox"
              label={row.names[locale]}
              description={
                isAdded
                  ? t('milestone.templates.alreadyAdded')
                  : `${row.targetCount} × ${roleNames}`
              }
              isSelected={isAdded || selectedRows.includes(row)}
              isDisabled={isAdded}
              onPress={() =>
                selectRows(
                  availableRows.filter(
                    (candidate) => selectedRows.includes(candidate) !== (candidate === row),
                  ),
                )
              }
              testID="option-template-row"
            />
          );
        })}
      </ListGroup>
    </Screen>
  );
}
