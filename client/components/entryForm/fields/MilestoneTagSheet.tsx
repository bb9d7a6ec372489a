import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeCountChange } from '@/components/progress/describeCountChange';
import { Button, ListGroup, Note, OptionRow, SearchField, Sheet } from '@/components/ui';
import type { MilestonePreview } from '@/lib/entry';
import { normalizeText } from '@shared/text';

const MIN_SEARCHABLE_COUNT = 8;

interface MilestoneTagSheetProps {
  previews: MilestonePreview[];
  onToggle: (preview: MilestonePreview) => void;
  onClose: () => void;
}

export function MilestoneTagSheet({
  previews,
  onToggle,
  onClose,
}: MilestoneTagSheetProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  // Fixed when the sheet opens, so that a toggled row does not move.
  const [topIds] = useState(
    () => new Set(previews.filter(({ isCounted }) => isCounted).map(({ id }) => id)),
  );
  const visiblePreviews = previews
    .filter(({ name }) => normalizeText(name).includes(normalizeText(searchText)))
    .sort((left, right) => Number(topIds.has(right.id)) - Number(topIds.has(left.id)));
  return (
    <Sheet
      title={t('entry.milestones.title')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} testID="button-confirm-tags" />}
      testID="sheet-milestone-tags"
    >
      {previews.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField
          label={t('entry.milestones.search')}
          value={searchText}
          onChangeText={setSearchText}
          testID="input-milestone-search"
        />
      )}
      {visiblePreviews.length === 0 ? (
        <Note text={t('entry.milestones.noResults')} />
      ) : (
        <ListGroup>
          {visiblePreviews.map((preview) => (
            <OptionRow
              key={preview.id}
              role="checkbox"
              label={preview.name}
              description={describeCountChange(t, preview)}
              isSelected={preview.isCounted}
              onPress={() => onToggle(preview)}
              testID="option-milestone"
            />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}
