import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Chip, ChipGroup, Divider, Stack } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import type { AcceptedRow, RejectedRow } from '@/lib/import';
import { ImportFrame } from '../ImportFrame';
import { PlanMetrics } from '../PlanMetrics';
import { FileSettings, type FileSettingsProps } from './FileSettings';
import { PreviewBanners } from './PreviewBanners';
import { AcceptedRowView, RejectedRowView } from './PreviewRows';
import { Questions } from './Questions';

const LIST_NAMES = ['new', 'rejected'] as const;
type ListName = (typeof LIST_NAMES)[number];

interface PreviewStepProps extends FileSettingsProps {
  isUpdating: boolean;
  onImport: () => Promise<void>;
}

function ImportButton({ plan, isUpdating, onImport }: PreviewStepProps): ReactNode {
  const { t } = useTranslation();
  const count = plan.acceptedRows.length;
  return (
    <Button
      label={count > 0 ? t('dataImport.importEntries', { count }) : t('dataImport.import')}
      isDisabled={count === 0 && plan.milestones.length === 0}
      isLoading={isUpdating}
      onPress={onImport}
      testID="button-start-import"
    />
  );
}

function RowDivider(): ReactNode {
  return (
    <Stack style={styles.divider}>
      <Divider />
    </Stack>
  );
}

export function PreviewStep(props: PreviewStepProps): ReactNode {
  const { t } = useTranslation();
  const [preferredListName, setPreferredListName] = useState<ListName>('new');
  const { plan } = props;
  const lists = { new: plan.acceptedRows, rejected: plan.rejectedRows };
  const listNames = LIST_NAMES.filter((name) => lists[name].length > 0);
  const listName = listNames.includes(preferredListName) ? preferredListName : listNames[0];
  return (
    <ImportFrame isScrollable={false} footer={<ImportButton {...props} />}>
      <FlashList<AcceptedRow | RejectedRow>
        data={listName ? lists[listName] : []}
        getItemType={() => listName}
        renderItem={({ item }) =>
          'entry' in item ? <AcceptedRowView row={item} /> : <RejectedRowView row={item} />
        }
        ItemSeparatorComponent={RowDivider}
        ListHeaderComponent={
          <Stack gap="md" style={styles.header}>
            <FileSettings {...props} />
            <PreviewBanners {...props} />
            <Questions {...props} />
            <PlanMetrics plan={plan} />
            {listName && (
              <ChipGroup role="radiogroup" aria-label={t('dataImport.showPreview')}>
                {listNames.map((name) => (
                  <Chip
                    key={name}
                    role="radio"
                    label={t(`dataImport.metrics.${name}`)}
                    isSelected={name === listName}
                    onPress={() => setPreferredListName(name)}
                    testID={`chip-${name}-rows`}
                  />
                ))}
              </ChipGroup>
            )}
          </Stack>
        }
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </ImportFrame>
  );
}

const styles = StyleSheet.create({
  divider: { paddingHorizontal: SPACING.lg },
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
