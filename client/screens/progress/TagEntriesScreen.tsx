import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryPicker } from '@/components/progress/detail/EntryPicker';
import { MilestoneQueryView } from '@/components/progress/detail/MilestoneQueryView';
import { MilestoneChangeBar } from '@/components/progress/MilestoneChangeBar';
import { Button, Screen, ScreenHeader } from '@/components/ui';
import { useMilestoneDetail } from '@/hooks/progress/useMilestoneDetail';
import { useMilestoneMembership } from '@/hooks/progress/useMilestoneMembership';
import { useConfirmDiscard } from '@/hooks/useConfirmDiscard';
import type { ScreenProps } from '@/navigation/routes';

export function TagEntriesScreen({ route, navigation }: ScreenProps<'TagEntries'>): ReactNode {
  const { t } = useTranslation();
  const { milestoneId, mode } = route.params;
  const query = useMilestoneDetail(milestoneId);
  const milestone = query.isSuccess ? query.data : null;
  const { tagEntries } = useMilestoneMembership(milestoneId);
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const count = selectedIds.size;
  const { allowLeaving } = useConfirmDiscard(count > 0 && milestone !== null);

  async function saveSelection(): Promise<void> {
    await tagEntries([...selectedIds]);
    setSelectedIds(new Set());
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  const footer = milestone && (
    <>
      <MilestoneChangeBar
        change={{ ...milestone, countBefore: milestone.count, countAfter: milestone.count + count }}
      />
      <Button
        label={
          count > 0 ? t(`progress.tagging.${mode}.action`, { count }) : t('progress.tagging.choose')
        }
        isDisabled={count === 0}
        onPress={saveSelection}
        testID="button-save-tags"
      />
    </>
  );
  return (
    <Screen
      header={<ScreenHeader title={t(`progress.tagging.${mode}.title`)} exit="close" />}
      footer={footer}
      isScrollable={milestone === null}
      testID="screen-tag-entries"
    >
      <MilestoneQueryView query={query}>
        {() => (
          <EntryPicker
            filter={
              mode === 'tag'
                ? { unmatchedMilestoneId: milestoneId }
                : { excludedMilestoneId: milestoneId }
            }
            hint={t(`progress.tagging.${mode}.hint`)}
            selectedIds={selectedIds}
            onChange={setSelectedIds}
          />
        )}
      </MilestoneQueryView>
    </Screen>
  );
}
