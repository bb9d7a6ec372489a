import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { describeCountChange } from '@/components/progress/describeCountChange';
import { AppText, Chip, ChipGroup, Field, Row } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import {
  listMilestoneCandidates,
  previewMilestones,
  type EntryFormValues,
  type MilestonePreview,
} from '@/lib/entry';
import { calculateMilestoneTags } from '@shared/progress';
import { MilestoneTagSheet } from './MilestoneTagSheet';

const MAX_CHIP_COUNT = 4;

interface MilestoneChipProps {
  preview: MilestonePreview;
  onToggle: (preview: MilestonePreview) => void;
}

function MilestoneChip({ preview, onToggle }: MilestoneChipProps): ReactNode {
  const { t } = useTranslation();
  const { name, isCounted } = preview;
  const countText = describeCountChange(t, preview);
  const color = isCounted ? 'accent' : 'textSecondary';
  return (
    <Chip
      label={`${name} ${countText}`}
      icon={isCounted ? Check : X}
      isSelected={isCounted}
      selectedVariant="outlined"
      onPress={() => onToggle(preview)}
      testID="chip-milestone"
    >
      <Row canWrap style={styles.chipContent}>
        <AppText
          variant="label"
          color={color}
          numberOfLines={2}
          style={[styles.name, !isCounted && styles.removed]}
        >
          {name}
        </AppText>
        <AppText variant="label" color={color}>
          {countText}
        </AppText>
      </Row>
    </Chip>
  );
}

/** Shows live what the entry counts toward. A tap removes a match or restores it. */
export function MilestoneTagsField({ entryId }: { entryId: string }): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { control, setValue } = useFormContext<EntryFormValues>();
  const [procedure, role, milestoneIds, excludedMilestoneIds] = useWatch({
    control,
    name: ['procedure', 'role', 'milestoneIds', 'excludedMilestoneIds'],
  });
  const { data: candidates = [] } = useDatabaseQuery(
    ['milestoneCandidates', entryId],
    (connection) => listMilestoneCandidates(connection, entryId),
  );
  const entry = { procedure, role, milestoneIds, excludedMilestoneIds };
  const previews = previewMilestones(candidates, entry);
  const affectedPreviews = previews.filter(
    ({ isCounted, isExcluded, includesEntry }) => isCounted || isExcluded || includesEntry,
  );
  const hiddenCount = affectedPreviews.length - MAX_CHIP_COUNT;

  function toggleMilestone(preview: MilestonePreview): void {
    const tags = calculateMilestoneTags(entry, preview, !preview.isCounted);
    setValue('milestoneIds', tags.milestoneIds, { shouldDirty: true });
    setValue('excludedMilestoneIds', tags.excludedMilestoneIds, { shouldDirty: true });
  }

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  if (previews.length === 0) return null;
  return (
    <Field label={t('entry.milestones.title')}>
      <ChipGroup style={styles.group}>
        {affectedPreviews.slice(0, MAX_CHIP_COUNT).map((preview) => (
          <MilestoneChip key={preview.id} preview={preview} onToggle={toggleMilestone} />
        ))}
        <Chip
          icon={Plus}
          label={
            hiddenCount > 0
              ? t('entry.milestones.more', { hiddenCount })
              : t('entry.milestones.tag')
          }
          onPress={openSheet}
          testID="button-tag-milestone"
        />
      </ChipGroup>
      {isSheetOpen && (
        <MilestoneTagSheet
          previews={previews}
          onToggle={toggleMilestone}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  group: { marginVertical: -SPACING.xs },
  name: { flexShrink: 1 },
  chipContent: { flexShrink: 1, columnGap: 6 },
  removed: { textDecorationLine: 'line-through' },
});
